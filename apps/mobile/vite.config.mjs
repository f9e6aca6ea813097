import tailwindcss from "tailwindcss";
import { defineConfig } from "vite";

const EXTENSIONS = [".tsx", ".ts", ".mjs", ".js"];

/** A language's script is named after it, where each would be called "app". */
function chunkFileNames({ facadeModuleId }) {
  const language = facadeModuleId?.match(/i18n\/locales\/(\w+)\//)?.[1];
  return `assets/${language ? `words-${language}` : "[name]"}-[hash].js`;
}

// For the released web app only. Unlike Metro, Vite drops unused exports and splits by need.
export default defineConfig({
  base: "/app/",
  resolve: {
    alias: { "react-native": "react-native-web" },
    extensions: [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS, ".json"],
  },
  // What React Native's and Expo's code expects of its bundler.
  define: {
    __DEV__: "false",
    "typeof window": '"object"',
    global: "globalThis",
    "process.env.EXPO_OS": '"web"',
  },
  // Tailwind alone. NativeWind's JSX wrapper would bring all of react-native-web with it.
  css: { postcss: { plugins: [tailwindcss()] } },
  build: {
    // Older than Vite's default, for phones that no longer get updates.
    target: ["chrome92", "safari15.4", "firefox96"],
    emptyOutDir: true,
    reportCompressedSize: false,
    // A test holds the size that matters: e2e/scriptSize.test.ts.
    chunkSizeWarningLimit: Number.POSITIVE_INFINITY,
    rolldownOptions: {
      input: "index.ts",
      output: { hashCharacters: "hex", chunkFileNames },
      // Libraries made for Metro ship JSX in .js files, and import types as if they were values.
      moduleTypes: { ".js": "jsx" },
      shimMissingExports: true,
      // "use client" means nothing to an app that is drawn only in the browser.
      checks: { moduleLevelDirective: false, shimmedExport: false },
    },
  },
});
