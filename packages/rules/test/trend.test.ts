import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { addDays } from "../calendar";
import { movingAverage } from "../movingAverage";
import { dayOf, statsOf } from "./sampleDays";

const MONDAY = "2027-01-04";
const TODAY = "2027-01-06";

const trendIn = (days, period = "all") => statsOf(period, days, TODAY).trend;

/** Finished weeks that end with last week, each with that many of `tasks` done on its Monday. */
const weeksOf = (done: number[], tasks = 10) =>
  done.map((count, at) => dayOf(addDays(MONDAY, (at - done.length) * 7), count, tasks));

describe("a run of weeks", () => {
  test.each([
    [[9, 5, 6, 7, 8], { kind: "up", weeks: 3, from: 0.5, to: 0.8 }],
    [[10, 9, 8, 7, 2], { kind: "down", weeks: 4, from: 1, to: 0.2 }],
    [[9, 10, 10, 10], { kind: "perfect", weeks: 3 }],
    [[6, 7, 8], null],
    [[5, 6, 6, 7, 8], null],
    [[8, 8, 8, 8, 8], null],
    [[], null],
  ])("%j of 10", (done, trend) => {
    expect(trendIn(weeksOf(done))).toEqual(trend);
  });

  const rising = weeksOf([5, 6, 7, 8]);

  test("needs five tasks in every week, and no week off", () => {
    expect(trendIn(weeksOf([1, 2, 3, 4], 5)).kind).toBe("up");
    expect(trendIn(weeksOf([1, 2, 3, 4], 4))).toBeNull();
    expect(trendIn(weeksOf([4, 5, 6, 7, 8]).toSpliced(3, 1))).toBeNull();
    expect(trendIn(weeksOf([4, 5, 6, 7, 8]).slice(0, -1))).toBeNull();
  });

  test("is not made of steps too small to show", () => {
    expect(trendIn(weeksOf([150, 160, 169, 170], 200))).toBeNull();
  });

  test("is neither lengthened by the running week nor ended by today's open tasks", () => {
    expect(trendIn([...rising, dayOf(MONDAY, 9, 10)]).weeks).toBe(3);
    expect(trendIn([...rising, dayOf(TODAY, 0, 10)]).weeks).toBe(3);
    expect(trendIn([...weeksOf([9, 8, 7]), dayOf(TODAY, 0, 10)])).toBeNull();
  });

  test("is over once this week's past days say otherwise", () => {
    expect(trendIn([...rising, dayOf(MONDAY, 2, 5)])).toBeNull();
    expect(trendIn([...weeksOf([10, 10, 10]), dayOf(MONDAY, 0, 1)])).toBeNull();
  });

  test("waits for last week's open task, which may yet be done", () => {
    const falling = weeksOf([10, 9, 8, 7]);
    expect(trendIn(falling).kind).toBe("down");
    falling[3].tasks[9].dueThrough = TODAY;
    expect(trendIn(falling)).toBeNull();
  });

  test("is told on every period but Today", () => {
    expect(trendIn(rising, "week").kind).toBe("up");
    expect(trendIn(rising, "today")).toBeNull();
  });

  test("is, whenever told, true of the weeks and as long as they bear", () => {
    const steps = fc.array(fc.constantFrom(-1, -1, 0, 1, 1, 1, 1), { maxLength: 9, size: "max" });
    const property = fc.property(steps, (changes) => {
      const done = [10];
      for (const step of changes) done.push(done.at(-1) + step);
      const run = changes.length - 1 - changes.findLastIndex((step) => step !== changes.at(-1));
      expect(trendIn(weeksOf(done, 20))).toEqual(
        run >= 3 && changes.at(-1) !== 0
          ? {
              kind: changes.at(-1) > 0 ? "up" : "down",
              weeks: run,
              from: done.at(-1 - run) / 20,
              to: done.at(-1) / 20,
            }
          : null,
      );
    });
    fc.assert(property, { seed: 8, numRuns: 300 });
  });
});

describe("the lowest weekday", () => {
  /** The same tasks done out of 20 on each weekday from Monday, for some finished weeks. */
  const everyWeek = (done: number[], weeks: number) =>
    Array.from({ length: weeks }, (_, week) =>
      done.map((count, day) => dayOf(addDays(MONDAY, day - 7 * (week + 1)), count, 20)),
    ).flat();

  test("is named with the rate and the count that the weekday pattern shows", () => {
    expect(trendIn(everyWeek([18, 12, 13], 9))).toEqual({
      kind: "lowWeekday",
      weekday: 2,
      rate: expect.closeTo(0.6),
      weeks: 9,
    });
  });

  test.each([
    ["three weeks", everyWeek([18, 12, 18], 3)],
    ["two weekdays", everyWeek([18, 12], 9)],
    ["a tie", everyWeek([18, 12, 12], 9)],
    ["a gap under five points", [...everyWeek([18, 12, 13], 9), dayOf("2027-01-05", 16, 20)]],
    ["one odd Sunday", [...everyWeek([18, 12, 18], 9), dayOf("2027-01-03", 0, 1)]],
    ["today's open tasks", [...everyWeek([18, 18, 18], 4), dayOf(TODAY, 0, 20)]],
  ])("is not named on %s", (_, days) => {
    expect(trendIn(days)).toBeNull();
  });
});

describe("the moving average", () => {
  const seriesOf = (done: (number | null)[]) =>
    done.map((count) => ({ completed: count ?? 0, counted: count === null ? 0 : 4 }));

  test("needs 14 buckets, and none of them an hour", () => {
    expect(movingAverage(seriesOf(Array(13).fill(2)), "day")).toBeNull();
    expect(movingAverage(seriesOf(Array(14).fill(2)), "hour")).toBeNull();
    expect(movingAverage(seriesOf(Array(14).fill(2)), "day").length).toBe(7);
  });

  test("looks back only, passes over a short gap and keeps a long one", () => {
    const series = seriesOf([4, 4, 1, null, 3, null, null, null, 0, 0, 0, 4, 4, 4]);
    const eighths = movingAverage(series, "month").rates.map((rate) => rate && rate * 8);
    expect(eighths.slice(0, 9)).toEqual([null, null, 6, 5, 4, 6, 6, null, 0]);
  });

  test("leaves out a bucket with an open task", () => {
    const series = seriesOf([...Array(12).fill(4), 0, 4]).map((bucket, index) => {
      const date = addDays(MONDAY, index);
      return { ...bucket, from: date, to: date };
    });
    expect(movingAverage(series, "day", [series[12].from]).rates.slice(-3)).toEqual([1, null, 1]);
  });

  test("weighs a bucket by its tasks", () => {
    const series = [...seriesOf(Array(13).fill(0)), { completed: 12, counted: 12 }];
    expect(movingAverage(series, "week").rates.at(-1)).toBe(0.5);
  });
});
