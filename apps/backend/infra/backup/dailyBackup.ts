import { existsSync } from "node:fs";
import { readdir, rm } from "node:fs/promises";
import { join } from "node:path";

import { dateAt, HOUR_MS } from "@shiftpoints/rules";

import { makePrivateFolder, UNFINISHED_SUFFIX } from "../files";
import { serverZone } from "../serverZone";
import { dumpTo } from "./dump";
import type { SqlSession } from "./session";

const DAYS_KEPT = 7;
/** A backup's day begins at this hour of the server's zone, when few people are working. */
const QUIET_HOUR = 3;

export const backupFolder = (dataDir: string) => join(dataDir, "backups");

/** Makes today's backup if it is missing. Old ones go only once a new one is safely written. */
export async function backUpIfDue(dataDir: string, session: SqlSession, now: number) {
  const folder = backupFolder(dataDir);
  const today = `daily-${dateAt(now - QUIET_HOUR * HOUR_MS, serverZone())}.sql`;
  if (existsSync(join(folder, today))) return;

  await makePrivateFolder(folder);
  await dumpTo(join(folder, today), session);

  const earlier = (await readdir(folder)).filter((name) => name !== today).sort();
  const surplus = earlier
    .filter((name) => /^daily-[\d-]+\.sql$/.test(name))
    .slice(0, 1 - DAYS_KEPT);
  const abandoned = earlier.filter((n) => n.startsWith("daily-") && n.endsWith(UNFINISHED_SUFFIX));
  for (const name of [...surplus, ...abandoned]) await rm(join(folder, name));
}
