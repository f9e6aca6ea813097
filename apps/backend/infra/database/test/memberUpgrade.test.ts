import { expect, test } from "vitest";

import { upgradedFirstRelease } from "./firstRelease";

test("a founder who was demoted before the upgrade counts as a former manager", async () => {
  const { api, company } = await upgradedFirstRelease(`
    update memberships
    set role = (case role when 'manager' then 'employee' else 'manager' end)::member_role`);
  const { manager: founder, employee: promoted } = company;

  const refused = await api.call(promoted, `POST /team/${founder.userId}/reset-link`);

  expect(refused.body.error.message).toContain("has been a manager");
});

test("an employee who was removed before the upgrade keeps her name, and can be reset once back", async () => {
  const { api, company } = await upgradedFirstRelease(
    "update memberships set active = false where role = 'employee'",
  );
  const { manager, employee } = company;

  await api.ok(employee, "PATCH /me", { displayName: "Hidden Name" });
  expect(JSON.stringify(await api.ok(manager, "GET /team"))).not.toContain("Hidden");

  await api.ok(manager, `PATCH /team/${employee.userId}`, { active: true });
  expect((await api.call(manager, `POST /team/${employee.userId}/reset-link`)).status).toBe(201);
});
