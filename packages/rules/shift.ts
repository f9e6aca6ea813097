import { addDays, instantAt, type LocalDate, type LocalTime, weekdayOf } from "./calendar";

export type ShiftHours = { start: LocalTime; end: LocalTime };

/** The shift that begins on a date, by a member's weekly pattern. */
export function shiftOn(
  date: LocalDate,
  pattern: readonly (ShiftHours & { weekday: number })[],
): ShiftHours | null {
  const weekday = weekdayOf(date);
  const shift = pattern.find((weekly) => weekly.weekday === weekday);
  return shift ? { start: shift.start, end: shift.end } : null;
}

/** A shift whose end is not after its start ends the next day. */
export const isOvernight = (shift: ShiftHours): boolean => shift.end <= shift.start;

/** The real instants of the shift that begins on `date`, so a clock change alters its length. */
export const shiftSpan = (date: LocalDate, shift: ShiftHours, zone: string) => ({
  startsAt: instantAt(date, shift.start, zone),
  endsAt: instantAt(isOvernight(shift) ? addDays(date, 1) : date, shift.end, zone),
});
