import type { Bucket, PeriodStats } from "@shiftpoints/rules";

import { dateRange, dotted, percent, shortDate, shortMonth, yearOf } from "../../../strings/format";
import { t } from "../../../strings/i18n";
import type { Plot } from "./plot";
import { endOfHour } from "./timeAxis";

/** "By 10:00", "Tue 5 Jan", "4–6 Jan" or "Dec 2026". */
export function bucketName({ bucketUnit, series, today }: PeriodStats, bucket: Bucket): string {
  if (bucket.hour !== undefined) {
    return bucket === series.at(-1)
      ? t("performance.chart.now")
      : t("performance.chart.by", { time: endOfHour(bucket.hour) });
  }
  if (bucketUnit === "day") return shortDate(bucket.from, today);
  if (bucketUnit === "week") return dateRange(bucket, today);
  return `${shortMonth(bucket.from)} ${yearOf(bucket.from)}`;
}

/** "67% · 2 of 3 done · 40 points" */
export const bucketFacts = ({ completionRate, completed, counted, points }: Bucket): string =>
  counted === 0
    ? t("day.noTasks")
    : dotted(
        percent(completionRate),
        t("week.done", { completed, counted }),
        t("common.points", { count: points }),
      );

/** What a look at the chart would tell. Of equal values, the later is named. */
export function describePlot(stats: PeriodStats, { title, values, format }: Plot): string {
  const latestFirst = stats.series
    .flatMap((bucket, index) => (bucket.counted > 0 ? { bucket, value: values[index] ?? 0 } : []))
    .reverse();
  const known = latestFirst.map(({ value }) => value);
  const describe = (wanted: number | undefined) => {
    const found = latestFirst.find(({ value }) => value === wanted);
    return found ? `${format(found.value)}, ${bucketName(stats, found.bucket)}` : format(null);
  };
  return t("performance.chart.spoken", {
    title,
    latest: describe(known[0]),
    highest: describe(Math.max(...known)),
    lowest: describe(Math.min(...known)),
  });
}
