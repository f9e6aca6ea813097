import type { ReactNode } from "react";
import { View as NativeView, type Role } from "react-native";

type Measure = "height" | "flexGrow" | `padding${"Top" | "Bottom" | "Left" | "Right"}`;

export type ViewProps = {
  children?: ReactNode;
  className?: string;
  role?: Role;
  /** Has a phone's screen reader say the content as one. */
  accessible?: boolean;
  "aria-label"?: string;
  "aria-live"?: "polite";
  "aria-hidden"?: boolean;
  testID?: string;
  style?: Partial<Record<Measure, number>> & {
    width?: number | `${number}%`;
    backgroundColor?: string;
    boxShadow?: string;
  };
};

/** A box that only lays out and draws. One that is measured or takes touches is React Native's. */
export const View: (props: ViewProps) => ReactNode = NativeView;
