// An open app asks its server by itself: as it starts, and with requests that wait for a change.
// Either could hear of a test's change before the test's next step, so a test waits for the one and
// sets off the other.
import type { BrowserContext, Page } from "playwright-core";

/** After this long the app gives up on a request that waits. */
const WAIT_LIMIT_MS = 65_000;
/** Between one answer and the request that follows from it, the app only reads and stores. */
const QUIET_MS = 300;

/** Runs in the page. A waiting request stays there, with no time limit, until it is let go. */
function holdWaits(limitMs: number) {
  const { fetch, setTimeout } = globalThis;
  const held = new Map();
  let isSyncOwed = false;

  globalThis.setTimeout = (work, ms, ...args) =>
    setTimeout(ms === limitMs ? () => undefined : work, ms, ...args);

  const untilLetGo = (path, signal) =>
    new Promise((resolve, reject) => {
      held.set(resolve, path);
      signal.addEventListener("abort", () => {
        held.delete(resolve);
        reject(signal.reason);
      });
    });

  globalThis.fetch = async (input, options) => {
    const url = new URL(input.url ?? input, location.href);
    if (!url.searchParams.has("wait")) return fetch(input, options);
    const { headers, redirect, signal } = new Request(input, options);
    if (url.pathname === "/sync" && isSyncOwed) isSyncOwed = false;
    else await untilLetGo(url.pathname, signal);
    // Without its tag the server answers at once, whether or not anything has changed.
    headers.delete("if-none-match");
    return fetch(url, { headers, redirect, signal });
  };

  globalThis.runHeldChecks = () => {
    // The app may be between two waits.
    isSyncOwed = ![...held.values()].includes("/sync") && document.visibilityState === "visible";
    for (const letGo of held.keys()) letGo();
    held.clear();
  };
}

/** Runs in the page, since Playwright may not see the requests of a page with a service worker. */
function watchRequests() {
  const traffic = { sent: 0, answered: 0, isRegistered: false };
  const { fetch } = globalThis;
  globalThis.traffic = traffic;
  globalThis.fetch = async (...request) => {
    if (/[?&]wait=/.test(request[0].url ?? request[0])) return fetch(...request);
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
export async function controlOwnRequests(context: BrowserContext, hearsAtOnce = false) {
  await context.addInitScript(watchRequests);
  if (!hearsAtOnce) await context.addInitScript(holdWaits, WAIT_LIMIT_MS);
}

/** Has each tab hear now of what has changed. */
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
