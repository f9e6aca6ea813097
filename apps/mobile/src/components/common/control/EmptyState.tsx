import type { ReactNode } from "react";

import { type Glyph, Icon } from "../base/Icon";
import { View } from "../base/View";
import { Heading, Text } from "../text/Text";

type Props = { glyph: Glyph; title: string; hint?: string; children?: ReactNode };

export function EmptyState({ glyph, title, hint, children }: Props) {
  return (
    <View className="items-center gap-2 px-4 py-8">
      <View className="mb-1 h-14 w-14 items-center justify-center rounded-full bg-line">
        <Icon glyph={glyph} size={26} />
      </View>
      <Heading className="text-center">{title}</Heading>
      {hint ? (
        <Text tone="muted" className="mb-2 text-center">
          {hint}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
