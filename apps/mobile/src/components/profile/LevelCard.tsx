import type { Profile } from "@shiftpoints/contract";
import { POINTS_PER_LEVEL } from "@shiftpoints/rules";

import { figure } from "../../strings/format";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { Card } from "../common/layout/Card";
import { Text } from "../common/text/Text";
import { useLargeText } from "../common/text/useLargeText";

export function LevelCard({ profile }: { profile: Profile }) {
  const t = useT();
  const { totalPoints, level, levelProgress } = profile;
  const levelName = t("profile.level", { level });
  const pointsLeft = POINTS_PER_LEVEL - levelProgress;
  return (
    <Card className="gap-2">
      <View accessible>
        <Text variant="label" tone="muted">
          {t("profile.totalPoints")}
        </Text>
        <Text variant={useLargeText() ? "title" : "display"}>{figure(totalPoints)}</Text>
      </View>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="strong">{levelName}</Text>
        <Text variant="small" tone="muted">
          {t("profile.progress", { progress: levelProgress, size: POINTS_PER_LEVEL })}
        </Text>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={levelName}
        aria-valuemin={0}
        aria-valuemax={POINTS_PER_LEVEL}
        aria-valuenow={levelProgress}
        className="h-2.5 overflow-hidden rounded-full bg-line"
      >
        <View
          className="h-full rounded-full bg-accent"
          style={{ width: `${(100 * levelProgress) / POINTS_PER_LEVEL}%` }}
        />
      </View>
      <Text variant="small" tone="muted">
        {t("profile.toNextLevel", { count: pointsLeft, level: level + 1 })}
      </Text>
    </Card>
  );
}
