import type { ReactNode } from "react";
import Animated, { FadeInDown } from "react-native-reanimated";

/** Reanimated leaves the motion out when the system asks for less of it. */
export function SlideUp({ children }: { children: ReactNode }) {
  return (
    <Animated.View style={{ flexShrink: 1 }} entering={FadeInDown.duration(180)}>
      {children}
    </Animated.View>
  );
}
