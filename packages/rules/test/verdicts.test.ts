import fc from "fast-check";
import { expect, test } from "vitest";

import { addDays, weekdayOf } from "../calendar";
import { shownRateChange, wholePercent } from "../rate";
import { weekdayMarks } from "../verdicts";
import { anyWork, dayOf, statsOf } from "./sampleDays";

const MONDAY = "2027-01-04";
const WEDNESDAY = "2027-01-06";

/** Four finished weeks, with that many of 10 done on Monday, Tuesday and Wednesday. */
const fourWeeksOf = (done) =>
  [1, 2, 3, 4].flatMap((ago) =>
    done.map((count, day) => dayOf(addDays(MONDAY, day - 7 * ago), count, 10)),
  );

const onWednesday = (usually, doneToday) =>
  statsOf("all", [...fourWeeksOf(usually), dayOf(WEDNESDAY, doneToday, 10)], WEDNESDAY);

test.each([
  [[1, 1 / 3, 1, 0, 1], [2, 2, 2, 2, 2], [1, 3, 5], [4]],
  [[0.751, 0.749], [2, 2], [], []],
  [[null, 0.5], [0, 2], [], []],
  [[null, null], [0, 0], [], []],
  [[0.9, 0.8, 1], [2, 2, 1], [], [2]],
  [[0.9, 0.8, 0], [2, 2, 1], [1], []],
])(
  "of %j over %j days the strongest are %j and the weakest %j",
  (rates, days, strongest, weakest) => {
    const marks = weekdayMarks({ weekdayPattern: rates, weekdayCounts: days, openDates: [] });
    expect(marks).toEqual({ strongest, weakest, unfinished: [] });
  },
);

test("her best weekday is unfinished while it has open tasks, and the strongest once they are done", () => {
  for (const doneToday of [0, 9]) {
    const { unfinished, strongest, weakest } = onWednesday([9, 8, 10], doneToday);
    expect(unfinished).toEqual([3]);
    expect([...strongest, ...weakest]).not.toContain(3);
  }
  expect(onWednesday([9, 8, 10], 10)).toMatchObject({ unfinished: [], strongest: [3] });
});

test("no sentence calls a weekday the lowest while it is unfinished, or another bar is lower", () => {
  expect(onWednesday([10, 8, 9], 10).trend).toMatchObject({ kind: "lowWeekday", weekday: 2 });
  expect(onWednesday([10, 8, 9], 0).trend).toBeNull();
  expect(onWednesday([10, 9, 5], 9).trend).toBeNull();
});

test("a mark never contradicts its chart", () => {
  const property = fc.property(anyWork, fc.constantFrom("month", "all"), (work, period) => {
    const stats = statsOf(period, work.days, work.today);
    const shown = stats.weekdayPattern.map((rate) => (rate === null ? null : wholePercent(rate)));
    const bars = shown.filter((percent) => percent !== null);
    for (const weekday of stats.strongest) expect(shown[weekday - 1]).toBe(Math.max(...bars));
    for (const weekday of stats.weakest) expect(shown[weekday - 1]).toBe(Math.min(...bars));
    if (stats.open > 0) {
      expect([...stats.strongest, ...stats.weakest]).not.toContain(weekdayOf(work.today));
    }
  });
  fc.assert(property, { seed: 20, numRuns: 300 });
});

test.each([
  [0.914, 0.906, 0],
  [0.904, 0.906, 0.01],
  [1 / 3, 2 / 3, 0.34],
  [1, 0.999, -0.01],
  [null, 1, null],
])("from %s to %s the change that is shown is %s", (from, to, change) => {
  expect(shownRateChange(from, to)).toBe(change);
});
