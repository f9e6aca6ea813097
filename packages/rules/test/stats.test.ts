import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { addDays } from "../calendar";
import { PERIODS } from "../period";
import { wholePercent } from "../rate";
import { sumBy } from "../sum";
import { anyWork, dayOf, statsOf } from "./sampleDays";

const shown = (fraction) =>
  fraction === null ? null : Math.sign(fraction) * wholePercent(fraction);

describe("the worked example of docs/manager/numbers.md", () => {
  const days = [
    dayOf("2026-12-01", 1, 2),
    dayOf("2026-12-28", 1, 1),
    dayOf("2026-12-29", 2, 4),
    dayOf("2026-12-31", 0, 1),
    dayOf("2027-01-01", 3, 3),
    dayOf("2027-01-04", 2, 2),
    dayOf("2027-01-05", 0, 1),
    dayOf("2027-01-06", 1, 1),
    dayOf("2027-01-08", 0, 2),
  ];

  test.each([
    ["today", [30, 100], [0, 0], [null, 100], ["01-06"]],
    ["week", [80, 75], [70, 60], [14, 15], ["01-04", "01-06"]],
    ["month", [150, 86], [20, 50], [650, 36], ["01-01", "01-04", "01-06"]],
    ["all", [240, 67], null, [null, null], ["01-01", "01-04", "12-29"]],
  ])("%s", (period, figures, before, change, bestDays) => {
    const stats = statsOf(period, days, "2027-01-06");
    const { previous } = stats;
    expect([stats.points, shown(stats.completionRate)]).toEqual(figures);
    expect(previous && [previous.points, shown(previous.completionRate)]).toEqual(before);
    expect([shown(stats.change.points), shown(stats.change.completionRate)]).toEqual(change);
    expect(stats.bestDays.map((day) => day.date.slice(5))).toEqual(bestDays);
  });

  test("All Time's weekdays, buckets and types", () => {
    const stats = statsOf("all", days, "2027-01-06");
    expect(stats.weekdayPattern.map(shown)).toEqual([100, 33, 100, 0, 100, null, null]);
    expect(stats.weekdayCounts).toEqual([2, 3, 1, 1, 1, 0, 0]);
    expect(stats.bucketUnit).toBe("week");
    const rates = stats.series.map((bucket) => shown(bucket.completionRate));
    expect(rates).toEqual([50, null, null, null, 67, 75]);
    expect(stats.byType).toMatchObject([
      { name: "Cleaning", completed: 7, counted: 10 },
      { name: "Laundry", completed: 3, counted: 5 },
    ]);
  });
});

test("the headline pools tasks, and is not the mean of the chart's days", () => {
  const days = [dayOf("2027-01-04", 1, 1), dayOf("2027-01-05", 1, 3)];
  const stats = statsOf("week", days, "2027-01-05");
  expect(stats.series.map((bucket) => shown(bucket.completionRate))).toEqual([100, 33]);
  expect(shown(stats.completionRate)).toBe(50);
});

test("of days with equal points the later is the better, also for the last of three places", () => {
  const days = ["01", "02", "04", "05"].map((day) => dayOf(`2027-01-${day}`, 1, 1));
  const { bestDays } = statsOf("month", days, "2027-01-06");
  expect(bestDays.map((day) => day.date)).toEqual(["2027-01-05", "2027-01-04", "2027-01-02"]);
});

test("a week or month that has ended is whole, and is compared with all of the one before", () => {
  const days = [dayOf("2027-01-31", 1, 2), dayOf("2027-02-28", 2, 2), dayOf("2027-03-01", 0, 2)];
  const ended = (period, date) => statsOf(period, days, "2027-03-01", "UTC", date);
  expect(ended("month", "2027-02-10")).toMatchObject({
    from: "2027-02-01",
    to: "2027-02-28",
    completionRate: 1,
    open: 0,
    previous: { from: "2027-01-01", to: "2027-01-31", completionRate: 0.5, asOf: null },
  });
  expect(ended("week", "2027-02-22")).toMatchObject({
    to: "2027-02-28",
    previous: { from: "2027-02-15", to: "2027-02-21" },
  });
  expect(ended("week", "2027-04-01")).toMatchObject({ from: "2027-03-01", to: "2027-03-01" });
});

