import { readMigrationFiles } from "drizzle-orm/migrator";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import type pg from "pg";

/** Where Drizzle records the migrations that a database has had. */
export const JOURNAL = "drizzle.__drizzle_migrations";

/** Tells the person who starts the server why the start is taking long. */
export type Announce = (line: string) => void;

async function countApplied(client: pg.Client): Promise<number> {
  const journal = await client.query(
    `select from to_regclass('${JOURNAL}') id where id is not null`,
  );
  if (journal.rowCount === 0) return 0;
  return (await client.query(`select from ${JOURNAL}`)).rows.length;
}

export async function applyMigrations(
  client: pg.Client,
  migrationsFolder: string,
  announce?: Announce,
) {
  const applied = await countApplied(client);
  if (applied > 0 && applied < readMigrationFiles({ migrationsFolder }).length) {
    announce?.("Upgrading the database from an earlier release. A large one takes minutes.");
  }
  await migrate(drizzle(client), { migrationsFolder });
}
