import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Ports } from "../session/ports";
import { newId } from "./newId";
import { exclusive } from "./tabs";
import { tokenStore } from "./tokenStore";

export const devicePorts: Ports = {
  // Set when the app is built. On the web an empty address means the page's own origin.
  baseUrl: process.env.EXPO_PUBLIC_API_URL ?? "",
  storage: AsyncStorage,
  tokenStore,
  exclusive,
  deviceNow: () => Date.now(),
  newId,
};
