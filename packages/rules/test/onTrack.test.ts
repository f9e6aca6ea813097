import fc from "fast-check";
import { describe, expect, test } from "vitest";

import {
  addDays,
  dayFigures,
  instantAt,
  isUnfinished,
  MINUTE_MS,
  PERIODS,
  presentAt,
  startDateOf,
  sumBy,
  sumFigures,
  toInstant,
  toneOfChange,
} from "..";
import { anyDate, dayOf, statsOf } from "./sampleDays";

const WEDNESDAY = "2027-01-06";

/** A task of an hour that is done `after` minutes from its start, if that has come by `now`. */
function worked({ date, start, overnight, after = 30, typeId = "Cleaning" }, now, zone = "UTC") {
  const doneAt =
    instantAt(startDateOf({ date, start, overnight }), start, zone) + after * MINUTE_MS;
  const completedAt = doneAt <= now ? toInstant(doneAt) : null;
  return { ...dayOf(date, 0, 1).tasks[0], start, overnight, typeId, completedAt };
}

describe("a porter who never misses", () => {
  function figuresAt(period, instant, more = []) {
    const days = Array.from({ length: 14 }, (_, index) => {
      const date = addDays("2026-12-28", index);
      const night = ["22:00", "02:00", "05:00"].map((start) => ({ date, start, overnight: true }));
      const tasks = [...night, ...more.filter((task) => task.date === date)];
      return { date, tasks: tasks.map((task) => worked(task, Date.parse(instant))) };
    });
    return statsOf(period, days, instant);
  }

  test.each([
    ["2027-01-05T23:00Z", { completed: 4, counted: 6, onTrack: true }],
    ["2027-01-06T03:00Z", { completed: 5, counted: 6, onTrack: true }],
    ["2027-01-06T05:55Z", { completed: 6, counted: 6, onTrack: false }],
    ["2027-01-06T11:59Z", { completed: 6, counted: 6, onTrack: false }],
    ["2027-01-06T12:00Z", { completed: 6, counted: 9, onTrack: true }],
    ["2027-01-06T14:00Z", { completed: 6, counted: 9, onTrack: true }],
  ])("at %s has a week of %j, level with the last", (instant, expected) => {
    const change = { completionRate: 0, points: 0 };
    expect(figuresAt("week", instant)).toMatchObject({ ...expected, missed: 0, change });
  });

  test("has last night as Today until noon, drawn from the noon before", () => {
    const night = figuresAt("today", "2027-01-06T03:00Z");
    expect(night).toMatchObject({
      night: "2027-01-05",
      completed: 2,
      open: 1,
      previous: { from: "2027-01-04", completed: 2, counted: 3, asOf: "03:00" },
    });
    const byHour = night.series.map(({ hour, completed }) => `${hour}h ${completed}`);
    expect(byHour[0]).toBe("12h 0");
    expect(byHour.slice(9)).toEqual(["21h 0", "22h 1", "23h 1", "0h 1", "1h 1", "2h 2", "3h 2"]);
    expect(figuresAt("today", "2027-01-06T12:00Z")).toMatchObject({ night: null, open: 3 });
  });

  test("has a task of tonight counted as soon as it is done, and Today is then today", () => {
    const early = { date: WEDNESDAY, start: "12:00", overnight: true, after: -240 };
    expect(figuresAt("today", "2027-01-06T09:00Z", [early])).toMatchObject({
      night: null,
      completed: 1,
      counted: 1,
      bonusPoints: 0,
    });
  });
});

describe("with tasks open that should be over at 10:00", () => {
  const weekAt = (time, ...days) =>
    statsOf("week", [...days, dayOf(WEDNESDAY, 0, 4)], `${WEDNESDAY}T${time}Z`);

  test("she is on track until then", () => {
    expect(["09:59", "10:00"].map((time) => weekAt(time).onTrack)).toEqual([true, false]);
  });

  test("only their day is unfinished", () => {
    const week = weekAt("09:00", dayOf("2027-01-04", 3, 4));
    expect(week.series.map((bucket) => isUnfinished(bucket, week))).toEqual([false, false, true]);
  });

  test("after a miss she is on track only if doing them makes up the fall", () => {
    const monday = dayOf("2027-01-04", 3, 4);
    expect(weekAt("09:00", monday).onTrack).toBe(false);
    expect(weekAt("09:00", monday, dayOf("2026-12-28", 3, 4)).onTrack).toBe(true);
    // By this time last week she had 50%, but she went on to 100%.
    const perfect = [dayOf("2026-12-28", 4, 4), dayOf("2026-12-30", 4, 4)];
    expect(weekAt("09:00", monday, ...perfect).onTrack).toBe(false);
  });
});

const anyTask = (overnight, ...starts) =>
  fc.record({
    overnight: fc.constant(overnight),
    start: fc.constantFrom(...starts),
    after: fc.integer({ min: -240, max: 59 }),
    typeId: fc.constantFrom("Cleaning", "Laundry"),
  });
const dayTask = anyTask(false, "04:00", "08:30", "11:30", "15:00", "22:45");
const nightTask = anyTask(true, "12:00", "20:00", "23:30", "03:00", "05:00", "10:45");
/** Six weeks, each date with day work, night work, both or none. */
const anyRota = fc.array(
  fc.oneof(
    ...[dayTask, nightTask, fc.oneof(dayTask, nightTask)].map((task) =>
      fc.array(task, { maxLength: 3 }),
    ),
  ),
  { minLength: 42, maxLength: 42 },
);

test("whoever does every task on time never sees a red arrow on her rate, or a weakest day", () => {
  const anyZone = fc.constantFrom("UTC", "Europe/London", "America/New_York", "Asia/Kolkata");
  const property = fc.property(
    anyRota,
    anyDate,
    anyZone,
    fc.nat(59),
    (rota, today, zone, minute) => {
      for (let hour = 0; hour < 24; hour++) {
        const now = instantAt(today, "00:00", zone) + (hour * 60 + minute) * MINUTE_MS;
        const days = rota.map((tasks, index) => {
          const date = addDays(today, index - 40);
          return { date, tasks: tasks.map((task) => worked({ ...task, date }, now, zone)) };
        });
        const present = presentAt(now, zone);

        for (const period of PERIODS) {
          const stats = statsOf(period, days, toInstant(now), zone);
          const onWeek = days
            .filter(({ date }) => date >= stats.from && date <= stats.to)
            .map(({ date, tasks }) => dayFigures(date, tasks, present));

          expect(toneOfChange(stats.change.completionRate, stats)).not.toBe("bad");
          expect(stats.weakest).toEqual([]);
          expect(stats.trend?.kind ?? "perfect").toBe("perfect");
          expect(stats.onTrack).toBe(stats.completed < stats.counted);
          expect(sumFigures(onWeek).counted).toBe(stats.counted);
          expect(sumBy(stats.byType, (type) => type.completed + type.open)).toBe(stats.counted);
        }
      }
    },
  );
  fc.assert(property, { seed: 20270106, numRuns: 30 });
});
