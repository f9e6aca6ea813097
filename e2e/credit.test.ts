import { expect, test } from "vitest";

import { completeTask, startShift, text } from "./offline/basement";
import { expectAccessible } from "./setup";
import { openApp, openAsManager } from "./setup/steps";

const TODAY = "2027-01-06";
const NOTE = "I feel ill";

test("Ana does three rooms offline and goes home sick, and one tap credits all three", async () => {
  const shift = await startShift({ taskCount: 0 });
  const { page, server, maria, ana } = shift;
  const ben = await server.hire(maria, "Ben");
  await server.ok(maria, "POST /routines", {
    name: "First floor",
    assigneeIds: [ana.userId, ben.userId],
    mode: "first",
    repeat: { weekdays: [3] },
    from: TODAY,
    items: Array.from({ length: 10 }, (_, n) => ({
      title: `Room ${101 + n}`,
      typeId: maria.taskTypes[0].id,
      start: "14:00",
      durationMin: 30,
      points: 10,
    })),
  });
  const rooms = (await shift.dayOf(ana)).tasks.slice(0, 3);
  await page.reload();
  await text(page, "Room 101").waitFor();
  // A week is shown before it is stored, and each completion below begins with a reload.
  const isStored = (id) =>
    Object.keys(localStorage).some(
      (key) => key.includes(".week.") && localStorage[key].includes(id),
    );
  await expect.poll(() => page.evaluate(isStored, rooms[0].id)).toBe(true);

  await shift.goOffline();
  for (const room of rooms) await completeTask(page, room, NOTE);
  await page.goto("about:blank");
  await server.start();
  await server.clock.set("2027-01-06T11:00:00Z");
  await server.ok(maria, "PUT /rota", { days: [{ userId: ana.userId, date: TODAY, away: true }] });
  await shift.context.setOffline(false);
  await page.goto("");
  await text(page, /changed by your manager/).waitFor();
  const flagged = async () => (await server.ok(maria, "GET /board")).flagged;
  await expect.poll(flagged).toHaveLength(3);

  const colleague = await openApp(server);
  await colleague.signIn(ben);
  await colleague.page.goto(`tasks/${rooms[0].id}`);
  await colleague.see("Ana says they did it");
  expect(await colleague.page.getByText(NOTE).count()).toBe(0);

  const manager = await openApp(server);
  await manager.signIn(maria);
  await manager.openTab("Today");
  await manager.see("Ana says they did 3 tasks");
  await manager.see(NOTE);
  await expectAccessible(manager.page);
  await manager.tap("Credit all 3: Ana");
  await manager.see("3 tasks credited.");
  await manager.see(/^Nothing needs you/);

  expect(await shift.dayOf(ana)).toMatchObject({ counted: 3, completed: 3 });
  expect(await shift.dayOf(ben)).toMatchObject({ counted: 7, completed: 0 });
  await page.goto(`days/${TODAY}`);
  await page.getByRole("button", { name: /^Room 103, .*Completed/ }).waitFor();
  await page.goto("");
  await text(page, /^Updated /).waitFor();
  await page.getByRole("button", { name: /Open unsent work$/ }).waitFor({ state: "hidden" });
});

test("Maria undoes a wrong tick on Today, and credits its task to Ana on Task Detail", async () => {
  const { server, ana, task, app } = await openAsManager(async ({ server, maria, ana }) => {
    const ben = await server.hire(maria, "Ben");
    const task = await server.assign(maria, ana, { title: "Room 105" });
    await server.ok(maria, `PATCH /tasks/${task.id}`, { assigneeId: ben.userId });
    await server.complete(ben, task);
    await server.ok(ben, `POST /tasks/${task.id}/flag`, { reason: "mistake" });
    await server.call(ana, `POST /tasks/${task.id}/complete`, { completedAt: task.givenAt });
    return { task };
  });
  await app.openTab("Today");
  await app.see("Ticked by mistake");
  expect(await app.control(/^Credit/).count()).toBe(0);
  await app.tap(/^Reopen: Room 105/);
  await app.see("Its points are taken back, and it can be completed again.");
  await app.tap("Confirm");
  await app.see("Task reopened.");

  await app.page.goto(`tasks/${task.id}`);
  await app.see("Ana says they did it");
  await app.tap("Credit to Ana");
  await app.see("Task credited.");
  await app.see(/^Assigned to Ana/);
  expect(await server.ok(ana, `GET /tasks/${task.id}`)).toMatchObject({ status: "completed" });
});
