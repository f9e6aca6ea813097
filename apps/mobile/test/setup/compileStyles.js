const { mkdir, readFile, writeFile } = require("node:fs/promises");
const { dirname, join } = require("node:path");

const NATIVEWIND_OUTPUT = join(
  dirname(require.resolve("react-native-css-interop/package.json")),
  ".cache",
);
const OUTPUT = join(__dirname, "../../.cache/styles");

/** Has NativeWind compile the style sheet as it does for a release, and keeps it for styles.ts. */
async function compileStyles() {
  const { transformer } = require("../../metro.config");
  await mkdir(OUTPUT, { recursive: true });
  await Promise.all(
    ["ios", "android"].map(async (platform) => {
      await transformer.getTransformOptions([], { platform, dev: false });
      // Copied, because every start of Metro empties NativeWind's own file.
      const styles = await readFile(join(NATIVEWIND_OUTPUT, `${platform}.js`), "utf8");
      await writeFile(join(OUTPUT, `${platform}.js`), `module.exports = ${styles};`);
    }),
  );
}

compileStyles();
