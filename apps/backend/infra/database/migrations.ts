import { readMigrationFiles } from "drizzle-orm/migrator";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import type pg from "pg";

import { OperatorError } from "../operatorError";
import { type RunSql, runOver } from "./sqlSession";

/** Where Drizzle records the migrations that a database has had. */
export const JOURNAL = "drizzle.__drizzle_migrations";

/** Tells the person who starts the server why the start is taking long. */
export type Announce = (line: string) => void;

export class LaterReleaseError extends OperatorError {}

/** What a database has yet to get. One that has had more than this release knows is refused. */
async function planUpgrade(run: RunSql, migrationsFolder: string) {
  const known = readMigrationFiles({ migrationsFolder });
  const [[exists] = []] = await run(`SELECT to_regclass('${JOURNAL}')`);
  const [[newest] = []] = exists ? await run(`SELECT max(created_at) FROM ${JOURNAL}`) : [];
  if (!newest) return { isNew: true, pending: known };
  if (known.every(({ folderMillis }) => folderMillis < Number(newest))) {
    throw new LaterReleaseError(
      "The data is from a later release of Shiftpoints, and this one cannot use it. " +
        "Install that release, or restore a backup from before the upgrade.",
    );
  }
  const pending = known.filter(({ folderMillis }) => folderMillis > Number(newest));
  return { isNew: false, pending };
}

export async function applyMigrations(
  client: pg.Client,
  migrationsFolder: string,
  announce?: Announce,
) {
  const run = runOver((query) => client.query(query));
  const { isNew, pending } = await planUpgrade(run, migrationsFolder);
  if (!isNew && pending.length > 0) {
    announce?.("Upgrading the database from an earlier release. A large one takes minutes.");
  }
  await migrate(drizzle(client), { migrationsFolder });
}

/** For a restore, whose transaction Drizzle's own migrator would commit. */
export async function migrateInTransaction(run: RunSql, migrationsFolder: string) {
  const { pending } = await planUpgrade(run, migrationsFolder);
  for (const { sql, hash, folderMillis } of pending) {
    for (const statement of sql) await run(statement);
    await run(`INSERT INTO ${JOURNAL} (hash, created_at) VALUES ('${hash}', ${folderMillis})`);
  }
}
