import { join } from "node:path";

import { MIGRATIONS_DIR } from "@shiftpoints/infra/migrations";
import { readMigrationFiles } from "drizzle-orm/migrator";
import fc from "fast-check";
import { expect, onTestFinished, test, vi } from "vitest";

import { seedDemo } from "../../../demo/seedDemo";
import { emptyPglite } from "../../../test/sharedPglite";
import { connectPglite } from "../../database/connect";
import { tempFolder } from "../../test/tempFolder";
import { dump } from "../dump";
import { readStatements, saveBackup } from "../format";
import { holdByTriggers, releaseAbandonedHolds } from "../holdByTriggers";

vi.mock("drizzle-orm/migrator", { spy: true });

function emptyDatabase() {
  const pglite = emptyPglite();
  onTestFinished(() => pglite.close());
  return pglite;
}

const FOREIGN_KEYS = `(SELECT conname, pg_get_constraintdef(oid) FROM pg_constraint WHERE contype = 'f')`;

async function everyRow(pglite) {
  const { rows: tables } = await pglite.query(`
    SELECT schemaname || '.' || tablename AS name FROM pg_tables
    WHERE schemaname IN ('public', 'drizzle') ORDER BY 1`);
  const sources = [...tables.map(({ name }) => name), "pg_sequences", FOREIGN_KEYS];
  const results = await pglite.exec(
    sources.map((name) => `SELECT t::text FROM ${name} t ORDER BY 1`).join(";"),
  );
  return results.map((result, index) => [sources[index], result.rows]);
}

const PIECES = [
  "'",
  "\\",
  "\n",
  "\r",
  "\t",
  "\u2028",
  "\u0085",
  "\u001b",
  ";",
  "$$",
  "🧹",
  "NULL",
  "E",
];
const LINES = ["\n\\restrict x", "\n--> statement-breakpoint\n", "\nCOMMIT;\n", "\\u0041"];
const anyText = fc.oneof(
  fc.string({ unit: fc.constantFrom(...PIECES, ...LINES) }),
  fc.string({ unit: "binary" }).map((text) => text.replaceAll("\0", "")),
);

test("every row and counter comes back as it was at one moment, whatever text it holds", async () => {
  const source = emptyDatabase();
  const demo = { now: Date.parse("2027-01-06T12:00:00Z"), timeZone: "UTC", days: 20 };
  const { session, ...database } = await connectPglite(source, MIGRATIONS_DIR);
  await seedDemo(database, tempFolder(), demo);
  const { rows: tasks } = await source.query("SELECT id FROM tasks");
  expect(tasks.length).toBeGreaterThan(200);
  const texts = fc.sample(anyText, { seed: 7, numRuns: tasks.length });
  for (const [index, { id }] of tasks.entries()) {
    await source.query("UPDATE tasks SET note = $2, applied_action_ids = ARRAY[$2] WHERE id = $1", [
      id,
      texts[index],
    ]);
  }

  await source.exec(`
    INSERT INTO problems (id, company_id, reporter_id, kind, text, photo_ids, readings, action_ids, reported_at, updated_at)
    SELECT gen_random_uuid(), company_id, assigner_id, 'reading', note, '[]', jsonb_build_array(note),
      applied_action_ids, given_at, given_at
    FROM tasks`);

  const file = join(tempFolder(), "backup.sql.gz");
  const before = await everyRow(source);
  // Work goes on while the file is written, and none of it gets in.
  const someTasks = "SELECT id FROM tasks ORDER BY random() LIMIT 9";
  const work = [
    `UPDATE tasks SET note = 'later' WHERE id IN (${someTasks})`,
    `DELETE FROM task_events WHERE task_id IN (${someTasks})`,
    "DELETE FROM point_entries",
    // So that tables shrink, and later rows take the places of earlier ones.
    "VACUUM point_entries, tasks, task_events, tokens, memberships",
    "INSERT INTO tokens SELECT random(), id, now() FROM users",
    "BEGIN; DELETE FROM day_tallies; ROLLBACK",
    "UPDATE memberships SET revision = revision + 1; DELETE FROM tokens WHERE random() < 0.5",
  ];
  await source.exec("SELECT setseed(0.7)");
  let step = 0;
  let hasBegun = false;
  const busy = {
    transact: (inside) =>
      session.transact(inside).finally(() => {
        hasBegun = true;
      }),
    async run(sql) {
      if (hasBegun) await source.exec(work[step++ % work.length]);
      return session.run(sql);
    },
  };
  await saveBackup(file, dump(busy, holdByTriggers));
  const copy = emptyDatabase();
  for await (const statement of readStatements(file)) await copy.exec(statement);

  expect(await everyRow(copy)).toEqual(before);
});

