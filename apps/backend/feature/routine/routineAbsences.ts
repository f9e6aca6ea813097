import type { Routine, UserId } from "@shiftpoints/contract";
import type { LocalDate } from "@shiftpoints/rules";
import { difference } from "es-toolkit/array";

import { type StoredRoutine, termsOn } from "../../planning/routineVersions";
import { isAway, type Staff, seatsOf, wouldBeThere } from "../../planning/staff";

/** Whose own list nobody does on some of the planned dates, because she is away. */
export function uncoveredAbsences(
  routine: StoredRoutine,
  planned: Routine["nextDates"],
  staff: Staff,
): Routine["absences"] {
  const { covers } = routine;
  const datesOf = new Map<UserId, LocalDate[]>();
  for (const { date, assigneeIds: takerIds } of planned) {
    const terms = termsOn(routine, date);
    if (terms.mode !== "each") continue;
    const awayIds = difference(terms.assigneeIds, takerIds).filter(
      (userId) => isAway(staff, userId, date) && wouldBeThere(staff, userId, date),
    );
    if (awayIds.length === 0) continue;

    for (const { ownerId, candidates } of seatsOf({ date, terms, covers }, undefined, staff)) {
      if (ownerId && awayIds.includes(ownerId) && candidates.length === 0) {
        datesOf.set(ownerId, [...(datesOf.get(ownerId) ?? []), date]);
      }
    }
  }
  return [...datesOf].map(([userId, dates]) => ({ userId, dates }));
}
