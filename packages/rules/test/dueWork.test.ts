import { expect, test } from "vitest";

import {
  hoursBeforeShift,
  instantAt,
  nextTask,
  presentAt,
  runningNight,
  shiftOn,
  stillToDo,
} from "..";

const ZONE = "Europe/London";
const NIGHT = { start: "22:00", end: "06:00" };
const DAY = { start: "09:00", end: "17:00" };
const SUNDAY = "2027-01-10";
const MONDAY = "2027-01-11";

const at = (date, time) => presentAt(instantAt(date, time, ZONE), ZONE);
const task = (date, start, overnight) => ({
  date,
  start,
  overnight,
  dueThrough: date,
  completedAt: null,
});

const DAYS = [
  {
    date: MONDAY,
    shift: NIGHT,
    tasks: [
      task(MONDAY, "03:00", false),
      task(MONDAY, "14:00", false),
      task(MONDAY, "01:00", true),
    ],
  },
  { date: SUNDAY, shift: NIGHT, tasks: [task(SUNDAY, "04:00", true), task(SUNDAY, "23:40", true)] },
];

test.each([
  [SUNDAY, "23:59", ["23:40", "04:00"]],
  [MONDAY, "00:02", ["23:40", "03:00", "04:00", "14:00"]],
  [MONDAY, "05:59", ["23:40", "03:00", "04:00", "14:00"]],
  [MONDAY, "06:00", ["23:40", "03:00", "04:00", "14:00"]],
  [MONDAY, "12:00", ["03:00", "14:00", "01:00"]],
])("on %s at %s, still to do are %j", (date, time, starts) => {
  expect(stillToDo(DAYS, at(date, time)).map(({ start }) => start)).toEqual(starts);
});

test("a shift that runs past noon is not given the next night's tasks", () => {
  const days = [DAYS[0], { date: SUNDAY, shift: { start: "23:00", end: "13:00" }, tasks: [] }];
  const nightTasksAt = (time) => stillToDo(days, at(MONDAY, time)).filter((each) => each.overnight);
  expect(["12:30", "13:00"].map((time) => nightTasksAt(time).length)).toEqual([0, 1]);
});

test("a night runs from its start to its end, unless the next shift has begun", () => {
  const nightAt = (time, days = DAYS) => runningNight(days, at(MONDAY, time))?.date;
  expect(["05:59", "06:00", "21:59", "22:00"].map((time) => nightAt(time))).toEqual([
    SUNDAY,
    undefined,
    undefined,
    MONDAY,
  ]);
  const early = { date: MONDAY, shift: { start: "05:00", end: "13:00" } };
  expect(nightAt("05:30", [DAYS[1], early])).toBeUndefined();
});

test.each([
  ["tonight's task during last night", task(MONDAY, "23:40", true), NIGHT, "02:00", 20],
  ["a task of tonight's morning", task(MONDAY, "03:00", true), NIGHT, "03:00", 19],
  ["a day shift's task at dawn", task(MONDAY, "09:00", false), DAY, "07:00", 2],
  ["a task by someone who came early", task(MONDAY, "09:00", false), DAY, "07:01", null],
  ["last night's task", task(SUNDAY, "04:00", true), NIGHT, "02:00", null],
  ["a task that is set before the shift", task(MONDAY, "03:00", false), NIGHT, "03:00", null],
  ["a task on a day off", task(MONDAY, "15:00", false), null, "02:00", null],
])("hours before its shift, completing %s", (_, completed, shift, time, hours) => {
  expect(hoursBeforeShift(completed, shift, at(MONDAY, time))).toBe(hours);
});

test("a date's shift is the one of its weekday", () => {
  const pattern = [{ weekday: 7, ...NIGHT }];
  expect([shiftOn(SUNDAY, pattern), shiftOn(MONDAY, pattern)]).toEqual([NIGHT, null]);
});

test("the next task is neither flagged nor waiting for its start, also in a night's morning", () => {
  const flagged = { ...task(SUNDAY, "23:00", true), flag: { reason: "other" } };
  const round = { ...task(SUNDAY, "02:00", true), notBefore: true };
  const mop = task(SUNDAY, "04:00", true);
  const nextAt = (date, time) => nextTask([flagged, round, mop], at(date, time).now, ZONE);

  expect(nextAt(SUNDAY, "23:30")).toBe(mop);
  expect(nextAt(MONDAY, "01:59")).toBe(mop);
  expect(nextAt(MONDAY, "02:00")).toBe(round);
});
