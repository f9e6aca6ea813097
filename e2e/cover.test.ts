import { addDays } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { expectAccessible } from "./setup";
import { openAsManager } from "./setup/steps";

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

test("one cover takes a whole leave, and is taken back from the routine's card", async () => {
  const { app, server, ben } = await openAsManager(async ({ server, maria, ana }) => {
    const { userId } = ana;
    const typeId = maria.taskTypes[0].id;
    await server.ok(maria, "POST /routines", {
      name: "Pool",
      assigneeIds: [userId],
      mode: "first",
      repeat: { weekdays: EVERY_DAY },
      from: "2027-01-06",
      items: [{ title: "Skim", typeId, start: "10:00", durationMin: 30, points: 5 }],
    });
    const leave = Array.from({ length: 14 }, (_, day) => addDays("2027-01-11", day));
    await server.ok(maria, "PUT /rota", {
      days: leave.map((date) => ({ userId, date, away: true })),
    });
    return { ben: await server.hire(maria, "Ben") };
  });
  const bensFriday = async () => (await server.ok(ben, "GET /days/2027-01-15")).tasks;

  await app.openTab("Today");
  await app.tap(/^Cover: Pool, Mon 11 Jan/);
  await app.see("Who does “Pool” on 11–24 Jan?");
  await app.tap(/^Assignee: /);
  await app.page.getByRole("dialog").getByRole("button", { name: /^Ben / }).press("Enter");
  await expectAccessible(app.page);
  await app.tap("Confirm");
  await app.see("Covered on 14 dates.");
  expect(await bensFriday()).toMatchObject([{ title: "Skim" }]);

  await app.page.goto("routines");
  await app.see("Ben covers for Ana, 11–24 Jan");
  await expectAccessible(app.page);
  await app.tap(/^Take back: /, "Confirm");
  await app.see("Cover taken back.");
  await app.control(/^Take back: /).waitFor({ state: "hidden" });
  expect(await bensFriday()).toEqual([]);
});

test("one person's list is covered from the routine's card, from a chosen date", async () => {
  const { app, server, ben } = await openAsManager(async ({ server, maria, ana }) => {
    const { userId } = ana;
    const typeId = maria.taskTypes[0].id;
    await server.ok(maria, "POST /routines", {
      name: "Pool",
      assigneeIds: [userId, maria.userId],
      mode: "each",
      repeat: { weekdays: EVERY_DAY },
      from: "2027-01-06",
      items: [{ title: "Skim", typeId, start: "10:00", durationMin: 30, points: 5 }],
    });
    const leave = ["2027-01-07", "2027-01-08", "2027-01-09"];
    await server.ok(maria, "PUT /rota", {
      days: leave.map((date) => ({ userId, date, away: true })),
    });
    return { ben: await server.hire(maria, "Ben") };
  });

  await app.tap("Routines", /^Cover: Pool, .*Ana.* is away on 3 /);
  await app.page.getByRole("dialog").getByText("Fri 8 Jan").tap();
  await app.see("Who does “Pool” on 8–9 Jan?");
  await app.tap(/^Assignee: /);
  await app.page.getByRole("dialog").getByRole("button", { name: /^Ben / }).press("Enter");
  await expectAccessible(app.page);
  await app.tap("Confirm");
  await app.see("Ben covers for Ana, 8–9 Jan");
  await app.see("Ana is away on Thu 7 Jan");
  expect((await server.ok(ben, "GET /days/2027-01-08")).tasks).toMatchObject([{ title: "Skim" }]);
});

test("the routine editor follows a night worker, and leaves out a today that makes nothing", async () => {
  const { app } = await openAsManager(async ({ server, maria, ana }) => {
    const shifts = EVERY_DAY.map((weekday) => ({ weekday, start: "22:00", end: "06:00" }));
    await server.ok(maria, "PUT /shifts", { userId: ana.userId, shifts });
    return {};
  });
  await app.tap("Routines", "New routine", /^People: /);
  await app.control(/^Ana/, "checkbox").tap();
  await app.tap("Done");
  const overnight = app.control("Overnight", "switch");
  await expect.poll(() => overnight.isChecked()).toBe(true);

  await app.fill({ Name: "Rounds", "Titles, one a line": "Doors", "Start time": "02:00" });
  await app.tap("Add 1 task");
  const nextDates = () => app.control("Next dates", "group").innerText();
  await expect.poll(nextDates).toMatch(/^Every day\s+Wed 6 Jan\s+Ana/);
  await overnight.tap();
  await expect.poll(nextDates).toMatch(/^Every day\s+Thu 7 Jan\s+Ana/);
  await app.tap("Save");
  await app.see("Next: Thu 7 Jan, Ana");
});
