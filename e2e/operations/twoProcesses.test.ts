import { runSql } from "@shiftpoints/backend/test/postgres";
import { expect, test } from "vitest";

import journal from "../../infra/drizzle/migrations/meta/_journal.json";
import { serveCommand } from "./command";
import { onPostgres } from "./databases";

const serveTwo = (options) => Promise.all([serveCommand(options), serveCommand(options)]);

test("two processes started at once migrate once and serve the same company", async () => {
  const { env } = await onPostgres();
  const [one, two] = await serveTwo({ env });
  const applied = await runSql(env.DATABASE_URL, "SELECT hash FROM drizzle.__drizzle_migrations");
  expect(applied).toHaveLength(journal.entries.length);

  const manager = await one.createCompany();
  const employee = await two.hire(manager);
  const tasks = await Promise.all(
    [one, two, one].map((server) => server.assign(manager, employee)),
  );
  await Promise.all(
    tasks.flatMap((task) => [one.complete(employee, task), two.complete(employee, task)]),
  );
  expect((await two.ok(employee, "GET /me/profile")).totalPoints).toBe(70);

  await one.ok(employee, "POST /auth/sign-out");
  expect((await two.call(employee, "GET /me")).status).toBe(401);
});

test("the limit on wrong passwords is shared between them", async () => {
  const servers = await serveTwo(await onPostgres());
  const { email } = await servers[0].signUp();
  const tries = Array.from({ length: 16 }, (_, n) =>
    servers[n % 2].call(null, "POST /auth/sign-in", { email, password: "not the password" }),
  );
  const statuses = (await Promise.all(tries)).map((answer) => answer.status).sort();
  expect(statuses).toEqual([...Array(10).fill(401), ...Array(6).fill(429)]);
});

test("two that start after Sunday evening queue each member's weekly summary once", async () => {
  const { env } = await onPostgres();
  const wednesday = await serveCommand({ env });
  const manager = await wednesday.createCompany();
  for (let hired = 0; hired < 5; hired++) await wednesday.hire(manager);
  await wednesday.kill("SIGTERM");

  // Each runs its jobs as it starts, and finishes them before it stops.
  for (const now of ["2027-01-10T19:00:00Z", "2027-01-11T08:00:00Z"]) {
    const ends = await Promise.all(
      (await serveTwo({ env, now })).map(({ kill }) => kill("SIGTERM")),
    );
    expect(ends.map(({ code }) => code)).toEqual([0, 0]);
    const summaries = await runSql(
      env.DATABASE_URL,
      "SELECT count(*)::int FROM pushes WHERE kind = 'weeklySummary' GROUP BY member_id",
    );
    expect(summaries).toEqual(Array(6).fill({ count: 1 }));
  }
});
