import type { LocalTime } from "./calendar";

export type ShiftHours = { start: LocalTime; end: LocalTime };

/** A shift whose end is not after its start ends the next day. */
export const isOvernight = (shift: ShiftHours): boolean => shift.end <= shift.start;
