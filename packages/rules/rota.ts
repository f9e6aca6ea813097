import { addDays, type LocalDate } from "./calendar";
import { isOvernight, type ShiftHours, shiftOn } from "./shift";

export type WeekdayShift = ShiftHours & { weekday: number };

/** Weekly shifts that hold from a date until the next pattern begins. */
export type ShiftPattern = { from: LocalDate; shifts: WeekdayShift[] };

/** What a member does on a date. Someone who is away has no shift. */
export type Duty = { shift: ShiftHours | null; away: boolean };

/** A date that differs from the pattern: other hours, off, or away. */
export type RotaOverride = Duty & { date: LocalDate };

/** One member's patterns, oldest first, and overrides. It may cover only the dates that were read. */
export type Rota = { patterns: ShiftPattern[]; overrides: RotaOverride[] };

export const patternOn = (date: LocalDate, patterns: readonly ShiftPattern[]): WeekdayShift[] =>
  patterns.filter((pattern) => pattern.from <= date).pop()?.shifts ?? [];

/** The shift that the pattern gives a date, whatever overrides it. */
export const usualShiftOn = (date: LocalDate, rota: Rota): ShiftHours | null =>
  shiftOn(date, patternOn(date, rota.patterns));

export const overrideOn = (date: LocalDate, rota: Rota): RotaOverride | undefined =>
  rota.overrides.find((override) => override.date === date);

export function rotaOn(date: LocalDate, rota: Rota): Duty {
  const override = overrideOn(date, rota);
  return override
    ? { shift: override.shift, away: override.away }
    : { shift: usualShiftOn(date, rota), away: false };
}

/** Someone who has never been given a shift is available unless away, so a rota is optional. */
export function isAvailable(
  date: LocalDate,
  member: { active: boolean; hasHadShift: boolean; rota: Rota },
): boolean {
  const { shift, away } = rotaOn(date, member.rota);
  return member.active && !away && (shift !== null || !member.hasHadShift);
}

export const isSameShift = (a: ShiftHours | null, b: ShiftHours | null): boolean =>
  a?.start === b?.start && a?.end === b?.end;

export const isSameDuty = (a: Duty, b: Duty): boolean =>
  a.away === b.away && isSameShift(a.shift, b.shift);

/** Whether one day's shift is still running when the next day's begins. */
export const runsInto = (shift: ShiftHours | null, next: ShiftHours | null): boolean =>
  shift !== null && next !== null && isOvernight(shift) && shift.end > next.start;

/** The first of two days in a row, one of them `date`, whose shifts overlap. */
export function overlapAround(date: LocalDate, rota: Rota): LocalDate | undefined {
  const shiftOf = (day: LocalDate) => rotaOn(day, rota).shift;
  return [addDays(date, -1), date].find((day) => runsInto(shiftOf(day), shiftOf(addDays(day, 1))));
}
