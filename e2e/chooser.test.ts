import { readFileSync } from "node:fs";

import { expect, test } from "vitest";

import { createSites } from "../apps/backend/feature/group/test/sites";
import { expectAccessible, startTestServer } from "./setup";
import { misfitsOf } from "./setup/misfits";
import { openApp } from "./setup/steps";

const TODAY = "2027-01-06";

/** North is Nora (its lead), Ana, Ben and Dora. South is Sam (its lead), Carl and Dora. */
async function openAs(name) {
  const server = await startTestServer();
  const sites = await createSites(server);
  const { maria, nora, ana, carl, dora, south } = sites;
  const tasks = {
    stairs: await server.assign(maria, ana, { title: "Stairs" }),
    terrace: await server.assign(maria, carl, { title: "Terrace" }),
    till: await server.assign(maria, nora, { title: "Till" }),
    cellar: await server.assign(maria, dora, { title: "Cellar", groupId: south.id }),
  };
  for (const [person, { id }] of [
    [ana, tasks.stairs],
    [carl, tasks.terrace],
    [nora, tasks.till],
  ]) {
    await server.ok(person, `POST /tasks/${id}/flag`, { reason: "no_access" });
  }
  const app = await openApp(server);
  await app.signIn(sites[name]);
  await app.untilStarted();

  return {
    ...sites,
    ...tasks,
    server,
    app,
    expectNo: (...names) =>
      Promise.all(
        names.map((each) =>
          expect.poll(() => app.control(each).count(), { message: String(each) }).toBe(0),
        ),
      ),
    async groupOfTask(person, title) {
      const day = await server.ok(person, `GET /days/${TODAY}`);
      return day.tasks.find((task) => task.title === title).groupId;
    },
    async saveTask(title) {
      await app.fill({ Title: title });
      await app.tap("Save");
      await app.see(new RegExp(`“${title}”`));
    },
  };
}

test("an owner sees which site needs her, works in it, and finds it still chosen", async () => {
  const { server, maria, ana, south, app, expectNo } = await openAs("maria");
  await app.openTab("Today");
  await app.control(/^North, 0 of 2 done, 2 flags/).waitFor();
  await expectAccessible(app.page);
  expect(await misfitsOf(app.page)).toEqual([]);

  await app.tap(/^South, 0 of 2 done, 1 flag/, "Dismiss: Terrace, Carl");
  await app.see("Nothing in South needs you");
  await app.page.goto("week");
  await app.control(/^Your team today · South.*Nothing in South needs you/).waitFor();
  await app.openTab("Team");
  await app.control(/^Carl, /).waitFor();
  await expectNo(/^Ana, /);
  await app.tap("Rota");
  await app
    .control(/^Carl, /)
    .first()
    .waitFor();
  await expectNo(/^Ana, /);

  await app.tap("Back", "Reports", "Showing: South", "All groups", /^North, 0 done/);
  await app.control("CSV", "radio").tap();
  const [file] = await Promise.all([app.page.waitForEvent("download"), app.tap("Tasks CSV")]);
  expect(file.suggestedFilename()).toBe("tasks-North-2027-01-04-to-2027-01-10.csv");
  const titles = readFileSync(await file.path(), "utf8").match(/Stairs|Terrace|Till|Cellar/g);
  expect(titles.sort()).toEqual(["Stairs", "Till"]);
  expect(await app.page.locator("#printed h1").textContent()).toMatch(/^Hotel Demo · North · /);

  await app.tap("Showing: North", "South");
  await server.ok(maria, `DELETE /groups/${south.id}`);
  await app.runChecks();
  await app.control("Showing: All groups").waitFor();
  expect(await app.control(/^South \(deleted\), /).isDisabled()).toBe(true);

  await server.assign(maria, ana, { title: "Porch" });
  await server.clock.set("2027-01-07T09:00:00Z");
  await app.page.goto("today");
  await app.control(/^North, No tasks, .*1 missed yesterday/).waitFor();
});

test("new work gets the chosen group or its person's, and a form asks only if that is unclear", async () => {
  const story = await openAs("maria");
  const { server, maria, ana, carl, dora, north, south } = story;
  const { app, expectNo, groupOfTask, saveTask } = story;
  await app.openTab("Team");
  await app.tap("Assign task");
  await app.chooseAssignee("Ana");
  await expectNo(/^Group: /);
  await saveTask("Hers");
  expect(await groupOfTask(ana, "Hers")).toBe(north.id);

  await app.tap("Assign task");
  await app.chooseAssignee("Dora");
  await app.tap("Group: No group", "South");
  await saveTask("Asked");
  expect(await groupOfTask(dora, "Asked")).toBe(south.id);

  await app.tap("Showing: All groups", "North", "Assign task", /^Assignee: /);
  await app.control(/^Ben/).waitFor();
  await expectNo(/^Carl/);
  await app.tap("Show everyone", /^Carl/);
  await app.control("Group: North").waitFor();
  await saveTask("Borrowed");
  expect(await groupOfTask(carl, "Borrowed")).toBe(north.id);

  await app.tap("Import tasks");
  await app.page
    .getByRole("textbox")
    .fill(
      `assignee,title,date,start,duration,points,type\nDora,Imported,${TODAY},15:00,30,10,${maria.taskTypes[0].name}`,
    );
  await app.tap("Preview", /^Import 1/);
  await app.see(/1 task imported/);
  expect(await groupOfTask(dora, "Imported")).toBe(north.id);

  await app.page.goto(`team/${dora.userId}/days/${TODAY}/copy`);
  await app.control(/^Friday/, "checkbox").tap();
  await app.tap("Copy");
  const copies = async () => (await server.ok(dora, "GET /days/2027-01-08")).tasks;
  await expect.poll(copies).toMatchObject([south, south, north].map(({ id }) => ({ groupId: id })));

  await app.page.goto("routines");
  await app.tap("New routine");
  await app.control("Everyone in the group", "switch").tap();
  await app.fill({ Name: "Opening", "Titles, one a line": "Lights" });
  await app.tap("Save");
  await app.see("Group: North · Everyone in the group");
  expect((await server.ok(maria, "GET /routines")).routines).toMatchObject([
    { groupId: north.id, assigneeIds: [] },
  ]);
  await app.tap("Showing: North", "South");
  await expectNo(/^Edit/);
});

