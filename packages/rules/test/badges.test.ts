import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { BADGES } from "../badges";
import { addDays } from "../calendar";

const earnedAt = (id: string, facts) =>
  BADGES.find((badge) => badge.id === id).earnedAt({
    days: [],
    credits: [],
    today: "2027-06-01",
    zone: "UTC",
    ...facts,
  });

/** A day a character from Monday 4 January: x is all done, o has a task left, and . has no tasks. */
const daysOf = (marks: string) =>
  [...marks].flatMap((mark, at) => {
    const date = addDays("2027-01-04", at);
    const day = {
      date,
      tasks: 2,
      completed: mark === "x" ? 2 : 1,
      lastCompletedAt: `${date}T12:00:00.000Z`,
    };
    return mark === "." ? [] : day;
  });

const anyMarks = fc.string({
  unit: fc.constantFrom("x", "x", "x", "o", ".", "."),
  maxLength: 40,
  size: "max",
});

test("the catalogue is the five badges, all locked without work", () => {
  expect(BADGES.map(({ id }) => [id, earnedAt(id, {})])).toEqual(
    ["first_task", "streak_5", "week_100pct", "points_500", "points_2000"].map((id) => [id, null]),
  );
});

test("first_task is the earliest completion, even of 0 points", () => {
  const credits = [
    { earnedAt: "b", amount: 20 },
    { earnedAt: "a", amount: 0 },
  ];
  expect(earnedAt("first_task", { credits })).toBe("a");
});

test.each([
  ["points_500", 500],
  ["points_2000", 2000],
])("%s comes with the credit that reaches it", (id, points) => {
  const short = [{ earnedAt: "a", amount: points - 1 }];
  const credits = [{ earnedAt: "c", amount: 9 }, { earnedAt: "b", amount: 1 }, ...short];

  expect(earnedAt(id, { credits: short })).toBeNull();
  expect(earnedAt(id, { credits })).toBe("b");
});

describe("streak_5", () => {
  test.each([
    ["xxxx", null],
    ["xxxxoxxxx", null],
    ["xxxxxx", "2027-01-08T12:00:00.000Z"],
    ["oxx...xx.xo", "2027-01-13T12:00:00.000Z"],
  ])("%s earns it at %s", (marks, expected) => {
    expect(earnedAt("streak_5", { days: daysOf(marks) })).toBe(expected);
  });

  test("is five full days with only days off between them", () => {
    const property = fc.property(anyMarks, (marks) => {
      const isEarned = earnedAt("streak_5", { days: daysOf(marks) }) !== null;
      expect(isEarned).toBe(marks.replaceAll(".", "").includes("xxxxx"));
    });
    fc.assert(property, { seed: 5 });
  });
});

describe("week_100pct", () => {
  test("comes at the company's midnight after Sunday, or with a later completion", () => {
    const facts = { days: daysOf("x"), today: "2027-01-11", zone: "Asia/Tokyo" };
    const late = [{ ...facts.days[0], lastCompletedAt: "2027-01-11T03:00:00.000Z" }];

    expect(earnedAt("week_100pct", { ...facts, today: "2027-01-10" })).toBeNull();
    expect(earnedAt("week_100pct", facts)).toBe("2027-01-10T15:00:00.000Z");
    expect(earnedAt("week_100pct", { ...facts, days: late })).toBe("2027-01-11T03:00:00.000Z");
  });

  test("is an ended week with a task and none left", () => {
    const property = fc.property(anyMarks, fc.nat(45), (marks, passed) => {
      const facts = { days: daysOf(marks), today: addDays("2027-01-04", passed) };
      const ended = marks.padEnd(49, ".").slice(0, passed).match(/.{7}/g) ?? [];
      expect(earnedAt("week_100pct", facts) !== null).toBe(
        ended.some((week) => week.includes("x") && !week.includes("o")),
      );
    });
    fc.assert(property, { seed: 7 });
  });
});
