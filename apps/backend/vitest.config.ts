import { defineConfig } from "vitest/config";

/** A test's embedded database would be gone before optimising its WebAssembly paid off. */
export const BRIEF_WASM = "--wasm-tiering-budget=300000000";

const FEATURE_TESTS = ["{feature,query,lib}/**/*.test.ts", "test/**/*.test.ts"];

/** These use no project's database, or repeat with many inputs statements that others run on both. */
const ONE_DATABASE_IS_ENOUGH = [
  "**/*Property.test.ts",
  "feature/import/test/{cellValues,readerPool,readTable}.test.ts",
  "feature/push/test/wording.test.ts",
  "lib/test/requestLog.test.ts",
  "query/report/test/groupsAddUp.test.ts",
  "test/{badInput,languages,leadsAccess}.test.ts",
];

const PGLITE_SETUP = "test/pgliteSetup.ts";

const KILLS_AND_FULL_DISKS = "infra/database/test/embedded.test.ts";

const project = (name: string, settings: object, excluded: string[] = []) => ({
  test: {
    name,
    root: import.meta.dirname,
    exclude: [...excluded, "**/node_modules/**"],
    execArgv: [BRIEF_WASM],
    testTimeout: 180_000,
    hookTimeout: 180_000,
    ...settings,
  },
});

const featuresAfter = (globalSetup: string) => ({
  include: FEATURE_TESTS,
  globalSetup,
  setupFiles: "test/cheapPasswords.ts",
  // Each file has its own backend and database, so a worker need load the code only once.
  isolate: false,
});

/** Features run on both databases. Everything else brings its own, and runs once. */
export const backendProjects = [
  project(
    "backend-pglite",
    { ...featuresAfter(PGLITE_SETUP), provide: { isEmbedded: true } },
    ONE_DATABASE_IS_ENOUGH,
  ),
  project("backend-postgres", featuresAfter("test/postgresSetup.ts")),
  project("backend-infra", { include: ["**/test/**/*.test.ts"], globalSetup: PGLITE_SETUP }, [
    ...FEATURE_TESTS,
    KILLS_AND_FULL_DISKS,
  ]),
  project("release-database", { include: [KILLS_AND_FULL_DISKS] }),
];

export default defineConfig({ test: { projects: backendProjects } });
