import { movingAverage, type PeriodStats, type Rate } from "@shiftpoints/rules";

import { percent } from "../../../strings/format";
import { t } from "../../../strings/i18n";
import type { ColorName } from "../../../theme/theme";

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
  /** The last bucket can still rise, so the line that leads to it is dotted. */
  isLastRunning: boolean;
  previous: NamedLine | null;
  average: NamedLine | null;
  overall: { name: string; value: number; stroke: Stroke } | null;
};

export function isLastRunning({ bucketUnit, series, to, today }: PeriodStats): boolean {
  const last = series.at(-1);
  if (bucketUnit === "hour" || !last || to < today) return false;
  return bucketUnit !== "day" || last.completed < last.counted;
}

function previousLine(stats: PeriodStats, of: "completionRate" | "points") {
  const { period, previous, series, to, today } = stats;
  if (period === "all" || !previous?.counted) return null;
  // The month before may be the longer one.
  const values = previous.series.slice(0, series.length).map((bucket) => bucket[of]);
  const name = t(`performance.chart.${to < today ? "before" : "previous"}.${period}`);
  return { name, values, stroke: STROKES.previous };
}

export function ratePlot(stats: PeriodStats): Plot {
  const moving = movingAverage(stats.series, stats.bucketUnit);
  // A single value makes no line for the legend to name.
  const average = moving && moving.rates.filter((each) => each !== null).length > 1 ? moving : null;
  const rate = stats.completionRate;
  const overallName = t("performance.chart.overall", { rate: percent(rate) });
  return {
    title: t("performance.rate"),
    values: stats.series.map((bucket) => bucket.completionRate),
    top: 1,
    format: percent,
    formatTick: percent,
    isLastRunning: isLastRunning(stats),
    previous: previousLine(stats, "completionRate"),
    average: average && {
      name: t(`performance.chart.average.${average.unit}`, { count: average.length }),
      values: average.rates,
      stroke: STROKES.average,
    },
    overall: rate === null ? null : { name: overallName, value: rate, stroke: STROKES.overall },
  };
}

/** The next round number whose half is round too. */
function roundTop(highest: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(highest, 10)));
  const factor = [1, 2, 3, 4, 6, 8].find((each) => each * magnitude >= highest) ?? 10;
  return factor * magnitude;
}

export function pointsPlot(stats: PeriodStats): Plot {
  const values = stats.series.map((bucket) => bucket.points);
  const before = stats.previous?.series.map((bucket) => bucket.points) ?? [];
  const top = roundTop(Math.max(...values, ...before));
  return {
    title: t("performance.points"),
    values,
    top,
    format: (points) => t("common.points", { count: points ?? 0 }),
    formatTick: (points) =>
      top >= 10_000 && points > 0
        ? t("performance.chart.thousands", { count: points / 1000 })
        : String(points),
    isLastRunning: isLastRunning(stats),
    previous: previousLine(stats, "points"),
    average: null,
    overall: null,
  };
}
