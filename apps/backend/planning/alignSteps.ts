import type { RoutineTerms } from "@shiftpoints/infra/schema";
import { type LocalDate, sumBy } from "@shiftpoints/rules";
import { chunk, uniq } from "es-toolkit/array";

import type { Queryable } from "../infra/database/database";
import { withList } from "./routineList";
import { hasMoreTasksThan, type RoutineDates } from "./routineRepository";
import { peopleOf, type StoredRoutine } from "./routineVersions";

/** Some routines on some dates, few enough to be read and saved in one short transaction. */
export type Step = { routines: StoredRoutine[]; dates: LocalDate[] };

/** In tasks. One date of the largest routine is one step. */
const STEP_SIZE = 1000;

/** A changed day is read whole, so each person weighs as much as several tasks. */
const SIZE_OF_PERSON = 10;

/** Each check, reading or photo that a task asks for makes its row this much longer. */
const SIZE_OF_TASK_STEP = 0.125;

export const keyOf = ({ routines, dates }: Step): RoutineDates => ({
  routineIds: routines.map(({ id }) => id),
  dates,
});

const listsPerDay = ({ mode, assigneeIds }: RoutineTerms) =>
  mode === "each" ? Math.max(assigneeIds.length, 1) : 1;

export const tasksPerDay = (terms: RoutineTerms) => terms.items.length * listsPerDay(terms);

export const taskStepsPerDay = (terms: RoutineTerms) =>
  sumBy(terms.items, ({ steps = [] }) => steps.length) * listsPerDay(terms);

const sizeOfDay = (terms: RoutineTerms) =>
  tasksPerDay(terms) + taskStepsPerDay(terms) * SIZE_OF_TASK_STEP;

const largestDayOf = (routine: StoredRoutine) =>
  Math.max(...routine.versions.map(({ terms }) => sizeOfDay(withList(routine, terms))));

/** What one date of some routines weighs. */
export const sizeOfDate = (routines: StoredRoutine[]) =>
  Math.max(sumBy(routines, largestDayOf), uniq(routines.flatMap(peopleOf)).length * SIZE_OF_PERSON);

/** Every routine on every date, once, going by what the routines want. */
export function stepsOf(routines: StoredRoutine[], dates: LocalDate[]): Step[] {
  const groups: StoredRoutine[][] = [];
  for (const routine of routines) {
    const last = groups.at(-1);
    if (last && sizeOfDate([...last, routine]) <= STEP_SIZE) last.push(routine);
    else groups.push([routine]);
  }
  return groups.flatMap((group) => {
    const datesAtOnce = Math.max(1, Math.floor(STEP_SIZE / sizeOfDate(group)));
    return chunk(dates, datesAtOnce).map((some) => ({ routines: group, dates: some }));
  });
}

const inHalves = <Item>(items: Item[]) => chunk(items, Math.ceil(items.length / 2));

const halvesOf = ({ routines, dates }: Step): Step[] =>
  dates.length > 1
    ? inHalves(dates).map((some) => ({ routines, dates: some }))
    : inHalves(routines).map((some) => ({ routines: some, dates }));

/** Splits the steps that hold more than their routines want, as after a routine was cut down. */
export async function* fitted(db: Queryable, steps: Step[]): AsyncGenerator<Step, undefined> {
  for (const step of steps) {
    const halves = halvesOf(step);
    const isTooLarge = halves.length > 1 && (await hasMoreTasksThan(db, keyOf(step), STEP_SIZE));
    if (isTooLarge) yield* fitted(db, halves);
    else yield step;
  }
}
