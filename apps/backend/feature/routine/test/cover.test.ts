import { expect, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";
import { createHotel, datesFrom, TODAY } from "./hotel";

const api = await suiteBackend();
const TOMORROW = "2027-01-07";
const LEAVE = datesFrom("2027-01-11", 14);

async function openHotel() {
  const hotel = await createHotel(api);
  const { maria } = hotel;
  return {
    ...hotel,
    cover: ({ id }, { userId }, fields = {}) =>
      api.ok(maria, `POST /routines/${id}/cover`, { date: TODAY, assigneeId: userId, ...fields }),
    setAway: ({ userId }, dates, away = true) =>
      api.ok(maria, "PUT /rota", { days: dates.map((date) => ({ userId, date, away })) }),
    setWeek: ({ userId }, start, end, weekdays = [1, 2, 3, 4, 5, 6, 7]) =>
      api.ok(maria, "PUT /shifts", {
        userId,
        shifts: weekdays.map((weekday) => ({ weekday, start, end })),
      }),
  };
}

const dayOf = async (person, date = TODAY) => (await api.ok(person, `GET /days/${date}`)).tasks;
const idsOf = async (person, date = TODAY) => (await dayOf(person, date)).map(({ id }) => id);
const countsOf = (people, date = TODAY) =>
  Promise.all(people.map(async (person) => (await dayOf(person, date)).length));

test("one cover takes all the dates of a leave, also those whose tasks are made later", async () => {
  const { maria, ana, ben, save, cover, setAway, problems } = await openHotel();
  const routine = await save([ana]);
  await setAway(ana, LEAVE);
  const leaves = async () =>
    (await api.ok(maria, `GET /routines/${routine.id}/leaves?date=${LEAVE[0]}`)).leaves;
  expect(await leaves()).toEqual([{ userId: ana.userId, until: "2027-01-24" }]);

  const forUserId = ana.userId;
  const { covers } = await cover(routine, ben, { date: LEAVE[0], until: "2027-01-24", forUserId });
  expect(covers).toEqual(LEAVE.map((date) => ({ date, assigneeId: ben.userId, forUserId })));
  expect([await problems(), await leaves()]).toEqual([[], []]);

  api.clock.set("2027-01-12T09:00:00Z");
  await api.jobs.extendRoutines();
  expect(await countsOf([ana, ben], "2027-01-24")).toEqual([0, 1]);
  expect(await countsOf([ana, ben], "2027-01-25")).toEqual([1, 0]);
});

test("a long cover leaves out his days off or away, and the days that she never works", async () => {
  const { ana, ben, save, cover, setAway, setWeek } = await openHotel();
  await setWeek(ana, "09:00", "17:00", [1, 2, 3, 4, 5]);
  await setWeek(ben, "09:00", "17:00", [1, 2, 4, 5, 6, 7]);
  const routine = await save([ana]);
  await setAway(ana, LEAVE);
  await setAway(ben, ["2027-01-14"]);

  const week = { date: "2027-01-11", until: "2027-01-17", forUserId: ana.userId };
  const { covers } = await cover(routine, ben, week);
  expect(covers.map(({ date }) => date)).toEqual(["2027-01-11", "2027-01-12", "2027-01-15"]);
});

test.for([
  ["first", true],
  ["first", false],
  ["each", true],
  ["each", false],
])("she is back early, and the open tasks return (%s, named: %s)", async ([mode, isNamed]) => {
  const { maria, ana, ben, save, rooms, cover, setAway } = await openHotel();
  const routine = await save([ana], { mode, items: rooms(2) });
  const [done, open] = await dayOf(ana);
  await setAway(ana, [TODAY, TOMORROW]);
  await cover(routine, ben, { until: TOMORROW, forUserId: isNamed ? ana.userId : undefined });
  await api.complete(ben, done);

  await setAway(ana, [TODAY, TOMORROW], false);
  expect([await idsOf(ana), await idsOf(ben)]).toEqual([[open.id], [done.id]]);
  expect(await countsOf([ana, ben], TOMORROW)).toEqual([2, 0]);
  expect((await api.ok(maria, `GET /routines/${routine.id}`)).covers).toEqual([]);
});

test("cover is taken back for one date or several, and twice does no harm", async () => {
  const { maria, ana, ben, save, cover, setAway, problems } = await openHotel();
  const routine = await save([ana]);
  const dates = datesFrom(TODAY, 3);
  await setAway(ana, dates);
  await cover(routine, ben, { until: dates[2] });
  const takeBack = async (query) =>
    outcome(await api.call(maria, `DELETE /routines/${routine.id}/cover?${query}`));
  const uncovered = async () => (await problems()).map(({ date }) => date);

  expect(await takeBack(`date=${TOMORROW}`)).toBe("204");
  expect(await uncovered()).toEqual([TOMORROW]);
  expect(await takeBack(`date=${TODAY}&until=${dates[2]}`)).toBe("204");
  expect([await uncovered(), await dayOf(ben)]).toEqual([dates, []]);
  expect(await takeBack("date=2027-01-05")).toBe("400 invalid_request");
});

test("covering one date of an 'each' routine leaves the others' lists alone", async () => {
  const { maria, ana, ben, cleo, save, cover, setAway } = await openHotel();
  const routine = await save([ben, ana], { mode: "each" });
  const before = [await idsOf(ana), await idsOf(ben)];
  await setAway(ana, [TODAY]);
  await cover(routine, cleo);
  expect([await idsOf(cleo), await idsOf(ben)]).toEqual(before);

  await setAway(ben, [TODAY]);
  await cover(routine, maria, { forUserId: ben.userId });
  expect([await idsOf(cleo), await idsOf(maria)]).toEqual(before);
  await api.ok(maria, `DELETE /routines/${routine.id}/cover?date=${TODAY}&forUserId=${ben.userId}`);
  expect(await countsOf([cleo, maria])).toEqual([1, 0]);

  // With nobody missing, the cover joins them.
  await cover(routine, cleo, { date: TOMORROW });
  expect(await countsOf([ana, ben, cleo], TOMORROW)).toEqual([1, 1, 1]);
});

test("a cover that 1.1.0 stored has the date's only list, and does not yield", async () => {
  const { ana, ben, cleo, save, setAway } = await openHotel();
  await save([ana, ben], { mode: "each" });
  const date = "2027-01-21";
  await api.rows(`update routines set covers = '[{"date":"${date}","userId":"${cleo.userId}"}]'`);
  api.clock.set("2027-01-07T09:00:00Z");
  await api.jobs.extendRoutines();
  for (const away of [true, false]) await setAway(ana, [date], away);
  expect(await countsOf([ana, ben, cleo], date)).toEqual([0, 0, 1]);
});

test("a refused cover names its field, and stores nothing", async () => {
  const { maria, ana, ben, cleo, save } = await openHotel();
  const { id } = await save([ana]);
  const before = await api.dump();
  for (const fields of [
    { until: "2027-01-05" },
    { until: "2028-02-01" },
    { forUserId: cleo.userId },
  ]) {
    const request = { date: TODAY, assigneeId: ben.userId, ...fields };
    const { body } = await api.call(maria, `POST /routines/${id}/cover`, request);
    expect(Object.keys(body.error.fields)).toEqual(Object.keys(fields));
  }
  expect(await api.dump()).toEqual(before);
});

test("a 22:30 task goes to someone who is there, and stays when the day's list is covered", async () => {
  const { ana, ben, cleo, save, rooms, cover, setAway, setWeek } = await openHotel();
  await setWeek(ana, "09:00", "17:00");
  await setWeek(ben, "15:00", "23:00");
  const items = ["16:00", "22:30", "23:15"].flatMap((start) => rooms(1, { start }));
  const routine = await save([ana, ben], { items });
  const startsOf = async (person) => (await dayOf(person)).map(({ start }) => start);
  expect([await startsOf(ana), await startsOf(ben)]).toEqual([["16:00", "23:15"], ["22:30"]]);
  expect(routine.nextDates[0].assigneeIds).toEqual([ana.userId, ben.userId]);

  await setAway(ana, [TODAY]);
  await cover(routine, cleo, { forUserId: ana.userId });
  expect([await startsOf(cleo), await startsOf(ben)]).toEqual([["16:00", "23:15"], ["22:30"]]);
});

test("an edit from this day on does not bring next week's change forward", async () => {
  const { maria, ana, save, change, rooms } = await openHotel();
  const routine = await save([ana]);
  const [item] = routine.items;
  const items = [{ ...item, points: 50 }, ...rooms(1, { title: "Attic", start: "15:00" })];
  const waiting = await change(routine, { items, applyFrom: "2027-01-13" });
  await change(routine, { itemChanges: [{ id: item.id, title: "Suite" }], applyFrom: TOMORROW });

  expect(await dayOf(ana)).toMatchObject([{ title: "Room 101", points: 10 }]);
  expect(await dayOf(ana, TOMORROW)).toMatchObject([{ title: "Suite", points: 10 }]);
  expect(await dayOf(ana, "2027-01-13")).toMatchObject([
    { title: "Suite", points: 50 },
    { title: "Attic" },
  ]);
  const itemChanges = [{ id: waiting.items[1].id, points: 1 }];
  const notThereYet = await api.call(maria, `PATCH /routines/${routine.id}`, { itemChanges });
  expect(outcome(notThereYet)).toBe("409 routine_changed");
});

test("last night can be edited and covered until noon, but only by naming its date", async () => {
  const { maria, ana, ben, save, change, rooms, cover } = await openHotel();
  const routine = await save([ana], { overnight: true, items: rooms(1, { start: "04:00" }) });
  const [{ id }] = await dayOf(ana);
  const edit = (fields, applyFrom?) =>
    change(routine, { itemChanges: [{ id: routine.items[0].id, ...fields }], applyFrom });

  api.clock.set("2027-01-07T02:00:00Z");
  await edit({ points: 20 });
  await edit({ title: "Doors" }, TODAY);
  expect(await dayOf(ana, TOMORROW)).toMatchObject([{ title: "Doors", points: 20 }]);
  await cover(routine, ben);
  expect(await dayOf(ben)).toMatchObject([{ id, title: "Doors", points: 10 }]);
  await api.ok(maria, `DELETE /routines/${routine.id}/cover?date=${TODAY}`);

  api.clock.set("2027-01-07T12:00:00Z");
  await edit({ title: "Windows" }, TODAY);
  const late = { date: TODAY, assigneeId: ben.userId };
  expect((await api.call(maria, `POST /routines/${routine.id}/cover`, late)).status).toBe(400);
  expect(await dayOf(ana)).toMatchObject([{ id, title: "Doors" }]);
});

test("a night's routine that is begun at 02:00 from yesterday makes the rest of that night", async () => {
  const { ana, save, rooms } = await openHotel();
  api.clock.set("2027-01-07T02:00:00Z");
  const items = ["23:00", "04:00"].flatMap((start) => rooms(1, { start }));
  await save([ana], { overnight: true, from: TODAY, items });
  expect(await dayOf(ana)).toMatchObject([{ start: "04:00" }]);
});

test("today is not a next date if it makes nothing, but is while its task is merely late", async () => {
  const { maria, ana, save, rooms, routineFor } = await openHotel();
  const preview = async (draft) => (await api.ok(maria, "POST /routines/preview", draft)).nextDates;
  const items = rooms(1, { start: "06:00" });
  const { nextDates } = await save([ana], { items });
  expect(nextDates.map(({ date }) => date)).toEqual(datesFrom(TOMORROW, 7));
  expect(await preview(routineFor([ana], { items }))).toEqual(nextDates);

  const running = await save([ana]);
  api.clock.set(`${TODAY}T18:00:00Z`);
  expect((await preview(running))[0].date).toBe(TODAY);
});

test("today names nobody if its task waits, since she had gone home", async () => {
  const { ana, save, rooms, setWeek } = await openHotel();
  await setWeek(ana, "09:00", "17:00");
  api.clock.set(`${TODAY}T18:00:00Z`);
  const { nextDates } = await save([ana], { items: rooms(1, { start: "22:30" }) });
  expect(await dayOf(ana)).toEqual([]);
  expect(nextDates[0]).toEqual({ date: TODAY, assigneeIds: [] });
});

test("an each routine names who is away until her list is covered, and Today stays quiet", async () => {
  const { maria, ana, ben, cleo, save, cover, setAway, setWeek, problems } = await openHotel();
  await setWeek(ana, "09:00", "17:00", [1, 2, 3, 4, 5]);
  const routine = await save([ana, ben], { mode: "each" });
  const passesOn = await save([ana, maria], { mode: "first" });
  const absencesOf = async ({ id }) => (await api.ok(maria, `GET /routines/${id}`)).absences;
  expect(await absencesOf(routine)).toEqual([]);

  const [friday, saturday] = ["2027-01-08", "2027-01-09"];
  await setAway(ana, [TOMORROW, friday, saturday]);
  expect(await absencesOf(routine)).toEqual([{ userId: ana.userId, dates: [TOMORROW, friday] }]);
  expect([await absencesOf(passesOn), await problems()]).toEqual([[], []]);

  await cover(routine, cleo, { date: friday, forUserId: ana.userId });
  expect(await countsOf([ana, ben, cleo], friday)).toEqual([0, 1, 1]);
  expect(await absencesOf(routine)).toEqual([{ userId: ana.userId, dates: [TOMORROW] }]);

  await setAway(ana, [TOMORROW], false);
  await setAway(cleo, [friday]);
  expect(await absencesOf(routine)).toEqual([{ userId: ana.userId, dates: [friday] }]);
});
