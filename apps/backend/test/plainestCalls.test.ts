import { beforeEach, expect, test } from "vitest";

import { JPEG } from "../feature/taskPhoto/test/photoKit";
import { outcome, suiteBackend } from "./suiteBackend";
import { type Manager, PASSWORD, type Person } from "./testBackend";

// Other programs send none of the fields that only the app needs. The names and statuses are
// written out here, since the contract's own schemas would follow a renaming unnoticed.

const api = await suiteBackend();
const TODAY = "2027-01-06";
const TOMORROW = "2027-01-07";
let maria: Manager;
let ana: Person;

beforeEach(async () => {
  ({ maria, ana } = await api.team());
});

async function answer(status, person, route, body?) {
  const answered = await api.call(person, route, body);
  expect([route, outcome(answered)]).toEqual([route, String(status)]);
  return answered.body;
}

const expectFields = (record, names: string) =>
  expect(Object.keys(record)).toEqual(expect.arrayContaining(names.split(" ")));

test("a task is flagged, excused, reopened and completed", async () => {
  const task = await answer(201, maria, "POST /tasks", api.taskFor(maria, ana));
  const path = `/tasks/${task.id}`;
  const dueAt = `${TOMORROW}T00:00:00.000Z`;
  expect(task).toMatchObject({ overnight: false, dueAt, routineId: null, flag: null });

  const flagged = await answer(200, ana, `POST ${path}/flag`, { reason: "no_supplies" });
  expectFields(flagged, "task day");
  expectFields(flagged.task.flag, "reason note at");
  await answer(204, ana, `DELETE ${path}/flag`);
  await answer(204, maria, `DELETE ${path}/flag`);
  await answer(204, maria, `POST ${path}/excuse`);
  expectFields((await api.ok(ana, `GET /days/${TODAY}`)).excused[0], "id title start reason");
  await answer("409 task_changed", maria, `POST ${path}/reopen`, { seenStatus: "missed" });
  await answer(200, maria, `POST ${path}/reopen`);
  await answer("409 task_changed", ana, `POST ${path}/complete`, { seen: { title: "Other" } });
  await answer(200, ana, `POST ${path}/complete`, { seen: { date: TODAY } });
  await answer("409 task_completed", maria, `POST ${path}/excuse`);

  expectFields((await answer(200, ana, `GET ${path}/history`)).events[0], "at kind actorName note");
  expectFields((await api.ok(ana, "GET /stats")).previous, "asOf");
});

test("work is proved and checked, and a problem goes from report to repair", async () => {
  const steps = [
    { kind: "check", label: "Door shut" },
    { kind: "number", label: "Fridge", unit: "°F", min: 33, max: 41 },
    { kind: "photo", label: "Shelves" },
  ];
  const asked = { steps, notBefore: true, needsCheck: true };
  const assign = (fields) => answer(201, maria, "POST /tasks", api.taskFor(maria, ana, fields));
  const task = await assign({ ...asked, start: "22:00" });
  expect(task).toMatchObject({ ...asked, results: [], check: null });

  const path = `/tasks/${task.id}`;
  const photoId = crypto.randomUUID();
  const results = [{ done: true }, { value: 55 }, { photoId }].map((given, at) => ({
    stepId: task.steps[at].id,
    ...given,
  }));
  await answer("422 task_not_due", ana, `POST ${path}/complete`);
  await answer(200, maria, `PATCH ${path}`, { notBefore: false });
  await answer("422 proof_missing", ana, `POST ${path}/complete`, { results });
  await answer(200, ana, `POST ${path}/complete`, { results, note: "Moved the milk" });
  await answer(204, ana, `PUT /task-photos/${photoId}`, JPEG);
  await answer(200, maria, `GET /task-photos/${photoId}`);
  const { problems, toCheck } = await answer(200, maria, "GET /board");
  expect(toCheck).toMatchObject([{ id: task.id, results }]);
  expect(await answer(200, maria, `POST ${path}/check`, { passed: true })).toMatchObject({
    check: { passed: true },
  });

  const leak = await answer(201, ana, "POST /problems", { text: "The sink leaks" });
  expect(leak).toMatchObject({ reporterId: ana.userId, taskId: null, closedAt: null });
  await api.complete(ana, await assign({ problemId: leak.id }));
  expect((await answer(200, ana, "GET /problems")).problems).toMatchObject([
    { text: "Moved the milk", taskId: task.id, closedAt: null },
    { text: "The sink leaks", closedAt: expect.any(String) },
  ]);
  await answer(204, maria, `POST /problems/${problems[0].id}/close`);
});

