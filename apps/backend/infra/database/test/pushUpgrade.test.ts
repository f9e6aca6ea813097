import { expect, test } from "vitest";

import { upgradedFirstRelease } from "./firstRelease";

test("a weekly summary that 1.0.0 stored as words is still told, and knows its week", async () => {
  const { api, company } = await upgradedFirstRelease(`
    update memberships set summarized_week = '2027-01-04';
    insert into pushes (member_id, kind, title, body, created_at)
    select member_id, 'weeklySummary', 'Your week', 'Old words', '2027-01-10T18:00:00Z'
    from pushes limit 1`);

  const { employee } = company;
  expect((await api.ok(employee, "GET /pushes?installationId=phone")).pushes).toMatchObject([
    { title: "Your week", body: "30 points · 1 of 2 done (50%)", week: "2027-01-04" },
  ]);
});

test("a new phone gets only the pushes made since a phone of 1.0.0 was last used", async () => {
  const { api, company } = await upgradedFirstRelease(`
    update tokens set used_at = '2027-01-10T12:00:00Z';
    update pushes set created_at = '2027-01-10T11:00:00Z';
    update memberships set summarized_week = '2027-01-04';
    insert into pushes (member_id, kind, title, body, created_at)
    select member_id, 'weeklySummary', 'Your week', 'Old words', '2027-01-10T18:00:00Z'
    from pushes limit 1`);
  const kindsOn = async (person, phone) =>
    (await api.ok(person, `GET /pushes?installationId=${phone}`)).pushes.map(({ kind }) => kind);

  const signedIn = await api.ok(null, "POST /auth/sign-in", company.employee);
  await api.ok(signedIn, "PUT /devices", {
    installationId: "new",
    platform: "ios",
    pushHandle: "n",
  });

  expect(await kindsOn(signedIn, "new")).toEqual(["weeklySummary"]);
  expect(await kindsOn(company.employee, "phone")).toContain("newTask");
});
