import { instantAt, type LocalDate, type LocalTime, MINUTE_MS } from "./calendar";
import { presentAt } from "./deadline";
import { datesOfShift, type ShiftHours, shiftSpan } from "./shift";
import { type StateFacts, taskStatus } from "./task";

/** iOS keeps this many scheduled notifications and silently drops the rest. */
export const MOST_REMINDERS = 64;
const BEFORE_SHIFT_END_MS = 30 * MINUTE_MS;

export type ReminderKind = "morning" | "midShift" | "endShift";
type ReminderPrefs = Record<ReminderKind, boolean> & { morningTime: LocalTime };

type ReminderDay = {
  date: LocalDate;
  shift: ShiftHours | null;
  tasks: readonly StateFacts[];
};

export type Reminder = {
  kind: ReminderKind;
  /** The day that it is for, or on which its shift begins. */
  date: LocalDate;
  /** Epoch milliseconds on the server's clock. */
  at: number;
  shift: ShiftHours | null;
  /** The incomplete tasks as they will stand then. In a night shift some are missed at midnight. */
  open: number;
  missed: number;
};

type ReminderInput = {
  /** With unsent completions laid over, and from yesterday on, whose shift may still be running. */
  days: readonly ReminderDay[];
  prefs: ReminderPrefs;
  now: number;
  zone: string;
};

/** Every reminder that is still to come, soonest first. */
export function planReminders({ days, prefs, now, zone }: ReminderInput): Reminder[] {
  const tasksByDate = new Map(days.map((day) => [day.date, day.tasks]));

  function reminder(kind: ReminderKind, day: ReminderDay, at: number, dates: LocalDate[]) {
    const then = presentAt(at, zone);
    const statuses = dates
      .flatMap((date) => tasksByDate.get(date) ?? [])
      .map((task) => taskStatus(task, then));
    const open = statuses.filter((status) => status === "assigned").length;
    const missed = statuses.filter((status) => status === "missed").length;
    return { kind, date: day.date, at, shift: day.shift, open, missed };
  }

  function inTheMorning(day: ReminderDay): Reminder[] {
    if (!day.shift && day.tasks.length === 0) return [];
    return [reminder("morning", day, instantAt(day.date, prefs.morningTime, zone), [day.date])];
  }

  function duringShift(day: ReminderDay): Reminder[] {
    if (!day.shift) return [];
    const { startsAt, endsAt } = shiftSpan(day.date, day.shift, zone);
    const dates = datesOfShift(day.date, day.shift);
    return [
      reminder("midShift", day, (startsAt + endsAt) / 2, dates),
      reminder("endShift", day, endsAt - BEFORE_SHIFT_END_MS, dates),
    ].filter(({ open, missed }) => open + missed > 0);
  }

  return days
    .flatMap((day) => [...inTheMorning(day), ...duringShift(day)])
    .filter(({ kind, at }) => prefs[kind] && at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_REMINDERS);
}