test("many tasks are assigned, moved and imported", async () => {
  const tasks = [api.taskFor(maria, ana)];
  const [{ id }] = (await answer(201, maria, "POST /tasks/batch", { tasks })).tasks;
  expect(
    await answer(200, maria, "PATCH /tasks/batch", { ids: [id], date: TOMORROW }),
  ).toMatchObject({ tasks: [{ id, date: TOMORROW }], skipped: [] });

  const file = `type,assignee,title,date,start,minutes,points,description\nGeneral,Ana,Hall,${TODAY},9:00,30,5,`;
  const badFile = file.replace("9:00", "noon");
  const preview = await answer(200, maria, "POST /tasks/import?save=", badFile);
  expectFields(preview.errors[0], "row column message");
  await answer("400 invalid_request", maria, "POST /tasks/import?save=true", badFile);
  expectFields(
    await answer(200, maria, "POST /tasks/import?save=true", file),
    "tasks skipped errors",
  );
});

test("a routine follows the rota, and shows on the board and in reports", async () => {
  const { userId } = ana;
  const shifts = [3, 4].map((weekday) => ({ weekday, start: "08:00", end: "16:00" }));
  await answer(200, maria, "PUT /shifts", { userId, shifts, from: TODAY });
  const { assigneeId: _assignee, date: _date, ...item } = api.taskFor(maria, ana);
  const { id } = await answer(201, maria, "POST /routines", {
    name: "Floor 1",
    assigneeIds: [userId],
    mode: "first",
    repeat: { weekdays: [3, 4] },
    from: TODAY,
    items: [item],
  });
  await answer(200, maria, `PATCH /routines/${id}`, { name: "Floor 2", applyFrom: TOMORROW });
  expect(await answer(200, maria, "GET /routines")).toMatchObject({ routines: [{ id }] });

  for (const change of [{ shift: null }, { usual: true }, { away: true }]) {
    await answer(200, maria, "PUT /rota", { days: [{ userId, date: TOMORROW, ...change }] });
  }
  expect(await api.ok(ana, `GET /days/${TOMORROW}`)).toMatchObject({ away: true, tasks: [] });
  const rota = await answer(200, maria, "GET /rota?start=2027-01-04");
  expect(rota).toMatchObject({
    start: "2027-01-04",
    members: [{ userId, displayName: "Ana" }, {}],
  });
  expectFields(rota.members[0].days[0], "date shift away plannedMin");

  const board = await answer(200, maria, `GET /board?date=${TOMORROW}`);
  expect(board).toMatchObject({
    date: TOMORROW,
    flagged: [],
    notes: [],
    uncovered: [{ routineId: id, name: "Floor 2", date: TOMORROW }],
  });
  expectFields(board.members[0], "userId displayName shift away completed counted late lastSeenAt");
  const cover = { date: TOMORROW, assigneeId: maria.userId };
  await answer(200, maria, `POST /routines/${id}/cover`, cover);

  const range = `from=${TODAY}&to=${TOMORROW}`;
  const report = await answer(200, maria, `GET /reports/team?${range}`);
  expectFields(report, "from to total members series");
  expectFields(
    report.members[0],
    "userId displayName email completed missed open excused taskPoints bonusPoints completionRate",
  );
  for (const file of ["team.csv", "tasks.csv", "team.xlsx", "tasks.xlsx", "log.xlsx", "log.html"])
    await answer(200, maria, `GET /reports/${file}?${range}`);
  await answer(204, maria, `DELETE /routines/${id}`);
});

test("people change their accounts and their company, and go", async () => {
  const newPassword = "three other words";
  expectFields(
    await answer(200, ana, "PATCH /me", { displayName: "Anna" }),
    "user membership company",
  );
  await answer(204, ana, "POST /me/password", { password: PASSWORD, newPassword });
  expectFields((await api.ok(maria, "GET /team")).members[0], "email photoUrl");
  expectFields(
    await answer(201, maria, `POST /team/${ana.userId}/reset-link`),
    "url token expiresAt",
  );
  expect(await answer(200, maria, "PATCH /company", { name: "Inn" })).toMatchObject({
    name: "Inn",
  });
  const { invites } = await answer(200, maria, "GET /invites");
  await answer(204, maria, `DELETE /invites/${invites[0].code}`);

  await answer("409 last_manager", maria, "POST /me/leave");
  await answer("409 last_manager", maria, "DELETE /me", { password: PASSWORD });
  await answer(204, ana, "POST /me/leave");
  await answer(204, ana, "DELETE /me", { password: newPassword });
});
