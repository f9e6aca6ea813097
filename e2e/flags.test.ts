import { expect, test } from "vitest";

import { bar, button, confirm, startShift, text } from "./offline/basement";
import { expectAccessible } from "./setup";
import { openApp } from "./setup/steps";

const NOTE = "Do not disturb on the door";

async function flag(page, task, reason: string, note: string) {
  await page.goto(`tasks/${task.id}`);
  await button(page, "Can't do it").tap();
  const sheet = page.getByRole("dialog");
  await sheet.getByLabel("Note", { exact: true }).fill(note);
  await sheet.getByRole("radio", { name: reason }).tap();
  await button(page, "Confirm").tap();
  await text(page, "Task flagged for your manager.").waitFor();
}

test("Ana flags tasks offline, and Maria excuses one and reopens it with a reason", async () => {
  const shift = await startShift({ taskCount: 3 });
  const { page, server, maria, ana, tasks } = shift;
  await shift.goOffline();

  await page.goto(`tasks/${tasks[0].id}`);
  await button(page, "Can't do it").tap();
  await page.getByRole("dialog").getByLabel("Note", { exact: true }).fill("Do not dist");
  await button(page, "Confirm").tap();
  await text(page, "Choose a reason").waitFor();
  await expectAccessible(page);
  await page.reload();
  await expect
    .poll(() => page.getByLabel("Note", { exact: true }).inputValue())
    .toBe("Do not dist");

  await flag(page, tasks[0], "No access", NOTE);
  await flag(page, tasks[1], "No supplies", "No towels");
  await confirm(page, "Withdraw flag");
  await text(page, "Flag withdrawn.").waitFor();
  await flag(page, tasks[2], "Something is broken", "The lock is stuck");
  await page.goto("");
  await page.getByRole("button", { name: /^Room 101, .*Flagged, Waiting to send/ }).waitFor();
  await bar(page, "Offline · 4 waiting").tap();
  await text(page, /^Flagged .* · No access$/).waitFor();

  await server.start();
  await server.ok(maria, `DELETE /tasks/${tasks[2].id}`);
  await shift.context.setOffline(false);
  const refused = page.getByRole("group", { name: "Room 103" });
  await refused.getByText(/Your manager has it as a problem all the same\./).waitFor();
  await refused.getByText("The lock is stuck").waitFor();
  const flags = async () => (await shift.dayOf(ana)).tasks.map((task) => task.flag?.note ?? null);
  await expect.poll(async () => (await flags()).filter(Boolean)).toEqual([NOTE]);

  const manager = await openApp(server);
  await manager.signIn(maria);
  await manager.page.goto(`tasks/${tasks[0].id}`);
  await manager.see(NOTE);
  await manager.tap("Excuse task");
  await manager.fill({ Reason: "The guest stayed in" });
  await manager.tap("Confirm");
  await manager.see("An excused task counts in no figure.");

  await page.goto("days/2027-01-06");
  await page.getByRole("group", { name: "Room 101" }).getByText("The guest stayed in").waitFor();
  expect(await shift.dayOf(ana)).toMatchObject({ counted: 1 });
  await expectAccessible(page);

  const shifts = [{ weekday: 1, start: "09:00", end: "17:00" }];
  await server.ok(maria, "PUT /shifts", { userId: ana.userId, shifts });
  await manager.page.goto(`days/2027-01-06?memberId=${ana.userId}`);
  await manager.tap("Reopen Room 101");
  await manager.see("Ana is off today.");
  await manager.fill({ Reason: "The guest has left" });
  await manager.tap("Confirm");
  await manager.control(/^Room 101, /).waitFor();

  await page.goto(`tasks/${tasks[0].id}`);
  await text(page, /Reason: The guest has left/).waitFor();
});
