import { MINUTE_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";

const api = await suiteBackend();

const historyOf = async (person, { id }) =>
  (await api.ok(person, `GET /tasks/${id}/history`)).events;
const minute = (count) => `2027-01-06T09:0${count}:00.000Z`;

test("every change is kept with who, when and what, and a reopening leaves the note", async () => {
  const { maria, ana } = await api.team();
  const task = await api.assign(maria, maria);
  for (const [person, route, body] of [
    [
      maria,
      "PATCH ",
      { assigneeId: ana.userId, typeId: maria.taskTypes[1].id, points: 30, start: "09:00" },
    ],
    [ana, "POST /complete", { note: "Leak under sink!", completedAt: minute(1) }],
    [maria, "POST /reopen", { reason: " Mirror is dirty " }],
  ]) {
    api.clock.advance(MINUTE_MS);
    await api.ok(person, route.replace(" ", ` /tasks/${task.id}`), body);
  }

  const byMaria = { actorName: "Maria", note: null };
  expect(await historyOf(ana, task)).toEqual([
    { ...byMaria, at: minute(0), kind: "assigned", assigneeName: "Maria", date: "2027-01-06" },
    {
      ...byMaria,
      at: minute(1),
      kind: "edited",
      changes: {
        assignee: { from: "Maria", to: "Ana" },
        type: { from: "General", to: "Cleaning" },
        points: { from: 20, to: 30 },
      },
    },
    {
      at: minute(2),
      kind: "completed",
      actorName: "Ana",
      note: "Leak under sink!",
      completedAt: minute(1),
      points: 30,
    },
    {
      ...byMaria,
      at: minute(3),
      kind: "reopened",
      note: "Mirror is dirty",
      was: "completed",
      points: 30,
    },
  ]);
});

test("a repeated or refused request adds nothing", async () => {
  const { maria, ana } = await api.team();
  const task = await api.assign(maria, ana);

  await api.assign(maria, ana, { id: task.id });
  await api.ok(maria, `PATCH /tasks/${task.id}`, { title: task.title });
  await api.ok(maria, `POST /tasks/${task.id}/reopen`);
  await Promise.all([1, 2, 3].map(() => api.complete(ana, task)));
  expect(outcome(await api.call(maria, `DELETE /tasks/${task.id}`))).toBe("409 task_completed");

  expect((await historyOf(maria, task)).map(({ kind }) => kind)).toEqual(["assigned", "completed"]);
});

test("a deleted task's history is kept, and stays with its company if another takes the id", async () => {
  const { maria, ana } = await api.team();
  const other = await api.createCompany({ manager: "Olga" });
  const task = await api.assign(maria, ana);
  await api.ok(maria, `DELETE /tasks/${task.id}`);
  await api.assign(other, other, { id: task.id });

  expect(await historyOf(other, task)).toMatchObject([{ kind: "assigned", actorName: "Olga" }]);
  const stored = await api.rows("select kind from task_events order by id");
  expect(stored.map(({ kind }) => kind)).toEqual(["assigned", "deleted", "assigned"]);
});

test("an employee reads no note by a colleague, and no reason that was given to one", async () => {
  const { maria, ana } = await api.team();
  const ben = await api.hire(maria, "Ben");
  const task = await api.assign(maria, ana);
  const act = (person, action, body) => api.ok(person, `POST /tasks/${task.id}/${action}`, body);
  const handTo = ({ userId }) => api.ok(maria, `PATCH /tasks/${task.id}`, { assigneeId: userId });
  const notesFor = async (person) =>
    (await historyOf(person, task)).flatMap(({ note }) => note ?? []);
  const anas = ["Ana's note", "Ana, do it again", "Ana is ill", "Ana is back", "Ana's flag"];
  await api.ok(ben, "PUT /devices", { installationId: "b", platform: "web", pushHandle: "b" });

  await act(ana, "complete", { note: anas[0] });
  await act(maria, "reopen", { reason: anas[1] });
  await act(maria, "excuse", { reason: anas[2] });
  await act(maria, "reopen", { reason: anas[3] });
  await act(ana, "flag", { reason: "other", note: anas[4] });
  await handTo(ben);

  const bensAnswers = [`/tasks/${task.id}`, "/week", "/open-tasks", "/pushes?installationId=b"];
  for (const path of bensAnswers) {
    const answer = JSON.stringify(await api.ok(ben, `GET ${path}`));
    expect(answer).toContain(task.id);
    expect(answer).not.toContain("Ana");
  }
  await act(ben, "flag", { reason: "other", note: "Ben's flag" });
  await act(maria, "reopen", { reason: "Ben, try again" });
  const bens = ["Ben's flag", "Ben, try again"];
  expect(await notesFor(ben)).toEqual(bens);

  await handTo(ana);
  expect(await notesFor(ana)).toEqual(anas);
  expect(await notesFor(maria)).toEqual([...anas, ...bens]);
  expect(await historyOf(ana, task)).toHaveLength((await historyOf(maria, task)).length);
});
