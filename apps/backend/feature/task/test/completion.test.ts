import { randomUUID } from "node:crypto";

import type { Task } from "@shiftpoints/contract";
import { DAY_MS, MINUTE_MS } from "@shiftpoints/rules";
import { beforeEach, describe, expect, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";
import type { Manager, Person } from "../../../test/testBackend";

const api = await suiteBackend();
let maria: Manager;
let ana: Person;
let task: Task;

// Three hours behind UTC, so that the company's midnight is not the server's.
beforeEach(async () => {
  ({ maria, ana } = await api.team({ timeZone: "America/Sao_Paulo" }));
  task = await api.assign(maria, ana);
  api.clock.advance(10 * MINUTE_MS);
});

const complete = (fields = {}, id = task.id) => api.call(ana, `POST /tasks/${id}/complete`, fields);
const reopen = () => api.ok(maria, `POST /tasks/${task.id}/reopen`);
const entries = () => api.rows("select kind, amount, date::text from point_entries order by kind");
const BOTH_ENTRIES = [
  { kind: "task", amount: 20, date: "2027-01-06" },
  { kind: "bonus", amount: 10, date: "2027-01-06" },
];

test("step 1: a task that is reassigned, deleted or unknown is a 409", async () => {
  const deleted = await api.assign(maria, ana);
  await api.ok(maria, `DELETE /tasks/${deleted.id}`);
  await api.ok(maria, `PATCH /tasks/${task.id}`, { assigneeId: maria.userId });

  for (const id of [task.id, deleted.id, randomUUID(), "not-an-id"]) {
    const { status, body } = await complete({}, id);
    expect([status, body.error.message]).toEqual([409, "Task changed by your manager."]);
  }
  expect(await entries()).toEqual([]);
});

test("step 2: completing again changes nothing, and the first note and time stand", async () => {
  const first = await complete({ note: "  First  ", actionId: "one" });
  const stored = await api.dump("tokens");
  api.clock.advance(20 * DAY_MS);

  for (const actionId of ["one", "two"]) {
    expect((await complete({ note: "Second", actionId }, task.id.toUpperCase())).body).toEqual({
      ...first.body,
      revisionBefore: first.body.day.revision,
    });
  }
  expect(first.body.task.note).toBe("First");
  expect(await api.dump("tokens")).toEqual(stored);
  expect(await entries()).toEqual(BOTH_ENTRIES);
});

describe("step 3: reopened since this tap", () => {
  test("an action that was applied is refused, across any number of reopenings", async () => {
    for (const actionId of ["one", "two"]) {
      expect(outcome(await complete({ actionId }))).toBe("200");
      await reopen();
    }

    expect(outcome(await complete({ actionId: "one" }))).toBe("409 task_changed");
    expect(outcome(await complete({ actionId: "two" }))).toBe("409 task_changed");
    expect(outcome(await complete({ actionId: "three" }))).toBe("200");
    expect(await entries()).toEqual(BOTH_ENTRIES);
  });

  test("a tap from before the reopening is refused", async () => {
    await complete();
    api.clock.advance(MINUTE_MS);
    await reopen();

    expect(outcome(await complete({ completedAt: "2027-01-06T09:10:59Z" }))).toBe(
      "409 task_changed",
    );
    expect(outcome(await complete({ completedAt: "2027-01-06T09:11:00Z" }))).toBe("200");
  });
});

test("step 4: a task is not due before the company's midnight", async () => {
  const tomorrow = await api.assign(maria, ana, { date: "2027-01-07" });

  api.clock.set("2027-01-07T02:59:59Z");
  expect(outcome(await complete({}, tomorrow.id))).toBe("422 task_not_due");
  api.clock.advance(1000);
  expect(outcome(await complete({}, tomorrow.id))).toBe("200");
});

test.each([
  ["in the future", "2027-01-06T12:00:00Z"],
  ["before the task's date", "2027-01-05T12:00:00Z"],
  ["before the task was given", "2027-01-06T08:59:00Z"],
  ["in the year 0", "0000-01-01T00:00:00Z"],
])("step 5: a time %s becomes the time of receipt", async (_, completedAt) => {
  expect((await complete({ completedAt })).body.task.completedAt).toBe("2027-01-06T09:10:00.000Z");
});

describe("steps 6 and 7: after midnight", () => {
  const lastNight = { completedAt: "2027-01-06T23:40:00-03:00" };

  test("done at 23:40 and sent at 06:10 is done, on the task's date", async () => {
    api.clock.set("2027-01-07T06:10:00-03:00");
    expect((await api.ok(ana, `GET /tasks/${task.id}`)).status).toBe("missed");

    expect((await complete(lastNight)).body).toMatchObject({
      task: {
        status: "completed",
        completedAt: "2027-01-07T02:40:00.000Z",
        receivedAt: "2027-01-07T09:10:00.000Z",
      },
      day: { date: "2027-01-06", points: 30 },
    });
    expect(await entries()).toEqual(BOTH_ENTRIES);
  });

  test("done after midnight is missed", async () => {
    api.clock.set("2027-01-07T00:00:00-03:00");

    expect(outcome(await complete())).toBe("422 task_missed");
    expect(await entries()).toEqual([]);
  });

  test.each([
    ["2027-01-20T23:59:00-03:00", "200"],
    ["2027-01-21T00:00:00-03:00", "422 task_missed"],
  ])("done in time and sent at %s is %s", async (now, expected) => {
    api.clock.set(now);
    expect(outcome(await complete(lastNight))).toBe(expected);
  });
});

test("a manager's edit does not undo an unsent completion, which earns the new points", async () => {
  await api.ok(maria, `PATCH /tasks/${task.id}`, { title: "Room 102", start: "11:00", points: 35 });

  expect((await complete({ completedAt: "2027-01-06T09:05:00Z", note: " " })).body).toMatchObject({
    task: { completedAt: "2027-01-06T09:05:00.000Z", note: null },
    day: { points: 45 },
  });
});

test("a note holds 500 characters of any script, and one more is refused", async () => {
  expect(outcome(await complete({ note: "🧹".repeat(501) }))).toBe("400 invalid_request");
  expect((await complete({ note: "🧹".repeat(500) })).status).toBe(200);
  expect((await api.ok(maria, `GET /tasks/${task.id}`)).note).toBe("🧹".repeat(500));
});

test("the database itself refuses a second credit and a second bonus", async () => {
  await complete();

  for (const [kind, constraint] of [
    ["task", "one_credit_per_task"],
    ["bonus", "one_bonus_per_day"],
  ]) {
    const copy = api.rows(`
      insert into point_entries (member_id, task_id, date, amount, kind, earned_at)
      select member_id, task_id, date, amount, kind, earned_at from point_entries where kind = '${kind}'`);
    await expect(copy).rejects.toMatchObject({ cause: { constraint } });
  }
});
