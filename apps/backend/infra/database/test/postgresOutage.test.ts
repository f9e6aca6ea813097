import { MIGRATIONS_DIR } from "@shiftpoints/infra/migrations";
import { sql } from "drizzle-orm";
import pg from "pg";
import { afterAll, expect, onTestFinished, test, vi } from "vitest";

import { runSql, startPostgres } from "../../../test/postgres";
import { createTestBackend } from "../../../test/testBackend";
import { connectPostgres } from "../connect";
import { isUnreachable } from "../database";

// An error event that nothing handles would fail this run, as it would end a real process.

const postgres = await startPostgres();
afterAll(postgres.remove);

async function newBackend() {
  const databaseUrl = await postgres.createDatabase();
  const api = await createTestBackend({ databaseUrl });
  onTestFinished(api.close);
  return { api, databaseUrl };
}

const endConnections = (url: string) =>
  runSql(
    url,
    `select pg_terminate_backend(pid, 60000) from pg_stat_activity
     where datname = current_database() and pid <> pg_backend_pid()`,
  );

test("connections that start at once migrate once", async () => {
  const url = await postgres.createDatabase();

  const databases = await Promise.all([1, 2, 3].map(() => connectPostgres(url, MIGRATIONS_DIR)));
  for (const database of databases) await database.close();

  const applied = await runSql(
    url,
    "select count(*)::int from drizzle.__drizzle_migrations group by hash",
  );
  expect(new Set(applied.map(({ count }) => count))).toEqual(new Set([1]));
});

test.each(["fast", "immediate"])("after a %s stop all is 503, and then recovers", async (mode) => {
  const { api } = await newBackend();
  const maria = await api.createCompany();
  const task = await api.assign(maria, maria);

  await postgres.stop(mode);
  const answers = await Promise.all([
    api.call(null, "GET /health"),
    api.call(maria, "GET /week"),
    api.call(maria, `POST /tasks/${task.id}/complete`),
    api.call(null, "POST /auth/sign-in", maria),
    api.call(null, "POST /auth/sign-up", { ...maria, email: "new@example.com" }),
    api.call(null, "POST /auth/reset", maria),
  ]).finally(postgres.start);

  expect(answers.map(({ status }) => status)).toEqual(Array(6).fill(503));
  expect((await api.complete(maria, task)).day.points).toBe(30);
  expect(api.logs.join()).not.toContain(maria.token);
});

test("a connection lost between two statements fails its transaction whole", async () => {
  const { api, databaseUrl } = await newBackend();
  const maria = await api.createCompany();

  const error = await api.database
    .transaction(async (tx) => {
      await tx.execute(sql`delete from tokens`);
      await endConnections(databaseUrl);
      await tx.execute(sql`select 1`);
    })
    .catch((thrown) => thrown);

  expect(isUnreachable(error)).toBe(true);
  await vi.waitFor(() => api.ok(maria, "GET /me"), { timeout: 60_000 });
});

test("a statement that gets no answer is a 503, and the next request works", async () => {
  const { api, databaseUrl } = await newBackend();
  const maria = await api.createCompany();
  const blocker = new pg.Client(databaseUrl);
  await blocker.connect();
  await blocker.query("begin; lock table tasks");

  const stuck = await Promise.all([
    api.call(maria, "GET /week"),
    api.call(maria, "POST /tasks", api.taskFor(maria, maria)),
  ]).finally(() => blocker.end());

  expect(stuck.map(({ status }) => status)).toEqual([503, 503]);
  await api.assign(maria, maria);
  expect((await api.ok(maria, "GET /days/2027-01-06")).counted).toBe(1);
});
