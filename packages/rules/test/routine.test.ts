import fc from "fast-check";
import { DateTime } from "luxon";
import { expect, test } from "vitest";

import { addDays, nextRoutineDates, shouldHaveEnded } from "..";

test("monthly on the 30th falls on the last day of February, and then on the 30th again", () => {
  const calendar = { repeat: { monthDay: 30 }, from: "2027-01-01" };
  expect(nextRoutineDates(calendar, "2027-01-01", 3)).toEqual([
    "2027-01-30",
    "2027-02-28",
    "2027-03-30",
  ]);
});

test("every second Thursday keeps its step over a week 53", () => {
  const calendar = { repeat: { weekdays: [4], everyWeeks: 2 }, from: "2026-12-31" };
  expect(nextRoutineDates(calendar, "2026-12-01", 3)).toEqual([
    "2026-12-31",
    "2027-01-14",
    "2027-01-28",
  ]);
});

test("a rule with no weekday yet, as in a form, has no dates", () => {
  expect(
    nextRoutineDates({ repeat: { weekdays: [] }, from: "2027-01-01" }, "2027-01-01", 3),
  ).toEqual([]);
});

test("a routine's dates are those found by stepping through weeks or months", () => {
  const weekly = fc.record({
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    everyWeeks: fc.integer({ min: 1, max: 8 }),
  });
  const monthly = fc.record({ monthDay: fc.integer({ min: 1, max: 31 }) });

  function stepped(repeat, from: string) {
    const first = DateTime.fromISO(from, { zone: "UTC" });
    return Array.from({ length: 60 }, (_, step) => {
      const month = first.startOf("month").plus({ months: step });
      if (repeat.monthDay) return month.set({ day: Math.min(repeat.monthDay, month.daysInMonth) });
      const monday = first.startOf("week").plus({ weeks: step * repeat.everyWeeks });
      return repeat.weekdays.map((weekday) => monday.set({ weekday }));
    })
      .flat()
      .map((day) => day.toISODate());
  }

  fc.assert(
    fc.property(fc.oneof(weekly, monthly), fc.nat(1500), fc.nat(400), (repeat, offset, length) => {
      const from = addDays("2026-01-01", offset);
      const until = addDays(from, length);
      const expected = stepped(repeat, from).filter((date) => date >= from && date <= until);
      expect(nextRoutineDates({ repeat, from, until }, "2026-01-01", 500)).toEqual(expected);
    }),
    { seed: 15, numRuns: 60 },
  );
});

test("a night's 02:00 has not ended on the evening before", () => {
  const task = { date: "2027-01-06", start: "02:00", durationMin: 30 };
  const evening = Date.parse("2027-01-06T20:00:00Z");
  expect(shouldHaveEnded({ ...task, overnight: true }, evening, "UTC")).toBe(false);
  expect(shouldHaveEnded({ ...task, overnight: false }, evening, "UTC")).toBe(true);
});
