import { MINUTE_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { button, expectAccessible, openAsEmployee, text } from "./setup";

const QUIET = { newTask: false, completion: false };
const rooms = (count: number, fields = {}) =>
  Array.from({ length: count }, (_, at) => ({
    title: `Room ${101 + at}`,
    start: `${10 + at}:00`,
    ...fields,
  }));
const check = (page, title: string) =>
  page.getByRole("checkbox", { name: `Complete ${title}`, exact: true });

test("Week shows the strip and five open tasks, with room left for a phone's own bars", async () => {
  const { page } = await openAsEmployee({ prefs: QUIET, tasks: rooms(10) });
  const statusAndHomeBar = 47 + 34;

  const fifth = await button(page, /^Room 105/).boundingBox();
  const tab = await page.getByRole("tab", { name: "Week" }).boundingBox();

  expect((await button(page, /^Today, /).boundingBox()).y).toBeGreaterThan(0);
  expect(fifth.y + fifth.height + statusAndHomeBar).toBeLessThanOrEqual(tab.y);
  expect(await text(page, "Assigned").count()).toBe(0);
});

test("a check and Confirm complete a task, with its note; too long a note is kept and refused", async () => {
  const { page, server, ana, tasks } = await openAsEmployee({ prefs: QUIET, tasks: rooms(2) });
  const note = page.getByLabel("Note", { exact: true });

  await check(page, "Room 102").tap();
  await expectAccessible(page);
  await note.fill("x".repeat(501));
  await button(page, "Confirm").tap();
  await page.getByRole("dialog").getByRole("alert").waitFor();
  await button(page, "Cancel").tap();

  await check(page, "Room 102").tap();
  expect(await note.inputValue()).toHaveLength(501);
  await note.fill("Tap drips");
  await button(page, "Confirm").tap();

  await text(page, "Task completed. You earned 20 points.").waitFor();
  await expect
    .poll(() => server.ok(ana, `GET /tasks/${tasks[1].id}`))
    .toMatchObject({ status: "completed", note: "Tap drips" });
  await button(page, /^Today, /).tap();
  await button(page, /^Room 102, 11:00, .*Completed, has a note$/).waitFor();
});

test("a row says when its time has passed, and marks a description", async () => {
  const tasks = [{ title: "Lobby", description: "Mind the piano" }, { date: "2027-01-07" }];
  const { page, server } = await openAsEmployee({ prefs: QUIET, tasks });
  await button(page, /^Lobby, Next, 09:00, General, .*has a description$/).waitFor();

  await server.clock.advance(31 * MINUTE_MS);

  await button(page, /^Lobby, Next, 09:00, Late, /).waitFor();
  await button(page, /^Thursday 7 January/).tap();
  await button(page, /^Clean room 101/).waitFor();
  expect(await page.getByRole("checkbox").count()).toBe(0);
});

test("Task Detail offers the next task; the day, a badge and a level each get one moment", async () => {
  const { page, server } = await openAsEmployee({ prefs: QUIET, tasks: rooms(3, { points: 80 }) });
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .toContain("standing");
  const complete = async () => {
    await button(page, "Mark complete").tap();
    await button(page, "Confirm").tap();
  };

  await button(page, /^Room 101/).tap();
  await complete();
  await text(page, /^New badge: /).waitFor();
  await button(page, "Next task: Room 102").tap();
  await complete();
  await server.clock.advance(5 * MINUTE_MS);
  await button(page, "Next task: Room 103").tap();
  await complete();

  await text(page, "Day finished: all 3 tasks done").waitFor();
  await text(page, "You reached level 2").waitFor();
  expect(await button(page, /^Next task/).count()).toBe(0);

  await page.goto("profile");
  await button(page, /^Room 103, 6 Jan, 09:0[56], /).waitFor();
  expect(await text(page, /^(New badge|You reached|Day finished)/).count()).toBe(0);
});

test("a moment slides in, unless the system asks for less motion", async () => {
  const { page } = await openAsEmployee({ prefs: QUIET, tasks: rooms(2) });
  const slides = await page.evaluateHandle(() => {
    const { animate } = Element.prototype;
    const seen = [];
    Element.prototype.animate = function (...how) {
      seen.push(this.textContent);
      return animate.apply(this, how);
    };
    return seen;
  });
  const takeSlides = () => slides.evaluate((seen) => seen.splice(0).join());
  async function complete(title: string, moment: RegExp) {
    await check(page, title).tap();
    await button(page, "Confirm").tap();
    await text(page, moment).waitFor();
  }

  await complete("Room 101", /^New badge/);
  expect(await takeSlides()).toContain("New badge");

  await page.emulateMedia({ reducedMotion: "reduce" });
  await complete("Room 102", /^Day finished/);
  expect(await takeSlides()).toBe("");
});

test("a reopened task that leads is Next, and an ended week promises no bonus", async () => {
  const { page, server, manager, tasks, assign } = await openAsEmployee({
    server: { now: "2026-12-30T09:00:00Z" },
    prefs: QUIET,
    tasks: [{ title: "Windows" }],
  });
  await server.clock.set("2027-01-06T08:00:00Z");
  await assign();
  await server.ok(manager, `POST /tasks/${tasks[0].id}/reopen`);
  await button(page, "Refresh").tap();

  await button(page, /^Windows, Next\s30 Dec, 09:00, Late/).waitFor();
  await button(page, "Previous week").tap();
  await text(page, "0 of 1 done").waitFor();
  expect(await text(page, /bonus/).count()).toBe(0);
});
