import { randomUUID } from "node:crypto";
import { mkdir, open, rename, rm, writeFile } from "node:fs/promises";
import { dirname } from "node:path";

export const PRIVATE_FILE = 0o600;
export const UNFINISHED_SUFFIX = ".unfinished";

export const makePrivateFolder = (path: string) => mkdir(path, { recursive: true, mode: 0o700 });

/** Puts a file, or a folder's list of names, on the disk itself. */
export async function flush(path: string) {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

export async function renameDurably(from: string, to: string) {
  await rename(from, to);
  await flush(dirname(to));
}

/** The file appears whole or not at all, and only its owner can read it. */
export async function writePrivateFile(path: string, content: Parameters<typeof writeFile>[1]) {
  const draft = `${path}.${randomUUID()}${UNFINISHED_SUFFIX}`;
  try {
    await writeFile(draft, content, { mode: PRIVATE_FILE });
    await flush(draft);
    await renameDurably(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
}

/** An instant that any file system takes in a name, such as 20270106T090000Z. */
export const stampOf = (ms: number) => new Date(ms).toISOString().replace(/[-:]|\.\d+/g, "");
