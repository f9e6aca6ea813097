import { readdirSync, readFileSync } from "node:fs";
import { dirname, join } from "node:path/posix";

import { parseSync } from "oxc-parser";

import type { Import } from "./layers";

const SKIPPED_FOLDERS = ["node_modules", "test"];

export function sourceFiles(root: string, folder: string): string[] {
  return readdirSync(join(root, folder), { withFileTypes: true }).flatMap((entry) => {
    const path = join(folder, entry.name);
    if (!entry.isDirectory()) return /\.tsx?$/.test(path) ? path : [];
    return SKIPPED_FOLDERS.includes(entry.name) ? [] : sourceFiles(root, path);
  });
}

/** What a file imports, passes on or loads later, types included. */
function specifiersOf(file: string): string[] {
  const code = readFileSync(file, "utf8");
  const { staticImports, staticExports, dynamicImports } = parseSync(file, code).module;
  return [
    ...staticImports.map(({ moduleRequest }) => moduleRequest.value),
    ...staticExports.flatMap(({ entries }) =>
      entries.flatMap(({ moduleRequest }) => moduleRequest?.value ?? []),
    ),
    ...dynamicImports.map(({ moduleRequest: { start, end } }) => code.slice(start + 1, end - 1)),
  ];
}

/** The imports among the source files under `root`. Tests may import anything. */
export const readImports = (root: string): Import[] =>
  sourceFiles(root, ".").flatMap((from) =>
    specifiersOf(join(root, from))
      .filter((specifier) => specifier.startsWith("."))
      .map((specifier) => ({ from, to: join(dirname(from), specifier) }))
      .filter(({ to }) => !to.startsWith("..")),
  );
