import axe from "axe-core";
import type { Page } from "playwright-core";
import { expect } from "vitest";

/** Fails on any of axe's WCAG 2.2 A and AA rules, naming the rule and the element. */
export async function expectAccessible(page: Page) {
  // A control is dimmed for a moment after a tap.
  await page.waitForFunction(() => !document.querySelector("[class*='active:opacity']:active"));
  // The security policy forbids a script tag, but not what the debugger evaluates.
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    globalThis.axe.run({ runOnly: ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"] }),
  );
  const faults = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
  );
  expect(faults).toEqual([]);
}
