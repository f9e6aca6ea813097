import { MIGRATIONS_DIR } from "@shiftpoints/infra/migrations";
import { readMigrationFiles } from "drizzle-orm/migrator";

import { JOURNAL } from "../database/migrations";
import type { RunSql, SqlSession } from "../database/sqlSession";
import { OperatorError } from "../operatorError";
import { literal } from "./format";

/** The schema is the migrations' own SQL, which loads into every PostgreSQL that we run on. */
async function migrationsOf(run: RunSql) {
  const [[exists] = []] = await run(`SELECT to_regclass('${JOURNAL}')`);
  if (!exists) throw new OperatorError("The database holds no Shiftpoints data to back up.");
  const known = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });
  const applied = await run(`SELECT created_at FROM ${JOURNAL} ORDER BY id`);
  return applied.map(([createdAt]) => {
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
  const [[oid] = []] = await run(`SELECT ${literal(name)}::regclass::oid`);
  const columns = await run(`
    SELECT quote_ident(attname), pg_get_serial_sequence(${literal(name)}, attname), atttypid::regtype
    FROM pg_attribute
    WHERE attrelid = ${oid} AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
    ORDER BY attnum`);
  return {
    name,
    oid: String(oid),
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

/** Requests to the embedded database wait for the transaction, so all that can is done before it. */
export async function takeSnapshot({ run, transact }: SqlSession, hold: HoldRows) {
  // Not LOCAL: the rows become text later, as they are read.
  await run("SET DateStyle = ISO");
  const migrations = await migrationsOf(run);
  const schema = migrations.flat();
  const tables: Table[] = [];
  for (const name of [JOURNAL, ...(await tablesOf(run, schema))]) {
    tables.push(await describeTable(run, name));
  }
  const held = await transact(async (runInTransaction) => {
    if ((await runInTransaction(`SELECT FROM ${JOURNAL}`)).length !== migrations.length) {
      throw new OperatorError("The database was upgraded as the backup began. Try again.");
    }
    return hold(runInTransaction, tables);
  });
  return { schema, tables, held };
}
