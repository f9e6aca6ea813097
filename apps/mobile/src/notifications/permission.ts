import AsyncStorage from "@react-native-async-storage/async-storage";

import { storageKeys } from "../data/cache/storageKeys";
import { pushService } from "../device/pushService";

/**
 * Asks once in an installation's life, when the user first has a company to hear from. The state alone
 * cannot tell: Android 13 reports "denied" before it has ever asked.
 */
async function askIfNeverAsked() {
  try {
    if ((await pushService.permissionState()) === "granted") return;
    if (await AsyncStorage.getItem(storageKeys.askedToNotify)) return;
    await pushService.requestPermission();
    await AsyncStorage.setItem(storageKeys.askedToNotify, "yes");
  } catch {
    // Notification Settings shows its banner, and the next start asks.
  }
}

let question: Promise<void> = Promise.resolve();

export function askForPermissionOnce() {
  question = askIfNeverAsked();
  return question;
}

/** A notice that is shown while the system's question is still open is lost. */
export const whenPermissionAnswered = () => question;
