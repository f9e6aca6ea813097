import { randomUUID } from "node:crypto";

import { LIMITS } from "@shiftpoints/contract";
import { expect, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";
import { createHotel, datesFrom, TODAY } from "./hotel";

const api = await suiteBackend();

test("a routine makes ordinary tasks through 14 days ahead, and sent again makes no more", async () => {
  const { maria, ana, save, tasks } = await createHotel(api);
  const id = randomUUID();
  const routine = await save([ana], { id });
  expect(await save([ana], { id })).toEqual(routine);

  expect((await tasks()).map(({ date }) => date)).toEqual(datesFrom(TODAY, 15));
  expect(routine.nextDates).toEqual(
    datesFrom(TODAY, 7).map((date) => ({ date, assigneeIds: [ana.userId] })),
  );
  expect(await api.ok(maria, "GET /routines")).toEqual({ routines: [routine] });
  const [task] = (await api.ok(ana, `GET /days/${TODAY}`)).tasks;
  expect(task).toMatchObject({
    title: "Room 101",
    assignerName: "Maria",
    routineId: id,
    routineItemId: routine.items[0].id,
  });
});

test("on the day that it is saved it skips what should have ended, also after a rota change", async () => {
  const { ana, ben, save, rooms, tasksOn, setDay } = await createHotel(api);
  const items = ["08:00", "08:45"].flatMap((start) => rooms(1, { start, title: start }));
  await save([ana, ben], { items });
  await setDay(ana, TODAY, { away: true });

  expect(await tasksOn(TODAY)).toMatchObject([{ who: "Ben", title: "08:45" }]);
  expect(await tasksOn("2027-01-07")).toHaveLength(2);
});

test("a night's routine makes tonight's morning tasks, and ending it spares a running night", async () => {
  const { maria, ana, save, rooms, tasks } = await createHotel(api);
  const { id } = await save([ana], { overnight: true, items: rooms(1, { start: "02:00" }) });
  const [tonight] = (await api.ok(ana, `GET /days/${TODAY}`)).tasks;
  expect(tonight).toMatchObject({ overnight: true, dueAt: "2027-01-07T12:00:00.000Z" });

  api.clock.set("2027-01-07T01:00:00Z");
  await api.ok(maria, `DELETE /routines/${id}`);
  expect(await tasks()).toMatchObject([{ id: tonight.id }]);
});

test("a deleted Tuesday stays deleted when the routine is renamed and edited", async () => {
  const { maria, ana, save, change, tasksOn } = await createHotel(api);
  const routine = await save([ana]);
  await api.ok(maria, `DELETE /tasks/${(await tasksOn("2027-01-12"))[0].id}`);
  await change(routine, { name: "Floor 1", items: [{ ...routine.items[0], title: "Suite" }] });

  expect(await tasksOn("2027-01-12")).toEqual([]);
  expect(await tasksOn("2027-01-13")).toMatchObject([{ title: "Suite" }]);
});

test("a weekday is added while today's task is completed offline: the completion lands", async () => {
  const { ana, save, change, tasks } = await createHotel(api);
  const routine = await save([ana], { repeat: { weekdays: [3] } });
  const [task] = await tasks();
  const tap = { completedAt: "2027-01-06T09:30:00.000Z", seen: { date: TODAY, title: "Room 101" } };
  api.clock.set("2027-01-06T10:00:00Z");
  await change(routine, { repeat: { weekdays: [3, 4] } });

  expect((await api.complete(ana, task, tap)).task.completedAt).toBe(tap.completedAt);
  expect(await tasks()).toHaveLength(5);
});

test("a change from a date leaves earlier ones as they were, also those made later", async () => {
  const { ana, ben, save, change, tasksOn, setDay } = await createHotel(api);
  const routine = await save([ana, ben]);
  const items = [{ ...routine.items[0], points: 50 }];
  const changed = await change(routine, { items, applyFrom: "2027-01-23" });
  expect(changed).toMatchObject({ items, appliesFrom: "2027-01-23" });

  api.clock.set("2027-01-10T09:00:00Z");
  await api.jobs.extendRoutines();
  await setDay(ana, "2027-01-22", { away: true });
  expect(await tasksOn("2027-01-22")).toMatchObject([{ who: "Ben", points: 10 }]);
  expect(await tasksOn("2027-01-23")).toMatchObject([{ who: "Ana", points: 50 }]);
});

test("pausing and ending take open tasks away, and leave what is protected", async () => {
  const { maria, ana, save, change, tasks, tasksOn, rooms } = await createHotel(api);
  const routine = await save([ana], { items: rooms(5) });
  const [done, flagged, edited, excused] = await tasksOn(TODAY);
  await api.complete(ana, done);
  await api.ok(ana, `POST /tasks/${flagged.id}/flag`, { reason: "no_access" });
  const afterEdit = await api.ok(maria, `PATCH /tasks/${edited.id}`, { points: 1 });
  expect(afterEdit).toMatchObject({ routineId: routine.id, routineItemId: null });
  await api.ok(maria, `POST /tasks/${excused.id}/excuse`, {});
  const kept = (await tasksOn(TODAY)).slice(0, 4);

  expect((await change(routine, { paused: true })).nextDates).toEqual([]);
  expect(await tasks()).toEqual(kept);
  await change(routine, { paused: false });
  expect(await tasks()).toHaveLength(5 * 15);

  await api.ok(maria, `DELETE /routines/${routine.id}`);
  expect(await tasks()).toEqual(kept);
  expect(await api.ok(maria, "GET /routines")).toEqual({ routines: [] });
});

test("the second of two managers is told, and overwrites nothing", async () => {
  const { maria, ana, save, change } = await createHotel(api);
  const { id, updatedAt: seenUpdatedAt } = await save([ana]);
  const first = await change({ id }, { name: "First", seenUpdatedAt });

  const second = await api.call(maria, `PATCH /routines/${id}`, { name: "Second", seenUpdatedAt });
  const ending = await api.call(maria, `DELETE /routines/${id}?seenUpdatedAt=${seenUpdatedAt}`);
  expect([second, ending].map(outcome)).toEqual(["409 routine_changed", "409 routine_changed"]);
  expect(await api.ok(maria, `GET /routines/${id}`)).toEqual(first);
});

test("one save gives each person one push", async () => {
  const { ana, ben, save, rooms } = await createHotel(api);
  await save([ana, ben], { mode: "each", items: rooms(3) });
  expect(await api.rows("select kind, cardinality(task_ids) as tasks from pushes")).toEqual([
    { kind: "newTask", tasks: 45 },
    { kind: "newTask", tasks: 45 },
  ]);
});

test("the preview names who would get each date, and stores nothing", async () => {
  const { maria, ana, ben, routineFor, setDay } = await createHotel(api);
  await setDay(ana, "2027-02-28", { away: true });
  const before = await api.dump();
  const draft = routineFor([ana, ben], { repeat: { monthDay: 30 }, until: "2027-03-01" });

  expect((await api.ok(maria, "POST /routines/preview", draft)).nextDates).toEqual([
    { date: "2027-01-30", assigneeIds: [ana.userId] },
    { date: "2027-02-28", assigneeIds: [ben.userId] },
  ]);
  const later = { ...draft, applyFrom: "2027-02-01" };
  expect((await api.ok(maria, "POST /routines/preview", later)).nextDates).toEqual([
    { date: "2027-02-28", assigneeIds: [ben.userId] },
  ]);
  expect(await api.dump()).toEqual(before);
});

test("a refusal names its field by its whole path, and stores nothing", async () => {
  const { maria, ana, ben, cleo, routineFor, rooms, save } = await createHotel(api);
  await api.ok(maria, `PATCH /team/${cleo.userId}`, { active: false });
  await save([ben], { items: rooms(150), repeat: { monthDay: 15 } });
  const six = [maria, ana, ben];
  while (six.length < 6) six.push(await api.hire(maria));
  const before = await api.dump();

  const cases = [
    ["items.1.title", [ana], { items: [...rooms(1), ...rooms(1, { title: " " })] }],
    ["items.1.typeId", [ana], { items: [...rooms(1), ...rooms(1, { typeId: randomUUID() })] }],
    ["items", [ana], { items: rooms(LIMITS.itemsPerRoutine + 1) }],
    ["items", six, { mode: "each", items: rooms(200), from: "2027-06-01" }],
    ["items", [ben], { items: rooms(51) }],
    ["assigneeIds.1", [ana, cleo], {}],
    ["assigneeIds.0", [{ userId: randomUUID() }], {}],
    ["assigneeIds", [ana, ana], {}],
    ["repeat.weekdays.1", [ana], { repeat: { weekdays: [1, 8] } }],
    ["repeat.everyWeeks", [ana], { repeat: { weekdays: [1], everyWeeks: 9 } }],
    ["repeat", [ana], { repeat: { weekdays: [1], monthDay: 3 } }],
    ["until", [ana], { until: "2027-01-05" }],
    ["from", [ana], { from: "2999-12-31" }],
  ];
  for (const [field, people, fields] of cases) {
    const { body } = await api.call(maria, "POST /routines", routineFor(people, fields));
    expect(Object.keys(body.error.fields), body.error.message).toEqual([field]);
  }
  expect(await api.dump()).toEqual(before);
});

test("a company's routines are limited", async () => {
  const { maria, ana, routineFor, save } = await createHotel(api);
  await save([ana], { paused: true });
  await api.rows(`
    insert into routines (id, company_id, name, versions, covers, saved_by, updated_at, made_through, extend_at)
    select gen_random_uuid(), company_id, name, versions, covers, saved_by, updated_at, made_through, extend_at
    from routines, generate_series(2, ${LIMITS.routinesPerCompany})`);

  const { body } = await api.call(maria, "POST /routines", routineFor([ana]));
  expect(body.error.message).toBe("A company can have at most 1000 routines");
});