test("acceptance check 7: Performance views", () => {
  const days = [dayOf("2027-01-04", 2, 2), dayOf("2027-01-05", 1, 2)];
  expect(statsOf("week", days, "2027-01-06")).toMatchObject({
    completionRate: 0.75,
    completed: 3,
    missed: 1,
    open: 0,
    points: 70,
    bonusPoints: 10,
  });
});

test.each(PERIODS)("%s has no rate while tasks are only planned", (period) => {
  const stats = statsOf(period, [dayOf("2027-01-07", 0, 2)], "2027-01-06");
  expect(stats).toMatchObject({ completionRate: null, counted: 0, byType: [], bestDays: [] });
  expect(stats.series.filter((bucket) => bucket.completionRate !== null)).toEqual([]);
});

test("open tasks become missed at the company's midnight, unless reopened for the new day", () => {
  const day = dayOf("2027-01-05", 1, 3);
  const weekAt = (now) => statsOf("week", [day], now, "America/New_York");
  expect(weekAt("2027-01-06T04:59:00Z")).toMatchObject({ to: "2027-01-05", missed: 0, open: 2 });
  expect(weekAt("2027-01-06T05:00:00Z")).toMatchObject({ to: "2027-01-06", missed: 2, open: 0 });
  day.tasks[2].dueThrough = "2027-01-06";
  expect(weekAt("2027-01-06T05:00:00Z")).toMatchObject({ missed: 1, open: 1 });
});

test("Today runs up by the company's hours, beside the same hours of yesterday", () => {
  const days = [dayOf("2027-01-05", 2, 2), dayOf("2027-01-06", 1, 2)];
  // 10:00 UTC is 15:30 in Kolkata.
  const { series, previous } = statsOf("today", days, "2027-01-06T11:00:00Z", "Asia/Kolkata");
  const lastThree = (buckets) =>
    buckets.slice(-3).map(({ hour, points, completionRate }) => [hour, points, completionRate]);
  expect(lastThree(series).join(" ")).toBe("14,0,0 15,20,0.5 16,20,0.5");
  expect(lastThree(previous.series).join(" ")).toBe("14,0,0 15,50,1 16,50,1");
});

test("in any history, every part adds up to a plain count of the tasks", () => {
  const property = fc.property(anyWork, fc.constantFrom(...PERIODS), ({ today, days }, period) => {
    const stats = statsOf(period, days, today);
    const inPeriod = days.filter(
      ({ date, tasks }) =>
        tasks.length > 0 && date <= today && (period === "all" || date >= stats.from),
    );
    const tasks = inPeriod.flatMap((day) => day.tasks);
    const completed = tasks.filter((task) => task.completedAt).length;
    const fullDays = inPeriod.filter((day) => day.tasks.every((task) => task.completedAt)).length;
    const counts = { completed, counted: tasks.length, points: completed * 20 + fullDays * 10 };

    expect(stats).toMatchObject(counts);
    expect(stats.missed).toBe(
      tasks.filter((task) => !task.completedAt && task.date < today).length,
    );
    const buckets = period === "today" ? stats.series.slice(-1) : stats.series;
    for (const [name, count] of Object.entries(counts)) {
      expect(sumBy(buckets, (bucket) => bucket[name])).toBe(count);
    }
    expect(sumBy(stats.byType, (type) => type.completed)).toBe(completed);
    expect(sumBy(stats.byType, (type) => type.counted)).toBe(tasks.length);
    expect(sumBy(stats.weekdayCounts, (count) => count)).toBe(inPeriod.length);

    expect(buckets.map((bucket) => bucket.from)).toEqual([
      stats.from,
      ...buckets.slice(0, -1).map((bucket) => addDays(bucket.to, 1)),
    ]);
    expect(buckets.at(-1).to).toBe(today);
  });
  fc.assert(property, { seed: 11, numRuns: 300 });
});
