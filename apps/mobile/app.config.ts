import type { ExpoConfig } from "expo/config";

import { version } from "../../package.json";
import palettes from "./src/theme/palette.json";

const { light, dark } = palettes;
const { APP_IDENTIFIER, APP_BUILD = "0", EXPO_PUBLIC_API_URL: backendAddress } = process.env;
const identifier = APP_IDENTIFIER ?? "com.example.shiftpoints";

// Without this, a release would build and install, and then never reach its server.
// With no address at all, the app asks for one.
if (APP_IDENTIFIER && backendAddress && !backendAddress.startsWith("https://")) {
  throw new Error(
    "A build with APP_IDENTIFIER needs an https:// address in EXPO_PUBLIC_API_URL, or none.",
  );
}

if (!/^\d{1,2}$/.test(APP_BUILD)) throw new Error("APP_BUILD must be a number from 0 to 99.");

// Stores and phones take a build only if this has risen. Version 1.2.3, build 4, is 1020304.
const buildNumber = [...version.split("."), APP_BUILD].reduce(
  (digits, part) => digits * 100 + Number.parseInt(part, 10),
  0,
);

const config: ExpoConfig = {
  name: "Shiftpoints",
  slug: "shiftpoints",
  version,
  scheme: "shiftpoints",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: identifier,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: identifier,
    versionCode: buildNumber,
    adaptiveIcon: { foregroundImage: "./assets/mark.png", backgroundColor: dark.ground },
    // A queue restored onto a second phone would be sent from both.
    allowBackup: false,
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    // Expo's template and the libraries ask for these, and the app uses none of them.
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
    ],
  },
  extra: { backendAddress },
  web: { output: "single" },
  plugins: [
    "./plugins/withLanguages",
    "./plugins/withReleaseSigning",
    "@react-native-community/datetimepicker",
    "expo-background-task",
    "expo-font",
    "expo-localization",
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-notifications",
      // Every notification is local, so iOS needs no push entitlement.
      { icon: "./assets/notification.png", color: light.accent, enableRemoteNotifications: false },
    ],
    ["expo-image-picker", { microphonePermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/mark.png",
        imageWidth: 200,
        backgroundColor: light.ground,
        dark: { backgroundColor: dark.ground },
      },
    ],
  ],
};

export default config;
