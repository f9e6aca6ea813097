import { AppState } from "react-native";

import { isInForeground } from "./foreground";
import { onNetworkChange } from "./network";
import type { Attention } from "./ports";
import { hasTurnToWait, onTurnChange } from "./turnToWait";

export const attention: Attention = {
  isInView: isInForeground,
  mayWait: hasTurnToWait,
  onChange(listener) {
    const subscription = AppState.addEventListener("change", listener);
    const stops = [() => subscription.remove(), onNetworkChange(listener), onTurnChange(listener)];
    return () => {
      for (const stop of stops) stop();
    };
  },
};
