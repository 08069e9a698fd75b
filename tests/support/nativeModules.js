jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () => require("./fakeNetInfo"));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

// The Jest preset reports version 1000, for which the drawer uses the deprecated InteractionManager.
const { Platform, ReactNativeVersion } = require("react-native");
Platform.constants.reactNativeVersion = ReactNativeVersion;

// jest-expo leaves the native UUID generator without an implementation.
globalThis.expo.uuidv4 = require("node:crypto").randomUUID;
