import { expect, test } from "vitest";

import { beginWait, PATIENTLY } from "../../../test/beginWait";
import { outcome, suiteBackend } from "../../../test/suiteBackend";
import { TODAY } from "../../routine/test/hotel";
import { createClosingList, idsOf, instant, TOMORROW } from "./closingList";

const api = await suiteBackend();
const told = new Set();
api.database.onChange((topic) => told.add(topic));

test("editing, pausing and ending keep ids and completed work", async () => {
  const { maria, ana, ben, routine, listed, change, listOf, openIds, pointsOf } =
    await createClosingList(api);
  const [first, ...rest] = listed;
  await api.complete(ana, first);

  await change(routine, { items: routine.items.map((item) => ({ ...item, points: 15 })) });
  expect((await listOf(ben)).tasks).toMatchObject(rest.map(({ id }) => ({ id, points: 15 })));
  await change(routine, { paused: true });
  expect(await listOf(ben)).toMatchObject({ tasks: [], upcoming: [], done: [{ id: first.id }] });
  await change(routine, { paused: false });
  expect(await openIds(ben)).toEqual(idsOf(rest));
  await api.ok(maria, `DELETE /routines/${routine.id}`);
  expect(await listOf(ben)).toMatchObject({ tasks: [], lists: [{ name: null }] });
  expect(await pointsOf(ana)).toBe(10);
});

test.each(["first", "each"])(
  "a change to %s and back keeps ids and completed work",
  async (mode) => {
    const { ana, ben, routine, listed, change, openIds, dayOf } = await createClosingList(api);
    await api.complete(ana, listed[0]);

    await change(routine, { mode });
    expect(idsOf((await dayOf(ana)).tasks)).toEqual(idsOf(listed));
    expect(await dayOf(ana)).toMatchObject({ points: 10, completed: 0, counted: 2 });
    expect(await openIds(ben)).toEqual([]);

    await change(routine, { mode: "anyone" });
    expect(await openIds(ben)).toEqual(idsOf(listed.slice(1)));
    expect(await dayOf(ana)).toMatchObject({ points: 10, counted: 0, bonusPoints: 0 });
    expect((await dayOf(ben)).tasks).toEqual([]);
  },
);

test("a task that she ticked while it was her own counts as her own", async () => {
  const { ana, ben, routine, listed, change, tickOffline, eventsOf } = await createClosingList(api);
  await change(routine, { mode: "first" });
  const [send, sendTaken] = [tickOffline(ana, listed[0]), tickOffline(ana, listed[1])];
  await change(routine, { mode: "anyone" });
  const sendLater = tickOffline(ana, listed[2]);
  await api.complete(ben, listed[1]);

  expect((await send()).body.day).toMatchObject({ completed: 1, counted: 1 });
  expect((await sendTaken()).body.error).toMatchObject({ reason: "taken_away", flagged: true });
  expect(await eventsOf(listed[1], "also_completed")).toEqual([]);
  expect((await sendLater()).body).toMatchObject({ task: { shared: true }, day: { counted: 1 } });
});

test("nobody's going or return disturbs a list, not even its author's", async () => {
  const { maria, ana, ben, cleo, task, listed, reopen, openIds, dayOf } =
    await createClosingList(api);
  await api.complete(ana, task);
  await reopen(task);
  await api.ok(maria, `PATCH /team/${cleo.userId}`, { role: "manager" });

  for (const active of [false, true]) {
    for (const { userId } of [ana, maria]) await api.ok(cleo, `PATCH /team/${userId}`, { active });
    expect(await openIds(ben)).toEqual(idsOf(listed));
    expect(await api.ok(cleo, "GET /board")).toMatchObject({ departures: [], uncovered: [] });
  }
  expect((await dayOf(cleo, `${TODAY}?userId=${ana.userId}`)).tasks).toEqual([]);
  await api.ok(cleo, `PATCH /team/${maria.userId}`, { active: false });
  expect((await api.complete(ben, listed[1])).day.points).toBe(10);
});

test("a list takes no cover", async () => {
  const { maria, cleo, routine } = await createClosingList(api);
  const cover = { date: TODAY, assigneeId: cleo.userId };
  const answer = await api.call(maria, `POST /routines/${routine.id}/cover`, cover);
  expect(outcome(answer)).toBe("400 invalid_request");
});

test("a closing list that runs past midnight is one list until its deadline", async () => {
  const { ana, ben, listed, listOf, at } = await createClosingList(api, { overnight: true });
  at("23:50");
  await api.complete(ana, listed[0]);
  at("00:30", TOMORROW);
  expect((await api.complete(ben, listed[1])).day).toMatchObject({ date: TODAY, points: 10 });
  expect(await listOf(ana)).toMatchObject({
    tasks: [listed[2]],
    done: [{ userName: "Ana" }, { userName: "Ben" }],
  });

  at("12:00", TOMORROW);
  expect(await listOf(ana)).toMatchObject({ tasks: Array(3).fill({ date: TOMORROW }), done: [] });
});

