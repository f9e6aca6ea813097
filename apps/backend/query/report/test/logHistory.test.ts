import { translatorFor } from "@shiftpoints/i18n/server";
import { addDays, DAY_MS, HOUR_MS, MINUTE_MS, presentAt } from "@shiftpoints/rules";
import fc from "fast-check";
import { expect, test } from "vitest";

import { FRIDGE, NEW_STEPS } from "../../../feature/task/test/kitchen";
import { areaOf } from "../../../lib/area";
import { suiteBackend } from "../../../test/suiteBackend";
import { readLog } from "../log/readLog";
import { createLogKitchen, WEEK } from "./logKit";

const api = await suiteBackend();

const steps = [FRIDGE];
const reading = (value) => ({
  seen: { steps },
  results: [{ stepId: FRIDGE.id, value }],
  note: `Saw ${value}`,
});

const FATES = {
  "is left": async () => {},
  "is rewritten": ({ edit }, task) => edit(task, { title: "Other", steps: NEW_STEPS }),
  "loses its steps and type": ({ edit, maria }, task) =>
    edit(task, { steps: [], typeId: maria.taskTypes[1].id }),
  "goes to Ben next week": ({ edit, ben }, task) =>
    edit(task, { assigneeId: ben.userId, date: "2027-01-13" }),
  "is deleted": ({ maria }, task) => api.ok(maria, `DELETE /tasks/${task.id}`),
  "is deleted with others": ({ maria }, { id }) =>
    api.ok(maria, "POST /tasks/batch/delete", { ids: [id] }),
};
const CASES = Object.keys(FATES).flatMap((fate) =>
  ["after a reopening", "before the tap arrives"].map((when) => [fate, when]),
);

test.each(CASES)("a bad reading stays as it was taken when its task %s %s", async (fate, when) => {
  const kitchen = await createLogKitchen(api);
  const { maria, ana, reopen, rows, tickOffline } = kitchen;
  const task = await api.assign(maria, ana, { title: "Fridges", steps });
  const send = tickOffline(ana, task, reading(55));
  if (when === "after a reopening") await send().then(() => reopen(task));
  await FATES[fate](kitchen, task);
  await send();

  const found = await rows(`${WEEK}&withSteps=true&typeId=${task.typeId}`);
  expect(found.filter((row) => row.reading)).toMatchObject([
    {
      date: "2027-01-06",
      title: "Fridges",
      type: task.typeName,
      name: "Ana",
      "done at": "2027-01-06 09:01",
      step: "Fridge",
      reading: "55",
      highest: "41",
      answer: "Out of range",
      note: "Saw 55",
    },
  ]);
  expect(await rows(`${WEEK}&typeId=${maria.taskTypes[2].id}`)).toEqual([]);
});

test("refused work that is credited is one entry, with her time and her note", async () => {
  const { maria, ana, ben, edit, settle, rows, tickOffline } = await createLogKitchen(api);
  const task = await api.assign(maria, ana, { steps });
  const send = tickOffline(ana, task, reading(55));
  await edit(task, { assigneeId: ben.userId });
  await send();
  const hers = { name: "Ana", "done at": "2027-01-06 09:01", reading: "55", note: "Saw 55" };
  expect(await rows()).toMatchObject([
    { ...hers, status: "Recorded, not counted as done" },
    { name: "Ben", status: "Not done yet" },
  ]);

  await settle("credit", [task]);
  expect(await rows()).toMatchObject([{ ...hers, status: "Credited on the employee's word" }]);
});

test.each(["goes to Ben next week", "is deleted"])(
  "a check stays on its date when the task %s",
  async (fate) => {
    const kitchen = await createLogKitchen(api);
    const { maria, ana, settle, rows } = kitchen;
    const task = await api.assign(maria, ana, { steps, needsCheck: true });
    await api.complete(ana, task, reading(37));
    await settle("sendBack", [task], "Again");
    await FATES[fate](kitchen, task);
    api.clock.set("2027-01-13T09:00:00Z");

    expect(await rows(`${WEEK}&withSteps=true&typeId=${task.typeId}`)).toMatchObject([
      { name: "Ana", reading: "37", "sent back by": "Maria" },
    ]);
    const nextWeek = await rows("from=2027-01-11&to=2027-01-17");
    expect(nextWeek.map(({ name }) => name)).not.toContain("Ana");
  },
);

