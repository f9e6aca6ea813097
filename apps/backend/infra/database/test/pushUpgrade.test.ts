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
