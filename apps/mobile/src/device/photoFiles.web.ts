import { dataAddress, type Jpeg, toBase64 } from "./jpeg";
import type { PhotoFiles } from "./ports";

// Loaded apart, so that the script before Week does not hold it.
const indexedDb = () => import("idb-keyval");
const keyOf = (id: string) => `shiftpoints.photo.${id}`;

export const photoFiles: PhotoFiles = {
  write: async (id, jpeg) => (await indexedDb()).set(keyOf(id), jpeg),
  read: async (id) => (await indexedDb()).get<Jpeg>(keyOf(id)),
  remove: async (id) => (await indexedDb()).del(keyOf(id)),

  async addressOf(id) {
    const jpeg = await photoFiles.read(id);
    return jpeg && dataAddress(toBase64(jpeg));
  },
};

export const discardPicture = (uri: string) => URL.revokeObjectURL(uri);
