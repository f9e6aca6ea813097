import { View } from "../base/View";
import { Text } from "../text/Text";

/** A task type. Managers choose the colour, so it fills a dot and the name keeps its contrast. */
export function TypeLabel({ name, color }: { name: string; color: string }) {
  return (
    <View className="max-w-full shrink flex-row items-center gap-1.5">
      <View
        className="h-3 w-3 rounded-full border border-outline"
        style={{ backgroundColor: color }}
      />
      <Text variant="small" tone="muted" className="min-w-0 shrink">
        {name}
      </Text>
    </View>
  );
}
