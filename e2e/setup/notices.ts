import type { BrowserContext } from "playwright-core";

/** Runs in the page. */
function watchNotices() {
  const seen = new Set();
  new MutationObserver(() => {
    const lines = document.querySelectorAll("[role=log] button [dir]");
    const text = [...lines].map((line) => line.textContent).join("\n");
    if (!text || seen.has(text)) return;
    seen.add(text);
    globalThis.noteNotice(text);
  }).observe(document, { subtree: true, childList: true, characterData: true });
}

/** A list that grows by the text of each notice that the phone shows from now on. */
export async function recordNotices(context: BrowserContext) {
  const notices: string[] = [];
  await context.exposeFunction("noteNotice", (text) => notices.push(text));
  await context.addInitScript(watchNotices);
  await Promise.all(context.pages().map((page) => page.evaluate(watchNotices)));
  return notices;
}
