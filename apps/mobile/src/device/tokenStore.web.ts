import type { TokenStore } from "./ports";

const KEY = "shiftpoints.token";

/** Browsers have no keychain. The content security policy keeps foreign scripts from this key. */
export const tokenStore: TokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (secret) => localStorage.setItem(KEY, secret),
  clear: async () => localStorage.removeItem(KEY),
};
