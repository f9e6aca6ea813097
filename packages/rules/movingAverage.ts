import type { LocalDate } from "./calendar";
import { isUnfinished } from "./onTrack";
import type { BucketUnit } from "./period";
import { completionRate, type Rate } from "./rate";
import type { Bucket } from "./series";
import { sumBy } from "./sum";

const FEWEST_BUCKETS_AVERAGED = 14;
const AVERAGED_OVER = { day: 7, week: 4, month: 3 };

export type MovingAverage = {
  unit: keyof typeof AVERAGED_OVER;
  length: number;
  /** One per bucket; null until there are `length` buckets to look back on, and for an unfinished one. */
  rates: Rate[];
};

/** The pooled rate of each finished bucket and those just before it. Hours are running totals already. */
export function movingAverage(
  series: readonly Bucket[],
  unit: BucketUnit,
  openDates: readonly LocalDate[] = [],
): MovingAverage | null {
  if (unit === "hour" || series.length < FEWEST_BUCKETS_AVERAGED) return null;
  const length = AVERAGED_OVER[unit];
  const isFinished = (bucket: Bucket) => !isUnfinished(bucket, { openDates });
  const rates = series.map((last, index) => {
    if (index + 1 < length || !isFinished(last)) return null;
    const recent = series.slice(index + 1 - length, index + 1).filter(isFinished);
    return completionRate(
      sumBy(recent, (bucket) => bucket.completed),
      sumBy(recent, (bucket) => bucket.counted),
    );
  });
  return { unit, length, rates };
}
