import { randomUUID } from "node:crypto";

import { addDays, DAY_MS } from "@shiftpoints/rules";
import { beforeEach, expect, test } from "vitest";

import { suiteBackend } from "../../../test/suiteBackend";
import type { Manager, Person } from "../../../test/testBackend";

const api = await suiteBackend();
const TODAY = "2027-01-06";
let maria: Manager;
let ana: Person;
let ben: Person;

beforeEach(async () => {
  ({ maria, ana } = await api.team());
  ben = await api.hire(maria, "Ben");
});

const rooms = (count, person = ana, fieldsOf = (_place) => ({})) =>
  Array.from({ length: count }, (_, place) =>
    api.taskFor(maria, person, { title: `Room ${place}`, ...fieldsOf(place) }),
  );
const assignAll = async (tasks) => (await api.ok(maria, "POST /tasks/batch", { tasks })).tasks;
const tasksOf = async (person, date = TODAY) => (await api.ok(person, `GET /days/${date}`)).tasks;
const idsOf = (tasks) => tasks.map(({ id }) => id);
const shown = ({ id, status, updatedAt }) => ({ id, seenStatus: status, seenUpdatedAt: updatedAt });

async function refusal(route, body) {
  const stored = await api.dump("tokens");
  const answer = await api.call(maria, route, body);
  expect(await api.dump("tokens")).toEqual(stored);
  return [answer.status, ...Object.keys(answer.body.error.fields ?? {})];
}

test("a batch sent twice makes each task once, and gives each person one push", async () => {
  const withId = () => ({ id: randomUUID() });
  const tasks = [...rooms(12, ana, withId), ...rooms(3, ben, withId)];
  const first = await assignAll(tasks);
  expect(first).toMatchObject(tasks);
  expect(await assignAll(tasks)).toEqual(first);
  expect(await tasksOf(ana)).toHaveLength(12);

  for (const person of [ana, ben]) {
    await api.ok(person, "PUT /devices", {
      installationId: person.userId,
      platform: "web",
      pushHandle: person.userId,
    });
    const { pushes } = await api.ok(person, `GET /pushes?installationId=${person.userId}&after=0`);
    expect(pushes).toHaveLength(1);
  }
});

test.each([
  [{ title: " " }, 400, "title"],
  [{ date: "2027-01-05" }, 400, "date"],
  [{ assigneeId: randomUUID() }, 404, "assigneeId"],
  [{ typeId: randomUUID() }, 404, "typeId"],
])("%j stores nothing, and is named by its path", async (fault, status, field) => {
  const tasks = rooms(6, ana, (place) => (place === 3 || place === 5 ? fault : {}));
  expect(await refusal("POST /tasks/batch", { tasks })).toEqual([
    status,
    `tasks.3.${field}`,
    `tasks.5.${field}`,
  ]);
});

test("two tasks with one id, and the 201st of a day, are named", async () => {
  const id = randomUUID();
  const twins = rooms(2, ana, () => ({ id }));
  expect(await refusal("POST /tasks/batch", { tasks: twins })).toEqual([400, "tasks.1.id"]);
  await api.assign(maria, ana);
  expect(await refusal("POST /tasks/batch", { tasks: rooms(200) })).toEqual([
    400,
    "tasks.199.date",
  ]);
});

test("a batch holds 2,000 tasks and 2 MB, and no more", async () => {
  const tasks = rooms(2001, ana, (place) => ({ date: addDays(TODAY, place % 20) }));
  expect(await refusal("POST /tasks/batch", { tasks })).toEqual([400, "tasks"]);
  const padded = { tasks: [], padding: "x".repeat(2 * 1024 * 1024) };
  expect((await api.call(maria, "POST /tasks/batch", padded)).status).toBe(413);
  expect(await assignAll(tasks.slice(1))).toHaveLength(2000);
});

test("twelve tasks get a new assignee, and nothing else about them changes", async () => {
  const before = await assignAll(
    rooms(12, ana, (place) => ({
      description: `Bed ${place}`,
      points: place,
      overnight: place > 5,
    })),
  );
  const change = { ids: idsOf(before), assigneeId: ben.userId };
  const { tasks, skipped } = await api.ok(maria, "PATCH /tasks/batch", change);
  const butTimes = ({ givenAt, updatedAt, ...rest }) => rest;
  expect(tasks.map(butTimes)).toEqual(
    before.map((task) => ({ ...butTimes(task), assigneeId: ben.userId })),
  );
  expect([skipped, await tasksOf(ana)]).toEqual([[], []]);
});

test("what was completed, deleted or edited meanwhile is skipped, also when sent again", async () => {
  const tasks = await assignAll(rooms(4));
  const [done, gone, edited, untouched] = tasks;
  await api.complete(ana, done);
  await api.ok(maria, `DELETE /tasks/${gone.id}`);
  await api.ok(maria, `PATCH /tasks/${edited.id}`, { points: 1 });

  const change = { tasks: tasks.map(shown), date: "2027-01-07" };
  const answer = await api.ok(maria, "PATCH /tasks/batch", change);
  expect(answer.skipped).toEqual(idsOf([done, gone, edited]));
  expect(idsOf(await tasksOf(ana, "2027-01-07"))).toEqual([untouched.id]);
  expect(await api.ok(maria, "PATCH /tasks/batch", change)).toEqual(answer);
});

test("tasks go to different people in one call, or none does; missed ones land today", async () => {
  const [first, second] = await assignAll(rooms(2));
  api.clock.advance(DAY_MS);
  const to = (assigneeId) => ({
    tasks: [
      { id: first.id, assigneeId: ben.userId },
      { id: second.id, assigneeId },
    ],
  });
  expect(await refusal("PATCH /tasks/batch", to(randomUUID()))).toEqual([404, "assigneeId"]);
  await api.ok(maria, "PATCH /tasks/batch", to(maria.userId));
  expect(idsOf(await tasksOf(ben, "2027-01-07"))).toEqual([first.id]);
  expect(idsOf(await tasksOf(maria, "2027-01-07"))).toEqual([second.id]);
});

test("deleting many keeps completed work and another company's tasks", async () => {
  const tasks = await assignAll(rooms(3));
  const ids = idsOf(tasks);
  await api.ok(await api.createCompany({ name: "Other Demo" }), "POST /tasks/batch/delete", {
    ids,
  });
  expect(await tasksOf(ana)).toHaveLength(3);

  await api.complete(ana, tasks[0]);
  const answer = await api.ok(maria, "POST /tasks/batch/delete", { ids: [...ids, ...ids] });
  expect(answer).toMatchObject({ skipped: [ids[0]], meanwhile: [{ taskId: ids[0] }] });
  expect(idsOf(await tasksOf(ana))).toEqual([ids[0]]);
});

test("a day that is copied twice, or by two managers at once, is there once, twins included", async () => {
  const [there] = await assignAll(rooms(1));
  const day = () => [...rooms(3), ...rooms(1)].map((task) => ({ ...task, id: randomUUID() }));
  const copy = (tasks) => api.ok(maria, "POST /tasks/batch", { tasks, skipExisting: true });

  const sent = [day(), day()];
  const answers = await Promise.all(sent.map(copy));
  const counts = answers.map(({ tasks, existing }) => [tasks.length, existing.length]);
  expect(counts.sort()).toEqual([
    [0, 4],
    [3, 1],
  ]);

  const first = answers.findIndex(({ tasks }) => tasks.length > 0);
  expect(await copy(sent[first])).toEqual({ tasks: answers[first].tasks, existing: [there] });
  expect(await tasksOf(ana)).toHaveLength(4);
});
