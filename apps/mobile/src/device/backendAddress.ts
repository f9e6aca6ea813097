import Constants from "expo-constants";

/** From EXPO_PUBLIC_API_URL when the app was built. Without it, the app asks for the address. */
export const backendAddress: string | null = Constants.expoConfig?.extra?.backendAddress || null;
