import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";

import { sql } from "drizzle-orm";
import { afterAll, beforeEach, inject } from "vitest";

import { expectConformance } from "./conformance";
import { borrowPglite } from "./sharedPglite";
import { createTestBackend, START } from "./testBackend";

const readPhotosIn = (folder: string) =>
  (existsSync(folder) ? readdirSync(folder, { recursive: true }) : [])
    .filter((name) => name.endsWith(".jpg"))
    .map((name) => [join(folder, name), readFileSync(join(folder, name))]);

/**
 * A backend for one test file, on the database of the project that runs it. Each test starts at
 * START with no rows, and every answer that it gets is checked against the contract.
 */
export async function suiteBackend(options = {}) {
  const backend = await createTestBackend({
    database: inject("isEmbedded") ? await borrowPglite() : undefined,
    onAnswer: (request, answer) => expectConformance(request, answer),
    ...options,
  });
  const rows = async (query: string) => (await backend.database.db.execute(sql.raw(query))).rows;
  const tables = await rows("select tablename from pg_tables where schemaname = 'public'");
  const names = tables.map(({ tablename }) => tablename);
  await rows("create schema saved");

  /** A statement over every table costs more to plan than to run, and a function keeps its plan. */
  async function planOnce(name: string, statement: string) {
    await rows(`create function saved.${name}() returns setof text language plpgsql
      as $$ begin return query ${statement}; end $$`);
    return async () => (await rows(`select saved.${name}() as line`)).map(({ line }) => line);
  }

  // One statement for all tables, since foreign keys are checked only at its end.
  const onEveryTable = (statement: (name: string) => string) =>
    `with ${names.map((name) => `on_${name} as (${statement(name)})`).join(", ")} select ''`;
  const deleteAll = onEveryTable((name) => `delete from ${name}`);
  const clear = await planOnce("clear", deleteAll);
  const selects = names.map((name) => `select '${name}' || t::text from ${name} t`);
  const everyRow = await planOnce("every_row", `${selects.join(" union all ")} order by 1`);

  beforeEach(async () => {
    await clear();
    backend.clock.set(START);
    backend.mail.length = 0;
    backend.logs.length = 0;
    backend.requestLog.length = 0;
  });
  afterAll(backend.close);

  return {
    ...backend,
    rows,
    /** Every row of every table but the named ones, as text. */
    async dump(...skipped: string[]) {
      return (await everyRow()).filter(
        (row) => !skipped.some((name) => row.startsWith(`${name}(`)),
      );
    },
    /** Gives a function that puts every table back as it is now, and any photo that was deleted. */
    async snapshot() {
      for (const name of names) {
        await rows(`drop table if exists saved.${name}`);
        await rows(`create table saved.${name} as table ${name}`);
      }
      const photos = readPhotosIn(backend.photos.folder);
      return async () => {
        for (const [path, bytes] of photos) {
          mkdirSync(dirname(path), { recursive: true });
          writeFileSync(path, bytes);
        }
        await clear();
        await rows(
          onEveryTable((name) => `insert into ${name} overriding system value table saved.${name}`),
        );
      };
    },
    /** A manager and one employee. */
    async team(company = {}) {
      const maria = await backend.createCompany(company);
      return { maria, ana: await backend.hire(maria) };
    },
  };
}

/** Such as "409 task_changed", or "200". */
export const outcome = ({ status, body }) => `${status} ${body.error?.code ?? ""}`.trim();
