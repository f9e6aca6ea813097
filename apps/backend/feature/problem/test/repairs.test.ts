import { randomUUID } from "node:crypto";

import { DAY_MS } from "@shiftpoints/rules";
import fc from "fast-check";
import { beforeEach, expect, test } from "vitest";

import { tagOf } from "../../../test/beginWait";
import { outcome, suiteBackend } from "../../../test/suiteBackend";
import { JPEG } from "../../taskPhoto/test/photoKit";
import { crewOf } from "./crew";

const api = await suiteBackend();
const crew = crewOf(api);
const { report, problems, onBoard, close, remove, pushes, tapNow } = crew;

const assignRepair = (assignee = crew.ben, { id } = problem) =>
  api.assign(crew.maria, assignee, { title: "Fix the sink", problemId: id });
const reopen = (task) => api.ok(crew.maria, `POST /tasks/${task.id}/reopen`);
const settle = (action, task) =>
  api.ok(crew.maria, "POST /tasks/settle", { action, tasks: [{ id: task.id }] });

let problem: { id: string };
beforeEach(async () => {
  problem = await report();
});

test("a leak goes from report to repair, and its reporter is told", async () => {
  const { ana, ben } = crew;
  await api.ok(ana, "PATCH /me", { language: "es" });
  const task = await assignRepair();
  expect(task.problemId).toBe(problem.id);
  const repair = { status: "assigned", assigneeName: "Ben", date: task.date, start: "09:00" };
  expect(await onBoard()).toMatchObject([{ repairTaskId: task.id, repair }]);
  expect(await problems(ana)).toEqual([{ ...problem, isInRepair: true }]);

  const completedAt = tapNow();
  await api.complete(ben, task, { completedAt });

  expect(await onBoard()).toEqual([]);
  expect(await problems(ana)).toEqual([{ ...problem, closedAt: completedAt, wasRepaired: true }]);
  expect(await pushes(ana)).toMatchObject([
    { title: "Se arregló un problema que reportaste", problemIds: [problem.id], tasks: [] },
  ]);
});

test("whoever has the repair reads the report and its photos, while the task is hers", async () => {
  const { maria, ana, ben } = crew;
  const cleo = await api.hire(maria, "Cleo");
  const photoId = randomUUID();
  const leak = await report({ photoIds: [photoId], taskId: (await api.assign(maria, ana)).id });
  await api.ok(ana, `PUT /task-photos/${photoId}`, JPEG);
  const statusesFor = async (person) => [
    (await api.call(person, `GET /problems/${leak.id}`)).status,
    (await api.call(person, `GET /task-photos/${photoId}`)).status,
  ];
  expect(await statusesFor(ben)).toEqual([404, 404]);

  const task = await assignRepair(ben, leak);
  await close(leak, { note: "Thank you, Ana" });
  expect(await statusesFor(ben)).toEqual([200, 200]);
  expect(await api.ok(ben, `GET /problems/${leak.id}`)).toMatchObject({
    text: "The sink leaks",
    reporterName: "Ana",
    taskId: null,
    closingNote: null,
  });
  expect((await api.ok(ana, `GET /problems/${leak.id}`)).closingNote).toBe("Thank you, Ana");
  expect(outcome(await api.call(ben, `GET /problems/${problem.id}`))).toBe("404 not_found");
  expect(await problems(ben)).toEqual([]);

  await api.ok(maria, `PATCH /tasks/${task.id}`, { assigneeId: cleo.userId });
  expect([...(await statusesFor(ben)), ...(await statusesFor(cleo))]).toEqual([404, 404, 200, 200]);
});

test("a board hears of a company's first problem, even if that came and went unseen", async () => {
  const owner = await api.createCompany();
  expect((await api.ok(owner, "GET /board")).hasProblems).toBe(false);
  const tag = await tagOf(api, owner, "GET /board");
  await close(await report({}, owner), {}, owner);
  const { body } = await api.call(owner, "GET /board", undefined, tag);
  expect(body).toMatchObject({ problems: [], hasProblems: true });
});

