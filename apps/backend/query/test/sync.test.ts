import { expect, test } from "vitest";

import { suiteBackend } from "../../test/suiteBackend";

const api = await suiteBackend();

const register = (person, installationId: string) =>
  api.ok(person, "PUT /devices", { installationId, platform: "web", pushHandle: "handle" });

test("a sync says what /me, /prefs, /pushes and a day's revision say", async () => {
  const { maria, ana } = await api.team();
  await register(ana, ana.userId);
  await api.assign(maria, ana);
  const pushes = `installationId=${ana.userId}&after=0`;
  const { user, membership, company } = await api.ok(ana, "GET /me");

  expect(await api.ok(ana, `GET /sync?${pushes}`)).toEqual({
    user,
    membership,
    company,
    revision: (await api.ok(ana, "GET /days/2027-01-06")).revision,
    revisedAt: new Date(api.clock.now()).toISOString(),
    prefs: await api.ok(ana, "GET /prefs"),
    collected: await api.ok(ana, `GET /pushes?${pushes}`),
  });
  expect((await api.ok(ana, "GET /sync")).collected).toBeNull();
  expect((await api.ok(maria, `GET /sync?${pushes}`)).collected.pushes).toEqual([]);
});

test("whatever changes a member's week raises her revision", async () => {
  const { maria, ana } = await api.team();
  const { id, typeId } = await api.assign(maria, ana);
  const shifts = [{ weekday: 4, start: "09:00", end: "17:00" }];

  for (const [route, body] of [
    [`PATCH /task-types/${typeId}`, { name: "Linen" }],
    [`PATCH /task-types/${typeId}`, { color: "#123456" }],
    ["PUT /shifts", { userId: ana.userId, shifts }],
    [`PATCH /tasks/${id}`, { title: "Room 9" }],
    [`DELETE /tasks/${id}`],
  ]) {
    const before = await api.ok(ana, "GET /sync");
    await api.ok(maria, route, body);
    expect((await api.ok(ana, "GET /sync")).revision, route).toBeGreaterThan(before.revision);
  }
});

test("a completion can bring its push and badge, and says whether it alone moved the revision", async () => {
  const { maria, ana } = await api.team();
  const task = await api.assign(maria, ana);
  await register(ana, ana.userId);
  const { revision } = await api.ok(ana, "GET /sync");
  const body = { sync: { installationId: ana.userId } };

  const first = await api.complete(ana, task, body);
  expect([first.revisionBefore, first.sync.revision]).toEqual([revision, first.day.revision]);
  expect(first.profile).toEqual(await api.ok(ana, "GET /me/profile"));
  expect(first.sync.collected.pushes.at(-1)).toMatchObject({ kind: "completion", taskId: task.id });

  await api.assign(maria, ana, { date: "2027-01-07" });
  const repeated = await api.complete(ana, task, body);
  expect(repeated.revisionBefore).toBe(repeated.day.revision);
  expect(Object.keys(await api.complete(ana, task))).toEqual(["task", "day", "revisionBefore"]);
});
