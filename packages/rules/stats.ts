import { compareText, type DateRange, dateAt, type LocalDate, weekdayOf } from "./calendar";
import { type DayTally, type Figures, poolDays } from "./day";
import type { History } from "./history";
import { type BucketUnit, bucketUnitOf, type Period, periodRange, previousRange } from "./period";
import type { Rate } from "./rate";
import { type Bucket, daysWithin, seriesOf } from "./series";
import { sumBy } from "./sum";

type TypeLabel = { id: string; name: string; color: string };
type TypeFigures = Omit<TypeLabel, "id"> & { typeId: string; completed: number; counted: number };

export type PeriodStats = DateRange &
  Figures & {
    period: Period;
    /** `completed + missed + open` is `counted`. */
    missed: number;
    open: number;
    previous: (DateRange & Figures & { series: Bucket[] }) | null;
    /** Points: relative to before. Rate: the difference. */
    change: { points: number | null; completionRate: number | null };
    bucketUnit: BucketUnit;
    series: Bucket[];
    byType: TypeFigures[];
    bestDays: { date: LocalDate; points: number }[];
    /** Monday first: the mean of each weekday's daily rates, and how many days are behind it. */
    weekdayPattern: Rate[];
    weekdayCounts: number[];
  };

const BEST_DAYS_SHOWN = 3;

function bestDaysOf(days: readonly DayTally[]): PeriodStats["bestDays"] {
  return days
    .map((day) => ({ date: day.date, points: day.taskPoints + day.bonusPoints }))
    .filter((day) => day.points > 0)
    .sort((a, b) => b.points - a.points || compareText(b.date, a.date))
    .slice(0, BEST_DAYS_SHOWN);
}

export function weekdaysOf(days: readonly DayTally[]) {
  const rates = Array.from({ length: 7 }, (): number[] => []);
  for (const day of days) rates[weekdayOf(day.date) - 1]?.push(day.completed / day.tasks);
  return {
    weekdayPattern: rates.map((daily) =>
      daily.length === 0 ? null : sumBy(daily, (rate) => rate) / daily.length,
    ),
    weekdayCounts: rates.map((daily) => daily.length),
  };
}

function typesOf(history: History, labels: readonly TypeLabel[], period: Period, range: DateRange) {
  const rows = history.types.filter(({ date }) =>
    date === null ? period === "all" : date >= range.from && date <= range.to,
  );
  return labels
    .map(({ id, name, color }): TypeFigures => {
      const ofType = rows.filter((row) => row.typeId === id);
      const completed = sumBy(ofType, (row) => row.completed);
      return { typeId: id, name, color, completed, counted: sumBy(ofType, (row) => row.tasks) };
    })
    .filter((type) => type.counted > 0)
    .sort(
      (a, b) =>
        b.counted - a.counted || compareText(a.name, b.name) || compareText(a.typeId, b.typeId),
    );
}

/** Today's uncompleted tasks, and earlier ones that are open again. */
function countOpen(history: History, { from, to: today }: DateRange): number {
  const todays = history.days.find((day) => day.date === today);
  const reopened = history.reopened.filter(
    (row) => row.date >= from && row.date < today && row.dueThrough >= today,
  );
  return (todays ? todays.tasks - todays.completed : 0) + sumBy(reopened, (row) => row.tasks);
}

function changeFrom(previous: Figures | null, current: Figures): PeriodStats["change"] {
  const rateBefore = previous?.completionRate ?? null;
  return {
    points: previous?.points ? (current.points - previous.points) / previous.points : null,
    completionRate:
      rateBefore === null || current.completionRate === null
        ? null
        : current.completionRate - rateBefore,
  };
}

export type StatsInput = {
  period: Period;
  /** Must reach back to the start of the previous period. */
  history: History;
  taskTypes: readonly TypeLabel[];
  now: number;
  zone: string;
};

/** Every figure on Performance, on the server and on the phone. */
export function computeStats({ period, history, taskTypes, now, zone }: StatsInput): PeriodStats {
  const today = dateAt(now, zone);
  const range = periodRange(period, today, history.days.find((day) => day.date <= today)?.date);
  const bucketUnit = bucketUnitOf(period, range);
  const measure = (measured: DateRange) => ({
    ...measured,
    ...poolDays(daysWithin(history.days, measured), today),
    series: seriesOf(history, measured, bucketUnit, now, zone),
  });

  const current = measure(range);
  const before = previousRange(period, today);
  const previous = before && measure(before);
  const days = daysWithin(history.days, range);
  const open = countOpen(history, range);

  return {
    period,
    ...current,
    missed: current.counted - current.completed - open,
    open,
    previous,
    change: changeFrom(previous, current),
    bucketUnit,
    byType: typesOf(history, taskTypes, period, range),
    bestDays: bestDaysOf(days),
    ...weekdaysOf(days),
  };
}
