import { weekdayOf } from "./calendar";
import type { Present } from "./deadline";
import { countedHistory, type History, openTallies } from "./history";
import { wholePercent } from "./rate";
import type { PeriodStats } from "./stats";
import { type Trend, trendOf } from "./trend";

const FEWEST_DAYS_JUDGED = 2;

/** What Performance concludes about a period. An open task can hold a verdict back, but never brings one. */
export type Verdicts = ReturnType<typeof weekdayMarks> & { trend: Trend | null };

type WeekdayChart = Pick<PeriodStats, "weekdayPattern" | "weekdayCounts" | "openDates">;

/**
 * Which weekdays (Monday is 1) are marked. Only the highest bar of all can be the strongest, and
 * only the lowest the weakest. If that bar is unfinished or rests on one day, no other takes its mark.
 */
export function weekdayMarks({ weekdayPattern, weekdayCounts, openDates }: WeekdayChart) {
  const unfinished = [...new Set(openDates.map(weekdayOf))];
  const bars = weekdayPattern.flatMap((rate, index) =>
    rate === null
      ? []
      : { weekday: index + 1, percent: wholePercent(rate), days: weekdayCounts[index] ?? 0 },
  );
  const judged = bars.filter(
    ({ weekday, days }) => days >= FEWEST_DAYS_JUDGED && !unfinished.includes(weekday),
  );
  const areLevel = new Set(judged.map((bar) => bar.percent)).size < 2;
  const judgedAt = (percent: number) =>
    areLevel ? [] : judged.filter((bar) => bar.percent === percent).map((bar) => bar.weekday);

  const percents = bars.map((bar) => bar.percent);
  return {
    unfinished,
    strongest: judgedAt(Math.max(...percents)),
    weakest: judgedAt(Math.min(...percents)),
  };
}

/** The one type with more missed tasks than any other. */
export function mostMissedType<Type extends { missed: number }>(types: readonly Type[]) {
  const [most, next] = [...types].sort((a, b) => b.missed - a.missed);
  return most && next && most.missed > next.missed ? most : null;
}

export function verdictsOf(history: History, stats: PeriodStats, present: Present): Verdicts {
  const openDates = new Set(openTallies(history, present).map((row) => row.date));
  const evidence = { days: countedHistory(history, present).days, openDates };
  const marks = weekdayMarks(stats);
  const trend = trendOf(evidence, stats);
  const contradictsChart = trend?.kind === "lowWeekday" && !marks.weakest.includes(trend.weekday);
  return { ...marks, trend: contradictsChart ? null : trend };
}
