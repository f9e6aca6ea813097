import type { ShownDay } from "@shiftpoints/pending-actions";
import { type LocalDate, poolDays, sumBy, tallyDay } from "@shiftpoints/rules";

import { percent } from "../../strings/format";
import { t } from "../../strings/i18n";
import { Text } from "../common/Text";
import { View } from "../common/View";

type Props = { days: readonly ShownDay[]; today: LocalDate; comingNightCount: number };

/** The week in one line under the strip, so that the tasks get the room. */
export function WeekTotals({ days, today, comingNightCount }: Props) {
  const tallies = days.map((day) => tallyDay(day.date, day.tasks));
  const { completed, counted, completionRate, points, bonusPoints } = poolDays(tallies, today);
  const planned = sumBy(tallies, (day) => day.tasks) - counted;
  const progress = [
    counted > 0 && t("week.done", { completed, counted }),
    comingNightCount > 0 && t("week.night.coming", { count: comingNightCount }),
    planned > 0 && t("week.planned", { count: planned }),
  ];
  return (
    <View accessible className="-my-1 flex-row flex-wrap justify-between gap-x-3 px-1">
      <View className="max-w-full flex-row flex-wrap gap-x-1.5">
        {counted > 0 && <Text variant="label">{percent(completionRate)}</Text>}
        <Text variant="small" tone="muted" className="shrink">
          {progress.filter(Boolean).join(", ")}
        </Text>
      </View>
      {counted > 0 && (
        <View className="max-w-full flex-row flex-wrap gap-x-1.5">
          <Text variant="label">{t("common.points", { count: points })}</Text>
          {bonusPoints > 0 && (
            <Text variant="small" tone="muted">
              {t("week.withBonus", { count: bonusPoints })}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
