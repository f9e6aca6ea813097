import { expect, test } from "vitest";

import { presentAt } from "../deadline";
import { isLate } from "../dueWork";

const DATE = "2027-01-06";
const task = { date: DATE, dueThrough: DATE, start: "09:00", durationMin: 30, completedAt: null };

test.each([
  ["while it is under way", {}, "06T09:29", false],
  ["once its time is up", {}, "06T09:30", true],
  ["completed", { completedAt: `${DATE}T10:00:00.000Z` }, "06T11:00", false],
  ["missed", {}, "07T00:00", false],
  ["reopened", { dueThrough: "2027-01-07" }, "07T08:00", true],
  ["a night's morning, on the evening before", { overnight: true }, "06T23:00", false],
  ["a night's morning, when that is over", { overnight: true }, "07T09:30", true],
  ["running past midnight", { overnight: true, start: "23:40" }, "07T00:09", false],
])("whether a task is late: %s", (_, facts, time, expected) => {
  const present = presentAt(Date.parse(`2027-01-${time}:00+05:30`), "Asia/Kolkata");
  expect(isLate({ ...task, overnight: false, ...facts }, present)).toBe(expected);
});
