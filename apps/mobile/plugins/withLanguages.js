const { readdirSync } = require("node:fs");
const { dirname, join } = require("node:path");

const LOCALES = join(dirname(require.resolve("@shiftpoints/i18n")), "locales");

const promptsIn = (language) => require(join(LOCALES, language, "prompts.json"));

/** Gives iOS the reasons for our permissions in every language. Android words its prompts itself. */
module.exports = function withLanguages(config) {
  const languages = readdirSync(LOCALES, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((folder) => folder.name);

  config.locales = Object.fromEntries(languages.map((each) => [each, { ios: promptsIn(each) }]));
  config.ios.infoPlist = {
    ...config.ios.infoPlist,
    ...promptsIn("en"),
    CFBundleLocalizations: languages,
  };
  return config;
};
