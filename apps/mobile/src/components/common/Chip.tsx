import { View } from "react-native";

import { type Glyph, Icon } from "./Icon";
import { Text } from "./Text";

export const TINTS = {
  muted: { box: "bg-ground", color: "muted" },
  accent: { box: "bg-accent-tint", color: "accent-ink" },
  success: { box: "bg-success-tint", color: "success" },
  danger: { box: "bg-danger-tint", color: "danger" },
} as const;

type Props = { label: string; tone?: keyof typeof TINTS; glyph?: Glyph };

export function Chip({ label, tone = "muted", glyph }: Props) {
  const { box, color } = TINTS[tone];
  return (
    <View className={`max-w-full flex-row items-center gap-1 rounded-lg px-2 py-1 ${box}`}>
      {glyph && <Icon glyph={glyph} color={color} size={14} />}
      <Text variant="tag" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
