import fc from "fast-check";
import { expect, test } from "vitest";

import {
  addDays,
  copyOfDay,
  faultOfShifts,
  handOn,
  hasShiftEnded,
  isAtWork,
  isSameDuty,
  isWithinShifts,
  planReminders,
  presentAt,
  rotaOn,
  runningNight,
  toDayHours,
  weekdayOf,
} from "..";

const DAY = { start: "09:00", end: "17:00" };
const LATE = { start: "14:00", end: "22:00" };
const NIGHT = { start: "22:00", end: "06:00" };
const LUNCH = { start: "10:00", end: "14:00" };
const DINNER = { start: "17:00", end: "22:00" };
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
        shifts: value === "away" || value === null ? [] : [value],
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
  expect(isWithinShifts(timed, [shift])).toBe(expected);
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
  expect(copyOfDay(day(LATE), day(DAY))).toEqual({ shifts: [LATE] });
  expect(copyOfDay(day(null), day(DAY))).toEqual({ shifts: [] });
  expect(copyOfDay(day(DAY), day(LATE))).toEqual({ usual: true });
  expect(copyOfDay(day(null, true), day(DAY))).toBeUndefined();
  expect(copyOfDay({ ...day(null, true), plannedShifts: [LATE] }, day(DAY))).toEqual({
    shifts: [LATE],
  });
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

const mondayAt = (time: string) => presentAt(Date.parse(`${MONDAY}T${time}Z`), "UTC");

test("shifts can be one day's exactly when they share no hour of the clock", () => {
  const time = (hour: number) => `${String(hour % 24).padStart(2, "0")}:00`;
  const startAndLength = fc.tuple(fc.nat(23), fc.integer({ min: 1, max: 10 }));
  fc.assert(
    fc.property(fc.array(startAndLength, { maxLength: 3 }), (spans) => {
      const hours = spans.flatMap(([start, length]) =>
        Array.from({ length }, (_, n) => time(start + n)),
      );
      const shifts = spans.map(([start, length]) => ({
        start: time(start),
        end: time(start + length),
      }));
      expect(faultOfShifts(shifts) === undefined).toBe(new Set(hours).size === hours.length);
    }),
    { seed: 22, numRuns: 1000 },
  );
});

test("between two shifts she is not at work, and has not gone home", () => {
  const overrides = [{ date: MONDAY, shifts: [LUNCH, DINNER], away: false }];
  const cook = { active: true, rota: { patterns: [], overrides, firstShiftOn: MONDAY } };
  const times = ["09:59", "10:00", "14:00", "21:59", "22:00"];
  expect(times.filter((start) => isAtWork({ date: MONDAY, ...task(start) }, cook))).toEqual([
    "10:00",
    "21:59",
  ]);
  expect(times.filter((time) => hasShiftEnded(MONDAY, cook, mondayAt(time)))).toEqual(["22:00"]);
});

test("a night after a day shift runs only from its own start", () => {
  const days = [{ date: MONDAY, ...toDayHours([NIGHT, LUNCH]) }];
  expect(runningNight(days, mondayAt("13:00"))).toBeNull();
  expect(runningNight(days, mondayAt("23:00"))).toEqual({ date: MONDAY, ...NIGHT });
});

test("a day that 1.1.0 cached is the same as that day with its one shift listed", () => {
  const cached = { shift: { start: "10:00", end: "22:00" }, away: false };
  expect(isSameDuty(cached, { ...cached, shifts: [cached.shift] })).toBe(true);
  expect(isSameDuty(cached, { ...cached, shifts: [LUNCH, DINNER] })).toBe(false);
});

test("each shift has its own reminders, which leave out a later shift's tasks", () => {
  const remindersOf = (...starts) => {
    const tasks = starts.map((start) => ({
      ...task(start),
      date: MONDAY,
      dueThrough: MONDAY,
      completedAt: null,
    }));
    return planReminders({
      days: [{ date: MONDAY, ...toDayHours([LUNCH, DINNER]), tasks }],
      prefs: { morning: true, midShift: true, endShift: true, morningTime: "07:00" },
      ...mondayAt("00:00"),
    }).map(({ at, open }) => `${new Date(at).toISOString().slice(11, 16)} ${open}`);
  };
  expect(remindersOf("11:00", "18:00")).toEqual([
    "07:00 2",
    "12:00 1",
    "13:30 1",
    "19:30 2",
    "21:30 2",
  ]);
  expect(remindersOf("18:00")).toEqual(["07:00 1", "19:30 1", "21:30 1"]);
});
