import {
  type Bucket,
  isUnfinished,
  movingAverage,
  type PeriodStats,
  type Rate,
} from "@shiftpoints/rules";

import { figure, percent } from "../../../strings/format";
import { t } from "../../../strings/i18n";
import type { ColorName } from "../../../theme/theme";
import { hasFigure } from "../describeStats";

export type Stroke = { color: ColorName; width: number; opacity?: number; dashes?: string };

export const STROKES = {
  current: { color: "accent", width: 2.5 },
  running: { color: "accent", width: 2.5, dashes: "0.1,5" },
  previous: { color: "outline", width: 1.5, opacity: 0.55 },
  average: { color: "ink", width: 1.5 },
  overall: { color: "muted", width: 1, dashes: "4,4" },
} satisfies Record<string, Stroke>;

/** One value per bucket; null is a gap. */
export type Values = (number | null)[];
export type NamedLine = { name: string; values: Values; stroke: Stroke };

/** All that one chart shows, in no library's terms. */
export type Plot = {
  title: string;
  values: Values;
  /** The top of the axis, which starts at 0. */
  top: number;
  format: (value: Rate) => string;
  formatTick: (value: number) => string;
  /** `values` without the unfinished buckets, which no line joins. */
  finished: Values;
  /** Only the unfinished buckets. */
  unfinished: Values;
  /** The last bucket is a week or month that has not ended, so the line to it is dotted. */
  isLastRunning: boolean;
  previous: NamedLine | null;
  average: NamedLine | null;
  overall: NamedLine | null;
};

/** The one line that is drawn beside the chart's own. The list has them all. */
export const secondLineOf = ({ previous, average, overall }: Plot) =>
  previous ?? average ?? overall;

/** Hours are running totals, so an open task pulls none of them down. */
const hasOpenTasks = (bucket: Bucket, stats: PeriodStats) =>
  stats.bucketUnit !== "hour" && isUnfinished(bucket, stats);

const isLastRunning = ({ bucketUnit }: PeriodStats) =>
  bucketUnit === "week" || bucketUnit === "month";

export const canStillRise = (bucket: Bucket, stats: PeriodStats): boolean =>
  hasOpenTasks(bucket, stats) || (bucket === stats.series.at(-1) && isLastRunning(stats));

function ownLine(stats: PeriodStats, of: "completionRate" | "points") {
  const { series } = stats;
  return {
    values: series.map((bucket) => bucket[of]),
    finished: series.map((bucket) => (hasOpenTasks(bucket, stats) ? null : bucket[of])),
    unfinished: series.map((bucket) => (hasOpenTasks(bucket, stats) ? bucket[of] : null)),
    isLastRunning: isLastRunning(stats),
  };
}

function previousLine(stats: PeriodStats, of: "completionRate" | "points") {
  const { period, previous, series, to, today } = stats;
  if (period === "all" || !previous || !hasFigure(previous, of)) return null;
  // The month before may be the longer one.
  const values = previous.series.slice(0, series.length).map((bucket) => bucket[of]);
  const name = t(`performance.chart.${to < today ? "before" : "previous"}.${period}`);
  return { name, values, stroke: STROKES.previous };
}

export function ratePlot(stats: PeriodStats): Plot {
  const moving = movingAverage(stats.series, stats.bucketUnit, stats.openDates);
  // A single value makes no line for the legend to name.
  const average = moving && moving.rates.filter((each) => each !== null).length > 1 ? moving : null;
  const rate = stats.completionRate;
  const overallName = t("performance.chart.overall", { rate: percent(rate) });
  return {
    title: t("performance.rate"),
    ...ownLine(stats, "completionRate"),
    top: 1,
    format: percent,
    formatTick: percent,
    previous: previousLine(stats, "completionRate"),
    average: average && {
      name: t(`performance.chart.average.${average.unit}`, { count: average.length }),
      values: average.rates,
      stroke: STROKES.average,
    },
    overall:
      rate === null
        ? null
        : { name: overallName, values: stats.series.map(() => rate), stroke: STROKES.overall },
  };
}

/** The next round number whose half is round too. */
function roundTop(highest: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(highest, 10)));
  const factor = [1, 2, 3, 4, 6, 8].find((each) => each * magnitude >= highest) ?? 10;
  return factor * magnitude;
}

export function pointsPlot(stats: PeriodStats): Plot {
  const buckets = [...stats.series, ...(stats.previous?.series ?? [])];
  const top = roundTop(Math.max(...buckets.map((bucket) => bucket.points)));
  return {
    title: t("performance.points"),
    ...ownLine(stats, "points"),
    top,
    format: (points) => t("common.points", { count: points ?? 0 }),
    formatTick: (points) =>
      top >= 10_000 && points > 0
        ? t("performance.chart.thousands", { count: points / 1000 })
        : figure(points),
    previous: previousLine(stats, "points"),
    average: null,
    overall: null,
  };
}
