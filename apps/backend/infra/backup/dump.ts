import { randomUUID } from "node:crypto";

import { readMigrationFiles } from "drizzle-orm/migrator";

import { MIGRATIONS_DIR } from "../../paths";
import { writePrivateFile } from "../files";
import { OperatorError } from "../operatorError";
import { literal, writeStatements } from "./format";
import type { RunSql, SqlSession } from "./session";

const ROWS_PER_INSERT = 200;

/** Where Drizzle records the migrations that a database has had. */
const JOURNAL = "drizzle.__drizzle_migrations";
const CREATE_JOURNAL = `CREATE TABLE ${JOURNAL} (id serial PRIMARY KEY, hash text NOT NULL, created_at bigint)`;

/** The schema is the migrations' own SQL, which loads into every PostgreSQL that we run on. */
async function schemaOf(run: RunSql) {
  const [[exists] = []] = await run(`SELECT to_regclass('${JOURNAL}')::text`);
  if (!exists) throw new OperatorError("The database holds no Shiftpoints data to back up.");
  const known = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });
  const applied = await run(`SELECT created_at::text FROM ${JOURNAL} ORDER BY id`);
  return applied.flatMap(([createdAt]) => {
    const migration = known.find(({ folderMillis }) => String(folderMillis) === createdAt);
    if (!migration) throw new OperatorError("The database is from a newer release of Shiftpoints.");
    return migration.sql;
  });
}

/** Our tables, each after those that it refers to. Drizzle quotes every name in a migration. */
async function tablesOf(run: RunSql, schema: string[]) {
  const names = await run(
    "SELECT tablename::text FROM pg_tables WHERE schemaname = 'public' ORDER BY 1",
  );
  const references = await run(`
    SELECT child.relname::text, parent.relname::text FROM pg_constraint
    JOIN pg_class child ON child.oid = conrelid JOIN pg_class parent ON parent.oid = confrelid
    WHERE connamespace = 'public'::regnamespace AND conrelid <> confrelid ORDER BY 2`);
  const withParents = (table: unknown): string[] => [
    ...references.flatMap(([child, parent]) => (child === table ? withParents(parent) : [])),
    `public."${table}"`,
  ];
  const ours = names.flat().filter((name) => schema.some((sql) => sql.includes(`"${name}"`)));
  return [...new Set(ours.flatMap(withParents))];
}

type Copy = Awaited<ReturnType<typeof copyTable>>;

/**
 * A held cursor is a copy that outlives its transaction. The embedded database has one connection,
 * so requests wait only while the copies are taken, not while they are written out.
 */
async function copyTable(run: RunSql, table: string) {
  const columns = await run(`
    SELECT quote_ident(attname), pg_get_serial_sequence(${literal(table)}, attname) FROM pg_attribute
    WHERE attrelid = ${literal(table)}::regclass AND attnum > 0 AND NOT attisdropped
      AND attgenerated = '' ORDER BY attnum`);
  const names = columns.map(([name]) => name);
  const cursor = `"${randomUUID()}"`;
  const asText = names.map((name) => `${name}::text`);
  await run(`DECLARE ${cursor} CURSOR WITH HOLD FOR SELECT ${asText} FROM ${table}`);
  return { table, names, cursor, sequences: columns.flatMap(([, sequence]) => sequence ?? []) };
}

async function takeSnapshot(run: RunSql) {
  await run("SET LOCAL DateStyle = ISO");
  const schema = await schemaOf(run);
  const copies: Copy[] = [];
  for (const table of [JOURNAL, ...(await tablesOf(run, schema))]) {
    copies.push(await copyTable(run, table));
  }
  return { schema, copies };
}

async function* contentsOf(run: RunSql, { table, names, cursor, sequences }: Copy) {
  const fetchRows = () => run(`FETCH ${ROWS_PER_INSERT} FROM ${cursor}`);
  for (let rows = await fetchRows(); rows.length > 0; rows = await fetchRows()) {
    const values = rows.map((row) => `(${row.map(literal)})`).join(",\n");
    yield `INSERT INTO ${table} (${names}) OVERRIDING SYSTEM VALUE VALUES\n${values}`;
  }
  for (const sequence of sequences) {
    const [position = []] = await run(`SELECT last_value::text, is_called::text FROM ${sequence}`);
    yield `SELECT setval(${[sequence, ...position].map(literal)})`;
  }
  yield `ANALYZE ${table}`;
}

async function* statementsOf(run: RunSql, schema: string[], copies: Copy[]) {
  yield* ["SET LOCAL client_encoding = UTF8", "CREATE SCHEMA drizzle", CREATE_JOURNAL, ...schema];
  for (const copy of copies) yield* contentsOf(run, copy);
}

/** Writes the whole database, as of one moment, to a file of SQL, a few rows at a time. */
export async function dumpTo(file: string, { run, transact }: SqlSession) {
  const { schema, copies } = await transact(takeSnapshot);
  try {
    await writePrivateFile(file, writeStatements(statementsOf(run, schema, copies)));
  } finally {
    for (const { cursor } of copies) await run(`CLOSE ${cursor}`);
  }
}
