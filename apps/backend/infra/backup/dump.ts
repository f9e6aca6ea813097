import { readMigrationFiles } from "drizzle-orm/migrator";

import { MIGRATIONS_DIR } from "../../paths";
import { writePrivateFile } from "../files";
import { OperatorError } from "../operatorError";
import { literal, writeStatements } from "./format";
import type { RunSql, Transact } from "./session";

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

async function* contentsOf(run: RunSql, table: string) {
  const columns = await run(`
    SELECT quote_ident(attname), pg_get_serial_sequence(${literal(table)}, attname) FROM pg_attribute
    WHERE attrelid = ${literal(table)}::regclass AND attnum > 0 AND NOT attisdropped
      AND attgenerated = '' ORDER BY attnum`);
  const names = columns.map(([name]) => name);

  await run(`DECLARE dump CURSOR FOR SELECT ${names.map((name) => `${name}::text`)} FROM ${table}`);
  const fetchRows = () => run(`FETCH ${ROWS_PER_INSERT} FROM dump`);
  for (let rows = await fetchRows(); rows.length > 0; rows = await fetchRows()) {
    const values = rows.map((row) => `(${row.map(literal)})`).join(",\n");
    yield `INSERT INTO ${table} (${names}) OVERRIDING SYSTEM VALUE VALUES\n${values}`;
  }
  await run("CLOSE dump");

  for (const [, sequence] of columns) {
    if (!sequence) continue;
    const [position = []] = await run(`SELECT last_value::text, is_called::text FROM ${sequence}`);
    yield `SELECT setval(${[sequence, ...position].map(literal)})`;
  }
}

async function* statementsOf(run: RunSql) {
  await run("SET LOCAL DateStyle = ISO");
  const schema = await schemaOf(run);
  const tables = await tablesOf(run, schema);
  yield* ["SET LOCAL client_encoding = UTF8", "CREATE SCHEMA drizzle", CREATE_JOURNAL, ...schema];
  for (const table of [JOURNAL, ...tables]) yield* contentsOf(run, table);
  yield `ANALYZE ${tables}`;
}

/** Writes the whole database, as of one moment, to a file of SQL, a few rows at a time. */
export const dumpTo = (file: string, transact: Transact) =>
  transact((run) => writePrivateFile(file, writeStatements(statementsOf(run))));
