import { type DateRange, dateAt, daysBetween, type LocalDate, minutesOf, timeAt } from "./calendar";
import { type DayTally, poolDays } from "./day";
import type { Present } from "./deadline";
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

const DAY_HOURS = 24;
const NOON_HOUR = 12;

/** The hour of a moment, counted on from the beginning of a date: 26 is 02:00 on the next day. */
const hoursInto = (date: LocalDate, ms: number, zone: string) =>
  daysBetween(date, dateAt(ms, zone)) * DAY_HOURS + Math.floor(minutesOf(timeAt(ms, zone)) / 60);

/** Running totals of one date up to the hour that it is now: from midnight, or for a night from noon. */
export function hourlySeries(
  history: History,
  date: LocalDate,
  isNight: boolean,
  { now, zone, today }: Present,
): Bucket[] {
  const firstHour = isNight ? NOON_HOUR : 0;
  const lastHour = hoursInto(today, now, zone) + (isNight ? DAY_HOURS : 0);
  const counted = history.days.find((day) => day.date === date)?.tasks ?? 0;
  const credits = history.credits
    .filter((credit) => credit.date === date)
    .map((credit) => {
      const hour = hoursInto(date, Date.parse(credit.earnedAt), zone);
      // The last bucket holds everything, so that it equals the headline.
      return { ...credit, hour: Math.min(hour, lastHour) };
    });

  return Array.from({ length: lastHour - firstHour + 1 }, (_, index) => {
    const hour = firstHour + index;
    const soFar = credits.filter((credit) => credit.hour <= hour);
    const completed = soFar.filter((credit) => credit.kind === "task").length;
    return {
      from: date,
      to: date,
      hour: hour % DAY_HOURS,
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
