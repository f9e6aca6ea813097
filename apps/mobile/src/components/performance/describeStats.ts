import { type DateRange, type PeriodStats, type Trend, weekdayOf } from "@shiftpoints/rules";

import { dateRange, percent, shortDate, shortWeekday, weekdayName } from "../../strings/format";
import { t } from "../../strings/i18n";

export function describeRange({ period, from, to }: PeriodStats): string {
  if (from === to) return shortDate(to, to);
  if (period === "all") return t("performance.since", { date: shortDate(from, to) });
  return dateRange({ from, to }, to);
}

function describeBase({ period, to: today }: PeriodStats, base: DateRange): string {
  if (period === "today") return t("performance.change.yesterday");
  if (period === "month") return dateRange(base, today);
  const ends = new Set([base.from, base.to].map((date) => shortWeekday(weekdayOf(date))));
  return t("performance.change.lastWeek", { days: [...ends].join("–") });
}

type Change = {
  direction: "up" | "down" | "level";
  amount: string;
  /** What follows the amount. */
  rest: string;
  spoken: string;
};

/** "▲ 15%" and "was 60%, Mon–Wed last week". None for All Time, or for two empty periods. */
export function describeChange(stats: PeriodStats, of: keyof PeriodStats["change"]): Change | null {
  const { previous } = stats;
  if (!previous || previous.counted + stats.counted === 0) return null;
  const named = describeBase(stats, previous);
  const value = of === "points" ? previous.points : percent(previous.completionRate);
  const base =
    previous.counted === 0
      ? t("performance.change.hadNoTasks", { base: named })
      : t("performance.change.was", { value, base: named });

  const change = stats.change[of];
  if (change === null) {
    const spoken = `${t("performance.change.spokenNone")}, ${base}`;
    return { direction: "level", amount: t("common.noRate"), rest: ` ${base}`, spoken };
  }
  const moved = change > 0 ? "up" : "down";
  const direction = change === 0 ? "level" : moved;
  const size = percent(change);
  return {
    direction,
    amount: t(`performance.change.${direction}`, { size }),
    rest: ` · ${base}`,
    spoken: `${t(`performance.change.spoken.${direction}`, { size })}, ${base}`,
  };
}

const NUMBERS = t("performance.trend.numbers", { returnObjects: true });

export function describeTrend(trend: Trend): string {
  if (trend.kind === "lowWeekday") {
    const { weekday, rate, weeks } = trend;
    return t("performance.trend.lowWeekday", {
      weekday: weekdayName(weekday),
      rate: percent(rate),
      weeks,
    });
  }
  const weeks = NUMBERS[trend.weeks] ?? trend.weeks;
  if (trend.kind === "perfect") return t("performance.trend.perfect", { weeks });
  const ends = { from: percent(trend.from), to: percent(trend.to) };
  return t(`performance.trend.${trend.kind}`, { weeks, ...ends });
}
