import { defineConfig } from "vitest/config";

const root = import.meta.dirname;
const patience = { testTimeout: 120_000, hookTimeout: 120_000 };
const FEATURE_TESTS = ["{feature,query,lib}/**/*.test.ts", "test/**/*.test.ts"];

const onDatabase = (name: string, globalSetup: string) => ({
  test: {
    ...patience,
    name,
    root,
    include: FEATURE_TESTS,
    globalSetup,
    isolate: false,
    setupFiles: "test/cheapPasswords.ts",
  },
});

/** Features run on both databases. Everything else brings its own, and runs once. */
export const backendProjects = [
  onDatabase("backend-pglite", "test/pgliteSetup.ts"),
  onDatabase("backend-postgres", "test/postgresSetup.ts"),
  {
    test: {
      ...patience,
      name: "backend-infra",
      root,
      include: ["**/test/**/*.test.ts"],
      exclude: [...FEATURE_TESTS, "**/node_modules/**"],
    },
  },
];

export default defineConfig({ test: { projects: backendProjects } });
