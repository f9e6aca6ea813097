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

/** A period runs from its first day to today. All Time starts at the first counted task. */
export function periodRange(period: Period, today: LocalDate, firstCounted = today): DateRange {
  const starts = { today, week: weekStartOf(today), month: monthStartOf(today), all: firstCounted };
  return { from: starts[period], to: today };
}

/** The same stretch of the period before. All Time has none. */
export function previousRange(period: Period, today: LocalDate): DateRange | null {
  if (period === "all") return null;
  const ends = { today: addDays(today, -1), week: addDays(today, -7), month: addMonths(today, -1) };
  return periodRange(period, ends[period]);
}

const MOST_DAYS_SHOWN_DAILY = 31;
const MOST_DAYS_SHOWN_WEEKLY = 182;

export function bucketUnitOf(period: Period, { from, to }: DateRange): BucketUnit {
  if (period === "today") return "hour";
  const length = daysBetween(from, to) + 1;
  if (length <= MOST_DAYS_SHOWN_DAILY) return "day";
  return length <= MOST_DAYS_SHOWN_WEEKLY ? "week" : "month";
}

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
