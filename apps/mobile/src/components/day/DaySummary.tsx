import Star from "@lucide/icons/icons/star";
import type { ShownDay } from "@shiftpoints/pending-actions";
import { DAILY_BONUS, sumBy, withoutShared } from "@shiftpoints/rules";

import { usePresent } from "../../hooks/SessionContext";
import { useIsOnTrack } from "../../hooks/useIsOnTrack";
import { describeSharedWork } from "../../strings/describeShared";
import { dotted, percent, shownDeadline } from "../../strings/format";
import { t } from "../../strings/i18n";
import { useT } from "../../strings/useT";
import { Icon } from "../common/base/Icon";
import { View } from "../common/base/View";
import { Ring } from "../common/control/Ring";
import { Card } from "../common/layout/Card";
import { describeDuty } from "../common/shift/describeShift";
import { OnTrack } from "../common/shift/OnTrack";
import { Text } from "../common/text/Text";
import { useTextScale } from "../common/text/textScale";
import { useLargeText } from "../common/text/useLargeText";

function describeWorkLeft({ tasks }: ShownDay): string | null {
  const open = tasks.filter((task) => task.status === "assigned");
  if (open.length === 0) return null;
  const summary = dotted(
    t("common.tasks", { count: open.length }),
    t("common.minutes", { count: sumBy(open, (task) => task.durationMin) }),
    t("common.points", { count: sumBy(open, (task) => task.points) }),
  );
  return t("day.left", { summary });
}

function describeBonus({ tasks, bonusPoints }: ShownDay): string {
  if (bonusPoints > 0) return t("day.bonusEarned", { count: bonusPoints });
  const missed = tasks.filter((task) => task.status === "missed").length;
  if (missed > 0) return t("day.bonusMissed", { count: missed });
  const count = tasks.filter((task) => task.status === "assigned").length;
  return t("day.bonusNear", { count, bonus: DAILY_BONUS });
}

function describeProgress({ tasks, completed, counted }: ShownDay) {
  if (tasks.length === 0) return t("day.noTasks");
  const planned = withoutShared(tasks).length - counted;
  const shared = describeSharedWork(tasks);
  if (counted === 0) return dotted(planned > 0 && t("day.planned", { count: planned }), shared);
  return dotted(
    t("week.done", { completed, counted }),
    planned > 0 && t("week.planned", { count: planned }),
    shared,
  );
}

export function DaySummary({ day }: { day: ShownDay }) {
  const t = useT();
  const present = usePresent();
  const workLeft = describeWorkLeft(day);
  const nightTask = day.tasks.find((task) => task.overnight && task.status === "assigned");
  const isOnTrack = useIsOnTrack([day]);
  const hasBonus = day.bonusPoints > 0;
  const assigned = withoutShared(day.tasks).length;
  const ringSize = 72 * useTextScale();
  return (
    <Card className="gap-3">
      <View className={useLargeText() ? "flex-col gap-2" : "flex-row items-center gap-4"}>
        <Ring
          rate={day.completionRate}
          size={ringSize}
          isPlanned={day.completionRate === null && assigned > 0}
        >
          <Text variant="heading">{percent(day.completionRate)}</Text>
        </Ring>
        <View className="shrink">
          {isOnTrack && <OnTrack toGo={day.counted - day.completed} />}
          <Text variant="title">{t("common.points", { count: day.points })}</Text>
          <Text variant="small" tone="muted">
            {describeProgress(day)}
          </Text>
          <Text variant="small" tone="muted">
            {describeDuty(day)}
          </Text>
        </View>
      </View>
      {assigned < day.tasks.length && (
        <Text variant="small" tone="muted">
          {t("lists.howItCounts")}
        </Text>
      )}
      {assigned > 0 && (
        <View className="gap-1 border-t border-line pt-3">
          {workLeft ? <Text variant="small">{workLeft}</Text> : null}
          {nightTask && (
            <Text variant="small">{t("day.dueBy", shownDeadline(nightTask, present))}</Text>
          )}
          <View className="flex-row items-center gap-1.5">
            <Icon glyph={Star} size={16} color={hasBonus ? "success" : "accent-ink"} />
            <Text variant="label" tone={hasBonus ? "success" : "accent"} className="flex-1">
              {describeBonus(day)}
            </Text>
          </View>
        </View>
      )}
    </Card>
  );
}
