import { readFileSync } from "node:fs";

import { expect, test } from "vitest";

import { expectAccessible } from "./setup";
import { openAsManager } from "./setup/steps";

/** Last week Ana did one task of two. Her miss was excused only this week. */
async function lastWeek({ server, maria, ana }) {
  const assign = (title) => server.assign(maria, ana, { title });
  const [done, , excused] = await Promise.all(["Lobby", "Stairs", "Cellar"].map(assign));
  await server.complete(ana, done);
  await server.clock.set("2027-01-12T09:00:00Z");
  await server.ok(maria, `POST /tasks/${excused.id}/excuse`);
  return {};
}

test("last week's points are a file in four taps, and a row opens that person's Performance", async () => {
  // The first tap has opened Team.
  const { app } = await openAsManager(lastWeek, { width: 320, colorScheme: "dark" });
  // Reports is the last of its tools, and is in view without scrolling.
  expect((await app.control("Reports").boundingBox()).y).toBeLessThan(300);
  await app.tap("Reports", "Previous week");
  const [book] = await Promise.all([app.page.waitForEvent("download"), app.tap("Team xlsx")]);
  expect(book.suggestedFilename()).toBe("team-2027-01-04-to-2027-01-10.xlsx");
  expect(readFileSync(await book.path(), "latin1")).toMatch(/^PK.*xl\/workbook\.xml/s);

  await app.control("CSV", "radio").tap();
  const [file] = await Promise.all([app.page.waitForEvent("download"), app.tap("Team CSV")]);

  expect(file.suggestedFilename()).toBe("team-2027-01-04-to-2027-01-10.csv");
  expect(readFileSync(await file.path(), "utf8")).toMatch(/^Ana,.*,1,1,0,1,20,0,20,50,yes,/m);
  await app.see("Changed after it ended, last at 09:00.");
  await app.see("Most often missed");
  await expectAccessible(app.page);

  await app.tap(/^Ana, 1 done · 1 missed · 1 excused, 20 points, 50%/);
  const headline = app.page.getByTestId("headline");
  await expect.poll(() => headline.innerText()).toMatch(/^Last week\s+4–10 Jan\s+50%.*20 points/s);
  await app.tap(/^Best day 1/);
  await app.control(/^Lobby, .*Completed/).waitFor();
});

test("at a desk any range can be typed, the report prints whole, and Team steps back", async () => {
  const { app } = await openAsManager(lastWeek, { width: 1280, height: 800 });
  await app.tap("Previous week");
  await app.control(/^Ana, .*50%/).waitFor();

  await app.tap("Reports");
  await app.control("Any range", "radio").press("Enter");
  await app.fill({ From: "2027-02-01" });
  await app.see("The last day cannot be before the first");
  for (const file of ["Team xlsx", "Tasks xlsx"]) {
    expect(await app.control(file).isDisabled()).toBe(true);
  }
  await app.fill({ From: "2026-12-01" });
  await app.see("1 done · 1 missed · 1 excused");
  await expectAccessible(app.page);

  await app.page.emulateMedia({ media: "print" });
  expect(await app.page.locator("body").innerText()).toMatch(
    /^Hotel Demo · 1 Dec – 17 Jan 2027\n.*Ana\t1\t1\t0\t1\t20\t0\t20\t50%.*Stairs\t1\s*$/s,
  );
});
