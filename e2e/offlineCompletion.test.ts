import { expect, test } from "vitest";

import {
  bar,
  button,
  completeTask,
  confirm,
  startShift,
  storedKeys,
  text,
} from "./offline/basement";
import { expectAccessible } from "./setup";

test("acceptance check 5: offline completion", async () => {
  const { page, ana, task, goOffline, goOnline, dayOf } = await startShift();
  await goOffline();
  await completeTask(page, task, "Done early");
  await text(page, "You earned 20 points and the 10-point bonus.").waitFor();
  await text(page, "Waiting to send").waitFor();

  await page.goto("");
  await page.getByRole("button", { name: /^Today, .*1 of 1 done, 100%. 10 bonus/ }).waitFor();
  await page.getByRole("tab", { name: "Performance" }).tap();
  await text(page, "20 from tasks · 10 bonus").waitFor();
  await page.getByRole("tab", { name: "Profile" }).tap();
  await text(page, "30 / 250").waitFor();
  await bar(page, "Offline · 1 waiting").waitFor();

  await goOnline();
  await expect
    .poll(() => dayOf(ana))
    .toMatchObject({ points: 30, tasks: [{ status: "completed", note: "Done early" }] });
  await page.getByRole("button", { name: /Open unsent work/ }).waitFor({ state: "hidden" });
});

test("a completion that cannot be stored shows an error and no toast, and stays open", async () => {
  const { page, ana, task, dayOf } = await startShift();
  await page.goto(`tasks/${task.id}`);
  await page.getByLabel("Note", { exact: true }).fill("Done early");
  await page.evaluate(() => {
    for (let size = 2 ** 22, count = 0; size >= 1; count++) {
      try {
        localStorage.setItem(`filler${count}`, "x".repeat(size));
      } catch {
        size /= 2;
      }
    }
  });
  await confirm(page, "Mark complete");

  await text(page, "This phone couldn't store the completion").waitFor();
  expect(await page.getByText(/^Task completed/).count()).toBe(0);
  expect((await dayOf(ana)).points).toBe(0);

  await page.evaluate(() => localStorage.removeItem("filler0"));
  await confirm(page, "Mark complete");
  await expect.poll(() => dayOf(ana)).toMatchObject({ tasks: [{ note: "Done early" }] });
});

test("two tabs show each other's work, send it once and sign out together", async () => {
  const { page, context, ana, tasks, goOffline, goOnline, dayOf } = await startShift({
    taskCount: 2,
  });
  const other = await context.newPage();
  await goOffline();
  await completeTask(other, tasks[0]);
  await completeTask(page, tasks[1]);
  for (const tab of [page, other]) await bar(tab, "Offline · 2 waiting").waitFor();

  const answered = [];
  context.on("response", (response) => answered.push(response.url()));
  await goOnline();
  for (const tab of [page, other]) {
    await tab.getByRole("button", { name: /Open unsent work/ }).waitFor({ state: "hidden" });
    await text(tab, "A completed task is final.").waitFor();
  }
  expect(answered.filter((url) => url.endsWith("/complete"))).toHaveLength(2);
  expect((await dayOf(ana)).points).toBe(50);

  await page.goto("profile");
  await confirm(page, "Sign out");
  await button(other, "Sign in").waitFor();
});

test("signing out offline warns of unsent work, and keeps only that", async () => {
  const { page, ana, tasks, signIn, goOffline, goOnline, dayOf } = await startShift({
    taskCount: 2,
  });
  await goOffline();
  await completeTask(page, tasks[0]);
  await page.goto(`tasks/${tasks[1].id}`);
  await page.getByLabel("Note", { exact: true }).fill("Half a note");
  await page.goto("profile");
  await button(page, "Sign out").tap();
  await text(page, "1 completed task has not been sent yet.").waitFor();
  await button(page, "Confirm").tap();
  await button(page, "Sign in").waitFor();

  for (const part of ["cache", "draft", "token"]) {
    await expect.poll(() => storedKeys(page, part)).toEqual([]);
  }
  await goOnline();
  await signIn(ana);
  await expect.poll(() => dayOf(ana)).toMatchObject({ points: 20 });
});

test("the list of unsent work explains, sends now, and keeps a refused note", async () => {
  const shift = await startShift({ taskCount: 2 });
  const { page, context, server, maria, tasks } = shift;
  await server.ok(maria, `DELETE /tasks/${tasks[0].id}`);
  await shift.goOffline();
  await completeTask(page, tasks[0], "The lamp is broken");
  await completeTask(page, tasks[1]);
  await context.setOffline(false);
  await bar(page, "Offline · 2 waiting").tap();
  await text(page, "Last try: The server can't be reached.").waitFor();
  await text(page, /^Next try at 09:\d\d$/).waitFor();
  await expectAccessible(page);

  await server.start();
  await button(page, "Send now").tap();
  await page.getByRole("status").getByText("Task changed by your manager.").waitFor();
  await button(page, "Send now").waitFor({ state: "hidden" });
  expect((await shift.dayOf(shift.ana)).completed).toBe(1);

  await page.reload();
  await text(page, "The lamp is broken").waitFor();
  await expectAccessible(page);
  await confirm(page, "Dismiss");
  await text(page, "Nothing is waiting").waitFor();
});
