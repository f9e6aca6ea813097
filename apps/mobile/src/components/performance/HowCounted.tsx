import Info from "@lucide/icons/icons/info";
import { DAILY_BONUS, NIGHT_ENDS } from "@shiftpoints/rules";

import { useHerLists } from "../../hooks/useLists";
import type { ShownStats } from "../../hooks/usePeriodStats";
import { clockTime, percent } from "../../strings/format";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { Text } from "../common/text/Text";
import { CardAction } from "./CardAction";
import { describePeriod } from "./describeStats";

/** Explains the rate with the member's own numbers. */
export function HowCounted({ stats }: { stats: ShownStats }) {
  const t = useT();
  const { completed, counted, completionRate } = stats;
  const isOnList = useHerLists().lists.length > 0;
  return (
    <CardAction glyph={Info} label={t("performance.how.title")}>
      <Text>{t("performance.how.rate")}</Text>
      {counted > 0 && (
        <View accessible className="items-center rounded-xl bg-ground p-3">
          <Text variant="small" tone="muted">
            {describePeriod(stats)}
          </Text>
          <Text variant="title" className="text-center">
            {t("performance.how.sum", { completed, counted, rate: percent(completionRate) })}
          </Text>
        </View>
      )}
      <Text>{t("performance.how.open", { time: clockTime(NIGHT_ENDS) })}</Text>
      <Text>{t("performance.how.points", { bonus: DAILY_BONUS })}</Text>
      {(isOnList || stats.hasSharedWork) && <Text>{t("lists.howItCounts")}</Text>}
      <Text>{t("performance.how.change")}</Text>
      <Text>{t("performance.how.verdicts")}</Text>
    </CardAction>
  );
}
