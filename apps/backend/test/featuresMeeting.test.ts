import { beforeEach, describe, expect, test } from "vitest";

import { createHotel, DAILY, TODAY } from "../feature/routine/test/hotel";
import { outcome, suiteBackend } from "./suiteBackend";

const api = await suiteBackend();
const TOMORROW = "2027-01-07";
let hotel: Awaited<ReturnType<typeof createHotel>>;

beforeEach(async () => {
  hotel = await createHotel(api);
});

const instant = (time, date = TODAY) => `${date}T${time}:00.000Z`;
const at = (time, date = TODAY) => api.clock.set(instant(time, date));
const manage = (route, body?) => api.ok(hotel.maria, route, body);
const dayOf = (person, date = TODAY) => api.ok(person, `GET /days/${date}`);
const settle = (action, tasks) => manage("POST /tasks/settle", { action, tasks });
const leave = (person) => api.ok(person, "POST /me/leave");
const rejoin = async (person) => api.ok(person, "POST /join", await manage("POST /invites"));
const tap = (person, { id }, time, note?) =>
  api.call(person, `POST /tasks/${id}/complete`, { completedAt: instant(time), note });
const cover = ({ id }, { userId }, fields = {}) =>
  manage(`POST /routines/${id}/cover`, { date: TODAY, assigneeId: userId, ...fields });

describe("a cover whose shift has ended", () => {
  async function anaIsAway() {
    const { ana, ben, save, setDay } = hotel;
    const shifts = DAILY.weekdays.map((weekday) => ({ weekday, start: "08:00", end: "16:00" }));
    await manage("PUT /shifts", { userId: ben.userId, shifts });
    const routine = await save([ana]);
    for (const date of [TODAY, TOMORROW]) await setDay(ana, date, { away: true });
    return routine;
  }

  test("is not handed the work again that he had yielded", async () => {
    const { ana, ben, setDay, waitingOn } = hotel;
    await cover(await anaIsAway(), ben);
    await setDay(ana, TODAY, { away: false });
    at("18:00");
    await setDay(ana, TODAY, { away: true });
    expect(await waitingOn(TODAY)).toHaveLength(1);
  });

  test("begins a long cover tomorrow, and can be called in for today alone", async () => {
    const { ben, holdersOn, waitingOn } = hotel;
    const routine = await anaIsAway();
    at("18:00");
    const { covers } = await cover(routine, ben, { until: TOMORROW });
    expect(covers).toMatchObject([{ date: TOMORROW }]);
    expect(await waitingOn(TODAY)).toHaveLength(1);

    await cover(routine, ben);
    expect(await holdersOn(TODAY)).toEqual(["Ben"]);
  });
});

describe("leaving", () => {
  test.each(["first", "each"])("and rejoining a day later mends no rate (%s)", async (mode) => {
    const { ana, ben, save, rooms } = hotel;
    await save(mode === "each" ? [ana, ben] : [ana], { mode, items: rooms(3) });
    await api.complete(ana, (await dayOf(ana)).tasks[0]);
    at("20:00");
    await leave(ana);
    at("09:00", "2027-01-08");
    await rejoin(ana);

    expect(await dayOf(ana)).toMatchObject({ completed: 1, counted: 3, bonusPoints: 0 });
    expect(await dayOf(ana, TOMORROW)).toMatchObject({ counted: 0 });
  });

  test("at 02:00 leaves the night's open task missed", async () => {
    const { ana, save, rooms } = hotel;
    await save([ana], { overnight: true, items: rooms(1, { start: "04:00" }) });
    at("02:00", TOMORROW);
    await leave(ana);
    at("13:00", "2027-01-08");
    await rejoin(ana);

    expect((await dayOf(ana)).tasks).toMatchObject([{ status: "missed" }]);
    expect((await dayOf(ana, TOMORROW)).tasks).toEqual([]);
  });

  test.each(["away", "removed"])("brings no miss to someone who was %s", async (how) => {
    const { ana, save, setDay } = hotel;
    await save([ana]);
    if (how === "away") await setDay(ana, TODAY, { away: true });
    at("20:00");
    await (how === "away" ? leave(ana) : manage(`PATCH /team/${ana.userId}`, { active: false }));
    at("09:00", TOMORROW);
    await rejoin(ana);
    expect((await dayOf(ana)).tasks).toEqual([]);
  });

  test("with nothing to excuse is on Today for three days", async () => {
    const { ana, ben } = hotel;
    at("10:00");
    await leave(ana);
    await manage(`PATCH /team/${ben.userId}`, { active: false });
    at("23:00", "2027-01-08");
    expect((await manage("GET /board")).recentlyLeft).toEqual([
      { userId: ana.userId, displayName: "Ana", at: instant("10:00") },
    ]);
    at("00:00", "2027-01-09");
    expect((await manage("GET /board")).recentlyLeft).toEqual([]);
  });

  test("does not turn missed what a manager has excused since", async () => {
    const { maria, ana } = hotel;
    const { id } = await api.assign(maria, ana);
    await leave(ana);
    await manage(`POST /tasks/${id}/excuse`, { reason: "Room closed" });
    at("09:00", TOMORROW);
    await rejoin(ana);
    expect(await dayOf(ana)).toMatchObject({ tasks: [], excused: [{ reason: "Room closed" }] });
  });

  test("can be dismissed twice, as when the answer is lost", async () => {
    const { maria, ana } = hotel;
    const { id } = await api.assign(maria, ana);
    await leave(ana);
    const seen = [{ id, seenUpdatedAt: (await manage(`GET /tasks/${id}`)).updatedAt }];
    await settle("dismiss", seen);
    expect(await settle("dismiss", seen)).toEqual({ settled: [id], skipped: [] });
  });
});

