import { LIMITS } from "@shiftpoints/contract";
import { DAY_MS, HOUR_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";

const api = await suiteBackend();

const excuse = (manager, { id }, body = {}) => api.call(manager, `POST /tasks/${id}/excuse`, body);
const firstDay = (person) => api.ok(person, "GET /days/2027-01-06");

test.each([
  ["open", {}, 0],
  ["planned", { date: "2027-01-07" }, 0],
  ["last night's", { overnight: true }, 20 * HOUR_MS],
  ["missed", {}, DAY_MS],
  ["reopened", {}, 6 * DAY_MS],
])(
  "excusing a task that is %s leaves every answer as deleting it does",
  async (state, fields, wait) => {
    const { maria, ana } = await api.team();
    const device = { installationId: "phone", platform: "web", pushHandle: "h" };
    await api.ok(ana, "PUT /devices", device);
    await api.complete(ana, await api.assign(maria, ana));
    const task = await api.assign(maria, ana, { typeId: maria.taskTypes[1].id, ...fields });
    api.clock.advance(wait);
    if (state === "reopened") await api.ok(maria, `POST /tasks/${task.id}/reopen`);

    async function everyAnswer() {
      const answers = [await api.ok(maria, "GET /team")];
      const periods = ["week", "month", "all"].map((period) => `stats?period=${period}`);
      const paths = ["week", `days/${task.date}`, "me/profile", "pushes?installationId=phone"];
      for (const path of [...paths, ...periods]) answers.push(await api.ok(ana, `GET /${path}`));
      return JSON.parse(JSON.stringify(answers, (key, value) => (key === "excused" ? [] : value)));
    }
    const restore = await api.snapshot();
    await api.ok(maria, `DELETE /tasks/${task.id}`);
    const afterDeleting = await everyAnswer();
    await restore();

    expect(outcome(await excuse(maria, task))).toBe("204");
    expect(await everyAnswer()).toEqual(afterDeleting);
    expect((await api.ok(ana, `GET /tasks/${task.id}`)).excuse).toEqual({ reason: null });
  },
);

test("an excused task stays on its day and in its history, and reopening brings it back", async () => {
  const { maria, ana } = await api.team();
  await api.complete(ana, await api.assign(maria, ana, { start: "08:00" }));
  const task = await api.assign(maria, ana);
  await api.ok(ana, `POST /tasks/${task.id}/flag`, { reason: "no_access" });

  await excuse(maria, task, { reason: "Guest stayed in" });
  await excuse(maria, task, { reason: "Sent again" });
  expect(await firstDay(ana)).toMatchObject({
    counted: 1,
    bonusPoints: 10,
    excused: [{ id: task.id, title: task.title, start: "09:00", reason: "Guest stayed in" }],
  });
  const edit = await api.call(maria, `PATCH /tasks/${task.id}`, { points: 1 });
  expect(edit.body.error).toMatchObject({ code: "task_changed", reason: "excused" });

  api.clock.advance(DAY_MS);
  const route = `POST /tasks/${task.id}/reopen`;
  expect(outcome(await api.call(maria, route, { seenStatus: "missed" }))).toBe("409 task_changed");
  expect(await api.ok(maria, route, { seenStatus: "excused" })).toMatchObject({
    status: "assigned",
    dueThrough: "2027-01-07",
    flag: null,
  });
  expect(await firstDay(ana)).toMatchObject({ counted: 2, bonusPoints: 0, excused: [] });
  expect((await api.ok(ana, `GET /tasks/${task.id}/history`)).events.slice(2)).toMatchObject([
    { kind: "excused", note: "Guest stayed in" },
    { kind: "reopened", was: "excused" },
  ]);
});

test("a completed task is not excused, nor one that has changed since it was seen", async () => {
  const { maria, ana } = await api.team();
  const task = await api.assign(maria, ana);
  await api.complete(ana, task);
  expect(outcome(await excuse(maria, task))).toBe("409 task_completed");
  expect(outcome(await excuse(maria, task, { seenStatus: "missed" }))).toBe("409 task_changed");
});

test("work done in time counts though the task was excused meanwhile, and other work does not", async () => {
  const { maria, ana } = await api.team();
  const task = await api.assign(maria, ana);
  api.clock.advance(DAY_MS);
  await excuse(maria, task);

  const late = await api.call(ana, `POST /tasks/${task.id}/complete`, {});
  expect(late.body.error).toMatchObject({ code: "task_changed", reason: "excused" });

  const completedAt = "2027-01-06T23:40:00.000Z";
  const { day } = await api.complete(ana, task, { completedAt });
  expect(day).toMatchObject({ points: 30, excused: [], tasks: [{ completedAt }] });
});

test("an import skips an excused task, which takes no room in a full day, yet its work counts", async () => {
  const { maria, ana } = await api.team();
  const task = await api.assign(maria, ana, { title: "Room 0" });
  await excuse(maria, task);
  const rows = Array.from(
    { length: LIMITS.tasksPerMemberAndDay + 1 },
    (_, room) => `${ana.email},Room ${room},2027-01-06,09:00,30,20,General`,
  );
  const file = ["assignee,title,date,start,minutes,points,type", ...rows].join("\n");

  expect((await api.ok(maria, "POST /tasks/import?save=true", file)).skipped).toEqual([2]);
  expect((await api.call(maria, `POST /tasks/${task.id}/reopen`)).status).toBe(400);
  expect((await api.complete(ana, task)).day.counted).toBe(LIMITS.tasksPerMemberAndDay + 1);
});

test("several tasks are settled together, what changed meanwhile is skipped, and each person gets one push", async () => {
  const { maria, ana } = await api.team();
  const ben = await api.hire(maria, "Ben");
  const tasks = [];
  for (const person of [ana, ana, ben, ben]) tasks.push(await api.assign(maria, person));
  const ids = tasks.map(({ id }) => id);
  const settle = (action, seen) => api.ok(maria, "POST /tasks/settle", { action, tasks: seen });
  await api.complete(ben, tasks[3]);

  const seen = tasks.map(({ id, updatedAt }) => ({ id, seenUpdatedAt: updatedAt }));
  expect(await settle("excuse", [...seen, seen[0]])).toEqual({
    settled: ids.slice(0, 3),
    skipped: [ids[3]],
    meanwhile: [{ taskId: ids[3], event: expect.objectContaining({ kind: "completed" }) }],
  });
  expect((await firstDay(ana)).excused).toHaveLength(2);

  await settle(
    "reopen",
    ids.map((id) => ({ id, seenStatus: "excused" })),
  );
  expect(await firstDay(ben)).toMatchObject({ completed: 1, counted: 2 });
  expect(await api.rows("select from pushes where kind = 'reopened'")).toHaveLength(2);

  await api.ok(ana, `POST /tasks/${ids[0]}/flag`, { reason: "other" });
  await settle("dismiss", [{ id: ids[0] }]);
  expect((await api.ok(ana, `GET /tasks/${ids[0]}`)).flag).toBeNull();
});
