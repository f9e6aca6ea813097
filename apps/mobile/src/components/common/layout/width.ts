import { createContext } from "react";
import { useWindowDimensions } from "react-native";

import { CONTENT_WIDTH, DESK_WIDTH } from "../../../theme/theme";
import { useLargeText } from "../text/useLargeText";

const WIDE_FROM = 1000;
const NARROW_BELOW = 360;

/** Whether this is one of the smallest phones, where ornaments give their room to words. */
export const useIsNarrow = (): boolean => useWindowDimensions().width < NARROW_BELOW;

/** Whether the window is a desk's, where the tabs are a rail. */
export const useHasRail = (): boolean => useWindowDimensions().width >= WIDE_FROM;

/** Whether there is room for tables and columns. Large text needs that room for itself. */
export function useIsWide(): boolean {
  const isLargeText = useLargeText();
  return useHasRail() && !isLargeText;
}

/** The classes that give a screen's content its width. */
export const useContentWidth = (usesWidth = false): string =>
  useHasRail() && usesWidth ? DESK_WIDTH : CONTENT_WIDTH;

/** Those classes, for what the frame draws on whichever screen. */
export const ScreenWidth = createContext(CONTENT_WIDTH);
