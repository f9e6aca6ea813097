import { expect, test } from "vitest";

import { expectAccessible } from "./setup";
import { openAsManager } from "./setup/steps";

const NEEDS_CONNECTION = /^This needs a connection\./;

const memberOf = async (server, manager, { userId }) =>
  (await server.ok(manager, "GET /team")).members.find((member) => member.userId === userId);

test("Team shows roles and rates, and the manager's own counts her unsent work", async () => {
  const { app } = await openAsManager(async ({ server, maria, ana }) => {
    await server.complete(ana, await server.assign(maria, ana));
    await server.assign(maria, ana);
    await server.assign(maria, ana, { date: "2027-01-08" });
    await server.assign(maria, maria, { title: "Count the till" });
  });
  await app.control("Ana, On track: 1 to go, Employee, 1 of 2 done, 50%").waitFor();
  await app.control("Maria (you), On track: 1 to go, Manager, 0 of 1 done, 0%").waitFor();
  await expectAccessible(app.page);

  await app.context.setOffline(true);
  await app.openTab("Week");
  // This line moves the list down, so a tap made as it appears can miss its row.
  await app.see(/^Couldn't refresh\./);
  await app.tap(/^Count the till, /, "Mark complete", "Confirm");
  await app.see("It can be reopened once its completion has been sent.");
  await app.tap("Back");
  await app.openTab("Team");
  await app.control("Maria (you), Manager, 1 of 1 done, 100%").waitFor();
});

test("two members of one name have a face and an address, in Team and in both pickers", async () => {
  const { app } = await openAsManager(async ({ server, maria }) => {
    await server.hire(maria, "Bea", "bea@example.com");
    await server.hire(maria, "Bea", "bea.two@example.com");
  });
  async function expectNamesakes(role) {
    for (const name of [/^Bea \(bea@example\.com\)/, /^Bea \(bea\.two@example\.com\)/]) {
      await app.control(name, role).getByTestId("face").waitFor();
    }
  }

  await expectNamesakes("button");
  await app.tap("Assign task", /^Assignee: /);
  await expectNamesakes("button");
  await app.tap("Cancel");
  await app.control("Many tasks", "switch").tap();
  await app.tap(/^Shared among: /);
  await expectNamesakes("checkbox");
});

test("a team of 500 is drawn in part, and its last member can be found for a task", async () => {
  const { app } = await openAsManager();
  await app.context.route(/\/team$/, async (route) => {
    const response = await route.fetch({
      headers: { ...route.request().headers(), "if-none-match": "" },
    });
    const { start, members } = await response.json();
    const many = Array.from({ length: 500 }, (_, index) => ({
      ...members[0],
      userId: `member-${index + 1}`,
      displayName: `Zoë ${index + 1}`,
    }));
    await route.fulfill({ response, json: { start, members: many } });
  });
  await app.tap("Refresh");
  await app.see(/^500 members/);
  await app.see("Zoë 20");
  expect(await app.text(/^Zoë \d+$/).count()).toBeLessThan(250);

  await app.tap("Assign task", /^Assignee: /);
  await app.fill({ Search: "zoe 500" });
  await app.tap(/^Zoë 500/);
  await app.control("Assignee: Zoë 500").waitFor();
});

test("an invite code shows its expiry, is copied, and lets someone join", async () => {
  const { server, app } = await openAsManager();
  await app.context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await app.loseSignal();
  await app.tap("New invite code");
  await app.see(NEEDS_CONNECTION);

  await app.context.setOffline(false);
  await app.tap("New invite code", "Copy code");
  await app.see("Copied");
  await app.see(/^Expires at 09:\d\d, Wed 13 Jan\. Up to 50 people/);
  await expectAccessible(app.page);
  const code = await app.page.evaluate(() => navigator.clipboard.readText());
  await server.ok(await server.signUp("Ben"), "POST /join", { code });
  await app.tap("Done");
  await app.control(/^Ben, Employee/).waitFor();
});

test("shifts, with days off and a night, are kept offline and show on her Week at once", async () => {
  const { server, maria, ana, app } = await openAsManager();
  await app.tap(/^Ana, /, "Open week");
  await app.control(/^Monday 4 January\. Day off/).waitFor();
  await app.tap("Back");

  await app.control("Monday", "switch").tap();
  await app.fill({ "Monday start": "22:00", "Monday end": "" });
  await app.tap("Save shifts");
  await app.see("Choose a time");
  await app.fill({ "Monday end": "06:00" });
  await app.see("Overnight 22:00–06:00");
  await app.control("Thursday", "switch").press("Space");
  await expectAccessible(app.page);

  await app.context.setOffline(true);
  await app.tap("Save shifts");
  await app.see(NEEDS_CONNECTION);
  await app.tap("Back");
  await app.see("Leave without saving?");
  await app.tap("Cancel");
  await app.cutOffReads();
  await app.context.setOffline(false);
  await app.tap("Save shifts");
  await app.see("Shifts saved.");

  const night = { start: "22:00", end: "06:00" };
  expect((await memberOf(server, maria, ana)).shifts).toMatchObject([
    { weekday: 1, ...night },
    { weekday: 4, ...night },
  ]);
  await app.tap("Open week");
  await app.control(/^Thursday 7 January\. Shift 22:00 to 06:00 the next day/).waitFor();
  // Monday is past, and stays as it was.
  await app.control(/^Monday 4 January\. Day off/).waitFor();
});

test("a member is removed, restored and made a manager, each after a question", async () => {
  const { server, maria, ana, app } = await openAsManager();
  await app.tap(/^Ana, /, "Remove from company", "Cancel");
  expect((await memberOf(server, maria, ana)).active).toBe(true);

  await app.tap("Remove from company", "Confirm");
  await app.see("Ana was removed.");
  expect((await server.call(ana, "GET /week")).status).toBe(403);
  await expectAccessible(app.page);
  await app.tap("Back", "Assign task", /^Assignee: /);
  await app.page.getByRole("dialog").getByText("Maria (you)").waitFor();
  expect(await app.page.getByRole("dialog").getByText(/^Ana/).count()).toBe(0);

  await app.tap("Cancel", "Back", /^Ana, Removed/, "Restore to company", "Confirm");
  await app.tap("Make manager", "Confirm");
  await app.see("Ana is now a manager.");
  expect(await memberOf(server, maria, ana)).toMatchObject({ active: true, role: "manager" });
});

test("a manager steps down only if another remains, and then loses Team", async () => {
  const { server, maria, ana, app } = await openAsManager();
  await app.tap(/^Maria \(you\), /, "Make employee");
  await app.see(/^A company needs at least one active manager/);

  await server.ok(maria, `PATCH /team/${ana.userId}`, { role: "manager" });
  await app.tap("Make employee", "Confirm");
  await app.see("No tasks this week.");
  expect(await app.control("Team", "tab").count()).toBe(0);
});

test("a type is added once, and a new name and colour reach its tasks", async () => {
  const { server, maria, app } = await openAsManager(({ server, maria }) =>
    server.assign(maria, maria),
  );
  await app.tap("Task types", "Add a type");
  await app.fill({ Name: " cleaning" });
  await app.tap("Save");
  await app.see("There is already a type with this name");
  await expectAccessible(app.page);

  await app.fill({ Name: "Laundry" });
  await app.loseNextAnswer("POST", /\/task-types$/);
  await app.tap("Save");
  await app.see(NEEDS_CONNECTION);
  await app.tap("Save");
  await app.see("“Laundry” saved.");

  await app.tap("Edit General");
  await app.fill({ Name: "Front desk" });
  await app.control("Pink", "radio").tap();
  await app.tap("Save");
  await app.control("Edit Front desk").waitFor();
  const { taskTypes } = await server.ok(maria, "GET /task-types");
  expect(taskTypes).toMatchObject([
    { name: "Front desk", color: "#db2777" },
    ...maria.taskTypes.slice(1),
    { name: "Laundry" },
  ]);

  await app.tap("Back");
  await app.openTab("Week");
  await app.control(/^Clean room 101, .*Front desk/).waitFor();
});

test("a retired type keeps its tasks and is no longer offered, and a long name wraps", async () => {
  const long = "W".repeat(40);
  const { server, maria, app } = await openAsManager(
    async ({ server, maria }) => {
      await server.ok(maria, "POST /task-types", { name: long, color: "#123456" });
      return { task: await server.assign(maria, maria) };
    },
    { width: 320 },
  );
  const expectInside = async () => {
    const { x, width } = await app.text(long).boundingBox();
    expect(x + width).toBeLessThanOrEqual(320 - 16);
  };
  await app.tap("Task types");
  await expectInside();
  await app.tap("Edit General", "Retire this type");
  await app.control("Edit General, retired").waitFor();

  await app.tap("Back", "Assign task");
  await expectInside();
  expect(await app.control("General", "radio").count()).toBe(0);
  expect((await server.ok(maria, "GET /stats")).byType).toMatchObject([{ name: "General" }]);
  const again = await server.call(maria, "POST /task-types", { name: "general", color: "#123456" });
  expect(again.body.error.fields.name).toContain("retired");
  const retire = ({ id }) => server.call(maria, `PATCH /task-types/${id}`, { retired: true });
  const statuses = [];
  for (const type of (await server.ok(maria, "GET /task-types")).taskTypes) {
    statuses.push((await retire(type)).status);
  }
  expect(statuses).toEqual([200, 200, 200, 200, 400]);
});
