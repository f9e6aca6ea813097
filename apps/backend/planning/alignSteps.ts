import type { RoutineTerms } from "@shiftpoints/infra/schema";
import type { LocalDate } from "@shiftpoints/rules";
import { chunk, uniq } from "es-toolkit/array";

import { peopleOf, type StoredRoutine } from "./routineVersions";

/** Some routines on some dates, few enough to be read and saved at once. */
export type Step = { routines: StoredRoutine[]; dates: LocalDate[] };

/** In tasks. One date of the largest routine is one step. */
const STEP_SIZE = 1000;

/** A changed day is read whole, so each person weighs as much as several tasks. */
const SIZE_OF_PERSON = 10;

export const tasksPerDay = ({ items, mode, assigneeIds }: RoutineTerms) =>
  items.length * (mode === "each" ? assigneeIds.length : 1);

export const largestDayOf = ({ versions }: StoredRoutine) =>
  Math.max(...versions.map(({ terms }) => tasksPerDay(terms)));

/** Every routine on every date, once. */
export function stepsOf(routines: StoredRoutine[], dates: LocalDate[]): Step[] {
  const groups: { routines: StoredRoutine[]; size: number }[] = [];
  for (const routine of routines) {
    const size = Math.max(largestDayOf(routine), uniq(peopleOf(routine)).length * SIZE_OF_PERSON);
    const last = groups.at(-1);
    if (last && last.size + size <= STEP_SIZE) {
      last.routines.push(routine);
      last.size += size;
    } else {
      groups.push({ routines: [routine], size });
    }
  }
  return groups.flatMap((group) => {
    const datesAtOnce = Math.max(1, Math.floor(STEP_SIZE / group.size));
    return chunk(dates, datesAtOnce).map((some) => ({ routines: group.routines, dates: some }));
  });
}
