import { defineConfig } from "vitest/config";

import { backendProjects } from "./apps/backend/vitest.config.ts";

export default defineConfig({
  test: {
    // Each worker may hold a database and a browser.
    maxWorkers: 2,
    projects: [
      { test: { name: "packages", include: ["packages/**/*.test.ts"], testTimeout: 60_000 } },
      ...backendProjects,
      { test: { name: "scripts", include: ["scripts/**/*.test.ts"] } },
      {
        test: {
          name: "e2e",
          include: ["e2e/**/*.test.ts"],
          testTimeout: 180_000,
          hookTimeout: 180_000,
          expect: { poll: { timeout: 30_000 } },
        },
      },
    ],
  },
});