test("another company's problem, or none, cannot be given a task", async () => {
  const { id } = await report({}, await api.createCompany());
  for (const problemId of [id, randomUUID()]) {
    const task = api.taskFor(crew.maria, crew.ben, { problemId });
    const single = await api.call(crew.maria, "POST /tasks", task);
    const batch = await api.call(crew.maria, "POST /tasks/batch", { tasks: [task] });
    expect([single, batch].map(outcome)).toEqual(["404 not_found", "404 not_found"]);
    expect(batch.body.error.fields).toEqual({ "tasks.0.problemId": "Problem not found" });
  }
});

const tryRepair = async (manager, assignee, fields = {}) => {
  const task = api.taskFor(crew.maria, assignee, { problemId: problem.id, ...fields });
  return outcome(await api.call(manager, "POST /tasks", task));
};

test("of two managers at once, one makes the repair, and a repeat of hers is no second", async () => {
  const { maria, luis, ben } = crew;
  for (let round = 0; round < 5; round++) {
    problem = await report();
    const outcomes = await Promise.all([tryRepair(maria, ben), tryRepair(luis, luis)]);
    expect(outcomes.sort()).toEqual(["201", "409 problem_in_repair"]);

    problem = await report();
    const id = randomUUID();
    const repeats = [tryRepair(maria, ben, { id }), tryRepair(maria, ben, { id })];
    expect(await Promise.all(repeats)).toEqual(["201", "201"]);
  }
});

test.each([
  ["closed", () => close(problem)],
  ["repaired", async () => api.complete(crew.ben, await assignRepair())],
])("a problem that is %s gets no task", async (_, end) => {
  await end();
  expect(await tryRepair(crew.luis, crew.luis)).toBe("409 problem_closed");
});

test("crediting a batch of repairs closes their problems, with one push", async () => {
  const { maria, ana, ben } = crew;
  const proposed = [problem, await report()].map(({ id }) =>
    api.taskFor(maria, ben, { problemId: id }),
  );
  const { tasks } = await api.ok(maria, "POST /tasks/batch", { tasks: proposed });
  for (const { id } of tasks) await api.ok(ben, `POST /tasks/${id}/flag`, { reason: "did_it" });
  expect(await onBoard()).toHaveLength(2);

  const named = tasks.map(({ id }) => ({ id }));
  await api.ok(maria, "POST /tasks/settle", { action: "credit", tasks: named });

  expect(await onBoard()).toEqual([]);
  expect(await pushes(ana)).toMatchObject([{ title: "2 problems that you reported were fixed" }]);
});

test.each([
  ["reopened", reopen],
  ["sent back", (task) => api.ok(crew.maria, `POST /tasks/${task.id}/check`, { passed: false })],
])("a repair that is %s opens it again, and no push says that it is fixed", async (_, undo) => {
  const task = await api.assign(crew.maria, crew.ben, { problemId: problem.id, needsCheck: true });
  await api.complete(crew.ben, task);
  await undo(task);

  expect(await onBoard()).toMatchObject([{ wasRepaired: false, repair: { status: "assigned" } }]);
  expect(await pushes(crew.ana)).toEqual([]);

  await api.complete(crew.ben, task);
  expect(await onBoard()).toEqual([]);
  expect(await pushes(crew.ana)).toHaveLength(1);
});

test.each(["before", "after"])(
  "closed by a manager %s its repair, it stays closed",
  async (when) => {
    const task = await assignRepair();
    const steps = [() => close(problem), () => api.complete(crew.ben, task)];
    for (const step of when === "before" ? steps : steps.reverse()) await step();
    await reopen(task);

    expect(await onBoard()).toEqual([]);
    expect(await problems()).toMatchObject([{ closedByName: "Maria", wasRepaired: false }]);
    expect(await pushes(crew.ana)).toMatchObject([
      { title: "A problem that you reported was closed" },
    ]);
  },
);