test("a manager can give, excuse or delete an open one, and the routine leaves it so", async () => {
  const { maria, ben, cleo, routine, listed, edit, change, reopen, openIds, dayOf } =
    await createClosingList(api);
  expect(await edit(listed[0], { assigneeId: cleo.userId })).not.toHaveProperty("shared");
  await api.ok(maria, `POST /tasks/${listed[1].id}/excuse`);
  await api.ok(maria, `DELETE /tasks/${listed[2].id}`);
  await change(routine, { name: "Close" });
  expect(await openIds(ben)).toEqual([]);
  expect(await dayOf(maria)).toMatchObject({ tasks: [], excused: [] });
  expect((await api.complete(cleo, listed[0])).day).toMatchObject({ counted: 1, points: 20 });

  await reopen(listed[1]);
  expect(await edit(listed[1], { points: 5 })).toMatchObject({ assigneeId: null, points: 5 });
  await change(routine, { paused: true });
  expect(await openIds(ben)).toEqual([listed[1].id]);
});

test("one that was left undone stays so on its date, against no person, until an Undo", async () => {
  const { maria, cleo, task, read, at } = await createClosingList(api);
  const undone = () =>
    api.rows(`select from tasks where date = '${TODAY}' and unassigned = 'anyone'`);
  at("09:00", TOMORROW);
  const giving = { ids: [task.id], assigneeId: cleo.userId };
  expect((await api.ok(maria, "PATCH /tasks/batch", giving)).tasks).toMatchObject([
    { date: TOMORROW },
  ]);
  expect(await undone()).toHaveLength(3);
  expect(await api.rows(`select from day_tallies where date = '${TODAY}'`)).toEqual([]);

  await api.ok(maria, "POST /tasks/batch/undo", { ids: [task.id] });
  expect(await read(task)).toMatchObject({ date: TODAY, status: "missed", assigneeId: null });
  expect(await undone()).toHaveLength(3);
});

test("a tick raises no colleague's revision, and changes the sync of its own list alone", async () => {
  const { maria, ana, ben, cleo, routine, task, save } = await createClosingList(api);
  await save([cleo], { mode: "anyone" });
  const syncs = () => Promise.all([maria, cleo, ben].map((person) => api.ok(person, "GET /sync")));
  const [marias, cleos, bens] = await syncs();
  const wait = await beginWait(api, ben, "GET /sync");
  // Changes are told in order, so once this one is heard, all of the set-up's have been.
  await api.rows("update companies set name = name");
  await expect.poll(() => told.has(`company:${maria.company.id}`), PATIENTLY).toBe(true);
  told.clear();

  await api.complete(ana, task);

  const { sharedMark } = (await wait.answer()).body;
  await expect
    .poll(() => [...told].filter((topic) => !/^(team|pushes):/.test(topic)).sort(), PATIENTLY)
    .toEqual([`list:${routine.id}`, `user:${ana.userId}`]);
  expect(sharedMark).not.toBe(bens.sharedMark);
  expect(await syncs()).toEqual([marias, cleos, { ...bens, sharedMark }]);
  expect(marias).not.toHaveProperty("sharedMark");
});

test.each([
  ["a new name", "ben", (list) => list.change(list.routine, { name: "Close" })],
  ["a deletion", "ben", ({ maria, task }) => api.ok(maria, `DELETE /tasks/${task.id}`)],
  ["a first list", "cleo", (list) => list.save([list.cleo], { mode: "anyone" })],
  [
    "leaving the list",
    "ben",
    (list) => list.change(list.routine, { assigneeIds: [list.ana.userId] }),
  ],
])("%s ends her wait with the mark of her new answer", async (_, who, change) => {
  const list = await createClosingList(api);
  const wait = await beginWait(api, list[who], "GET /sync");
  await change(list);
  const { status, body } = await wait.answer();
  expect([status, body.sharedMark]).toEqual([200, (await list.listOf(list[who])).mark]);
});

test("midnight ends her wait, since it turns her list", async () => {
  const { ben, at } = await createClosingList(api);
  api.clock.set(Date.parse(instant("00:00", TOMORROW)) - 100);
  const wait = await beginWait(api, ben, "GET /sync");
  at("00:00", TOMORROW);
  expect((await wait.answer()).status).toBe(200);
});

test("the mark changes with all that her lists show", async () => {
  const list = await createClosingList(api, { overnight: true, item: { needsCheck: true } });
  const { maria, ana, ben, task, listOf, edit, settle, at } = list;
  const changes = {
    edit: () => edit(task, { points: 5 }),
    type: () => api.ok(maria, `PATCH /task-types/${task.typeId}`, { name: "Closing" }),
    author: () => api.ok(maria, "PATCH /me", { displayName: "Mary" }),
    tick: () => api.complete(ana, task),
    doer: () => api.ok(ana, "PATCH /me", { displayName: "Anita" }),
    sendBack: () => settle("sendBack", [task], "Again"),
    midnight: () => at("00:00", TOMORROW),
    noon: () => at("12:00", TOMORROW),
    zone: () => api.ok(maria, "PATCH /company", { timeZone: "Europe/Berlin" }),
  };

  let before = await listOf(ben);
  for (const [what, change] of Object.entries(changes)) {
    await change();
    const after = await listOf(ben);
    expect({ ...after, mark: before.mark }, what).not.toEqual(before);
    expect(after.mark, what).not.toBe(before.mark);
    expect((await api.ok(ben, "GET /sync")).sharedMark, what).toBe(after.mark);
    before = after;
  }
});
