import { expect, test } from "vitest";

import { createApiHelpers } from "../../../test/apiHelpers";
import { outcome, suiteBackend } from "../../../test/suiteBackend";
import { createHotel, datesFrom, TODAY } from "./hotel";

const api = await suiteBackend();
const idsOf = (tasks) => tasks.map(({ id }) => id);

test("an employee does 3 of 10 and goes home: the next on the list gets the 7", async () => {
  const { ana, ben, save, rooms, tasksOn, setDay } = await createHotel(api);
  await save([ana, ben], { items: rooms(10) });
  const before = await tasksOn(TODAY);
  for (const task of before.slice(0, 3)) await api.complete(ana, task);
  api.clock.set("2027-01-06T16:00:00Z");
  await setDay(ana, TODAY, { away: true });

  const after = await tasksOn(TODAY);
  expect(after.map(({ who }) => who)).toEqual([...Array(3).fill("Ana"), ...Array(7).fill("Ben")]);
  expect(idsOf(after)).toEqual(idsOf(before));
});

test.each([
  ["singly", (maria, [id], change) => api.ok(maria, `PATCH /tasks/${id}`, change)],
  ["in a batch", (maria, ids, change) => api.ok(maria, "PATCH /tasks/batch", { ids, ...change })],
])("a task handed to a colleague %s does not go to the next on the list too", async (_, hand) => {
  const { maria, ana, ben, cleo, save, tasksOn, holdersOn, setDay, problems } =
    await createHotel(api);
  await save([ana, ben]);
  await hand(maria, idsOf(await tasksOn(TODAY)), { assigneeId: cleo.userId });
  await setDay(ana, TODAY, { away: true });
  expect(await holdersOn(TODAY)).toEqual(["Cleo"]);

  await setDay(ben, TODAY, { away: true });
  expect(await problems()).toEqual([]);
});

test("being marked away is taken back: the list returns, once", async () => {
  const { ana, ben, save, rooms, tasks, holdersOn, setDay, problems } = await createHotel(api);
  await save([ana, ben], { items: rooms(2) });
  const before = await tasks();
  await setDay(ana, TODAY, { away: true });
  await setDay(ana, TODAY, { usual: true });
  expect(await tasks()).toEqual(before);

  await setDay(ben, TODAY, { away: true });
  await setDay(ana, TODAY, { away: true });
  expect(await holdersOn(TODAY)).toEqual([]);
  await setDay(ana, TODAY, { usual: true });
  expect(await holdersOn(TODAY)).toEqual(["Ana", "Ana"]);
  expect(await problems()).toEqual([]);
});

test("the last person is removed: the dates are uncovered until one is restored", async () => {
  const { maria, ana, ben, save, tasks, problems } = await createHotel(api);
  const { id, name } = await save([ana, ben]);
  const setActive = ({ userId }, active) => api.ok(maria, `PATCH /team/${userId}`, { active });
  const holders = async () => (await tasks()).map(({ who }) => who);

  await setActive(ana, false);
  expect(await holders()).toEqual(Array(15).fill("Ben"));
  await setActive(ben, false);
  expect(await holders()).toEqual([]);
  expect(await problems()).toEqual(
    datesFrom(TODAY, 15).map((date) => ({
      routineId: id,
      name,
      date,
      kind: "uncovered",
      userId: null,
    })),
  );

  await setActive(ana, true);
  expect(await holders()).toEqual(Array(15).fill("Ana"));
  expect(await problems()).toEqual([]);
});

test("someone who leaves passes their routines on, and has them again on joining", async () => {
  const { maria, ana, ben, save, holdersOn } = await createHotel(api);
  await save([ana, ben]);
  await api.ok(ana, "POST /me/leave");
  expect(await holdersOn(TODAY)).toEqual(["Ben"]);
  expect((await api.ok(ben, `GET /days/${TODAY}`)).tasks[0].assignerName).toBe("Maria");

  await api.ok(ana, "POST /join", { code: (await api.ok(maria, "POST /invites")).code });
  expect(await holdersOn(TODAY)).toEqual(["Ana"]);
});

