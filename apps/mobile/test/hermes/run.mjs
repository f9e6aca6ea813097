import { execFileSync, spawnSync } from "node:child_process";
import { mkdirSync, readdirSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";

import { transformAsync } from "@babel/core";
import { build } from "esbuild";

// Runs the packages' tests on the Hermes VM that HERMES names, compiled as a phone's code is.
// Arguments narrow it to the files whose paths hold one of them.

const HERE = import.meta.dirname;
const APP = join(HERE, "../..");
const PACKAGES = join(APP, "../../packages");
const OUT = join(APP, "dist/hermes");

/** What stands between thousands, in the locales whose numbers the tests read. */
const GROUP_MARKS = Object.fromEntries(
  ["en-GB", "en-US", "es-419", "es-CO", "es-MX"].map((tag) => [
    tag,
    (10_000).toLocaleString(tag)[2],
  ]),
);

if (!process.env.HERMES) {
  console.error("Set HERMES to a Hermes VM, of the version that the app's hermesc has.");
  process.exit(1);
}

function findTests(wanted) {
  const files = readdirSync(PACKAGES).flatMap((name) => {
    const folder = join(PACKAGES, name, "test");
    return readdirSync(folder).map((file) => join(folder, file));
  });
  const isWanted = (file) => wanted.length === 0 || wanted.some((part) => file.includes(part));
  return files.filter((file) => file.endsWith(".test.ts") && isWanted(file));
}

async function bundle(tests) {
  const imports = ["./globals.js", ...tests].map((file) => `import ${JSON.stringify(file)};`);
  const { outputFiles } = await build({
    stdin: {
      contents: `${imports.join("\n")} import { runTests } from "vitest"; runTests();`,
      resolveDir: HERE,
    },
    alias: { vitest: join(HERE, "vitest.js") },
    define: {
      TIME_ZONES: JSON.stringify(Intl.supportedValuesOf("timeZone")),
      GROUP_MARKS: JSON.stringify(GROUP_MARKS),
    },
    bundle: true,
    // A test file is imported only for its effects, whatever its package says of those.
    ignoreAnnotations: true,
    write: false,
  });
  return outputFiles[0].text;
}

async function compile(script) {
  const { code } = await transformAsync(script, {
    cwd: APP,
    filename: join(OUT, "tests.js"),
    caller: { name: "metro", bundler: "metro", platform: "android", engine: "hermes" },
    compact: false,
  });
  // Babel's output asks for its helpers by name.
  const { outputFiles } = await build({
    stdin: { contents: code, resolveDir: APP },
    nodePaths: [join(APP, "../../node_modules/.pnpm/node_modules")],
    bundle: true,
    write: false,
  });
  mkdirSync(OUT, { recursive: true });
  writeFileSync(join(OUT, "tests.js"), outputFiles[0].text);

  const reactNative = createRequire(import.meta.url).resolve("react-native/package.json");
  const compilers = dirname(createRequire(reactNative).resolve("hermes-compiler/package.json"));
  const system = process.platform === "darwin" ? "osx-bin" : "linux64-bin";
  const options = ["-emit-binary", "-O", "-w", "-out", "tests.hbc", "tests.js"];
  execFileSync(join(compilers, "hermesc", system, "hermesc"), options, { cwd: OUT });
  return join(OUT, "tests.hbc");
}

const bytecode = await compile(await bundle(findTests(process.argv.slice(2))));
const { stdout, error } = spawnSync(process.env.HERMES, [bytecode], {
  // A running VM cannot change its zone, so it gets one far from every company's in the tests.
  env: { ...process.env, TZ: "Pacific/Apia" },
  encoding: "utf8",
  stdio: ["ignore", "pipe", "inherit"],
});
if (error) throw error;
console.log(stdout.trim());
process.exitCode = /^[1-9]\d* passed, 0 failed$/m.test(stdout) ? 0 : 1;
