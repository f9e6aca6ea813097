import { expect, test } from "vitest";

import { countPeopleWithLateWork, mostBehindFirst, presentAt, shiftPhasesAt } from "..";

const idle = { shift: null, away: false, tasks: 0, completed: 0, late: 0, openFromBefore: 0 };
const day = { start: "09:00", end: "17:00" };

test.each([
  ["08:59", { shift: day, tasks: 4 }, "ahead"],
  ["09:00", { shift: day }, "working"],
  ["17:00", { shift: day }, "over"],
  ["05:59", { shift: { start: "22:00", end: "06:00" }, date: "2027-01-05" }, "working"],
  ["12:00", { tasks: 1 }, "working"],
  ["12:00", { openFromBefore: 1 }, "working"],
  ["12:00", { tasks: 1, date: "2027-01-05" }, "over"],
  ["12:00", { tasks: 1, date: "2027-01-07" }, "ahead"],
  ["12:00", { tasks: 1, away: true }, "away"],
  ["12:00", {}, "off"],
])("at %s, %j is %s", (time, fields, phase) => {
  const phaseOf = shiftPhasesAt(presentAt(Date.parse(`2027-01-06T${time}:00Z`), "UTC"));
  expect(phaseOf({ ...idle, date: "2027-01-06", ...fields })).toBe(phase);
});

test("late work counts before the share that is left", () => {
  const inOrder = [
    { ...idle, tasks: 10, completed: 8, late: 2 },
    { ...idle, tasks: 10, completed: 3 },
    { ...idle, tasks: 40, completed: 30 },
    idle,
  ];
  expect(inOrder.toReversed().sort(mostBehindFirst)).toEqual(inOrder);
});

test.each([
  ["16:59", { behind: 2, leftUndone: 0 }],
  ["17:00", { behind: 1, leftUndone: 1 }],
])("at %s, only those who are still at work are behind", (time, counts) => {
  const members = [
    { shift: day, late: 2 },
    { shift: { start: "14:00", end: "22:00" }, late: 1 },
    { shift: day, completed: 2 },
    { away: true, late: 1 },
  ].map((fields) => ({ ...idle, date: "2027-01-06", tasks: 2, ...fields }));
  const present = presentAt(Date.parse(`2027-01-06T${time}:00Z`), "UTC");
  expect(countPeopleWithLateWork(members, present)).toEqual(counts);
});
