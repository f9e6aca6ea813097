import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

// The inside of a card on the narrowest phone, until the real one is measured.
const NARROWEST = 254;

export function useCardWidth() {
  const [width, setWidth] = useState(NARROWEST);
  // A screen behind another one measures 0 on the web.
  const onLayout = ({ nativeEvent }: LayoutChangeEvent) =>
    setWidth((before) => nativeEvent.layout.width || before);
  return { width, onLayout };
}
