import { execFileSync } from "node:child_process";
import { join, resolve } from "node:path";

import { generateSW } from "workbox-build";

const outDir = resolve(process.env.WEB_OUT_DIR ?? "dist/web");

execFileSync("expo", ["export", "--platform", "web", "--output-dir", outDir], {
  stdio: "inherit",
  env: {
    ...process.env,
    WEB_BASE_PATH: "/app",
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
  },
});

// The service worker holds the app's own files and nothing else: answers live in the app's cache.
await generateSW({
  swDest: join(outDir, "sw.js"),
  globDirectory: outDir,
  // Fonts are exported into a dot-directory, which `**` alone passes over.
  globPatterns: ["**/*.{html,js,css,png}", "manifest.json", "**/.pnpm/**/*.ttf"],
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 8_000_000,
  navigateFallback: "index.html",
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
});
