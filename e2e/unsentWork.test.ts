import { DAY_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { bar, button, completeTask, confirm, startShift, text } from "./offline/basement";
import { expectAccessible } from "./setup";

const toast = (page, words: string) => page.getByRole("status").getByText(words);
const noteField = (page) => page.getByLabel("Note", { exact: true }).filter({ visible: true });
const anyBar = (page) => page.getByRole("button", { name: /Open unsent work/ });

async function completedAndRewritten() {
  const shift = await startShift();
  const { page, server, maria, task } = shift;
  const change = { title: "Clean the pool", description: "Both filters", points: 90 };
  await server.ok(maria, `PATCH /tasks/${task.id}`, change);
  await shift.goOffline();
  await completeTask(page, task, "The tap drips");
  await shift.goOnline();
  await toast(page, "Task changed by your manager.").waitFor();
  await toast(page, "“Room 101”").waitFor();
  await bar(page, "1 not accepted").tap();
  return shift;
}

test("a rewritten task shows what changed, and one tap completes it with her note", async () => {
  const { page, context, ana, dayOf } = await completedAndRewritten();
  const card = page.getByRole("group", { name: "Room 101" });
  await card.getByText("Its title is now “Clean the pool”.").waitFor();
  await card.getByText("Both filters").waitFor();
  await expectAccessible(page);
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await button(page, "Copy note").tap();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe("The tap drips");

  await button(page, "Complete again").tap();
  await toast(page, "You earned 90 points and the 10-point bonus.").waitFor();
  await text(page, "Nothing is waiting").waitFor();
  expect(await dayOf(ana)).toMatchObject({ points: 100, tasks: [{ note: "The tap drips" }] });
});

test("a refused task opens with her note, and the bar goes once it is redone", async () => {
  const { page, ana, dayOf } = await completedAndRewritten();
  await button(page, "Open task").tap();
  await expect.poll(() => noteField(page).inputValue()).toBe("The tap drips");
  await confirm(page, "Mark complete");

  await anyBar(page).waitFor({ state: "hidden" });
  await expect.poll(() => dayOf(ana)).toMatchObject({ tasks: [{ note: "The tap drips" }] });
});

test("other points and a bonus that waits are told, and stay to be read", async () => {
  const { page, server, maria, ana, task, goOffline, goOnline } = await startShift();
  await server.ok(maria, `PATCH /tasks/${task.id}`, { points: 2 });
  await server.assign(maria, ana, { title: "Fold towels" });
  await goOffline();
  await completeTask(page, task);
  await goOnline();
  await toast(page, "You earned 2 points, not 20.").waitFor();

  await page.reload();
  await bar(page, "1 change to your points").tap();
  await text(page, /bonus now waits.*“Fold towels”/).waitFor();
  await button(page, "Dismiss").tap();
  await text(page, "Nothing is waiting").waitFor();
});

test("a half-typed note on a reassigned task is under Unsent work, and signing out warns of it", async () => {
  const { page, server, maria, task } = await startShift();
  await page.goto(`tasks/${task.id}`);
  await noteField(page).fill("Half a note");
  expect(await anyBar(page).count()).toBe(0);
  await server.ok(maria, `PATCH /tasks/${task.id}`, { assigneeId: maria.userId });

  await page.goto("");
  await bar(page, "1 unsent note").tap();
  await page.getByRole("group", { name: "Room 101" }).getByText("Half a note").waitFor();
  await page.goto("profile");
  await button(page, "Sign out").tap();
  await text(page, "Your half-typed note on “Room 101” will be deleted.").waitFor();
});

test("Confirm after midnight is refused on the spot, with the note kept", async () => {
  const { page, server, task, goOffline } = await startShift({
    server: { now: "2027-01-06T23:50Z" },
  });
  await goOffline();
  await page.goto(`tasks/${task.id}`);
  await noteField(page).fill("Lamp broken");
  await button(page, "Mark complete").tap();
  await server.clock.set(Date.parse("2027-01-07T00:00:05Z"));
  await button(page, "Confirm").tap();

  await toast(page, "Not completed. This task's deadline had passed.").waitFor();
  await bar(page, "Offline · 1 unsent note").waitFor();
  await text(page, "Lamp broken").waitFor();
  expect(await page.getByText("Waiting to send").count()).toBe(0);
});

test("work that has waited for days says by when it must be sent", async () => {
  const { page, server, task, goOffline } = await startShift();
  await goOffline();
  await completeTask(page, task);
  await server.clock.advance(3 * DAY_MS);

  await bar(page, "Offline · 1 waiting · send by Wed 20 Jan").tap();
  await text(page, "Find a connection by the end of Wed 20 Jan.").waitFor();
});
