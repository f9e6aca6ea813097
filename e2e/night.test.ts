import { expect, test } from "vitest";

import { expectAccessible, startTestServer } from "./setup";
import { openApp, openAsManager } from "./setup/steps";

const SUNDAY = "2027-01-10";
const MONDAY = "2027-01-11";

function putOnNights(server, manager, { userId }) {
  const shifts = [1, 2, 3, 4, 5, 7].map((weekday) => ({ weekday, start: "22:00", end: "06:00" }));
  return server.ok(manager, "PUT /shifts", { userId, shifts });
}

const withAnaOnNights = ({ server, maria, ana }) => putOnNights(server, maria, ana);
const isOvernight = (app) => app.control("Overnight", "switch").isChecked();

test("a porter works Sunday's night into Monday offline, and what is left is missed at 12:00", async () => {
  const server = await startTestServer({ now: `${SUNDAY}T21:00:00Z` });
  const maria = await server.createCompany();
  const ana = await server.hire(maria);
  await putOnNights(server, maria, ana);
  const assign = (title, date, start) =>
    server.assign(maria, ana, { title, date, start, overnight: true });
  await assign("Papers", SUNDAY, "05:00");
  await assign("Doors", SUNDAY, "23:40");
  await assign("Lobby", MONDAY, "23:00");
  await server.clock.set(`${MONDAY}T00:02:00Z`);

  const app = await openApp(server);
  await app.signIn(ana);
  await app.see("Still to do this shift");
  const rows = app.control(/^(Doors|Papers|Lobby), /);
  expect(await rows.allInnerTexts()).toEqual([
    expect.stringMatching(/^Doors/),
    expect.stringMatching(/^Papers/),
  ]);
  await app.loseSignal();

  await app.tap(/^Doors, Next, 23:40/);
  await app.see("12:00 on Mon 11 Jan");
  await expectAccessible(app.page);
  await app.tap("Mark complete");
  await app.see("Only a manager can undo this.");
  await app.tap("Confirm");
  await app.see(/^Completed 00:0/);
  await app.tap("Back");
  await app.see("Night of Sun 10 Jan: 1 of 2 done");
  await app.tap(/^Today, /, /^Lobby, /, "Mark complete");
  await app.see(/^This task is for the shift that begins at 22:00, in about 22 hours\./);
  await app.tap("Cancel", "Back", "Back");

  await server.clock.set(`${MONDAY}T11:58:00Z`);
  await app.see("Still to do today");
  await app.tap(/^Papers, /);
  await app.control("Mark complete").waitFor();
  await server.clock.set(`${MONDAY}T12:00:01Z`);
  await app.see("This task was due by 12:00 on Mon 11 Jan. A manager can reopen it.");
  expect(await app.control("Mark complete").count()).toBe(0);
});

test("at 05:55 with the night's work done, the week is 100%, and from noon on track", async () => {
  const server = await startTestServer({ now: "2027-01-06T21:00:00Z" });
  const maria = await server.createCompany();
  const ana = await server.hire(maria);
  await putOnNights(server, maria, ana);
  const assign = (date) => server.assign(maria, ana, { date, start: "23:40", overnight: true });
  const tonight = [await assign("2027-01-06"), await assign("2027-01-06")];
  await assign("2027-01-07");
  await server.clock.set("2027-01-07T05:55:00Z");
  for (const task of tonight) await server.complete(ana, task);

  const app = await openApp(server);
  await app.signIn(ana);
  await app.see("Everything for this shift is done.");
  await app.see("2 of 2 done, 1 planned");
  await app.control(/^Wednesday 6 January\. .*2 of 2 done, 100%/).waitFor();

  await app.control("Performance", "tab").tap();
  await app.see("2 done · 0 missed · 0 open");

  await app.control("Week", "tab").tap();
  await server.clock.set("2027-01-07T09:00:00Z");
  await app.see("Nothing is open. 1 task is planned for tonight.");
  await server.clock.set("2027-01-07T14:00:00Z");
  await app.see("On track: 1 to go");

  const managers = await openApp(server);
  await managers.signIn(maria);
  await managers.control("Team", "tab").tap();
  await managers.control(/^Ana, On track: 1 to go, .*2 of 3 done, 67%/).waitFor();
});

test("the form chooses Overnight from the assignee's shift on that date, and says what it means", async () => {
  const { server, ana, app } = await openAsManager(withAnaOnNights);
  await app.tap("Assign task");
  expect(await isOvernight(app)).toBe(false);
  await app.chooseAssignee("Ana");
  await app.fill({ Title: "Papers", "Start time": "05:00" });
  await app.see(
    "Starts Thu 7 Jan, 05:00. It counts on Wed 6 Jan and is due by 12:00 on Thu 7 Jan.",
  );
  await expectAccessible(app.page);
  await app.fill({ Date: "2027-01-09" });
  await expect.poll(() => isOvernight(app)).toBe(false);
  await app.fill({ Date: "2027-01-07" });
  await app.tap("Save and add another");
  await app.see("“Papers” assigned to Ana.");

  await expect.poll(() => app.field("Title").inputValue()).toBe("");
  expect(await isOvernight(app)).toBe(true);
  await app.control("Overnight", "switch").tap();
  await app.fill({ Title: "Training" });
  await app.tap("Save");
  await app.see("“Training” assigned to Ana.");
  expect((await server.ok(ana, "GET /days/2027-01-07")).tasks).toMatchObject([
    { title: "Training", start: "09:00", overnight: false },
    { title: "Papers", start: "05:00", overnight: true },
  ]);
});

test("after midnight the form points to the night that is running, and takes its date", async () => {
  const { server, ana, app } = await openAsManager(async (company) => {
    await withAnaOnNights(company);
    await company.server.clock.set("2027-01-07T02:00:00Z");
  });
  await app.tap(/^Ana, /, "Assign task");
  await app.see("Last night's shift runs until 06:00. For that shift, choose Wed 6 Jan.");
  await app.fill({ Title: "Leak", Date: "2027-01-06", "Start time": "02:30" });
  await app.tap("Save");
  await app.see("“Leak” assigned to Ana.");
  expect((await server.ok(ana, "GET /days/2027-01-06")).tasks).toMatchObject([
    { status: "assigned", dueAt: "2027-01-07T12:00:00.000Z" },
  ]);
});
