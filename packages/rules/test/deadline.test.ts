import fc from "fast-check";
import { expect, test } from "vitest";

import {
  addDays,
  canBeCompleted,
  compareTasks,
  DAY_MS,
  deadlineOf,
  earliestOpenDate,
  instantAt,
  isPastDeadline,
  judgeCompletion,
  MINUTE_MS,
  nextDeadline,
  presentAt,
  runsPastDeadline,
  startDateOf,
  taskState,
  timeAt,
  toInstant,
} from "..";

const LONDON = "Europe/London";
const SEEDED = { seed: 1, numRuns: 300 };

const taskOn = (date, overnight) => ({
  date,
  dueThrough: date,
  overnight,
  points: 10,
  givenAt: "2020-01-01T00:00:00.000Z",
  reopenedAt: null,
  completedAt: null,
});

// Santiago and Havana change their clocks at midnight, and Lord Howe by half an hour.
const anyZone = fc.constantFrom(
  LONDON,
  "America/Santiago",
  "America/Havana",
  "Australia/Lord_Howe",
  "Asia/Kathmandu",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
);
const EVES_OF_CLOCK_CHANGES = ["03-13", "03-27", "04-03", "09-04", "10-02", "10-30", "11-06"];
const anyDate = fc.oneof(
  fc.nat(730).map((days) => addDays("2026-01-01", days)),
  fc.constantFrom(...EVES_OF_CLOCK_CHANGES).map((day) => `2027-${day}`),
);
const anyTask = fc.tuple(anyDate, fc.boolean()).map((args) => taskOn(...args));
const anyOffset = fc.integer({ min: -2 * DAY_MS, max: 3 * DAY_MS });
const anyTime = fc.nat(24 * 60 - 1).map((minutes) => timeAt(minutes * MINUTE_MS, "UTC"));

test.each([
  ["an ordinary task", "2027-01-06", false, "2027-01-07T00:00"],
  ["an ordinary task in summer", "2027-07-06", false, "2027-07-06T23:00"],
  ["a night", "2027-01-06", true, "2027-01-07T12:00"],
  ["the night that the clocks go forward", "2027-03-27", true, "2027-03-28T11:00"],
  ["the night that they go back", "2027-10-30", true, "2027-10-31T12:00"],
])("the deadline of %s", (_, date, overnight, utc) => {
  expect(toInstant(deadlineOf(taskOn(date, overnight), LONDON))).toBe(`${utc}:00.000Z`);
});

test("a deadline is the first instant at which the wall clock reads midnight or noon, or later", () => {
  fc.assert(
    fc.property(anyTask, anyZone, (task, timeZone) => {
      const wall = (ms) => new Date(ms).toLocaleString("sv-SE", { timeZone });
      const due = `${addDays(task.date, 1)} ${task.overnight ? "12" : "00"}:00:00`;
      const deadline = deadlineOf(task, timeZone);
      expect([wall(deadline - 1) < due, wall(deadline) >= due]).toEqual([true, true]);
    }),
    SEEDED,
  );
});

test("an untouched task is planned until its day begins, open until its deadline, and then missed", () => {
  fc.assert(
    fc.property(anyTask, anyZone, (task, zone) => {
      const opens = instantAt(task.date, task.overnight ? "12:00" : "00:00", zone);
      const deadline = deadlineOf(task, zone);
      expect(
        [opens - 1, opens, deadline - 1, deadline].map((at) =>
          taskState(task, presentAt(at, zone)),
        ),
      ).toEqual(["planned", "open", "open", "missed"]);
    }),
    SEEDED,
  );
});

test("a tap completes exactly the tasks that a screen offers to complete", () => {
  fc.assert(
    fc.property(anyTask, anyZone, anyOffset, (task, zone, offset) => {
      const now = Date.parse(task.date) + offset;
      const { outcome } = judgeCompletion(task, { claimedAt: now, wasApplied: false }, now, zone);
      expect(outcome === "completed").toBe(canBeCompleted(task, presentAt(now, zone)));
    }),
    SEEDED,
  );
});

test("no state changes before the next deadline, which is never more than 13 hours away", () => {
  fc.assert(
    fc.property(anyTask, anyZone, anyOffset, (task, zone, offset) => {
      const present = presentAt(Date.parse(task.date) + offset, zone);
      const next = nextDeadline(present);
      expect(next - present.now).toBeGreaterThan(0);
      expect(next - present.now).toBeLessThanOrEqual(13 * 60 * MINUTE_MS);
      expect(taskState(task, presentAt(next - 1, zone))).toBe(taskState(task, present));
    }),
    SEEDED,
  );
});

test("a task can be given for exactly the dates whose deadline lies ahead", () => {
  fc.assert(
    fc.property(anyTask, anyZone, anyOffset, (task, zone, offset) => {
      const present = presentAt(Date.parse(task.date) + offset, zone);
      const canBeGiven = task.date >= earliestOpenDate(task.overnight, present);
      expect(canBeGiven).toBe(!isPastDeadline(task, present));
    }),
    SEEDED,
  );
});

test("a task runs past its deadline when its start and duration reach beyond it", () => {
  fc.assert(
    fc.property(anyTask, anyTime, fc.integer({ min: 5, max: 480 }), (facts, start, durationMin) => {
      const task = { ...facts, start, durationMin };
      const endsAt = instantAt(startDateOf(task), start, "UTC") + durationMin * MINUTE_MS;
      expect(runsPastDeadline(task)).toBe(endsAt > deadlineOf(task, "UTC"));
    }),
    SEEDED,
  );
});

test("a date's tasks sort in the order in which they start, and each before its deadline", () => {
  const anyStart = fc.record({ start: anyTime, overnight: fc.boolean() });
  fc.assert(
    fc.property(fc.array(anyStart), (starts) => {
      const tasks = starts.map((each, id) => ({ ...taskOn("2027-01-06"), ...each, id: `${id}` }));
      const startOf = (task) => instantAt(startDateOf(task), task.start, LONDON);
      const instants = tasks.sort(compareTasks).map(startOf);
      expect(instants).toEqual([...instants].sort((a, b) => a - b));
      expect(tasks.filter((task) => startOf(task) >= deadlineOf(task, LONDON))).toEqual([]);
    }),
    SEEDED,
  );
});
