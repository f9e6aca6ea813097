import { randomUUID } from "node:crypto";
import { createReadStream } from "node:fs";
import {
  constants,
  copyFile,
  readdir,
  readFile,
  rename,
  rm,
  stat,
  writeFile,
} from "node:fs/promises";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";

import { spareRoom } from "../diskRoom";
import { flush, makeFolderDurably, makePrivateFolder, PRIVATE_FILE, unlessMissing } from "../files";

// A folder of photos holds <company>/<taker>/<id>.jpg, and <id>.small.jpg beside it.

export type PhotoKey = { companyId: string; takerId: string; id: string };

export const PHOTO_SIZES = ["small", "full"] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** Photos stop this long before the database would, so that work is still saved. */
const ROOM_LEFT_FOR_WORK = 64 * 2 ** 20;
const PIECE_BYTES = 64 * 1024;
const LEADING_ID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

const draftFolder = (folder: string) => join(folder, "arriving");

const takersFolder = (folder: string, { companyId, takerId }: PhotoKey) =>
  join(folder, companyId, takerId);

const photoFile = (folder: string, photo: PhotoKey, size: PhotoSize) =>
  join(takersFolder(folder, photo), size === "small" ? `${photo.id}.small.jpg` : `${photo.id}.jpg`);

export const roomForPhotos = (folder: string) => spareRoom(folder) - ROOM_LEFT_FOR_WORK;

export async function hasRoomForPhotos(folder: string) {
  await makeFolderDurably(folder);
  return roomForPhotos(folder) > 0;
}

/** The files of a photo on its way in: as it was sent, and in each size. */
export type Drafts = Record<PhotoSize | "sent", string>;

/** Gives the work names for its drafts, and deletes those that it leaves. */
export async function withDrafts(folder: string, work: (drafts: Drafts) => Promise<void>) {
  await makePrivateFolder(draftFolder(folder));
  const name = join(draftFolder(folder), randomUUID());
  const drafts = { sent: `${name}.sent`, full: `${name}.full`, small: `${name}.small` };
  try {
    await work(drafts);
  } finally {
    for (const draft of Object.values(drafts)) await rm(draft, { force: true });
  }
}

export const writeDraft = (draft: string, content: Uint8Array | AsyncIterable<Uint8Array>) =>
  writeFile(draft, content, { mode: PRIVATE_FILE });

/** Makes flushed drafts the photo's files. */
export async function keepDrafts(folder: string, drafts: Drafts, photo: PhotoKey) {
  await makeFolderDurably(takersFolder(folder, photo));
  for (const size of PHOTO_SIZES) await rename(drafts[size], photoFile(folder, photo, size));
  await flush(takersFolder(folder, photo));
}

/** Those that a killed process left. */
export async function deleteDraftsBefore(folder: string, moment: number) {
  for (const name of (await unlessMissing(readdir(draftFolder(folder)))) ?? []) {
    const draft = join(draftFolder(folder), name);
    const file = await unlessMissing(stat(draft));
    if (file && file.mtimeMs < moment) await rm(draft, { force: true });
  }
}

/** Opens the file anew for each piece, so that a reader who stalls or goes holds nothing open. */
async function* piecesOf(file: string, bytes: number) {
  for (let start = 0; start < bytes; start += PIECE_BYTES) {
    const end = Math.min(start + PIECE_BYTES, bytes) - 1;
    yield await buffer(createReadStream(file, { start, end }));
  }
}

/** Null if the file is not there. */
export async function openPhoto(folder: string, photo: PhotoKey, size: PhotoSize) {
  const file = photoFile(folder, photo, size);
  const found = await unlessMissing(stat(file));
  return found && { bytes: found.size, pieces: piecesOf(file, found.size) };
}

/** The small picture, whole. Null if its file is not there. */
export const readSmallPhoto = (folder: string, photo: PhotoKey) =>
  unlessMissing(readFile(photoFile(folder, photo, "small")));

export async function deletePhotoFiles(folder: string, photo: PhotoKey) {
  for (const size of PHOTO_SIZES) await rm(photoFile(folder, photo, size), { force: true });
}

/** What both sizes take together. Null unless both are there. */
export async function bytesOfPhoto(folder: string, photo: PhotoKey) {
  const [small, full] = await Promise.all(
    PHOTO_SIZES.map((size) => unlessMissing(stat(photoFile(folder, photo, size)))),
  );
  return small && full ? small.size + full.size : null;
}

export const copyPhoto = (from: string, to: string, photo: PhotoKey) =>
  withDrafts(to, async (drafts) => {
    for (const size of PHOTO_SIZES) {
      await copyFile(photoFile(from, photo, size), drafts[size], constants.COPYFILE_FICLONE);
      await flush(drafts[size]);
    }
    await keepDrafts(to, drafts, photo);
  });

async function idsIn(...path: string[]) {
  const names = (await unlessMissing(readdir(join(...path)))) ?? [];
  return [...new Set(names.flatMap((name) => name.match(LEADING_ID)?.[0] ?? []))];
}

/** The photos that have a file in the folder, one taker's at a time. */
export async function* listPhotos(folder: string): AsyncGenerator<PhotoKey[]> {
  for (const companyId of await idsIn(folder)) {
    for (const takerId of await idsIn(folder, companyId)) {
      yield (await idsIn(folder, companyId, takerId)).map((id) => ({ companyId, takerId, id }));
    }
  }
}
