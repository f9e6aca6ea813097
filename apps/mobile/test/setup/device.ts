// Stand-ins for the native modules that every test meets. A test file adds those of its own.

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
// The mock above loads this file, which would look for the native module.
jest.mock("react-native-reanimated/src/initializers", () => ({ initializeReanimatedModule() {} }));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () => require("./network").netInfo);
jest.mock("expo-constants", () => ({
  expoConfig: { extra: { backendAddress: "https://tasks.example.com" } },
}));
jest.mock("expo-crypto", () => ({ getRandomBytes: require("node:crypto").randomBytes }));
jest.mock("expo-file-system", () => require("./fileSystem").expoFileSystem);
jest.mock("expo-file-system/legacy", () => require("./fileSystem").downloads);
jest.mock("expo-localization", () => require("./phoneSettings").expoLocalization);
jest.mock("expo-notifications", () => require("./systemTray").expoNotifications);
jest.mock("expo-linking", () => ({
  createURL: (path) => `shiftpoints://${path}`,
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(() => null),
  openSettings: jest.fn(async () => undefined),
}));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(async () => undefined),
}));
jest.mock("expo-task-manager", () => {
  const tasks = new Map();
  return { definedTasks: tasks, defineTask: (name, run) => tasks.set(name, run) };
});
jest.mock("expo-haptics", () => ({
  NotificationFeedbackType: { Success: "success" },
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    keychain,
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void keychain.delete(key)),
  };
});

// Android's dialogs. The library's `mockAndroidDialogDateChange` answers them.
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => ({}));
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker",
  () => ({}),
);
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker",
  () => ({}),
);

// A restart must give the app a new session, without loading React again.
jest.mock("../../src/data/session/appSession", () => ({
  get session() {
    return require("./appProcess").runningSession();
  },
}));
