import { expect, test } from "vitest";

import {
  compareTasks,
  judgeCompletion,
  presentAt,
  runsPastDeadline,
  taskStatus,
  wasSentLater,
} from "..";

const ZONE = "Asia/Kolkata";
const at = (wall) => new Date(`${wall}+05:30`).toISOString();
const on = (date) => presentAt(Date.parse(at(`${date}T00:00`)), ZONE);

const TASK = {
  date: "2027-01-06",
  dueThrough: "2027-01-06",
  points: 20,
  givenAt: at("2027-01-05T12:00"),
  reopenedAt: null,
  completedAt: null,
};
const REOPENED = { reopenedAt: at("2027-01-08T10:00"), dueThrough: "2027-01-08" };

const judge = ({ task = {}, tapped, received = tapped, wasApplied = false }) =>
  judgeCompletion(
    { ...TASK, ...task },
    { claimedAt: Date.parse(at(tapped)), wasApplied },
    Date.parse(at(received)),
    ZONE,
  );

test.each([
  ["on its day", { tapped: "2027-01-06T00:00" }, "2027-01-06T00:00"],
  [
    "offline before midnight",
    { tapped: "2027-01-06T23:40", received: "2027-01-07T06:10" },
    "2027-01-06T23:40",
  ],
  [
    "and sent 14 days later",
    { tapped: "2027-01-06T10:00", received: "2027-01-20T23:59" },
    "2027-01-06T10:00",
  ],
  [
    "with a time in the future",
    { tapped: "2027-01-06T13:00", received: "2027-01-06T10:00" },
    "2027-01-06T10:00",
  ],
  [
    "with a time before its date",
    { tapped: "2027-01-05T23:00", received: "2027-01-06T10:00" },
    "2027-01-06T10:00",
  ],
  [
    "with a time before it was given",
    {
      task: { givenAt: at("2027-01-06T09:00") },
      tapped: "2027-01-06T08:00",
      received: "2027-01-06T10:00",
    },
    "2027-01-06T10:00",
  ],
  [
    "on the day it was reopened",
    { task: REOPENED, tapped: "2027-01-08T23:59" },
    "2027-01-08T23:59",
  ],
])("a task is completed %s", (_, claim, completedAt) => {
  expect(judge(claim)).toEqual({ outcome: "completed", completedAt: at(completedAt) });
});

test.each([
  [
    "already_completed",
    "it is done, however late the repeat",
    { task: { completedAt: at("2027-01-06T09:00") }, tapped: "2027-03-01T09:00", wasApplied: true },
  ],
  [
    "reopened",
    "this tap completed it before",
    { task: REOPENED, tapped: "2027-01-08T11:00", wasApplied: true },
  ],
  [
    "reopened",
    "the tap precedes the reopening",
    { task: REOPENED, tapped: "2027-01-06T11:00", received: "2027-01-08T11:00" },
  ],
  ["task_not_due", "its date is tomorrow", { tapped: "2027-01-05T23:59" }],
  ["task_missed", "the tap is after midnight", { tapped: "2027-01-07T00:00" }],
  [
    "task_missed",
    "an impossible time arrives the next day",
    { tapped: "2020-01-01T00:00", received: "2027-01-07T06:00" },
  ],
  [
    "too_late",
    "it arrives on the 15th day",
    { tapped: "2027-01-06T10:00", received: "2027-01-21T00:00" },
  ],
  [
    "task_missed",
    "the day of its reopening has passed",
    { task: REOPENED, tapped: "2027-01-09T00:00" },
  ],
])("the outcome is %s when %s", (outcome, _, claim) => {
  expect(judge(claim)).toEqual({ outcome });
});

test("an open task is missed after the day it was due through", () => {
  expect(taskStatus(TASK, on("2027-01-06"))).toBe("assigned");
  expect(taskStatus(TASK, on("2027-01-07"))).toBe("missed");
  expect(taskStatus({ ...TASK, ...REOPENED }, on("2027-01-08"))).toBe("assigned");
  expect(taskStatus({ ...TASK, completedAt: at("2027-01-06T10:00") }, on("2027-02-01"))).toBe(
    "completed",
  );
});

test("tasks sort by start, then in the order given", () => {
  const task = (id, start, given) => ({ id, start, givenAt: at(`2027-01-05T${given}`) });
  const tasks = [
    task("a", "10:00", "08:00"),
    task("c", "09:00", "09:00"),
    task("b", "09:00", "09:00"),
    task("d", "09:00", "08:00"),
  ];
  expect(tasks.sort(compareTasks).map(({ id }) => id)).toEqual(["d", "b", "c", "a"]);
});

test("a task that ends at midnight does not run past it", () => {
  expect(runsPastDeadline({ start: "23:30", durationMin: 30 })).toBe(false);
  expect(runsPastDeadline({ start: "23:30", durationMin: 31 })).toBe(true);
});

test("a completion was sent later when it took over five minutes to arrive", () => {
  const sent = (received) =>
    wasSentLater({ completedAt: at("2027-01-06T10:00"), receivedAt: at(received) });
  expect([sent("2027-01-06T10:05"), sent("2027-01-06T10:06")]).toEqual([false, true]);
});
