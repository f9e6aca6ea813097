import {
  addDays,
  daysBetween,
  earlierOf,
  instantAt,
  type LocalDate,
  type LocalTime,
  laterOf,
  MINUTE_MS,
  monthEndOf,
  weekdayOf,
  weekStartOf,
} from "./calendar";
import { startDateOf } from "./task";

/** A routine's tasks exist from today through this many days ahead. */
export const ROUTINE_DAYS_AHEAD = 14;

export const ROUTINE_MODES = ["first", "each", "anyone"] as const;
/** Which of the available people on its list does a task: the first, each one, or whoever gets to it. */
export type RoutineMode = (typeof ROUTINE_MODES)[number];

export type Repeat = { weekdays: number[]; everyWeeks?: number } | { monthDay: number };

export type RoutineCalendar = { repeat: Repeat; from: LocalDate; until?: LocalDate | null };

export function isRoutineDate({ repeat, from, until }: RoutineCalendar, date: LocalDate): boolean {
  if (date < from || (until && date > until)) return false;
  if ("monthDay" in repeat) {
    const dayOfMonth = date.slice(0, 8) + String(repeat.monthDay).padStart(2, "0");
    return date === earlierOf(dayOfMonth, monthEndOf(date));
  }
  // Counted in days, not by week numbers, which a year with 53 weeks would put out of step.
  const weeksSinceFirst = Math.floor(daysBetween(weekStartOf(from), date) / 7);
  return (
    repeat.weekdays.includes(weekdayOf(date)) && weeksSinceFirst % (repeat.everyWeeks ?? 1) === 0
  );
}

/** A routine's first `count` dates on or after `earliest`, or fewer if it ends. */
export function nextRoutineDates(
  calendar: RoutineCalendar,
  earliest: LocalDate,
  count: number,
): LocalDate[] {
  const { repeat, from, until } = calendar;
  if ("weekdays" in repeat && repeat.weekdays.length === 0) return [];

  const dates: LocalDate[] = [];
  let date = laterOf(earliest, from);
  while (dates.length < count && !(until && date > until)) {
    if (isRoutineDate(calendar, date)) dates.push(date);
    date = addDays(date, 1);
  }
  return dates;
}

type Timed = { date: LocalDate; start: LocalTime; overnight: boolean; durationMin: number };

/** Whether a task should have been over at a moment. A routine begun then does not make it. */
export const shouldHaveEnded = (task: Timed, moment: number, zone: string): boolean =>
  instantAt(startDateOf(task), task.start, zone) + task.durationMin * MINUTE_MS <= moment;
