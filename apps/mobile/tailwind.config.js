const { light, dark } = require("./src/theme/palette.json");

const mapPalette = (palette, entry) => Object.fromEntries(Object.entries(palette).map(entry));
const variables = (palette) => mapPalette(palette, ([name, color]) => [`--color-${name}`, color]);

// Only text is sized in rem, so that large text keeps its room.
const steps = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10, 12, 14, 16, 20, 24, 32];
const spacing = Object.fromEntries(steps.map((step) => [step, `${step * 4}px`]));

const outfit = (weight) => [`Outfit_${weight}`, "system-ui", "sans-serif"];

module.exports = {
  content: ["./src/**/*.{ts,tsx}"],
  presets: [require("nativewind/preset")],
  // In a browser, every element would otherwise be given fifty variables that few of them use.
  experimental: { optimizeUniversalDefaults: (process.env.NATIVEWIND_OS ?? "web") === "web" },
  // Its rules for ::before and ::after have a browser style each element three times. index.html
  // has the few resets that the app needs.
  corePlugins: { preflight: false },
  theme: {
    colors: {
      transparent: "transparent",
      scrim: "#0c0a0999",
      ...mapPalette(light, ([name]) => [name, `var(--color-${name})`]),
    },
    spacing,
    borderRadius: { none: "0px", sm: "4px", lg: "8px", xl: "12px", card: "16px", full: "9999px" },
    extend: {
      fontFamily: { regular: outfit("400Regular"), strong: outfit("600SemiBold") },
      maxWidth: { content: "768px", desk: "1440px" },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ":root": variables(light),
        "@media (prefers-color-scheme: dark)": { ":root": variables(dark) },
      }),
  ],
};
