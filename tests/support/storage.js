import AsyncStorage from "@react-native-async-storage/async-storage";

const readItem = AsyncStorage.getItem.getMockImplementation();
const writeItem = AsyncStorage.setItem.getMockImplementation();

export const failStorageReads = (failingKey) =>
  AsyncStorage.getItem.mockImplementation((key) =>
    key === failingKey ? Promise.reject(new Error("Failed to read storage")) : readItem(key),
  );

export const failStorageWrites = () =>
  AsyncStorage.setItem.mockRejectedValue(new Error("database or disk is full"));

export const restoreStorageAccess = () => {
  AsyncStorage.getItem.mockImplementation(readItem);
  AsyncStorage.setItem.mockImplementation(writeItem);
};

afterEach(restoreStorageAccess);
