import { type Bucket, type PeriodStats, weekdayOf } from "@shiftpoints/rules";

import { clockHour, dayAndMonth, shortMonth, shortWeekday, yearOf } from "../../../strings/format";
import { t } from "../../../strings/i18n";

type Timeline = Pick<PeriodStats, "period" | "bucketUnit" | "series">;

/** Each bucket has an equal band of the width, and its point is in the middle. */
export const centreOf = (index: number, count: number, width: number): number =>
  ((index + 0.5) * width) / count;

export const indexAt = (x: number, count: number, width: number): number =>
  Math.max(0, Math.min(count - 1, Math.floor((x * count) / width)));

export const endOfHour = (hour: number): string => `${String(hour + 1).padStart(2, "0")}:00`;

const monthNumber = ({ from }: Bucket) => Number(yearOf(from)) * 12 + Number(from.slice(5, 7)) - 1;

type Labelling = {
  /** The room that a label needs at the usual text size, with its gap. */
  room: number;
  /** How many buckets apart labels may be. Past the last, its multiples. */
  steps: number[];
  /** A bucket is labelled when this is a multiple of the step. */
  ordinal: (bucket: Bucket, index: number) => number;
  label: (bucket: Bucket, isLast: boolean) => string;
};

const byDate: Labelling = {
  room: 48,
  steps: [1, 2, 3, 4, 7],
  ordinal: (_, index) => index,
  label: ({ from }) => dayAndMonth(from),
};

const byWeekday: Labelling = {
  ...byDate,
  room: 30,
  label: ({ from }) => shortWeekday(weekdayOf(from)),
};

const LABELLINGS: Record<Timeline["bucketUnit"], Labelling> = {
  hour: {
    room: 44,
    steps: [1, 2, 3, 4, 6],
    ordinal: ({ hour = 0 }) => hour + 1,
    label: ({ hour = 0 }, isLast) =>
      isLast ? t("performance.chart.now") : clockHour(endOfHour(hour)),
  },
  day: byDate,
  week: byDate,
  month: {
    room: 38,
    steps: [1, 2, 3, 6, 12],
    ordinal: monthNumber,
    label: (month) => (monthNumber(month) % 12 === 0 ? yearOf(month.from) : shortMonth(month.from)),
  },
};

/** A label may reach this far into the card's padding. */
const OVERHANG = 16;

export type Tick = { index: number; label: string; left: number; width: number };

/** As many evenly spaced labels as fit side by side, on round hours, months and years. */
export function timeTicks(timeline: Timeline, width: number, textScale: number): Tick[] {
  const { period, bucketUnit, series } = timeline;
  const { room, steps, ordinal, label } = period === "week" ? byWeekday : LABELLINGS[bucketUnit];
  const needed = room * textScale;
  const fewest = (needed * series.length) / width;
  const largest = Math.max(...steps);
  const step = steps.find((each) => each >= fewest) ?? Math.ceil(fewest / largest) * largest;

  return series.flatMap((bucket, index) => {
    const left = centreOf(index, series.length, width) - needed / 2;
    if (ordinal(bucket, index) % step !== 0 || left + needed > width + OVERHANG) return [];
    return { index, label: label(bucket, index === series.length - 1), left, width: needed };
  });
}
