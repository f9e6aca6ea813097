import {
  existsSync,
  mkdirSync,
  openAsBlob,
  readdirSync,
  readFileSync,
  writeFileSync,
} from "node:fs";
import { dirname, join } from "node:path";

import { PGlite } from "@electric-sql/pglite";
import { MIGRATIONS_DIR } from "@shiftpoints/infra/migrations";
import { sql } from "drizzle-orm";
import { afterAll, beforeEach, inject } from "vitest";

import { connectPglite } from "../infra/database/connect";
import { expectConformance } from "./conformance";
import { createTestBackend, START } from "./testBackend";

const loadPglite = async (file: string) =>
  connectPglite(new PGlite({ loadDataDir: await openAsBlob(file) }), MIGRATIONS_DIR);

const readPhotosIn = (folder: string) =>
  (existsSync(folder) ? readdirSync(folder, { recursive: true }) : [])
    .filter((name) => name.endsWith(".jpg"))
    .map((name) => [join(folder, name), readFileSync(join(folder, name))]);

/**
 * A backend for one test file, on the database of the project that runs it. Each test starts at
 * START with no rows, and every answer that it gets is checked against the contract.
 */
export async function suiteBackend(options = {}) {
  const pgliteTemplate = inject("pgliteTemplate");
  const backend = await createTestBackend({
    database: pgliteTemplate && (await loadPglite(pgliteTemplate)),
    onAnswer: (request, answer) => expectConformance(request, answer),
    ...options,
  });
  const rows = async (query: string) => (await backend.database.db.execute(sql.raw(query))).rows;
  const tables = await rows("select tablename from pg_tables where schemaname = 'public'");
  const names = tables.map(({ tablename }) => tablename);
  await rows("create schema saved");

  // One statement for all tables, since foreign keys are checked only at its end.
  const onEveryTable = (statement: (name: string) => string) =>
    rows(`with ${names.map((name) => `on_${name} as (${statement(name)})`).join(", ")} select`);
  const clear = () => onEveryTable((name) => `delete from ${name}`);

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
      const parts = names
        .filter((name) => !skipped.includes(name))
        .map((name) => `select '${name}' || t::text as line from ${name} t`);
      return (await rows(`${parts.join(" union all ")} order by 1`)).map(({ line }) => line);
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
        await onEveryTable(
          (name) => `insert into ${name} overriding system value table saved.${name}`,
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
