import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";

import fc from "fast-check";
import { beforeEach, expect, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";
import { datesFrom, TODAY } from "../../routine/test/hotel";
import { away, createSitePlans, weekOf } from "../../routine/test/sitePlans";

const api = await suiteBackend();
const sites = await createSitePlans(api);
const restore = await api.snapshot();
beforeEach(restore);

const { maria, nora, ana, ben, carl, dora, north, south } = sites;
const { save, items, tasksOn, holdersOn } = sites;
const TOMORROW = "2027-01-07";
const IN_JUNE = "2027-06-01";
const OWN_WORK = "403 own_work";
const setDays = async (body) => outcome(await api.call(nora, "PUT /rota", body));
const setShifts = async ({ userId }, shifts, from?) =>
  outcome(await api.call(nora, "PUT /shifts", { userId, shifts, from }));

test("a lead sets her people's shifts, but neither her own nor anyone else's", async () => {
  const before = await api.dump();
  const answersFor = async ({ userId }) => [
    (await api.call(nora, "PUT /shifts", { userId, shifts: [] })).body,
    (
      await api.call(nora, "PUT /rota", {
        days: [ana, { userId }].flatMap((one) => away(one, TODAY).days),
      })
    ).body,
  ];
  const unknown = await answersFor({ userId: randomUUID() });
  expect(unknown.map(({ error }) => error.code)).toEqual(["not_found", "not_found"]);
  expect(await answersFor(carl)).toEqual(unknown);
  expect((await answersFor(nora)).map(({ error }) => error.code)).toEqual(["own_work", "own_work"]);
  expect(await api.dump()).toEqual(before);

  expect(await setShifts(ana, weekOf("08:00", "16:00"))).toBe("200");
});

test("the other site's routines follow her change, and she is told nothing of them", async () => {
  const hers = await save([dora, ben], { groupId: north.id });
  const ofHerPeople = await save([dora, ana], { name: "Windows" });
  await save([dora, carl], { groupId: south.id });
  await save([dora, carl]);

  const preview = { ...away(dora, TOMORROW), preview: true };
  const { moves } = await api.ok(nora, "PUT /rota", preview);
  expect(moves.map(({ routineId }) => routineId)).toEqual([hers.id, ofHerPeople.id]);
  expect((await api.ok(maria, "PUT /rota", preview)).moves).toHaveLength(4);

  expect(await api.ok(nora, "PUT /rota", away(dora, TOMORROW))).toEqual({ changed: 1 });
  expect(await holdersOn(TOMORROW)).toEqual(["Ana", "Ben", "Carl", "Carl"]);
});

test.each([TODAY, IN_JUNE])(
  "an absence on %s is refused only if it moves her work",
  async (date) => {
    await save([ana, ben, nora]);
    await save(north, { mode: "each" });
    expect(await setDays(away(ana, date))).toBe("200");

    const before = await api.dump();
    expect(await setDays(away(ben, date))).toBe(OWN_WORK);
    expect(await setDays({ ...away(ben, date), preview: true })).toBe(OWN_WORK);
    expect(await api.dump()).toEqual(before);

    await api.ok(maria, "PUT /rota", away(ben, date));
    expect(await setDays(away(ana, date, false))).toBe(OWN_WORK);
    expect(await setDays(away(dora, date))).toBe("200");
  },
);

test("work that is done or given away, or that would come after her shift, does not move to her", async () => {
  await api.ok(maria, "PUT /shifts", { userId: nora.userId, shifts: weekOf("06:00", "13:00") });
  await save([ana, nora]);
  await api.complete(ana, (await tasksOn(TODAY))[0]);
  await api.ok(maria, `PATCH /tasks/${(await tasksOn(TOMORROW))[0].id}`, {
    assigneeId: ben.userId,
  });
  expect(await setDays(away(ana, TODAY))).toBe("200");
  expect(await setDays(away(ana, TOMORROW))).toBe("200");

  expect(await setDays(away(ana, "2027-01-08"))).toBe(OWN_WORK);
  api.clock.set("2027-01-08T13:30:00Z");
  expect(await setDays(away(ana, "2027-01-08"))).toBe("200");
  expect(await holdersOn("2027-01-08")).toEqual([]);
});

test("at 02:00 she cannot pass the running night to herself", async () => {
  await save([ana, nora], { overnight: true, until: TODAY, items: items(1, { start: "03:00" }) });
  api.clock.set(`${TOMORROW}T02:00:00Z`);
  expect(await setDays(away(ana, TODAY))).toBe(OWN_WORK);
});

test("she cannot end her own cover by taking a colleague's absence back", async () => {
  const { id } = await save([ana, ben], { mode: "each" });
  await api.ok(maria, "PUT /rota", away(ana, IN_JUNE));
  await api.ok(maria, `POST /routines/${id}/cover`, { date: IN_JUNE, assigneeId: nora.userId });
  expect(await setDays(away(ana, IN_JUNE, false))).toBe(OWN_WORK);
  expect(await setDays(away(ben, IN_JUNE))).toBe("200");
});

test("weekly shifts are judged on every date that they will ever reach", async () => {
  // The 13th is first a Sunday in June.
  await save([ana, nora], { repeat: { monthDay: 13 } });
  expect(await setShifts(ana, weekOf("08:00", "16:00", [1, 2, 3, 4, 5, 6]))).toBe(OWN_WORK);
  expect(await setShifts(ana, weekOf("06:00", "12:00"), "2028-12-01")).toBe(OWN_WORK);
  // A first shift makes all her other days off.
  const shift = { start: "08:00", end: "16:00" };
  expect(await setDays({ days: [{ userId: ana.userId, date: IN_JUNE, shift }] })).toBe(OWN_WORK);
  expect(await setShifts(ana, weekOf("08:00", "16:00"))).toBe("200");

  await save([ben, dora, nora], { groupId: north.id });
  expect(await setShifts(ben, weekOf("08:00", "16:00", [1, 2]))).toBe("200");
  await api.ok(maria, "PUT /rota", away(dora, IN_JUNE));
  expect(await setShifts(ben, weekOf("08:00", "16:00", [1]))).toBe(OWN_WORK);
});

test("a change that is too large to judge is left to a manager", async () => {
  await save([ana, ben, nora], { from: IN_JUNE, items: items(100) });
  const days = datesFrom(IN_JUNE, 100).flatMap((date) => away(ana, date).days);
  const { body } = await api.call(nora, "PUT /rota", { days });
  expect(body.error).toMatchObject({ code: "own_work", message: expect.stringContaining("may") });
  expect(await setDays({ days: days.slice(0, 14) })).toBe("200");
});

test("she is refused exactly when the same change by a manager alters her tasks", async () => {
  const duty = fc.constantFrom(
    { away: true },
    { shift: null },
    { shift: { start: "06:00", end: "12:00" } },
    { shift: { start: "12:00", end: "20:00" } },
  );
  const people = [nora, ana, ben, dora];
  const story = fc.record({
    order: fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
    duties: fc.array(duty, { minLength: 4, maxLength: 4 }),
    changes: fc.array(duty, { minLength: 1, maxLength: 2 }),
  });
  const daysOf = (some, duties) => ({
    days: duties.map((fields, at) => ({ userId: some[at].userId, date: TOMORROW, ...fields })),
  });
  const herTasks = async () => (await tasksOn(TOMORROW)).filter(({ who }) => who === "Nora");
  const list = ["07:00", "15:00"].flatMap((start) => items(1, { start, title: start }));
  const answers = new Set();

  await fc.assert(
    fc.asyncProperty(story, async ({ order, duties, changes }) => {
      await restore();
      await api.ok(maria, "PUT /rota", daysOf(people, duties));
      const listed = order.map((at) => people[at]);
      await save(listed, { from: TOMORROW, until: TOMORROW, items: list });
      const before = await herTasks();

      const change = daysOf([ana, ben], changes);
      const answer = await setDays(change);
      await api.ok(maria, "PUT /rota", change);
      expect(answer).toBe(isDeepStrictEqual(await herTasks(), before) ? "200" : OWN_WORK);
      answers.add(answer);
    }),
    { seed: 27, numRuns: 30, endOnFailure: true },
  );
  expect(answers).toEqual(new Set(["200", OWN_WORK]));
}, 60_000);
