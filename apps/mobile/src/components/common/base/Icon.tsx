import type { LucideIconData } from "@lucide/icons";
import { createElement, type ElementType, memo } from "react";
import { Circle, Ellipse, Line, Path, Polygon, Polyline, Rect, Svg } from "react-native-svg";

import { type ColorName, usePalette } from "../../../theme/theme";
import { View } from "./View";

export type Glyph = LucideIconData;
export type IconProps = { glyph: Glyph; color?: ColorName; size?: number };

const SHAPES: Record<string, ElementType> = {
  circle: Circle,
  ellipse: Ellipse,
  line: Line,
  polygon: Polygon,
  polyline: Polyline,
  rect: Rect,
};

/** Decoration only: the text or label beside it carries the meaning. */
export const Icon = memo(function Icon({ glyph, color = "muted", size = 20 }: IconProps) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg
        viewBox="0 0 24 24"
        width={size}
        height={size}
        color={palette[color]}
        fill="none"
        stroke={palette[color]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {glyph.node.map(([tag, attributes]) => createElement(SHAPES[tag] ?? Path, attributes))}
      </Svg>
    </View>
  );
});
