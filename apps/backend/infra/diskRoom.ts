import { statfsSync } from "node:fs";

const MB = 2 ** 20;

/** The embedded database's log grows in files of 16 MB, and it cannot work without room for two. */
const LEAST_ROOM = 32 * MB;

export const inMegabytes = (bytes: number) => `${Math.ceil(bytes / MB)} MB`;

/** The bytes that may be taken on a folder's disk without stopping the database. */
export function spareRoom(folder: string) {
  const { bavail, bsize } = statfsSync(folder);
  return Math.max(0, bavail * bsize - LEAST_ROOM);
}

export const isDiskFull = (folder: string) => spareRoom(folder) === 0;

export const diskIsFull = (folder: string) =>
  `The disk that holds ${folder} is full. Make room and start again: nothing that was saved is lost.`;
