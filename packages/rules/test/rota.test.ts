import fc from "fast-check";
import { expect, test } from "vitest";

import { addDays, copyOfDay, handOn, isWithinShift, planReminders, rotaOn, weekdayOf } from "..";

const DAY = { start: "09:00", end: "17:00" };
const LATE = { start: "14:00", end: "22:00" };
const NIGHT = { start: "22:00", end: "06:00" };
const MONDAY = "2027-01-04";

const task = (start: string, durationMin = 30, overnight = false) => ({
  start,
  durationMin,
  overnight,
});
const colleague = (name: string, shift, plannedMin = 0, available = true) => ({
  name,
  shift,
  plannedMin,
  available,
});
const takers = (tasks, people) => handOn(tasks, people).map(({ taker }) => taker?.name);

test("a date's duty is what painting patterns and then overrides on a calendar gives", () => {
  const day = fc.nat(27);
  const hours = fc.constantFrom(DAY, LATE, NIGHT, null);
  const week = fc.array(hours, { minLength: 7, maxLength: 7 });
  const byDay = (value) => fc.uniqueArray(fc.tuple(day, value), { selector: ([at]) => at });

  fc.assert(
    fc.property(byDay(week), byDay(fc.oneof(hours, fc.constant("away"))), (weeks, singles) => {
      weeks.sort(([a], [b]) => a - b);
      const dutyOf = (value) => ({
        shift: value === "away" ? null : value,
        away: value === "away",
      });
      const painted = Array(28).fill(null);
      for (const [from, shifts] of weeks) {
        for (let at = from; at < 28; at++) painted[at] = shifts[weekdayOf(addDays(MONDAY, at)) - 1];
      }
      for (const [at, value] of singles) painted[at] = value;

      const rota = {
        patterns: weeks.map(([from, shifts]) => ({
          from: addDays(MONDAY, from),
          shifts: shifts.flatMap((shift, at) => (shift ? { weekday: at + 1, ...shift } : [])),
        })),
        overrides: singles.map(([at, value]) => ({ date: addDays(MONDAY, at), ...dutyOf(value) })),
      };
      expect(painted.map((_, at) => rotaOn(addDays(MONDAY, at), rota))).toEqual(
        painted.map(dutyOf),
      );
    }),
    { seed: 15 },
  );
});

test.each([
  [task("09:00"), DAY, true],
  [task("16:30"), DAY, true],
  [task("16:31"), DAY, false],
  [task("08:59"), DAY, false],
  [task("23:45"), NIGHT, true],
  [task("03:00", 30, true), NIGHT, true],
  [task("03:00"), NIGHT, false],
  [task("05:45", 30, true), NIGHT, false],
])("%j is within %j: %s", (timed, shift, expected) => {
  expect(isWithinShift(timed, shift)).toBe(expected);
});

test("tasks are handed to those at work at that time, the least loaded first", () => {
  const people = [
    colleague("Bea", DAY, 60),
    colleague("Cy", DAY),
    colleague("Porter", NIGHT),
    colleague("Manager", null),
    colleague("Off", null, 0, false),
  ];
  const morning = ["09:00", "09:30", "10:00", "10:30"].map((start) => task(start));
  expect(takers([...morning, task("23:00")], people)).toEqual(["Bea", "Cy", "Cy", "Cy", "Porter"]);
  expect(takers([task("09:00")], people.slice(2))).toEqual(["Porter"]);
  expect(takers([task("09:00")], people.slice(3))).toEqual(["Manager"]);
  expect(takers([task("09:00")], people.slice(4))).toEqual([undefined]);
});

test("copying a day neither copies an absence nor overwrites one", () => {
  const day = (shift, away = false) => ({ shift, away, usualShift: DAY });
  expect(copyOfDay(day(LATE), day(DAY))).toEqual({ shift: LATE });
  expect(copyOfDay(day(null), day(DAY))).toEqual({ shift: null });
  expect(copyOfDay(day(DAY), day(LATE))).toEqual({ usual: true });
  expect(copyOfDay(day(null, true), day(DAY))).toBeUndefined();
  expect(copyOfDay(day(LATE), day(null, true))).toBeUndefined();
});

test("someone who is away gets no reminder, even of tasks left with them", () => {
  const left = { ...task("09:00"), id: "1", date: MONDAY, dueThrough: MONDAY, completedAt: null };
  const plan = (away: boolean) =>
    planReminders({
      days: [{ date: MONDAY, shift: null, away, tasks: [left] }],
      prefs: { morning: true, midShift: true, endShift: true, morningTime: "07:00" },
      now: Date.parse(MONDAY),
      zone: "UTC",
    });
  expect([plan(false).length, plan(true).length]).toEqual([1, 0]);
});
