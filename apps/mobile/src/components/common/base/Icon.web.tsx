import { memo } from "react";

import type { IconProps } from "./Icon";

/** The page's own variable gives the colour, so no icon has to watch for dark mode. */
export const Icon = memo(function Icon({ glyph: Drawing, color = "muted", size = 20 }: IconProps) {
  return <Drawing size={size} color={`var(--color-${color})`} />;
});