test("cover gives one date to someone who is not on the list, while they are not away", async () => {
  const { maria, ana, ben, cleo, save, holdersOn, setDay, problems } = await createHotel(api);
  const { id } = await save([ana], { repeat: { weekdays: [3] } });
  const cover = (date, { userId }) =>
    api.call(maria, `POST /routines/${id}/cover`, { date, assigneeId: userId });
  await setDay(ana, TODAY, { away: true });
  await setDay(cleo, TODAY, { shift: null });

  expect((await cover(TODAY, cleo)).body.nextDates[0].assigneeIds).toEqual([cleo.userId]);
  expect(await holdersOn(TODAY)).toEqual(["Cleo"]);
  expect(await holdersOn("2027-01-13")).toEqual(["Ana"]);
  expect(await problems()).toEqual([]);

  for (const [date, person] of [
    [TODAY, ana],
    ["2027-01-07", ben],
    ["2026-12-30", ben],
  ]) {
    expect(outcome(await cover(date, person))).toBe("400 invalid_request");
  }
  await setDay(cleo, TODAY, { away: true });
  expect(await problems()).toMatchObject([{ date: TODAY, kind: "uncovered" }]);
});

test("a member who is removed covers no more: the date goes back to the list", async () => {
  const { maria, ana, cleo, save, holdersOn } = await createHotel(api);
  const { id } = await save([ana]);
  const cover = { date: TODAY, assigneeId: cleo.userId };
  await api.ok(maria, `POST /routines/${id}/cover`, cover);

  await api.ok(maria, `PATCH /team/${cleo.userId}`, { active: false });

  expect(await holdersOn(TODAY)).toEqual(["Ana"]);
  expect(outcome(await api.call(maria, `POST /routines/${id}/cover`, cover))).toBe(
    "400 invalid_request",
  );
});

test("a rota change gives each person one push, however many routines it moves", async () => {
  const { ana, ben, save, rooms, setDay } = await createHotel(api);
  await setDay(ana, TODAY, { away: true });
  await save([ana, ben], { items: rooms(2) });
  await save([ana, ben]);
  await api.rows("delete from pushes");
  await setDay(ana, TODAY, { usual: true });

  expect(await api.rows("select cardinality(task_ids) as tasks from pushes")).toEqual([
    { tasks: 3 },
  ]);
});

test("if the tasks cannot be saved, neither is the rota or the routine", async () => {
  const { maria, ana, ben, save } = await createHotel(api);
  const { id } = await save([ana, ben]);
  const before = await api.dump();
  await api.rows(
    "alter table task_events add constraint broken check (kind <> 'edited') not valid",
  );
  const days = [{ userId: ana.userId, date: TODAY, away: true }];
  // Not `api.call`, which takes a 500 for a breach of the contract.
  const { call } = createApiHelpers(api.app.request, api.clock.now);
  const answers = [
    await call(maria, "PUT /rota", { days }),
    await call(maria, `PATCH /routines/${id}`, { assigneeIds: [ben.userId] }),
    await call(maria, `PATCH /team/${ana.userId}`, { active: false }),
  ];
  await api.rows("alter table task_events drop constraint broken");

  expect(answers.map(({ status }) => status)).toEqual([500, 500, 500]);
  expect(await api.dump()).toEqual(before);
});

test("rota changes, single edits and completions at the same moment double nothing", async () => {
  const { maria, ana, ben, save, rooms, tasksOn, setDay } = await createHotel(api);
  await save([ana, ben], { items: rooms(6) });
  const tasks = await tasksOn(TODAY);
  const answers = await Promise.all([
    setDay(ana, TODAY, { away: true }),
    ...tasks.slice(0, 3).map(({ id }) => api.call(maria, `DELETE /tasks/${id}`)),
    ...tasks.slice(3).map(({ id }) => api.call(ana, `POST /tasks/${id}/complete`, {})),
    setDay(ben, TODAY, { shift: { start: "08:00", end: "16:00" } }),
  ]);

  expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
  expect(idsOf(await tasksOn(TODAY)).sort()).toEqual(idsOf(tasks.slice(3)).sort());
});
