import ArrowDown from "@lucide/icons/icons/arrow-down";
import Clock from "@lucide/icons/icons/clock";
import Star from "@lucide/icons/icons/star";
import type { Rate } from "@shiftpoints/rules";

import type { ShownStats } from "../../hooks/usePeriodStats";
import { dotted, percent, shortWeekday, weekdayName } from "../../strings/format";
import { t } from "../../strings/i18n";
import { useT } from "../../strings/useT";
import { Icon } from "../common/base/Icon";
import { View } from "../common/base/View";
import { Chip } from "../common/control/Chip";
import { Card } from "../common/layout/Card";
import { Heading, Text } from "../common/text/Text";
import { useLargeText } from "../common/text/useLargeText";

const MARK_NAMES = ["strongest", "weakest", "unfinished"] as const;
const MARKS = {
  strongest: { glyph: Star, tone: "success" },
  weakest: { glyph: ArrowDown, tone: "danger" },
  unfinished: { glyph: Clock, tone: "muted" },
} as const;

type Weekday = { weekday: number; rate: Rate; count: number; mark?: keyof typeof MARKS };

function describeWeekday({ weekday, rate, count, mark }: Weekday): string {
  const name = { weekday: weekdayName(weekday) };
  if (rate === null) return t("performance.weekdays.spokenNone", name);
  return dotted(
    t("performance.weekdays.spoken", { ...name, rate: percent(rate), count }),
    mark && t(`performance.weekdays.${mark}`),
  );
}

function WeekdayColumn(day: Weekday) {
  useT();
  const { weekday, rate, count, mark } = day;
  const look = mark && MARKS[mark];
  return (
    <View accessible role="img" aria-label={describeWeekday(day)} className="flex-1 items-center">
      <View className="h-4">{look && <Icon glyph={look.glyph} color={look.tone} size={14} />}</View>
      <Text variant="tag" tone={look?.tone ?? "ink"}>
        {percent(rate)}
      </Text>
      <View
        className={`my-1.5 h-16 w-5 justify-end overflow-hidden rounded-sm ${rate === null ? "border border-dashed border-line" : "bg-line"}`}
      >
        <View
          className={
            mark === "unfinished"
              ? "border border-dashed border-accent bg-accent-tint"
              : "bg-accent"
          }
          style={{ height: `${(rate ?? 0) * 100}%` }}
        />
      </View>
      <Text variant="tag">{shortWeekday(weekday)}</Text>
      <Text variant="caption" tone="muted">
        {count > 0 ? count : null}
      </Text>
    </View>
  );
}

/** The same weekday as a row, for large text. */
function WeekdayRow(day: Weekday) {
  const t = useT();
  const { weekday, rate, count } = day;
  return (
    <View accessible role="img" aria-label={describeWeekday(day)} className="py-1">
      <View className="flex-row justify-between gap-2">
        <Text>{shortWeekday(weekday)}</Text>
        <Text variant="strong">{percent(rate)}</Text>
      </View>
      <Text variant="caption" tone="muted">
        {count > 0 ? t("performance.weekdays.days", { count }) : t("day.noTasks")}
      </Text>
    </View>
  );
}

export function WeekdayPattern({ stats }: { stats: ShownStats }) {
  const t = useT();
  const asRows = useLargeText();
  const Day = asRows ? WeekdayRow : WeekdayColumn;
  const weekdays = stats.weekdayPattern.map((rate, index) => ({
    weekday: index + 1,
    rate,
    count: stats.weekdayCounts[index] ?? 0,
    mark: MARK_NAMES.find((name) => stats[name].includes(index + 1)),
  }));
  const marksShown = MARK_NAMES.filter((name) => stats[name].length > 0);

  return (
    <Card className="gap-3">
      <View>
        <Heading>{t("performance.weekdays.title")}</Heading>
        <Text variant="small" tone="muted">
          {t("performance.weekdays.hint")}
        </Text>
      </View>
      <View className={asRows ? "flex-col" : "-mx-2 flex-row"}>
        {weekdays.map((day) => (
          <Day key={day.weekday} {...day} />
        ))}
      </View>
      {!asRows && (
        <Text variant="caption" tone="muted">
          {t("performance.weekdays.daysBelow")}
        </Text>
      )}
      {marksShown.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {marksShown.map((name) => (
            <Chip
              key={name}
              {...MARKS[name]}
              label={`${t(`performance.weekdays.${name}`)}: ${stats[name].map(shortWeekday).join(", ")}`}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
