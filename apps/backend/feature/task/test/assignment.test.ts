import { randomUUID } from "node:crypto";

import { DAY_MS, MINUTE_MS, toInstant } from "@shiftpoints/rules";
import { beforeEach, describe, expect, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";
import type { Manager, Person } from "../../../test/testBackend";

const api = await suiteBackend();
let maria: Manager;
let ana: Person;

beforeEach(async () => {
  ({ maria, ana } = await api.team());
});

const assign = (fields = {}) => api.call(maria, "POST /tasks", api.taskFor(maria, ana, fields));
const edit = (task, fields) => api.call(maria, `PATCH /tasks/${task.id}`, fields);
const reopen = (task) => api.ok(maria, `POST /tasks/${task.id}/reopen`);
const dayOf = (person, date = "2027-01-06") => api.ok(person, `GET /days/${date}`);
const refusedField = ({ status, body }) => `${status} ${Object.keys(body.error.fields)}`;
const now = () => toInstant(api.clock.now());

describe("assigning", () => {
  test("takes today up to two years ahead", async () => {
    expect(refusedField(await assign({ date: "2027-01-05" }))).toBe("400 date");
    expect(refusedField(await assign({ date: "2029-01-07" }))).toBe("400 date");
    expect((await assign({ date: "2029-01-06" })).status).toBe(201);
  });

  test("needs an active member and a type of the same company", async () => {
    const other = await api.createCompany();
    expect(refusedField(await assign({ assigneeId: other.userId }))).toBe("404 assigneeId");
    expect(refusedField(await assign({ typeId: other.taskTypes[0].id }))).toBe("404 typeId");
    await api.ok(maria, `PATCH /team/${ana.userId}`, { active: false });
    expect(refusedField(await assign())).toBe("400 assigneeId");
  });

  test("the same id makes one task and one push, also at once or after midnight", async () => {
    const fields = { id: randomUUID(), date: "2027-01-06" };
    const answers = await Promise.all([1, 2, 3, 4].map(() => assign(fields)));
    api.clock.advance(DAY_MS);

    expect(answers.map(outcome)).toEqual(Array(4).fill("201"));
    expect((await assign(fields)).body.id).toBe(fields.id);
    expect(await api.rows("select from tasks union all select from pushes")).toHaveLength(2);
  });

  test("another company's id is refused, and its task untouched", async () => {
    const other = await api.createCompany();
    const theirs = await api.assign(other, other, { title: "Theirs" });

    expect(outcome(await assign({ id: theirs.id }))).toBe("409 id_taken");
    expect(await api.ok(other, `GET /tasks/${theirs.id}`)).toEqual(theirs);
  });

  test("a member's day holds 200 tasks, whether assigned at once or moved there", async () => {
    for (let count = 0; count < 197; count++) await assign();
    const last = await Promise.all([1, 2, 3, 4, 5].map(() => assign()));
    const tomorrow = (await assign({ date: "2027-01-07" })).body;

    expect(last.map(({ status }) => status).sort()).toEqual([201, 201, 201, 400, 400]);
    expect((await edit(tomorrow, { date: "2027-01-06" })).body.error.message).toContain("200");
    const { tasks } = await dayOf(ana);
    expect(tasks).toHaveLength(200);
    expect((await edit(tasks[0], { title: "Still editable" })).status).toBe(200);
  });
});

describe("editing", () => {
  test("only a new date or assignee gives the task anew", async () => {
    const task = await api.assign(maria, ana, { description: "Both beds" });
    api.clock.advance(MINUTE_MS);
    const same = { date: task.date, assigneeId: ana.userId };
    expect((await edit(task, { ...same, title: "New" })).body).toEqual({
      ...task,
      title: "New",
      updatedAt: now(),
    });

    const moved = (await edit(task, { date: "2027-01-08", description: null })).body;
    expect(moved).toMatchObject({ givenAt: now(), dueThrough: "2027-01-08", description: "" });

    api.clock.advance(MINUTE_MS);
    expect((await edit(task, { assigneeId: maria.userId })).body.givenAt).toBe(now());
  });

  test("a reassignment raises both members' revisions", async () => {
    const task = await api.assign(maria, ana);
    const before = [await dayOf(ana), await dayOf(maria)];

    await edit(task, { assigneeId: maria.userId });

    const after = [await dayOf(ana), await dayOf(maria)];
    expect(after.map((day) => day.tasks.length)).toEqual([0, 1]);
    for (const at of [0, 1]) expect(after[at].revision).toBeGreaterThan(before[at].revision);
  });

  test("a missed task can be edited, moved ahead or deleted, but not moved back", async () => {
    const [task, other] = [await api.assign(maria, ana), await api.assign(maria, ana)];
    api.clock.advance(2 * DAY_MS);

    expect((await edit(task, { date: task.date, points: 5 })).body.status).toBe("missed");
    expect(refusedField(await edit(task, { date: "2027-01-07" }))).toBe("400 date");
    expect((await edit(task, { date: "2027-01-08" })).body.status).toBe("assigned");
    await api.ok(maria, `DELETE /tasks/${other.id}`);
    expect(await dayOf(ana)).toMatchObject({
      tasks: [{ handedOnAs: task.id }],
      completionRate: 0,
      points: 0,
    });
  });

  test("a completed task can be neither edited nor deleted", async () => {
    const task = await api.assign(maria, ana);
    await api.complete(ana, task);

    expect(outcome(await edit(task, { points: 100 }))).toBe("409 task_completed");
    expect(outcome(await api.call(maria, `DELETE /tasks/${task.id}`))).toBe("409 task_completed");
  });
});

describe("reopening", () => {
  test("takes the note, the time and the points, and gives the task until tonight", async () => {
    const task = await api.assign(maria, ana);
    await api.complete(ana, task, { note: "Done" });
    api.clock.advance(2 * DAY_MS);

    const reopened = await reopen(task);

    expect(reopened).toEqual({
      ...task,
      dueThrough: "2027-01-08",
      dueAt: "2027-01-09T00:00:00.000Z",
      reopenedAt: now(),
      updatedAt: now(),
    });
    expect(await api.rows("select from point_entries")).toEqual([]);
    api.clock.advance(MINUTE_MS);
    expect(await reopen(task)).toEqual(reopened);
    api.clock.advance(DAY_MS);
    expect((await dayOf(ana)).tasks[0].status).toBe("missed");
  });

  test("a missed task earns its points on its own date", async () => {
    const task = await api.assign(maria, ana);
    api.clock.advance(20 * DAY_MS);
    await reopen(task);

    expect((await api.complete(ana, task)).day).toMatchObject({ date: "2027-01-06", points: 30 });
  });
});

describe("the bonus", () => {
  async function expectBonus(points: number) {
    const [{ stored }] = await api.rows(
      "select coalesce(sum(amount), 0)::int as stored from point_entries where kind = 'bonus'",
    );
    const { bonusPoints } = await api.ok(ana, "GET /stats?period=all");
    expect([(await dayOf(ana)).bonusPoints, bonusPoints, stored]).toEqual(Array(3).fill(points));
  }

  test("stays when a task is added later, comes once, and goes with a reopening", async () => {
    const first = await api.assign(maria, ana);
    await api.complete(ana, first);
    api.clock.advance(MINUTE_MS);
    const later = await api.assign(maria, ana);
    await expectBonus(10);
    await api.complete(ana, later);
    await expectBonus(10);
    await reopen(first);
    await expectBonus(0);
  });

  test.each([
    ["deleted", (task) => api.ok(maria, `DELETE /tasks/${task.id}`)],
    ["moved", (task) => edit(task, { date: "2027-01-07" })],
    ["reassigned", (task) => edit(task, { assigneeId: maria.userId })],
  ])("comes when the last open task is %s", async (_, takeAway) => {
    const open = await api.assign(maria, ana);
    await api.complete(ana, await api.assign(maria, ana));
    await expectBonus(0);
    await takeAway(open);
    await expectBonus(10);
  });
});
