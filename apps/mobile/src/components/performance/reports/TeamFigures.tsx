import type { TeamReport } from "@shiftpoints/contract";
import { isUnfinished, weekdayOf } from "@shiftpoints/rules";

import { useToday } from "../../../hooks/SessionContext";
import { countsKeptWhole, dateRange, percent, shortWeekday } from "../../../strings/format";
import { useT } from "../../../strings/useT";
import { View } from "../../common/base/View";
import { Card } from "../../common/layout/Card";
import { OnTrack } from "../../common/shift/OnTrack";
import { Text } from "../../common/text/Text";
import { describePoints, describeTasks } from "./describeReport";

/** Up to this many columns each have room for a rate and a name. */
const NAMED_COLUMNS = 7;
const WIDEST_COLUMN = 96;
/** With less room beside the figures, the trend goes under them. */
const NARROWEST_TREND = 280;

/** It keeps its size under large text, since a column has no room to grow. */
const ColumnLabel = ({ children }: { children: string }) => (
  <Text variant="caption" allowFontScaling={false} style={{ fontSize: 12, lineHeight: 16 }}>
    {children}
  </Text>
);

/** The rate of each day, week or month as a column, which is pale while it can still rise. */
function Trend({ report }: { report: TeamReport }) {
  const t = useT();
  const { series } = report;
  const today = useToday();
  const [first, last] = [series[0], series.at(-1)];
  if (!first || !last || first === last) return null;
  const spoken = series.map((each) => `${dateRange(each, today)}: ${percent(each.completionRate)}`);
  const hasRoom = series.length <= NAMED_COLUMNS;
  const namesDays = hasRoom && series.every(({ from, to }) => from === to);
  return (
    <View
      accessible
      role="img"
      aria-label={t("reports.trend", { rates: spoken.join(", ") })}
      className="shrink grow"
      style={{ flexBasis: NARROWEST_TREND, maxWidth: series.length * WIDEST_COLUMN }}
    >
      <View className="flex-row gap-0.5">
        {series.map(({ from, to, completionRate }) => (
          <View key={from} className="flex-1 items-center">
            {hasRoom && <ColumnLabel>{percent(completionRate)}</ColumnLabel>}
            <View
              className={`h-12 w-full justify-end rounded-sm ${completionRate === null ? "bg-transparent" : "bg-line"}`}
            >
              <View
                className={`rounded-sm bg-accent ${isUnfinished({ from, to }, report) ? "opacity-50" : "opacity-100"}`}
                style={{ height: `${(completionRate ?? 0) * 100}%` }}
              />
            </View>
            {namesDays && <ColumnLabel>{shortWeekday(weekdayOf(from))}</ColumnLabel>}
          </View>
        ))}
      </View>
      {!namesDays && (
        <View className="flex-row flex-wrap justify-between">
          {[first, last].map((each) => (
            <Text key={each.from} variant="caption" tone="muted">
              {dateRange(each, today)}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

export function TeamFigures({ report }: { report: TeamReport }) {
  const t = useT();
  const { total } = report;
  return (
    <Card className="flex-row flex-wrap items-center gap-x-8 gap-y-3">
      <View accessible className="max-w-full">
        {total.onTrack && <OnTrack toGo={total.open} />}
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="title">{percent(total.completionRate)}</Text>
          <Text tone="muted">{t("performance.rate")}</Text>
        </View>
        <Text variant="small">{countsKeptWhole(describeTasks(total))}</Text>
        <Text variant="small">{describePoints(total)}</Text>
      </View>
      {total.completionRate !== null && <Trend report={report} />}
    </Card>
  );
}
