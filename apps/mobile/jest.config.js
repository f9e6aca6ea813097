// The phone is in another zone than the company, and west of UTC, where dates slip back a day.
process.env.TZ = "America/New_York";

const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, options] = preset.transform["\\.[jt]sx?$"];
  // Metro loads import() itself; Jest needs it turned into require().
  const plugins = ["@babel/plugin-transform-dynamic-import"];
  const script = ["<rootDir>/test/setup/compileOnce.js", { ...options, plugins, babelJest }];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["<rootDir>/test/*.test.ts?(x)"],
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/setup/device.ts"],
    setupFilesAfterEnv: ["<rootDir>/test/setup/eachTest.ts"],
    transform: { ...preset.transform, "\\.[jt]sx?$": script, "\\.mjs$": script },
    // These ship untranspiled or as ES modules only.
    transformIgnorePatterns: [
      "/node_modules/(?!\\.pnpm|(jest-)?react-native|@react-native|@?expo|@react-navigation|standard-navigation|nativewind|@lucide|victory|uuid|axios)",
      "/node_modules/@react-native/babel-preset/",
    ],
    moduleNameMapper: { "\\.css$": "<rootDir>/test/setup/styles.ts" },
    // Libraries read the clock once more after a file's last test.
    testEnvironmentOptions: { ...preset.testEnvironmentOptions, globalsCleanup: "off" },
  };
};

module.exports = {
  projects: [project("ios"), project("android")],
  globalSetup: "<rootDir>/test/setup/beforeRun.js",
  // `make test` runs the browser's tests beside these.
  maxWorkers: 2,
  // The first test of a fresh clone also compiles React Native.
  testTimeout: 300_000,
};
