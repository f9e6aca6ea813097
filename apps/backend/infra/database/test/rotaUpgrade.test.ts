import { readFileSync } from "node:fs";
import { join } from "node:path";

import { MIGRATIONS_DIR } from "@shiftpoints/infra/migrations";
import { expect, onTestFinished, test } from "vitest";

import { emptyPglite } from "../../../test/sharedPglite";
import { upgradedFirstRelease } from "./firstRelease";

test("the weekly shifts that 1.0.0 stored have always held, and a new pattern leaves the past", async () => {
  const { api, company } = await upgradedFirstRelease();
  const { manager, employee } = company;
  const shiftOn = async (date) => (await api.ok(employee, `GET /days/${date}`)).shift;
  const night = { start: "22:00", end: "06:00" };
  expect(await shiftOn("2027-01-13")).toEqual(night);

  await api.ok(manager, "PUT /shifts", { userId: employee.userId, shifts: [] });

  const wednesdays = ["1900-01-03", "2027-01-06", "2027-01-13"];
  expect(await Promise.all(wednesdays.map(shiftOn))).toEqual([night, night, null]);
});

test("the single days that 1.1.0 stored keep their hours, and stay off or away", async () => {
  const pglite = emptyPglite();
  onTestFinished(() => pglite.close());
  await pglite.exec(`
    create table rota_days (member_id uuid, date date, shift jsonb, away boolean,
      constraint away_has_no_shift check (not away or shift is null));
    create index rota_days_with_shift on rota_days (member_id) where shift is not null;
    insert into rota_days (date, shift, away) values
      ('2027-01-07', '{"start":"14:00","end":"22:00"}', false),
      ('2027-01-08', null, false), ('2027-01-09', null, true)`);

  await pglite.exec(readFileSync(join(MIGRATIONS_DIR, "0015_split_shifts.sql"), "utf8"));

  expect((await pglite.query("select shifts, away from rota_days order by date")).rows).toEqual([
    { shifts: [{ start: "14:00", end: "22:00" }], away: false },
    { shifts: [], away: false },
    { shifts: null, away: true },
  ]);
});
