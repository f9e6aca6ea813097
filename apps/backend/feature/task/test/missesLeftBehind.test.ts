import type { Task } from "@shiftpoints/contract";
import { beforeEach, expect, test } from "vitest";

import type { Manager, Person } from "../../../test/apiHelpers";
import { outcome, suiteBackend } from "../../../test/suiteBackend";

const api = await suiteBackend();
const [YESTERDAY, TODAY, TOMORROW] = ["2027-01-06", "2027-01-07", "2027-01-08"];
const HALF_DONE = { completed: 1, counted: 2, points: 20, bonusPoints: 0 };
let maria: Manager, ana: Person, ben: Person, task: Task;

// Yesterday Ana did one task of two, and Ben his only one.
beforeEach(async () => {
  ({ maria, ana } = await api.team());
  ben = await api.hire(maria, "Ben");
  task = await api.assign(maria, ana, { title: "Room 104" });
  for (const person of [ana, ben]) await api.complete(person, await api.assign(maria, person));
  api.clock.set(`${TODAY}T09:00:00.000Z`);
});

async function dayOf({ userId }, date) {
  const { days } = await api.ok(maria, `GET /week?userId=${userId}`);
  return days.find((day) => day.date === date);
}
const edit = (fields, { id } = task) => api.call(maria, `PATCH /tasks/${id}`, fields);
const editBatch = (fields) => api.ok(maria, "PATCH /tasks/batch", { ids: [task.id], ...fields });
const settle = (action, { id }, reason?) =>
  api.ok(maria, "POST /tasks/settle", { action, reason, tasks: [{ id }] });
const misses = async () => (await dayOf(ana, YESTERDAY)).tasks.filter((one) => !one.completedAt);

async function handOn() {
  await edit({ assigneeId: ben.userId });
  return (await misses())[0];
}

test.for([
  ["a miss, singly", false, edit],
  ["a miss, in a batch", false, editBatch],
  ["a reopened task, singly", true, edit],
  ["a reopened task, in a batch", true, editBatch],
])("giving a colleague %s puts it on his today, and the miss stays", async ([, reopens, give]) => {
  if (reopens) await settle("reopen", task);
  await give({ assigneeId: ben.userId });
  // As if the answer was lost.
  await give({ assigneeId: ben.userId });

  expect(await dayOf(ana, YESTERDAY)).toMatchObject(HALF_DONE);
  expect(await dayOf(ben, YESTERDAY)).toMatchObject({ completionRate: 1, bonusPoints: 10 });
  expect((await dayOf(ben, TODAY)).tasks).toMatchObject([{ id: task.id, status: "assigned" }]);
  expect(await misses()).toMatchObject([
    { title: "Room 104", status: "missed", handedOnAs: task.id },
  ]);
});

test("a miss that is moved to a date stays too, and a second miss leaves a second", async () => {
  await edit({ date: TODAY });
  api.clock.set(`${TOMORROW}T09:00:00.000Z`);
  await edit({ date: "2027-01-09" });
  expect(await dayOf(ana, YESTERDAY)).toMatchObject(HALF_DONE);
  expect((await dayOf(ana, TODAY)).tasks).toMatchObject([
    { status: "missed", handedOnAs: task.id },
  ]);
});

test("the miss cannot be completed, flagged, reopened or edited, so its work is paid once", async () => {
  const miss = await handOn();
  const answers = [
    await api.call(ana, `POST /tasks/${miss.id}/complete`, { completedAt: task.givenAt }),
    await api.call(ana, `POST /tasks/${miss.id}/flag`, { reason: "did_it" }),
    await api.call(maria, `POST /tasks/${miss.id}/reopen`, {}),
    await edit({ date: TODAY }, miss),
    await edit({ overnight: true }, miss),
  ];
  expect(answers.map(outcome)).toEqual(answers.map(() => "409 task_changed"));
  expect(await settle("reopen", miss)).toMatchObject({ skipped: [miss.id] });
  expect(await misses()).toEqual([miss]);
});

test("the miss can be excused, and its history tells her of both", async () => {
  const miss = await handOn();
  await settle("excuse", miss, "No key");
  expect(await dayOf(ana, YESTERDAY)).toMatchObject({
    completionRate: 1,
    bonusPoints: 10,
    excused: [{ id: miss.id, handedOnAs: task.id }],
  });
  expect((await api.ok(ana, `GET /tasks/${miss.id}/history`)).events).toMatchObject([
    { kind: "handed_on", actorName: "Maria", handedOnTo: { name: "Ben", date: TODAY } },
    { kind: "excused", note: "No key" },
  ]);
  expect(outcome(await edit({ date: TODAY }, miss))).toBe("409 task_changed");
});

test("deleting the task leaves the miss, which can be deleted in its turn", async () => {
  const miss = await handOn();
  await api.ok(maria, `DELETE /tasks/${task.id}`);
  expect(await misses()).toEqual([miss]);
  await api.ok(maria, `DELETE /tasks/${miss.id}`);
  expect(await misses()).toEqual([]);
});

test("the miss needs nobody on Today, and is marked on its own date's board and in the export", async () => {
  const miss = await handOn();
  expect((await api.ok(maria, "GET /board")).missed).toEqual([]);
  expect((await api.ok(maria, `GET /board?date=${YESTERDAY}`)).missed).toEqual([miss]);

  const file = await api.ok(maria, `GET /reports/tasks.csv?from=${YESTERDAY}&to=${TODAY}`);
  expect(String(file).match(/Room 104.*/g)).toEqual([
    expect.stringMatching(/,Ana,missed,.*,yes,/),
    expect.stringMatching(/,Ben,open,.*:\d\d,,/),
  ]);
});

test("an excused task can be handed on, and leaves no miss; a batch must have seen it excused", async () => {
  await settle("excuse", task);
  expect(await editBatch({ assigneeId: ben.userId })).toMatchObject({ skipped: [task.id] });

  const tasks = [{ id: task.id, seenStatus: "excused" }];
  await api.ok(maria, "PATCH /tasks/batch", { tasks, assigneeId: ben.userId });
  expect(await dayOf(ana, YESTERDAY)).toMatchObject({ counted: 1, bonusPoints: 10, excused: [] });
  expect((await dayOf(ben, TODAY)).tasks).toMatchObject([{ id: task.id, status: "assigned" }]);
});

test("a night's task that is handed on at 02:00 stays in its night, and leaves no miss", async () => {
  const night = await api.assign(maria, ana, { start: "03:00", overnight: true });
  api.clock.set(`${TOMORROW}T02:00:00.000Z`);
  expect((await edit({ assigneeId: ben.userId }, night)).body.date).toBe(TODAY);
  expect((await dayOf(ana, TODAY)).tasks).toEqual([]);
});

test("leaving the company does not excuse a past day's reopened task", async () => {
  await settle("reopen", task);
  await api.ok(ana, "POST /me/leave");
  expect(await dayOf(ana, YESTERDAY)).toMatchObject(HALF_DONE);
});
