import type { ShownDay } from "@shiftpoints/pending-actions";
import { type LocalDate, poolDays, sumBy, tallyDay } from "@shiftpoints/rules";
import { View } from "react-native";

import { percent } from "../../strings/format";
import { t } from "../../strings/i18n";
import { Card } from "../common/Card";
import { Text } from "../common/Text";
import { useLargeText } from "../common/useLargeText";

function Total({ label, value, working }: { label: string; value: string; working: string }) {
  return (
    <View accessible className="shrink grow">
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Text variant="title">{value}</Text>
      <Text variant="small" tone="muted">
        {working}
      </Text>
    </View>
  );
}

export function WeekTotals({ days, today }: { days: readonly ShownDay[]; today: LocalDate }) {
  const tallies = days.map((day) => tallyDay(day.date, day.tasks));
  const { completed, counted, completionRate, points, bonusPoints } = poolDays(tallies, today);
  const planned = sumBy(tallies, (day) => day.tasks) - counted;
  return (
    <Card className={`gap-3 ${useLargeText() ? "flex-col" : "flex-row"}`}>
      <Total
        label={t("week.rate")}
        value={percent(completionRate)}
        working={[
          counted > 0 && t("week.done", { completed, counted }),
          planned > 0 && t("week.planned", { count: planned }),
        ]
          .filter(Boolean)
          .join("\n")}
      />
      <Total
        label={t("week.points")}
        value={String(points)}
        working={bonusPoints > 0 ? t("week.withBonus", { count: bonusPoints }) : t("week.noBonus")}
      />
    </Card>
  );
}
