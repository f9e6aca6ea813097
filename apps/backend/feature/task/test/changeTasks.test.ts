import { randomUUID } from "node:crypto";

import { addDays, MINUTE_MS } from "@shiftpoints/rules";
import { beforeEach, expect, test } from "vitest";

import type { ActiveMember } from "../../../lib/caller";
import { outcome, suiteBackend } from "../../../test/suiteBackend";
import type { Manager, Person } from "../../../test/testBackend";
import { changeTasks } from "../changeTasks";
import { decideCompletion } from "../decideCompletion";
import { decideDeletion, decideEdit, decideReopening } from "../decideManagerChanges";
import { readCatalog } from "../taskRepository";
import { createTaskUsecase } from "../taskUsecase";

// No route saves several changes at once, so these call the save itself.

const api = await suiteBackend();
const services = { database: api.database, clock: api.clock.now };
const usecase = createTaskUsecase(services);
const TODAY = "2027-01-06";
let maria: Manager;
let ana: Person;
let ben: Person;
let author: Pick<ActiveMember, "companyId" | "userId" | "zone">;

beforeEach(async () => {
  ({ maria, ana } = await api.team());
  ben = await api.hire(maria, "Ben");
  author = { companyId: maria.company.id, userId: maria.userId, zone: "UTC" };
});

const several = (count, make) => Array.from({ length: count }, (_, n) => make(n));
const dayOf = (person) => api.ok(person, `GET /days/${TODAY}`);

test("many tasks for several members give each one push and one revision", async () => {
  const requests = several(30, (n) =>
    api.taskFor(maria, n % 2 ? ana : ben, { date: addDays(TODAY, n % 3) }),
  );

  const tasks = await usecase.assign(author, requests);

  expect(tasks).toMatchObject(requests);
  for (const person of [ana, ben]) {
    expect(await dayOf(person)).toMatchObject({ counted: 5, revision: 1 });
  }
  expect(await api.rows("select cardinality(task_ids) as tasks from pushes")).toEqual([
    { tasks: 15 },
    { tasks: 15 },
  ]);
  expect(await api.rows("select from task_events")).toHaveLength(30);
});

test.each([
  ["one of them is refused", () => [api.taskFor(maria, ben, { date: "2027-01-05" })], /today/],
  ["together they overfill a day", () => several(201, () => api.taskFor(maria, ben)), /200/],
  [
    "the database refuses one",
    () => [api.taskFor(maria, ben, { points: 2 ** 40 })],
    /Failed query/,
  ],
])("nothing is stored when %s", async (_, badRequests, message) => {
  const stored = await api.dump();

  const saving = usecase.assign(author, [api.taskFor(maria, ana), ...badRequests()]);

  await expect(saving).rejects.toThrow(message);
  expect(await api.dump()).toEqual(stored);
});

test("changes of different kinds in one save keep points, tallies and types in step", async () => {
  const [done, deleted, handedOn, open] = await usecase.assign(author, [
    ...several(3, () => api.taskFor(maria, ana)),
    api.taskFor(maria, ben, { points: 7 }),
  ]);
  const undone = await api.assign(maria, maria);
  await api.complete(maria, undone);
  await api.complete(ana, done);
  api.clock.advance(MINUTE_MS);
  const catalog = await readCatalog(api.database.db, author);
  const taskIds = [deleted, handedOn, open, undone].map(({ id }) => id);

  await changeTasks(services, author, { taskIds }, (ledger) => [
    ...decideDeletion(ledger, deleted.id, {}),
    ...decideEdit(ledger, catalog, handedOn.id, { assigneeId: maria.userId }),
    ...decideCompletion(ledger, { taskId: open.id, userId: ben.userId }, { note: null }),
    ...decideReopening(ledger, undone.id, {}),
  ]);

  for (const [person, counted, points] of [
    [ana, 1, 30],
    [ben, 1, 17],
    [maria, 2, 0],
  ]) {
    expect(await dayOf(person)).toMatchObject({ counted, points });
    const stats = await api.ok(person, "GET /stats?period=all");
    expect(stats).toMatchObject({ counted, points, byType: [{ counted }] });
  }
  expect(await api.rows("select sum(amount)::int from point_entries")).toEqual([{ sum: 47 }]);
});

test("saves for the same members in opposite orders, beside completions, all land", async () => {
  const open = await usecase.assign(
    author,
    several(10, () => api.taskFor(maria, ana)),
  );

  await Promise.all([
    ...open.map((task) => api.complete(ana, task)),
    ...several(10, (n) =>
      usecase.assign(
        author,
        (n % 2 ? [ana, ben] : [ben, ana]).map((to) => api.taskFor(maria, to)),
      ),
    ),
  ]);

  const stats = (person) => api.ok(person, "GET /stats?period=all");
  expect(await stats(ana)).toMatchObject({ counted: 20, completed: 10, revision: 21 });
  expect(await stats(ben)).toMatchObject({ counted: 10, revision: 10 });
});

test("one id given to different people at once makes one task", async () => {
  const other = await api.createCompany();
  for (let round = 0; round < 10; round++) {
    const id = randomUUID();
    const give = (manager, to) =>
      api.call(manager, "POST /tasks", api.taskFor(manager, to, { id }));

    const answers = await Promise.all([give(maria, ana), give(other, other), give(maria, ben)]);

    const made = answers.filter(({ status }) => status === 201);
    expect(new Set(made.map(({ body }) => body.assigneeId)).size).toBe(1);
    for (const answer of answers) expect(["201", "409 id_taken"]).toContain(outcome(answer));
  }
  expect(await api.rows("select sum(tasks)::int from day_tallies")).toEqual([{ sum: 10 }]);
});

test("a member who is removed between the read and the save gets no task", async () => {
  const task = await api.assign(maria, ana);
  const catalog = await readCatalog(api.database.db, author);
  async function transaction(work) {
    await api.ok(maria, `PATCH /team/${ben.userId}`, { active: false });
    return api.database.transaction(work);
  }

  const saving = changeTasks(
    { ...services, database: { ...api.database, transaction } },
    author,
    { taskIds: [task.id], userIds: [ben.userId] },
    (ledger) => decideEdit(ledger, catalog, task.id, { assigneeId: ben.userId }),
  );

  await expect(saving).rejects.toThrow("removed");
});

test("a change of shifts raises the revision, and the same shifts again do not", async () => {
  const shifts = [{ weekday: 3, start: "09:00", end: "17:00" }];
  for (const _ of [1, 2]) await api.ok(maria, "PUT /shifts", { userId: ana.userId, shifts });

  expect((await dayOf(ana)).revision).toBe(1);
  expect(await api.rows("select kind from pushes")).toEqual([{ kind: "shiftChanged" }]);
});