test.each([
  ["deleted", (task) => api.ok(crew.maria, `DELETE /tasks/${task.id}`)],
  ["excused", (task) => settle("excuse", task)],
  ["excused", () => remove(crew.ben)],
  ["missed", () => api.clock.advance(DAY_MS)],
])("a repair that is %s leaves it open, and the board says so", async (status, change) => {
  const task = await assignRepair();
  const tag = await tagOf(api, crew.maria, "GET /board");
  await change(task);
  const { body } = await api.call(crew.maria, "GET /board", undefined, tag);
  expect(body.problems).toMatchObject([{ id: problem.id, repair: { status } }]);
  expect(await tryRepair(crew.maria, crew.luis)).toBe("201");
});

test("it follows a repair that is handed on, deleted and brought back", async () => {
  const { maria, ana } = crew;
  const task = await assignRepair();
  api.clock.advance(DAY_MS);
  await api.ok(maria, `PATCH /tasks/${task.id}`, { assigneeId: ana.userId });
  const hers = { repairTaskId: task.id, repair: { status: "assigned", date: "2027-01-07" } };
  expect(await problems(ana)).toMatchObject([hers]);

  await api.ok(maria, "POST /tasks/batch/delete", { ids: [task.id] });
  expect(await onBoard()).toMatchObject([{ repairTaskId: null, repair: { status: "deleted" } }]);
  await api.ok(maria, "POST /tasks/batch/undo", { ids: [task.id] });
  expect(await onBoard()).toMatchObject([hers]);

  await api.complete(ana, task);
  expect([await onBoard(), await pushes(ana)]).toEqual([[], []]);
});

test("a repair closes the problem of someone who has gone, and tells nobody", async () => {
  const task = await assignRepair();
  await remove(crew.ana);
  await api.complete(crew.ben, task);
  expect(await onBoard()).toEqual([]);
  expect(await api.rows("select from pushes where kind = 'problemClosed'")).toEqual([]);
});

test("no problem changes a figure", async () => {
  const { maria, ana } = crew;
  await api.complete(ana, await api.assign(maria, ana));
  const task = await api.assign(maria, ana);
  const figures = async () => [await api.ok(ana, "GET /stats"), await api.ok(ana, "GET /week")];
  const before = await figures();

  await close(await report({ taskId: task.id }));
  await api.complete(crew.ben, await assignRepair());

  expect(await figures()).toEqual(before);
});

test("whatever crosses, it is closed just when a manager closed it or a repair stands done", async () => {
  const ACTS = ["complete 0", "complete 1", "reopen 0", "reopen 1"];
  const rounds = fc.array(fc.shuffledSubarray(ACTS, { minLength: 1 }), {
    minLength: 4,
    maxLength: 4,
  });
  const stories = fc.sample(fc.record({ rounds, closesIn: fc.nat(9) }), { seed: 26, numRuns: 8 });
  const fixers = [crew.ben, crew.luis];

  for (const story of stories) {
    const leak = await report();
    const { tasks } = await api.ok(crew.maria, "POST /tasks/batch", {
      tasks: fixers.map((fixer) => api.taskFor(crew.maria, fixer, { problemId: leak.id })),
    });
    function perform(act) {
      const [verb, which] = act.split(" ");
      const person = verb === "reopen" ? crew.maria : fixers[which];
      return api.ok(person, `POST /tasks/${tasks[which].id}/${verb}`);
    }

    for (const [round, acts] of story.rounds.entries()) {
      await Promise.all([...acts.map(perform), round === story.closesIn && close(leak)]);

      const stored = await Promise.all(
        tasks.map(({ id }) => api.ok(crew.maria, `GET /tasks/${id}`)),
      );
      const isClosed = round >= story.closesIn || stored.some((task) => task.completedAt);
      const { closedAt } = (await problems()).find(({ id }) => id === leak.id);
      expect(closedAt !== null, JSON.stringify(story)).toBe(isClosed);
    }
  }
});
