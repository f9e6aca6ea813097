import { randomUUID } from "node:crypto";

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

/**
 * A held cursor is a copy that outlives its transaction. The embedded database has one connection,
 * so requests wait only while the copies are taken, not while they are written out.
 */
async function copyTable(run: RunSql, table: string) {
  const columns = await run(`
    SELECT quote_ident(attname), pg_get_serial_sequence(${literal(table)}, attname), atttypid::regtype
    FROM pg_attribute
    WHERE attrelid = ${literal(table)}::regclass AND attnum > 0 AND NOT attisdropped
      AND attgenerated = '' ORDER BY attnum`);
  const names = columns.map(([name]) => name);
  const cursor = `"${randomUUID()}"`;
  await run(`DECLARE ${cursor} NO SCROLL CURSOR WITH HOLD FOR SELECT ${names} FROM ${table}`);
  return {
    table,
    names,
    cursor,
    sequences: columns.flatMap(([, sequence]) => sequence ?? []),
    holdsFiles: columns.some(([, , type]) => type === "bytea"),
    foreignKeys: await foreignKeysOf(run, table),
  };
}

export type TableCopy = Awaited<ReturnType<typeof copyTable>>;

/** Call it in a transaction. Close each copy's cursor when it has been read. */
export async function takeSnapshot(run: RunSql) {
  // Not LOCAL: the rows become text later, as they are fetched.
  await run("SET DateStyle = ISO");
  const schema = await schemaOf(run);
  const copies: TableCopy[] = [];
  for (const table of [JOURNAL, ...(await tablesOf(run, schema))]) {
    copies.push(await copyTable(run, table));
  }
  return { schema, copies };
}
