import type { KeyboardEvent } from "react";
import { View } from "react-native";

/** Drawn, since the web's Switch would be a second control inside the row. */
export function SwitchMark({ value }: { value: boolean }) {
  return (
    <View
      className={`w-12 rounded-full p-1 ${value ? "items-end bg-accent" : "items-start bg-outline"}`}
    >
      <View className="h-5 w-5 rounded-full bg-surface" />
    </View>
  );
}

/** On the web, Pressable answers the space bar only as a button. */
export const toggleKeys = (toggle: () => void) => ({
  onKeyDownCapture(event: KeyboardEvent) {
    if (event.key !== " ") return;
    event.preventDefault();
    if (!event.repeat) toggle();
  },
});