test("a lead runs her site and nothing else, and loses what is no longer hers", async () => {
  const story = await openAs("nora");
  const { server, maria, nora, ana, ben, dora, eve, north, cellar, app, expectNo } = story;
  await app.tap(/^Your team today.*1 thing needs you/);
  await app.see("Somebody else has to settle your own work.");
  await expectNo(/^Showing/, /^Dismiss: Till/, /Terrace/, /^North/);
  await app.tap("Dismiss: Stairs, Ana", /^Till/);
  await app.control("Mark complete").waitFor();
  await expectNo("Edit or reassign");

  await app.tap("Back");
  await app.openTab("Team");
  await app.control(/^Ana, /).waitFor();
  await expectNo("New invite code", "Invites", "Groups", "Task types", "Company", "Add people");
  await app.tap(/^Nora/);
  await app.see("Member");
  await expectNo("Assign task");
  expect(await app.page.getByRole("switch").count()).toBe(0);

  // Ben leaves the group while she is typing.
  await app.tap("Back", "Assign task");
  await app.fill({ Description: "Mind the step" });
  await app.tap(/^Assignee: /);
  await app.control(/^Ben/).waitFor();
  await story.setPeople(north, [nora, ana, dora]);
  await app.runChecks();
  await expectNo(/^Ben/);
  await app.control(/^Dora/).waitFor();
  await expectNo(/^Ben/, /^Nora/, "Show everyone");
  await app.tap(/^Dora/);
  expect(await app.field("Description").inputValue()).toBe("Mind the step");
  await story.saveTask("Porch");
  expect(await story.groupOfTask(dora, "Porch")).toBe(north.id);

  // Ana is away, and her routine belongs to no group.
  const thursday = "2027-01-07";
  await server.ok(maria, "POST /routines", {
    name: "Bins",
    groupId: null,
    assigneeIds: [ana.userId],
    mode: "first",
    repeat: { weekdays: [4] },
    from: thursday,
    until: thursday,
    items: [{ title: "Bins", typeId: cellar.typeId, start: "10:00", durationMin: 10, points: 5 }],
  });
  await server.ok(maria, "PUT /rota", {
    days: [{ userId: ana.userId, date: thursday, away: true }],
  });
  await app.page.goto("today");
  await app.tap(/^Hand on: Bins/, /: Choose people$/);
  await app.control(/^Dora/, "checkbox").tap();
  await app.tap("Done", "Confirm");
  await expect
    .poll(() => server.ok(dora, `GET /days/${thursday}`))
    .toMatchObject({ tasks: [{ title: "Bins" }] });

  await app.page.goto("groups");
  await app.control(/^Your team today/).waitFor();
  await app.page.goto(`team/${ben.userId}/week`);
  await app.see("This person isn't in your groups");
  await app.page.goto(`tasks/${cellar.id}`);
  await app.see("It belongs to a group that you don't lead.");
  await expectNo("Edit or reassign");

  const lent = await server.assign(maria, eve, { title: "Lent", groupId: north.id });
  await app.page.goto(`tasks/${lent.id}`);
  await app.see("Group: North");
  await app.tap("Edit or reassign");
  await app.field("Title").waitFor();
  await story.setLeads(north, []);
  await app.runChecks();
  await app.see(/^You are no longer a lead/);
  await expect.poll(() => app.page.locator("#root").innerHTML()).not.toContain("Lent");
});

test("someone who works at two sites says where a problem is, and comes to lead them", async () => {
  const { server, sam, nora, dora, north, south, setLeads, app, expectNo } = await openAs("dora");
  await app.tap("Report a problem");
  await app.control("South", "radio").waitFor();
  await app.context.setOffline(true);
  await app.control("South", "radio").tap();
  await app.page.getByRole("textbox").fill("The door sticks");
  await app.tap("Send report");
  await app.context.setOffline(false);

  const problemsOf = async (lead) => (await server.ok(lead, "GET /problems")).problems;
  await expect.poll(() => problemsOf(sam)).toMatchObject([{ text: "The door sticks" }]);
  expect(await problemsOf(nora)).toEqual([]);

  for (const group of [north, south]) await setLeads(group, [dora]);
  await app.runChecks();
  await app.see("You now lead North and South, on the tabs Today and Team.");
  await app.openTab("Team");
  await app.tap("Showing: All your groups", "North", "Rota");
  await app
    .control(/^Ana, /)
    .first()
    .waitFor();

  await setLeads(north, []);
  await app.runChecks();
  await app.control(/^Carl, .*In South$/).waitFor();
  await expectNo(/^Showing/);
  expect(await app.page.locator("#root").innerHTML()).not.toContain("Ana");
});
