import { expect, test } from "vitest";

import { changedSinceSeen, judgeCompletion } from "..";

const at = (wall) => `2027-01-${wall}:00.000Z`;
const SEEN = { date: "2027-01-06", title: "Clean room 101", description: "Both beds" };
const TASK = {
  ...SEEN,
  dueThrough: "2027-01-06",
  overnight: false,
  points: 20,
  givenAt: at("06T08:00"),
  reopenedAt: null,
  completedAt: null,
};
const earlierChances = [{ from: at("06T08:00"), until: at("07T00:00") }];
const UNDONE = { reopenedAt: at("07T07:00"), dueThrough: "2027-01-07" };
const LOOKED_MISSED = { ...UNDONE, earlierChances };
const CAME_BACK = { givenAt: at("06T12:00"), earlierChances };
const MOVED = { date: "2027-01-07", dueThrough: "2027-01-07", givenAt: at("07T07:00") };

function judge(task, tapped, received, wasApplied = false) {
  const claim = { claimedAt: Date.parse(at(tapped)), wasApplied, seen: SEEN };
  const verdict = judgeCompletion({ ...TASK, ...task }, claim, Date.parse(at(received)), "UTC");
  return verdict.completedAt?.slice(8, 16) ?? verdict.outcome;
}

test.each([
  ["changed its points", { points: 2 }, "06T23:40", "06T23:40"],
  ["changed its title", { title: "Clean room 102" }, "06T23:40", "rewritten"],
  ["emptied its description", { description: "" }, "06T23:40", "rewritten"],
  ["moved it to today", MOVED, "06T23:40", "rewritten"],
  ["moved it ahead", { date: "2027-01-09", dueThrough: "2027-01-09" }, "06T23:40", "rewritten"],
  ["reopened and moved it", { ...UNDONE, ...MOVED }, "06T23:40", "rewritten"],
  ["reopened it after a completion", UNDONE, "06T23:40", "reopened"],
  ["reopened and retitled it", { ...UNDONE, title: "Other" }, "06T23:40", "reopened"],
  ["reopened it as missed", LOOKED_MISSED, "06T23:59", "06T23:59"],
  ["reopened it as missed, which it was", LOOKED_MISSED, "07T00:00", "reopened"],
  ["reopened it before the tap", LOOKED_MISSED, "07T07:30", "07T07:30"],
  [
    "reopened it as missed and retitled it",
    { ...LOOKED_MISSED, title: "B" },
    "06T23:40",
    "rewritten",
  ],
  ["gave it away and back", CAME_BACK, "06T09:00", "06T09:00"],
])("the manager %s", (_, task, tapped, expected) => {
  expect(judge(task, tapped, "07T08:00")).toBe(expected);
});

test("an earlier chance does not make an impossible time true", () => {
  expect(judge(CAME_BACK, "06T07:59", "06T13:00")).toBe("06T13:00");
  expect(judge(CAME_BACK, "06T14:00", "06T13:00")).toBe("06T13:00");
});

test("a tap that completed the task once stays refused, whatever its time", () => {
  expect(judge(LOOKED_MISSED, "06T23:40", "07T08:00", true)).toBe("reopened");
});

test("work in an earlier chance can also arrive too late", () => {
  expect(judge(LOOKED_MISSED, "06T23:40", "21T23:59")).toBe("06T23:40");
  expect(judge(LOOKED_MISSED, "06T23:40", "22T00:00")).toBe("too_late");
});

test("only what was sent is compared", () => {
  const task = { date: "2027-01-07", title: "Other", description: "" };
  expect(changedSinceSeen(task, SEEN)).toEqual(["date", "title", "description"]);
  expect(changedSinceSeen(task, { title: SEEN.title })).toEqual(["title"]);
  expect(changedSinceSeen(task, null)).toEqual([]);
});
