import axios, { type AxiosAdapter } from "axios";
import { mapKeys, mapValues } from "es-toolkit/object";
import type { File } from "expo-file-system";
import { createDownloadResumable, FileSystemSessionType } from "expo-file-system/legacy";

import { NoRoomForFile } from "./NoRoomForFile";

/** Expo gives a full disk the code of a lost connection. Only the system's own words differ. */
function tellFullDisk(error: Error): never {
  throw /ENOSPC|No space left/.test(error.message) ? new NoRoomForFile() : error;
}

/**
 * Has the system write an answer straight into `file`. Only a refusal is read back into memory.
 * `File.downloadFileAsync` would not do: it gives no headers, which tell our answer from a login
 * page, and on Android it gives up after 10 silent seconds.
 */
export const downloadTo =
  (file: File): AxiosAdapter =>
  async (config) => {
    const download = createDownloadResumable(axios.getUri(config), file.uri, {
      headers: mapValues(config.headers.toJSON(), String),
      // A background session of iOS would wait for a connection, and never fail.
      sessionType: FileSystemSessionType.FOREGROUND,
    });
    config.signal?.addEventListener?.("abort", () => download.cancelAsync());
    const answer = await download.downloadAsync().catch(tellFullDisk);
    if (!answer) throw new Error("The download was cancelled");
    return {
      config,
      status: answer.status,
      statusText: "",
      headers: mapKeys(answer.headers, (_, name) => name.toLowerCase()),
      data: answer.status < 300 ? new ArrayBuffer(0) : await file.arrayBuffer(),
    };
  };
