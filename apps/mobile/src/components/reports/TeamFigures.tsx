import type { TeamReport } from "@shiftpoints/contract";
import { View } from "react-native";

import { useToday } from "../../hooks/SessionContext";
import { dateRange, percent } from "../../strings/format";
import { t } from "../../strings/i18n";
import { Card } from "../common/Card";
import { Text } from "../common/Text";
import { describePoints, describeTasks } from "./describeReport";

/** The rate of each day, week or month as a column, with the first and last named. */
function Trend({ series }: Pick<TeamReport, "series">) {
  const today = useToday();
  const [first, last] = [series[0], series.at(-1)];
  if (!first || !last || first === last) return null;
  const spoken = series.map((each) => `${dateRange(each, today)}: ${percent(each.completionRate)}`);
  const hasRoomForRates = series.length <= 7;
  return (
    <View
      accessible
      role="img"
      aria-label={t("reports.trend", { rates: spoken.join(", ") })}
      className="min-w-32 shrink grow basis-80"
    >
      <View className="flex-row gap-0.5">
        {series.map(({ from, completionRate }) => (
          <View key={from} className="flex-1 items-center">
            {hasRoomForRates && (
              <Text
                variant="caption"
                allowFontScaling={false}
                style={{ fontSize: 12, lineHeight: 16 }}
              >
                {percent(completionRate)}
              </Text>
            )}
            <View
              className={`h-12 w-full max-w-12 justify-end rounded-sm ${completionRate === null ? "bg-transparent" : "bg-line"}`}
            >
              <View
                className="rounded-sm bg-accent"
                style={{ height: `${(completionRate ?? 0) * 100}%` }}
              />
            </View>
          </View>
        ))}
      </View>
      <View className="flex-row flex-wrap justify-between">
        {[first, last].map((each) => (
          <Text key={each.from} variant="caption" tone="muted">
            {dateRange(each, today)}
          </Text>
        ))}
      </View>
    </View>
  );
}

export function TeamFigures({ report: { total, series } }: { report: TeamReport }) {
  return (
    <Card className="flex-row flex-wrap items-center gap-x-8 gap-y-3">
      <View accessible className="max-w-full">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="title">{percent(total.completionRate)}</Text>
          <Text tone="muted">{t("performance.rate")}</Text>
        </View>
        <Text variant="small">{describeTasks(total)}</Text>
        <Text variant="small">{describePoints(total)}</Text>
      </View>
      {total.completionRate !== null && <Trend series={series} />}
    </Card>
  );
}
