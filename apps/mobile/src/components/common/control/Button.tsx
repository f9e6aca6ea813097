import { ActivityIndicator } from "react-native";

import { usePalette } from "../../../theme/theme";
import { type Glyph, Icon } from "../base/Icon";
import { Pressable } from "../base/Pressable";
import { View } from "../base/View";
import { Text } from "../text/Text";

const KINDS = {
  primary: { box: "bg-ink px-5", tone: "inverse", color: "inverse" },
  secondary: { box: "border border-outline bg-surface px-5", tone: "ink", color: "ink" },
  danger: { box: "border border-danger bg-surface px-5", tone: "danger", color: "danger" },
  quiet: { box: "px-2", tone: "accent", color: "accent-ink" },
} as const;

type Props = {
  label: string;
  onPress?: () => void;
  kind?: keyof typeof KINDS;
  glyph?: Glyph;
  /** The name for screen readers, where the label alone does not say enough. */
  name?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
};

export function Button(props: Props) {
  const {
    label,
    onPress,
    kind = "primary",
    glyph,
    name,
    isBusy,
    isDisabled,
    className = "",
  } = props;
  const { box, tone, color } = KINDS[kind];
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={name ?? label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-xl py-2 active:opacity-70 ${box} ${isDisabled ? "opacity-60" : "opacity-100"} ${className}`}
    >
      {isBusy ? (
        <View aria-hidden>
          <ActivityIndicator color={palette[color]} />
        </View>
      ) : (
        glyph && <Icon glyph={glyph} color={color} />
      )}
      <Text variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

type IconButtonProps = { glyph: Glyph; name: string; isDisabled?: boolean; onPress: () => void };

export function IconButton(props: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={props.name}
      disabled={props.isDisabled}
      onPress={props.onPress}
      className={`h-12 w-12 items-center justify-center rounded-xl active:bg-line ${props.isDisabled ? "opacity-30" : "opacity-100"}`}
    >
      <Icon glyph={props.glyph} color="ink" size={24} />
    </Pressable>
  );
}
