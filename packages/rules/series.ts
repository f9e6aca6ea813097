import { type DateRange, dateAt, type LocalDate, minutesOf, timeAt } from "./calendar";
import { type DayTally, poolDays } from "./day";
import type { History } from "./history";
import { type BucketUnit, splitRange } from "./period";
import { completionRate, type Rate } from "./rate";
import { sumBy } from "./sum";

export type Bucket = DateRange & {
  /** Only on Today, whose buckets are running totals to the end of this hour. */
  hour?: number;
  points: number;
  completed: number;
  counted: number;
  completionRate: Rate;
};

const hourAt = (ms: number, zone: string) => Math.floor(minutesOf(timeAt(ms, zone)) / 60);

/** Running totals of one day, from midnight to the hour that it is now. */
function hourlySeries(history: History, date: LocalDate, now: number, zone: string): Bucket[] {
  const lastHour = hourAt(now, zone);
  const counted = history.days.find((day) => day.date === date)?.tasks ?? 0;
  const credits = history.credits
    .filter((credit) => credit.date === date)
    .map((credit) => {
      const earnedAt = Date.parse(credit.earnedAt);
      const hour = dateAt(earnedAt, zone) > date ? 23 : hourAt(earnedAt, zone);
      // The last bucket holds everything, so that it equals the headline.
      return { ...credit, hour: Math.min(hour, lastHour) };
    });

  return Array.from({ length: lastHour + 1 }, (_, hour) => {
    const soFar = credits.filter((credit) => credit.hour <= hour);
    const completed = soFar.filter((credit) => credit.kind === "task").length;
    return {
      from: date,
      to: date,
      hour,
      points: sumBy(soFar, (credit) => credit.amount),
      completed,
      counted,
      completionRate: completionRate(completed, counted),
    };
  });
}

/** One bucket per day, week or month. `days` are those of the range, oldest first. */
export function datedSeries(
  days: readonly DayTally[],
  range: DateRange,
  unit: Exclude<BucketUnit, "hour">,
): Bucket[] {
  let next = 0;
  return splitRange(range, unit).map(({ from, to }) => {
    const first = next;
    while (next < days.length && (days[next]?.date ?? to) <= to) next += 1;
    const { points, completed, counted, completionRate } = poolDays(days.slice(first, next), to);
    return { from, to, points, completed, counted, completionRate };
  });
}

export const daysWithin = <Dated extends { date: LocalDate }>(
  days: readonly Dated[],
  { from, to }: DateRange,
): Dated[] => days.filter((day) => day.date >= from && day.date <= to);

export const seriesOf = (
  history: History,
  range: DateRange,
  unit: BucketUnit,
  now: number,
  zone: string,
): Bucket[] =>
  unit === "hour"
    ? hourlySeries(history, range.from, now, zone)
    : datedSeries(daysWithin(history.days, range), range, unit);
