import type { ReactNode } from "react";
import { Pressable as NativePressable } from "react-native";

export type PressableProps = {
  children: ReactNode;
  className: string;
  role: "button" | "tab" | "checkbox";
  "aria-label"?: string;
  "aria-busy"?: boolean;
  "aria-checked"?: boolean;
  "aria-selected"?: boolean;
  disabled?: boolean;
  onPress?: () => void;
};

/** A control that takes a plain tap. One that needs more, such as a long press, is React Native's. */
export const Pressable: (props: PressableProps) => ReactNode = NativePressable;
