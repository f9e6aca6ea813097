import { closeSync, fstatSync, ftruncateSync, openSync, readFileSync, writeSync } from "node:fs";
import { join } from "node:path";

import { tryLock } from "fs-native-extensions";

import { makePrivateFolder, PRIVATE_FILE } from "../files";
import { OperatorError } from "../operatorError";

export class FolderInUseError extends OperatorError {}

/**
 * Two processes in one folder lose rows. The kernel holds this lock, so it ends the moment its
 * holder dies and lasts however long the holder is busy.
 */
export async function lockDataFolder(dataDir: string) {
  await makePrivateFolder(dataDir);
  const file = join(dataDir, "lock");
  const descriptor = openSync(file, "a", PRIVATE_FILE);
  if (!tryLock(descriptor)) {
    closeSync(descriptor);
    throw new FolderInUseError(
      `The data folder ${dataDir} is in use by process ${readFileSync(file, "utf8")}. ` +
        "Stop that one first, or set another DATA_DIR.",
    );
  }
  const { uid } = fstatSync(descriptor);
  if (process.getuid?.() === 0 && uid !== 0) {
    closeSync(descriptor);
    throw new OperatorError(
      `The data folder ${dataDir} is used by user ${uid}, who could not open files made by root. ` +
        `Run this as that user: sudo -u '#${uid}' shiftpoints …`,
    );
  }
  ftruncateSync(descriptor);
  writeSync(descriptor, String(process.pid));
  return { release: () => closeSync(descriptor) };
}
