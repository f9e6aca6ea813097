// What a tap may cost, in elements and in React's commits. Unlike times, these do not drift.

import { expect, test } from "vitest";

import { button, openAsEmployee, text } from "./setup";
import { openAsManager } from "./setup/steps";

const rooms = (count) =>
  Array.from({ length: count }, (_, index) => ({
    title: `Room ${index}`,
    start: `${12 + Math.floor(index / 40)}:${10 + (index % 40)}`,
  }));

/** React reports each commit to its developer tools, for which this stands in. */
async function watchCommits(page) {
  await page.addInitScript(() => {
    globalThis.commits = 0;
    globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => globalThis.commits++,
    };
  });
  await page.reload();
  await text(page, /^Updated /).waitFor();
}

/** The elements that a tap adds, and the commits that it makes, before the browser can paint. */
const costOf = (control) =>
  control.evaluate(async (target) => {
    const before = new Set(document.querySelectorAll("*"));
    globalThis.commits = 0;
    target.click();
    await Promise.resolve();
    const added = [...document.querySelectorAll("*")].filter((each) => !before.has(each));
    return { elements: added.length, commits: globalThis.commits };
  });

/** The first round loads each screen's code and data, and the second is judged. */
async function expectWithinBudgets(taps) {
  for (const units of [[], ["elements", "commits"]]) {
    for (const { tap, last, thenTap, ...budget } of taps) {
      const cost = await costOf(tap);
      expect.soft(cost.commits, `commits of ${tap}`).toBeGreaterThan(0);
      for (const unit of units) {
        expect.soft(cost[unit], `${unit} of ${tap}`).toBeLessThanOrEqual(budget[unit]);
      }
      await last.waitFor();
      await thenTap?.click();
    }
  }
}

async function openDayOf(count) {
  const { page } = await openAsEmployee({ tasks: rooms(count) });
  await text(page, "Room 19").waitFor();
  await button(page, /^Today, /).tap();
  await text(page, /^Left: /).waitFor();
  await text(page, "Room 19").waitFor();
  return page;
}

test("a day of 200 tasks costs about what one of 20 does, and a keyboard reaches all of it", async () => {
  const countElements = (page) => page.locator("#root *").count();
  const few = await countElements(await openDayOf(20));
  const page = await openDayOf(200);
  expect(await countElements(page)).toBeLessThanOrEqual(1.2 * few);

  await button(page, /^Room 0, /).focus();
  const focused = page.locator(":focus");
  for (let room = 5; room <= 60; room += 5) {
    await text(page, `Room ${room}`).waitFor();
    // Each row has two stops: itself and its check.
    for (let stop = 0; stop < 10; stop++) await page.keyboard.press("Tab");
    expect(await focused.getAttribute("aria-label")).toContain(`Room ${room}, `);
  }
  expect(await countElements(page)).toBeLessThanOrEqual(1.6 * few);

  await page.keyboard.press("End");
  await text(page, "Room 199").waitFor();
});

test("an employee's taps stay within their budgets", async () => {
  const { page } = await openAsEmployee({ tasks: rooms(20) });
  await watchCommits(page);
  const lastRow = text(page, "Room 19");
  const back = button(page, "Back");
  const tab = (name) => page.getByRole("tab", { name });

  await expectWithinBudgets([
    { tap: button(page, "Next week"), last: text(page, "11–17 Jan"), elements: 25, commits: 1 },
    { tap: button(page, "This week"), last: lastRow, elements: 110, commits: 1 },
    { tap: button(page, /^Today, /), last: lastRow, thenTap: back, elements: 180, commits: 1 },
    {
      tap: button(page, /^Room 0, /),
      last: text(page, "Assigned by"),
      thenTap: back,
      elements: 75,
      commits: 1,
    },
    {
      tap: tab("Profile"),
      last: button(page, "Sign out"),
      thenTap: tab("Week"),
      elements: 0,
      commits: 1,
    },
  ]);
});

test("a manager's taps stay within their budgets", async () => {
  const { app } = await openAsManager(({ server, maria, ana }) => server.assign(maria, ana));
  await watchCommits(app.page);
  const visit = (name, last, budget) => ({
    tap: app.control(name),
    last: app.text(last).first(),
    thenTap: app.control("Back"),
    ...budget,
  });

  await expectWithinBudgets([
    // react-hook-form draws a form again to say that it is ready.
    visit("Assign task", "Points", { elements: 95, commits: 2 }),
    visit(/^Ana, /, "Sunday", { elements: 90, commits: 1 }),
    visit("Reports", /\smissed/, { elements: 130, commits: 1 }),
    visit("Rota", "Ana", { elements: 115, commits: 1 }),
  ]);
});
