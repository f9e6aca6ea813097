import { Appearance } from "react-native";
import { create } from "zustand";

import palettes from "./palette.json";

export type ColorName = keyof typeof palettes.light;

// Not `useColorScheme`. On the web it asks the browser at every draw, and Chromium sends no event
// for a change that has already been asked about.
export const useIsDark = create(() => Appearance.getColorScheme() === "dark");
Appearance.addChangeListener(({ colorScheme }) => useIsDark.setState(colorScheme === "dark", true));

/** For what cannot take a class name, such as icons and SVG. The names are those of the classes. */
export const usePalette = () => palettes[useIsDark() ? "dark" : "light"];

export const CARD_SHADOW = { boxShadow: "0 1px 3px rgba(28, 25, 23, 0.06)" };

export const CONTENT_WIDTH = "w-full max-w-content self-center";
export const DESK_WIDTH = "w-full max-w-desk self-center";
