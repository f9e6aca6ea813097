import { existsSync } from "node:fs";
import { readdir, rename, rm, stat, utimes } from "node:fs/promises";
import { join } from "node:path";

import { dateAt, HOUR_MS } from "@shiftpoints/rules";

import type { SqlSession } from "../database/sqlSession";
import { makePrivateFolder, UNFINISHED_SUFFIX } from "../files";
import { serverZone } from "../serverZone";
import { pruneBackupPhotos } from "./backupPhotos";
import { requireRoomForBackup } from "./backupRoom";
import { dump } from "./dump";
import type { BackupText } from "./format";
import { holdByTriggers } from "./holdByTriggers";

const DAYS_KEPT = 7;
/** A backup's day begins at this hour of the server's zone, when few people are working. */
const QUIET_HOUR = 3;

/** Release 1.0.0 did not compress its backups. */
const DAILY_NAME = /^daily-[\d-]+\.sql(\.gz)?$/;
const BACKUP_NAME = /\.sql(\.gz)?$/;
const MISDATED = "misdated-";

export type BackupStatus = {
  /** When the newest backup in the data folder was written, in epoch milliseconds. */
  lastAt: number | null;
  /** The daily backup's latest try failed. */
  hasStopped: boolean;
};

export type SaveBackup = (file: string, sql: BackupText) => Promise<void>;

export const backupFolder = (dataDir: string) => join(dataDir, "backups");

export async function newestBackupAt(dataDir: string) {
  const folder = backupFolder(dataDir);
  // A folder or file that cannot be read is no backup to count on.
  const names = await readdir(folder).catch(() => []);
  const files = await Promise.all(
    names
      .filter((name) => BACKUP_NAME.test(name) && !name.startsWith(MISDATED))
      .map((name) => stat(join(folder, name)).catch(() => null)),
  );
  const times = files.flatMap((file) => (file ? Math.round(file.mtimeMs) : []));
  return times.length > 0 ? Math.max(...times) : null;
}

export const backupDayAt = (now: number) => dateAt(now - QUIET_HOUR * HOUR_MS, serverZone());

/**
 * A backup made while the clock was ahead would pass for the newest, and later for its day's own.
 * It is not deleted, since it may be the clock of this moment that is wrong.
 */
async function setMisdatedAside(folder: string, today: string) {
  const names = await readdir(folder);
  for (const name of names.filter((name) => DAILY_NAME.test(name) && name > today)) {
    await rename(join(folder, name), join(folder, MISDATED + name));
  }
}

/** Makes today's backup if it is missing. Old ones go only once a new one is safely written. */
export async function backUpIfDue(
  dataDir: string,
  now: number,
  write: (file: string) => Promise<void>,
) {
  const folder = backupFolder(dataDir);
  const today = `daily-${backupDayAt(now)}.sql.gz`;
  await makePrivateFolder(folder);
  await setMisdatedAside(folder, today);
  if (existsSync(join(folder, today))) return;

  const earlier = (await readdir(folder)).sort();
  const abandoned = earlier.filter((n) => n.startsWith("daily-") && n.endsWith(UNFINISHED_SUFFIX));
  for (const name of abandoned) await rm(join(folder, name));

  await write(join(folder, today));
  // Dated by the moment that it holds.
  await utimes(join(folder, today), new Date(now), new Date(now));

  const surplus = earlier.filter((name) => DAILY_NAME.test(name)).slice(0, 1 - DAYS_KEPT);
  for (const name of surplus) await rm(join(folder, name));
  await pruneBackupPhotos(folder, now);
}

/** The embedded database's daily backup, which remembers whether it worked. */
export function createDailyBackup(dataDir: string, session: SqlSession, save: SaveBackup) {
  let hasStopped = false;
  return {
    async runIfDue(now: number) {
      try {
        await backUpIfDue(dataDir, now, async (file) => {
          await requireRoomForBackup(dataDir, session);
          await save(file, dump(session, holdByTriggers, now));
        });
        hasStopped = false;
      } catch (error) {
        hasStopped = true;
        throw error;
      }
    },
    status: async (): Promise<BackupStatus> => ({
      lastAt: await newestBackupAt(dataDir),
      hasStopped,
    }),
  };
}
