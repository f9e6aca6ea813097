import { appendFileSync, cpSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { HOUR_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { tempFolder } from "../apps/backend/infra/test/tempFolder";
import { bar, button, startShift, storedKeys, text } from "./offline/basement";
import { expectAccessible } from "./setup";
import { WEB_DIR } from "./setup/server";

test("acceptance check 11: cached start, at each kind of address", async () => {
  const { page, server, task, goOffline } = await startShift();
  await goOffline();
  await server.clock.advance(2 * HOUR_MS);

  const screens = {
    "": "Room 101",
    "week/2027-01-11": "No tasks this week.",
    "days/2027-01-06": "Room 101",
    performance: "0 done · 0 missed · 1 open",
    profile: "Level 1",
  };
  for (const [address, words] of Object.entries(screens)) {
    await page.goto(address);
    await text(page, words).waitFor();
    await bar(page, "Offline").waitFor();
    expect(await text(page, /^Updated/).textContent()).toMatch(/^Updated 09:0\d$/);
  }
  await page.goto(`tasks/${task.id}`);
  await button(page, "Mark complete").waitFor();
  await page.goto("unsent");
  await text(page, "Nothing is waiting").waitFor();
  await page.goto("/app/");
  await text(page, "Room 101").waitFor();

  const fonts = await page.evaluate(async () =>
    [...(await document.fonts.ready)].map((font) => font.status),
  );
  expect(fonts).toContain("loaded");
  expect(fonts).not.toContain("error");
});

test("what was never downloaded says so, and Retry brings it once the server is back", async () => {
  const { page, context, server, goOffline } = await startShift();
  await goOffline();
  await page.goto("week/2027-03-01");
  await text(page, "This week hasn't been downloaded yet.").waitFor();
  expect(await page.getByText("No tasks this week.").count()).toBe(0);

  for (const key of await storedKeys(page, "cache")) {
    await page.evaluate((stored) => localStorage.removeItem(stored), key);
  }
  // The system reports a network, so only her tap can find out that the server is back.
  await context.setOffline(false);
  await page.goto("");
  await text(page, "You're offline").waitFor();
  await expectAccessible(page);

  await server.start();
  await button(page, "Retry").tap();
  await text(page, "Room 101").waitFor();
});

test("a half-typed note survives a restart", async () => {
  const { page, context, task, goOffline } = await startShift();
  await goOffline();
  await page.goto(`tasks/${task.id}`);
  await page.getByLabel("Note", { exact: true }).fill("The tap in the bathro");
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto(`tasks/${task.id}`);
  const note = reopened.getByLabel("Note", { exact: true });
  await expect.poll(() => note.inputValue()).toBe("The tap in the bathro");
});

/** As a deployment does: another page, and a service worker that lists it with another revision. */
function release(webDir: string) {
  const [page, worker] = ["index.html", "sw.js"].map((name) => join(webDir, name));
  appendFileSync(page, '<meta name="release" content="2">');
  const listed = readFileSync(worker, "utf8");
  writeFileSync(worker, listed.replace(/(url:"index.html",revision:")\w+/, "$1second"));
  for (const packed of [page, worker].flatMap((file) => [`${file}.br`, `${file}.gz`])) {
    rmSync(packed, { force: true });
  }
}

test("a new release is picked up by itself, once no typed text would be lost", async () => {
  const webDir = tempFolder();
  cpSync(WEB_DIR, webDir, { recursive: true });
  const { page, server, task, goOffline, goOnline } = await startShift({ server: { webDir } });
  const marker = page.locator("meta[name=release]");
  await page.goto(`tasks/${task.id}`);
  await page.getByLabel("Note", { exact: true }).fill("Half a note");
  await page.evaluate(() =>
    navigator.serviceWorker.addEventListener("controllerchange", () => {
      document.body.dataset.hasNewWorker = "yes";
    }),
  );

  await goOffline();
  release(webDir);
  await goOnline();
  await server.clock.advance(HOUR_MS);
  await page.locator("body[data-has-new-worker]").waitFor();
  await server.clock.advance(60_000);
  expect(await marker.count()).toBe(0);

  await page.getByLabel("Note", { exact: true }).fill("");
  await marker.waitFor({ state: "attached" });
  await goOffline();
  await page.goto("");
  await text(page, "Room 101").waitFor();
  expect(await marker.count()).toBe(1);
});
