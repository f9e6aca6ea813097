import type { Task } from "@shiftpoints/contract";
import { beforeEach, describe, expect, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";
import type { Manager, Person } from "../../../test/testBackend";

// The employee's phone is offline while the manager changes the task. The zone is UTC.

const api = await suiteBackend();
let maria: Manager;
let ana: Person;
let ben: Person;
let task: Task;

beforeEach(async () => {
  ({ maria, ana } = await api.team());
  ben = await api.hire(maria, "Ben");
  task = await api.assign(maria, ana, { description: "Both beds" });
});

const at = (wall) => `2027-01-${wall}:00.000Z`;
const setClock = (wall) => api.clock.set(at(wall));
const edit = (fields) => api.ok(maria, `PATCH /tasks/${task.id}`, fields);
const reopen = () => api.ok(maria, `POST /tasks/${task.id}/reopen`);
const seenOf = ({ date, title, description }) => ({ date, title, description });

/** Sends a tap that was made at a time, on the task as it was first shown. */
const send = (tapped, fields = {}, person = ana) =>
  api.call(person, `POST /tasks/${task.id}/complete`, {
    completedAt: at(tapped),
    actionId: `tap at ${tapped}`,
    note: "Stain on the carpet",
    seen: seenOf(task),
    ...fields,
  });

async function expectRefusal(answer, reason) {
  expect([outcome(answer), answer.body.error.reason]).toEqual(["409 task_changed", reason]);
  expect(answer.body.error.message).toBe("Task changed by your manager.");
  expect(await api.rows("select from point_entries")).toEqual([]);
}

describe("the manager reopens a task that only looked missed", () => {
  test("work from 23:40 is completed at 23:40, with its points and bonus", async () => {
    setClock("07T07:00");
    await reopen();
    setClock("07T07:30");

    expect((await send("06T23:40")).body).toMatchObject({
      task: { completedAt: at("06T23:40"), note: "Stain on the carpet" },
      day: { date: "2027-01-06", points: 30 },
    });
  });

  test("also when it was reopened on two mornings", async () => {
    for (const morning of ["07T07:00", "08T07:00"]) {
      setClock(morning);
      await reopen();
    }

    await expectRefusal(await send("07T00:00"), "reopened");
    await expectRefusal(await send("08T06:00"), "reopened");
    expect((await send("06T23:40")).body.task.completedAt).toBe(at("06T23:40"));
  });

  test("a night's deadline was noon", async () => {
    task = await api.assign(maria, ana, { overnight: true, start: "05:00" });
    setClock("07T13:00");

    expect((await reopen()).dueAt).toBe(at("08T12:00"));
    await expectRefusal(await send("07T12:00"), "reopened");
    expect((await send("07T05:30")).body.task.completedAt).toBe(at("07T05:30"));
  });
});

test("after a completion is undone, its tap and every earlier one stay refused", async () => {
  setClock("07T07:00");
  await reopen();
  await send("06T23:40");
  setClock("07T08:00");
  await reopen();
  setClock("08T07:00");
  await reopen();

  for (const tapped of ["06T23:40", "06T12:00", "07T07:30"]) {
    await expectRefusal(await send(tapped), "reopened");
  }
  expect((await send("07T09:00")).body.task.completedAt).toBe(at("07T09:00"));
});

describe("the manager makes it another job", () => {
  test.each([
    ["moved to today", { date: "2027-01-07" }, at("07T07:30")],
    ["rewritten for 90 points", { title: "Deep clean", points: 90 }, at("06T23:40")],
    ["given a new description", { description: null }, at("06T23:40")],
  ])("%s: refused with the task as it is, which can then be done", async (_, change, doneAt) => {
    setClock("07T07:00");
    const changed = await edit(change);
    setClock("07T07:30");

    const refused = await send("06T23:40");
    await expectRefusal(refused, "rewritten");
    expect(refused.body.error.task).toEqual(changed);
    expect((await send("06T23:40", { seen: seenOf(changed) })).body.task.completedAt).toBe(doneAt);
  });

  test("moved to tomorrow: refused as changed, and not as not yet due", async () => {
    setClock("06T11:00");
    await edit({ date: "2027-01-07" });

    await expectRefusal(await send("06T10:00"), "rewritten");
    setClock("07T09:00");
    await expectRefusal(await send("06T10:00"), "rewritten");
  });

  test("reassigned: refused, and the colleague's task is not shown", async () => {
    setClock("06T11:00");
    await edit({ assigneeId: ben.userId });

    const refused = await send("06T10:00");
    await expectRefusal(refused, "taken_away");
    expect(refused.body.error.task).toBeUndefined();
  });
});

test("new points, start, duration and type are taken as the manager set them", async () => {
  const change = { points: 2, start: "15:00", durationMin: 5, typeId: maria.taskTypes[1].id };
  setClock("06T11:00");
  await edit(change);

  expect((await send("06T10:00")).body).toMatchObject({
    task: { ...change, completedAt: at("06T10:00") },
    day: { points: 12 },
  });
});

test.each([
  ["before the tap, the bonus waits", "06T09:30", 0],
  ["after the tap, the bonus stays", "06T10:30", 10],
])("when a task is added %s", async (_, added, bonusPoints) => {
  setClock(added);
  await api.assign(maria, ana);
  setClock("06T11:00");

  expect((await send("06T10:00")).body.day).toMatchObject({ completed: 1, bonusPoints });
});

describe("a true time is never replaced", () => {
  test.each(["06T10:00", "06T11:30"])("a tap at %s, on a task that came back", async (tapped) => {
    setClock("06T11:00");
    await edit({ assigneeId: ben.userId });
    setClock("06T12:00");
    await edit({ assigneeId: ana.userId });
    setClock("07T06:00");

    expect((await send(tapped)).body.task.completedAt).toBe(at(tapped));
  });

  test("a task that was moved away and back", async () => {
    setClock("06T11:00");
    await edit({ date: "2027-01-08" });
    await edit({ date: "2027-01-06" });

    expect((await send("06T10:00")).body.task.completedAt).toBe(at("06T10:00"));
  });

  test("but a colleague cannot have done it before getting it", async () => {
    setClock("06T11:00");
    expect((await edit({ assigneeId: ben.userId })).earlierChances).toBeUndefined();
    setClock("06T12:00");

    expect((await send("06T10:00", {}, ben)).body.task.completedAt).toBe(at("06T12:00"));
  });
});

test("work that arrives after 14 days is told that it came too late", async () => {
  setClock("21T00:00");

  const { status, body } = await send("06T10:00");
  expect([status, body.error.reason]).toEqual([422, "too_late"]);
  expect(body.error.message).toMatch(/arrived too late.*14 days/);
  expect((await send("07T10:00")).body.error.message).toMatch(/was missed/);
});
