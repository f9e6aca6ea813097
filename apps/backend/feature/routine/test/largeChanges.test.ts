import { LIMITS } from "@shiftpoints/contract";
import { countBy } from "es-toolkit/array";
import { afterEach, expect, test, vi } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";
import { createHotel, datesFrom, TODAY } from "./hotel";

const api = await suiteBackend();
const { transaction } = api.database;
afterEach(() => vi.restoreAllMocks());

/** 15 dates of so many tasks are more than one step. */
const ROOMS = 70;
const ALL = 15 * ROOMS;

const byHolder = (tasks) => countBy(tasks, ({ who }) => who);
const awayOn = ({ userId }, dates) => dates.map((date) => ({ userId, date, away: true }));

/** How many tasks each transaction of an action changed, if it changed any. */
async function changesPerTransaction(action) {
  const countEvents = async () =>
    (await api.rows("select count(*)::int from task_events"))[0].count;
  const counts = [];
  const spy = vi.spyOn(api.database, "transaction").mockImplementation(async (work) => {
    const before = await countEvents();
    const result = await transaction(work);
    counts.push((await countEvents()) - before);
    return result;
  });
  await action();
  spy.mockRestore();
  return counts.filter(Boolean);
}

test("a large change is whole when it is answered, yet no transaction changes over 1,000 tasks", async () => {
  const { maria, ana, ben, save, rooms, tasks } = await createHotel(api);
  const inTwoSteps = async (action) =>
    expect(await changesPerTransaction(action)).toEqual([ALL - ROOMS, ROOMS]);

  await inTwoSteps(() => save([ana, ben], { items: rooms(ROOMS) }));
  const [{ id }] = (await api.ok(maria, "GET /routines")).routines;

  const days = awayOn(ana, datesFrom(TODAY, 15));
  expect((await api.ok(maria, "PUT /rota", { days, preview: true })).moves).toMatchObject([
    { taker: { userId: ben.userId }, count: ALL, from: TODAY, to: "2027-01-20" },
  ]);
  expect(byHolder(await tasks())).toEqual({ Ana: ALL });

  await inTwoSteps(() => api.ok(maria, "PUT /rota", { days }));
  expect(byHolder(await tasks())).toEqual({ Ben: ALL });

  await inTwoSteps(() => api.ok(maria, `DELETE /routines/${id}`));
  expect(await tasks()).toEqual([]);
  expect(await api.ok(maria, "GET /routines")).toEqual({ routines: [] });
  expect(api.logs).toEqual([]);
});

test("a removal passes on every date, and cutting a routine down goes in steps too", async () => {
  const { maria, ana, ben, save, change, rooms, tasks } = await createHotel(api);
  const routine = await save([ana, ben], { items: rooms(ROOMS) });
  await api.ok(maria, `PATCH /team/${ana.userId}`, { active: false });
  expect(byHolder(await tasks())).toEqual({ Ben: ALL });

  const counts = await changesPerTransaction(() => change(routine, { items: [routine.items[0]] }));
  expect(counts).toEqual([8 * (ROOMS - 1), 7 * (ROOMS - 1)]);
});

test("a group's routine follows in steps, and is whole when a newcomer's joining is answered", async () => {
  const { maria, ana, save, rooms, tasks } = await createHotel(api);
  const { id: groupId } = await api.ok(maria, "POST /groups", { name: "Rooms" });
  await save([], { groupId, items: rooms(ROOMS) });
  const { code } = await api.ok(maria, "POST /invites", { groupId });
  const dan = await api.signUp("Dan");

  const counts = await changesPerTransaction(() => api.ok(dan, "POST /join", { code }));
  expect(counts.at(-1)).toBe(ROOMS);
  expect(byHolder(await tasks())).toEqual({ Dan: ALL });
  await api.ok(maria, `PATCH /groups/${groupId}`, { memberIds: [ana.userId] });
  expect(byHolder(await tasks())).toEqual({ Ana: ALL });
});

test("what a failure leaves of a saved change, the job finishes and tells", async () => {
  const { ana, save, rooms, tasks } = await createHotel(api);
  vi.spyOn(api.database, "transaction")
    .mockImplementationOnce(transaction)
    .mockRejectedValue(new Error("The database has gone"));
  await save([ana], { items: rooms(ROOMS) });
  vi.restoreAllMocks();
  expect(await tasks()).toHaveLength(ALL - ROOMS);

  await Promise.all([api.jobs.finishAligning(), api.jobs.finishAligning()]);
  expect(await tasks()).toHaveLength(ALL);
  expect(await api.rows("select unnest(task_ids) from pushes")).toHaveLength(ALL);
  expect(await api.rows("select unaligned_dates from routines")).toEqual([{ unaligned_dates: [] }]);
});

test("a change of the rota aligns only its own dates", async () => {
  const { maria, ana, save, tasks, setDay } = await createHotel(api);
  const shifts = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
    weekday,
    start: "08:00",
    end: "18:00",
  }));
  await api.ok(maria, "PUT /shifts", { userId: ana.userId, shifts });
  await save([ana]);
  await api.rows("update tasks set title = 'Out of line'");

  await setDay(ana, "2027-03-07", { away: true });
  await setDay(ana, "2027-01-09", { shift: { start: "09:00", end: "18:00" } });
  const aligned = (await tasks()).filter(({ title }) => title === "Room 101");
  expect(aligned).toMatchObject([{ date: "2027-01-09" }]);
});

test("a company's changes wait outside the database, only so many, and another company's go on", async () => {
  const { maria, ana } = await api.team();
  const other = await api.team();
  let goOn: (value?: unknown) => void;
  const held = new Promise((resolve) => {
    goOn = resolve;
  });
  const begun = vi
    .spyOn(api.database, "transaction")
    .mockImplementationOnce((work) => held.then(() => transaction(work)));

  const answers = datesFrom(TODAY, LIMITS.planningRequestsAtOnce + 1).map((date) =>
    api.call(maria, "PUT /rota", { days: awayOn(ana, [date]) }),
  );
  expect(outcome(await Promise.race(answers))).toBe("429 too_many_tries");
  expect(begun).toHaveBeenCalledOnce();
  await api.ok(other.maria, "PUT /rota", { days: awayOn(other.ana, [TODAY]) });

  goOn();
  expect(countBy(await Promise.all(answers), outcome)[200]).toBe(LIMITS.planningRequestsAtOnce);
});

test("past their size a company's routines cannot grow, but can be paused and shortened", async () => {
  const { maria, ana, routineFor, save, change, rooms } = await createHotel(api);
  const routine = await save([ana], { items: rooms(2) });
  await save([ana], { paused: true, items: rooms(200, { description: "x".repeat(1000) }) });
  await api.rows(`
    insert into routines (id, company_id, name, versions, covers, saved_by, updated_at, made_through, extend_at)
    select gen_random_uuid(), company_id, name, versions, covers, saved_by, updated_at, made_through, extend_at
    from routines, generate_series(1, 20) where id <> '${routine.id}'`);

  for (const { body } of [
    await api.call(maria, "POST /routines", routineFor([ana])),
    await api.call(maria, `PATCH /routines/${routine.id}`, { items: rooms(3) }),
  ]) {
    expect(body.error.message).toContain("at most 4 MB");
  }
  await change(routine, { paused: true });
  await change(routine, { items: rooms(1) });
});
