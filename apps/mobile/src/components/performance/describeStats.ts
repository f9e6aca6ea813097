import {
  addDays,
  type DateRange,
  type Figures,
  hasWork,
  NIGHT_ENDS,
  type PeriodStats,
  periodRange,
  shownRateChange,
  type Trend,
  toneOfChange,
  weekdayOf,
} from "@shiftpoints/rules";

import {
  capitalized,
  clockTime,
  dateRange,
  monthName,
  percent,
  shortDate,
  shortWeekday,
  weekdayName,
} from "../../strings/format";
import { t } from "../../strings/i18n";

/** "This week so far", "Last week", "Earlier week", "November" or "Night of Wed 6 Jan". */
export function describePeriod({ period, from, to, today, night }: PeriodStats): string {
  if (night) return t("common.nightOf", { date: shortDate(night, today) });
  if (to === today) return t(`performance.soFar.${period}`);
  if (period === "month") return capitalized(monthName(from));
  const isLastWeek = addDays(to, 1) === periodRange("week", today).from;
  return t(isLastWeek ? "performance.ended.lastWeek" : "performance.ended.earlierWeek");
}

export function describeRange({ period, from, to, today, night }: PeriodStats): string {
  if (night) return t("performance.nightUntilNoon", { time: clockTime(NIGHT_ENDS) });
  if (from === to) return shortDate(to, today);
  if (period === "all") return t("performance.since", { date: shortDate(from, today) });
  return dateRange({ from, to }, today);
}

/** The days that a period is compared with. `kind` picks the sentence that names them. */
function baseOf({ period, to, today, night }: PeriodStats, base: DateRange) {
  const days = dateRange(base, today);
  if (night) return { kind: "nightBefore", days } as const;
  if (period === "today") return { kind: "yesterday", days } as const;
  if (period === "month" || to < today) return { kind: "dates", days } as const;
  const ends = new Set([base.from, base.to].map((date) => shortWeekday(weekdayOf(date))));
  return { kind: "lastWeek", days: [...ends].join("–") } as const;
}

/** With only shared work there are points, and no rate. */
export const hasFigure = (
  figures: Pick<Figures, "counted" | "points">,
  of: keyof PeriodStats["change"],
) => (of === "points" ? hasWork(figures) : figures.counted > 0);

type Change = {
  tone: ReturnType<typeof toneOfChange>;
  amount: string;
  /** What follows the amount. */
  rest: string;
  spoken: string;
};

/** "▲ 15%" and "was 60% by this time last week". None for All Time, or for a period without tasks. */
export function describeChange(stats: PeriodStats, of: keyof PeriodStats["change"]): Change | null {
  const { previous, period } = stats;
  if (!previous || period === "all" || !hasFigure(stats, of)) return null;
  const { kind, days } = baseOf(stats, previous);
  const value = of === "points" ? previous.points : percent(previous.completionRate);
  const was = previous.asOf
    ? t(`performance.change.wasByNow.${stats.night ? "night" : period}`, { value })
    : t(`performance.change.was.${kind}`, { value, days });
  const hadNone = hasWork(previous)
    ? t("lists.noRateBefore")
    : t(`performance.change.hadNoTasks.${kind}`, { days });
  const base = hasFigure(previous, of) ? was : hadNone;

  // No points against no points has no percent, but it is level all the same.
  const isLevel = previous.counted > 0 && previous.points === stats.points;
  const change = {
    points: isLevel ? 0 : stats.change.points,
    completionRate: shownRateChange(previous.completionRate, stats.completionRate),
  }[of];
  if (change === null) {
    const spoken = `${t("performance.change.spokenNone")}, ${base}`;
    return { tone: "neutral", amount: t("common.noRate"), rest: ` ${base}`, spoken };
  }
  const down = stats.onTrack ? "downSoFar" : "down";
  const moved = change > 0 ? "up" : down;
  const direction = change === 0 ? "level" : moved;
  const size = percent(change);
  return {
    tone: toneOfChange(change, stats),
    amount: t(`performance.change.${direction}`, { size }),
    rest: ` · ${base}`,
    spoken: `${t(`performance.change.spoken.${direction}`, { size })}, ${base}`,
  };
}

export function describeTrend(trend: Trend, isOwn: boolean): string {
  if (trend.kind === "lowWeekday") {
    const { weekday, rate, weeks } = trend;
    return t(isOwn ? "performance.trend.lowWeekday" : "performance.trend.lowWeekdayOfMember", {
      weekday: weekdayName(weekday),
      rate: percent(rate),
      weeks,
    });
  }
  const weeks = t("performance.trend.numbers", { returnObjects: true })[trend.weeks] ?? trend.weeks;
  if (trend.kind === "perfect") return t("performance.trend.perfect", { weeks });
  const ends = { from: percent(trend.from), to: percent(trend.to) };
  return t(`performance.trend.${trend.kind}`, { weeks, ...ends });
}
