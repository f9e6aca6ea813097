import { addDays, type DateRange, type LocalDate, weekStartOf } from "./calendar";
import { type DayTally, poolDays } from "./day";
import { type Rate, wholePercent } from "./rate";
import { type Bucket, datedSeries, daysWithin } from "./series";
import { type PeriodStats, weekdaysOf } from "./stats";

export type Trend =
  | { kind: "up" | "down"; weeks: number; from: Rate; to: Rate }
  | { kind: "perfect"; weeks: number }
  | { kind: "lowWeekday"; weekday: number; rate: Rate; weeks: number };

const FEWEST_TASKS_A_WEEK = 5;
const FEWEST_WEEKS_RUNNING = 3;
const FEWEST_DAYS_A_WEEKDAY = 4;
const FEWEST_WEEKDAYS = 3;
const SMALLEST_WEEKDAY_GAP = 5;

/** All days, oldest first, and those of them that still have an open task. */
export type Evidence = { days: readonly DayTally[]; openDates: ReadonlySet<LocalDate> };

/** The days with nothing open. A verdict goes by no other, since an open task may yet be done. */
export const closedDays = ({ days, openDates }: Evidence, range: DateRange): DayTally[] =>
  daysWithin(days, range).filter((day) => !openDates.has(day.date));

type Counts = Pick<Bucket, "completed" | "counted">;
const percentOf = ({ completed, counted }: Counts) => wholePercent(completed / counted);

/** How many items pass before the first that does not. */
function countWhile<Item>(items: readonly Item[], passes: (item: Item, index: number) => boolean) {
  const end = items.findIndex((item, index) => !passes(item, index));
  return end === -1 ? items.length : end;
}

/** Last week and those straight before it, newest first, back to one that is thin or still open. */
function finishedWeeks({ days, openDates }: Evidence, monday: LocalDate): Bucket[] {
  const range = { from: weekStartOf(days[0]?.date ?? monday), to: addDays(monday, -1) };
  const weeks = datedSeries(daysWithin(days, range), range, "week").reverse();
  const openWeeks = new Set([...openDates].map(weekStartOf));
  return weeks.slice(
    0,
    countWhile(weeks, (week) => week.counted >= FEWEST_TASKS_A_WEEK && !openWeeks.has(week.from)),
  );
}

/** A run of finished weeks. The running week never adds to one, but its past days can end it. */
function weeklyRun(evidence: Evidence, today: LocalDate): Trend | null {
  const monday = weekStartOf(today);
  const weeks = finishedWeeks(evidence, monday);
  const [last] = weeks;
  if (!last) return null;
  const since = poolDays(closedDays(evidence, { from: monday, to: addDays(today, -1) }), today);

  const perfect = countWhile(weeks, (week) => week.completed === week.counted);
  if (perfect >= FEWEST_WEEKS_RUNNING && since.completed === since.counted) {
    return { kind: "perfect", weeks: perfect };
  }

  const stepFrom = (before: Counts | undefined, after: Counts) =>
    before ? Math.sign(percentOf(after) - percentOf(before)) : 0;
  const direction = stepFrom(weeks[1], last);
  const length = countWhile(weeks, (week, at) => stepFrom(weeks[at + 1], week) === direction);
  const hasTurned = since.counted >= FEWEST_TASKS_A_WEEK && stepFrom(last, since) === -direction;
  if (direction === 0 || length < FEWEST_WEEKS_RUNNING || hasTurned) return null;
  return {
    kind: direction > 0 ? "up" : "down",
    weeks: length,
    from: weeks[length]?.completionRate ?? null,
    to: last.completionRate,
  };
}

/** The one weekday that is clearly below all others, given enough days to compare. */
function lowWeekday(days: readonly DayTally[]): Trend | null {
  const { weekdayPattern, weekdayCounts } = weekdaysOf(days);
  const worked = weekdayPattern.flatMap((rate, index) =>
    rate === null ? [] : { weekday: index + 1, rate, weeks: weekdayCounts[index] ?? 0 },
  );
  const wellKnown = worked.filter(({ weeks }) => weeks >= FEWEST_DAYS_A_WEEKDAY);
  const [lowest, next] = worked.sort((a, b) => a.rate - b.rate);
  if (!lowest || !next || wellKnown.length < FEWEST_WEEKDAYS) return null;
  const gap = wholePercent(next.rate) - wholePercent(lowest.rate);
  const isClear = wellKnown.includes(lowest) && gap >= SMALLEST_WEEKDAY_GAP;
  return isClear ? { kind: "lowWeekday", ...lowest } : null;
}

/** The one thing worth saying about a period, if anything. A run of weeks is of the present. */
export function trendOf(evidence: Evidence, stats: PeriodStats): Trend | null {
  if (stats.period === "today") return null;
  const run = stats.to === stats.today ? weeklyRun(evidence, stats.today) : null;
  return run ?? lowWeekday(closedDays(evidence, stats));
}
