import { setTimeout as sleep } from "node:timers/promises";

import { SERVER_TIME_HEADER } from "@shiftpoints/contract";
import { sql } from "drizzle-orm";
import sharp from "sharp";
import { expect, test } from "vitest";

import { createWaiting } from "../../lib/waiting";
import { beginWait, PATIENTLY, tagOf } from "../../test/beginWait";
import { outcome, suiteBackend } from "../../test/suiteBackend";

const api = await suiteBackend();

const PHONE = { installationId: "phone", platform: "web", pushHandle: "handle" };
const SUNDAY_EVENING = "2027-01-10T20:00:00Z";
const SYNC = "GET /sync?installationId=phone";

const photo = () =>
  sharp({ create: { width: 8, height: 8, channels: 3, background: "red" } })
    .jpeg()
    .toBuffer();

test.each([
  ["a new task", ({ maria, ana }) => api.assign(maria, ana)],
  ["her name", ({ ana }) => api.ok(ana, "PATCH /me", { displayName: "Anita" })],
  ["her photo", async ({ ana }) => api.ok(ana, "PUT /me/photo", await photo())],
  ["the zone", ({ maria }) => api.ok(maria, "PATCH /company", { timeZone: "Europe/Madrid" })],
  ["a write by hand", () => api.rows("update users set display_name = 'Someone'")],
])("%s ends the waits of her phone and of the board", async (_, change) => {
  const { maria, ana } = await api.team();
  const sync = await beginWait(api, ana, "GET /sync");
  const board = await beginWait(api, maria, "GET /board");

  await change({ maria, ana });

  expect((await sync.answer()).body).toEqual(await api.ok(ana, "GET /sync"));
  expect((await board.answer()).body).toEqual(await api.ok(maria, "GET /board"));
});

test.each([
  ["her role", ({ maria, ana }) => api.ok(maria, `PATCH /team/${ana.userId}`, { role: "manager" })],
  ["the company's name", ({ maria }) => api.ok(maria, "PATCH /company", { name: "Hotel Sol" })],
  ["another user on her phone", ({ maria }) => api.ok(maria, "PUT /devices", PHONE)],
  ["a weekly summary", () => api.jobs.queueWeeklySummaries()],
])("%s ends her phone's wait", async (_, change) => {
  const { maria, ana } = await api.team();
  await api.complete(ana, await api.assign(maria, ana));
  api.clock.set(SUNDAY_EVENING);
  await api.ok(ana, "PUT /devices", PHONE);
  const sync = await beginWait(api, ana, SYNC);

  await change({ maria, ana });

  expect((await sync.answer()).body).toEqual(await api.ok(ana, SYNC));
});

test("a manager's wait for a member's week ends with her completion", async () => {
  const { maria, ana } = await api.team();
  const task = await api.assign(maria, ana);
  const route = `GET /week?userId=${ana.userId.toUpperCase()}`;
  const week = await beginWait(api, maria, route);

  await api.complete(ana, task);

  expect((await week.answer()).body).toEqual(await api.ok(maria, route));
});

test("each table wakes by a trigger, or is known to need none", async () => {
  const changedOnlyWithARevision = [
    "day_tallies",
    "late_changes",
    "point_entries",
    "rota_days",
    "shift_patterns",
    "task_events",
    "task_types",
    "tasks",
  ];
  const readByNoWaitingRequest = [
    "attempts",
    "daily_backup",
    "invite_codes",
    "last_restore",
    "password_resets",
    "routine_exceptions",
    "sign_in_links",
    "taken_work",
    "task_photo_totals",
    "task_photo_uses",
    "task_photos",
    "user_badges",
  ];

  const silent = await api.rows(`
    select tablename from pg_tables where schemaname = 'public' and not exists (
      select from pg_trigger where tgname = 'tell_change' and tgrelid::regclass::text = tablename)`);

  expect(silent.map(({ tablename }) => tablename).sort()).toEqual(
    [...changedOnlyWithARevision, ...readByNoWaitingRequest].sort(),
  );
});

test("a change just before the wait, or no tag, is answered without waiting", async () => {
  const { maria, ana } = await api.team();
  const held = await tagOf(api, ana, "GET /sync");
  await api.assign(maria, ana);

  const statuses = [];
  for (const headers of [held, {}]) {
    api
      .call(ana, "GET /sync?wait=50", undefined, headers)
      .then(({ status }) => statuses.push(status));
  }

  await expect.poll(() => statuses, PATIENTLY).toEqual([200, 200]);
});

