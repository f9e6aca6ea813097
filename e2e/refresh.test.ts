import { HOUR_MS, MINUTE_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { button, expectAccessible, openAsEmployee, pullDown, text, touchDrag } from "./setup";

const THIS_WEEK = /\/week\?start=2027-01-04$/;

/** The statuses with which this week is answered from now on. */
function watchThisWeek(page) {
  const statuses = [];
  page.on("response", (answer) => THIS_WEEK.test(answer.url()) && statuses.push(answer.status()));
  return statuses;
}

/** Holds back the answers for `url` until the result is called. */
async function holdAnswers(page, url) {
  let release: () => void;
  const released = new Promise<void>((resolve) => {
    release = resolve;
  });
  await page.route(url, async (route) => {
    const response = await route.fetch();
    await released;
    await route.fulfill({ response });
  });
  return release;
}

// Without pushes, no notice covers the screen.
const openWithoutPushes = (options) =>
  openAsEmployee({
    ...options,
    phone: { serviceWorker: false, ...options?.phone },
    prefs: { newTask: false, completion: false },
  });

test("acceptance check 3: after a pull with a finger, Day lists the new task", async () => {
  const { page, assign } = await openWithoutPushes();
  await button(page, /^Today, /).tap();
  await text(page, "No tasks on this day.").waitFor();
  // A dashed ring would say that something is planned.
  expect(await page.getByRole("main").locator("svg:not(.glyph) circle").count()).toBe(0);
  await assign({ title: "Fold towels" });

  await pullDown(page, 40);
  expect(await text(page, "Refreshing…").count()).toBe(0);
  await pullDown(page);

  await text(page, "1 new").waitFor();
  await button(page, /^Fold towels, 09:00, .*30 min, 20 points, Assigned, New$/).waitFor();
});

test("a pull says what it found, and marks stay until the task is opened", async () => {
  const { page, server, manager, assign, tasks } = await openWithoutPushes({
    tasks: [{ title: "Goes" }, { title: "Moves" }],
  });
  await server.ok(manager, `DELETE /tasks/${tasks[0].id}`);
  await server.ok(manager, `PATCH /tasks/${tasks[1].id}`, { start: "14:00" });
  await assign({ title: "First" });
  await assign({ title: "Second" });

  await pullDown(page);
  await text(page, "2 new, 1 changed, 1 removed").waitFor();

  await button(page, /^First, .*New$/).tap();
  await button(page, "Back").tap();
  await page.reload();
  await button(page, /^First, .*Assigned$/).waitFor();
  await button(page, /^Second, .*New$/).waitFor();
  await button(page, /^Moves, 14:00, .*Changed$/).waitFor();
});

test("pulls that overlap share one request, answered 304 when nothing changed", async () => {
  const { page } = await openWithoutPushes({ tasks: [{}] });
  const statuses = watchThisWeek(page);
  const release = await holdAnswers(page, THIS_WEEK);

  await pullDown(page);
  await text(page, "Refreshing…").waitFor();
  await pullDown(page);
  await button(page, "Refresh").tap();
  await page.evaluate(() => new Promise(requestAnimationFrame));
  release();

  await text(page, "Up to date").waitFor();
  expect(statuses).toEqual([304]);
});

test("when the server hangs the spinner ends at 15 s, and data and Updated stay", async () => {
  const { page, server } = await openWithoutPushes({ tasks: [{}] });
  const updated = await text(page, /^Updated /).textContent();
  await page.route(THIS_WEEK, () => undefined);
  await server.clock.advance(5 * MINUTE_MS);

  await pullDown(page);
  await text(page, "Refreshing…").waitFor();
  await server.clock.advance(15_000);

  await text(page, "Couldn't refresh. The server didn't answer in time.").waitFor();
  expect(await text(page, "Refreshing…").count()).toBe(0);
  expect(await text(page, /^Updated /).textContent()).toBe(updated);
  expect(await text(page, "Clean room 101").count()).toBe(1);
});

test("Retry and a pull both work on an error screen once the network is back", async () => {
  const { page, assign } = await openWithoutPushes();
  await assign({ date: "2027-02-03" });
  // Any answer at all would make the app try again by itself, before she does.
  await page.context().route(/\/sync\b/, (route) => route.abort());
  const anyWeek = /\/week\?/;
  for (const [start, tryAgain, shown] of [
    ["2027-02-01", () => button(page, "Retry").tap(), "1 planned"],
    ["2027-03-01", () => pullDown(page), "No tasks this week."],
  ]) {
    await page.context().route(anyWeek, (route) => route.abort());
    await page.goto(`week/${start}`);
    await text(page, "You're offline").waitFor();
    expect(await text(page, "No tasks this week.").count()).toBe(0);
    await button(page, /^Monday .*Not downloaded yet\.$/).waitFor();

    await page.context().unroute(anyWeek);
    await tryAgain();
    await text(page, shown).waitFor();
  }
});

test("a slow answer does not land on another week", async () => {
  const { page, assign } = await openWithoutPushes();
  await assign({ title: "Fold towels" });
  const release = await holdAnswers(page, THIS_WEEK);
  await pullDown(page);

  await touchDrag(page, { x: 320, y: 200 }, { x: 80, y: 205 });
  await text(page, "11–17 Jan").waitFor();
  const answered = page.waitForResponse(THIS_WEEK);
  release();
  await answered;

  await text(page, "No tasks this week.").waitFor();
  expect(await text(page, /Refreshing…|1 new|Fold towels/).count()).toBe(0);
  // Chromium spends a tap that follows a flick on stopping it.
  await button(page, "This week").click();
  await text(page, "Fold towels").waitFor();
});

test("a refresh keeps the scroll position and a half-typed note", async () => {
  const tasks = Array.from({ length: 20 }, (_, room) => ({ title: `Room ${room}` }));
  const { page, server, manager, tasks: assigned } = await openWithoutPushes({ tasks });
  const list = page.getByTestId("refreshable");
  await button(page, /^Room 19, /).waitFor();
  await list.evaluate((element) => element.scrollBy(0, 600));

  await button(page, "Refresh").tap();
  await text(page, "Up to date").waitFor();
  expect(await list.evaluate((element) => element.scrollTop)).toBe(600);

  await button(page, /^Room 4, /).tap();
  await page.getByLabel("Note").fill("Half a tho");
  await server.ok(manager, `PATCH /tasks/${assigned[4].id}`, { title: "Room four" });
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await page.getByRole("heading", { name: "Room four" }).waitFor();
  expect(await page.getByLabel("Note").inputValue()).toBe("Half a tho");
});

test("acceptance check 6: at midnight today moves and the open task is missed, offline too", async () => {
  const { page, server, ana, tasks } = await openWithoutPushes({
    tasks: [{ title: "Done" }, { title: "Left" }],
  });
  await server.complete(ana, tasks[0]);
  await button(page, "Refresh").tap();
  await button(page, /^Today, Wednesday .*1 of 2 done, 50%/).waitFor();
  await page.context().setOffline(true);

  await server.clock.set("2027-01-07T00:00:30Z");

  await button(page, /^Today, Thursday 7 January/).waitFor();
  await text(page, /^Updated 09:0\d, Wed 6 Jan$/).waitFor();
  await button(page, /^Wednesday 6 January.*1 of 2 done, 50%/).tap();
  await button(page, /^Left, .*Missed$/).tap();
  await text(page, /^This task was due by the end of Wed 6 Jan/).waitFor();
  expect(await button(page, "Mark complete").count()).toBe(0);
});

test("on Sunday night Week moves on to the new week and fetches it", async () => {
  const { page, server, assign } = await openWithoutPushes({
    server: { now: "2027-01-10T23:50:00Z" },
  });
  await assign({ title: "Monday's job", date: "2027-01-11" });

  await server.clock.advance(11 * MINUTE_MS);

  await text(page, "11–17 Jan").waitFor();
  await button(page, /^Monday's job, Next/).waitFor();
});

test("the company's date and the server's time decide, not a fast phone in another zone", async () => {
  const { page, server, ana } = await openWithoutPushes({
    server: { timeZone: "America/St_Johns", now: "2027-01-06T22:30:00-03:30" },
    phone: { timeZone: "Asia/Tokyo", clockSkewMs: 3 * HOUR_MS },
    tasks: [{}, { title: "Friday's job", date: "2027-01-08" }],
  });
  await text(page, /^Updated 22:3\d$/).waitFor();
  await button(page, /^Friday 8 January.*1 task planned/).tap();
  await button(page, /^Friday's job, /).tap();
  expect(await button(page, "Available on Fri 8 Jan").isDisabled()).toBe(true);

  await page.goto("week");
  await button(page, /^Clean room 101, /).tap();
  await button(page, "Mark complete").tap();
  await button(page, "Confirm").tap();
  await text(page, /^Completed 22:3\d$/).waitFor();
  await expect.poll(() => server.ok(ana, "GET /days/2027-01-06")).toMatchObject({ points: 30 });
});

test("a pull and the app's own check still ask once a fast phone's clock is put right", async () => {
  const { page, server, phone, assign } = await openWithoutPushes({
    phone: { clockSkewMs: 3 * HOUR_MS },
  });
  await page.clock.setSystemTime(server.clock.now());

  await assign({ title: "Fold towels" });
  await button(page, "Refresh").tap();
  await text(page, "1 new").waitFor();

  await assign({ title: "Mop the lobby" });
  await phone.runChecks();
  await button(page, /^Mop the lobby, /).waitFor();
});

test("a 401 leads to Sign-in", async () => {
  const { page } = await openWithoutPushes();
  await page.route(/\/sync\?/, (route) =>
    route.continue({ headers: { authorization: "Bearer expired" } }),
  );
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));

  await button(page, "Sign in").waitFor();
  await text(page, /^Your session has ended/).waitFor();
});

test("a removed member is told why, and the company's data leaves the phone", async () => {
  const { page, server, manager, ana } = await openWithoutPushes({ tasks: [{}] });
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain("Clean room 101");
  await server.ok(manager, `PATCH /team/${ana.userId}`, { active: false });

  await pullDown(page);

  await text(page, /^A manager removed you from the company/).waitFor();
  await expect.poll(stored).not.toMatch(/Clean room 101|Hotel Demo/);
  await page.reload();
  await text(page, /^A manager removed you from the company/).waitFor();

  await server.ok(manager, `PATCH /team/${ana.userId}`, { active: true });
  await server.clock.advance(MINUTE_MS);
  await button(page, /^Today, /).tap();
  await text(page, /Clean room 101/).waitFor();
});

test("opening takes one request and a completion one, its push and badge included", async () => {
  const { page } = await openAsEmployee({ tasks: [{}], prefs: { newTask: false } });
  const requests = [];
  page.on("request", (request) => {
    const { pathname } = new URL(request.url());
    if (!pathname.startsWith("/app/")) requests.push(pathname.split("/").at(-1));
  });

  await page.reload({ waitUntil: "networkidle" });
  await button(page, /^Clean room 101, /).tap();
  await button(page, "Mark complete").tap();
  await button(page, "Confirm").tap();
  await text(page, /1 of 1 done for 6 Jan/).waitFor();
  await button(page, "Back").tap();
  await page.getByRole("tab", { name: "Performance" }).tap();
  await text(page, "20 from tasks · 10 bonus").waitFor();
  await page.getByRole("tab", { name: "Profile" }).tap();
  await text(page, "Earned 6 Jan").waitFor();

  expect(requests).toEqual(["sync", "complete"]);
});

test("a tap on the line names each change, and a changed shift marks its day until it is opened", async () => {
  const { page, server, manager, ana, tasks } = await openWithoutPushes({ tasks: [{}] });
  await server.ok(manager, `PATCH /tasks/${tasks[0].id}`, { date: "2027-01-07" });
  await pullDown(page);
  const line = button(page, "Moved to Thursday. Show what changed");
  expect((await line.boundingBox()).height).toBeGreaterThanOrEqual(48);
  await line.tap();
  await text(page, "Moved from Wed 6 Jan to Thu 7 Jan").waitFor();
  await expectAccessible(page);
  await button(page, "Done").tap();

  const shifts = [{ weekday: 5, start: "10:00", end: "18:00" }];
  await server.ok(manager, "PUT /shifts", { userId: ana.userId, shifts });
  await button(page, "Refresh").tap();
  await text(page, /Shift changed$/i).waitFor();
  await button(page, /^Friday 8 January.* Changed\.$/).tap();
  await button(page, "Back").tap();
  await button(page, /^Friday 8 January.* No tasks\.$/).waitFor();
});

test("a pull on Task Detail shows the edit and keeps the note", async () => {
  const { page, server, manager, tasks } = await openWithoutPushes({ tasks: [{}] });
  await button(page, /^Clean room 101, /).tap();
  await page.getByLabel("Note").fill("Half a tho");
  await server.ok(manager, `PATCH /tasks/${tasks[0].id}`, { title: "Room four" });

  await button(page, "Refresh").tap();

  await page.getByRole("heading", { name: "Room four" }).waitFor();
  await text(page, "1 changed").waitFor();
  await text(page, /^Updated 09:0\d$/).waitFor();
  expect(await page.getByLabel("Note").inputValue()).toBe("Half a tho");
});

test("Week that was paged ahead follows the calendar again once it gets there", async () => {
  const { page, server } = await openWithoutPushes({ server: { now: "2027-01-10T23:50:00Z" } });
  await button(page, "Next week").tap();
  await text(page, "11–17 Jan").waitFor();
  await server.clock.advance(11 * MINUTE_MS);
  await button(page, /^Today, Monday 11 January/).waitFor();

  await server.clock.set("2027-01-18T06:00:00Z");

  await button(page, /^Today, Monday 18 January/).waitFor();
});
