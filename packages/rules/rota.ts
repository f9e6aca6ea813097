import { addDays, DAY_MINUTES, type LocalDate, type LocalTime, minutesOf } from "./calendar";
import type { Present } from "./deadline";
import {
  areShiftsOver,
  type DayHours,
  isOvernight,
  type ShiftHours,
  shiftsOf,
  shiftsOn,
  toDayHours,
} from "./shift";
import { startMinuteOf } from "./task";

export type WeekdayShift = ShiftHours & { weekday: number };

/** Weekly shifts that hold from a date until the next pattern begins. */
export type ShiftPattern = { from: LocalDate; shifts: WeekdayShift[] };

/** What a member does on a date. Someone who is away has no shift. */
export type Duty = DayHours & { away: boolean };

/**
 * How a date differs from the pattern. `shifts` is empty for a day off, and null where the pattern's
 * hold. An absence lies over the hours, so that taking it back restores them.
 */
export type DayOverride = { shifts: ShiftHours[] | null; away: boolean };
export type RotaOverride = DayOverride & { date: LocalDate };

/** One member's patterns, oldest first, and overrides. They may cover only the dates that were read. */
export type Rota = {
  patterns: ShiftPattern[];
  overrides: RotaOverride[];
  /** Of all dates, the first with a single shift or on which weekly shifts hold. */
  firstShiftOn: LocalDate | null;
};

/** As much of a rota as gives a date's hours. */
export type RotaHours = Pick<Rota, "patterns" | "overrides">;

type Worker = { active: boolean; rota: Rota };
type Start = { start: LocalTime; overnight: boolean };

export const patternOn = (date: LocalDate, patterns: readonly ShiftPattern[]): WeekdayShift[] =>
  patterns.filter((pattern) => pattern.from <= date).pop()?.shifts ?? [];

/** The shifts that the pattern gives a date, whatever overrides it. */
export const usualShiftsOn = (date: LocalDate, rota: RotaHours): ShiftHours[] =>
  shiftsOn(date, patternOn(date, rota.patterns));

export const overrideOn = (date: LocalDate, rota: RotaHours): RotaOverride | undefined =>
  rota.overrides.find((override) => override.date === date);

/** The shifts that she has on a date, or would have if she were not away. */
export const plannedShiftsOn = (date: LocalDate, rota: RotaHours): ShiftHours[] =>
  overrideOn(date, rota)?.shifts ?? usualShiftsOn(date, rota);

export function rotaOn(date: LocalDate, rota: RotaHours): Required<Duty> {
  const away = overrideOn(date, rota)?.away ?? false;
  const { shift, shifts } = toDayHours(away ? [] : plannedShiftsOn(date, rota));
  return { shift, shifts, away };
}

/** Before her first shift, a member is available unless away or off. So a rota is optional. */
export function isAvailable(date: LocalDate, { active, rota }: Worker): boolean {
  if (!active) return false;
  const isBeforeFirstShift = rota.firstShiftOn === null || date < rota.firstShiftOn;
  return rotaOn(date, rota).shift !== null || (isBeforeFirstShift && !overrideOn(date, rota));
}

/** Whether a task begins and ends within one of the shifts of its own date. */
export function isWithinShifts(
  task: Start & { durationMin: number },
  shifts: readonly ShiftHours[],
): boolean {
  const starts = startMinuteOf(task);
  return shifts.some((shift) => {
    const shiftEnds = minutesOf(shift.end) + (isOvernight(shift) ? DAY_MINUTES : 0);
    return starts >= minutesOf(shift.start) && starts + task.durationMin <= shiftEnds;
  });
}

/** Whether she is there when a task starts. Someone who works without shifts is there all day. */
export function isAtWork(task: Start & { date: LocalDate }, worker: Worker): boolean {
  if (!isAvailable(task.date, worker)) return false;
  const { shifts } = rotaOn(task.date, worker.rota);
  return shifts.length === 0 || isWithinShifts({ ...task, durationMin: 1 }, shifts);
}

/** Whether she has gone home. Between two shifts of a date she has not. */
export const hasShiftEnded = (
  date: LocalDate,
  { rota }: Pick<Worker, "rota">,
  present: Pick<Present, "now" | "zone">,
): boolean => areShiftsOver(date, rotaOn(date, rota), present);

/** Which of its date's shifts a task belongs to: the last that begins by its start, or else the first. */
export const shiftOfTask = (task: Start, shifts: readonly ShiftHours[]): ShiftHours | null =>
  shifts.filter((shift) => minutesOf(shift.start) <= startMinuteOf(task)).pop() ??
  shifts[0] ??
  null;

export const areSameShifts = (a: readonly ShiftHours[], b: readonly ShiftHours[]): boolean =>
  a.length === b.length &&
  a.every(({ start, end }, place) => start === b[place]?.start && end === b[place]?.end);

export const isSameDuty = (a: Duty, b: Duty): boolean =>
  a.away === b.away && areSameShifts(shiftsOf(a), shiftsOf(b));

/** Whether one day's shift is still running when the next day's begins. */
export const runsInto = (shift: ShiftHours | null, next: ShiftHours | null): boolean =>
  shift !== null && next !== null && isOvernight(shift) && shift.end > next.start;

/** The first of two days in a row, one of them `date`, whose shifts overlap. */
export function overlapAround(date: LocalDate, rota: Rota): LocalDate | undefined {
  const shiftOf = (day: LocalDate) => rotaOn(day, rota).shift;
  return [addDays(date, -1), date].find((day) => runsInto(shiftOf(day), shiftOf(addDays(day, 1))));
}
