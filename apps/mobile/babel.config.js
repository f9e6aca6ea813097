module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === "web");
  return {
    presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
    // Whether Hermes knows \p{…} depends on how it was built, so phones get plain ranges.
    plugins: isWeb ? [] : ["@babel/plugin-transform-unicode-property-regex"],
  };
};
