import { type Glyph, Icon } from "../common/base/Icon";
import { Pressable } from "../common/base/Pressable";
import { useIsNarrow, useIsWide } from "../common/layout/width";
import { Text } from "../common/text/Text";
import { useLargeText } from "../common/text/useLargeText";

type Props = { glyph: Glyph; label: string; isBusy?: boolean; onPress: () => void };

/** Five fit in a row on most phones, so that the members are in view under them. */
export function ToolTile({ glyph, label, isBusy, onPress }: Props) {
  const shareOfRow = useIsNarrow() ? "basis-1/4" : "basis-1/6";
  const phoneShare = useLargeText() ? "basis-full" : shareOfRow;
  const share = useIsWide() ? "basis-0" : phoneShare;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      onPress={onPress}
      className={`min-h-12 grow items-center justify-center gap-0.5 rounded-xl border border-outline bg-surface px-0.5 py-1.5 active:opacity-70 ${share} ${isBusy ? "opacity-60" : "opacity-100"}`}
    >
      <Icon glyph={glyph} color="ink" />
      <Text variant="tag" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
