import { availableParallelism } from "node:os";

import { defaultExclude, defineConfig } from "vitest/config";

import { BRIEF_WASM, backendProjects } from "./apps/backend/vitest.config.ts";

const RELEASE_PHONE = "e2e/phone/*.test.ts";
const RELEASE_SERVER =
  "e2e/operations/{backup,crash,demo,fullDisk,largeBackup,package,postgresStart,storage,strangers}.test.ts";

const endToEnd = (name: string, include: string, excluded: string[] = []) => ({
  test: {
    name,
    include: [include],
    exclude: [...excluded, ...defaultExclude],
    globalSetup: "apps/backend/test/postgresSetup.ts",
    setupFiles: ["e2e/setup/eachFile.ts", "apps/backend/test/cheapPasswords.ts"],
    isolate: false,
    execArgv: [BRIEF_WASM],
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 30_000 } },
  },
});

export default defineConfig({
  test: {
    // Each worker may hold a database and a browser, and `make` runs two suites side by side.
    maxWorkers: availableParallelism() >= 4 ? 3 : 2,
    projects: [
      {
        test: {
          name: "packages",
          include: ["packages/**/*.test.ts"],
          setupFiles: "e2e/setup/eachFile.ts",
          isolate: false,
          unstubEnvs: true,
          testTimeout: 60_000,
        },
      },
      ...backendProjects,
      { test: { name: "scripts", include: ["scripts/**/*.test.ts"], testTimeout: 60_000 } },
      endToEnd("e2e", "e2e/**/*.test.ts", [RELEASE_PHONE, RELEASE_SERVER]),
      endToEnd("release-phone", RELEASE_PHONE),
      endToEnd("release-server", RELEASE_SERVER),
    ],
  },
});
