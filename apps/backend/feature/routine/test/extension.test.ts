import { DAY_MS } from "@shiftpoints/rules";
import { expect, test, vi } from "vitest";

import { suiteBackend } from "../../../test/suiteBackend";
import { createTestBackend } from "../../../test/testBackend";
import { createHotel, datesFrom, TODAY } from "./hotel";

const api = await suiteBackend();
const datesOf = (tasks) => tasks.map(({ date }) => date);

test("daily at 06:45 over a clock change is 06:45 every day, one task a date", async () => {
  api.clock.set("2027-03-20T05:00:00Z");
  const { ana, save, rooms, tasks } = await createHotel(api, { timeZone: "Europe/Berlin" });
  await save([ana], { items: rooms(1, { start: "06:45" }) });
  for (let halfDays = 0; halfDays < 20; halfDays++) {
    api.clock.advance(DAY_MS / 2);
    await api.jobs.extendRoutines();
  }

  const made = (await tasks()).map(({ date, start }) => [date, start]);
  expect(made).toEqual(datesFrom("2027-03-20", 25).map((date) => [date, "06:45"]));
});

test("two backends extend the same routine at once: one task, and no push", async () => {
  const { ana, save, tasks } = await createHotel(api);
  await save([ana]);
  await api.rows("delete from pushes");
  api.clock.advance(DAY_MS);
  const other = await createTestBackend({ database: api.database, now: api.clock.now() });
  await Promise.all([api.jobs.extendRoutines(), other.jobs.extendRoutines()]);

  expect(datesOf(await tasks())).toEqual(datesFrom(TODAY, 16));
  expect(await api.rows("select from pushes")).toEqual([]);
  expect([...api.logs, ...other.logs]).toEqual([]);
});

test("after 20 days off, old tasks stay, no past date gets any, and today's exist once", async () => {
  const { ana, save, rooms, tasks } = await createHotel(api);
  await save([ana], { items: rooms(30) });
  const before = await tasks();
  api.clock.set("2027-01-26T18:00:00Z");
  await api.jobs.extendRoutines();
  await api.jobs.extendRoutines();

  const after = await tasks();
  expect(after.slice(0, before.length)).toEqual(before);
  expect(datesOf(after.slice(before.length))).toEqual(
    datesFrom("2027-01-26", 15).flatMap((date) => Array(30).fill(date)),
  );
});

test("a day with no room is shown, the others go on, and cover settles it", async () => {
  const { maria, ana, ben, cleo, save, rooms, holdersOn, problems } = await createHotel(api);
  const date = "2027-01-21";
  const { id } = await save([ana], { items: rooms(2) });
  await save([ben]);
  for (let n = 0; n < 199; n++) await api.assign(maria, ana, { date });
  api.clock.advance(2 * DAY_MS);
  await api.jobs.extendRoutines();

  expect(await problems()).toMatchObject([
    { routineId: id, date, kind: "overfull", userId: ana.userId },
  ]);
  expect((await holdersOn(date)).slice(199)).toEqual(["Ben"]);
  expect(await holdersOn("2027-01-22")).toEqual(["Ana", "Ana", "Ben"]);

  const cover = ({ userId }) =>
    api.call(maria, `POST /routines/${id}/cover`, { date, assigneeId: userId });
  expect((await cover(ana)).body.error.fields).toEqual({
    assigneeId: "Ana would have more than 200 tasks on 2027-01-21",
  });
  await cover(cleo);
  expect((await holdersOn(date)).slice(199)).toEqual(["Ben", "Cleo", "Cleo"]);
  expect(await problems()).toEqual([]);
});

test("with nothing due it opens no transaction", async () => {
  const { ana, save } = await createHotel(api);
  await save([ana]);
  const transaction = vi.spyOn(api.database, "transaction");
  api.clock.set("2027-01-06T23:59:59Z");
  await api.jobs.extendRoutines();
  expect(transaction).not.toHaveBeenCalled();

  api.clock.advance(1000);
  await api.jobs.extendRoutines();
  expect(transaction).toHaveBeenCalledOnce();
  transaction.mockRestore();
});

test("a routine's problem is cleared two days after its date", async () => {
  const { ana, save } = await createHotel(api);
  await save([ana]);
  await api.rows(`
    insert into routine_problems (routine_id, date, kind)
    select id, unnest('{2027-01-07,2027-01-09}'::date[]), 'overfull' from routines`);

  api.clock.advance(4 * DAY_MS);
  await api.nightlyJobs.deletePastRoutineDates();

  expect(datesOf(await api.rows("select date::text from routine_problems"))).toEqual([
    "2027-01-09",
  ]);
});
