import {
  addDays,
  compareText,
  type DateRange,
  type LocalDate,
  type LocalTime,
  weekdayOf,
} from "./calendar";
import { type DayTally, type Figures, hasWork, pointsOf, poolDays } from "./day";
import { isBeforeNoon, type Present, presentAt } from "./deadline";
import { countedHistory, type History, type OpenTally, openTallies } from "./history";
import { historyAsFarAlong } from "./likeWithLike";
import { countInTime, isOnTrack, willCatchUp } from "./onTrack";
import {
  type BucketUnit,
  bucketUnitOf,
  comparedRange,
  lastDayOf,
  type Period,
  periodRange,
} from "./period";
import type { Rate } from "./rate";
import { type Bucket, datedSeries, daysWithin, hourlySeries } from "./series";
import { sumBy } from "./sum";

type TypeLabel<TypeId> = { id: TypeId; name: string; color: string };

/** `completed + missed + open` is `counted`. */
type Outcomes = { completed: number; missed: number; open: number; counted: number };
type TypeFigures<TypeId> = Outcomes & { typeId: TypeId; name: string; color: string };

type PreviousFigures = DateRange &
  Figures & {
    series: Bucket[];
    /** The time of day up to which its last day was counted, unless that counts whole. */
    asOf: LocalTime | null;
  };

export type PeriodStats<TypeId = string> = DateRange &
  Figures &
  Outcomes & {
    period: Period;
    /** Later than `to` for a week or month that has ended, and for last night. */
    today: LocalDate;
    /** Last night's date, while Today shows that night. */
    night: LocalDate | null;
    /** The rate is down only because of open tasks that are not late yet. */
    onTrack: boolean;
    /** The period's dates with an open task, oldest first. */
    openDates: LocalDate[];
    previous: PreviousFigures | null;
    /** Points: relative to before. Rate: the difference. */
    change: { points: number | null; completionRate: number | null };
    bucketUnit: BucketUnit;
    series: Bucket[];
    byType: TypeFigures<TypeId>[];
    bestDays: { date: LocalDate; points: number }[];
    /** Monday first: the mean of each weekday's daily rates, and how many days are behind it. */
    weekdayPattern: Rate[];
    weekdayCounts: number[];
  };

const BEST_DAYS_SHOWN = 3;

function bestDaysOf(days: readonly DayTally[]): PeriodStats["bestDays"] {
  return days
    .map((day) => ({ date: day.date, points: pointsOf(day) }))
    .filter((day) => day.points > 0)
    .sort((a, b) => b.points - a.points || compareText(b.date, a.date))
    .slice(0, BEST_DAYS_SHOWN);
}

export function weekdaysOf(days: readonly DayTally[]) {
  const rates = Array.from({ length: 7 }, (): number[] => []);
  for (const { date, completed, tasks } of days) {
    if (tasks > 0) rates[weekdayOf(date) - 1]?.push(completed / tasks);
  }
  return {
    weekdayPattern: rates.map((daily) =>
      daily.length === 0 ? null : sumBy(daily, (rate) => rate) / daily.length,
    ),
    weekdayCounts: rates.map((daily) => daily.length),
  };
}

function outcomesOf(
  { completed, counted }: Pick<Figures, "completed" | "counted">,
  openRows: OpenTally[],
): Outcomes {
  const open = sumBy(openRows, (row) => row.tasks);
  return { completed, counted, open, missed: counted - completed - open };
}

function typesOf<TypeId extends string>(
  { history, taskTypes, period }: StatsInput<TypeId>,
  range: DateRange,
  open: OpenTally[],
) {
  const rows = history.types.filter(({ date }) =>
    date === null ? period === "all" : date >= range.from && date <= range.to,
  );
  return taskTypes
    .map(({ id, name, color }): TypeFigures<TypeId> => {
      const isOfType = (row: { typeId?: string }) => row.typeId === id;
      const completed = sumBy(rows.filter(isOfType), (row) => row.completed);
      const counted = sumBy(rows.filter(isOfType), (row) => row.tasks);
      const outcomes = outcomesOf({ completed, counted }, open.filter(isOfType));
      return { typeId: id, name, color, ...outcomes };
    })
    .filter((type) => type.counted > 0)
    .sort(
      (a, b) =>
        b.counted - a.counted || compareText(a.name, b.name) || compareText(a.typeId, b.typeId),
    );
}

function changeFrom(previous: Figures | null, current: Figures): PeriodStats["change"] {
  if (!previous || !hasWork(current)) return { points: null, completionRate: null };
  const [from, to] = [previous.completionRate, current.completionRate];
  return {
    points: previous.points > 0 ? (current.points - previous.points) / previous.points : null,
    completionRate: from === null || to === null ? null : to - from,
  };
}

export type StatsInput<TypeId = string> = {
  period: Period;
  /** Any date of an earlier week or month, for that one and not the present one. */
  date?: LocalDate;
  /** Must reach back to the start of the previous period. */
  history: History<TypeId>;
  taskTypes: readonly TypeLabel<TypeId>[];
  now: number;
  zone: string;
};

/** Until noon, Today is last night for someone who worked it and has nothing else counted today. */
function nightShownAsToday({ days, nightTasks }: History, present: Present): LocalDate | null {
  const hasTasksToday = days.some((day) => day.date === present.today && day.tasks > 0);
  if (!isBeforeNoon(present) || hasTasksToday) return null;
  const yesterday = addDays(present.today, -1);
  return nightTasks.some((task) => task.date === yesterday) ? yesterday : null;
}

/** Every figure on Performance, on the server and on the phone. */
export function computeStats<TypeId extends string>(
  input: StatsInput<TypeId>,
): PeriodStats<TypeId> {
  const { period, now, zone } = input;
  const present = presentAt(now, zone);
  const { today } = present;
  const history = countedHistory(input.history, present);
  const night = period === "today" ? nightShownAsToday(history, present) : null;
  const lastDay = night ?? lastDayOf(period, today, input.date);
  const range = periodRange(period, lastDay, history.days.find((day) => day.date <= today)?.date);
  const bucketUnit = bucketUnitOf(period, range);
  const measure = (source: History, measured: DateRange) => {
    const days = daysWithin(source.days, measured);
    const series =
      bucketUnit === "hour"
        ? hourlySeries(source, measured.from, night !== null, present)
        : datedSeries(days, measured, bucketUnit);
    return { ...measured, ...poolDays(days, today), series };
  };

  const current = measure(history, range);
  const before = comparedRange(period, lastDay, today);
  const compared = historyAsFarAlong(input.history, period, range, present);
  const previous = before && { ...measure(compared.history, before), asOf: compared.asOf };
  const days = daysWithin(history.days, range);
  const open = daysWithin(openTallies(history, present), range);
  const outcomes = outcomesOf(current, open);
  const inTime = countInTime(daysWithin(history.unfinished, range), present);
  const previousRates = {
    soFar: previous?.completionRate ?? null,
    inTheEnd: before && poolDays(daysWithin(history.days, before), today).completionRate,
  };

  return {
    period,
    today,
    night,
    ...current,
    ...outcomes,
    onTrack: isOnTrack(outcomes, inTime) || willCatchUp(outcomes, inTime, previousRates),
    openDates: [...new Set(open.map((row) => row.date))].sort(),
    previous,
    change: changeFrom(previous, current),
    bucketUnit,
    byType: typesOf({ ...input, history }, range, open),
    bestDays: bestDaysOf(days),
    ...weekdaysOf(days),
  };
}
