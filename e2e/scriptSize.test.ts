import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";

import { expect, test } from "vitest";

import { LANGUAGES } from "../packages/i18n";
import { openPhone, startTestServer } from "./setup";
import { button, text } from "./setup/locators";
import { WEB_DIR } from "./setup/server";

const MOST_GZIP_BYTES = 340_000;

const wordsIn = (language) =>
  readdirSync(join(WEB_DIR, "assets")).find((name) => name.match(`^words-${language}-.*js$`));

/** The scripts that the page itself names, and the reader's words. Every other is loaded later. */
const firstScripts = (language = "en") => [
  ...readFileSync(join(WEB_DIR, "index.html"), "utf8").match(/assets\/[^"]+\.js(?=")/g),
  `assets/${wordsIn(language)}`,
];

test.each(LANGUAGES)("the script before Week keeps to its budget, in %s", (language) => {
  const sizes = firstScripts(language).map(
    (name) => gzipSync(readFileSync(join(WEB_DIR, name))).length,
  );
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(MOST_GZIP_BYTES);
});

test("that script is enough to complete a task, and Retry brings a screen that failed to load", async () => {
  const server = await startTestServer();
  const maria = await server.createCompany();
  const ana = await server.hire(maria);
  const task = await server.assign(maria, ana);
  const { page, context, signIn } = await openPhone(server, { serviceWorker: false });
  await signIn(ana);

  const first = firstScripts().map((name) => `/app/${name}`);
  const isLater = ({ pathname }) => pathname.endsWith(".js") && !first.includes(pathname);
  await context.route(isLater, (route) => route.abort());
  await page.goto(`days/${task.date}`);
  await text(page, task.title).tap();
  await button(page, "Mark complete").tap();
  const answer = page.waitForResponse(/\/complete$/);
  await button(page, "Confirm").tap();
  expect((await answer).status()).toBe(200);

  await page.goto("week");
  await text(page, /^Updated /).waitFor();
  await page.getByRole("tab", { name: "Profile" }).tap();
  await button(page, "Retry").waitFor();
  await context.unroute(isLater);
  await button(page, "Retry").tap();
  await text(page, "Level 1").waitFor();
});
