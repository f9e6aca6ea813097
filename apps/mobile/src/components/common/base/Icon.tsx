import type { LucideIcon } from "lucide-react-native";
import { memo } from "react";

import { type ColorName, usePalette } from "../../../theme/theme";
import { View } from "./View";

export type Glyph = LucideIcon;
export type IconProps = { glyph: Glyph; color?: ColorName; size?: number };

/** Decoration only: the text or label beside it carries the meaning. */
export const Icon = memo(function Icon({ glyph: Drawing, color = "muted", size = 20 }: IconProps) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Drawing size={size} color={palette[color]} />
    </View>
  );
});
