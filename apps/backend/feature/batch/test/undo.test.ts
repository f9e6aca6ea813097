import { DAY_MS, MINUTE_MS } from "@shiftpoints/rules";
import { beforeEach, describe, expect, test } from "vitest";

import { suiteBackend } from "../../../test/suiteBackend";
import type { Manager, Person } from "../../../test/testBackend";

const api = await suiteBackend();
const TODAY = "2027-01-06";
const FRIDAY = "2027-01-08";
let maria: Manager;
let ana: Person;
let ben: Person;

beforeEach(async () => {
  ({ maria, ana } = await api.team());
  ben = await api.hire(maria, "Ben");
});

const idsOf = (tasks) => tasks.map(({ id }) => id);
const tasksOf = async (person, date = TODAY) => (await api.ok(person, `GET /days/${date}`)).tasks;
const give = (ids) => api.ok(maria, "PATCH /tasks/batch", { ids, assigneeId: ben.userId });
const move = (ids) => api.ok(maria, "PATCH /tasks/batch", { ids, date: FRIDAY });
const remove = (ids) => api.ok(maria, "POST /tasks/batch/delete", { ids });
const undo = (ids, manager: Person = maria) => api.ok(manager, "POST /tasks/batch/undo", { ids });

async function assignRooms(count) {
  const tasks = Array.from({ length: count }, (_, place) =>
    api.taskFor(maria, ana, { title: `Room ${place}` }),
  );
  return (await api.ok(maria, "POST /tasks/batch", { tasks })).tasks;
}

const addRoutine = () =>
  api.ok(maria, "POST /routines", {
    name: "Lobby",
    assigneeIds: [ana.userId],
    mode: "first",
    repeat: { weekdays: [3] },
    from: TODAY,
    items: [
      { title: "Mop", typeId: maria.taskTypes[0].id, start: "20:00", durationMin: 30, points: 5 },
    ],
  });

const record = async () => ({
  tasks: await api.rows("select to_jsonb(tasks) - 'updated_at' as task from tasks order by id"),
  points: await api.rows("select member_id, kind, amount from point_entries order by 1, 2, 3"),
  tallies: await api.rows("select * from day_tallies order by member_id, date"),
  exceptions: await api.rows("select * from routine_exceptions"),
});

describe.each([
  ["given", give],
  ["moved", move],
  ["deleted", remove],
])("tasks that were %s by mistake", (_, change) => {
  test("come back as they were, without the bonus that their going brought", async () => {
    const [done] = await assignRooms(20);
    await addRoutine();
    await api.complete(ana, done);
    const ids = idsOf(await tasksOf(ana)).filter((id) => id !== done.id);
    const before = await record();

    api.clock.advance(MINUTE_MS);
    await change(ids);
    expect((await record()).points).toHaveLength(before.points.length + 1);
    const answer = await undo(ids);

    expect([answer.tasks.length, answer.skipped]).toEqual([20, []]);
    expect(await undo(ids)).toEqual(answer);
    expect(await record()).toEqual(before);
    const { events } = await api.ok(ana, `GET /tasks/${ids[0]}/history`);
    expect(events.at(-1)).toMatchObject({ kind: "restored", actorName: "Maria" });
    expect(events.at(-2)).not.toHaveProperty("before");
  });

  test("are missed once again, and only once, if they were missed", async () => {
    const ids = idsOf(await assignRooms(2));
    api.clock.advance(DAY_MS);
    const before = await record();
    await change(ids);
    await undo(ids);
    expect(await record()).toEqual(before);
  });

  test("take the work that an offline phone ticked meanwhile", async () => {
    const [{ id }] = await assignRooms(1);
    await change([id]);
    api.clock.advance(MINUTE_MS);
    const completedAt = (await api.assign(maria, maria)).givenAt;
    api.clock.advance(MINUTE_MS);
    await undo([id]);
    await api.ok(ana, `POST /tasks/${id}/complete`, { completedAt });
    expect(await tasksOf(ana)).toMatchObject([{ id, completedAt }]);
  });

  test("follow what became of their routine meanwhile", async () => {
    await addRoutine();
    const [{ id, items }] = (await api.ok(maria, "GET /routines")).routines;
    const ids = idsOf(await tasksOf(ana));
    await change(ids);
    await api.ok(maria, `PATCH /routines/${id}`, { items: [{ ...items[0], title: "Sweep" }] });
    await undo(ids);
    expect(await tasksOf(ana)).toMatchObject([{ id: ids[0], title: "Sweep" }]);
  });

  test("do not return to a day that has ended since, or to someone who was removed", async () => {
    const [late] = idsOf(await assignRooms(1));
    const { id: planned } = await api.assign(maria, ana, { date: "2027-01-09" });
    await change([late, planned]);
    api.clock.advance(DAY_MS);
    expect((await undo([late])).skipped).toEqual([late]);
    await api.ok(maria, `PATCH /team/${ana.userId}`, { active: false });
    expect((await undo([planned])).skipped).toEqual([planned]);
  });

  test("are not another manager's to undo", async () => {
    const ids = idsOf(await assignRooms(1));
    await change(ids);
    await api.ok(maria, `PATCH /team/${ben.userId}`, { role: "manager" });
    for (const other of [ben, await api.createCompany({ name: "Other Demo" })]) {
      expect(await undo(ids, other)).toEqual({ tasks: [], skipped: ids });
    }
  });
});

