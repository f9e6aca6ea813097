import { build } from "esbuild";

import { dependencies } from "../package.json";

// Bundles the command and what it runs beside it. What the package depends on holds native code or
// WebAssembly that it finds beside itself, so it stays outside.
await build({
  entryPoints: {
    cli: "apps/backend/cli.ts",
    startThread: "apps/backend/infra/database/insideThread.ts",
    startReader: "apps/backend/feature/import/insideReader.ts",
    watchReader: "apps/backend/feature/import/reader/watchReader.js",
  },
  outdir: "dist/backend",
  bundle: true,
  platform: "node",
  format: "esm",
  target: "node20.19",
  external: [...Object.keys(dependencies), "pg-native"],
  // Bundled CommonJS libraries still call require for Node's own modules.
  banner: {
    js: 'import { createRequire as requireFrom } from "node:module"; const require = requireFrom(import.meta.url);',
  },
  logLevel: "warning",
});
