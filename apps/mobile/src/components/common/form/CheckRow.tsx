import Square from "@lucide/icons/icons/square";
import SquareCheck from "@lucide/icons/icons/square-check";
import type { ReactNode } from "react";

import { Icon } from "../base/Icon";
import { Pressable } from "../base/Pressable";
import { View } from "../base/View";
import { Text } from "../text/Text";

type Props = {
  label: string;
  detail?: string;
  error?: string;
  picture?: ReactNode;
  hasDivider?: boolean;
  isChecked: boolean;
  onToggle: () => void;
};

/** One row of a list from which several are chosen. */
export function CheckRow(props: Props) {
  const { label, detail, error, picture, hasDivider = true, isChecked, onToggle } = props;
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      onPress={onToggle}
      className={`min-h-14 flex-row items-center gap-3 border-line py-2 active:opacity-70 ${hasDivider ? "border-b" : ""}`}
    >
      <Icon
        glyph={isChecked ? SquareCheck : Square}
        color={isChecked ? "accent-ink" : "muted"}
        size={24}
      />
      {picture}
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {error || detail ? (
          <Text variant="small" tone={error ? "danger" : "muted"}>
            {error ?? detail}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}
