import { toInstant } from "@shiftpoints/rules";
import { partition } from "es-toolkit/array";

import { JOURNAL } from "../database/migrations";
import type { RunSql, SqlSession } from "../database/sqlSession";
import { literal, MOMENT_SETTING, writeStatements } from "./format";
import { namePhotos, PHOTO_TABLE } from "./photoNames";
import { type HeldRows, type HoldRows, type Table, takeSnapshot } from "./snapshot";

const ROWS_PER_INSERT = 500;
/** A photo is as large as a thousand other rows. */
const FILES_PER_INSERT = 2;

const CREATE_JOURNAL = `CREATE TABLE ${JOURNAL} (id serial PRIMARY KEY, hash text NOT NULL, created_at bigint)`;

async function* contentsOf(run: RunSql, held: HeldRows, table: Table) {
  const { name, columns, sequences, holdsFiles } = table;
  // A migration may have put rows of its own there.
  yield `DELETE FROM ${name}`;
  for await (const rows of held.read(run, table, holdsFiles ? FILES_PER_INSERT : ROWS_PER_INSERT)) {
    const values = rows.map((row) => `(${row.map(literal)})`).join(",\n");
    const comments = name === PHOTO_TABLE ? namePhotos(table, rows) : "";
    yield `${comments}INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE VALUES\n${values}`;
  }
  for (const sequence of sequences) {
    const [position = []] = await run(`SELECT last_value, is_called FROM ${sequence}`);
    yield `SELECT setval(${[sequence, ...position].map(literal)})`;
  }
  yield `ANALYZE ${name}`;
}

async function* statementsOf(session: SqlSession, hold: HoldRows, now: number) {
  const { run } = session;
  const { schema, tables, held } = await takeSnapshot(session, hold);
  try {
    yield `SET LOCAL ${MOMENT_SETTING} = ${literal(toInstant(now))}`;
    yield* ["SET LOCAL client_encoding = UTF8", "CREATE SCHEMA drizzle", CREATE_JOURNAL, ...schema];
    // Without their foreign keys, tables and rows load in any order, however they refer to each other.
    const keys = tables.flatMap((table) => table.foreignKeys);
    yield* keys.map((key) => `ALTER TABLE ${key.table} DROP CONSTRAINT ${key.name}`);
    const photosFirst = partition(tables, ({ name }) => name === PHOTO_TABLE).flat();
    for (const table of photosFirst) yield* contentsOf(run, held, table);
    yield* keys.map(
      (key) => `ALTER TABLE ${key.table} ADD CONSTRAINT ${key.name} ${key.definition}`,
    );
  } finally {
    await held.release(run);
  }
}

/** The whole database as of one moment, as the text of a backup, a few rows at a time. */
export const dump = (session: SqlSession, hold: HoldRows, now = Date.now()) =>
  writeStatements(statementsOf(session, hold, now));
