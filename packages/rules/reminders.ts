import { instantAt, type LocalDate, type LocalTime, MINUTE_MS } from "./calendar";
import { presentAt } from "./deadline";
import { stillToDo, type TimedTask, type WorkDay } from "./dueWork";
import { shiftOfTask } from "./rota";
import { type SharedFacts, withoutShared } from "./sharedList";
import { type ShiftHours, shiftSpan, shiftsOf } from "./shift";
import { canBeCompleted, isBeforeItsStart, taskState } from "./task";

/** iOS keeps this many scheduled notifications and silently drops the rest. */
export const MOST_REMINDERS = 64;
/** On Sunday. */
export const WEEKLY_SUMMARY_TIME: LocalTime = "18:00";
const BEFORE_SHIFT_END_MS = 30 * MINUTE_MS;

export type ReminderKind = "morning" | "midShift" | "endShift";
type ReminderPrefs = Record<ReminderKind, boolean> & { morningTime: LocalTime };

export type Reminder = {
  kind: ReminderKind;
  /** The day that it is for, or on which its shift begins. */
  date: LocalDate;
  /** Epoch milliseconds on the server's clock. */
  at: number;
  /** In the morning all of the day's, and otherwise the one that it falls in. */
  shifts: ShiftHours[];
  /** The tasks that will be left to do then, reopened ones too, and the dates that they are of. */
  open: number;
  openDates: LocalDate[];
  /** The tasks of its own date whose deadline will have passed during the shift. */
  missed: number;
};

type RemindedTask = TimedTask & SharedFacts & { flag?: object | null };

type ReminderInput = {
  /** With unsent completions laid over: yesterday on, and earlier days with a reopened task. */
  days: readonly WorkDay<RemindedTask>[];
  prefs: ReminderPrefs;
  now: number;
  zone: string;
};

function isForLaterShift(task: TimedTask, day: WorkDay, shift: ShiftHours): boolean {
  const own = task.date === day.date ? shiftOfTask(task, shiftsOf(day)) : null;
  return own !== null && own.start > shift.start;
}

/** Every reminder that is still to come, soonest first. None counts a flagged or shared task. */
export function planReminders({ prefs, now, zone, ...input }: ReminderInput): Reminder[] {
  const days = input.days.map((day) => ({
    ...day,
    tasks: withoutShared(day.tasks).filter((task) => !task.flag),
  }));
  const tasks = days.flatMap((day) => day.tasks);

  function reminder(kind: ReminderKind, day: WorkDay, at: number, shift?: ShiftHours): Reminder {
    const then = presentAt(at, zone);
    // The morning's is about the whole day, and so also about what must wait until later in it.
    const open = shift
      ? stillToDo(days, then).filter(
          (task) => !isForLaterShift(task, day, shift) && !isBeforeItsStart(task, at, zone),
        )
      : tasks.filter((task) => canBeCompleted(task, then));
    return {
      kind,
      date: day.date,
      at,
      shifts: shift ? [shift] : shiftsOf(day),
      open: open.length,
      openDates: [...new Set(open.map((task) => task.date))],
      missed: day.tasks.filter((task) => taskState(task, then) === "missed").length,
    };
  }

  function inTheMorning(day: WorkDay): Reminder[] {
    const morning = reminder("morning", day, instantAt(day.date, prefs.morningTime, zone));
    return day.shift || day.tasks.length > 0 || morning.open > 0 ? [morning] : [];
  }

  function duringShift(day: WorkDay, shift: ShiftHours): Reminder[] {
    const { startsAt, endsAt } = shiftSpan(day.date, shift, zone);
    return [
      reminder("midShift", day, (startsAt + endsAt) / 2, shift),
      reminder("endShift", day, endsAt - BEFORE_SHIFT_END_MS, shift),
    ].filter(({ open, missed }) => open + missed > 0);
  }

  return days
    .filter((day) => !day.away)
    .flatMap((day) => [
      ...inTheMorning(day),
      ...shiftsOf(day).flatMap((shift) => duringShift(day, shift)),
    ])
    .filter(({ kind, at }) => prefs[kind] && at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_REMINDERS);
}
