import type { ReactNode } from "react";
// biome-ignore lint/style/noRestrictedImports: this is the app's one Pressable
import { Pressable as NativePressable } from "react-native";

import type { BoxStyle } from "./View";

export type PressableProps = {
  children?: ReactNode;
  className: string;
  /** "none" is for a backdrop, which only a finger or a mouse can press. */
  role: "button" | "tab" | "checkbox" | "radio" | "switch" | "none";
  "aria-label"?: string;
  "aria-busy"?: boolean;
  "aria-checked"?: boolean | "mixed";
  "aria-expanded"?: boolean;
  "aria-selected"?: boolean;
  "aria-current"?: boolean;
  /** What a phone's screen reader says after the name. */
  accessibilityHint?: string;
  style?: BoxStyle;
  disabled?: boolean;
  onPress?: () => void;
};

export function Pressable({ "aria-current": isCurrent, ...props }: PressableProps) {
  if (props.role === "none") return <NativePressable accessible={false} tabIndex={-1} {...props} />;
  return <NativePressable aria-selected={isCurrent} {...props} />;
}
