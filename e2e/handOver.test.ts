import { MINUTE_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { bar, button, completeTask, startShift, text } from "./offline/basement";
import { expectAccessible } from "./setup";
import { openApp } from "./setup/steps";

const NOTE = "The tap drips";
const toast = (page, words: string) => page.getByRole("status").getByText(words);

/** Ana has completed two of three rooms, and is still offline. The server is up. */
async function twoRoomsDone() {
  const shift = await startShift({ taskCount: 3 });
  await shift.goOffline();
  for (const task of shift.tasks.slice(0, 2)) await completeTask(shift.page, task, NOTE);
  await shift.server.start();
  await shift.server.clock.advance(10 * MINUTE_MS);
  return shift;
}

test("after a hand-over both see that she says she did it, until she is credited", async () => {
  const { page, context, server, maria, tasks } = await twoRoomsDone();
  const ben = await server.hire(maria, "Ben");
  for (const { id } of tasks)
    await server.ok(maria, `PATCH /tasks/${id}`, { assigneeId: ben.userId });
  await context.setOffline(false);
  await toast(page, "Task changed by your manager.").waitFor();
  await toast(page, "2 tasks were not accepted").waitFor();
  await bar(page, "2 not accepted").tap();
  const card = page.getByRole("group", { name: "Room 101" });
  await card.getByText("Your manager has your word that you did it").waitFor();

  const his = await openApp(server);
  await his.signIn(ben);
  await his.control(/^Room 101, .*Ana says they did it/).waitFor();
  await his.tap(/^Room 101, /);
  await his.see(/Check before you do it again/);
  expect(await his.page.getByText(NOTE).count()).toBe(0);
  await expectAccessible(his.page);
  await his.tap("Mark complete");
  await his.page.getByRole("dialog").getByText("Ana says they did it.").waitFor();

  const done = tasks.slice(0, 2).map(({ id }) => ({ id }));
  await server.ok(maria, "POST /tasks/settle", { action: "credit", tasks: done });
  await page.reload();
  await text(page, "Nothing is waiting").waitFor();
});

test("someone who was removed is told that her work has reached her manager", async () => {
  const { page, context, server, maria, ana } = await twoRoomsDone();
  await server.ok(maria, `PATCH /team/${ana.userId}`, { active: false });
  await context.setOffline(false);

  await text(page, "Your manager has your word that you did 2 tasks.").waitFor();
  await bar(page, "2 not accepted").tap();
  await page.getByRole("group", { name: "Room 101" }).getByText(NOTE).waitFor();
});

test("Confirm on a task that was deleted under the question gives no points, and keeps the note", async () => {
  const { page, server, maria, task, runChecks } = await startShift();
  await page.getByRole("checkbox", { name: "Complete Room 101" }).tap();
  await page.getByRole("dialog").getByLabel("Note", { exact: true }).fill(NOTE);
  await server.ok(maria, `DELETE /tasks/${task.id}`);
  await runChecks();
  await text(page, "No tasks this week.").waitFor();
  await button(page, "Confirm").tap();

  await toast(page, "Not completed. Task changed by your manager.").waitFor();
  await bar(page, "1 unsent note").tap();
  await page.getByRole("group", { name: "Room 101" }).getByText(NOTE).waitFor();
});
