import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { addDays, DAY_MS, dateAt, instantAt, toInstant } from "../calendar";
import { mostMissedType } from "../verdicts";
import { dayOf, statsOf } from "./sampleDays";

/**
 * The same day over and over, as far as it has come by `now`. Each time is when a task is done,
 * or null for one that never is. In a night, a time before 12:00 is the next morning's.
 */
function alikeDays(times, now: string, { zone = "UTC", overnight = false, count = 70 } = {}) {
  const today = dateAt(Date.parse(now), zone);
  return Array.from({ length: count }, (_, ago) => {
    const day = dayOf(addDays(today, -ago), 0, times.length);
    times.forEach((time, at) => {
      const date = overnight && time < "12:00" ? addDays(day.date, 1) : day.date;
      const doneAt = time && toInstant(instantAt(date, time, zone) + 30_000);
      const completedAt = doneAt && doneAt <= now ? doneAt : null;
      Object.assign(day.tasks[at], { overnight, completedAt });
    });
    return day;
  });
}

const FOUR_A_DAY = ["10:00", "11:00", "14:00", "15:00"];
const at = (period, now) => statsOf(period, alikeDays(FOUR_A_DAY, now), now);

describe("someone who always does everything", () => {
  test("is level with last week at 11:30 on Wednesday, and has no weakest day", () => {
    const figures = { completed: 10, counted: 12, points: 220 };
    expect(at("week", "2027-01-06T11:30:00.000Z")).toMatchObject({
      ...figures,
      previous: { ...figures, asOf: "11:30" },
      change: { points: 0, completionRate: 0 },
      weakest: [],
      trend: { kind: "perfect" },
    });
  });

  test("is compared with whole days once nothing is open", () => {
    expect(at("today", "2027-01-06T15:01:00.000Z").previous).toMatchObject({
      points: 90,
      asOf: null,
    });
  });

  test("is compared with all of last month when that has no such day", () => {
    expect(at("month", "2027-03-30T09:00:00.000Z").previous).toMatchObject({
      to: "2027-02-28",
      completionRate: 1,
      asOf: null,
    });
    expect(at("month", "2027-03-28T09:00:00.000Z").previous.asOf).toBe("09:00");
  });
});

test("a member whose days are all alike never sees a change or a weakest day, at any hour", () => {
  const anyTime = fc
    // Past 03:00, since a clock change makes no two days alike before that.
    .integer({ min: 3 * 60, max: 24 * 60 - 1 })
    .map((minute) => toInstant(minute * 60_000).slice(11, 16));
  const property = fc.property(
    fc.array(fc.option(anyTime, { freq: 8 }), { minLength: 1, maxLength: 6 }),
    fc.integer({ min: 0, max: 400 * DAY_MS }),
    fc.constantFrom("UTC", "Europe/Lisbon", "America/St_Johns", "Pacific/Kiritimati"),
    fc.boolean(),
    (times, elapsed, zone, overnight) => {
      const now = toInstant(Date.parse("2027-01-01") + elapsed);
      const days = alikeDays(times, now, { zone, overnight });
      for (const period of ["today", "week"]) {
        const { previous, points, completionRate, change } = statsOf(period, days, now, zone);
        expect(previous).toMatchObject({ points, completionRate });
        expect([change.points ?? 0, change.completionRate ?? 0]).toEqual([0, 0]);
      }
      for (const period of ["week", "month", "all"]) {
        const { weakest, trend } = statsOf(period, days, now, zone);
        expect(weakest).toEqual([]);
        expect([undefined, "perfect"]).toContain(trend?.kind);
      }
    },
  );
  fc.assert(property, { seed: 13, numRuns: 200 });
});

test.each([
  ["with a task open", 0, { completionRate: 0, points: 0 }],
  ["with nothing open", 1, { completionRate: 1, points: 30 }],
])("%s, yesterday is one figure in the headline and in the last hour", (_, done, figures) => {
  const yesterday = dayOf("2027-01-05", 1, 1);
  yesterday.tasks[0].completedAt = "2027-01-05T11:45:00.000Z";
  const days = [yesterday, dayOf("2027-01-06", done, 1)];
  const { previous } = statsOf("today", days, "2027-01-06T11:30:00Z");
  expect(previous).toMatchObject(figures);
  expect(previous.series.at(-1)).toMatchObject(figures);
});

test("on Monday morning, last week with its running night is level with the week before", () => {
  const now = "2027-01-11T02:00:00.000Z";
  const days = alikeDays(["23:00", "04:00"], now, { overnight: true });
  expect(statsOf("week", days, now, "UTC", "2027-01-04")).toMatchObject({
    open: 1,
    change: { points: 0, completionRate: 0 },
  });
});

test("a period with no tasks shows no change", () => {
  const { change } = statsOf("week", [dayOf("2026-12-28", 2, 2)], "2027-01-04");
  expect(change).toEqual({ points: null, completionRate: null });
});

describe("a verdict", () => {
  // Ten weeks in which only Tuesday's Laundry is missed. Today's tasks are all Cleaning.
  const weeks = Array.from({ length: 70 }, (_, ago) =>
    dayOf(addDays("2027-01-05", -ago), ago % 7 === 0 ? 1 : 2, 2),
  );
  const today = dayOf("2027-01-06", 0, 40);
  for (const task of today.tasks) task.typeId = "Cleaning";

  test("never goes by open tasks, though the percents and the bars include them", () => {
    const stats = statsOf("all", [...weeks, today], "2027-01-06");
    expect(stats.weakest).toEqual([2]);
    expect(stats.weekdayPattern[2]).toBeCloseTo(10 / 11);
    expect(mostMissedType(stats.byType)).toMatchObject({ name: "Laundry", missed: 10, open: 0 });
    expect(stats.byType[0]).toMatchObject({ name: "Cleaning", missed: 0, open: 40 });
  });

  test("needs two finished days of that weekday, and of one other", () => {
    const weakestOf = (count) => statsOf("all", weeks.slice(0, count), "2027-01-06").weakest;
    expect([7, 8, 9].map(weakestOf)).toEqual([[], [], [2]]);
  });
});

test("a night's tasks are open until noon, and then missed", () => {
  const night = dayOf("2027-01-05", 1, 2);
  for (const task of night.tasks) task.overnight = true;
  const weekAt = (time) => statsOf("week", [night], `2027-01-06T${time}:00Z`);
  expect(weekAt("11:59")).toMatchObject({ open: 1, missed: 0, byType: [{ open: 0 }, { open: 1 }] });
  expect(weekAt("12:00")).toMatchObject({ open: 0, missed: 1, byType: [{}, { missed: 1 }] });
});
