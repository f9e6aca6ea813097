import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

import { chromium } from "playwright-core";

// The headless shell has no windows to build, which halves the cost of opening a phone.
const NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const folders = (process.env.PATH ?? "").split(delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  const found = process.env.CHROMIUM_PATH || onPath.find(existsSync);
  if (!found) throw new Error("Install Chromium, or name its program in CHROMIUM_PATH.");
  return found;
}

export const launchChromium = () =>
  chromium.launch({
    executablePath: findChromium(),
    args: [
      // No name resolves, so neither the page nor the browser itself can leave this machine.
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
      "--disable-quic",
      // Otherwise it draws through an emulated graphics card.
      "--disable-gpu",
      "--disable-software-rasterizer",
    ],
  });

/** One for each test worker, with which it ends. It is a global so that it outlasts a test file. */
export function sharedChromium() {
  globalThis.workersChromium ??= launchChromium();
  return globalThis.workersChromium;
}
