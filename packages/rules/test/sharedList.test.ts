import fc from "fast-check";
import { expect, test } from "vitest";

import { addDays, HOUR_MS, toInstant } from "../calendar";
import { dayFigures } from "../day";
import { isPastDeadline, presentAt } from "../deadline";
import { PERIODS } from "../period";
import { planReminders } from "../reminders";
import { mayCompleteShared, sortSharedTasks } from "../sharedList";
import { sumBy } from "../sum";
import { followWork } from "../takenWork";
import { anyWork, dayOf, statsOf } from "./sampleDays";

const TODAY = "2027-01-06";
const atHour = (date, hour) => toInstant(Date.parse(date) + hour * HOUR_MS);
const anyHour = fc.nat(23);
const SEEDED = { seed: 27, numRuns: 150 };

const sharedTask = (date, hour, overnight = false) => ({
  ...dayOf(date, 1, 1).tasks[0],
  points: 7,
  shared: true,
  overnight,
  completedAt: atHour(date, hour),
});

function withShared(days, shared) {
  const tasks = [...days.flatMap((day) => day.tasks), ...shared];
  const dates = [...new Set(tasks.map(({ date }) => date))];
  return dates.map((date) => ({ date, tasks: tasks.filter((task) => task.date === date) }));
}

const countsOf = ({ completed, counted, completionRate, bonusPoints }) => [
  completed,
  counted,
  completionRate,
  bonusPoints,
];

/** All Time's chart begins with the first points, so its buckets may differ. */
function allButPoints({
  points: _points,
  bestDays: _best,
  from,
  bucketUnit,
  series,
  previous,
  change,
  ...rest
}) {
  return {
    ...rest,
    chart: rest.period === "all" ? null : [from, bucketUnit, series.map(countsOf)],
    previous: previous && [previous.asOf, countsOf(previous), previous.series.map(countsOf)],
    change: change.completionRate,
  };
}

test("shared work adds its points to Performance, and changes nothing else there", () => {
  const anyTicks = fc.array(fc.tuple(fc.oneof(fc.nat(2), fc.nat(40)), anyHour, fc.boolean()));
  fc.assert(
    fc.property(
      anyWork,
      anyTicks,
      fc.constantFrom(...PERIODS),
      anyHour,
      fc.boolean(),
      (work, ticks, period, hour, overnight) => {
        const now = atHour(work.today, hour);
        const days = work.days.map((day) => ({
          ...day,
          tasks: day.tasks.map((task) => ({ ...task, overnight })),
        }));
        const shared = ticks
          .map(([ago, at, isNight]) => sharedTask(addDays(work.today, -ago), at, isNight))
          .filter((task) => task.completedAt <= now);
        const alone = statsOf(period, days, now);
        const stats = statsOf(period, withShared(days, shared), now);

        expect(allButPoints(stats)).toEqual(allButPoints(alone));
        const inPeriod = shared.filter(({ date }) => date >= stats.from && date <= stats.to);
        expect(stats.points).toBe(alone.points + 7 * inPeriod.length);
        const buckets = period === "today" ? stats.series.slice(-1) : stats.series;
        expect(sumBy(buckets, ({ points }) => points)).toBe(stats.points);
      },
    ),
    SEEDED,
  );
});

test("yesterday's shared points count up to this time of day, and give a change in points alone", () => {
  const yesterday = addDays(TODAY, -1);
  const days = withShared(
    [dayOf(TODAY, 1, 2)],
    [sharedTask(yesterday, 9), sharedTask(yesterday, 15)],
  );
  expect(statsOf("today", days, TODAY)).toMatchObject({
    previous: { points: 7, completionRate: null, asOf: "12:00" },
    change: { points: 13 / 7, completionRate: null },
  });
});

test("a shared task changes no bonus, whenever it was made and done, and whatever leaves the day", () => {
  const anyTimes = fc.tuple(anyHour, fc.option(anyHour));
  const toTask = ([given, done], id) => ({
    ...dayOf(TODAY, 0, 1).tasks[0],
    id: String(id),
    excuse: null,
    handedOnAs: null,
    givenAt: atHour(TODAY, given),
    completedAt: done === null ? null : atHour(TODAY, Math.max(given, done)),
  });
  const at = atHour(TODAY, 23);
  const present = presentAt(Date.parse(at), "UTC");
  fc.assert(
    fc.property(
      fc.array(anyTimes, { maxLength: 4 }),
      anyHour,
      anyHour,
      fc.boolean(),
      (times, given, done, isDeparture) => {
        const own = times.map(toTask);
        const shared = { ...toTask([given, done], "shared"), shared: true };
        const figures = dayFigures(TODAY, own, present);
        expect(dayFigures(TODAY, [...own, shared], present)).toEqual({
          ...figures,
          points: figures.points + 20,
        });

        const follow = (more) =>
          followWork({
            before: [...own, ...more],
            after: [...own.slice(1), ...more],
            takenEarlier: [],
            at,
            hasBegun: true,
            isDeparture,
          });
        expect(follow([shared])).toEqual(follow([]));
      },
    ),
    SEEDED,
  );
});

test("a shared task brings no reminder", () => {
  const prefs = { morning: true, midShift: true, endShift: true, morningTime: "07:00" };
  const kindsFor = (task) =>
    planReminders({
      days: [{ date: TODAY, shift: null, tasks: [task] }],
      prefs,
      now: Date.parse(atHour(TODAY, 6)),
      zone: "UTC",
    }).map(({ kind }) => kind);
  const task = sharedTask(TODAY, 5);
  expect([kindsFor(task), kindsFor({ ...task, shared: false })]).toEqual([[], ["morning"]]);
});

test("at any hour a daily list has one date open, and every task that is still due is shown once", () => {
  const anyZone = fc.constantFrom("UTC", "America/Santiago", "Pacific/Auckland");
  fc.assert(
    fc.property(fc.nat(24 * 365), anyZone, fc.boolean(), (hours, zone, overnight) => {
      const present = presentAt(Date.parse(atHour(TODAY, hours)), zone);
      const tasks = [-2, -1, 0, 1].flatMap((days) => {
        const { tasks: ofDate } = dayOf(addDays(present.today, days), days < 0 ? 1 : 0, 2);
        return ofDate.map((task) => ({ ...task, overnight, routineId: "closing" }));
      });
      const { open, done, upcoming } = sortSharedTasks(tasks, present);
      const due = tasks.filter((task) => !isPastDeadline(task, present));

      expect([...new Set(open.map(({ date }) => date))]).toEqual([due[0].date]);
      expect([...done, ...open, ...upcoming]).toEqual(due);
    }),
    SEEDED,
  );
});

test("once off the list, she may complete a task only by a tap on its date, from while she was on it", () => {
  const task = { date: TODAY, givenAt: atHour(TODAY, -48) };
  const places = [
    [-48, 10],
    [14, 16],
  ].map(([since, until]) => ({ since: atHour(TODAY, since), until: atHour(TODAY, until) }));
  const mayAt = (hour) => mayCompleteShared(task, places, atHour(TODAY, hour), "UTC");

  expect([-1, 9, 12, 15, 17].filter(mayAt)).toEqual([9, 15]);
  expect(mayCompleteShared(task, places, null, "UTC")).toBe(false);
});
