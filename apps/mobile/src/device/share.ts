import { Share } from "react-native";

/** Opens the system's share sheet. Absent in a browser that has none. */
export const shareText: ((message: string) => Promise<unknown>) | undefined = (message) =>
  Share.share({ message });
