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

/** Makes a folder, with any that it lies in, so that a power cut does not undo them. */
export async function makeFolderDurably(path: string) {
  const outermost = await makePrivateFolder(path);
  if (!outermost) return;
  for (let made = path; made !== dirname(outermost); made = dirname(made))
    await flush(dirname(made));
}

export async function renameDurably(from: string, to: string) {
  await rename(from, to);
  await flush(dirname(to));
}

/** Gets the whole file under another name. If it throws, the file never appears. */
export type BeforeAppearing = (draft: string) => Promise<void>;

/** The file appears whole or not at all, and only its owner can read it. */
export async function writePrivateFile(
  path: string,
  content: Parameters<typeof writeFile>[1],
  beforeAppearing?: BeforeAppearing,
) {
  const draft = `${path}.${randomUUID()}${UNFINISHED_SUFFIX}`;
  try {
    await writeFile(draft, content, { mode: PRIVATE_FILE });
    await flush(draft);
    await beforeAppearing?.(draft);
    await renameDurably(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
}

/** An instant that any file system takes in a name, such as 20270106T090000Z. */
export const stampOf = (ms: number) => new Date(ms).toISOString().replace(/[-:]|\.\d+/g, "");

export const hasErrorCode = (error: unknown, ...codes: string[]) =>
  error instanceof Error && "code" in error && codes.includes(String(error.code));

/** Null if the file or folder is not there. */
export const unlessMissing = <Result>(reading: Promise<Result>) =>
  reading.catch((error) => (hasErrorCode(error, "ENOENT") ? null : Promise.reject(error)));
