import { DAY_MS } from "@shiftpoints/rules";
import { describe, expect, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";
import { TODAY } from "../../routine/test/hotel";
import { answers, createKitchen, DOOR, FRIDGE, NEW_STEPS, STEPS } from "./kitchen";

const api = await suiteBackend();

const TOMORROW = "2027-01-07";
const ASKED = { steps: STEPS, notBefore: true, needsCheck: true };
const checks = (count) => Array.from({ length: count }, () => ({ kind: "check", label: "Bed" }));

describe("completing", () => {
  test("takes every answer, and a note with a bad reading, which earns the same", async () => {
    const { maria, ana, tap } = await createKitchen(api);
    const task = await api.assign(maria, ana, { steps: STEPS });
    const [reading, door] = answers();
    const before = await api.dump();

    for (const body of [
      {},
      { seen: { title: task.title } },
      { results: [door] },
      { results: [{ ...reading, value: null }, door] },
      { results: [{ stepId: "fridge", done: true }, door] },
      { results: [reading, { ...door, done: false }] },
      { results: answers(55), note: "  " },
    ]) {
      expect(outcome(await tap(ana, task, body))).toBe("422 proof_missing");
    }
    expect(await api.dump()).toEqual(before);

    const done = await api.complete(ana, task, { results: answers(0).reverse(), note: "Iced up" });
    expect(done.task).toMatchObject({ status: "completed", results: answers(0), points: 20 });
  });

  test("a task that asks only for the tap has none of the new fields, nor has its history", async () => {
    const { maria, ana, eventsOf } = await createKitchen(api);
    const { task } = await api.complete(ana, await api.assign(maria, ana, { steps: [] }));
    const sent = JSON.stringify([task, await eventsOf(task, "completed")]);
    expect(sent).not.toMatch(/steps|results|check|notBefore/i);
  });

  test("new steps are a rewriting, told by the steps that she saw or by her answers", async () => {
    const { maria, ana, tap, edit } = await createKitchen(api);
    const asked = [{ kind: "number", label: "Fridge" }, ...checks(2)];
    const task = await api.assign(maria, ana, { steps: asked });
    const results = task.steps.map(({ id }) => ({ stepId: id, value: 3.5, done: true }));
    expect((await edit(task, { steps: asked })).updatedAt).toBe(task.updatedAt);

    const { steps } = await edit(task, { steps: asked.slice(1) });
    for (const seen of [{ steps: task.steps }, { title: task.title }]) {
      const { status, body } = await tap(ana, task, { seen, results });
      expect([status, body.error]).toMatchObject([409, { reason: "rewritten", task: { steps } }]);
    }
    expect(outcome(await tap(ana, task, { seen: { steps }, results }))).toBe("200");
  });

  test("each old reading keeps its label and range, and the history shows the edits", async () => {
    const { maria, ana, edit, reopen, eventsOf } = await createKitchen(api);
    const task = await api.assign(maria, ana);
    await edit(task, ASKED);
    await api.complete(ana, task, { results: answers(40) });
    expect(await reopen(task)).toMatchObject({ steps: STEPS, results: [] });
    await edit(task, { steps: NEW_STEPS });
    await api.complete(ana, task, { results: answers(-18), note: "Too cold" });

    expect(await eventsOf(task, "completed", ana)).toMatchObject([
      { steps: STEPS, results: answers(40) },
      { steps: NEW_STEPS, results: [{ stepId: "fridge", value: -18 }] },
    ]);
    const turnedOn = { from: false, to: true };
    expect((await eventsOf(task, "edited")).map(({ changes }) => changes)).toEqual([
      { steps: { from: [], to: STEPS }, notBefore: turnedOn, needsCheck: turnedOn },
      { steps: { from: STEPS, to: NEW_STEPS } },
    ]);
  });
});

describe("what a task asks for", () => {
  test("is refused, field by field, where it makes no sense", async () => {
    const { maria, ana } = await api.team();
    for (const [steps, field] of [
      [checks(31), "steps"],
      [[DOOR, DOOR], "steps"],
      [[{ ...FRIDGE, min: 50 }], "steps.0.max"],
      [[FRIDGE, { ...DOOR, max: 1 }], "steps.1.kind"],
      [[{ ...DOOR, label: " " }], "steps.0.label"],
    ]) {
      const { body } = await api.call(maria, "POST /tasks", api.taskFor(maria, ana, { steps }));
      expect(Object.keys(body.error.fields)).toEqual([field]);
    }
  });

  test("stays through other edits, a miss left behind and a departure, until it is taken off", async () => {
    const { maria, ana, ben, cleo, edit, read } = await createKitchen(api);
    const task = await api.assign(maria, ana, ASKED);
    await edit(task, { title: "Fridges" });
    api.clock.advance(DAY_MS);
    await edit(task, { assigneeId: ben.userId });
    await api.ok(maria, `PATCH /team/${ben.userId}`, { active: false, handOnTo: cleo.userId });

    const { tasks } = await api.ok(ana, `GET /days/${TODAY}`);
    expect(tasks).toMatchObject([{ ...ASKED, status: "missed", results: [] }]);
    expect(await read(task, cleo)).toMatchObject(ASKED);
    const plain = await edit(task, { steps: null, notBefore: false, needsCheck: false });
    expect(plain).not.toHaveProperty("steps");
  });

  test("comes with a batch, and neither a copy nor a file that lacks it takes it away", async () => {
    const { maria, ana, read } = await createKitchen(api);
    const plain = api.taskFor(maria, ana);
    const { tasks } = await api.ok(maria, "POST /tasks/batch", { tasks: [{ ...plain, ...ASKED }] });

    const copied = await api.ok(maria, "POST /tasks/batch", { tasks: [plain], skipExisting: true });
    expect(copied).toMatchObject({ tasks: [], existing: [ASKED] });
    const file = await api.ok(maria, `GET /reports/tasks.csv?from=${TODAY}&to=${TODAY}`);
    expect(await api.ok(maria, "POST /tasks/import?save=true", file)).toMatchObject({ tasks: [] });
    expect(await read(tasks[0])).toMatchObject(ASKED);
  });

  test("returns with Undo, which also takes back a change from before there were steps", async () => {
    const { maria, ana, eventsOf } = await createKitchen(api);
    const [task, old] = [await api.assign(maria, ana, ASKED), await api.assign(maria, ana)];
    await api.ok(maria, "POST /tasks/batch/delete", { ids: [task.id] });
    await api.ok(maria, "PATCH /tasks/batch", { ids: [old.id], date: TOMORROW });
    await api.rows(`
      update task_events set details = jsonb_set(details, '{before}',
        (details -> 'before') - '{steps,notBefore,needsCheck,results,check,problemId}'::text[])
      where task_id = '${old.id}' and details ? 'before'`);

    const { tasks } = await api.ok(maria, "POST /tasks/batch/undo", { ids: [task.id, old.id] });
    expect(tasks).toMatchObject([ASKED, { date: TODAY }]);
    const [{ changes }] = await eventsOf(old, "restored");
    expect(changes).toEqual({ date: { from: TOMORROW, to: TODAY } });
  });
});

describe("a routine's steps", () => {
  test("start empty each day, and a change leaves done work and waiting changes alone", async () => {
    const { ana, save, change, rooms, tasksOn, read } = await createKitchen(api);
    const taskOn = async (date) => read((await tasksOn(date))[0]);
    const routine = await save([ana], { items: rooms(1, { ...ASKED, start: "09:00" }) });
    const [item] = routine.items;
    await api.complete(ana, await taskOn(TODAY), { results: answers() });
    const tomorrows = await taskOn(TOMORROW);
    expect([item, tomorrows]).toMatchObject([ASKED, { ...ASKED, results: [] }]);

    await change(routine, { items: [{ ...item, points: 99 }], applyFrom: "2027-01-10" });
    expect(await taskOn(TOMORROW)).toEqual(tomorrows);
    await change(routine, { itemChanges: [{ id: item.id, steps: NEW_STEPS, needsCheck: false }] });

    const changed = { steps: NEW_STEPS, notBefore: true, needsCheck: false };
    expect(await taskOn(TODAY)).toMatchObject({ ...ASKED, results: answers() });
    expect(await taskOn(TOMORROW)).toMatchObject({ ...changed, id: tomorrows.id, points: 10 });
    expect(await taskOn("2027-01-10")).toMatchObject({ ...changed, points: 99 });

    await change(routine, { itemChanges: [{ id: item.id, steps: [] }] });
    expect(await taskOn(TOMORROW)).toMatchObject({ steps: [], routineItemId: item.id });
  });

  test("outlast a save by an app of 1.1.0, and go only when they are named", async () => {
    const { ana, save, change, rooms, tasksOn, read } = await createKitchen(api);
    const routine = await save([ana], { items: rooms(1, ASKED) });
    const plain = { ...rooms(1)[0], id: routine.items[0].id, title: "Suite" };

    const { items } = await change(routine, { items: [plain, ...rooms(1, { start: "20:00" })] });
    expect(items.map(({ steps }) => steps)).toEqual([STEPS, undefined]);
    const suite = (await tasksOn(TOMORROW)).find(({ title }) => title === "Suite");
    expect(await read(suite)).toMatchObject(ASKED);

    for (const [emptied, kept] of [
      [{ steps: null }, ["notBefore", "needsCheck"]],
      [{ notBefore: false, needsCheck: false }, []],
    ]) {
      const [item] = (await change(routine, { items: [{ ...plain, ...emptied }] })).items;
      expect(Object.keys(ASKED).filter((field) => item[field])).toEqual(kept);
    }
  });

  test("wait with work that nobody has, and go with it to whoever takes it", async () => {
    const { ana, ben, save, rooms, setDay, waitingOn, edit } = await createKitchen(api);
    await setDay(ana, TOMORROW, { away: true });
    await save([ana], { items: rooms(1, ASKED) });
    const [waiting] = await waitingOn(TOMORROW);
    expect([waiting, await edit(waiting, { assigneeId: ben.userId })]).toMatchObject([
      ASKED,
      ASKED,
    ]);
  });

  test("the longest list with the most steps fits in a request, but is too much for two to do each day", async () => {
    const { maria, ana, ben, save, change, rooms } = await createKitchen(api);
    const steps = Array(30).fill({ ...FRIDGE, id: undefined, label: "x".repeat(120) });
    const routine = await save([ana], { items: rooms(200, { steps }), paused: true });
    expect((await change(routine, { items: routine.items })).items[199].steps).toHaveLength(30);

    const both = { mode: "each", assigneeIds: [ana.userId, ben.userId] };
    const { body } = await api.call(maria, `PATCH /routines/${routine.id}`, both);
    expect(body.error.fields.items).toMatch(/at most 10,?000 steps/);
  });
});

describe("not before its start", () => {
  const LATE_CHECK = { start: "22:00", notBefore: true };

  test("an earlier tap is refused whenever it arrives, and a clock that is ahead is no way round", async () => {
    const { maria, ana, tap, tickOffline } = await createKitchen(api);
    const task = await api.assign(maria, ana, LATE_CHECK);
    const send = tickOffline(ana, task);
    const ahead = await tap(ana, task, { completedAt: `${TODAY}T22:05:00Z` });
    expect([await tap(ana, task), ahead].map(outcome)).toEqual(Array(2).fill("422 task_not_due"));

    api.clock.set(`${TODAY}T22:00:00Z`);
    expect(outcome(await send())).toBe("422 task_not_due");
    const done = await api.complete(ana, task, { completedAt: "2020-01-01T00:00:00Z" });
    expect(done.task.completedAt).toBe(`${TODAY}T22:00:00.000Z`);
  });

  test("a night's 02:00 is the next morning's, and a reopening does not bring the wait back", async () => {
    const { maria, ana, tap, reopen } = await createKitchen(api);
    const task = await api.assign(maria, ana, { start: "02:00", overnight: true, notBefore: true });
    api.clock.set(`${TOMORROW}T01:59:59Z`);
    expect(outcome(await tap(ana, task))).toBe("422 task_not_due");
    api.clock.advance(1000);
    await api.complete(ana, task);

    api.clock.set("2027-01-08T01:00:00Z");
    await reopen(task);
    expect(outcome(await tap(ana, task))).toBe("200");
  });

  test("a tap that was in time counts after the company has moved west", async () => {
    const { maria, ana, tap, tickOffline } = await createKitchen(api);
    const done = await api.assign(maria, ana, LATE_CHECK);
    const undone = await api.assign(maria, ana, LATE_CHECK);
    api.clock.set(`${TODAY}T22:00:00Z`);
    const send = tickOffline(ana, done);
    await api.ok(maria, "PATCH /company", { timeZone: "America/New_York" });

    expect((await send()).body.task.completedAt).toBe(`${TODAY}T22:01:00.000Z`);
    expect(outcome(await tickOffline(ana, undone)())).toBe("422 task_not_due");
    api.clock.set(`${TOMORROW}T03:00:00Z`);
    expect(outcome(await tap(ana, undone))).toBe("200");
  });

  test("a tap leaves a claim only if the start had come as the task then stood", async () => {
    const { maria, ana, ben, edit, read, tickOffline } = await createKitchen(api);
    const [early, inTime] = [
      await api.assign(maria, ana, LATE_CHECK),
      await api.assign(maria, ana),
    ];
    const taps = [tickOffline(ana, early), tickOffline(ana, inTime)];
    await edit(early, { assigneeId: ben.userId, start: "08:00", notBefore: false });
    await edit(inTime, { assigneeId: ben.userId, ...LATE_CHECK });
    for (const send of taps) expect(outcome(await send())).toBe("409 task_changed");

    expect((await read(early)).flag).toBeNull();
    expect((await read(inTime)).flag).toMatchObject({ reason: "did_it", userId: ana.userId });
  });
});
