import { picture } from "@shiftpoints/backend/test/routeTable";
import { expect, test } from "vitest";

import { expectAccessible, startTestServer } from "./setup";
import { misfitsOf } from "./setup/misfits";
import { openApp, openAsManager } from "./setup/steps";

const TODAY = "2027-01-06";
const COLLEAGUES = ["Dora", "Emil", "Farah", "Gus", "Hana", "Ivo", "Jun", "Kai"];

/** Thirteen people at 11:00 on a Wednesday, with something of every kind for their manager. */
async function busyMorning() {
  const server = await startTestServer({ now: "2027-01-05T09:00:00Z" });
  const maria = await server.createCompany();
  const ana = await server.hire(maria, "Ana Silva", "ana@example.com");
  const namesake = await server.hire(maria, "Ana Silva", "ana.s@example.com");
  const ben = await server.hire(maria, "Ben Okonkwo-Vandenberghe");
  const cleo = await server.hire(maria, "Cleo");
  const others = [];
  for (const name of COLLEAGUES) others.push(await server.hire(maria, name));
  await server.ok(ben, "PUT /me/photo", await picture().jpeg().toBuffer());

  const assign = (person, title, fields = {}) =>
    server.assign(maria, person, { title, date: TODAY, start: "14:00", ...fields });
  for (const room of [1, 2, 3, 4, 5]) await assign(ana, `Room ${room}`, { date: "2027-01-05" });
  const day = { start: "08:00", end: "16:00" };
  await server.ok(maria, "PUT /shifts", { userId: ben.userId, shifts: [{ weekday: 3, ...day }] });
  await server.ok(maria, "PUT /rota", {
    days: [
      ...[ana, ...others].map(({ userId }) => ({ userId, date: TODAY, shift: day })),
      { userId: cleo.userId, date: TODAY, shift: { start: "14:00", end: "22:00" } },
      { userId: namesake.userId, date: TODAY, away: true },
    ],
  });
  for (const start of ["08:00", "09:00", "10:00"]) await assign(ben, `Hall at ${start}`, { start });
  const locked = await assign(ana, "Room 204", { start: "10:00" });
  await assign(cleo, "Bar");
  await assign(namesake, "Laundry");
  const noted = [];
  for (const person of others) noted.push(await assign(person, "Kitchen"));

  await server.clock.set("2027-01-06T09:12:00Z");
  await server.ok(ben, "GET /sync");
  await server.clock.set("2027-01-06T10:58:00Z");
  await server.complete(others[0], noted[0], { note: "Out of soap" });
  await server.clock.set("2027-01-06T11:00:00Z");
  await server.complete(others[1], noted[1], { note: "Leak under sink!" });
  await server.ok(ana, `POST /tasks/${locked.id}/flag`, {
    reason: "no_access",
    note: "Do not disturb",
  });
  await server.ok(maria, "POST /routines", {
    name: "Pool",
    assigneeIds: [cleo.userId],
    mode: "first",
    repeat: { weekdays: [4] },
    from: TODAY,
    until: "2027-01-08",
    items: [
      { title: "Skim", typeId: maria.taskTypes[0].id, start: "10:00", durationMin: 30, points: 5 },
    ],
  });
  return { server, maria, ana, ben, cleo, others, noted };
}

async function openWeek(server, maria, phone = {}) {
  const app = await openApp(server, phone);
  await app.signIn(maria);
  await app.untilStarted();
  await app.control(/^Your team today/).waitFor();
  return app;
}

/** Opens the app again, and gives what it asks of the server until it has been quiet for a while. */
async function requestsOfStart({ page, untilStarted }) {
  const asked = [];
  const note = (request) =>
    request.headers().authorization && asked.push(new URL(request.url()).pathname);
  page.on("request", note);
  await page.reload();
  await expect.poll(() => asked).toEqual(expect.arrayContaining(["/board", "/sync"]));
  await untilStarted();
  page.off("request", note);
  return asked.sort();
}

const heading = (app, name) => app.control(name, "heading");

