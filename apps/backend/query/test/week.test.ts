import { addDays, DAY_MS, MINUTE_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { suiteBackend } from "../../test/suiteBackend";

const api = await suiteBackend();

test.each([
  ["Pacific/Kiritimati", "2027-01-11"],
  ["UTC", "2027-01-04"],
])("on Sunday at noon UTC, this week in %s starts on %s", async (timeZone, start) => {
  const maria = await api.createCompany({ timeZone });
  api.clock.set("2027-01-10T12:00:00Z");

  expect((await api.ok(maria, "GET /week")).start).toBe(start);
});

test("any date gives the week that holds it, across a year's end", async () => {
  const { start, days } = await api.ok(await api.createCompany(), "GET /week?start=2027-01-03");

  expect([start, days[0].date, days[6].date]).toEqual(["2026-12-28", "2026-12-28", "2027-01-03"]);
});

test("a week's days are its Days, with tasks by start and then in the order given", async () => {
  const { maria, ana } = await api.team();
  for (const [title, start] of [
    ["c", "14:00"],
    ["a", "08:00"],
    ["d", "14:00"],
    ["b", "09:30"],
  ]) {
    api.clock.advance(MINUTE_MS);
    await api.assign(maria, ana, { title, start });
  }
  await api.assign(maria, ana, { date: "2027-01-10" });
  await api.assign(maria, ana, { date: "2027-01-11" });
  await api.assign(maria, maria);

  const week = await api.ok(ana, "GET /week");

  expect(week.days[2].tasks.map((task) => task.title)).toEqual(["a", "b", "c", "d"]);
  expect(week.days.map((day) => day.tasks.length)).toEqual([0, 0, 4, 0, 0, 0, 1]);
  expect(week.days[2]).toMatchObject({ counted: 4, completionRate: 0 });
  expect(week.days[6]).toMatchObject({ counted: 0, completionRate: null });
  for (const day of week.days) expect(await api.ok(ana, `GET /days/${day.date}`)).toEqual(day);
  expect(await api.ok(maria, `GET /week?userId=${ana.userId.toUpperCase()}`)).toEqual(week);
});

const earlierDatesOf = async (caller, query = "") =>
  (await api.ok(caller, `GET /week${query}`)).earlierDays.map((day) => day.date);

test.each([2, 5])(
  "a task reopened %i weeks on comes with this week until tonight",
  async (weeks) => {
    const { maria, ana } = await api.team();
    const [old, gone] = [
      await api.assign(maria, ana),
      await api.assign(maria, ana, { date: "2027-01-07" }),
    ];
    for (let week = 0; week < weeks; week++) {
      api.clock.advance(7 * DAY_MS);
      for (const person of [maria, ana]) expect(await earlierDatesOf(person)).toEqual([]);
    }

    for (const { id } of [gone, old]) await api.ok(maria, `POST /tasks/${id}/reopen`);
    expect(await earlierDatesOf(maria, `?userId=${ana.userId}`)).toEqual([old.date, gone.date]);
    await api.ok(maria, `DELETE /tasks/${gone.id}`);
    await api.complete(ana, old);
    const { start, earlierDays } = await api.ok(ana, "GET /week");
    expect(earlierDays).toEqual([await api.ok(ana, `GET /days/${old.date}`)]);
    expect(await earlierDatesOf(ana, `?start=${addDays(start, 7)}`)).toEqual([]);

    api.clock.advance(DAY_MS);
    expect(await earlierDatesOf(ana)).toEqual([]);
  },
);

test("Sunday's night comes with the next week, beforehand and until Monday noon", async () => {
  const { maria, ana } = await api.team();
  await api.assign(maria, ana, { date: "2027-01-09", start: "23:00", overnight: true });
  await api.assign(maria, ana, { date: "2027-01-10" });
  const nextWeek = () => earlierDatesOf(ana, "?start=2027-01-11");
  expect(await nextWeek()).toEqual([]);

  await api.assign(maria, ana, { date: "2027-01-10", start: "02:00", overnight: true });
  expect(await nextWeek()).toEqual(["2027-01-10"]);
  api.clock.set("2027-01-11T11:59:00Z");
  expect(await nextWeek()).toEqual(["2027-01-10"]);
  api.clock.set("2027-01-11T12:00:00Z");
  expect(await nextWeek()).toEqual([]);
});

test("requests that come at once each get their own answer, and nothing of another company", async () => {
  const people = [];
  for (const name of ["Ana", "Bo", "Cy"]) {
    const person = await api.createCompany({ manager: name });
    people.push({ ...person, task: await api.assign(person, person, { title: name }) });
  }
  const [ana, bo, cy] = people;
  const askerAndOwner = [
    [ana, ana],
    [ana, bo],
    [bo, bo],
    [cy, ana],
    [cy, cy],
    [ana, ana],
  ];
  const askAll = (route) =>
    Promise.all(askerAndOwner.map(([asker, owner]) => api.call(asker, route(owner))));
  const named = (day) => day?.tasks.map((task) => `${task.title} by ${task.assignerName}`).join();
  const expected = ["Ana by Ana", undefined, "Bo by Bo", undefined, "Cy by Cy", "Ana by Ana"];

  const weeks = await askAll(({ userId }) => `GET /week?userId=${userId}`);
  const completions = await askAll(({ task }) => `POST /tasks/${task.id}/complete`);

  expect(weeks.map(({ status }) => status)).toEqual([200, 404, 200, 404, 200, 200]);
  expect(weeks.map(({ body }) => named(body.days?.[2]))).toEqual(expected);
  expect(completions.map(({ body }) => named(body.day))).toEqual(expected);
});

test.each(["000", "100", "120", "003"])(
  "a task given at .%s is read as it was saved",
  async (ms) => {
    const maria = await api.createCompany();
    api.clock.set(`2027-01-06T13:00:00.${ms}Z`);
    const task = await api.assign(maria, maria, { title: 'a "b" \\ ñ 🧹', description: "" });

    const [read] = (await api.ok(maria, "GET /week")).days[2].tasks;

    expect(read).toEqual({ ...task, givenAt: `2027-01-06T13:00:00.${ms}Z` });
  },
);
