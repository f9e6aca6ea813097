import { bonusEarnedAt, DAILY_BONUS } from "@shiftpoints/rules";
import { beforeEach, expect, test } from "vitest";

import type { Manager, Person } from "../../../test/apiHelpers";
import { outcome, suiteBackend } from "../../../test/suiteBackend";
import { createHotel, TODAY } from "../../routine/test/hotel";

const api = await suiteBackend();
let hotel: Awaited<ReturnType<typeof createHotel>>;
let maria: Manager, ana: Person, ben: Person;

beforeEach(async () => {
  hotel = await createHotel(api);
  ({ maria, ana, ben } = hotel);
});

const at = (time) => api.clock.set(`${TODAY}T${time}:00.000Z`);
const edit = (task, fields) => api.ok(maria, `PATCH /tasks/${task.id}`, fields);
const settle = (action, { id }) => api.ok(maria, "POST /tasks/settle", { action, tasks: [{ id }] });
const setActive = (active) => api.ok(maria, `PATCH /team/${ana.userId}`, { active });

async function herDay() {
  const { days } = await api.ok(maria, `GET /week?userId=${ana.userId}`);
  return days.find(({ date }) => date === TODAY);
}

/** On her day, in the payroll's report, in her points, and as a phone counts it from her tasks. */
async function expectBonus(points) {
  const day = await herDay();
  const { members } = await api.ok(maria, `GET /reports/team?from=${TODAY}&to=${TODAY}`);
  const [paid] = await api.rows("select amount from point_entries where kind = 'bonus'");
  expect([
    day.bonusPoints,
    members.find(({ userId }) => userId === ana.userId).bonusPoints,
    paid?.amount ?? 0,
    bonusEarnedAt(day.tasks) ? DAILY_BONUS : 0,
  ]).toEqual([points, points, points, points]);
}

async function oneOfTenDone(people, fields = {}) {
  const items = hotel.rooms(10, { start: "09:30" });
  const routine = await hotel.save(people, { items, ...fields });
  at("10:00");
  await api.complete(ana, (await herDay()).tasks[0]);
  at("11:00");
  return routine;
}

const WAYS = {
  away: (isGone) => hotel.setDay(ana, TODAY, { away: isGone }),
  paused: (isGone, routine) => hotel.change(routine, { paused: isGone }),
  removed: (isGone) => setActive(!isGone),
};

test.for([
  ["away", "alone", 10],
  ["away", "first", 10],
  ["away", "each", 10],
  ["paused", "alone", 10],
  ["removed", "alone", 0],
  ["removed", "first", 0],
])("with 1 of 10 done, %s and back (%s) leaves no bonus", async ([way, mode, meanwhile]) => {
  const routine = await (mode === "alone"
    ? oneOfTenDone([ana])
    : oneOfTenDone([ana, ben], { mode }));
  await WAYS[way](true, routine);
  await expectBonus(meanwhile);

  at("12:00");
  await WAYS[way](false, routine);
  expect(await herDay()).toMatchObject({ completed: 1, counted: 10 });
  await expectBonus(0);

  at("13:00");
  for (const task of (await herDay()).tasks) await api.complete(ana, task);
  await expectBonus(10);
});

async function oneOfTwoDone() {
  const [done, open] = [await api.assign(maria, ana), await api.assign(maria, ana)];
  at("10:00");
  await api.complete(ana, done);
  at("11:00");
  return open;
}

test("a task that is moved and moved back takes the bonus that its going brought", async () => {
  const open = await oneOfTwoDone();
  await edit(open, { date: "2027-01-08" });
  await expectBonus(10);
  at("12:00");
  await edit(open, { date: TODAY });
  await expectBonus(0);
});

test("so does one that is excused and reopened", async () => {
  const open = await oneOfTwoDone();
  await settle("excuse", open);
  await expectBonus(10);
  at("12:00");
  await settle("reopen", open);
  await expectBonus(0);
});

test("so does one that was excused, handed on, completed by a colleague, reopened and given back", async () => {
  const open = await oneOfTwoDone();
  await settle("excuse", open);
  await edit(open, { assigneeId: ben.userId });
  await api.complete(ben, open);
  at("12:00");
  await settle("reopen", open);
  await edit(open, { assigneeId: ana.userId });
  await expectBonus(0);
});

test("new work takes no bonus away, also if it goes and returns, or she is removed", async () => {
  await api.complete(ana, await api.assign(maria, ana));
  at("10:00");
  const added = await api.assign(maria, ana);
  at("11:00");
  await edit(added, { assigneeId: ben.userId });
  await edit(added, { assigneeId: ana.userId });
  await expectBonus(10);
  await setActive(false);
  await expectBonus(10);
});

test("a day that never was at 100% gets no bonus when older work leaves it", async () => {
  const open = await oneOfTwoDone();
  await api.assign(maria, ana);
  at("12:00");
  await edit(open, { assigneeId: ben.userId });
  await expectBonus(0);
});

test("what a departure excuses brings no bonus, nor does her return; finishing it does", async () => {
  const open = await oneOfTwoDone();
  await setActive(false);
  await expectBonus(0);
  at("12:00");
  await setActive(true);
  await expectBonus(0);
  await api.complete(ana, open);
  await expectBonus(10);
});

test("a departure that hands her work on brings no bonus either", async () => {
  const open = await oneOfTwoDone();
  const remove = ({ userId }) =>
    api.call(maria, `PATCH /team/${ana.userId}`, { active: false, handOnTo: userId });
  const leave = () => api.call(ana, `POST /me/leave?handOnTo=${ben.userId}`);
  expect([(await remove(ana)).status, (await leave()).status]).toEqual([400, 403]);

  expect(outcome(await remove(ben))).toBe("200");
  expect((await api.ok(ben, `GET /days/${TODAY}`)).tasks).toMatchObject([{ id: open.id }]);
  await expectBonus(0);

  await api.ok(maria, `PATCH /team/${ana.userId}`, { active: true, role: "manager" });
  await edit(open, { assigneeId: ana.userId });
  expect(outcome(await leave())).toBe("204");
  expect((await api.ok(ben, `GET /days/${TODAY}`)).tasks).toMatchObject([{ id: open.id }]);
  await expectBonus(0);
});

test("a bonus that release 1.1.0 paid for work taken and brought back stays", async () => {
  await oneOfTenDone([ana, ben]);
  await WAYS.away(true);
  await WAYS.away(false);
  // That release remembered nothing of it, and left the bonus paid.
  await api.rows("delete from taken_work");
  await api.rows("update tasks set bonus_terms = null");
  await api.rows("update day_tallies set bonus_points = 10 where completed = 1");
  await api.rows(`
    insert into point_entries (member_id, date, amount, kind, earned_at)
    select member_id, date, 10, 'bonus', last_completed_at from day_tallies where completed = 1`);
  await expectBonus(10);

  at("12:00");
  await WAYS.away(true);
  await WAYS.away(false);
  await expectBonus(10);

  api.clock.set("2027-01-07T09:00:00.000Z");
  const [first, second] = (await herDay()).tasks.filter(({ status }) => status === "missed");
  await edit(first, { assigneeId: ben.userId });
  await settle("excuse", second);
  await expectBonus(10);
});
