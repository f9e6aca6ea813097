import { readFileSync } from "node:fs";

import { PGlite } from "@electric-sql/pglite";
import { MIGRATIONS_DIR } from "@shiftpoints/infra/migrations";
import { expect, onTestFinished, test } from "vitest";

import { createTestBackend } from "../../../test/testBackend";
import { connectPglite } from "../connect";

const FIXTURE = new URL("../../../../../e2e/operations/fixtures/1.0.0/", import.meta.url);
const read = (name) => readFileSync(new URL(name, FIXTURE), "utf8");

test("a weekly summary that 1.0.0 stored as words is still told, and knows its week", async () => {
  const pglite = new PGlite();
  await pglite.exec(read("backup.sql"));
  await pglite.exec(`
    update memberships set summarized_week = '2027-01-04';
    insert into pushes (member_id, kind, title, body, created_at)
    select member_id, 'weeklySummary', 'Your week', 'Old words', '2027-01-10T18:00:00Z'
    from pushes limit 1`);

  const database = await connectPglite(pglite, MIGRATIONS_DIR);
  const api = await createTestBackend({ database, now: "2027-01-11T08:00:00Z" });
  onTestFinished(api.close);

  const { employee } = JSON.parse(read("seen.json")).company;
  expect((await api.ok(employee, "GET /pushes?installationId=phone")).pushes).toMatchObject([
    { title: "Your week", body: "30 points · 1 of 2 done (50%)", week: "2027-01-04" },
  ]);
});
