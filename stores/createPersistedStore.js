import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { showToast } from "./toast";

// The keys whose latest read failed. Their values may be intact, so they are never overwritten.
const unreadableKeys = new Set();

const readItem = async (key) => {
  try {
    const value = await AsyncStorage.getItem(key);
    unreadableKeys.delete(key);
    return value;
  } catch (error) {
    unreadableKeys.add(key);
    throw error;
  }
};

const writeItem = async (key, value) => {
  if (unreadableKeys.has(key)) {
    showToast("Couldn't open this phone's storage, so changes aren't saved. Restart Homerow.");
    return false;
  }
  try {
    await AsyncStorage.setItem(key, value);
    return true;
  } catch {
    showToast("Couldn't save to this phone. Free up some storage and try again.");
    return false;
  }
};

export const isStoreReadable = (store) => !unreadableKeys.has(store.persist.getOptions().name);

/**
 * Creates a zustand store that is kept in AsyncStorage as `homerow.${name}`, and loaded by
 * loadStores. Its setState resolves with true once the state is written, or with false.
 * A stored state is not loaded if isValidState(state) returns false or throws.
 * A change to a released store's shape raises `version` and adds a `migrate` function.
 */
export const createPersistedStore = ({ name, initialState, isValidState, ...persistOptions }) =>
  create(
    persist(() => initialState, {
      name: `homerow.${name}`,
      storage: createJSONStorage(() => ({
        ...AsyncStorage,
        getItem: readItem,
        setItem: writeItem,
      })),
      skipHydration: true,
      merge: (storedState) => {
        const state = { ...initialState, ...storedState };
        if (!isValidState(state)) throw new Error(`The stored state of ${name} is invalid`);
        return state;
      },
      ...persistOptions,
    }),
  );
