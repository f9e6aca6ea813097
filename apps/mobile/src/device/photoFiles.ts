import { Directory, File, Paths } from "expo-file-system";

import type { PhotoFiles } from "./ports";

// The system may empty the cache folder at any time, but never this one.
const folder = () => new Directory(Paths.document, "photos");
const fileOf = (id: string) => new File(folder(), `${id}.jpg`);

export const photoFiles: PhotoFiles = {
  async write(id, jpeg) {
    folder().create({ idempotent: true });
    await fileOf(id).write(jpeg);
  },
  read: async (id) => (fileOf(id).exists ? await fileOf(id).bytes() : undefined),
  addressOf: async (id) => (fileOf(id).exists ? fileOf(id).uri : undefined),
  remove: async (id) => (fileOf(id).exists ? fileOf(id).delete() : undefined),
};

/** Frees what the camera or the encoder left in the cache folder. */
export function discardPicture(uri: string) {
  try {
    new File(uri).delete();
  } catch {
    // The system will, in time.
  }
}
