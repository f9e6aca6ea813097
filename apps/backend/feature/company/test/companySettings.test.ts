import { DAY_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";

const api = await suiteBackend();

test("invites are listed while they are valid, and a revoked one lets nobody in", async () => {
  const maria = await api.createCompany();
  const invite = (terms = {}) => api.ok(maria, "POST /invites", terms);
  await invite({ expiresInDays: 1 });
  await api.ok(await api.signUp(), "POST /join", await invite({ maxUses: 1 }));
  const [older, newer] = [await invite(), await invite()];
  api.clock.advance(DAY_MS);
  expect(await api.ok(maria, "GET /invites")).toEqual({ invites: [newer, older] });

  await api.ok(maria, `DELETE /invites/${older.code.toLowerCase()}`);

  expect(await api.ok(maria, "GET /invites")).toEqual({ invites: [newer] });
  expect(outcome(await api.call(await api.signUp(), "POST /join", older))).toBe(
    "404 code_not_valid",
  );
});

test("a new zone moves deadlines and revisions, and no date or time", async () => {
  const { maria, ana } = await api.team();
  const task = await api.assign(maria, ana, { date: "2027-01-07" });
  const { revision } = await api.ok(ana, "GET /sync");
  const change = { name: "Tokyo Inn", timeZone: "Asia/Tokyo" };

  expect((await api.call(maria, "PATCH /company", { timeZone: "Mars" })).status).toBe(400);
  expect(await api.ok(maria, "PATCH /company", change)).toEqual({
    ...maria.company,
    ...change,
    earlierZones: [{ timeZone: maria.company.timeZone, until: expect.any(String) }],
  });

  expect(await api.ok(ana, `GET /tasks/${task.id}`)).toMatchObject({
    date: "2027-01-07",
    start: "09:00",
    dueAt: "2027-01-07T15:00:00.000Z",
  });
  expect(await api.ok(ana, "GET /sync")).toMatchObject({ company: change, revision: revision + 1 });
});

test("work that was done in time under the old zone counts when it arrives", async () => {
  const { maria, ana } = await api.team();
  const [done, undone] = [await api.assign(maria, ana), await api.assign(maria, ana)];
  api.clock.set("2027-01-06T20:00:00Z");
  // It is already 05:00 on the next day there.
  await api.ok(maria, "PATCH /company", { timeZone: "Asia/Tokyo" });
  api.clock.set("2027-01-07T00:00:00Z");

  const { task } = await api.complete(ana, done, { completedAt: "2027-01-06T19:00:00Z" });

  expect(task).toMatchObject({ status: "completed", completedAt: "2027-01-06T19:00:00.000Z" });
  expect((await api.call(ana, `POST /tasks/${undone.id}/complete`, {})).body.error.code).toBe(
    "task_missed",
  );
});

test("an open task keeps the later of its two deadlines, in every answer", async () => {
  const { maria, ana } = await api.team();
  const task = await api.assign(maria, ana, { date: "2027-01-10" });
  api.clock.set("2027-01-10T20:00:00Z");
  // Sunday evening here is Monday morning there.
  await api.ok(maria, "PATCH /company", { timeZone: "Asia/Tokyo" });
  const reported = async () => {
    const { members } = await api.ok(maria, "GET /reports/team?from=2027-01-10&to=2027-01-11");
    return members.find((member) => member.userId === task.assigneeId);
  };

  const { earlierDays } = await api.ok(ana, "GET /week");
  expect(earlierDays[0].tasks).toMatchObject([
    { status: "assigned", dueAt: "2027-01-11T00:00:00.000Z" },
  ]);
  expect(await api.ok(ana, "GET /stats?period=month")).toMatchObject({ open: 1, missed: 0 });
  expect(await reported()).toMatchObject({ open: 1, missed: 0 });

  api.clock.set("2027-01-11T00:00:00Z");
  expect(await api.ok(ana, "GET /stats?period=month")).toMatchObject({ open: 0, missed: 1 });
  expect(await reported()).toMatchObject({ open: 0, missed: 1 });

  await api.ok(maria, `POST /tasks/${task.id}/reopen`, {});
  expect((await api.ok(ana, `GET /tasks/${task.id}`)).dueAt).toBe("2027-01-11T15:00:00.000Z");
});

test("a new zone revives no miss, and rewrites no exported time", async () => {
  const { maria, ana } = await api.team();
  const [done, missed] = [await api.assign(maria, ana), await api.assign(maria, ana)];
  api.clock.set("2027-01-06T19:00:00Z");
  await api.complete(ana, done);
  api.clock.set("2027-01-07T01:00:00Z");

  await api.ok(maria, "PATCH /company", { timeZone: "America/Denver" });

  expect((await api.ok(ana, `GET /tasks/${missed.id}`)).status).toBe("missed");
  const file = await api.ok(maria, "GET /reports/tasks.csv?from=2027-01-06&to=2027-01-06");
  expect(Buffer.from(file).toString()).toContain("completed,2027-01-06 19:00");
});