test("what was completed, edited or moved again since stays as it is", async () => {
  const { tasks } = await give(idsOf(await assignRooms(4)));
  const [done, edited, moved, untouched] = tasks;
  await api.complete(ben, done);
  await api.ok(maria, `PATCH /tasks/${edited.id}`, { points: 1 });
  await move([moved.id]);

  const { skipped } = await api.ok(maria, "POST /tasks/batch/undo", {
    tasks: tasks.map(({ id, updatedAt }) => ({ id, seenUpdatedAt: updatedAt })),
  });
  expect(skipped).toEqual(idsOf([done, edited, moved]));
  expect(idsOf(await tasksOf(ana))).toEqual([untouched.id]);
});

test("a task whose miss was excused since stays handed on", async () => {
  const ids = idsOf(await assignRooms(1));
  api.clock.advance(DAY_MS);
  await give(ids);
  const [miss] = await tasksOf(ana);
  await api.ok(maria, "POST /tasks/settle", { action: "excuse", tasks: [{ id: miss.id }] });
  expect((await undo(ids)).skipped).toEqual(ids);
});

test.each([0, 1])("an unassigned task that was given after %i days waits again", async (days) => {
  await addRoutine();
  const ids = idsOf(await tasksOf(ana));
  await api.ok(maria, "PUT /rota", { days: [{ userId: ana.userId, date: TODAY, away: true }] });
  api.clock.advance(days * DAY_MS);
  const before = await record();
  await give(ids);
  expect((await undo(ids)).tasks).toMatchObject([{ unassigned: true }]);
  expect(await record()).toEqual(before);
});

test("a task is not said to be back if its routine was paused meanwhile", async () => {
  await addRoutine();
  const [{ id, routineId }] = await tasksOf(ana);
  await remove([id]);
  await api.ok(maria, `PATCH /routines/${routineId}`, { paused: true });
  expect(await undo([id])).toEqual({ tasks: [], skipped: [id] });
  expect(await tasksOf(ana)).toEqual([]);
});

test("another manager's later change stops an undo, and is the one that a stale batch is told of", async () => {
  await api.ok(maria, `PATCH /team/${ben.userId}`, { role: "manager" });
  const [theirs, hers] = (await give(idsOf(await assignRooms(2)))).tasks;
  await api.ok(ben, "PATCH /tasks/batch", { ids: [theirs.id], date: FRIDAY });

  expect(await undo(idsOf([theirs, hers]))).toMatchObject({
    tasks: [{ id: hers.id }],
    skipped: [theirs.id],
  });
  const tasks = [{ id: theirs.id, seenUpdatedAt: theirs.updatedAt }];
  const { meanwhile } = await api.ok(maria, "POST /tasks/batch/delete", { tasks });
  expect(meanwhile).toMatchObject([{ taskId: theirs.id, event: { actorName: "Ben" } }]);
});