test("a night's work belongs to its night, and a bad reading at 02:00 to that morning too", async () => {
  const { maria, ana, rows } = await createLogKitchen(api);
  const assign = (start) => api.assign(maria, ana, { steps, start, overnight: true });
  const [good, bad] = [await assign("01:00"), await assign("02:00")];
  api.clock.advance(17 * HOUR_MS);
  await api.complete(ana, good, reading(37));
  await api.complete(ana, bad, reading(55));

  const warm = { date: "2027-01-07", start: "02:00", "done at": "2027-01-07 02:00", reading: "55" };
  expect(await rows("from=2027-01-06&to=2027-01-06")).toMatchObject([{ reading: "37" }, warm]);
  expect(await rows("from=2027-01-07&to=2027-01-07")).toMatchObject([warm]);
});

test("whatever happens to a task, each bad reading is in the log once, and it counts as the report does", async () => {
  const { maria, ana, ben, rows, today, tickOffline } = await createLogKitchen(api);
  const task = await api.assign(maria, ana, { steps, needsCheck: true });
  const [startOver, began] = [await api.snapshot(), api.clock.now()];
  const path = `/tasks/${task.id}`;
  const settle = (action) =>
    api.call(maria, "POST /tasks/settle", { action, tasks: [{ id: task.id }] });
  const changes = {
    reopen: () => api.call(maria, `POST ${path}/reopen`),
    sendBack: () => api.call(maria, `POST ${path}/check`, { passed: false, note: "Again" }),
    credit: () => settle("credit"),
    excuse: () => settle("excuse"),
    handOn: () => api.call(maria, `PATCH ${path}`, { assigneeId: ben.userId }),
    move: () => api.call(maria, `PATCH ${path}`, { date: addDays(today(), 1) }),
    rewrite: () => api.call(maria, `PATCH ${path}`, { steps: NEW_STEPS }),
    remove: () => api.call(maria, `DELETE ${path}`),
    nextDay: () => api.clock.advance(DAY_MS),
  };
  const turn = fc.record({
    tap: fc.constantFrom("none", "online", "offline"),
    change: fc.constantFrom(...Object.keys(changes)),
  });

  const property = fc.asyncProperty(
    fc.array(turn, { minLength: 3, maxLength: 6 }),
    async (turns) => {
      await startOver();
      api.clock.set(began);
      const taken = [];
      for (const [n, { tap, change }] of turns.entries()) {
        const send = tickOffline(ana, task, reading(50 + n));
        if (tap === "online") await send();
        await changes[change]();
        api.clock.advance(MINUTE_MS);
        if (tap === "offline") await send();
        if (tap !== "none") taken.push(`Ana ${50 + n} Saw ${50 + n}`);
      }

      const month = "from=2027-01-01&to=2027-01-31";
      const logged = await rows(month);
      const bad = logged.filter(({ answer }) => answer === "Out of range");
      expect(bad.map((row) => `${row.name} ${row.reading} ${row.note}`)).toEqual(taken);
      const count = (words) => logged.filter(({ status }) => words.test(status)).length;
      expect((await api.ok(maria, `GET /reports/team?${month}`)).total).toMatchObject({
        completed: count(/^(Done$|Credited)/),
        missed: count(/^Missed/),
        open: count(/yet$/),
      });
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 25 });
});

test("tasks that change hands between the pages of a log are each in it once", async () => {
  const { maria, ana, ben, today } = await createLogKitchen(api);
  const titles = Array.from({ length: 150 }, (_, n) => `Room ${100 + n}`);
  const { tasks } = await api.ok(maria, "POST /tasks/batch", {
    tasks: titles.map((title) => api.taskFor(maria, ana, { title })),
  });
  const extent = {
    area: areaOf({ companyId: maria.company.id, role: "manager" }),
    groups: { byId: new Map() },
    from: today(),
    to: today(),
  };
  const present = presentAt(api.clock.now(), "UTC");
  const { pages } = await readLog(api.database, extent, present, translatorFor("en"));

  const lines = [];
  for await (const page of pages) {
    lines.push(...page);
    const ids = tasks.map(({ id }) => id);
    await api.ok(maria, "PATCH /tasks/batch", { ids, assigneeId: ben.userId });
  }
  expect(lines.map(({ title }) => title)).toEqual(titles);
  expect([lines[0].name, lines.at(-1).name]).toEqual(["Ana", "Ben"]);
});

test.each([37, 55])(
  "a second person's reading of %i at a shared task is there once",
  async (value) => {
    const { ana, ben, save, rooms, rows, tickOffline } = await createLogKitchen(api);
    await save([ana, ben], { mode: "anyone", items: rooms(1, { steps }) });
    const [task] = (await api.ok(ana, "GET /shared-tasks")).tasks;
    const sendHis = tickOffline(ben, task, reading(value));
    await api.complete(ana, task, reading(36));
    await sendHis();
    expect((await rows()).map((row) => Object.values(row))).toEqual([
      expect.arrayContaining(["Ben", `${value}`, "Recorded, not counted as done"]),
      expect.arrayContaining(["Ana", "36", "Done"]),
    ]);
  },
);
