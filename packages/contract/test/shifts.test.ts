import { plannedShiftsOf, shiftsOf } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { daySchema, rotaWeekSchema } from "..";

const shift = { start: "09:00", end: "17:00" };
const date = "2027-01-04";

test("a day that 1.1.0 cached opens with its one shift", () => {
  const figures = { completed: 0, counted: 0, completionRate: null, points: 0, bonusPoints: 0 };
  const cached = { date, shift, away: false, tasks: [], excused: [], ...figures, revision: 1 };
  expect(shiftsOf(daySchema.parse(cached))).toEqual([shift]);
});

test("a rota that 1.1.0 cached opens, with the usual hours under an absence", () => {
  const load = { taskCount: 0, plannedMin: 0 };
  const away = {
    date,
    shift: null,
    away: true,
    usualShift: shift,
    overridden: true,
    available: false,
    ...load,
  };
  const ana = {
    userId: "0b9c1f3e-6a52-4d7b-8c11-2f4e5a6b7c8d",
    displayName: "Ana",
    days: Array(7).fill(away),
  };
  const { members } = rotaWeekSchema.parse({ start: date, members: [ana] });
  expect(plannedShiftsOf(members[0].days[0])).toEqual([shift]);
});
