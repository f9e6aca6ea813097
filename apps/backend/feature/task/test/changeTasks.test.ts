import { randomUUID } from "node:crypto";

import { addDays, MINUTE_MS } from "@shiftpoints/rules";
import { beforeEach, expect, test } from "vitest";

import { changeTasks } from "../../../ledger/changeTasks";
import { decideEdit } from "../../../ledger/decideEdit";
import { decideDeletion, decideReopening } from "../../../ledger/decideWhatCounts";
import { extentOfEdits } from "../../../ledger/ledger";
import { readLedger } from "../../../ledger/readLedger";
import { readCatalog } from "../../../ledger/taskRepository";
import { notOverseeing, type ScopedAuthor } from "../../../lib/caller";
import { outcome, suiteBackend } from "../../../test/suiteBackend";
import type { Manager, Person } from "../../../test/testBackend";
import { decideCompletion } from "../decideCompletion";
import { createTaskUsecase } from "../taskUsecase";

const api = await suiteBackend();
const services = { database: api.database, clock: api.clock.now };
const usecase = createTaskUsecase(services);
const TODAY = "2027-01-06";
let maria: Manager;
let ana: Person;
let ben: Person;
let author: ScopedAuthor;

beforeEach(async () => {
  ({ maria, ana } = await api.team());
  ben = await api.hire(maria, "Ben");
  author = notOverseeing({ companyId: maria.company.id, userId: maria.userId, zone: "UTC" });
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
  const days = [{ assigneeId: maria.userId, date: TODAY }];

  await changeTasks(services, author, { taskIds, days }, (ledger) => [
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
    { taskIds: [task.id], days: [{ assigneeId: ben.userId, date: TODAY }] },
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

test("a ledger has the days concerned, and not every named member on every named date", async () => {
  const dateOf = (n) => addDays(TODAY, n + 2);
  const grid = [ana, ben, maria].flatMap((person) =>
    several(3, (n) =>
      api.taskFor(maria, person, { date: dateOf(n), title: `${person.displayName} ${n}` }),
    ),
  );
  const tasks = await usecase.assign(author, grid);
  const idOf = (title) => tasks.find((task) => task.title === title).id;
  async function titlesRead(extent) {
    const ledger = await readLedger(api.database.db, author, extent, api.clock.now);
    return [...ledger.tasks.values()].map(({ title }) => title).sort();
  }

  expect(await titlesRead({ taskIds: [idOf("Ana 0")], days: [grid[4], grid[8]] })).toEqual([
    "Ana 0",
    "Ben 1",
    "Maria 2",
  ]);
  const edits = [
    { id: idOf("Ana 0"), assigneeId: ben.userId },
    { id: idOf("Maria 1"), date: dateOf(2) },
  ];
  expect(await titlesRead(extentOfEdits(edits, TODAY))).toEqual([
    "Ana 0",
    "Ben 0",
    "Maria 1",
    "Maria 2",
  ]);
});

test("a request whose days hold over 50,000 tasks is refused before they are read", async () => {
  const rows = several(251, (n) => api.taskFor(maria, ana, { date: addDays(TODAY, n) }));
  const ids = (await usecase.assign(author, rows)).map(({ id }) => id);
  await api.rows(`
    insert into tasks (id, company_id, member_id, assigner_id, type_id, date, due_through,
      duration_min, points, given_at, updated_at, start, title, description)
    select gen_random_uuid(), company_id, member_id, assigner_id, type_id, date, due_through,
      duration_min, points, given_at, updated_at, start, title, description
    from tasks, generate_series(1, 199)`);
  const lines = rows.map(({ date }) => `Ana,Room 2,${date},9:00,30,20,General`);

  for (const [route, body] of [
    ["POST /tasks/batch", { tasks: rows }],
    ["PATCH /tasks/batch", { ids, assigneeId: ben.userId }],
    ["POST /tasks/batch/delete", { ids }],
    ["POST /tasks/settle", { action: "excuse", tasks: ids.map((id) => ({ id })) }],
    ["POST /tasks/import", ["assignee,title,date,start,minutes,points,type", ...lines].join("\n")],
  ]) {
    const refusal = await api.call(maria, route, body);
    expect(refusal.body.error.fields).toEqual({ body: expect.stringContaining("50000 tasks") });
  }
  const forBen = rows.map((row) => ({ ...row, assigneeId: ben.userId }));
  await api.ok(maria, "POST /tasks/batch", {
    tasks: [...forBen, { ...rows[0], date: "2028-01-06" }],
  });
});
