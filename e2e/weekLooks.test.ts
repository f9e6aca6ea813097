import { expect, test } from "vitest";

import palettes from "../apps/mobile/src/theme/palette.json";
import { button, expectAccessible, openAsEmployee, text } from "./setup";
import { misfitsOf } from "./setup/misfits";

const LONGEST_TITLE =
  "Deep clean the honeymoon suite, its balcony and both bathrooms before guests arr";

test.each([
  { colorScheme: "light", width: 390 },
  { colorScheme: "dark", width: 320 },
  { colorScheme: "light", width: 320, textScale: 2 },
])("Week, Day and Task Detail fit and are accessible: %o", async (phone) => {
  const { page, server, ana, tasks } = await openAsEmployee({
    phone,
    tasks: [{ title: LONGEST_TITLE }, { title: "Done" }, { date: "2027-01-08" }],
  });
  await server.complete(ana, tasks[1], { note: "Done early" });
  await button(page, "Refresh").tap();

  for (const open of [
    () => button(page, /1 of 2 done/).waitFor(),
    () => button(page, /^Today, /).tap(),
    () => button(page, /^Deep clean/).tap(),
    () => button(page, "Mark complete").tap(),
  ]) {
    await open();
    await expectAccessible(page);
    expect(await misfitsOf(page)).toEqual([]);
  }
});

test("with text a size larger, a row's time stays clear of its title", async () => {
  const { page } = await openAsEmployee({
    phone: { textScale: 1.15 },
    tasks: [{ start: "00:00" }],
  });
  const boxOf = (words) =>
    button(page, /^Clean room 101, /)
      .getByText(words, { exact: true })
      .boundingBox();
  const gap = async () => {
    const [time, title] = [await boxOf("00:00"), await boxOf("Clean room 101")];
    return title.x - time.x - time.width;
  };

  await expect.poll(gap).toBeGreaterThanOrEqual(6);
});

test("a week with only last Sunday's night open does not say that it has no tasks", async () => {
  const { page } = await openAsEmployee({
    server: { now: "2027-01-11T02:00:00Z" },
    tasks: [{ date: "2027-01-10", start: "05:00", overnight: true }],
  });
  await button(page, /^Clean room 101, /).waitFor();

  expect(await text(page, "No tasks this week.").count()).toBe(0);
});

test("each kind of day reads aloud as sentences", async () => {
  const { page, server, manager, ana, tasks } = await openAsEmployee({
    server: { now: "2027-01-05T09:00:00Z" },
    tasks: [{}, { date: "2027-01-06" }, { date: "2027-01-08" }, { date: "2027-01-08" }],
  });
  const shifts = [
    { weekday: 3, start: "09:00", end: "17:00" },
    { weekday: 5, start: "22:00", end: "06:00" },
  ];
  await server.ok(manager, "PUT /shifts", { userId: ana.userId, shifts });
  await server.clock.set("2027-01-06T09:00:00Z");
  await server.complete(ana, tasks[1]);
  await button(page, "Refresh").tap();

  for (const sentences of [
    "Monday 4 January. Day off. No tasks.",
    "Tuesday 5 January. Day off. 0 of 1 done, 0%.",
    "Today, Wednesday 6 January. Shift 09:00 to 17:00. 1 of 1 done, 100%. 10 bonus points. Changed.",
    "Friday 8 January. Shift 22:00 to 06:00 the next day. 2 tasks planned. Changed.",
  ]) {
    await button(page, sentences).waitFor();
  }
  expect(await text(page, "1 of 2 done, 2 planned").count()).toBe(1);
});

test("Day lists 200 tasks by start time and says what is left", async () => {
  const startOf = (index) => `${10 + (index % 10)}:${10 + Math.floor(index / 10)}`;
  const tasks = Array.from({ length: 200 }, (_, index) => ({
    title: `Room ${index}`,
    start: startOf(index),
  }));
  const { page } = await openAsEmployee({ tasks });
  await button(page, /^Today, /).tap();

  await text(page, "Left: 200 tasks · 6,000 min · 4,000 points").waitFor();
  await text(page, "200 more tasks for the 10-point bonus").waitFor();
  expect((await text(page, /^Room \d+$/).allTextContents()).slice(0, 3)).toEqual([
    "Room 0",
    "Room 10",
    "Room 20",
  ]);
  const list = page.getByTestId("refreshable").last();
  await expect
    .poll(async () => {
      await list.evaluate((element) => element.scrollBy(0, element.scrollHeight));
      return text(page, "Room 199").count();
    })
    .toBe(1);
});

test("a manager's words are shown as text, and links that lead nowhere say so", async () => {
  const title = "<b>$t(common.back)</b> {{count}} 部屋";
  const { page } = await openAsEmployee({ tasks: [{ title }] });
  await button(page, /^<b>/).tap();
  await button(page, "Mark complete").tap();
  expect(await text(page, `Mark “${title}” complete?`).count()).toBe(1);

  await page.goto("tasks/no-such-task");
  await text(page, "This task isn't here").waitFor();
  await button(page, "Back").tap();
  await text(page, "4–10 Jan").waitFor();
  await page.goto("days/2027-02-30");
  await text(page, "Wed 6 Jan").waitFor();
});

test("a double tap on Mark complete still asks, and Back takes the question away", async () => {
  const { page, server, ana } = await openAsEmployee({ tasks: [{}] });
  await button(page, /^Clean room 101, /).tap();
  const { x, y, width, height } = await button(page, "Mark complete").boundingBox();

  // Cancel appears under the finger. Both taps are made in the page, so that a slow machine cannot part them.
  await page.evaluate(
    async (spot) => {
      document.elementFromPoint(...spot).click();
      await new Promise(queueMicrotask);
      document.elementFromPoint(...spot).click();
    },
    [x + width / 2, y + height / 2],
  );
  await button(page, "Confirm").tap({ trial: true });

  await page.goBack();
  await button(page, "Confirm").waitFor({ state: "detached" });
  expect(await server.ok(ana, "GET /days/2027-01-06")).toMatchObject({ completed: 0 });
});

test("rings follow the system into the dark, also if the app draws before the browser tells it", async () => {
  const { page } = await openAsEmployee({ tasks: [{}] });
  // As a page in the background does, which gets no frames and so no word of the change.
  await button(page, "Refresh").evaluate((refresh) => {
    const dark = matchMedia("(prefers-color-scheme: dark)");
    let wasDark = dark.matches;
    globalThis.loop = new MessageChannel();
    loop.port1.onmessage = () => {
      if (dark.matches !== wasDark) {
        wasDark = !wasDark;
        refresh.click();
      }
      loop.port2.postMessage(0);
    };
    loop.port2.postMessage(0);
  });

  const track = button(page, /^Today, /).locator("circle");
  for (const colorScheme of ["dark", "light", "dark", "light"]) {
    await page.emulateMedia({ colorScheme });
    await expect.poll(() => track.getAttribute("stroke")).toBe(palettes[colorScheme].line);
  }
});
