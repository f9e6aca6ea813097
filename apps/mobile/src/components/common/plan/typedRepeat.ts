import { routineRequest, typedNumber } from "@shiftpoints/contract";
import type { LocalDate, Repeat } from "@shiftpoints/rules";

import { dayOfMonth } from "../../../strings/format";
import { ALL_WEEKDAYS } from "../form/typedTimes";

/** Both kinds of rule are held, so that a look at the other loses nothing. */
export type TypedRepeat = {
  kind: "weekly" | "monthly";
  weekdays: number[];
  everyWeeks: string;
  monthDay: string;
};

/** Every day, unless a rule is given. */
export function typedRepeat(from: LocalDate, repeat?: Repeat): TypedRepeat {
  const daily: TypedRepeat = {
    kind: "weekly",
    weekdays: ALL_WEEKDAYS,
    everyWeeks: "1",
    monthDay: String(dayOfMonth(from)),
  };
  if (!repeat) return daily;
  return "monthDay" in repeat
    ? { ...daily, kind: "monthly", monthDay: String(repeat.monthDay) }
    : { ...daily, weekdays: repeat.weekdays, everyWeeks: String(repeat.everyWeeks ?? 1) };
}

/** Checked by the server's own schema. */
export const readRepeat = ({ kind, weekdays, everyWeeks, monthDay }: TypedRepeat) =>
  routineRequest.shape.repeat.safeParse(
    kind === "monthly"
      ? { monthDay: typedNumber(monthDay) }
      : { weekdays, everyWeeks: typedNumber(everyWeeks) },
  );
