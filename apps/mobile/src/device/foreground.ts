import { AppState } from "react-native";

import type { Subscribe } from "./ports";

export const isInForeground = (): boolean => AppState.currentState !== "background";

export const onForeground: Subscribe = (listener) => {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
  return () => subscription.remove();
};
