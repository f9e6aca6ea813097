import { expect, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";
import { createHotel, DAILY, TODAY } from "./hotel";

const api = await suiteBackend();

const TOMORROW = "2027-01-07";
const instant = (time, date = TODAY) => `${date}T${time}:00.000Z`;
const at = (time, date = TODAY) => api.clock.set(instant(time, date));
const tap = (person, { id }, time) =>
  api.call(person, `POST /tasks/${id}/complete`, { completedAt: time && instant(time) });

/** Ana alone has a 09:00 task, and is marked away at 11:00. */
async function leftWaiting(fields = {}) {
  const hotel = await createHotel(api);
  const items = hotel.rooms(1, { start: "09:00" });
  const routine = await hotel.save([hotel.ana], { items, ...fields });
  const [task] = await hotel.tasksOn(TODAY);
  at("11:00");
  await hotel.setDay(hotel.ana, TODAY, { away: true });
  return { ...hotel, routine, task, path: `/tasks/${task.id}` };
}

test("with nobody available a task waits on Today, and returns with its id and history", async () => {
  const { maria, ana, task, path, waitingOn, tasksOn, setDay } = await leftWaiting();
  expect(await waitingOn(TODAY)).toMatchObject([{ id: task.id, assigneeId: null }]);
  expect(await api.ok(ana, `GET /days/${TODAY}`)).toMatchObject({ tasks: [], excused: [] });
  expect((await api.call(ana, `GET ${path}`)).status).toBe(404);
  expect(await api.ok(maria, `GET ${path}`)).toMatchObject({ unassigned: true });

  at("23:00");
  await setDay(ana, TODAY, { away: false });
  expect(await tasksOn(TODAY)).toEqual([task]);
  expect(await waitingOn(TODAY)).toEqual([]);
  const { events } = await api.ok(ana, `GET ${path}/history`);
  expect(events.map(({ kind }) => kind)).toEqual(["assigned", "unassigned", "assigned"]);
});

test("a task that waits past its deadline is nobody's miss", async () => {
  const { maria, ana } = await leftWaiting();
  at("09:00", TOMORROW);
  expect(await api.ok(maria, "GET /board")).toMatchObject({ missed: [], uncovered: [] });
  expect(await api.ok(ana, `GET /days/${TODAY}`)).toMatchObject({ counted: 0 });
  expect(await api.rows(`select from day_tallies where date = '${TODAY}'`)).toEqual([]);
});

test("only its last assignee's tap from while it was hers lands, and is paid once", async () => {
  const { ana, ben, task, waitingOn, tasksOn, setDay } = await leftWaiting();
  at("12:00");
  const refused = [
    await tap(ben, task, "10:00"),
    await tap(ana, task, "11:30"),
    await tap(ana, task),
  ];
  expect(refused.map(outcome)).toEqual(Array(3).fill("409 task_changed"));
  expect(await waitingOn(TODAY)).toMatchObject([{ flag: null }]);

  const { body } = await tap(ana, task, "10:00");
  expect(body.day).toMatchObject({ completed: 1, tasks: [{ completedAt: instant("10:00") }] });
  expect(await waitingOn(TODAY)).toEqual([]);
  await setDay(ana, TODAY, { away: false });
  await tap(ana, task, "10:00");
  expect(await tasksOn(TODAY)).toEqual([{ ...task, isDone: true }]);
  expect((await api.ok(ana, "GET /me/profile")).totalPoints).toBe(20);
});

test.each([true, false])("her tap counts when it arrives a day later (away: %s)", async (away) => {
  const { ana, task, setDay } = await leftWaiting();
  at("12:00");
  await setDay(ana, TODAY, { away });
  at("09:00", TOMORROW);
  expect((await tap(ana, task, "10:00")).body.task.completedAt).toBe(instant("10:00"));
});

test("a task that was made with nobody takes no tap", async () => {
  const { ana, save, setDay, waitingOn } = await createHotel(api);
  await setDay(ana, TODAY, { away: true });
  await save([ana]);
  const [task] = await waitingOn(TODAY);
  expect(outcome(await tap(ana, task, "09:00"))).toBe("409 task_changed");
  expect(await waitingOn(TODAY)).toEqual([task]);
});

test("work goes to nobody else whose shift has ended, but returns to her after her own", async () => {
  const { maria, ana, ben, save, setDay, holdersOn, waitingOn } = await createHotel(api);
  const shifts = DAILY.weekdays.map((weekday) => ({ weekday, start: "08:00", end: "16:00" }));
  for (const { userId } of [ana, ben]) await api.ok(maria, "PUT /shifts", { userId, shifts });
  await save([ana, ben]);
  at("17:00");
  await setDay(ana, TODAY, { away: true });
  expect(await waitingOn(TODAY)).toHaveLength(1);
  await setDay(ana, TODAY, { away: false });
  expect(await holdersOn(TODAY)).toEqual(["Ana"]);
});

test("a waiting task follows an edit, and leaves Today while its routine is paused", async () => {
  const { maria, ben, routine, task, path, change, waitingOn } = await leftWaiting();
  await change(routine, { items: [{ ...routine.items[0], title: "Suite" }] });
  await change(routine, { paused: true });
  expect(await waitingOn(TODAY)).toEqual([]);
  const stale = await api.call(maria, `PATCH ${path}`, { assigneeId: ben.userId });
  expect(outcome(stale)).toBe("409 task_changed");
  await change(routine, { paused: false });
  expect(await waitingOn(TODAY)).toMatchObject([{ id: task.id, title: "Suite" }]);
});

test.each([
  ["gives", ({ path, ben }) => [`PATCH ${path}`, { assigneeId: ben.userId }], ["Ben"]],
  ["deletes", ({ path }) => [`DELETE ${path}`], []],
  ["excuses", ({ path }) => [`POST ${path}/excuse`, {}], []],
])(
  "a waiting task that a manager %s leaves Today and does not return",
  async (_, call, holders) => {
    const hotel = await leftWaiting();
    const { maria, ana, path } = hotel;
    expect(outcome(await api.call(maria, `PATCH ${path}`, { points: 1 }))).toBe("409 task_changed");
    await api.ok(maria, ...call(hotel));
    expect(await hotel.problems()).toEqual([]);
    await hotel.setDay(ana, TODAY, { away: false });
    expect(await hotel.holdersOn(TODAY)).toEqual(holders);
  },
);

test("last night's waiting task is on Today until noon, and can return at 02:00", async () => {
  const { ana, task, waitingOn, tasksOn, setDay } = await leftWaiting({ overnight: true });
  at("02:00", TOMORROW);
  expect(await waitingOn(TODAY)).toMatchObject([{ id: task.id }]);
  await setDay(ana, TODAY, { away: false });
  expect(await tasksOn(TODAY)).toEqual([task]);
  await setDay(ana, TODAY, { away: true });
  at("12:00", TOMORROW);
  expect(await waitingOn(TODAY)).toEqual([]);
});

test("a list with no room on the next person's day keeps its ids", async () => {
  const { ana, ben, save, rooms, tasks, setDay, problems } = await createHotel(api);
  await save([ben], { items: rooms(200), until: TODAY });
  await save([ana, ben], { until: TODAY });
  const before = await tasks();
  await setDay(ana, TODAY, { away: true });
  expect(await problems()).toMatchObject([{ kind: "overfull", userId: ben.userId }]);
  await setDay(ana, TODAY, { away: false });
  expect(await tasks()).toEqual(before);
});

test("a save that takes three steps gives one push for the first, and one for the rest", async () => {
  const { ana, save, rooms } = await createHotel(api);
  await save([ana], { items: rooms(130) });
  const pushes = await api.rows("select cardinality(task_ids) as tasks from pushes order by id");
  expect(pushes).toEqual([{ tasks: 130 * 7 }, { tasks: 130 * 8 }]);
});
