import { JOURNAL } from "../database/migrations";
import type { RunSql, SqlSession } from "../database/sqlSession";
import { literal, saveBackup, writeStatements } from "./format";
import { type TableCopy, takeSnapshot } from "./snapshot";

const ROWS_PER_INSERT = 200;
/** A photo is as large as a thousand other rows. */
const FILES_PER_INSERT = 2;

const CREATE_JOURNAL = `CREATE TABLE ${JOURNAL} (id serial PRIMARY KEY, hash text NOT NULL, created_at bigint)`;

async function* contentsOf(run: RunSql, copy: TableCopy) {
  const { table, names, cursor, sequences, holdsFiles } = copy;
  // A migration may have put rows of its own there.
  yield `DELETE FROM ${table}`;
  const fetchRows = () =>
    run(`FETCH ${holdsFiles ? FILES_PER_INSERT : ROWS_PER_INSERT} FROM ${cursor}`);
  for (let rows = await fetchRows(); rows.length > 0; rows = await fetchRows()) {
    const values = rows.map((row) => `(${row.map(literal)})`).join(",\n");
    yield `INSERT INTO ${table} (${names}) OVERRIDING SYSTEM VALUE VALUES\n${values}`;
  }
  for (const sequence of sequences) {
    const [position = []] = await run(`SELECT last_value, is_called FROM ${sequence}`);
    yield `SELECT setval(${[sequence, ...position].map(literal)})`;
  }
  yield `ANALYZE ${table}`;
}

async function* statementsOf({ run, transact }: SqlSession) {
  const { schema, copies } = await transact(takeSnapshot);
  try {
    yield* ["SET LOCAL client_encoding = UTF8", "CREATE SCHEMA drizzle", CREATE_JOURNAL, ...schema];
    // Without their foreign keys, tables and rows load in any order, however they refer to each other.
    const keys = copies.flatMap((copy) => copy.foreignKeys);
    yield* keys.map((key) => `ALTER TABLE ${key.table} DROP CONSTRAINT ${key.name}`);
    for (const copy of copies) yield* contentsOf(run, copy);
    yield* keys.map(
      (key) => `ALTER TABLE ${key.table} ADD CONSTRAINT ${key.name} ${key.definition}`,
    );
  } finally {
    for (const { cursor } of copies) await run(`CLOSE ${cursor}`);
  }
}

/** The whole database as of one moment, as the text of a backup, a few rows at a time. */
export const dump = (session: SqlSession) => writeStatements(statementsOf(session));

export const dumpTo = (file: string, session: SqlSession) => saveBackup(file, dump(session));
