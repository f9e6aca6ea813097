import { Platform } from "react-native";

/** Android's release builds refuse http://, with an error that looks like a lost connection. */
export const systemRefuses = (address: string): boolean =>
  Platform.OS === "android" && !__DEV__ && address.startsWith("http://");
