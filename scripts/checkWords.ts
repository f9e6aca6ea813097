import { readFileSync } from "node:fs";
import { join } from "node:path";

import { LANGUAGES } from "../packages/i18n/languages";
import { sourceFiles } from "./layers/readImports";
import { compareWords, keysOf, textsOf } from "./words/compareWords";
import { findLiterals } from "./words/findLiterals";
import { findUses, nestedIn } from "./words/findUses";

const LOCALES = "packages/i18n/locales";

async function read(language: string, part: string) {
  const path = `${LOCALES}/${language}/${part}`;
  if (part.endsWith(".json")) return textsOf(JSON.parse(readFileSync(path, "utf8")));
  return textsOf(await import(`../${path}/index.ts`));
}

const sourcesIn = (root: string) =>
  sourceFiles(root, ".")
    .map((path) => join(root, path))
    .filter((file) => !file.startsWith(LOCALES))
    .map((file) => ({ file, code: readFileSync(file, "utf8") }));

function report(fault: string) {
  console.error(fault);
  process.exitCode = 1;
}

for (const part of ["app", "server", "prompts.json"]) {
  for (const language of LANGUAGES) {
    const faults = compareWords(await read("en", part), await read(language, part), language);
    for (const fault of faults) report(`${LOCALES}/${language}/${part}: ${fault}`);
  }
}

const app = { sources: sourcesIn("apps/mobile/src"), keys: keysOf(await read("en", "app")) };
const server = { sources: sourcesIn("apps/backend"), keys: keysOf(await read("en", "server")) };
const inApp = findUses(app.sources);
const inServer = findUses(server.sources);
const english = new Map([...(await read("en", "app")), ...(await read("en", "server"))]);
const anywhere = findUses([
  nestedIn(english.values()),
  ...app.sources,
  ...server.sources,
  ...sourcesIn("packages"),
]);

// The type checker finds a key that is in neither.
for (const key of keysOf(english)) {
  if (!anywhere.names(key) && !anywhere.builds(key)) report(`${key} is not used`);
  if (inApp.names(key) && !app.keys.has(key)) report(`${key} is missing from the app's words`);
  if (inServer.names(key) && !server.keys.has(key))
    report(`${key} is missing from the server's words`);
}

for (const fault of app.sources.flatMap(findLiterals)) report(fault);
