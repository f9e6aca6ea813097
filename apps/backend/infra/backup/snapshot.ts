import { MIGRATIONS_DIR } from "@shiftpoints/infra/migrations";
import { readMigrationFiles } from "drizzle-orm/migrator";

import { JOURNAL } from "../database/migrations";
import type { RunSql } from "../database/sqlSession";
import { OperatorError } from "../operatorError";
import { literal } from "./format";

/** The schema is the migrations' own SQL, which loads into every PostgreSQL that we run on. */
async function schemaOf(run: RunSql) {
  const [[exists] = []] = await run(`SELECT to_regclass('${JOURNAL}')`);
  if (!exists) throw new OperatorError("The database holds no Shiftpoints data to back up.");
  const known = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });
  const applied = await run(`SELECT created_at FROM ${JOURNAL} ORDER BY id`);
  return applied.flatMap(([createdAt]) => {
    const migration = known.find(({ folderMillis }) => String(folderMillis) === createdAt);
    if (!migration) throw new OperatorError("The database is from a newer release of Shiftpoints.");
    return migration.sql;
  });
}

/** Every table that a migration made, so a new one needs no mention here. */
async function tablesOf(run: RunSql, schema: string[]) {
  const names = await run("SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1");
  const wordsOfSchema = new Set(schema.join(" ").match(/\w+/g));
  return names.flatMap(([name]) => (name && wordsOfSchema.has(name) ? `public."${name}"` : []));
}

async function foreignKeysOf(run: RunSql, table: string) {
  const keys = await run(`
    SELECT quote_ident(conname), pg_get_constraintdef(oid) FROM pg_constraint
    WHERE conrelid = ${literal(table)}::regclass AND contype = 'f' ORDER BY 1`);
  return keys.map(([name, definition]) => ({ table, name, definition }));
}

async function describeTable(run: RunSql, name: string) {
  const [[oid, pages] = []] = await run(`
    SELECT id::oid, pg_relation_size(id) / current_setting('block_size')::int
    FROM to_regclass(${literal(name)}) id`);
  const columns = await run(`
    SELECT quote_ident(attname), pg_get_serial_sequence(${literal(name)}, attname), atttypid::regtype
    FROM pg_attribute
    WHERE attrelid = ${oid} AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
    ORDER BY attnum`);
  return {
    name,
    oid: String(oid),
    pages: Number(pages),
    columns: columns.map(([column]) => column),
    sequences: columns.flatMap(([, sequence]) => sequence ?? []),
    holdsFiles: columns.some(([, , type]) => type === "bytea"),
    foreignKeys: await foreignKeysOf(run, name),
  };
}

export type Table = Awaited<ReturnType<typeof describeTable>>;

/** The tables' rows as they were at one moment, until they are released. */
export type HeldRows = {
  read(run: RunSql, table: Table, most: number): AsyncIterable<(string | null)[][]>;
  release(run: RunSql): Promise<void>;
};

/** Each database has its own way to hold rows beyond the transaction that sees them. */
export type HoldRows = (runInTransaction: RunSql, tables: Table[]) => Promise<HeldRows>;

/** Call it in a transaction. */
export async function takeSnapshot(run: RunSql, hold: HoldRows) {
  // Not LOCAL: the rows become text later, as they are read.
  await run("SET DateStyle = ISO");
  const schema = await schemaOf(run);
  const tables: Table[] = [];
  for (const name of [JOURNAL, ...(await tablesOf(run, schema))]) {
    tables.push(await describeTable(run, name));
  }
  return { schema, tables, held: await hold(run, tables) };
}
