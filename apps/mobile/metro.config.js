const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

// NativeWind's default rem is 14, which would shrink all text on phones.
module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: "./src/theme/global.css",
  inlineRem: 16,
});
