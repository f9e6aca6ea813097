import {
  addDays,
  addMonths,
  type DateRange,
  daysBetween,
  earlierOf,
  type LocalDate,
  monthEndOf,
  monthStartOf,
  weekStartOf,
} from "./calendar";

export const PERIODS = ["today", "week", "month", "all"] as const;
export type Period = (typeof PERIODS)[number];

export const BUCKET_UNITS = ["hour", "day", "week", "month"] as const;
export type BucketUnit = (typeof BUCKET_UNITS)[number];

/** The periods that can be stepped back through. */
export const isSteppable = (period: Period): period is "week" | "month" =>
  period === "week" || period === "month";

/** A period from its first day to `lastDay`. All Time starts at the first counted task. */
export function periodRange(period: Period, lastDay: LocalDate, firstCounted = lastDay): DateRange {
  const starts = {
    today: lastDay,
    week: weekStartOf(lastDay),
    month: monthStartOf(lastDay),
    all: firstCounted,
  };
  return { from: starts[period], to: lastDay };
}

/** Where a period ends: today, unless `date` lies in an earlier week or month. */
export const lastDayOf = (period: Period, today: LocalDate, date = today): LocalDate =>
  isSteppable(period) ? earlierOf(bucketEnd[period](date), today) : today;

/** The same stretch of the period before. All Time has none. */
export function previousRange(period: Period, today: LocalDate): DateRange | null {
  if (period === "all") return null;
  const ends = { today: addDays(today, -1), week: addDays(today, -7), month: addMonths(today, -1) };
  return periodRange(period, ends[period]);
}

/** What a period is compared with. One that has ended is compared with all of the one before. */
export function comparedRange(period: Period, lastDay: LocalDate, today: LocalDate) {
  if (lastDay === today) return previousRange(period, today);
  return periodRange(period, addDays(periodRange(period, lastDay).from, -1));
}

const MOST_DAYS_SHOWN_DAILY = 31;
const MOST_DAYS_SHOWN_WEEKLY = 182;

export function datedBucketUnitOf({ from, to }: DateRange): Exclude<BucketUnit, "hour"> {
  const length = daysBetween(from, to) + 1;
  if (length <= MOST_DAYS_SHOWN_DAILY) return "day";
  return length <= MOST_DAYS_SHOWN_WEEKLY ? "week" : "month";
}

export const bucketUnitOf = (period: Period, range: DateRange): BucketUnit =>
  period === "today" ? "hour" : datedBucketUnitOf(range);

const bucketEnd = {
  day: (date: LocalDate) => date,
  week: (date: LocalDate) => addDays(weekStartOf(date), 6),
  month: monthEndOf,
};

/** Cuts a range into days, Monday weeks or calendar months; the first and last may be short. */
export function splitRange(range: DateRange, unit: keyof typeof bucketEnd): DateRange[] {
  const buckets: DateRange[] = [];
  for (let from = range.from; from <= range.to; ) {
    const to = earlierOf(bucketEnd[unit](from), range.to);
    buckets.push({ from, to });
    from = addDays(to, 1);
  }
  return buckets;
}
