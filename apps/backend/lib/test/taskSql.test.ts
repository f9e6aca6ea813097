import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { expect, test } from "vitest";

const BACKEND = join(import.meta.dirname, "../..");
const IN_SQL = /\b(from|join)\s+tasks\b/i;
const IMPORTED = /\btasks\b[^{}]*} from "@shiftpoints\/infra\/schema"/;

test("outside the ledger, no query reads tasks without saying whether excused ones are meant", () => {
  const namingTheTable = ["feature", "query", "planning", "lib"]
    .flatMap((layer) =>
      readdirSync(join(BACKEND, layer), { recursive: true }).map((file) => `${layer}/${file}`),
    )
    .filter((file) => file.endsWith(".ts") && !file.includes("/test/"))
    .filter((file) => {
      const source = readFileSync(join(BACKEND, file), "utf8");
      return IN_SQL.test(source) || IMPORTED.test(source);
    });

  expect(namingTheTable).toEqual(["lib/taskSql.ts"]);
});
