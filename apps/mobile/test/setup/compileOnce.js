const { existsSync, readFileSync, renameSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");

// Outside a release, this is all that Babel's preset compiles differently for iOS and Android.
const NAMES_THE_SYSTEM = /EXPO_OS/;

/** Jest caches by project, so it would compile all of React Native once for each system. */
function createTransformer({ babelJest, ...options }) {
  const { createTransformer: withOptions } = require(babelJest);
  const babel = withOptions(options);
  const forEither = withOptions({ ...options, caller: { ...options.caller, platform: "ios" } });

  function compile(source, path, context) {
    if (NAMES_THE_SYSTEM.test(source)) return babel.process(source, path, context);
    const key = forEither.getCacheKey(source, path, { ...context, configString: "" });
    const file = join(context.config.cacheDirectory, `either-system-${key}.json`);
    if (existsSync(file)) return JSON.parse(readFileSync(file, "utf8"));

    const compiled = babel.process(source, path, context);
    // Another worker must not read it half written.
    const draft = `${file}.${process.pid}`;
    writeFileSync(draft, JSON.stringify(compiled));
    renameSync(draft, file);
    return compiled;
  }

  return { canInstrument: true, getCacheKey: babel.getCacheKey, process: compile };
}

module.exports = { createTransformer };
