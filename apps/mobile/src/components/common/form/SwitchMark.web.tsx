import { View } from "../base/View";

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
