import { Pressable } from "../base/Pressable";
import { View } from "../base/View";
import { Text } from "../text/Text";
import { SwitchMark } from "./SwitchMark";

type Props = { label: string; hint?: string; value: boolean; onChange: (value: boolean) => void };

/** The whole row is the switch, so that a thumb cannot miss it. */
export function SwitchRow({ label, hint, value, onChange }: Props) {
  const toggle = () => onChange(!value);
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={toggle}
      className="min-h-12 flex-row items-center gap-3 py-1 active:opacity-70"
    >
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {hint ? (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <View aria-hidden className="pointer-events-none">
        <SwitchMark value={value} />
      </View>
    </Pressable>
  );
}
