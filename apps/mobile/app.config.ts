import type { ExpoConfig } from "expo/config";

import palettes from "./src/theme/palette.json";

const { light, dark } = palettes;
const identifier = process.env.APP_IDENTIFIER ?? "com.example.shiftpoints";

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
