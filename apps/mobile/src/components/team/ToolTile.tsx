import { type Glyph, Icon } from "../common/base/Icon";
import { Pressable } from "../common/base/Pressable";
import { useIsWide } from "../common/layout/width";
import { Text } from "../common/text/Text";
import { useLargeText } from "../common/text/useLargeText";

type Props = { glyph: Glyph; label: string; isBusy?: boolean; onPress: () => void };

/** Four fit in a row on a phone, so that the members are in view under them. */
export function ToolTile({ glyph, label, isBusy, onPress }: Props) {
  const narrowShare = useLargeText() ? "basis-full" : "basis-1/5";
  const share = useIsWide() ? "basis-0" : narrowShare;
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
