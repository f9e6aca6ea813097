import CalendarDays from "@lucide/icons/icons/calendar-days";
import CircleCheck from "@lucide/icons/icons/circle-check";
import TrendingDown from "@lucide/icons/icons/trending-down";
import TrendingUp from "@lucide/icons/icons/trending-up";
import type { Trend } from "@shiftpoints/rules";
import { use } from "react";

import { useT } from "../../strings/useT";
import { Icon } from "../common/base/Icon";
import { View } from "../common/base/View";
import { TINTS } from "../common/control/Chip";
import { Text } from "../common/text/Text";
import { describeTrend } from "./describeStats";
import { ViewedMember } from "./ViewedMember";

const LOOKS = {
  up: { glyph: TrendingUp, ...TINTS.success },
  perfect: { glyph: CircleCheck, ...TINTS.success },
  down: { glyph: TrendingDown, ...TINTS.accent },
  lowWeekday: { glyph: CalendarDays, ...TINTS.accent },
};

export function TrendNote({ trend }: { trend: Trend }) {
  useT();
  const { glyph, box, color } = LOOKS[trend.kind];
  return (
    <View
      className={`flex-row items-center gap-3 rounded-card border border-line px-4 py-3 ${box}`}
    >
      <Icon glyph={glyph} color={color} />
      <Text variant="label" className="flex-1">
        {describeTrend(trend, use(ViewedMember) === undefined)}
      </Text>
    </View>
  );
}
