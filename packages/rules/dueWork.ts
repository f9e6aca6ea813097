import {
  addDays,
  compareText,
  DAY_MINUTES,
  daysBetween,
  HOUR_MS,
  instantAt,
  type LocalDate,
  minutesOf,
  timeAt,
} from "./calendar";
import type { Present } from "./deadline";
import { type DayHours, isOvernight, type ShiftHours, shiftSpan, shiftsOf } from "./shift";
import { isBeforeItsStart, type StartFacts, type StateFacts, startDateOf, taskState } from "./task";

export type TimedTask = StateFacts & StartFacts;
export type ShiftOnDate = DayHours & { date: LocalDate };
export type WorkDay<Task = TimedTask> = ShiftOnDate & { away?: boolean; tasks: readonly Task[] };

/** The overnight shift that is being worked, if one is. A shift begun today ends last night's. */
export function runningNight(days: readonly ShiftOnDate[], { now, zone, today }: Present) {
  for (const date of [today, addDays(today, -1)]) {
    const day = days.find((each) => each.date === date);
    const begun = (day ? shiftsOf(day) : []).filter(
      (each) => shiftSpan(date, each, zone).startsAt <= now,
    );
    const shift = begun.pop();
    if (!shift) continue;
    return isOvernight(shift) && now < shiftSpan(date, shift, zone).endsAt
      ? { date, ...shift }
      : null;
  }
  return null;
}

/** Every open task, whatever its date, in the order in which they start. */
export const openTasks = <Task extends TimedTask>(
  days: readonly WorkDay<Task>[],
  present: Present,
): Task[] =>
  days
    .flatMap((day) => day.tasks.filter((task) => taskState(task, present) === "open"))
    .sort((a, b) => compareText(startDateOf(a), startDateOf(b)) || compareText(a.start, b.start));

/** The open tasks of the shift that is being worked. One that runs past noon is not the next night's. */
export function stillToDo<Task extends TimedTask>(
  days: readonly WorkDay<Task>[],
  present: Present,
): Task[] {
  const night = runningNight(days, present);
  return openTasks(days, present).filter(
    (task) => !(night && task.overnight && task.date > night.date),
  );
}

/** Of the tasks that are still to do, the first that she can get on with. */
export const nextTask = <Task extends TimedTask & { flag?: object | null }>(
  toDo: readonly Task[],
  now: number,
  zone: string,
): Task | undefined => toDo.find((task) => !task.flag && !isBeforeItsStart(task, now, zone));

export type TaskWithEnd = TimedTask & { durationMin: number };

/** Minutes on the company's clock until a task should be over. Zero or less once it should be. */
export function minutesUntilEnd(task: TaskWithEnd, present: Present): number {
  const daysSince = daysBetween(startDateOf(task), present.today);
  const minutesNow = daysSince * DAY_MINUTES + minutesOf(timeAt(present.now, present.zone));
  return minutesOf(task.start) + task.durationMin - minutesNow;
}

/** An open task whose start plus duration has passed, by the company's clock. */
export const isLate = (task: TaskWithEnd, present: Present): boolean =>
  taskState(task, present) === "open" && minutesUntilEnd(task, present) <= 0;

const EARLY_FROM_HOURS = 2;

/** How many hours before its shift a task is being completed, or null if that is not worth saying. */
export function hoursBeforeShift(
  task: Pick<TimedTask, "date" | "start" | "overnight">,
  shiftOnItsDate: ShiftHours | null,
  { now, zone }: Present,
): number | null {
  if (!shiftOnItsDate) return null;
  const { startsAt } = shiftSpan(task.date, shiftOnItsDate, zone);
  // An ordinary task at 03:00 is no part of the shift that begins that evening.
  const isOfShift = task.overnight || instantAt(task.date, task.start, zone) >= startsAt;
  const hours = (startsAt - now) / HOUR_MS;
  return isOfShift && hours >= EARLY_FROM_HOURS ? Math.round(hours) : null;
}
