import { expect, test } from "vitest";

import { suiteBackend } from "../../../test/suiteBackend";
import { createHotel, datesFrom, TODAY } from "../../routine/test/hotel";

const api = await suiteBackend();
const DAY = { start: "09:00", end: "17:00" };
const NIGHT = { start: "22:00", end: "06:00" };

const stored = () =>
  Promise.all(
    ["tasks", "rota_days", "shift_patterns", "pushes", "task_events"].map((table) =>
      api.rows(`select * from ${table} stored order by stored::text`),
    ),
  );

test("a first shift next month leaves her routine tasks before it", async () => {
  const { maria, ana, ben, save, tasks, setDay } = await createHotel(api);
  await save([ana, ben], { mode: "each" });
  const before = await tasks();

  await setDay(ana, "2027-02-08", { shift: DAY });
  const shifts = [{ weekday: 1, ...DAY }];
  await api.ok(maria, "PUT /shifts", { userId: ben.userId, from: "2027-02-08", shifts });

  expect(before).toHaveLength(30);
  expect(await tasks()).toEqual(before);
});

test("a preview of first shifts says what her days off would move, and stores nothing", async () => {
  const { maria, ana, ben, save } = await createHotel(api);
  await save([ana, ben]);
  const before = await stored();

  const shifts = [{ weekday: 1, ...DAY }];
  const { moves } = await api.ok(maria, "PUT /shifts", {
    userId: ana.userId,
    from: "2027-01-18",
    shifts,
    preview: true,
  });

  expect(moves).toMatchObject([
    { taker: { displayName: "Ben" }, count: 2, from: "2027-01-19", to: "2027-01-20" },
  ]);
  expect(await stored()).toEqual(before);
});

test("a preview of two weeks' leave says what moves to whom, and what has nobody", async () => {
  const { maria, ana, ben, save, rooms } = await createHotel(api);
  await save([ana, ben]);
  await save([ana], { name: "Linen", items: rooms(2) });
  await api.complete(
    ana,
    (await api.ok(ana, `GET /days/${TODAY}`)).tasks.find(({ title }) => title === "Room 102"),
  );
  const before = await stored();

  const days = datesFrom(TODAY, 14).map((date) => ({ userId: ana.userId, date, away: true }));
  const { moves } = await api.ok(maria, "PUT /rota", { days, preview: true });

  expect(moves).toMatchObject([
    { routineName: "First floor", taker: { userId: ben.userId }, count: 14 },
    { routineName: "Linen", taker: null, count: 27, from: TODAY, to: "2027-01-19" },
  ]);
  expect(await stored()).toEqual(before);
});

test("when the porter calls in sick at 02:00, the rest of the night passes on", async () => {
  const { ana, ben, save, rooms, setDay, tasksOn, holdersOn } = await createHotel(api);
  for (const porter of [ana, ben]) await setDay(porter, TODAY, { shift: NIGHT });
  await save([ana, ben], { overnight: true, items: rooms(2, { start: "03:00" }) });
  const [done, open] = await tasksOn(TODAY);
  api.clock.set("2027-01-07T02:00:00Z");
  await api.complete(ana, done);

  await setDay(ana, TODAY, { away: true });
  expect(await tasksOn(TODAY)).toMatchObject([
    { id: done.id, who: "Ana", isDone: true },
    { id: open.id, who: "Ben" },
  ]);

  await setDay(ana, TODAY, { away: false });
  expect(await holdersOn(TODAY)).toEqual(["Ana", "Ana"]);
});
