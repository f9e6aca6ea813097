import type { Present } from "./deadline";
import { countedHistory, type History, openTallies } from "./history";
import { type Rate, wholePercent } from "./rate";
import { type PeriodStats, weekdaysOf } from "./stats";
import { settledDays, type Trend, trendOf } from "./trend";

const FEWEST_DAYS_JUDGED = 2;

/** What Performance concludes about a period. No open task has a say in it. */
export type Verdicts = ReturnType<typeof weekdayExtremes> & { trend: Trend | null };

/** The weekdays (Monday is 1) with the highest and lowest shown percent; none if all are level. */
export function weekdayExtremes(pattern: readonly Rate[]) {
  const percents = pattern.map((rate) => (rate === null ? null : wholePercent(rate)));
  const known = percents.filter((percent) => percent !== null);
  const weekdaysAt = (wanted: number) =>
    new Set(known).size < 2
      ? []
      : percents.flatMap((percent, index) => (percent === wanted ? index + 1 : []));
  return { strongest: weekdaysAt(Math.max(...known)), weakest: weekdaysAt(Math.min(...known)) };
}

/** The one type with more missed tasks than any other. */
export function mostMissedType<Type extends { missed: number }>(types: readonly Type[]) {
  const [most, next] = [...types].sort((a, b) => b.missed - a.missed);
  return most && next && most.missed > next.missed ? most : null;
}

export function verdictsOf(history: History, stats: PeriodStats, present: Present): Verdicts {
  const openDates = new Set(openTallies(history, present).map((row) => row.date));
  const evidence = { days: countedHistory(history, present).days, openDates };
  const { weekdayPattern, weekdayCounts } = weekdaysOf(settledDays(evidence, stats));
  const wellKnown = weekdayPattern.map((rate, index) =>
    (weekdayCounts[index] ?? 0) >= FEWEST_DAYS_JUDGED ? rate : null,
  );
  return { ...weekdayExtremes(wellKnown), trend: trendOf(evidence, stats) };
}
