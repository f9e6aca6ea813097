import Constants from "expo-constants";

/** From app.config.ts, which takes it from EXPO_PUBLIC_API_URL when the app is built. */
export const backendAddress: string = Constants.expoConfig?.extra?.backendAddress ?? "";
