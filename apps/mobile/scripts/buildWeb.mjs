import { readFile, writeFile } from "node:fs/promises";
import { join, resolve } from "node:path";

import { build } from "vite";
import { generateSW } from "workbox-build";

const outDir = resolve(process.env.WEB_OUT_DIR ?? "dist/web");

// Vite would otherwise follow the shell's, and could ship React's development build.
process.env.NODE_ENV = "production";
const { output } = await build({ build: { outDir } });

// The page is also Expo's template in development, so it names no script of its own.
const entry = output.find((file) => file.isEntry);
const tags = [
  ...[...entry.viteMetadata.importedCss].map(
    (css) => `<link rel="stylesheet" href="/app/${css}" />`,
  ),
  `<script type="module" src="/app/${entry.fileName}"></script>`,
  ...entry.imports.map((script) => `<link rel="modulepreload" href="/app/${script}" />`),
];
const template = await readFile("public/index.html", "utf8");
await writeFile(join(outDir, "index.html"), template.replace("</head>", `${tags.join("")}</head>`));

// The service worker holds the app's own files and nothing else: answers live in the app's cache.
await generateSW({
  swDest: join(outDir, "sw.js"),
  globDirectory: outDir,
  globPatterns: ["**/*.{html,js,css,png,ttf}", "manifest.json"],
  navigateFallback: "index.html",
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
});
