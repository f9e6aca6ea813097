import { readdir } from "node:fs/promises";
import { dirname, join } from "node:path";

import { DAY_MS } from "@shiftpoints/rules";

import { inMegabytes } from "../diskRoom";
import { hasErrorCode, makeFolderDurably } from "../files";
import { OperatorError } from "../operatorError";
import {
  bytesOfPhoto,
  copyPhoto,
  deleteDraftsBefore,
  deletePhotoFiles,
  listPhotos,
  type PhotoKey,
  roomForPhotos,
} from "../photos/photoFiles";
import { BACKUP_PHOTOS } from "../settings";
import { type BackupText, requireBackup, saveBackup } from "./format";
import { readNamedPhotos } from "./photoNames";

/** Each of a photo's two files ends in a block that it does not fill. */
const SLACK_PER_PHOTO = 2 * 4096;

/** How many photos a backup names, and how many of those were found nowhere. */
export type PhotoCount = { named: number; missing: number };

/** All the backups in a folder share one folder of photos, so each photo is copied there once. */
export const photosBeside = (backupFile: string) => join(dirname(backupFile), BACKUP_PHOTOS);

/** Finds which of a backup's photos `to` lacks, and refuses if they would not fit there. */
export async function planCopying(backupFile: string, from: string, to: string) {
  const named = await readNamedPhotos(backupFile);
  const count: PhotoCount = { named: named.length, missing: 0 };
  const wanted: PhotoKey[] = [];
  let neededBytes = 0;
  for (const photo of named) {
    if (await bytesOfPhoto(to, photo)) continue;
    const bytes = await bytesOfPhoto(from, photo);
    if (bytes) {
      wanted.push(photo);
      neededBytes += bytes + SLACK_PER_PHOTO;
    } else {
      count.missing += 1;
    }
  }

  if (wanted.length > 0) {
    await makeFolderDurably(to);
    const lacking = neededBytes - roomForPhotos(to);
    if (lacking > 0) {
      throw new OperatorError(
        `The disk that holds ${to} has no room for the backup's photos. Free at least ${inMegabytes(lacking)}.`,
      );
    }
  }

  return async function copy(): Promise<PhotoCount> {
    for (const photo of wanted) {
      await copyPhoto(from, to, photo).catch(async (error) => {
        if (await bytesOfPhoto(from, photo)) throw error;
        // The running server has deleted it meanwhile.
        count.missing += 1;
      });
    }
    return count;
  };
}

/** The file appears only once its photos are beside it. */
export async function saveWithPhotos(file: string, sql: BackupText, photoFolder: string) {
  let count: PhotoCount = { named: 0, missing: 0 };
  await saveBackup(file, sql, async (draft) => {
    const copy = await planCopying(draft, photoFolder, photosBeside(file));
    count = await copy();
  });
  return count;
}

export const missingFromBackup = ({ named, missing }: PhotoCount, photoFolder: string) =>
  `The backup lacks ${missing} of its ${named} photos, which are not in ${photoFolder}. ` +
  "Check that every process and command has the same PHOTO_DIR.";

/** Nothing for a file that is no backup, is cut short, has just gone or is not ours to read. */
const photosNeededBy = (file: string) =>
  requireBackup(file)
    .then(() => readNamedPhotos(file))
    .catch((error) => {
      if (error instanceof OperatorError || hasErrorCode(error, "ENOENT", "EACCES")) return [];
      throw error;
    });

/** Deletes the photos that no backup in the folder names, whatever that backup is called. */
export async function pruneBackupPhotos(backupFolder: string, now: number) {
  const photoFolder = join(backupFolder, BACKUP_PHOTOS);
  // Listed first, so that what a backup copies from now on is left alone.
  const copies: PhotoKey[][] = [];
  for await (const photos of listPhotos(photoFolder)) copies.push(photos);
  if (copies.length === 0) return;

  const neededIds = new Set<string>();
  for (const entry of await readdir(backupFolder, { withFileTypes: true })) {
    if (!entry.isFile()) continue;
    for (const { id } of await photosNeededBy(join(backupFolder, entry.name))) neededIds.add(id);
  }
  for (const photo of copies.flat()) {
    if (!neededIds.has(photo.id)) await deletePhotoFiles(photoFolder, photo);
  }
  await deleteDraftsBefore(photoFolder, now - DAY_MS);
}
