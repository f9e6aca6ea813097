import { HOUR_MS, instantAt, MINUTE_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { bar, button, completeTask, confirm, startShift, text } from "./offline/basement";

const ZONE = "Europe/Lisbon";

/** Ends all of her tokens, and leaves her password as it was. */
async function resetPassword(server, { email, password }) {
  await server.ok(null, "POST /auth/reset", { email });
  await expect.poll(server.mail).toHaveLength(1);
  const [, token] = server.mail()[0].match(/token=([\w-]+)/);
  await server.ok(null, "POST /auth/reset/confirm", { token, password });
}

test("Ana's night offline ends in 7 credits, a bonus and a kept note, none of it Ben's", async () => {
  const shift = await startShift({
    taskCount: 8,
    server: { timeZone: ZONE, now: instantAt("2027-01-06", "23:00", ZONE) },
    timeZone: "Asia/Tokyo",
    clockSkewMs: 3 * HOUR_MS,
  });
  const { page, context, server, maria, ana, tasks } = shift;
  const ben = await server.hire(maria, "Ben");
  const cleo = await server.hire(maria, "Cleo");

  await shift.goOffline();
  for (const task of tasks) await completeTask(page, task, `Note on ${task.title}`);
  await page.goto("");
  await page.getByRole("button", { name: /^Today, Wednesday 6 January.*8 of 8 done/ }).waitFor();
  await bar(page, "Offline · 8 waiting").waitFor();

  await server.start();
  await server.ok(maria, `PATCH /tasks/${tasks[2].id}`, { assigneeId: cleo.userId });
  await resetPassword(server, ana);
  await context.setOffline(false);
  await text(page, "Your session has ended.").waitFor();

  await shift.signIn(ben);
  await text(page, "No tasks this week.").waitFor();
  await page.goto("unsent");
  await text(page, "Nothing is waiting").waitFor();
  await page.goto("profile");
  await confirm(page, "Sign out");
  await button(page, "Sign in").waitFor();

  await server.clock.set(instantAt("2027-01-07", "06:10", ZONE));
  const lost = [];
  await context.route("**/complete", async (route) => {
    if (lost.length > 0) return route.continue();
    lost.push((await route.fetch()).status());
    await route.abort();
  });
  await shift.signIn(ana);
  await page.getByRole("button", { name: /1 not accepted/ }).waitFor();
  await expect
    .poll(async () => {
      await server.clock.advance(MINUTE_MS);
      return bar(page, "1 not accepted").count();
    })
    .toBe(1);
  await bar(page, "1 not accepted").tap();
  await text(page, "Note on Room 103").waitFor();

  const dayOf = ({ userId }, date) => server.ok(maria, `GET /days/${date}?userId=${userId}`);
  const night = await dayOf(ana, "2027-01-06");
  expect(lost).toEqual([200]);
  expect(night).toMatchObject({ completed: 7, points: 150, bonusPoints: 10 });
  for (const { title, note, completedAt } of night.tasks) {
    expect([note, completedAt.slice(0, 13)]).toEqual([`Note on ${title}`, "2027-01-06T23"]);
  }
  const totalOf = async ({ userId }) =>
    (await server.ok(maria, `GET /stats?period=all&userId=${userId}`)).points;
  expect(await Promise.all([ana, ben, cleo].map(totalOf))).toEqual([150, 0, 0]);
});
