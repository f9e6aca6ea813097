import type { LayoutChangeEvent } from "react-native";

/** Props that have a View report its width, and each change of it. */
export const onWidth = (report: (width: number) => void) => ({
  onLayout: ({ nativeEvent }: LayoutChangeEvent) => report(nativeEvent.layout.width),
});
