import ChevronLeft from "@lucide/icons/icons/chevron-left";
import ChevronRight from "@lucide/icons/icons/chevron-right";
import { addDays, isSteppable } from "@shiftpoints/rules";

import type { ShownStats } from "../../hooks/usePeriodStats";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { IconButton } from "../common/control/Button";
import { Heading, Text } from "../common/text/Text";
import { describePeriod, describeRange } from "./describeStats";
import { useShownPeriod } from "./useShownPeriod";

/** Names the period. A week or a month has arrows, which go as far back as there are tasks. */
export function PeriodHeading({ stats }: { stats: ShownStats }) {
  const t = useT();
  const { stepTo } = useShownPeriod();
  const { period, from, to, today, firstDate = today } = stats;
  return (
    <View className="-mr-2 -mt-1 min-h-12 flex-row flex-wrap items-center justify-between">
      <View className="shrink">
        <Heading variant="strong" aria-live="polite">
          {describePeriod(stats)}
        </Heading>
        <Text variant="small" tone="muted">
          {describeRange(stats)}
        </Text>
      </View>
      {isSteppable(period) && (
        <View className="flex-row">
          <IconButton
            glyph={ChevronLeft}
            name={t(`performance.step.previous.${period}`)}
            isDisabled={from <= firstDate}
            onPress={() => stepTo(addDays(from, -1))}
          />
          <IconButton
            glyph={ChevronRight}
            name={t(`performance.step.next.${period}`)}
            isDisabled={to === today}
            onPress={() => stepTo(addDays(to, 1))}
          />
        </View>
      )}
    </View>
  );
}
