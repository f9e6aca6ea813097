import { MINUTE_MS } from "@shiftpoints/rules";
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