describe("Undo", () => {
  const give = (id) => manage("PATCH /tasks/batch", { ids: [id], assigneeId: hotel.ben.userId });
  const undo = (id) => manage("POST /tasks/batch/undo", { ids: [id] });

  test.each([true, false])("leaves a miss as dismissed as it was (%s)", async (isDismissed) => {
    const { id } = await api.assign(hotel.maria, hotel.ana);
    at("09:00", TOMORROW);
    if (isDismissed) await settle("dismiss", [{ id }]);
    await give(id);
    await undo(id);
    expect((await manage("GET /board")).missed).toHaveLength(isDismissed ? 0 : 1);
  });

  test("follows a routine that she has been taken off meanwhile", async () => {
    const { ana, cleo, save, change, tasksOn } = hotel;
    const routine = await save([ana]);
    const [{ id }] = await tasksOn(TODAY);
    await give(id);
    await change(routine, { assigneeIds: [cleo.userId] });
    await undo(id);
    expect(await tasksOn(TODAY)).toMatchObject([{ id, who: "Cleo" }]);
  });
});

test("a file does not double a task that waits unassigned", async () => {
  const { ana, save, setDay } = hotel;
  await save([ana]);
  await setDay(ana, TODAY, { away: true });
  const file = `assignee,title,date,start,minutes,points,type\nAna,Room 101,${TODAY},14:00,30,10,Cleaning`;
  expect(await manage("POST /tasks/import", file)).toMatchObject({ tasks: [], skipped: [2] });
});

describe.each(["first", "each"])("her offline work on a covered list (%s)", (mode) => {
  test.each([
    ["stands", () => {}],
    ["is taken back", ({ id }) => manage(`DELETE /routines/${id}/cover?date=${TODAY}`)],
    ["is paused", (routine) => hotel.change(routine, { paused: true })],
  ])("is credited once, and her note stays hers, if the cover %s", async (_, next) => {
    const { ana, ben, save, change, setDay, tasksOn } = hotel;
    const routine = await save([ana], { mode });
    const [task] = await tasksOn(TODAY);
    at("11:00");
    await setDay(ana, TODAY, { away: true });
    await cover(routine, ben);
    at("12:00");
    expect(outcome(await tap(ana, task, "10:00", "I feel ill"))).toBe("409 task_changed");
    for (const path of [`/days/${TODAY}`, `/tasks/${task.id}`, `/tasks/${task.id}/history`]) {
      const answer = JSON.stringify(await api.ok(ben, `GET ${path}`));
      expect(answer).toContain("did_it");
      expect(answer).not.toContain("I feel ill");
    }

    await next(routine);
    expect((await manage("GET /board")).flagged).toMatchObject([
      { flag: { userId: ana.userId, completedAt: instant("10:00"), note: "I feel ill" } },
    ]);
    await settle("credit", [{ id: task.id }]);
    await change(routine, { paused: false });
    await setDay(ana, TODAY, { away: false });
    expect(await tasksOn(TODAY)).toEqual([{ ...task, isDone: true }]);
  });
});