test("one tap shows who is behind and every note, and two more excuse a flagged task", async () => {
  const { server, maria, ana, others, noted } = await busyMorning();
  // Tall, since only the rows near the view are mounted.
  const app = await openWeek(server, maria, { height: 2600 });
  await app.see("8 things need you · 2 people are behind");

  expect(await requestsOfStart(app)).toEqual(["/board", "/sync"]);

  await app.tap(/^Your team today/);
  await app.see("Out of soap");
  const people = await app
    .control(/ done, |, 1 task, /)
    .evaluateAll((cards) => cards.map((card) => card.ariaLabel));
  expect([people[0], people[1], people.at(-1)]).toEqual([
    "Ben Okonkwo-Vandenberghe, 3 late, 0 of 3 done, Shift 08:00–16:00, Last heard 09:12",
    "Ana Silva (ana@example.com), 1 late, 0 of 1 done, Shift 08:00–16:00, Phone in touch",
    "Cleo, On track, 1 task, Shift 14:00–22:00",
  ]);
  expect(await app.text(/^(Out of soap|Leak under sink!)$/).allTextContents()).toEqual([
    "Leak under sink!",
    "Out of soap",
  ]);
  await app.control(/^Ben /).locator("img").waitFor({ state: "attached" });

  await app.see(/^Waiting: .*Skim/);
  await app.see("Do not disturb");
  await app.tap(/^Excuse: Room 204/, "Confirm");
  await app.see("7 things need you · 1 person is behind");
  expect((await server.ok(ana, `GET /days/${TODAY}`)).excused).toMatchObject([
    { title: "Room 204" },
  ]);

  // It keeps itself fresh.
  await server.complete(others[2], noted[2], { note: "Bulb is out" });
  await server.clock.set("2027-01-06T11:00:30Z");
  await app.runChecks();
  await app.see("Bulb is out");

  // It steps through dates, and opens from the cache.
  await app.tap("Previous day");
  await heading(app, "Missed (5)").waitFor();
  await app.context.route(/\/(board|sync|week|me)(\?|$)/, (route) => route.abort());
  await server.clock.set("2027-01-06T11:30:00Z");
  await app.page.goto("today");
  await app.see("Bulb is out");
  await app.see("Updated 11:00");
  await app.tap(/^Excuse: Laundry/);
  await app.context.setOffline(true);
  await app.tap("Confirm");
  await app.see(/^This needs a connection/);
  await app.see("Laundry");
});

test("at a desk the whole team fits, and everything is settled by keyboard", async () => {
  const { server, maria, ana, ben, cleo } = await busyMorning();
  const app = await openWeek(server, maria, { width: 1280, height: 800 });
  const press = async (name, role = "button", key = "Enter") => {
    await app.control(name, role).focus();
    await app.page.keyboard.press(key);
  };

  await press("Team", "tab");
  const cards = app.control(/, (Employee|Manager), /);
  await expect.poll(() => cards.count()).toBe(13);
  const boxes = await cards.evaluateAll((all) =>
    all.map((one) => one.getBoundingClientRect().bottom),
  );
  expect(Math.max(...boxes)).toBeLessThan((await app.control("Assign task").boundingBox()).y);
  expect((await app.page.getByTestId("tabs").boundingBox()).height).toBe(800);

  await press("Today", "tab");
  // However much needs the manager, those who are behind are in view beside it.
  const behind = await app.control(/^Ben .*3 late/).boundingBox();
  expect(behind.y + behind.height).toBeLessThan(800);

  await press("Select all: Missed yesterday");
  await press(/^Select Room 1/, "checkbox", "Space");
  await press("Excuse: 4 selected");
  await app.fill({ Reason: "Floor closed" });
  await press("Confirm");
  await heading(app, "Missed yesterday (1)").waitFor();
  expect((await server.ok(ana, "GET /days/2027-01-05")).excused).toHaveLength(4);

  await press(/^Reopen: Room 1/);
  await press("Confirm");
  await press(/^Ana Silva.* 1 open from before/);
  await heading(app, "Week").waitFor();
  await app.see("Room 1");
  await press("Back");

  await press(/^Reassign: Room 204/);
  await press(/^Give to: /);
  await app.control(/^Dora.* 0 min left/, "checkbox").waitFor();
  await press(/^Dora/, "checkbox", "Space");
  await expectAccessible(app.page);
  await press("Done");
  await press("Confirm");
  await app.control(/^Dora, 1 late, 1 of 2 done/).waitFor();

  await press(/^Move: Laundry/);
  await press("Confirm");
  await app.text("Laundry").waitFor({ state: "hidden" });

  const [bar] = (await server.ok(cleo, `GET /days/${TODAY}`)).tasks;
  await server.ok(cleo, `POST /tasks/${bar.id}/flag`, { reason: "other" });
  await press("Refresh");
  await press(/^Dismiss: Bar/);
  await heading(app, "Flags (1)").waitFor({ state: "hidden" });

  await press("Cover: Pool, Thu 7 Jan");
  await press(/^Assignee: /);
  await app.page.getByRole("dialog").getByRole("button", { name: /^Ben / }).press("Enter");
  await press("Confirm");
  await app.see("2 people are behind");
  expect((await server.ok(ben, "GET /days/2027-01-07")).tasks).toMatchObject([{ title: "Skim" }]);
});

