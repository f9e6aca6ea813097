// An open app asks its server by itself: as it starts, and then every 20 seconds. Either could hear
// of a test's change before the test's next step, so a test waits for the one and sets off the other.
import type { BrowserContext, Page } from "playwright-core";

const CHECK_EVERY_MS = 20_000;
/** Between one answer and the request that follows from it, the app only reads and stores. */
const QUIET_MS = 300;

/** Runs in the page. Timers of that length never fire by themselves. */
function holdChecks(everyMs: number) {
  const held = new Map();
  const { setInterval, clearInterval } = globalThis;
  globalThis.setInterval = (work, ms, ...args) => {
    if (ms !== everyMs) return setInterval(work, ms, ...args);
    const id = setInterval(() => undefined, ms);
    held.set(id, work);
    return id;
  };
  globalThis.clearInterval = (id) => {
    held.delete(id);
    clearInterval(id);
  };
  globalThis.runHeldChecks = () => {
    for (const work of held.values()) work();
  };
}

/** Runs in the page, since Playwright may not see the requests of a page with a service worker. */
function watchRequests() {
  const traffic = { sent: 0, answered: 0, isRegistered: false };
  const { fetch } = globalThis;
  globalThis.traffic = traffic;
  globalThis.fetch = async (...request) => {
    traffic.sent++;
    try {
      const answer = await fetch(...request);
      if (answer.ok && answer.url.includes("/sync")) {
        const sync = await answer
          .clone()
          .json()
          .catch(() => undefined);
        traffic.isRegistered ||= sync?.collected?.isRegistered === true;
      }
      return answer;
    } finally {
      traffic.answered++;
    }
  };
}

/** Call it after the clock is installed, which replaces the timers too. */
export async function controlOwnRequests(context: BrowserContext) {
  await context.addInitScript(holdChecks, CHECK_EVERY_MS);
  await context.addInitScript(watchRequests);
}

/** Has each tab make its 20-second check now. */
export const runChecks = (context: BrowserContext) =>
  Promise.all(context.pages().map((page) => page.evaluate(() => globalThis.runHeldChecks())));

/** Waits until a member's app has made the requests of its start. The last is a sync as a known phone. */
export async function untilStarted(page: Page) {
  const isIdle = () => traffic.isRegistered && traffic.sent === traffic.answered && traffic.sent;
  let sent: number;
  do {
    sent = await (await page.waitForFunction(isIdle)).jsonValue();
    await page.waitForTimeout(QUIET_MS);
  } while (sent !== (await page.evaluate(() => traffic.sent)));
}
