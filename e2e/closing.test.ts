import { readFileSync } from "node:fs";

import { expect, test } from "vitest";

import { createSites } from "../apps/backend/feature/group/test/sites";
import { expectAccessible, startTestServer } from "./setup";
import { misfitsOf } from "./setup/misfits";
import { openApp } from "./setup/steps";

const WEDNESDAY = "2027-01-06";
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const NIGHT = "Night of Wed 6 Jan";

/** North is Nora (its lead), Ana, Ben and Dora. South is Sam, Carl and Dora. Quay is Eve. */
async function threeRestaurants() {
  const server = await startTestServer();
  const sites = await createSites(server);
  const { maria, north, south, eve } = sites;
  const closings = [
    [north, { Till: "23:30", Floor: "00:15", Bins: "00:45" }],
    [south, { Grill: "23:30", Terrace: "00:15" }],
    [await sites.makeGroup("Quay", [eve]), { Shutters: "00:15" }],
  ];
  for (const [group, starts] of closings) {
    await server.ok(maria, "POST /routines", {
      name: "Closing",
      groupId: group.id,
      mode: "anyone",
      overnight: true,
      repeat: { weekdays: EVERY_DAY },
      from: WEDNESDAY,
      items: Object.entries(starts).map(([title, start]) => ({
        title,
        start,
        typeId: maria.taskTypes[0].id,
        durationMin: 30,
        points: 10,
      })),
    });
  }

  return {
    ...sites,
    server,
    at: (dayAndTime) => server.clock.set(`2027-01-${dayAndTime}:00Z`),

    async open(person, options?) {
      const app = await openApp(server, options);
      await app.signIn(person);
      await app.untilStarted();
      return app;
    },

    async tickElsewhere(person, title) {
      const { tasks } = await server.ok(person, "GET /shared-tasks");
      await server.complete(
        person,
        tasks.find((task) => task.title === title),
      );
    },
  };
}

const has = (app, name) => app.control(name).waitFor();
const lacks = (app, name) => app.control(name).waitFor({ state: "detached" });

async function tick(app, title, note = "") {
  await app.control(`Complete ${title}`, "checkbox").tap();
  await app.fill({ Note: note });
  await app.tap("Confirm");
  await has(app, new RegExp(`^${title}, Done by you`));
}

async function giveTo(app, name) {
  await app.tap(/^Give to: /);
  await app.control(new RegExp(`^${name}`), "checkbox").tap();
  await app.tap("Done", "Confirm");
}

/** The printed table of people, without the idle: name, done, missed, total points and rate. */
async function printedLines({ page }) {
  const table = page.locator("#printed table", { hasText: /^Lists and people/ });
  const rows = await table
    .locator("tbody tr")
    .evaluateAll((all) => all.map((row) => [...row.cells].map((cell) => cell.textContent)));
  return rows
    .map(([name, done, missed, ...rest]) =>
      [name.split(" · ")[0], done, missed, ...rest.slice(-2)].join(" "),
    )
    .filter((line) => !line.endsWith(" 0 0 0 —"));
}

/** Each row of the log as its words. */
async function loggedLines(app) {
  const [file] = await Promise.all([app.page.waitForEvent("download"), app.tap("Log html")]);
  const [, rows] = readFileSync(await file.path(), "utf8").split(/<\/?tbody>/);
  return rows.match(/<tr>.*?<\/tr>/gs).map((row) => row.replace(/(<[^>]+>|\s)+/g, " "));
}