test("misses that are to stand are dismissed, singly or together, and still count", async () => {
  const { server, maria, ana } = await busyMorning();
  const app = await openWeek(server, maria);
  await app.openTab("Today");

  await app.tap("Show all 5: Missed yesterday", /^Dismiss: Room 5/);
  await app.see("Dismissed. It still counts as missed.");
  await heading(app, "Missed yesterday (4)").waitFor();
  await app.tap("Select all: Missed yesterday", "Dismiss: 4 selected");
  await app.see("3 things need you · 2 people are behind");

  await app.page.reload();
  await app.see("3 things need you · 2 people are behind");
  expect(await server.ok(ana, "GET /days/2027-01-05")).toMatchObject({ completed: 0, counted: 5 });
  await app.tap("Edit: Pool, Thu 7 Jan");
  await app.see("Edit routine");
});

test("in the evening: work left undone, a reason that stays with its task, and who was first", async () => {
  const { app, server, maria, ben, bar } = await openAsManager(async ({ server, maria, ana }) => {
    const ben = await server.hire(maria, "Ben");
    const shift = { start: "08:00", end: "16:00" };
    await server.ok(maria, "PUT /rota", { days: [{ userId: ana.userId, date: TODAY, shift }] });
    const hall = await server.assign(maria, ana, { title: "Hall" });
    const bar = await server.assign(maria, ben, { title: "Bar" });
    await server.ok(ana, `POST /tasks/${hall.id}/flag`, { reason: "other" });
    await server.ok(ben, `POST /tasks/${bar.id}/flag`, { reason: "did_it" });
    await server.clock.set("2027-01-06T18:00:00Z");
    return { ben, bar };
  });
  await app.openTab("Today");
  await app.see("2 things need you · 1 person is behind · 1 person has work left undone");
  await app.control(/^Ana, 1 left undone/).waitFor();

  await app.tap(/^Excuse: Hall/);
  await app.fill({ Reason: "Her migraine" });
  await app.tap("Cancel", /^Excuse: Bar/);
  expect(await app.field("Reason").inputValue()).toBe("");

  await server.ok(maria, "POST /tasks/settle", { action: "credit", tasks: [{ id: bar.id }] });
  await app.tap("Confirm");
  await app.see("Credited by Maria");

  await server.ok(ben, "DELETE /me", { password: ben.password });
  await app.tap(/^Excuse: Hall/, "Confirm");
  await app.see("Nothing needs you");
  await app.see("Former members: 1 of 1 done");
});

test("Today fits and is accessible, full and empty", async () => {
  const { server, maria } = await busyMorning();
  for (const phone of [
    { colorScheme: "light", width: 390 },
    { colorScheme: "dark", width: 320 },
    { colorScheme: "light", width: 320, textScale: 2 },
    { colorScheme: "dark", width: 1280 },
  ]) {
    const app = await openWeek(server, maria, phone);
    await app.openTab("Today");
    await app.control(/^Select Room 204/, "checkbox").tap();
    await app.page.setViewportSize({ width: phone.width, height: 2600 });
    await app.see(/^Ben /);
    await expectAccessible(app.page);
    expect(await misfitsOf(app.page)).toEqual([]);

    await app.page.setViewportSize({ width: phone.width, height: 844 });
    await app.page.goto("today?date=2027-02-01");
    await app.see("No shifts or tasks on this day");
    await expectAccessible(app.page);
    expect(await misfitsOf(app.page)).toEqual([]);
    await app.close();
  }
}, 300_000);