test("a backup begins without reading a row, scans no table whole, and is cleared after a kill", async () => {
  const { session } = await connectPglite(emptyDatabase(), MIGRATIONS_DIR);
  await session.run("INSERT INTO attempts SELECT n, '{}', now() FROM generate_series(1, 20000) n");
  const plans = [];
  const watched = {
    transact: (work) =>
      session.transact(async (run) => {
        const rowsRead = () => run("SELECT pg_stat_get_xact_tuples_returned('attempts'::regclass)");
        const before = await rowsRead();
        const result = await work(run);
        expect(await rowsRead()).toEqual(before);
        // A held cursor reads its rows at the commit.
        expect(await run("SELECT name FROM pg_cursors WHERE is_holdable")).toEqual([]);
        return result;
      }),
    async run(sql) {
      if (sql.includes('FROM public."attempts"'))
        plans.push(String(await session.run(`EXPLAIN ${sql}`)));
      return session.run(sql);
    },
  };

  const statements = dump(watched, holdByTriggers);
  while (plans.length < 5) expect((await statements.next()).done).toBe(false);
  for (const plan of plans) expect(plan).toContain("Tid Range Scan on attempts");

  const triggers = () => session.run("SELECT FROM pg_trigger WHERE tgname LIKE 'backup%'");
  expect(await triggers()).not.toEqual([]);
  await releaseAbandonedHolds(session.run);
  expect(await triggers()).toEqual([]);
});

test("a database from a newer release is refused rather than saved in part", async () => {
  const source = emptyDatabase();
  const { session } = await connectPglite(source, MIGRATIONS_DIR);
  await source.exec(
    "INSERT INTO drizzle.__drizzle_migrations (hash, created_at) VALUES ('', 9e15)",
  );

  const saved = saveBackup(join(tempFolder(), "backup.sql"), dump(session, holdByTriggers));
  await expect(saved).rejects.toThrow("newer release");
});

test("a later migration's tables are covered unasked, with their own rows and a circle of keys", async () => {
  const later = [
    "CREATE TABLE hens (id serial PRIMARY KEY, egg int, mother int REFERENCES hens, photo bytea)",
    'CREATE TABLE "eggs" (id int GENERATED ALWAYS AS IDENTITY PRIMARY KEY, hen int REFERENCES hens)',
    "ALTER TABLE hens ADD FOREIGN KEY (egg) REFERENCES eggs",
    "INSERT INTO eggs DEFAULT VALUES",
  ];
  const source = emptyDatabase();
  const { session } = await connectPglite(source, MIGRATIONS_DIR);
  await source.exec(`${later.join(";")};
    INSERT INTO drizzle.__drizzle_migrations (hash, created_at) VALUES ('', 9e15);
    INSERT INTO hens (egg, mother, photo) SELECT 1, 9, '\\x00ff' FROM generate_series(1, 9);
    UPDATE eggs SET hen = 9`);
  const released = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });
  readMigrationFiles.mockReturnValueOnce([...released, { folderMillis: 9e15, sql: later }]);

  const file = join(tempFolder(), "backup.sql");
  await saveBackup(file, dump(session, holdByTriggers));
  const copy = emptyDatabase();
  for await (const statement of readStatements(file)) await copy.exec(statement);

  expect(await everyRow(copy)).toEqual(await everyRow(source));
  await expect(copy.exec("UPDATE eggs SET hen = 10")).rejects.toThrow("foreign key");
});
