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

test("a shared task that three people tick on both at once is paid once", async () => {
  const servers = await serveTwo(await onPostgres());
  const [one] = servers;
  const manager = await one.createCompany();
  const people = await Promise.all(["Ana", "Ben", "Cleo"].map((name) => one.hire(manager, name)));
  const { date, assigneeId: _, ...item } = one.taskFor(manager, manager, { start: "22:00" });
  await one.ok(manager, "POST /routines", {
    name: "Closing",
    mode: "anyone",
    assigneeIds: people.map(({ userId }) => userId),
    repeat: { weekdays: [1, 2, 3, 4, 5, 6, 7] },
    from: date,
    items: Array(10).fill(item),
  });
  const { tasks } = await one.ok(people[0], "GET /shared-tasks");

  const tick = (server, person, { id }) =>
    server.call(person, `POST /tasks/${id}/complete`, { actionId: person.userId + id });
  const race = (task) =>
    Promise.all(people.flatMap((person) => servers.map((server) => tick(server, person, task))));
  const races = await Promise.all(tasks.map(race));

  for (const [place, answers] of races.entries()) {
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 409, 409, 409, 409]);
    const winners = answers.map(({ body }) => body.task?.assigneeId ?? body.error.doneBy.userId);
    expect(new Set(winners).size).toBe(1);
    const { events } = await one.ok(manager, `GET /tasks/${tasks[place].id}/history`);
    expect(events.slice(1).map(({ kind }) => kind)).toEqual([
      "completed",
      "also_completed",
      "also_completed",
    ]);
  }
  const profiles = await Promise.all(people.map((person) => one.ok(person, "GET /me/profile")));
  expect(profiles.reduce((sum, { totalPoints }) => sum + totalPoints, 0)).toBe(200);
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
