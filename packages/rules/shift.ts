import {
  addDays,
  compareText,
  instantAt,
  type LocalDate,
  type LocalTime,
  weekdayOf,
} from "./calendar";

export type ShiftHours = { start: LocalTime; end: LocalTime };

export const MOST_SHIFTS_A_DAY = 3;

/** A day's hours. `shift` runs from the first start to the last end; 1.1.0 cached only that. */
export type DayHours = { shift: ShiftHours | null; shifts?: ShiftHours[] };

export const shiftsOf = ({ shift, shifts }: DayHours): ShiftHours[] =>
  shifts ?? (shift ? [shift] : []);

export const earliestFirst = (shifts: readonly ShiftHours[]): ShiftHours[] =>
  shifts.map(({ start, end }) => ({ start, end })).sort((a, b) => compareText(a.start, b.start));

export function toDayHours(inAnyOrder: readonly ShiftHours[]): Required<DayHours> {
  const shifts = earliestFirst(inAnyOrder);
  const [first, last] = [shifts[0], shifts.at(-1)];
  return { shift: first && last ? { start: first.start, end: last.end } : null, shifts };
}

/** The shifts that begin on a date, by a member's weekly pattern. */
export function shiftsOn(
  date: LocalDate,
  pattern: readonly (ShiftHours & { weekday: number })[],
): ShiftHours[] {
  const weekday = weekdayOf(date);
  return earliestFirst(pattern.filter((weekly) => weekly.weekday === weekday));
}

/** The same as one stretch, from the first start to the last end. */
export const shiftOn = (...dateAndPattern: Parameters<typeof shiftsOn>): ShiftHours | null =>
  toDayHours(shiftsOn(...dateAndPattern)).shift;

/** A shift whose end is not after its start ends the next day. */
export const isOvernight = (shift: ShiftHours): boolean => shift.end <= shift.start;

/** The real instants of the shift that begins on `date`, so a clock change alters its length. */
export const shiftSpan = (date: LocalDate, shift: ShiftHours, zone: string) => ({
  startsAt: instantAt(date, shift.start, zone),
  endsAt: instantAt(isOvernight(shift) ? addDays(date, 1) : date, shift.end, zone),
});

/** Whether the last of a date's shifts is over. A day without shifts has none that could be. */
export function areShiftsOver(
  date: LocalDate,
  { shift }: DayHours,
  { now, zone }: { now: number; zone: string },
): boolean {
  return shift !== null && now >= shiftSpan(date, shift, zone).endsAt;
}

export type ShiftsFault = "tooMany" | "overlap" | "tooLong";

/** Why some shifts cannot be one day's, if they cannot. They may touch. */
export function faultOfShifts(inAnyOrder: readonly ShiftHours[]): ShiftsFault | undefined {
  if (inAnyOrder.length > MOST_SHIFTS_A_DAY) return "tooMany";
  const { shift: whole, shifts } = toDayHours(inAnyOrder);
  const overlaps = shifts.some((shift, place) => {
    const next = shifts[place + 1];
    return next !== undefined && (isOvernight(shift) || shift.end > next.start);
  });
  if (overlaps) return "overlap";
  return whole && shifts.some(isOvernight) && whole.end > whole.start ? "tooLong" : undefined;
}
