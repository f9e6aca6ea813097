import { expect, test } from "vitest";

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
