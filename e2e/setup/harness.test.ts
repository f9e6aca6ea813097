import { writeFileSync } from "node:fs";
import { join } from "node:path";

import { tempFolder } from "@shiftpoints/backend/infra/test/tempFolder";
import { HOUR_MS, timeAt } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { expectAccessible, openPhone, pullDown, startTestServer } from ".";
import { sharedChromium } from "./chromium";
import { launchPhone } from "./phone";

// The other tests trust these checks to fail, so here they are shown to, on a page made for it.
function startWithPage(body: string, options = {}) {
  const webDir = tempFolder();
  const head = '<title>Page</title><meta name="viewport" content="width=device-width">';
  writeFileSync(join(webDir, "index.html"), `<!doctype html><html lang="en">${head}${body}`);
  writeFileSync(join(webDir, "throw.js"), 'throw new Error("broken")');
  return startTestServer({ webDir, ...options });
}

test("a page error, a policy violation and another host each fail the test", async () => {
  const elsewhere = await startWithPage("");
  const server = await startWithPage('<script src="throw.js"></script><script>1</script>');
  const phone = await launchPhone(server, { browser: await sharedChromium() });
  await phone.page.goto("");
  await phone.page.goto(`${elsewhere.url}/health`);

  const { message } = await phone.close().catch((error) => error);
  expect(message).toContain("Page error: Error: broken");
  expect(message).toContain("CSP: script-src-elem blocked inline");
  expect(message).toContain(`Request to ${elsewhere.url}/health`);
});

test("axe passes a sound page and names a fault", async () => {
  const { page } = await openPhone(await startWithPage("<main><h1>Week</h1></main>"));
  await page.goto("");
  await expectAccessible(page);

  await page.evaluate(() => document.body.append(document.createElement("input")));
  await expect(expectAccessible(page)).rejects.toThrow();
});

test("a phone has its own zone, clock and text size, and follows the server's clock", async () => {
  const server = await startWithPage("<p>Text</p>", { timeZone: "America/New_York" });
  const options = { timeZone: "Asia/Tokyo", clockSkewMs: 3 * HOUR_MS, textScale: 2, width: 320 };
  const { page } = await openPhone(server, options);
  await page.goto("");
  const phoneHour = () => page.evaluate(() => new Date().getHours());

  expect(timeAt(server.clock.now(), "America/New_York")).toMatch(/^09:/);
  expect(await phoneHour()).toBe(2);
  await server.clock.advance(2 * HOUR_MS);
  expect(await phoneHour()).toBe(4);
  await server.clock.set("2027-01-06T13:00:00Z");
  await page.reload();
  expect(await phoneHour()).toBe(1);
  expect(await page.evaluate(() => [innerWidth, getComputedStyle(document.body).fontSize])).toEqual(
    [320, "32px"],
  );
});

test("a waiting request leaves only when the test says so, however much time passes", async () => {
  const server = await startWithPage("<p>Text</p>");
  const { page, runChecks } = await openPhone(server);
  await page.goto("");
  const events = await page.evaluateHandle(async () => {
    const names = [];
    fetch("/sync?wait=50").then(() => names.push("waiting"));
    await fetch("/sync").then(() => names.push("plain"));
    setTimeout(() => names.push("time limit"), 65_000);
    setTimeout(() => names.push("hourly"), 3_600_000);
    return names;
  });

  await server.clock.advance(HOUR_MS);
  await runChecks();

  await page.waitForFunction((names) => names.includes("waiting"), events);
  expect(await events.jsonValue()).toEqual(["plain", "hourly", "waiting"]);
});

test("a drag arrives as trusted touches", async () => {
  const { page } = await openPhone(await startWithPage("<p>Text</p>"));
  await page.goto("");
  const touches = await page.evaluateHandle(() => {
    const seen = [];
    for (const type of ["touchstart", "touchend"]) {
      addEventListener(type, (event) =>
        seen.push(event.isTrusted && event.changedTouches[0].clientY),
      );
    }
    return seen;
  });
  await pullDown(page, 200);

  await expect.poll(() => touches.evaluate(([from, to]) => Math.round(to - from))).toBe(200);
});
