import { DAY_MS, HOUR_MS } from "@shiftpoints/rules";
import { beforeEach, expect, test } from "vitest";

import { suiteBackend } from "./suiteBackend";
import type { Manager, Person } from "./testBackend";

// Checks 9 (the camera) and 11 (the cached start) happen on the phone alone.

const api = await suiteBackend();
const TODAY = "2027-01-06";
let maria: Manager;
let ana: Person;

const pushes = async () => (await api.ok(ana, "GET /pushes?installationId=phone")).pushes;

beforeEach(async () => {
  ({ maria, ana } = await api.team());
  await api.ok(ana, "PUT /devices", { installationId: "phone", platform: "ios", pushHandle: "h" });
});

test("acceptance 1, join: a valid code makes an employee with an empty week", async () => {
  const ben = await api.signUp("Ben");
  const { code } = await api.ok(maria, "POST /invites");

  const joined = await api.call(ben, "POST /join", { code });

  expect(joined.status).toBe(201);
  expect(joined.body).toMatchObject({
    company: maria.company,
    membership: { userId: ben.userId, role: "employee", active: true },
  });
  const week = await api.ok(ben, "GET /week");
  expect(week.start).toBe("2027-01-04");
  expect(week.days.map((day) => [day.tasks, day.completionRate])).toEqual(
    Array(7).fill([[], null]),
  );
});

test("acceptance 2, bad code: an expired code is not valid", async () => {
  const ben = await api.signUp("Ben");
  const { code } = await api.ok(maria, "POST /invites");
  api.clock.advance(7 * DAY_MS);

  const refused = await api.call(ben, "POST /join", { code });

  expect([refused.status, refused.body.error.message]).toEqual([410, "Code not valid"]);
  expect((await api.ok(ben, "GET /me")).membership).toBeNull();
});

test("acceptance 3, new task: the employee gets a push, and the day lists the task", async () => {
  const task = await api.assign(maria, ana, { durationMin: 30, points: 20 });

  expect(await pushes()).toMatchObject([
    { kind: "newTask", taskId: task.id, body: "Clean room 101 · Wed 6 Jan, 09:00 · 20 points" },
  ]);
  expect((await api.ok(ana, `GET /days/${TODAY}`)).tasks).toEqual([task]);
  expect(task).toMatchObject({ status: "assigned", assignerName: "Maria", durationMin: 30 });
});

test("acceptance 4, completion: the note is kept, with 100%, 30 points and a push", async () => {
  const task = await api.assign(maria, ana);

  const done = await api.complete(ana, task, { note: "Done early" });

  expect(done.task).toMatchObject({ status: "completed", note: "Done early" });
  expect(done.day).toMatchObject({ completionRate: 1, points: 30, bonusPoints: 10 });
  expect(await api.ok(ana, `GET /days/${TODAY}`)).toEqual(done.day);
  expect(await api.ok(ana, `GET /tasks/${task.id}`)).toEqual(done.task);
  expect((await pushes()).at(-1)).toMatchObject({
    kind: "completion",
    body: "Clean room 101 · +20 points and a 10-point bonus",
  });
});

test("acceptance 5, offline completion: it is credited when it arrives, at its own time", async () => {
  const task = await api.assign(maria, ana);
  api.clock.advance(2 * HOUR_MS);

  await api.complete(ana, task, { completedAt: "2027-01-06T09:30:00Z", actionId: "tap" });

  expect(await api.ok(maria, `GET /tasks/${task.id}`)).toMatchObject({
    status: "completed",
    completedAt: "2027-01-06T09:30:00.000Z",
    receivedAt: "2027-01-06T11:00:00.000Z",
  });
});

test("acceptance 6, missed tasks: after midnight an open task is missed", async () => {
  await api.complete(ana, await api.assign(maria, ana));
  const open = await api.assign(maria, ana, { start: "10:00" });

  api.clock.set("2027-01-06T23:59:59.999Z");
  expect((await api.ok(ana, `GET /tasks/${open.id}`)).status).toBe("assigned");
  api.clock.advance(1);

  const day = await api.ok(ana, `GET /days/${TODAY}`);
  expect(day.tasks.map((task) => task.status)).toEqual(["completed", "missed"]);
  expect(day.completionRate).toBe(0.5);
});

test("acceptance 7, performance: 3 completed and 1 missed are 75%", async () => {
  const tasks = await Promise.all([1, 2, 3, 4].map(() => api.assign(maria, ana)));
  for (const task of tasks.slice(1)) await api.complete(ana, task);
  api.clock.advance(DAY_MS);

  expect(await api.ok(ana, "GET /stats?period=week")).toMatchObject({
    completionRate: 0.75,
    points: 60,
    completed: 3,
    missed: 1,
    open: 0,
  });
});

test("acceptance 8, preferences: one toggle goes off and the others stay on", async () => {
  await api.ok(ana, "PUT /prefs", { morning: false });
  await api.assign(maria, ana);

  expect(await api.ok(ana, "GET /prefs")).toEqual({
    userId: ana.userId,
    morning: false,
    midShift: true,
    endShift: true,
    completion: true,
    newTask: true,
    weeklySummary: true,
    morningTime: "07:00",
  });
  expect(await pushes()).toHaveLength(1);
});

test("acceptance 10, badge: the first completion unlocks first_task", async () => {
  const unlocked = async () =>
    (await api.ok(ana, "GET /me/profile")).badges.filter((badge) => badge.earnedAt);
  const task = await api.assign(maria, ana);
  expect(await unlocked()).toEqual([]);

  const done = await api.complete(ana, task);

  expect(await unlocked()).toMatchObject([{ id: "first_task", earnedAt: done.task.completedAt }]);
});
