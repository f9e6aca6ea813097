import { afterAll, expect, onTestFinished, test } from "vitest";

import { beginWait } from "../../../test/beginWait";
import { runSql, startPostgres } from "../../../test/postgres";
import { createTestBackend } from "../../../test/testBackend";

const postgres = await startPostgres({ settings: ["max_prepared_transactions = 1"] });
afterAll(postgres.remove);

async function openBackend(databaseUrl) {
  const api = await createTestBackend({ databaseUrl });
  onTestFinished(api.close);
  return api;
}

async function mariaWaits() {
  const url = await postgres.createDatabase();
  const api = await openBackend(url);
  const maria = await api.createCompany();
  return { url, api, maria, sync: await beginWait(api, maria, "GET /sync") };
}

const RENAME = "update companies set name = 'Hotel Sol'";

test("a change is heard from another process, even one that stops straight after it", async () => {
  const { url, maria, sync } = await mariaWaits();
  const other = await createTestBackend({ databaseUrl: url });

  await other.assign(maria, maria).finally(other.close);

  expect((await sync.answer()).status).toBe(200);
});

test("a change made in psql is heard", async () => {
  const { url, sync } = await mariaWaits();

  await runSql(url, RENAME);

  expect((await sync.answer()).body.company.name).toBe("Hotel Sol");
});

test("a listener that was cut off returns, checks every wait, and hears again", async () => {
  const { url, api, maria, sync } = await mariaWaits();

  await runSql(
    url,
    // With no trigger, it is as lost as a change made while nobody listened.
    "set session_replication_role = replica",
    RENAME,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where application_name = 'shiftpoints listener'`,
  );
  expect((await sync.answer()).body.company.name).toBe("Hotel Sol");

  const next = await beginWait(api, maria, "GET /sync");
  await api.assign(maria, maria);
  expect((await next.answer()).status).toBe(200);
});

test("the server's own writes do not call NOTIFY, whose lock would put their commits in a row", async () => {
  const url = await postgres.createDatabase();
  const api = await openBackend(url);
  await api.createCompany();
  // PostgreSQL refuses to prepare exactly those transactions that would take the lock.
  const write = `begin; ${RENAME}; prepare transaction 'write'`;

  await expect(runSql(url, write)).rejects.toThrow("NOTIFY");
  await expect(api.database.db.execute(write)).resolves.toBeDefined();
});
