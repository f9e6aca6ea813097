import { expect, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";
import { datesFrom, TODAY } from "../../routine/test/hotel";
import { createClosingList, idsOf, instant, TOMORROW } from "./closingList";
import { answers, STEPS } from "./kitchen";

const api = await suiteBackend();

const PHONE = { installationId: "phone", platform: "web", pushHandle: "handle" };
const pushesOf = async (person) =>
  (await api.ok(person, "GET /pushes?installationId=phone")).pushes;

test("a list's available people see its tasks, and who has done which", async () => {
  const { maria, ana, ben, cleo, routine, task, listed, listOf, openIds, read, tap, setDay } =
    await createClosingList(api, { item: { steps: STEPS } });
  const open = { assigneeId: null, shared: true, status: "assigned", date: TODAY, points: 10 };
  expect(listed).toMatchObject([open, open, open]);
  expect([await read(task, ben), await read(task)]).toEqual([task, task]);
  expect(routine.nextDates[0]).toEqual({ date: TODAY, assigneeIds: [ana.userId, ben.userId] });
  expect((await api.ok(maria, "GET /board")).uncovered).toEqual([]);

  for (const outsider of [cleo, maria]) {
    expect(await listOf(outsider)).toEqual({ tasks: [], done: [], upcoming: [], lists: [] });
    expect((await tap(outsider, task)).body.error.reason).toBe("taken_away");
  }
  expect((await api.call(cleo, `GET /tasks/${task.id}`)).status).toBe(404);

  expect(outcome(await tap(ana, task))).toBe("422 proof_missing");
  await api.complete(ana, task, { note: "Private", results: answers() });
  const bens = await listOf(ben);
  expect(bens).toMatchObject({
    tasks: listed.slice(1),
    done: [{ id: task.id, userName: "Ana", completedAt: instant("09:00") }],
    upcoming: Array(3).fill({ date: TOMORROW }),
    lists: [{ routineId: routine.id, name: "Closing" }],
  });
  expect(JSON.stringify(bens)).not.toMatch(/Private|"value"/);
  expect((await api.call(ben, `GET /tasks/${task.id}`)).status).toBe(404);

  await setDay(ben, TODAY, { away: true });
  expect(await openIds(ben)).toEqual([]);
  expect((await tap(ben, listed[1])).body.error.reason).toBe("taken_away");
});

test("a day with only shared work has its points, no bonus and no rate", async () => {
  const { maria, ana, listed, dayOf, pointsOf } = await createClosingList(api);
  await api.ok(ana, "PUT /devices", PHONE);
  await api.complete(ana, listed[0]);
  const { task, day, revisionBefore } = await api.complete(ana, listed[1]);

  const figures = { points: 20, bonusPoints: 0, completed: 0, counted: 0, completionRate: null };
  expect(task).toMatchObject({ assigneeId: ana.userId, shared: true, status: "completed" });
  expect(day).toMatchObject({ ...figures, tasks: [{}, task], revision: revisionBefore + 1 });
  expect(await dayOf(ana)).toEqual(day);
  for (const period of ["today", "week", "all"]) {
    const stats = await api.ok(ana, `GET /stats?period=${period}`);
    expect(stats).toMatchObject({
      ...figures,
      byType: [],
      bestDays: [{ date: TODAY, points: 20 }],
    });
    expect(stats.series.at(-1)).toMatchObject({ points: 20, completed: 0, completionRate: null });
  }
  expect(await pointsOf(ana)).toBe(20);
  expect((await pushesOf(ana)).map(({ progress }) => progress)).toEqual([null, null]);

  await api.ok(maria, `PATCH /team/${ana.userId}`, { active: false });
  const { members } = await api.ok(maria, `GET /reports/team?from=${TODAY}&to=${TODAY}`);
  const hers = members.find(({ userId }) => userId === ana.userId);
  expect(hers).toMatchObject({ taskPoints: 20, bonusPoints: 0, completionRate: null });
});

test("shared work neither brings nor holds back the bonus of her own", async () => {
  const { maria, ana, task, reopen, dayOf } = await createClosingList(api);
  await api.complete(ana, task);
  api.clock.advance(1000);
  const own = await api.assign(maria, ana);
  expect(await dayOf(ana)).toMatchObject({ points: 10, completionRate: 0 });
  expect((await api.complete(ana, own)).day).toMatchObject({ points: 40, counted: 1 });
  await reopen(task);
  expect(await dayOf(ana)).toMatchObject({ points: 30, bonusPoints: 10, completionRate: 1 });
});

test("a day of shared work neither adds to a streak nor breaks one", async () => {
  const { maria, ana, listOf, at } = await createClosingList(api);
  const hasStreak = [];
  for (const date of datesFrom(TODAY, 6)) {
    at("10:00", date);
    const task = date === TOMORROW ? (await listOf(ana)).tasks[0] : await api.assign(maria, ana);
    await api.complete(ana, task);
    const { badges } = await api.ok(ana, "GET /me/profile");
    hasStreak.push(badges.find(({ id }) => id === "streak_5").earnedAt !== null);
  }
  expect(hasStreak).toEqual([false, false, false, false, false, true]);
});

test.each([{}, { actionId: undefined }, { actionId: undefined, completedAt: undefined }])(
  "the second to arrive is told who was first, and her work is kept once (%o)",
  async (fields) => {
    const { ana, ben, task, tickOffline, eventsOf, read, pointsOf } = await createClosingList(api, {
      item: { steps: STEPS },
    });
    const send = tickOffline(ben, task, { note: "Warm", results: answers(55), ...fields });
    await api.complete(ana, task, { results: answers() });

    for (const { status, body } of [await send(), await send()]) {
      expect(status).toBe(409);
      expect(body.error).toMatchObject({
        code: "task_changed",
        reason: "done_by_other",
        doneBy: { userId: ana.userId, userName: "Ana" },
        message: expect.stringContaining("Ana"),
        problemId: expect.any(String),
      });
      expect(body.error.task).toBeUndefined();
    }
    expect(await eventsOf(task, "also_completed")).toMatchObject([
      { actorName: "Ben", note: "Warm", results: answers(55) },
    ]);
    expect(JSON.stringify(await eventsOf(task, "also_completed", ana))).not.toMatch(/Warm|results/);
    expect(await read(task)).toMatchObject({ assigneeId: ana.userId, flag: null, note: null });
    expect([await pointsOf(ana), await pointsOf(ben)]).toEqual([10, 0]);
  },
);

test("ticks that race each other and a manager pay each task once at most", async () => {
  const { maria, ana, ben, cleo, listed, tap } = await createClosingList(api);
  const [first, second, third] = listed;
  const managers = [
    api.call(maria, `DELETE /tasks/${second.id}`),
    api.call(maria, `PATCH /tasks/${third.id}`, { assigneeId: cleo.userId }),
  ];
  const ticks = listed.map((task) => Promise.all([tap(ana, task), tap(ben, task)]));
  const wins = (calls) => calls.filter(({ status }) => status < 300).length;
  const [deletion, giving] = await Promise.all(managers);
  const [one, two, three] = await Promise.all(ticks);

  expect([wins(one), wins([...two, deletion]), wins([...three, giving])]).toEqual([1, 1, 1]);
  const paid = await api.rows("select task_id as id from point_entries");
  expect(paid).toHaveLength(wins([...one, ...two, ...three]));
  expect(idsOf(paid)).toContain(first.id);
});

test("her own time counts: before the start, and before the deadline", async () => {
  const { ana, task, listed, tap, tickOffline, read, reopen, at } = await createClosingList(api, {
    item: { notBefore: true },
  });
  expect(outcome(await tap(ana, task))).toBe("422 task_not_due");
  at("23:39");
  const [send, sendSecond] = [tickOffline(ana, task), tickOffline(ana, listed[1])];
  at("07:30", TOMORROW);
  expect(await read(task, ana)).toMatchObject({ status: "missed", assigneeId: null });
  expect(outcome(await tap(ana, listed[2]))).toBe("422 task_missed");
  await reopen(listed[1]);

  expect((await send()).body.task).toMatchObject({ date: TODAY, completedAt: instant("23:40") });
  expect((await sendSecond()).body.task.completedAt).toBe(instant("23:42"));
});

test.each([
  ["is marked away", (list) => list.setDay(list.ana, TODAY, { away: true })],
  [
    "is taken off the list",
    (list) => list.change(list.routine, { assigneeIds: [list.ben.userId] }),
  ],
])("a tick lands though she %s before it arrives, and a later one does not", async (_, change) => {
  const list = await createClosingList(api);
  const { ana, listed, tickOffline } = list;
  const before = tickOffline(ana, listed[0]);
  await change(list);
  const after = tickOffline(ana, listed[1]);

  expect((await before()).body.day.points).toBe(10);
  const { error } = (await after()).body;
  expect([error.reason, error.flagged]).toEqual(["taken_away", undefined]);
});

test.each([
  [
    "it is given to Cleo",
    "409 task_changed",
    (list) => list.edit(list.task, { assigneeId: list.cleo.userId }),
  ],
  ["the list is paused", "409 task_changed", (list) => list.change(list.routine, { paused: true })],
  [
    "she is removed",
    "403 membership_inactive",
    ({ maria, ana }) => api.ok(maria, `PATCH /team/${ana.userId}`, { active: false }),
  ],
  ["16 days pass", "422 task_missed", (list) => list.at("09:00", "2027-01-22")],
])("a tick from before %s can be credited, as shared work", async (_, refusal, change) => {
  const list = await createClosingList(api);
  const { ana, task, tickOffline, settle, dayOf } = list;
  const send = tickOffline(ana, task, { note: "Done" });
  await change(list);

  const answer = await send();
  expect([outcome(answer), answer.body.error.flagged]).toEqual([refusal, true]);
  expect((await settle("credit", [task])).settled).toEqual([task.id]);
  expect(await dayOf(list.maria, `${TODAY}?userId=${ana.userId}`)).toMatchObject({
    points: 10,
    counted: 0,
    tasks: [{ shared: true, note: "Done", completedAt: instant("09:01") }],
  });
});

test("a Send back returns it to the list and tells her, and its note stays hers", async () => {
  const { maria, ana, ben, task, tickOffline, settle, read, listOf, dayOf, pointsOf, eventsOf } =
    await createClosingList(api, { item: { needsCheck: true } });
  await api.ok(ana, "PUT /devices", PHONE);
  const send = tickOffline(ana, task);
  const sendBens = tickOffline(ben, task, { note: "Me too" });
  await send();
  expect(idsOf((await api.ok(maria, "GET /board")).toCheck)).toEqual([task.id]);

  await settle("sendBack", [task], "Still greasy");
  expect(await dayOf(ana)).toMatchObject({ tasks: [], points: 0 });
  expect(await pushesOf(ana)).toMatchObject([
    { about: "reopened", body: expect.stringContaining("Still greasy") },
  ]);
  expect((await read(task, ana)).check.note).toBe("Still greasy");
  const refusals = [(await send()).body.error, (await sendBens()).body.error];
  expect(refusals).toMatchObject([{ reason: "reopened" }, { reason: "reopened" }]);
  expect(await eventsOf(task, "also_completed")).toMatchObject([{ note: "Me too" }]);
  const seenByBen = [await listOf(ben), await eventsOf(task, "reopened", ben), refusals[1]];
  expect(JSON.stringify(seenByBen)).not.toContain("greasy");

  await api.complete(ben, task);
  expect((await send()).body.error.reason).toBe("done_by_other");
  expect([await pointsOf(ana), await pointsOf(ben)]).toEqual([0, 10]);
});

test("a tick by mistake that is reopened a week later is on that day's list", async () => {
  const { ana, cleo, task, routine, change, reopen, openIds, at } = await createClosingList(api);
  await api.complete(ana, task);
  await api.ok(ana, `POST /tasks/${task.id}/flag`, { reason: "mistake" });
  at("09:00", "2027-01-13");
  await change(routine, { assigneeIds: [cleo.userId] });

  expect(await reopen(task)).toMatchObject({ assigneeId: null, flag: null, status: "assigned" });
  expect(await openIds(cleo)).toContain(task.id);
  expect((await api.complete(cleo, task)).day).toMatchObject({ date: TODAY, points: 10 });
  expect((await api.ok(ana, "GET /me/profile")).badges[0].earnedAt).not.toBeNull();
});

test("Can't do it leaves a shared task open, and a problem can name it", async () => {
  const { ana, ben, cleo, task, openIds } = await createClosingList(api);
  const flag = async (person, reason) =>
    (await api.call(person, `POST /tasks/${task.id}/flag`, { reason, note: "Leak" })).body.error;

  expect((await flag(ana, "no_supplies")).reason).toBe("shared");
  expect((await flag(ana, "broken")).problemId).toBeDefined();
  expect(await flag(cleo, "broken")).not.toHaveProperty("problemId");
  expect(await api.ok(ana, "POST /problems", { text: "No mop", taskId: task.id })).toMatchObject({
    taskId: task.id,
    taskTitle: task.title,
  });
  expect(await openIds(ben)).toContain(task.id);
});
