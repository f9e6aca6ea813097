import fc from "fast-check";
import { expect, test } from "vitest";

import { addDays, daysBetween, weekdayOf } from "../calendar";
import { bucketUnitOf, periodRange, previousRange, splitRange } from "../period";
import { anyDate } from "./sampleDays";

test.each([
  ["today", "2027-01-01", "2026-12-31", "2026-12-31"],
  ["week", "2027-01-01", "2026-12-21", "2026-12-25"],
  ["week", "2027-01-04", "2026-12-28", "2026-12-28"],
  ["month", "2027-01-01", "2026-12-01", "2026-12-01"],
  ["month", "2027-03-31", "2027-02-01", "2027-02-28"],
  ["month", "2028-03-30", "2028-02-01", "2028-02-29"],
])("before %s on %s come %s to %s", (period, today, from, to) => {
  expect(previousRange(period, today)).toEqual({ from, to });
});

test.each([
  [1, "day"],
  [31, "day"],
  [32, "week"],
  [182, "week"],
  [183, "month"],
])("All Time of %i days has a bucket a %s", (length, unit) => {
  const range = { from: addDays("2027-01-06", 1 - length), to: "2027-01-06" };
  expect(bucketUnitOf("all", range)).toBe(unit);
});

test("the previous period ends before this one starts, and is never longer", () => {
  const property = fc.property(anyDate, fc.constantFrom("today", "week", "month"), (to, period) => {
    const [current, before] = [periodRange(period, to), previousRange(period, to)];
    const shorterBy = daysBetween(current.from, to) - daysBetween(before.from, before.to);
    expect(before.to < current.from).toBe(true);
    expect(period === "month" ? [0, 1, 2, 3] : [0]).toContain(shorterBy);
  });
  fc.assert(property, { seed: 3, numRuns: 500 });
});

test("buckets after the first start on every Monday, or on every 1st", () => {
  const startsOne = { week: (date) => weekdayOf(date) === 1, month: (date) => /-01$/.test(date) };
  const units = fc.constantFrom("week", "month");
  const property = fc.property(anyDate, fc.nat(400), units, (from, length, unit) => {
    const later = Array.from({ length }, (_, day) => addDays(from, day + 1));
    const starts = splitRange({ from, to: addDays(from, length) }, unit).map((each) => each.from);
    expect(starts).toEqual([from, ...later.filter(startsOne[unit])]);
  });
  fc.assert(property, { seed: 4 });
});
