import { DAY_MINUTES, type LocalDate, MINUTE_MS, minutesOf, timeAt } from "./calendar";
import type { Present } from "./deadline";
import { minutesUntilEnd, type TaskWithEnd } from "./dueWork";
import { type ShiftHours, shiftSpan } from "./shift";

/** One member's line on the board. */
export type Progress = {
  date: LocalDate;
  shift: ShiftHours | null;
  away: boolean;
  tasks: number;
  completed: number;
  late: number;
  openFromBefore: number;
};

/** In the order in which the board lists them. */
export const SHIFT_PHASES = ["working", "over", "ahead", "away", "off"] as const;
export type ShiftPhase = (typeof SHIFT_PHASES)[number];

/** Gives where each member stands in the day. Someone with work and no shift has the whole day. */
export function shiftPhasesAt({ now, zone, today }: Present) {
  // Finding a shift's instants is slow, and a company has few different shifts.
  const known = new Map<string, ShiftPhase>();

  function phaseOfShift(date: LocalDate, shift: ShiftHours): ShiftPhase {
    const { startsAt, endsAt } = shiftSpan(date, shift, zone);
    if (now < startsAt) return "ahead";
    return now < endsAt ? "working" : "over";
  }

  return ({ date, shift, away, tasks, openFromBefore }: Progress): ShiftPhase => {
    if (away) return "away";
    if (shift) {
      const key = date + shift.start + shift.end;
      const phase = known.get(key) ?? phaseOfShift(date, shift);
      known.set(key, phase);
      return phase;
    }
    if (tasks + openFromBefore === 0) return "off";
    if (date === today) return "working";
    return date < today ? "over" : "ahead";
  };
}

/** Only someone who is at work can catch up. The work of someone who is away is listed by itself. */
export function countPeopleWithLateWork(members: readonly Progress[], present: Present) {
  const phases = members.filter(({ late, away }) => late > 0 && !away).map(shiftPhasesAt(present));
  const behind = phases.filter((phase) => phase === "working").length;
  return { behind, leftUndone: phases.length - behind };
}

const shareLeft = ({ tasks, completed }: Progress) => (tasks === 0 ? 0 : 1 - completed / tasks);

/** By late tasks, and then by the share of the day's work that is left. */
export const mostBehindFirst = (a: Progress, b: Progress): number =>
  b.late - a.late || shareLeft(b) - shareLeft(a);

// In every zone, noon, midnight and a change of the clocks fall on a quarter of an hour.
const QUARTER_MINUTES = 15;

/**
 * Until this moment, time alone cannot change a board: no task turns late or missed, and no shift
 * begins or ends. It is at most a quarter of an hour away.
 */
export function boardHoldsUntil(
  unfinished: readonly TaskWithEnd[],
  shifts: readonly ShiftHours[],
  present: Present,
): number {
  const minutesNow = minutesOf(timeAt(present.now, present.zone));
  const waits = [
    ...unfinished.map((task) => minutesUntilEnd(task, present)),
    ...shifts
      .flatMap(({ start, end }) => [start, end])
      .map((time) => (minutesOf(time) - minutesNow + DAY_MINUTES) % DAY_MINUTES),
  ];
  const shortest = waits.reduce(
    (least, wait) => (wait > 0 ? Math.min(least, wait) : least),
    QUARTER_MINUTES - (minutesNow % QUARTER_MINUTES),
  );
  return (Math.floor(present.now / MINUTE_MS) + shortest) * MINUTE_MS;
}
