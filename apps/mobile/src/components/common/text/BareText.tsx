import type { ReactNode } from "react";
// biome-ignore lint/style/noRestrictedImports: the web has its own twin of this file
import { Text } from "react-native";

export type BareTextStyle = Partial<Record<"fontSize" | "lineHeight" | "top" | "width", number>> & {
  paddingRight?: number;
  position?: "absolute";
  textAlign?: "center";
};

export type BareTextProps = {
  children?: ReactNode;
  className?: string;
  role?: "heading" | "alert" | "status";
  "aria-level"?: number;
  "aria-live"?: "polite";
  "aria-hidden"?: boolean;
  numberOfLines?: number;
  selectable?: boolean;
  allowFontScaling?: false;
  style?: BareTextStyle;
};

export const BareText = (props: BareTextProps) => <Text {...props} />;
