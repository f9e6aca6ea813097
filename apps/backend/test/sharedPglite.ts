import { readFileSync } from "node:fs";

import { PGlite } from "@electric-sql/pglite";
import { MIGRATIONS_DIR } from "@shiftpoints/infra/migrations";
import { once } from "es-toolkit/function";

import { connectPglite } from "../infra/database/connect";
import type { Database } from "../infra/database/database";

/** A database without tables. Copying that of pgliteSetup.ts is several times quicker than making one. */
export const emptyPglite = () =>
  new PGlite({ loadDataDir: new Blob([readFileSync(process.env.TEST_EMPTY_PGLITE)]) });

const workersDatabase = once(() => connectPglite(emptyPglite(), MIGRATIONS_DIR));

/** This worker's migrated PGlite, which its files use in turn. Closing it empties it for the next. */
export async function borrowPglite(): Promise<Database> {
  const database = await workersDatabase();
  const { run } = database.session;
  let isBorrowed = true;
  return {
    ...database,
    onChange: (listener) => database.onChange((topic) => isBorrowed && listener(topic)),
    async close() {
      isBorrowed = false;
      const tables = await run("select tablename from pg_tables where schemaname = 'public'");
      await run(`truncate ${tables.flat().join()} restart identity`);
      await run("drop schema if exists saved cascade");
    },
  };
}
