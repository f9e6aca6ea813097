import { expect, test } from "vitest";

import { expectAccessible, startTestServer } from "./setup";
import { openApp, openAsManager } from "./setup/steps";

test("Today shows who left, and a removal warns of a successor who is away", async () => {
  const { server, maria, ana, app } = await openAsManager();
  const [ben, cleo, dora] = [
    await server.hire(maria, "Ben"),
    await server.hire(maria, "Cleo"),
    await server.hire(maria, "Dora"),
  ];
  const task = await server.assign(maria, cleo);
  await server.assign(maria, dora);
  await server.ok(cleo, "POST /me/leave");
  await server.ok(dora, "DELETE /me", { password: dora.password });
  const { title, typeId, durationMin, points } = task;
  const routine = await server.ok(maria, "POST /routines", {
    name: "Lobby",
    assigneeIds: [ana.userId],
    mode: "first",
    repeat: { weekdays: [2, 5] },
    from: "2027-01-06",
    items: [{ title, typeId, durationMin, points, start: "14:00" }],
  });
  await server.ok(maria, "PUT /rota", {
    days: [{ userId: ben.userId, date: "2027-01-12", away: true }],
  });

  await app.page.goto("today");
  await app.see("Cleo left on Wed 6 Jan");
  await expectAccessible(app.page);
  await app.tap(/^Dismiss.*Former member/);
  await app.see("1 task stays excused.");
  await app.tap(/^Hand on.*Cleo/);
  await app.tap(/^Give to: /);
  await app.control(/^Ben/, "checkbox").tap();
  await app.tap("Done", "Confirm");
  await expect
    .poll(async () => (await server.ok(maria, `GET /tasks/${task.id}`)).assigneeId)
    .toBe(ben.userId);
  await app.text(/^Departures/).waitFor({ state: "hidden" });
  await app.text(/^Cleo left on/).waitFor();

  await app.openTab("Team");
  await app.control(/^Cleo, Left/).waitFor();
  expect(await app.control(/^Former member/).count()).toBe(0);
  await app.tap(/^Ana, /);
  await app.see(ana.email);
  await app.tap("Remove from company");
  await app.see("This routine will have nobody: Lobby");
  await app.tap("Hand on to: Nobody", /^Ben.*No shifts set/);
  await app.see(/^Ben is away or off on Tue 12 Jan/);
  await app.tap("Confirm");
  await app.see("Ana was removed.");
  expect((await server.ok(maria, `GET /routines/${routine.id}`)).assigneeIds).toEqual([ben.userId]);
});

test("a removed member's invite code outlasts a reload, and she can ask whether she is restored", async () => {
  const server = await startTestServer();
  const maria = await server.createCompany();
  const ana = await server.hire(maria);
  await server.ok(maria, `PATCH /team/${ana.userId}`, { active: false });
  const { code } = await server.ok(maria, "POST /invites");
  const app = await openApp(server);
  await app.signIn(ana);
  await app.tap("Check again");
  await app.see("No manager has restored you yet.");

  await app.page.goto(`join/${code}`);
  await app.page.waitForURL("**/join");
  await app.page.reload();
  await app.see("You are invited to Hotel Demo.");
  expect(await app.field("Invite code").inputValue()).toBe(code);

  await server.ok(maria, `PATCH /team/${ana.userId}`, { active: true });
  await app.tap("Check again");
  await app.see("No tasks this week.");
  expect(await app.text(/^You already belong/).count()).toBe(0);
});
