const { withAppBuildGradle } = require("expo/config-plugins");

// Gradle reads the properties when it builds, so no password is written into the project.
const SIGNING = `
android {
    if (findProperty('SHIFTPOINTS_KEYSTORE')) {
        signingConfigs {
            release {
                storeFile file(findProperty('SHIFTPOINTS_KEYSTORE'))
                storePassword findProperty('SHIFTPOINTS_KEYSTORE_PASSWORD')
                keyAlias findProperty('SHIFTPOINTS_KEY_ALIAS')
                keyPassword findProperty('SHIFTPOINTS_KEYSTORE_PASSWORD')
            }
        }
    }
    buildTypes.release.signingConfig = signingConfigs.findByName('release')
}
`;

const DEBUG_KEY_IN_RELEASE =
  /(release \{\n)(?:\s*\/\/.*\n)*\s*signingConfig signingConfigs\.debug\n/;

/**
 * Expo's template signs a release with its debug key, which is public: anyone could publish an
 * update. This signs with the company's key, and leaves the release unsigned when none is named.
 */
module.exports = (config) =>
  withAppBuildGradle(config, (project) => {
    const gradle = project.modResults;
    gradle.contents = gradle.contents.replace(DEBUG_KEY_IN_RELEASE, "$1");
    if (!gradle.contents.includes(SIGNING)) gradle.contents += SIGNING;
    return project;
  });