test("a change that is told while the answer is being read is not slept through", async () => {
  const listeners = [];
  const database = { onChange: (listener) => listeners.push(listener) };
  const statuses = [304, 200];
  async function look(wakeOn) {
    wakeOn("user:ana");
    listeners[0]("user:ana");
    return new Response(null, { status: statuses.shift() });
  }

  createWaiting({ database, clock: Date.now }).untilChanged(look, 50, new AbortController().signal);

  await expect.poll(() => statuses, PATIENTLY).toEqual([]);
});

test("with no change for her it lasts its time, and its 304 has the time of its end", async () => {
  const { maria, ana } = await api.team();
  const held = await tagOf(api, ana, "GET /sync");
  const began = performance.now();
  const waiting = api.call(ana, "GET /sync?wait=1", undefined, held);
  api.clock.set("2027-01-06T09:00:01Z");
  await api.assign(maria, maria);
  await api.rows("update users set display_name = display_name");

  const { status, headers } = await waiting;

  expect([status, headers.get(SERVER_TIME_HEADER)]).toEqual([304, "2027-01-06T09:00:01.000Z"]);
  expect(performance.now() - began).toBeGreaterThan(990);
});

test("a change is told when its transaction commits, however long that takes", async () => {
  const { ana } = await api.team();
  const sync = await beginWait(api, ana, "GET /sync");

  await api.database.transaction(async (tx) => {
    await tx.execute(sql`update users set display_name = 'Anita'`);
    await sleep(200);
  });

  expect((await sync.answer()).body.user.displayName).toBe("Anita");
});

test("the board's wait ends when a task turns late, with nothing written", async () => {
  const { maria, ana } = await api.team();
  await api.assign(maria, ana, { start: "09:00", durationMin: 20 });
  api.clock.set("2027-01-06T09:19:59.800Z");
  const board = await beginWait(api, maria, "GET /board");

  api.clock.set("2027-01-06T09:20:00Z");

  expect((await board.answer()).body.members[0]).toMatchObject({ displayName: "Ana", late: 1 });
});

test.each([
  [401, ({ ana }) => api.ok(ana, "POST /auth/sign-out")],
  [403, ({ maria, ana }) => api.ok(maria, `PATCH /team/${ana.userId}`, { active: false })],
])("signed out or removed while she waits, she gets only a %i", async (status, end) => {
  const { maria, ana } = await api.team();
  const sync = await beginWait(api, ana, "GET /sync");

  await end({ maria, ana });

  const answer = await sync.answer();
  expect([answer.status, Object.keys(answer.body)]).toEqual([status, ["error"]]);
});

test("a manager who is made an employee while she waits gets no board", async () => {
  const { maria, ana } = await api.team();
  await api.ok(maria, `PATCH /team/${ana.userId}`, { role: "manager" });
  const board = await beginWait(api, ana, "GET /board");

  await api.ok(maria, `PATCH /team/${ana.userId}`, { role: "employee" });

  expect(outcome(await board.answer())).toBe("403 manager_only");
});

test("far more wait than there are connections, and those who hang up are forgotten", async () => {
  const { maria, ana } = await api.team();
  const headers = { ...(await tagOf(api, ana, "GET /sync")), authorization: `Bearer ${ana.token}` };
  const callers = Array.from({ length: 50 }, () => new AbortController());
  const waits = callers.map(({ signal }) => api.app.request("/sync?wait=50", { headers, signal }));
  await expect.poll(api.waiting.count, PATIENTLY).toBe(50);

  await api.complete(maria, await api.assign(maria, maria));
  for (const caller of callers) caller.abort();

  await expect.poll(api.waiting.count, PATIENTLY).toBe(0);
  await Promise.all(waits);
});

test.each(["51", "-1", "1.5", "soon", "1e1"])("wait=%s is refused", async (wait) => {
  const maria = await api.createCompany();
  for (const path of ["sync", "board", "week"]) {
    const { status, body } = await api.call(maria, `GET /${path}?wait=${wait}`);
    expect([status, body.error.fields]).toEqual([
      400,
      { wait: "wait must be a whole number of seconds from 0 to 50" },
    ]);
  }
});
