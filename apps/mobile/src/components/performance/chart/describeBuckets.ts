import { type Bucket, hasWork, type PeriodStats } from "@shiftpoints/rules";
import { maxBy, minBy } from "es-toolkit/array";

import {
  clockTime,
  dateRange,
  dotted,
  monthAndYear,
  percent,
  shortDate,
} from "../../../strings/format";
import { t } from "../../../strings/i18n";
import type { Plot, Values } from "./plot";
import { endOfHour } from "./timeAxis";

/** "By 10:00", "Tue 5 Jan", "4–6 Jan" or "Dec 2026". */
export function bucketName({ bucketUnit, series, today }: PeriodStats, bucket: Bucket): string {
  if (bucket.hour !== undefined) {
    return bucket === series.at(-1)
      ? t("performance.chart.now")
      : t("performance.chart.by", { time: clockTime(endOfHour(bucket.hour)) });
  }
  if (bucketUnit === "day") return shortDate(bucket.from, today);
  if (bucketUnit === "week") return dateRange(bucket, today);
  return monthAndYear(bucket.from);
}

/** "67% · 2 of 3 done · 40 points" */
export function bucketFacts(bucket: Bucket): string {
  if (!hasWork(bucket)) return t("day.noTasks");
  const { completionRate, completed, counted } = bucket;
  const points = t("common.points", { count: bucket.points });
  if (counted === 0) return dotted(t("lists.noneAssigned"), points);
  return dotted(percent(completionRate), t("week.done", { completed, counted }), points);
}

/**
 * What a look at the chart would tell. Of equal values, the later is named. An unfinished bucket
 * is the lowest only if there is no other.
 */
export function describePlot(
  stats: PeriodStats,
  { title, values, finished, format }: Plot,
): string {
  const latestFirst = (of: Values) =>
    stats.series
      .flatMap((bucket, index) => {
        const value = of[index] ?? null;
        return hasWork(bucket) && value !== null ? { bucket, value } : [];
      })
      .reverse();
  const all = latestFirst(values);
  const lowestOf = (dots: typeof all) => minBy(dots, ({ value }) => value);
  const describe = (dot: (typeof all)[number] | undefined) =>
    dot ? `${format(dot.value)}, ${bucketName(stats, dot.bucket)}` : format(null);
  return t("performance.chart.spoken", {
    title,
    latest: describe(all[0]),
    highest: describe(maxBy(all, ({ value }) => value)),
    lowest: describe(lowestOf(latestFirst(finished)) ?? lowestOf(all)),
  });
}
