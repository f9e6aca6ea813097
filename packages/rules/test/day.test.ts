import fc from "fast-check";
import { expect, test } from "vitest";

import {
  bonusEarnedAt,
  dayFigures,
  HOUR_MS,
  levelFor,
  presentAt,
  toInstant,
  wholePercent,
} from "..";

const TODAY = "2027-01-06";
const PRESENT = presentAt(Date.parse(`${TODAY}T15:00:00Z`), "UTC");
const RUNS = { seed: 20270106, numRuns: 1000 };
const hour = (hours) => toInstant(Date.parse(TODAY) + hours * HOUR_MS);
const task = (given, done = null) => ({
  points: 20,
  givenAt: hour(given),
  completedAt: done === null ? null : hour(done),
});

test.each([
  ["no tasks", [], null],
  ["one open task", [task(8)], null],
  ["everything done", [task(8, 9), task(8, 11)], 11],
  ["a task added after everything was done", [task(8, 9), task(10)], 9],
  ["a task added while another was open", [task(8, 11), task(10)], null],
  ["one of two reopened", [task(8, 9), task(8)], null],
])("the bonus of a day with %s", (_, tasks, earned) => {
  expect(bonusEarnedAt(tasks)).toBe(earned && hour(earned));
});

test("the bonus is earned at the first moment when every task given by then is completed", () => {
  const anyTask = fc
    .tuple(fc.nat(8), fc.option(fc.nat(4)))
    .map(([given, took]) => task(given, took === null ? null : given + took));
  const moments = Array.from({ length: 13 }, (_, hours) => hour(hours));
  fc.assert(
    fc.property(fc.array(anyTask, { maxLength: 6 }), (tasks) => {
      const first = moments.find((moment) => {
        const given = tasks.filter(({ givenAt }) => givenAt <= moment);
        return (
          given.length > 0 && given.every(({ completedAt }) => completedAt && completedAt <= moment)
        );
      });
      expect(bonusEarnedAt(tasks)).toBe(first ?? null);
    }),
    RUNS,
  );
});

test("a day's points include its bonus, and a day to come counts nothing", () => {
  expect(dayFigures(TODAY, [task(8, 9)], PRESENT)).toEqual({
    completed: 1,
    counted: 1,
    completionRate: 1,
    points: 30,
    bonusPoints: 10,
  });
  expect(dayFigures(TODAY, [task(8)], PRESENT).completionRate).toBe(0);
  expect(dayFigures(TODAY, [], PRESENT).completionRate).toBeNull();
  expect(dayFigures("2027-01-07", [task(8)], PRESENT)).toMatchObject({
    counted: 0,
    completionRate: null,
  });
});

test("percents round halves up, but are 0 and 100 only when exact", () => {
  expect([199 / 200, 1 / 300, 57 / 200, 1 / 8, 0, 1, 6.5, -0.15].map(wholePercent)).toEqual([
    99, 1, 29, 13, 0, 100, 650, 15,
  ]);
  const counts = fc
    .integer({ min: 1, max: 20_000 })
    .chain((all) => fc.tuple(fc.nat(all), fc.constant(all)));
  fc.assert(
    fc.property(counts, ([done, all]) => {
      const inIntegers = Math.floor((200 * done + all) / (2 * all));
      const isExact = done === 0 || done === all;
      expect(wholePercent(done / all)).toBe(
        isExact ? inIntegers : Math.min(99, Math.max(1, inIntegers)),
      );
    }),
    RUNS,
  );
});

test("a level takes 250 points", () => {
  expect([0, 249, 250, 2010].map(levelFor)).toEqual([
    { level: 1, levelProgress: 0 },
    { level: 1, levelProgress: 249 },
    { level: 2, levelProgress: 0 },
    { level: 9, levelProgress: 10 },
  ]);
});
