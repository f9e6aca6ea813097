const {
  closeSync,
  existsSync,
  openSync,
  readFileSync,
  renameSync,
  writeFileSync,
} = require("node:fs");
const { join } = require("node:path");

const { waitForLockSync } = require("fs-native-extensions");

// Outside a release, this is all that Babel's preset compiles differently for iOS and Android.
const NAMES_THE_SYSTEM = /EXPO_OS/;

/** Workers begin with the same imports. One makes each file, while the others wait and use no CPU. */
function makeOnce(file, make) {
  const lock = openSync(`${file}.lock`, "w");
  try {
    waitForLockSync(lock);
    if (existsSync(file)) return;
    // Another worker must not read it half written.
    writeFileSync(`${file}.draft`, make());
    renameSync(`${file}.draft`, file);
  } finally {
    closeSync(lock);
  }
}

/** Jest caches by project, so it would compile all of React Native once for each system. */
function createTransformer({ babelJest, ...options }) {
  const { createTransformer: withOptions } = require(babelJest);
  const babel = withOptions(options);
  const forEither = withOptions({ ...options, caller: { ...options.caller, platform: "ios" } });

  function compile(source, path, context) {
    if (NAMES_THE_SYSTEM.test(source)) return babel.process(source, path, context);
    const key = forEither.getCacheKey(source, path, { ...context, configString: "" });
    const file = join(context.config.cacheDirectory, `either-system-${key}.json`);
    if (!existsSync(file)) {
      makeOnce(file, () => JSON.stringify(babel.process(source, path, context)));
    }
    return JSON.parse(readFileSync(file, "utf8"));
  }

  return { canInstrument: true, getCacheKey: babel.getCacheKey, process: compile };
}

module.exports = { createTransformer };
