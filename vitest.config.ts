import { availableParallelism } from "node:os";

import { defineConfig } from "vitest/config";

import { backendProjects } from "./apps/backend/vitest.config.ts";

export default defineConfig({
  test: {
    // Each worker may hold a database and a browser.
    maxWorkers: availableParallelism() >= 4 ? 3 : 2,
    projects: [
      { test: { name: "packages", include: ["packages/**/*.test.ts"], testTimeout: 60_000 } },
      ...backendProjects,
      { test: { name: "scripts", include: ["scripts/**/*.test.ts"] } },
      {
        test: {
          name: "e2e",
          include: ["e2e/**/*.test.ts"],
          globalSetup: "apps/backend/test/postgresSetup.ts",
          setupFiles: ["e2e/setup/eachFile.ts", "apps/backend/test/cheapPasswords.ts"],
          isolate: false,
          // An embedded database would be gone before optimising it paid off.
          execArgv: ["--wasm-tiering-budget=300000000"],
          testTimeout: 180_000,
          hookTimeout: 180_000,
          expect: { poll: { timeout: 30_000 } },
        },
      },
    ],
  },
});
