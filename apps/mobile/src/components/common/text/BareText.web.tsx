import type { CSSProperties } from "react";

import type { BareTextProps } from "./BareText";

const clampTo = (lines: number): CSSProperties => ({
  display: "-webkit-box",
  overflow: "hidden",
  WebkitBoxOrient: "vertical",
  WebkitLineClamp: lines,
});

/** One element. react-native-web's Text takes three components, and a screen has fifty texts. */
export function BareText(props: BareTextProps) {
  const { numberOfLines, selectable, allowFontScaling: _, className, style, ...rest } = props;
  const css = style && { ...style, lineHeight: style.lineHeight && `${style.lineHeight}px` };
  return (
    <span
      dir="auto"
      className={`whitespace-pre-wrap break-words ${selectable ? "select-text" : ""} ${className}`}
      style={numberOfLines ? { ...css, ...clampTo(numberOfLines) } : css}
      {...rest}
    />
  );
}
