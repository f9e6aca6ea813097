import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";

import { expect, onTestFinished, test } from "vitest";

import { findLayerFaults } from "../layers/layers";
import { readImports } from "../layers/readImports";

const LAYERS = [["."], ["feature/*"], ["feature/common"], ["lib"]];

function faultsIn(files, layers = LAYERS) {
  const root = mkdtempSync(join(tmpdir(), "layers-"));
  onTestFinished(() => rmSync(root, { recursive: true }));
  for (const [path, code] of Object.entries(files)) {
    mkdirSync(dirname(join(root, path)), { recursive: true });
    writeFileSync(join(root, path), code);
  }
  return findLayerFaults(readImports(root), layers);
}

test("imports may run down, along a line, within a folder and from tests", () => {
  const faults = faultsIn({
    "app.ts": 'import "./feature/a/x"; import "zod"; import "../outside";',
    "feature/a/x.ts": 'import "../b/y"; import "../common/z"; import "./parts/p";',
    "feature/a/parts/p.ts": 'import "../x"; import "../../../lib/l";',
    "lib/test/l.test.ts": 'import "../../app";',
  });
  expect(faults).toEqual([]);
});

test.each([
  'import { x } from "../a/x";',
  'import type { X } from "../a/x";',
  'export * from "../a/x";',
  'const später = () => import("../a/x");',
])("an upward import is named: %s", (code) => {
  expect(faultsIn({ "feature/common/z.ts": code })).toEqual([
    "Upward: feature/common/z.ts imports feature/a/x",
  ]);
});

test("a cycle of folders is named, though no file is in one", () => {
  const faults = faultsIn({
    "feature/a/one.ts": 'import "../b/two";',
    "feature/b/three.ts": 'import "../c/four";',
    "feature/c/five.ts": 'import "../a/six";',
  });
  expect(faults).toEqual([
    "Cycle: feature/c/five.ts imports feature/a/six, and feature/a/one.ts imports feature/b/two, " +
      "and feature/b/three.ts imports feature/c/four",
  ]);
});

test("a new folder must be given its layer", () => {
  expect(() => faultsIn({ "misc/m.ts": 'import "../lib/l";' })).toThrow("is in no layer");
});

test("screens share only through common, whose kinds have an order too", () => {
  const layers = [{ apart: ["ui/*"] }, ["ui/common/task"], ["ui/common/text"]];
  const files = {
    "ui/day/Day.ts": 'import "./parts/Row"; import "../common/task/Line";',
    "ui/day/parts/Row.ts": 'import "../Day"; import "../../week/parts/Cell";',
    "ui/common/task/Line.ts": 'import "../text/Text";',
    "ui/common/text/Text.ts": 'import "../task/Line"; import "../../day/Day";',
  };
  expect(faultsIn(files, layers)).toEqual([
    "Upward: ui/common/text/Text.ts imports ui/common/task/Line",
    "Upward: ui/common/text/Text.ts imports ui/day/Day",
    "Sideways: ui/day/parts/Row.ts imports ui/week/parts/Cell",
  ]);
});
