import { localDate, localTime } from "@shiftpoints/contract";
import type { ShiftHours } from "@shiftpoints/rules";

/** A date or time field holds anything while it is being typed in. */
export const isDate = (typed: string) => localDate.safeParse(typed).success;
export const isTime = (typed: string) => localTime.safeParse(typed).success;

export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const SHIFT_ENDS: (keyof ShiftHours)[] = ["start", "end"];
export const hasBothEnds = ({ start, end }: ShiftHours) => isTime(start) && isTime(end);

/** What a shift's fields begin with, where nothing suggests other hours. */
export const OFFICE_HOURS: ShiftHours = { start: "09:00", end: "17:00" };
