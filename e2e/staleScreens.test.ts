import { DAY_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { expectAccessible } from "./setup";
import { openAsManager } from "./setup/steps";

const NEEDS_CONNECTION = /^This needs a connection\./;

/** Maria has Ana's task open. Her phone learns nothing more, but for the answers to her writes. */
async function openTask({ isMissed = false } = {}) {
  const scene = await openAsManager(async ({ server, maria, ana }) => {
    const task = await server.assign(maria, ana);
    if (isMissed) await server.clock.advance(DAY_MS);
    return { task };
  });
  const { server, maria, task, app } = scene;
  await app.page.goto(`tasks/${task.id}`);
  await app.see("Assigned to Ana");
  await app.untilStarted();
  await app.cutOffReads();
  return { ...scene, stored: () => server.ok(maria, `GET /tasks/${task.id}`) };
}

const OFFLINE_WORK = { note: "Tap is dripping", completedAt: "2027-01-06T23:40:00Z" };

test.for([
  ["Reopen task", "Not reopened: this task has been completed meanwhile."],
  ["Delete task", "Not deleted: this task has been completed meanwhile."],
])(
  "%s on a task that only looks missed is refused, and shows it completed",
  async ([action, words]) => {
    const { server, ana, task, app, stored } = await openTask({ isMissed: true });
    await app.tap(action);
    await server.complete(ana, task, OFFLINE_WORK);
    await app.tap("Confirm");

    await app.see(words);
    await app.see("Tap is dripping");
    expect(await stored()).toMatchObject({ status: "completed", note: "Tap is dripping" });
    expect((await server.ok(ana, "GET /me/profile")).totalPoints).toBe(30);
  },
);

test("an edit of a task that has changed is refused, shows the new state and keeps what was typed", async () => {
  const { server, maria, ana, task, app, stored } = await openTask();
  await app.tap("Edit or reassign");
  await app.fill({ Description: "Bring a cot" });
  await server.ok(maria, `PATCH /tasks/${task.id}`, { points: 50, description: "Guest has left" });
  await app.tap("Save");

  await app.see(/^Not saved: this task has changed/);
  await app.see("Guest has left");
  await expectAccessible(app.page);
  expect(await app.field("Description").inputValue()).toBe("Bring a cot");
  expect(await app.field("Points").inputValue()).toBe("50");
  expect(await stored()).toMatchObject({ description: "Guest has left" });

  await app.tap("Save");
  await app.see("Task saved.");
  expect(await stored()).toMatchObject({ description: "Bring a cot", points: 50 });

  await app.tap("Edit or reassign");
  await app.fill({ Title: "Clean room 102" });
  await server.complete(ana, task);
  await app.tap("Save");
  await app.see(/^Not saved: this task has been completed/);
  expect(await app.field("Title").inputValue()).toBe("Clean room 102");
  await app.tap("Back");
  await app.see("Leave without saving?");
});

test("a manager's own unanswered try does not count as a change by someone else", async () => {
  const { app, stored } = await openTask({ isMissed: true });
  await app.tap("Edit or reassign");
  await app.fill({ Points: "5" });
  await app.loseNextAnswer("PATCH", /\/tasks\//);
  await app.tap("Save");
  await app.see(NEEDS_CONNECTION);
  await app.fill({ Points: "20" });
  await app.tap("Save");
  await app.see("Task saved.");
  expect(await stored()).toMatchObject({ points: 20 });

  await app.loseNextAnswer("POST", /\/reopen$/);
  await app.tap("Reopen task", "Confirm");
  await app.see(NEEDS_CONNECTION);
  await app.tap("Reopen task", "Confirm");
  await app.see("Task reopened.");
});

test("reassigning a missed task moves it to today, in the form and on the server", async () => {
  const { maria, app, stored } = await openTask({ isMissed: true });
  await app.tap("Edit or reassign");
  await app.chooseAssignee("Maria (you)");
  await app.see("Its day is over, so it moves to today. A miss stays on the old day.");
  expect(await app.field("Date").inputValue()).toBe("2027-01-07");
  await app.chooseAssignee("Ana");
  await app.see(/^This date has passed/);
  expect(await app.field("Date").inputValue()).toBe("2027-01-06");

  await app.chooseAssignee("Maria (you)");
  await app.tap("Save");
  await app.see("Task saved.");
  expect(await stored()).toMatchObject({
    assigneeId: maria.userId,
    date: "2027-01-07",
    status: "assigned",
  });
});
