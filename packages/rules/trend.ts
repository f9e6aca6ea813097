import { addDays, type LocalDate, weekStartOf } from "./calendar";
import { type DayTally, poolDays } from "./day";
import type { BucketUnit } from "./period";
import { completionRate, type Rate, wholePercent } from "./rate";
import { type Bucket, datedSeries, daysWithin } from "./series";
import { type PeriodStats, weekdaysOf } from "./stats";
import { sumBy } from "./sum";

const FEWEST_BUCKETS_AVERAGED = 14;
const AVERAGED_OVER = { day: 7, week: 4, month: 3 };

export type MovingAverage = {
  unit: keyof typeof AVERAGED_OVER;
  length: number;
  /** One per bucket; null until there are `length` buckets to look back on. */
  rates: Rate[];
};

/** The pooled rate of each bucket and those just before it. Hours are running totals already. */
export function movingAverage(series: readonly Bucket[], unit: BucketUnit): MovingAverage | null {
  if (unit === "hour" || series.length < FEWEST_BUCKETS_AVERAGED) return null;
  const length = AVERAGED_OVER[unit];
  const rates = series.map((_, index) => {
    const recent = index + 1 < length ? [] : series.slice(index + 1 - length, index + 1);
    return completionRate(
      sumBy(recent, (bucket) => bucket.completed),
      sumBy(recent, (bucket) => bucket.counted),
    );
  });
  return { unit, length, rates };
}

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

export type Trend =
  | { kind: "up" | "down"; weeks: number; from: Rate; to: Rate }
  | { kind: "perfect"; weeks: number }
  | { kind: "lowWeekday"; weekday: number; rate: Rate; weeks: number };

const FEWEST_TASKS_A_WEEK = 5;
const FEWEST_WEEKS_RUNNING = 3;
const FEWEST_DAYS_A_WEEKDAY = 4;
const FEWEST_WEEKDAYS = 3;
const SMALLEST_WEEKDAY_GAP = 5;

type Counts = Pick<Bucket, "completed" | "counted">;
const percentOf = ({ completed, counted }: Counts) => wholePercent(completed / counted);

/** How many items pass before the first that does not. */
function countWhile<Item>(items: readonly Item[], passes: (item: Item, index: number) => boolean) {
  const end = items.findIndex((item, index) => !passes(item, index));
  return end === -1 ? items.length : end;
}

/** Last week and those straight before it, newest first, back to one with too few tasks. */
function finishedWeeks(days: readonly DayTally[], monday: LocalDate): Bucket[] {
  const range = { from: weekStartOf(days[0]?.date ?? monday), to: addDays(monday, -1) };
  const weeks = datedSeries(daysWithin(days, range), range, "week").reverse();
  return weeks.slice(
    0,
    countWhile(weeks, (week) => week.counted >= FEWEST_TASKS_A_WEEK),
  );
}

/** A run of finished weeks. The running week never adds to one, but its past days can end it. */
function weeklyRun(days: readonly DayTally[], today: LocalDate): Trend | null {
  const monday = weekStartOf(today);
  const weeks = finishedWeeks(days, monday);
  const [last] = weeks;
  if (!last) return null;
  const since = poolDays(daysWithin(days, { from: monday, to: addDays(today, -1) }), today);

  const perfect = countWhile(weeks, (week) => week.completed === week.counted);
  if (perfect >= FEWEST_WEEKS_RUNNING && since.completed === since.counted) {
    return { kind: "perfect", weeks: perfect };
  }

  const stepFrom = (before: Counts | undefined, after: Counts) =>
    before ? Math.sign(percentOf(after) - percentOf(before)) : 0;
  const direction = stepFrom(weeks[1], last);
  const length = countWhile(weeks, (week, at) => stepFrom(weeks[at + 1], week) === direction);
  const hasTurned = since.counted >= FEWEST_TASKS_A_WEEK && stepFrom(last, since) === -direction;
  if (direction === 0 || length < FEWEST_WEEKS_RUNNING || hasTurned) return null;
  return {
    kind: direction > 0 ? "up" : "down",
    weeks: length,
    from: weeks[length]?.completionRate ?? null,
    to: last.completionRate,
  };
}

/** The one weekday that is clearly below all others, given enough days to compare. */
function clearlyLowest({ weekdayPattern, weekdayCounts }: ReturnType<typeof weekdaysOf>) {
  const worked = weekdayPattern.flatMap((rate, index) =>
    rate === null ? [] : { weekday: index + 1, rate, weeks: weekdayCounts[index] ?? 0 },
  );
  const wellKnown = worked.filter(({ weeks }) => weeks >= FEWEST_DAYS_A_WEEKDAY);
  const [lowest, next] = worked.sort((a, b) => a.rate - b.rate);
  if (!lowest || !next || wellKnown.length < FEWEST_WEEKDAYS) return null;
  const gap = wholePercent(next.rate) - wholePercent(lowest.rate);
  return wellKnown.includes(lowest) && gap >= SMALLEST_WEEKDAY_GAP ? lowest : null;
}

/** It must be the lowest without today too, whose tasks may just not be done yet. */
function lowWeekday(days: readonly DayTally[], stats: PeriodStats): Trend | null {
  const lowest = clearlyLowest(stats);
  const pastDays = daysWithin(days, { from: stats.from, to: addDays(stats.to, -1) });
  return lowest && lowest.weekday === clearlyLowest(weekdaysOf(pastDays))?.weekday
    ? { kind: "lowWeekday", ...lowest }
    : null;
}

/** The one thing worth saying about a period, if anything. `days` are all days, oldest first. */
export const trendOf = (days: readonly DayTally[], stats: PeriodStats): Trend | null =>
  stats.period === "today" ? null : (weeklyRun(days, stats.to) ?? lowWeekday(days, stats));
