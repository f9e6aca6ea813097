// Steps, photos and problems from end to end. The employee does her part offline, across a reload.

import { expect, test } from "vitest";

import { startShift, storedKeys } from "./offline/basement";
import { expectAccessible } from "./setup";
import { misfitsOf } from "./setup/misfits";
import { openApp, stepsOn } from "./setup/steps";

async function anaWith(tasks) {
  const shift = await startShift({ tasks, width: 360, height: 640 });
  const { page, server } = shift;
  const app = { ...shift, ...stepsOn(page) };

  return {
    ...app,

    async managersToday() {
      const manager = await openApp(server);
      await manager.signIn(shift.maria);
      await manager.untilStarted();
      await manager.openTab("Today");
      return manager;
    },
  };
}

const picture = ({ page }, name) => page.getByRole("img", { name, exact: true }).first();

const isInView = (locator) =>
  locator.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });

test("a fridge log opens at its minute, and a warm fridge needs a word and still pays", async () => {
  const steps = [
    { id: "fridge", kind: "number", label: "Fridge", unit: "°F", min: 33, max: 41 },
    { id: "freezer", kind: "number", label: "Freezer", unit: "°F", max: 0 },
    { id: "seals", kind: "check", label: "Seals are clean" },
  ];
  const app = await anaWith([
    { title: "Fridge log", start: "10:00", notBefore: true, steps },
    { title: "Mop", start: "11:00" },
  ]);
  const { page, server, maria, task } = app;
  await app.goOffline();

  await app.control(/^Mop, Next, /).waitFor();
  expect(await app.control("Open the steps of Fridge log").count()).toBe(0);
  await app.tap(/^Fridge log, 10:00, .*3 steps, Assigned, From 10:00/);
  await server.clock.set("2027-01-06T09:59:40Z");
  await app.see("Seals are clean");
  expect(await app.control("Available from 10:00").isDisabled()).toBe(true);
  expect(await page.getByRole("textbox").count()).toBe(0);
  await server.clock.set("2027-01-06T10:00:00Z");
  await app.control("Mark complete").waitFor();
  await app.tap("Back");
  await app.control(/^Fridge log, Next, /).waitFor();
  await app.tap("Open the steps of Fridge log");

  await app.fill({ "Fridge (°F)": "7.250" });
  await app.see("This can be read in two ways. Type 7.2500 or 7250.");
  await app.fill({ "Fridge (°F)": "55" });
  await app.see("Too high. It should be 33 to 41 °F.");
  await app.tap("Mark complete");
  await app.see("2 steps still need an answer.");
  await app.see("Freezer, Seals are clean");
  expect(await isInView(app.field("Freezer (°F)"))).toBe(true);
  await page.keyboard.type("3,5");
  await app.tap("Plus or minus: Freezer (°F)");
  await expectAccessible(page);
  expect(await misfitsOf(page)).toEqual([]);
  await app.control(/^Seals are clean/, "checkbox").tap();

  await page.reload();
  await app.see("3 of 3 answered");
  await app.tap("Mark complete");
  await app.see("A reading is out of range. Say what you did about it.");
  expect(await isInView(app.field("What did you do about it?"))).toBe(true);
  await page.keyboard.type("Moved the milk");
  await app.tap("Mark complete", "Confirm");
  await app.see("Task completed. You earned 20 points.");
  await page.reload();
  await app.see("Fridge: 55 °F");

  await app.goOnline();
  await expect
    .poll(() => server.ok(maria, `GET /tasks/${task.id}`))
    .toMatchObject({
      note: "Moved the milk",
      results: [{ value: 55 }, { value: -3.5 }, { done: true }],
    });
  await app.tap("Back", "Your reports");
  await app.see("Open");
  await app.see("Moved the milk");
  expect((await server.ok(maria, "GET /problems")).problems).toHaveLength(1);
});

