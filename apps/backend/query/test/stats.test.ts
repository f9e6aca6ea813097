import { unpackHistory } from "@shiftpoints/contract";
import { addDays, computeStats, PERIODS, recountDays } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { suiteBackend } from "../../test/suiteBackend";

const api = await suiteBackend();

/** Every task is worth 20 points and is given the day before its date, or today if that is sooner. */
async function memberWith(days: [date: string, completed: number, tasks: number][]) {
  api.clock.set(`${addDays(days[0][0], -1)}T09:00:00Z`);
  const { maria, ana } = await api.team();
  for (const [date, completed, count] of days) {
    api.clock.set(`${[addDays(date, -1), "2027-01-06"].sort()[0]}T12:00:00Z`);
    const tasks = await Promise.all(
      Array.from({ length: count }, () => api.assign(maria, ana, { date })),
    );
    if (completed > 0) api.clock.set(`${date}T10:00:00Z`);
    for (const task of tasks.slice(0, completed)) await api.complete(ana, task);
  }
  api.clock.set("2027-01-06T15:00:00Z");
  return (period: string) => api.ok(ana, `GET /stats?period=${period}`);
}

const WORKED_EXAMPLE = [
  ["2026-12-01", 1, 2],
  ["2026-12-28", 1, 1],
  ["2026-12-29", 2, 4],
  ["2026-12-31", 0, 1],
  ["2027-01-01", 3, 3],
  ["2027-01-04", 2, 2],
  ["2027-01-05", 0, 1],
  ["2027-01-06", 1, 1],
  ["2027-01-08", 0, 2],
];

const near = (value: number) => expect.closeTo(value, 9);
const best = (...dates: string[]) => dates.map((date) => ({ date }));

test("the worked example", async () => {
  const stats = await memberWith(WORKED_EXAMPLE);

  expect(await stats("today")).toMatchObject({
    points: 30,
    completionRate: 1,
    previous: { points: 0, completionRate: 0 },
    change: { points: null, completionRate: 1 },
    bestDays: best("2027-01-06"),
  });
  expect(await stats("week")).toMatchObject({
    points: 80,
    completionRate: 0.75,
    previous: { from: "2026-12-28", to: "2026-12-30", points: 70, completionRate: 0.6 },
    change: { points: near(1 / 7), completionRate: near(0.15) },
    bestDays: best("2027-01-04", "2027-01-06"),
  });
  expect(await stats("month")).toMatchObject({
    points: 150,
    completionRate: 6 / 7,
    previous: { from: "2026-12-01", to: "2026-12-06", points: 20, completionRate: 0.5 },
    change: { points: 6.5, completionRate: near(6 / 7 - 0.5) },
    bestDays: best("2027-01-01", "2027-01-04", "2027-01-06"),
  });
  const all = await stats("all");
  expect(all).toMatchObject({
    from: "2026-12-01",
    points: 240,
    completionRate: 2 / 3,
    previous: null,
    bestDays: best("2027-01-01", "2027-01-04", "2026-12-29"),
    weekdayPattern: [1, near(1 / 3), 1, 0, 1, null, null],
    byType: [{ name: "General", completed: 10, counted: 15 }],
  });
  expect(all.series).toHaveLength(6);
});

test("All Time's history gives the phone the same four periods as the server's", async () => {
  const stats = await memberWith(WORKED_EXAMPLE);
  const { history, taskTypes } = await stats("all");
  const source = { history: unpackHistory(history), taskTypes, now: api.clock.now(), zone: "UTC" };

  for (const period of PERIODS) {
    expect(await stats(period)).toMatchObject(computeStats({ period, ...source }));
  }
});

test("All Time's history still compares like with like after a week offline", async () => {
  const stats = await memberWith([
    ["2026-12-13", 2, 2],
    ["2026-12-28", 1, 1],
    ["2027-01-06", 2, 2],
    ["2027-01-13", 0, 1],
  ]);
  const { history, taskTypes } = await stats("all");
  const planned = {
    date: "2027-01-13",
    dueThrough: "2027-01-13",
    start: "09:00",
    durationMin: 30,
    typeId: taskTypes[0].id,
    points: 20,
    completedAt: null,
  };
  const held = recountDays(unpackHistory(history), [{ date: planned.date, tasks: [planned] }]);

  for (const [time, points] of [
    ["09:30", 0],
    ["10:30", 50],
  ]) {
    api.clock.set(`2027-01-13T${time}:00Z`);
    for (const period of ["week", "month"]) {
      const source = { period, history: held, taskTypes, now: api.clock.now(), zone: "UTC" };
      const { previous } = computeStats(source);
      expect(previous).toMatchObject({ points, asOf: time });
      expect((await stats(period)).previous).toEqual(previous);
    }
  }
});

test("an earlier month has its own figures and task types, however old", async () => {
  const stats = await memberWith(WORKED_EXAMPLE);

  expect(await stats("month&date=2026-12-15")).toMatchObject({
    from: "2026-12-01",
    to: "2026-12-31",
    points: 90,
    previous: { from: "2026-11-01", to: "2026-11-30", counted: 0, asOf: null },
    byType: [{ completed: 4, missed: 4, open: 0, counted: 8 }],
  });
});

test("last night's task is open until noon", async () => {
  api.clock.set("2027-01-05T20:00:00Z");
  const { maria, ana } = await api.team();
  await api.assign(maria, ana, { date: "2027-01-05", start: "02:00", overnight: true });

  api.clock.set("2027-01-06T11:59:00Z");
  expect(await api.ok(ana, "GET /stats")).toMatchObject({ open: 1, byType: [{ open: 1 }] });
  api.clock.set("2027-01-06T12:00:00Z");
  expect(await api.ok(ana, "GET /stats")).toMatchObject({ open: 0, byType: [{ missed: 1 }] });
});

test("Monday 1/1 and Tuesday 1/3 pool to 50%, with a gap for a day without tasks", async () => {
  const stats = await memberWith([
    ["2027-01-04", 1, 1],
    ["2027-01-05", 1, 3],
  ]);

  const { completionRate, series } = await stats("week");

  expect(completionRate).toBe(0.5);
  expect(series.map((bucket) => bucket.completionRate)).toEqual([1, 1 / 3, null]);
});

test("a member with only future tasks has no rate, and All Time starts today", async () => {
  const stats = await memberWith([["2027-01-07", 0, 2]]);

  expect(await stats("all")).toMatchObject({
    from: "2027-01-06",
    completionRate: null,
    byType: [],
    history: { days: [], types: [], reopened: [], credits: [] },
  });
});
