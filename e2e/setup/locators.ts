import type { Page } from "playwright-core";

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });

/** Text on the screen in front. Screens behind it stay in the page, hidden. */
export const text = (page: Page, shown: string | RegExp) =>
  page.getByText(shown, { exact: true }).and(page.locator(":visible:not([aria-hidden=true] *)"));
