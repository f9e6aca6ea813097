import type { ExpoConfig } from "expo/config";

import palettes from "./src/theme/palette.json";

const { light, dark } = palettes;
const { APP_IDENTIFIER, EXPO_PUBLIC_API_URL: backendAddress } = process.env;
const identifier = APP_IDENTIFIER ?? "com.example.shiftpoints";

// Without this, a release would build and install, and then never reach its server.
if (APP_IDENTIFIER && !backendAddress?.startsWith("https://")) {
  throw new Error("A build with APP_IDENTIFIER needs an https:// address in EXPO_PUBLIC_API_URL.");
}

const config: ExpoConfig = {
  name: "Shiftpoints",
  slug: "shiftpoints",
  scheme: "shiftpoints",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: identifier,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: identifier,
    adaptiveIcon: { foregroundImage: "./assets/mark.png", backgroundColor: dark.ground },
    // A queue restored onto a second phone would be sent from both.
    allowBackup: false,
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
  },
  extra: { backendAddress },
  web: { output: "single" },
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
  plugins: [
    "@react-native-community/datetimepicker",
    "expo-background-task",
    "expo-font",
    "expo-localization",
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-notifications", { icon: "./assets/notification.png", color: light.accent }],
    [
      "expo-image-picker",
      {
        cameraPermission: "Shiftpoints uses the camera to take your profile photo.",
        photosPermission: "Shiftpoints opens your photos so that you can choose a profile photo.",
        microphonePermission: false,
      },
    ],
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
