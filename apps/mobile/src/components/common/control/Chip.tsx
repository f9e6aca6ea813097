import { type Glyph, Icon } from "../base/Icon";
import { View } from "../base/View";
import { Text } from "../text/Text";

export const TINTS = {
  muted: { box: "border-transparent bg-ground", color: "muted" },
  accent: { box: "border-accent bg-accent-tint", color: "accent-ink" },
  success: { box: "border-transparent bg-success-tint", color: "success" },
  danger: { box: "border-transparent bg-danger-tint", color: "danger" },
} as const;

type Props = { label: string; tone?: keyof typeof TINTS; glyph?: Glyph; className?: string };

export function Chip({ label, tone = "muted", glyph, className = "" }: Props) {
  const { box, color } = TINTS[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-lg border px-2 py-0.5 ${box} ${className}`}
    >
      {glyph && <Icon glyph={glyph} color={color} size={14} />}
      <Text variant="tag" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
