import { useEffect, useState } from "react";
import { create } from "zustand";

import { View } from "../base/View";

const DOUBLE_TAP_MS = 350;

/** Covers its parent for a moment, so that half of a double tap never lands on what has just appeared. */
export function TapShield() {
  const [isUp, setIsUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isUp ? <View onStartShouldSetResponder={() => true} className="absolute inset-0" /> : null;
}

const useRaised = create(() => 0);

/** Shields the whole screen, for when a tap has just replaced what was under the finger. */
export const shieldScreen = () => useRaised.setState((times) => times + 1, true);

export function ScreenShield() {
  const times = useRaised();
  return times > 0 ? <TapShield key={times} /> : null;
}
