import { DAY_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { expectAccessible } from "./setup";
import { openAsManager } from "./setup/steps";

const NEEDS_CONNECTION = /^This needs a connection\./;

const tasksOf = async (server, person, date = "2027-01-06") =>
  (await server.ok(person, `GET /days/${date}`)).tasks;

const withAnasTask = async ({ server, maria, ana }) => ({ task: await server.assign(maria, ana) });

test("Assign Task names each broken limit, reads other scripts' digits and warns of midnight", async () => {
  // The phone's own date is already 7 January.
  const phone = { timeZone: "Pacific/Kiritimati", clockSkewMs: 3 * 3_600_000 };
  const { server, ana, app } = await openAsManager(undefined, phone);
  await app.tap("Assign task");
  expect(await app.field("Date").inputValue()).toBe("2027-01-06");
  await app.fill({ Title: "x".repeat(81), Description: "x".repeat(1001), "Start time": "" });
  await app.fill({ "Duration (minutes)": "4", Points: "" });
  await app.tap("Save");
  await app.see("Title can have at most 80 characters");
  await app.see("Description can have at most 1000 characters");
  await app.see("Choose a time");
  await app.see("Duration must be a whole number from 5 to 480");
  await app.see("Points must be a whole number from 0 to 100");
  await expectAccessible(app.page);

  await app.chooseAssignee("Ana");
  await app.fill({ Title: " Night round ", Description: "All floors", Date: "2027-01-05" });
  await app.fill({ "Start time": "23:30", "Duration (minutes)": "٤٥", Points: "２０" });
  await app.see(/^This task would run past midnight/);
  await app.tap("Save");
  await app.see("Choose today or a later date");
  await app.fill({ Date: "2027-01-06" });
  await app.tap("Save");

  await app.control("Ana, On track: 1 to go, Employee, 0 of 1 done, 0%").waitFor();
  expect(await tasksOf(server, ana)).toMatchObject([
    {
      title: "Night round",
      description: "All floors",
      start: "23:30",
      durationMin: 45,
      points: 20,
    },
  ]);
});

test("Save and add another keeps the assignee, date and type, and a double tap makes one task", async () => {
  const { server, ana, app } = await openAsManager();
  await app.tap(/^Ana, /, "Assign task");
  await app.control("Cleaning", "radio").tap();
  await app.fill({ Title: "Room 101", Description: "Cot", Date: "2027-01-08" });
  await app.tap("Save and add another");
  const toast = await app.text("“Room 101” assigned to Ana.").first().boundingBox();
  const scroller = app.page.locator("div[tabindex='0']", { has: app.field("Title") });
  const form = await scroller.last().boundingBox();
  expect(toast.y, "the toast covers no field").toBeGreaterThanOrEqual(form.y + form.height);
  await expect.poll(() => app.field("Title").inputValue()).toBe("");

  await app.fill({ Title: "Room 102" });
  await app.control("Save").evaluate((button) => [button.click(), button.click()]);
  await app.see("Role and access");
  expect(await tasksOf(server, ana, "2027-01-08")).toMatchObject([
    { title: "Room 101", typeName: "Cleaning", description: "Cot" },
    { title: "Room 102", typeName: "Cleaning", description: "" },
  ]);
});

test("a Save after a lost answer ends with one task, as last edited", async () => {
  const { server, maria, ana, app } = await openAsManager();
  await app.tap(/^Ana, /, "Assign task");
  await app.fill({ Title: "Room 101" });
  await app.loseNextAnswer("POST", /\/tasks$/);
  await app.tap("Save");
  await app.see(NEEDS_CONNECTION);
  expect(await tasksOf(server, ana)).toHaveLength(1);

  await app.chooseAssignee("Maria (you)");
  await app.fill({ Title: "Room 102", Points: "35" });
  await app.tap("Save");
  await app.see("“Room 102” assigned to Maria.");
  expect(await tasksOf(server, ana)).toEqual([]);
  expect(await tasksOf(server, maria)).toMatchObject([{ title: "Room 102", points: 35 }]);
});

test("offline the form keeps what was typed, and asks before it is left", async () => {
  const { app } = await openAsManager();
  await app.tap(/^Ana, /, "Assign task");
  await app.fill({ Title: "Room 101" });
  await app.context.setOffline(true);
  await app.tap("Save");
  await app.see(NEEDS_CONNECTION);

  await app.page.evaluate(() => history.back());
  await app.see("Leave without saving?");
  await app.tap("Cancel");
  expect(await app.field("Title").inputValue()).toBe("Room 101");
  await app.tap("Back", "Confirm");
  await app.see("Role and access");
});

test("a task that a manager gives herself is on her Week, Day and Performance at once", async () => {
  const { app } = await openAsManager();
  await app.openTab("Performance");
  await app.see("0 done · 0 missed · 0 open");
  await app.openTab("Week");
  await app.tap(/^Today, /, "Assign a task");
  await app.fill({ Title: "Count the till" });
  await app.tap("Save");

  await app.control(/^Count the till, /).waitFor();
  await app.tap("Back");
  await app.control(/^Today, .*0 of 1 done, 0%/).waitFor();
  await app.openTab("Performance");
  await app.see("0 done · 0 missed · 1 open");
});

test("a task moved to another person and week leaves the old one, without a refresh", async () => {
  const { app } = await openAsManager(withAnasTask);
  await app.tap(/^Ana, /, "Open week", /^Clean room 101, /);
  await app.see("Assigned to Ana");
  await expectAccessible(app.page);
  await app.tap("Edit or reassign");
  await app.chooseAssignee("Maria (you)");
  await app.fill({ Date: "2027-01-12" });
  await expectAccessible(app.page);
  await app.cutOffReads();
  await app.tap("Save");

  await app.see("Assigned to Maria (you)");
  await app.see("Tue 12 Jan, 09:00");
  await app.tap("Back");
  await app.see("No tasks this week.");
  await app.tap("Back", "Back");
  await app.openTab("Week");
  await app.tap("Next week");
  await app.control(/^Tuesday 12 January\. .*1 task planned/).waitFor();
});

test("an edit opened by its link sends only what changed, also after a lost answer", async () => {
  const { server, maria, ana, task, app } = await openAsManager(withAnasTask);
  await app.page.goto(`tasks/${task.id}`);
  await app.tap("Edit or reassign");
  await app.fill({ Title: "A slip" });
  await server.ok(maria, `PATCH /tasks/${task.id}`, { points: 50 });
  await app.loseNextAnswer("PATCH", /\/tasks\//);
  await app.tap("Save");
  await app.see(NEEDS_CONNECTION);

  await app.fill({ Title: task.title, Date: "2027-03-01" });
  await app.tap("Save");
  await app.see(/^Not saved: this task has changed/);
  await app.tap("Save");
  await app.see("Mon 1 Mar, 09:00");
  expect(await tasksOf(server, ana, "2027-03-01")).toMatchObject([
    { title: task.title, points: 50 },
  ]);
});

test("a completed task is reopened and then deleted, each after a question", async () => {
  const { server, ana, app } = await openAsManager(async (company) => {
    const { task } = await withAnasTask(company);
    await company.server.complete(company.ana, task, { note: "Done early" });
  });
  await app.tap(/^Ana, /, "Open week", /^Today, /, /^Clean room 101, /);
  await app.see("Done early");
  expect(await app.control(/^(Delete task|Edit or reassign)$/).count()).toBe(0);
  await app.tap("Reopen task", "Confirm");
  await app.see("Task reopened.");
  expect(await tasksOf(server, ana)).toMatchObject([{ status: "assigned", note: null }]);

  await app.loseNextAnswer("DELETE", /\/tasks\//);
  await app.cutOffReads();
  await app.tap("Delete task", "Confirm");
  await app.see(NEEDS_CONNECTION);
  await app.tap("Delete task", "Confirm");
  await app.see("Task deleted.");
  await app.see("No tasks on this day.");
  expect(await tasksOf(server, ana)).toEqual([]);
});

test("a missed task can be edited on its past date, and reopened", async () => {
  const { server, ana, task, app } = await openAsManager(async (company) => {
    const prepared = await withAnasTask(company);
    await company.server.clock.advance(DAY_MS);
    return prepared;
  });
  await app.page.goto(`tasks/${task.id}`);
  await app.tap("Edit or reassign");
  await app.see(/^This date has passed/);
  await app.fill({ Points: "5" });
  await app.tap("Save", "Reopen task", "Confirm");
  await app.see("Task reopened.");
  expect(await tasksOf(server, ana)).toMatchObject([{ status: "assigned", points: 5 }]);
});