test("three restaurants close past midnight, and the next day each one's record adds up", async () => {
  const story = await threeRestaurants();
  const { server, maria, ana, carl, eve, at, open, tickElsewhere } = story;
  const shifts = EVERY_DAY.map((weekday) => ({ weekday, start: "17:00", end: "02:00" }));
  for (const { userId } of [story.dora, story.ben, carl, eve]) {
    await server.ok(maria, "PUT /shifts", { userId, shifts });
  }
  await server.complete(ana, await server.assign(maria, ana, { title: "Wine order", points: 5 }));

  await at("06T23:40");
  const dora = await open(story.dora);
  const ben = await open(story.ben);
  await ben.see("Floor");
  expect(await ben.text("Grill").count()).toBe(0);
  await ben.context.setOffline(true);
  await tick(dora, "Till");
  await tick(dora, "Grill");

  await at("07T00:20");
  await tick(ben, "Floor", "Under the bar too");
  await at("07T00:25");
  await tick(dora, "Floor");
  await tickElsewhere(carl, "Terrace");
  await tickElsewhere(eve, "Shutters");
  await dora.tap("Refresh");
  await has(dora, /^Closing · North.*2 of 3 done/);
  await has(dora, /^Closing · South.*2 of 2 done/);
  await ben.context.setOffline(false);
  await ben.see(/Dora got there first\./);
  await has(ben, /^Floor, Done by Dora, 00:25/);

  await at("07T01:30");
  const owner = await open(maria, { width: 1200 });
  await owner.openTab("Today");
  await owner.see("1 shared task is late");
  await has(owner, "North, 2 of 3 done, 1 late");
  await has(owner, "Quay, 1 of 1 done");
  await has(owner, "South, 2 of 2 done");
  await has(owner, `Closing · North, 1 late, ${NIGHT} · 2 of 3 done, Completed by Dora (2).`);
  await has(owner, /^Dora, 3 tasks for anyone done/);

  const nora = await open(story.nora, { width: 320 });
  await nora.openTab("Today");
  await nora.see("Shared lists (2)");
  await has(nora, "Closing, Night of Thu 7 Jan · 3 tasks");
  await has(nora, /^Dora, 2 tasks for anyone done/);
  await nora.tap(/^Closing, 1 late/);
  await has(nora, "Till, Done by Dora, 23:40, Wed 6 Jan");
  await has(nora, "Bins, 00:45 · Late");
  expect(await nora.page.locator("body").textContent()).not.toMatch(/South|Quay|Grill|Carl|Eve\b/);
  expect(await misfitsOf(nora.page)).toEqual([]);
  await expectAccessible(nora.page);
  await nora.tap("Floor, Done by Dora, 00:25", "Show history");
  await nora.see("Done by Dora, from a shared list");
  await nora.see("Also done by Ben");
  await nora.see(/it earned no points\s+Note: Under the bar too/);
  await nora.tap("Back");

  await at("07T12:30");
  await nora.tap("Refresh");
  await nora.see("1 thing needs you");
  await nora.see("Not done: Bins");
  await nora.tap(`Give: Closing, ${NIGHT}`);
  await giveTo(nora, "Ana");
  await nora.see("Nothing needs you");
  expect((await server.ok(ana, "GET /days/2027-01-07")).tasks).toMatchObject([{ title: "Bins" }]);

  await owner.page.goto("reports");
  await owner.control("Any range", "radio").tap();
  await owner.fill({ From: WEDNESDAY, To: WEDNESDAY });
  await has(owner, /^North, 3 done · 1 missed, /);
  await has(owner, /^Shared lists, 5 done · 1 missed, /);
  await has(owner, "Dora, 0 done · 0 missed, 30 points · all points from shared lists, —");
  await expect
    .poll(() => printedLines(owner))
    .toEqual([
      "Ana 1 0 15 100%",
      "Carl 0 0 10 —",
      "Dora 0 0 30 —",
      "Eve 0 0 10 —",
      "Shared lists 5 1  83%",
      "Total 6 1 65 86%",
    ]);

  const records = {
    North: {
      report: ["Ana 1 0 15 100%", "Dora 0 0 20 —", "Shared lists 2 1  67%", "Total 3 1 35 75%"],
      log: [/Wine order .*Done Ana/, /Till .*Done Dora/, /Floor .*Done Dora/, /Bins .*Missed $/],
    },
    South: {
      report: ["Carl 0 0 10 —", "Dora 0 0 10 —", "Shared lists 2 0  100%", "Total 2 0 20 100%"],
      log: [/Grill .*Done Dora/, /Terrace .*Done Carl/],
    },
    Quay: {
      report: ["Eve 0 0 10 —", "Shared lists 1 0  100%", "Total 1 0 10 100%"],
      log: [/Shutters .*Done Eve/],
    },
  };
  await owner.tap("Log for an inspector or a client");
  for (const [site, { report, log }] of Object.entries(records)) {
    await owner.tap(/^Showing: /, site);
    await expect.poll(() => printedLines(owner)).toEqual(report);
    expect(await loggedLines(owner)).toEqual(log.map((line) => expect.stringMatching(line)));
  }
});

test("a lead writes a list that she is on, and a manager settles its tasks", async () => {
  const { server, maria, nora, ana, ben, at, open, tickElsewhere } = await threeRestaurants();
  const lead = await open(nora);
  await lead.page.goto("routines");
  await lead.tap("New routine");
  await lead.control("Anyone", "radio").tap();
  await lead.see(/earns its points, but it counts in nobody's rate, bonus or streak/);
  await lead.tap(/^People: /);
  for (const name of [/^Nora/, /^Ana/]) await lead.control(name, "checkbox").tap();
  await lead.tap("Done");
  await lead.see(/^Tasks that you write or change here earn you no points.*only a manager/);
  await lead.fill({ Name: "Opening", "Titles, one a line": "Lights\nChairs\nMenus" });
  await lead.control("Next dates", "group").getByText("Nora and Ana").first().waitFor();
  await lead.tap("Save");
  await lead.see("Anyone among Nora and Ana");

  await tickElsewhere(ana, "Lights");
  await at("06T20:00");
  const app = await open(maria, { colorScheme: "dark" });
  await app.openTab("Today");
  await app.see("2 shared tasks are late");
  await app.tap("Excuse: Opening · North, Wed 6 Jan");
  await app.fill({ Reason: "Closed for lunch" });
  await app.tap("Confirm");
  await app.see("Nothing needs you");
  await app.tap(/^Opening · North, Wed 6 Jan · 1 of 1 done · 2 excused/);

  await app.tap(/^Chairs, .* · Excused/);
  await app.see("Closed for lunch");
  await lacks(app, "Excuse task");
  await app.tap("Reopen task", "Confirm");
  await has(app, "Excuse task");
  await lacks(app, /^(Mark complete|Edit or reassign|Reopen task)$/);
  await app.tap("Give to someone");
  await giveTo(app, "Ben");
  await app.see("Assigned to Ben");
  await app.tap("Undo");
  await has(app, "Give to someone");
  expect((await server.ok(ben, `GET /days/${WEDNESDAY}`)).tasks).toEqual([]);

  await app.tap("Back", /^Ana, 1 task for anyone done/);
  await app.see("Lights");
  await lacks(app, /^(Copy day|Select tasks)$/);
  await server.assign(maria, ana, { title: "Wine order", start: "21:00" });
  await app.tap("Refresh", "Copy day");
  await app.control(/^Friday/, "checkbox").tap();
  expect(await app.page.getByRole("switch").count()).toBe(0);
  await app.tap("Copy");
  const copies = async () => (await server.ok(ana, "GET /days/2027-01-08")).tasks;
  await expect.poll(copies).toMatchObject([{ title: "Wine order" }]);

  await app.tap(/^Lights/, "Reopen task");
  await app.see(/^It goes back on its list, for anyone\./);
  await app.tap("Confirm");
  await has(app, "Give to someone");
});
