import { keysUnder } from "@shiftpoints/pending-actions";
import { HOUR_MS } from "@shiftpoints/rules";
import { Mutex } from "async-mutex";

import type { Jpeg } from "../../device/jpeg";
import type { Ports } from "../../device/ports";
import { storageKeys } from "../cache/storageKeys";

/** After this long, the app that was writing a file must have been killed. */
const WRITING_TAKES_AT_MOST_MS = HOUR_MS;
const WRITTEN = "written";

const mayNamePhotos = (key: string) =>
  key.startsWith(storageKeys.allQueues) || key.startsWith(storageKeys.allProofDrafts);

/**
 * The photos' files, of all users on this phone. Each has a key in storage, from before it is
 * written until after it is removed. The key holds the time at which the writing began, until a
 * draft names the file. So no tab removes a file that another is still writing, with or without locks.
 */
export function createKeptPhotos({ storage, photoFiles, deviceNow }: Ports) {
  const prefix = storageKeys.allPhotoFiles;
  /** Full storage may have no room to say so. */
  const writtenHere = new Set<string>();
  const sweeping = new Mutex();

  async function idsOfWrittenFiles() {
    const keys = await keysUnder(storage, prefix);
    const states = await Promise.all(keys.map((key) => storage.getItem(key)));
    const isOver = (state: unknown) =>
      state === WRITTEN || Math.abs(deviceNow() - Number(state)) > WRITING_TAKES_AT_MOST_MS;
    return keys
      .map((key) => key.slice(prefix.length))
      .filter((id, index) => writtenHere.has(id) || isOver(states[index]));
  }

  /** As text, so that an action which only a later release can read keeps its photos too. */
  async function readAllWork(): Promise<string> {
    const listKeys = async () => (await storage.getAllKeys()).filter(mayNamePhotos);
    const keys = await listKeys();
    const texts = await Promise.all(keys.map((key) => storage.getItem(key)));
    // Meanwhile a photo may have passed from a draft to an action that was not listed.
    const isWhole = !texts.includes(null) && (await listKeys()).every((key) => keys.includes(key));
    return isWhole ? texts.join() : readAllWork();
  }

  async function sweep() {
    const ids = await idsOfWrittenFiles();
    if (ids.length === 0) return;
    const work = await readAllWork();
    for (const id of ids.filter((each) => !work.includes(each))) {
      await photoFiles.remove(id);
      await storage.removeItem(prefix + id);
      writtenHere.delete(id);
    }
  }

  /** Removes the files that no draft and no action names. What fails is left to the next call. */
  const removeUnnamed = () => sweeping.runExclusive(sweep).catch(() => undefined);

  return {
    read: photoFiles.read,
    addressOf: photoFiles.addressOf,
    removeUnnamed,

    /** Writes a file, and then has `name` store what names it. Rejects if either finds no room. */
    async keep(id: string, jpeg: Jpeg, name: () => Promise<void>) {
      await storage.setItem(prefix + id, String(deviceNow()));
      try {
        await photoFiles.write(id, jpeg);
        await name();
        await storage.setItem(prefix + id, WRITTEN).catch(() => undefined);
      } finally {
        writtenHere.add(id);
        removeUnnamed();
      }
    },
  };
}

export type KeptPhotos = ReturnType<typeof createKeptPhotos>;
