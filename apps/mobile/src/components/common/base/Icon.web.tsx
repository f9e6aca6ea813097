import { createElement, memo } from "react";

import type { IconProps } from "./Icon";

/** The page's own variable gives the colour, so no icon has to watch for dark mode. */
export const Icon = memo(function Icon({ glyph, color = "muted", size = 20 }: IconProps) {
  return (
    <svg
      aria-hidden="true"
      className="glyph"
      viewBox="0 0 24 24"
      width={size}
      height={size}
      stroke={`var(--color-${color})`}
    >
      {glyph.node.map(([tag, attributes]) => createElement(tag, attributes))}
    </svg>
  );
});