test("a room's photo is sent back, and the room is done again with a new one", async () => {
  const steps = [
    { id: "bins", kind: "check", label: "Bins emptied" },
    { id: "bed", kind: "photo", label: "The bed" },
  ];
  const app = await anaWith([{ title: "Room 101", needsCheck: true, steps }]);
  const { page, server, maria, task } = app;

  async function doRoom() {
    await app.goOffline();
    await app.see("0 of 2 answered");
    await app.control("Bins emptied", "checkbox").tap();
    await app.shoot("Take photo: The bed");
    await app.see("2 of 2 answered");
    await page.reload();
    await app.tap("Enlarge photo: The bed");
    await page.getByRole("dialog").getByRole("img", { name: "The bed" }).waitFor();
    await app.tap("Done", "Mark complete", "Confirm");
    await app.see("It is waiting to be checked.");

    await app.goOnline();
    const onServer = () => server.ok(maria, `GET /tasks/${task.id}`);
    await expect.poll(onServer).toMatchObject({ status: "completed" });
    const { photoId } = (await onServer()).results[1];
    await expect
      .poll(async () => (await server.call(maria, `GET /task-photos/${photoId}`)).status)
      .toBe(200);
    return photoId;
  }

  await app.tap("Open the steps of Room 101");
  const firstPhoto = await doRoom();
  const manager = await app.managersToday();
  await picture(manager, "The bed").waitFor();
  await manager.tap("Send back: Room 101, Ana");
  await manager.fill({ Note: "The sheet is creased" });
  await manager.tap("Confirm");
  await manager.see("Task sent back.");

  await app.tap("Back", "Refresh", /^Room 101, .*Sent back/);
  await app.see(/^Sent back by Maria, /);
  await app.see("The sheet is creased");
  expect(await doRoom()).not.toBe(firstPhoto);

  await manager.tap("Refresh", "Pass: Room 101, Ana");
  await manager.see("Task passed.");
  await app.tap("Refresh");
  await app.see(/^Passed by Maria, /);
  expect(await app.dayOf(app.ana)).toMatchObject({ completed: 1, points: 30 });
});

test("a leak goes from her report to its repair, and she is told", async () => {
  const app = await anaWith([{ title: "Room 101" }]);
  const { page, server, maria, task } = app;
  const ben = await server.hire(maria, "Ben");
  await app.goOffline();

  await app.tap(/^Room 101, /, "Report a problem", "Send report");
  await app.see("Say what is wrong, or take a photo");
  await app.fill({ "What is wrong?": "The sink leaks" });
  await app.shoot("Take photo");
  await app.shoot("Take another photo");
  await app.tap("Remove photo 2", "Back");
  await app.control("Mark complete").waitFor();
  await page.waitForURL(/tasks/);
  await page.reload();
  await app.tap("Finish your unsent report");
  await picture(app, "Photo 1").waitFor();
  await expectAccessible(page);
  await app.control("Send report").dblclick();
  await app.see("Report saved for your manager.");
  await app.tap("Mark complete", "Confirm");
  await app.see(/^Task completed/);
  await page.goto("week");
  await app.tap("Your reports");
  await app.see("Waiting to send");
  await picture(app, "Photo 1").waitFor();

  await app.goOnline();
  await app.see("Open");
  await expect.poll(() => storedKeys(page, ".queue.")).toEqual([]);
  expect((await server.ok(maria, "GET /problems")).problems).toMatchObject([
    { text: "The sink leaks", taskId: task.id, photoIds: [expect.any(String)] },
  ]);
  const manager = await app.managersToday();
  await manager.tap(/^Make a task/);
  await manager.page.getByRole("dialog").getByText("Ben", { exact: true }).tap();
  await manager.see("1 problem waits for its repair");
  await app.tap("Refresh");
  await app.see("Being repaired");
  await expectAccessible(page);
  await app.tap("Back");

  await server.complete(ben, (await app.dayOf(ben)).tasks[0]);
  await app.runChecks();
  const news = app.control("1 problem that you reported was fixed.");
  await news.waitFor();
  await app.tap(/^A problem that you reported was fixed/);
  await app.see("Fixed");
  await app.tap("Back");
  await app.control("Your reports").waitFor();
  expect(await news.count()).toBe(0);
});
