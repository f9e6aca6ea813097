import type { ReactNode } from "react";

import { View } from "../base/View";
import { useIsWide } from "./width";

const AT_A_DESK = { width: 384, alignSelf: "flex-end" } as const;

/** The footer of a screen that uses a desk's width, where a button must not be as wide as it. */
export function FooterActions({ children }: { children: ReactNode }) {
  return (
    <View className="gap-2" style={useIsWide() ? AT_A_DESK : undefined}>
      {children}
    </View>
  );
}
