import type { PeriodStats } from "@shiftpoints/rules";

import type { ShownStats } from "../../hooks/usePeriodStats";
import { percent } from "../../strings/format";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { Card } from "../common/layout/Card";
import { Text } from "../common/text/Text";
import { describeChange } from "./describeStats";
import { HowCounted } from "./HowCounted";
import { PeriodHeading } from "./PeriodHeading";

const TONES = { good: "success", bad: "danger", neutral: "muted" } as const;

function ChangeLine({ stats, of }: { stats: PeriodStats; of: keyof PeriodStats["change"] }) {
  useT();
  const change = describeChange(stats, of);
  if (!change) return null;
  // As a picture with a name, so that a screen reader says "Up" and not the triangle.
  return (
    <View accessible role="img" aria-label={change.spoken}>
      <Text variant="small" tone="muted">
        <Text variant="label" tone={TONES[change.tone]}>
          {change.amount}
        </Text>
        {change.rest}
      </Text>
    </View>
  );
}

/** Done, missed and open, in the order of the words under it. */
function ShareBar({ completed, missed, open }: PeriodStats) {
  const share = (tasks: number, color: string) =>
    tasks > 0 && <View className={`min-w-1 rounded-full ${color}`} style={{ flexGrow: tasks }} />;
  return (
    <View aria-hidden className="mb-1 h-2 flex-row gap-0.5">
      {share(completed, "bg-success")}
      {share(missed, "bg-danger")}
      {share(open, "border border-outline")}
    </View>
  );
}

const FIGURE_ROW = "flex-row flex-wrap items-baseline gap-x-2";

export function Headline({ stats }: { stats: ShownStats }) {
  const t = useT();
  const { completed, missed, open, counted, points, bonusPoints } = stats;
  return (
    <Card testID="headline" className="gap-3">
      <PeriodHeading stats={stats} />

      <View className="-mt-2 gap-1">
        {stats.onTrack && (
          <Text variant="heading" tone="success" className="mt-1">
            {t("common.onTrack", { count: open })}
          </Text>
        )}
        <View accessible className={FIGURE_ROW}>
          <Text variant="display">{percent(stats.completionRate)}</Text>
          <Text tone="muted">
            {t(stats.onTrack ? "performance.rateSoFar" : "performance.rate")}
          </Text>
        </View>
        {counted > 0 && <ShareBar {...stats} />}
        <Text variant="small">
          {counted === 0 && points > 0
            ? t("lists.noRate")
            : t("performance.working", { completed, missed, open })}
        </Text>
        <ChangeLine stats={stats} of="completionRate" />
      </View>

      <View className="gap-1 border-t border-line pt-3">
        <Text variant="title">{t("common.points", { count: points })}</Text>
        <Text variant="small">
          {t("performance.pointsSplit", { tasks: points - bonusPoints, bonus: bonusPoints })}
        </Text>
        <ChangeLine stats={stats} of="points" />
      </View>
      <HowCounted stats={stats} />
    </Card>
  );
}
