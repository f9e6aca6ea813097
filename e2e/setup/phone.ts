import type { Browser, BrowserContext } from "playwright-core";

import { launchChromium } from "./chromium";
import { controlOwnRequests, runChecks, untilStarted } from "./ownRequests";

type PhoneOptions = {
  /** The language and region, which also give the clock. */
  locale?: string;
  width?: number;
  height?: number;
  pixelRatio?: number;
  colorScheme?: "light" | "dark";
  /** The phone's own zone; the company's by default. */
  timeZone?: string;
  /** How far the phone's clock is ahead of the server's. */
  clockSkewMs?: number;
  /** Leaves the page's clock and timers alone, for taking timings. */
  realClock?: boolean;
  /** Hears of changes as in real use, and not only at `runChecks`. */
  hearsAtOnce?: boolean;
  /** 2 is 200% text. */
  textScale?: number;
  /** Once a service worker claims an open page, Playwright may no longer see its requests. */
  serviceWorker?: boolean;
  /** A running Chromium to open it in. Phones share no storage either way. */
  browser?: Browser;
};

const ACTION_TIMEOUT_MS = 30_000;

/** Collects what no page may do: throw, break the security policy, or call another host. */
async function watchForFaults(context: BrowserContext, origin: string) {
  const faults: string[] = [];
  context.on("weberror", (event) => faults.push(`Page error: ${event.error().stack}`));
  context.on("request", (request) => {
    const url = new URL(request.url());
    if (url.protocol !== "data:" && url.origin !== origin) faults.push(`Request to ${url}`);
  });
  await context.exposeFunction("reportViolation", (fault: string) => faults.push(fault));
  await context.addInitScript(() =>
    addEventListener("securitypolicyviolation", (event) =>
      globalThis.reportViolation(
        `CSP: ${event.effectiveDirective} blocked ${event.blockedURI} at ${event.sourceFile}:${event.lineNumber}:${event.columnNumber}`,
      ),
    ),
  );
  return faults;
}

/** Moving forward is like waking from sleep: each timer that fell due fires once. */
async function followClock(context: BrowserContext, clock, skewMs: number) {
  await context.clock.install({ time: clock.now() + skewMs });
  return clock.follow((jumpMs: number) =>
    jumpMs > 0
      ? context.clock.fastForward(jumpMs)
      : context.clock.setSystemTime(clock.now() + skewMs),
  );
}

/** A phone-sized touch browser of its own. Closing it throws if a page misbehaved. */
export async function launchPhone(server, options: PhoneOptions = {}) {
  const { width = 390, height = 844, clockSkewMs = 0, textScale = 1 } = options;
  const browser = options.browser ?? (await launchChromium());
  const context = await browser.newContext({
    baseURL: `${server.url}/app/`,
    viewport: { width, height },
    deviceScaleFactor: options.pixelRatio ?? 2,
    isMobile: true,
    hasTouch: true,
    locale: options.locale ?? "en-GB",
    colorScheme: options.colorScheme ?? "light",
    timezoneId: options.timeZone ?? server.timeZone,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const faults = await watchForFaults(context, server.url);
  const unfollow = options.realClock ? null : await followClock(context, server.clock, clockSkewMs);
  if (!options.realClock) await controlOwnRequests(context, options.hearsAtOnce);
  if (textScale !== 1) {
    await context.addInitScript((percent) => {
      document.addEventListener("readystatechange", () => {
        document.documentElement.style.fontSize = `${percent}%`;
      });
    }, textScale * 100);
  }
  if (options.serviceWorker === false) {
    await context.addInitScript(() => {
      if (isSecureContext) navigator.serviceWorker.register = () => new Promise(() => undefined);
    });
  }
  const page = await context.newPage();

  return {
    page,
    context,
    faults,
    /** Signs in through the form, and waits until it has gone. */
    async signIn({ email, password }: { email: string; password: string }) {
      if (!page.url().startsWith(server.url)) await page.goto("");
      await page.getByLabel("E-mail", { exact: true }).fill(email);
      const passwordField = page.getByLabel("Password", { exact: true });
      await passwordField.fill(password);
      await page.getByRole("button", { name: "Sign in", exact: true }).tap();
      await passwordField.waitFor({ state: "hidden" });
    },
    untilStarted: () => untilStarted(page),
    runChecks: () => runChecks(context),
    async close() {
      unfollow?.();
      await (options.browser ? context : browser).close();
      if (faults.length > 0)
        throw new Error(`The page misbehaved:\n${faults.splice(0).join("\n")}`);
    },
  };
}
