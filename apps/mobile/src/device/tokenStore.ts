import * as SecureStore from "expo-secure-store";

import type { TokenStore } from "./ports";

const KEY = "shiftpoints.token";
// The background task must be able to read it while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(KEY, options),
  write: (secret) => SecureStore.setItemAsync(KEY, secret, options),
  clear: () => SecureStore.deleteItemAsync(KEY, options),
};
