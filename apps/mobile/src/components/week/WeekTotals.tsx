import type { ShownDay } from "@shiftpoints/pending-actions";
import { hasWork, sumFigures, withoutShared } from "@shiftpoints/rules";

import { useIsOnTrack } from "../../hooks/useIsOnTrack";
import { describeSharedWork } from "../../strings/describeShared";
import { countsKeptWhole, percent } from "../../strings/format";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { OnTrack } from "../common/shift/OnTrack";
import { Text } from "../common/text/Text";

/** The week in one line under the strip, so that the tasks get the room. */
export function WeekTotals({ days }: { days: readonly ShownDay[] }) {
  const t = useT();
  const { completed, counted, completionRate, points, bonusPoints } = sumFigures(days);
  const tasks = days.flatMap((day) => day.tasks);
  const planned = withoutShared(tasks).length - counted;
  const isOnTrack = useIsOnTrack(days);
  const shared = describeSharedWork(tasks);
  const ahead = planned > 0 && countsKeptWhole(t("week.planned", { count: planned }));
  // Shared work is done work: after "10 planned", its "plus 3" would read as planned too.
  const progress =
    counted > 0 ? [t("week.done", { completed, counted }), shared, ahead] : [ahead, shared];
  return (
    <View accessible className="-my-1 flex-row flex-wrap justify-between gap-x-3 px-1">
      <View className="max-w-full flex-row flex-wrap gap-x-1.5">
        {isOnTrack && <OnTrack toGo={counted - completed} />}
        <View className="max-w-full flex-row gap-x-1.5">
          {counted > 0 && <Text variant="label">{percent(completionRate)}</Text>}
          <Text variant="small" tone="muted" className="shrink">
            {progress.filter(Boolean).join(", ")}
          </Text>
        </View>
      </View>
      {hasWork({ counted, points }) && (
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
