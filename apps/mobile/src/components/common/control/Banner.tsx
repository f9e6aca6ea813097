import CircleAlert from "@lucide/icons/icons/circle-exclamation-point";
import Info from "@lucide/icons/icons/info";
import type { ReactNode } from "react";

import { Icon } from "../base/Icon";
import { useAnnouncement } from "../base/useAnnouncement";
import { View } from "../base/View";
import { Text } from "../text/Text";
import { TINTS } from "./Chip";

type Props = { message: string | undefined; tone?: "danger" | "accent"; children?: ReactNode };

/** An error or a notice within a screen. Draws nothing without a message. */
export function Banner({ message, tone = "danger", children }: Props) {
  useAnnouncement(message);
  if (!message) return null;
  const { box, color } = TINTS[tone];
  return (
    <View role="alert" className={`gap-2 rounded-xl p-3 ${box}`}>
      <View className="flex-row items-center gap-2">
        <Icon glyph={tone === "danger" ? CircleAlert : Info} color={color} />
        <Text variant="small" tone={tone} className="flex-1">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
