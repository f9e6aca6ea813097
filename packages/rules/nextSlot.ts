import { dateAt, instantAt, type LocalDate, type LocalTime, MINUTE_MS, timeAt } from "./calendar";
import { deadlineOf, NIGHT_ENDS, type Present } from "./deadline";
import type { ShiftOnDate } from "./dueWork";
import { isOvernight, type ShiftHours, shiftSpan, shiftsOf } from "./shift";

export type Slot = { date: LocalDate; start: LocalTime; overnight: boolean };

const ROUNDED_TO_MS = 5 * MINUTE_MS;

/** The next start that a person would choose: 10:05, and not 10:02. */
export const soonestStart = (now: number): number => Math.ceil(now / ROUNDED_TO_MS) * ROUNDED_TO_MS;

/** Someone who works without shifts is taken to be there now, and on later days from the morning. */
const hoursWithoutShift = (date: LocalDate, today: LocalDate): ShiftHours => ({
  start: date > today ? "09:00" : "00:00",
  end: "23:59",
});

/**
 * The first time from now on at which a task lies wholly within one of a member's shifts. `days`
 * are hers in order, from yesterday, whose night may still be running.
 */
export function nextSlot(
  days: readonly (ShiftOnDate & { available: boolean })[],
  durationMin: number,
  { now, zone, today }: Present,
): Slot | undefined {
  for (const day of days.filter(({ available }) => available)) {
    const { date } = day;
    for (const shift of day.shift ? shiftsOf(day) : [hoursWithoutShift(date, today)]) {
      const span = shiftSpan(date, shift, zone);
      const startsAt = Math.max(span.startsAt, soonestStart(now));
      const endsAt = startsAt + durationMin * MINUTE_MS;
      if (endsAt > span.endsAt) continue;

      // A night runs from noon to noon. What a long shift has beyond that is an ordinary day's.
      const overnight =
        isOvernight(shift) &&
        startsAt >= instantAt(date, NIGHT_ENDS, zone) &&
        endsAt <= deadlineOf({ dueThrough: date, overnight: true }, zone);
      return {
        date: overnight ? date : dateAt(startsAt, zone),
        start: timeAt(startsAt, zone),
        overnight,
      };
    }
  }
  return undefined;
}
