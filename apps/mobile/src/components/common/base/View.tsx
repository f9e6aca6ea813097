import type { ReactNode } from "react";
// biome-ignore lint/style/noRestrictedImports: this is the app's one View
import { View as NativeView, type Role } from "react-native";

type Side = "Top" | "Bottom" | "Left" | "Right";
type Measure =
  | "top"
  | "left"
  | "maxWidth"
  | "flexBasis"
  | "flexGrow"
  | "borderWidth"
  | `${"padding" | "margin"}${Side}`;

/** Only what a phone and a browser both understand. */
export type BoxStyle = Partial<Record<Measure, number>> &
  Partial<Record<"width" | "height", number | `${number}%`>> &
  Partial<Record<"backgroundColor" | "boxShadow", string>>;

export type ViewProps = {
  children?: ReactNode;
  /** The parent of an `absolute` box must say `relative`: on the web it is not the default. */
  className?: string;
  id?: string;
  role?: Role;
  "aria-label"?: string;
  "aria-live"?: "polite";
  "aria-hidden"?: boolean;
  testID?: string;
  style?: BoxStyle;
  /** Has a phone's screen reader say the content as one. */
  accessible?: boolean;
  /** Keeps a phone from leaving out a box that draws nothing. */
  collapsable?: false;
  /** Has a phone's box take the touches on it, as a browser's always does. */
  onStartShouldSetResponder?: () => true;
};

export const View: (props: ViewProps) => ReactNode = NativeView;
