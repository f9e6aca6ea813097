import type { UserId } from "@shiftpoints/contract";
import {
  addDays,
  type DateRange,
  daysBetween,
  earlierOf,
  earliestOpenDate,
  type LocalDate,
  laterOf,
  nextMidnight,
  type Present,
  presentAt,
  ROUTINE_DAYS_AHEAD,
  toInstant,
} from "@shiftpoints/rules";
import { difference } from "es-toolkit/array";

import { type Queryable, within } from "../infra/database/database";
import { changeTasks } from "../ledger/changeTasks";
import { type Author, notOverseeing } from "../lib/caller";
import type { Services } from "../lib/services";
import { alignListPlaces } from "./alignListPlaces";
import { fitted, keyOf, type Step, stepsOf } from "./alignSteps";
import {
  type Decided,
  decideRoutineTasks,
  extentOfMoves,
  type StoredProblem,
} from "./decideRoutineTasks";
import { lockPeopleOf, matchStep, readStaffOf } from "./matchStep";
import { type Given, noteGiven, tellOfNewTasks } from "./newTaskPushes";
import { outgrownDates, replaceProblems } from "./routineProblems";
import {
  addUnalignedDates,
  latestExtension,
  readDatesWithTasks,
  readRoutinesOf,
  updateRoutines,
} from "./routineRepository";
import type { StoredRoutine } from "./routineVersions";

/** A transaction that has locked the author's company. */
export type Planning = {
  tx: Queryable;
  clock: Services["clock"];
  author: Author;
};

export const lastDateAhead = ({ today }: Present) => addDays(today, ROUTINE_DAYS_AHEAD);

/** It was last extended by a clock that ran ahead, and so may have passed over some dates. */
export const wasMadeAhead = ({ extendAt }: StoredRoutine, { now }: Present) =>
  Date.parse(extendAt) > latestExtension(now);

/** A date that passed while the server was off gets no tasks. */
export const firstUnmadeDate = (routine: StoredRoutine, present: Present) =>
  wasMadeAhead(routine, present)
    ? present.today
    : laterOf(addDays(routine.madeThrough, 1), present.today);

export const datesIn = ({ from, to }: DateRange) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, day) => addDays(from, day));

/** Saves one step, without its pushes. Only the days on which something changes are read whole. */
export async function alignStep({ tx, clock, author }: Planning, step: Step): Promise<Decided> {
  const { companyId, zone } = author;
  await lockPeopleOf(tx, companyId, step);
  const staff = await readStaffOf(tx, companyId, step);
  const days = await matchStep(tx, step, staff, presentAt(clock(), zone));

  let decided: Decided = { changes: [], problems: [] };
  if (days.length > 0) {
    // What a routine does is its own act. Whether she may set it going is judged before this.
    const store = { database: within(tx), clock };
    await changeTasks(store, notOverseeing(author), extentOfMoves(days), (ledger) => {
      decided = decideRoutineTasks(ledger, days);
      return decided.changes.map((change) => ({ ...change, push: undefined }));
    });
  }
  await alignListPlaces(tx, companyId, { step, staff }, presentAt(clock(), zone));
  await replaceProblems(tx, keyOf(step), [...decided.problems, ...outgrownDates(step)]);
  return decided;
}

/**
 * Makes, edits, hands over and sets aside tasks until they are what the routines want, on as many
 * of the first dates as fit into one step. The others are noted for `finishAligning`, since a long
 * transaction would hold up every company. It gives the aligned dates on which a day had no room.
 */
export async function alignDates(
  planning: Planning,
  routines: StoredRoutine[],
  dates: LocalDate[],
  { isSilent }: { isSilent: boolean },
): Promise<StoredProblem[]> {
  if (routines.length === 0 || dates.length === 0) return [];
  const { tx, clock, author } = planning;
  const { value: first } = await fitted(tx, stepsOf(routines, dates)).next();
  const step = first?.routines.length === routines.length ? first : undefined;
  const later = difference(dates, step?.dates ?? []);
  if (later.length > 0) await addUnalignedDates(tx, keyOf({ routines, dates: later }));
  if (!step) return [];

  const { changes, problems } = await alignStep(planning, step);
  const given: Given = new Map();
  if (!isSilent) noteGiven(given, changes);
  await tellOfNewTasks(tx, author.companyId, given, clock());
  return problems;
}

/** Notes how far some routines' tasks reach, and so when the extension is next due. */
export function noteMadeThrough(
  tx: Queryable,
  routines: StoredRoutine[],
  madeThrough: LocalDate,
  present: Present,
) {
  const { now, zone } = present;
  const extendAt = toInstant(madeThrough < lastDateAhead(present) ? now : nextMidnight(now, zone));
  const ids = routines.map(({ id }) => id);
  return updateRoutines(tx, ids, { madeThrough, extendAt });
}

/** From last night through 14 days ahead, and any later date that another zone or clock made. */
async function readOpenDates(tx: Queryable, routines: StoredRoutine[], present: Present) {
  const to = lastDateAhead(present);
  const later = await readDatesWithTasks(tx, routines, addDays(to, 1));
  return [...datesIn({ from: earliestOpenDate(true, present), to }), ...later];
}

/** After a manager's change: brings routines in line from a date, today unless given. */
export async function alignFrom(planning: Planning, routines: StoredRoutine[], date?: LocalDate) {
  if (routines.length === 0) return [];
  const { tx, clock, author } = planning;
  const present = presentAt(clock(), author.zone);
  // Dates that the extension has not reached yet are made now, so that none is passed over.
  const from = routines
    .map((routine) => firstUnmadeDate(routine, present))
    .reduce(earlierOf, date ?? present.today);
  const dates = (await readOpenDates(tx, routines, present)).filter((open) => open >= from);
  if (dates.length === 0) return [];

  const problems = await alignDates(planning, routines, dates, { isSilent: false });
  await noteMadeThrough(tx, routines, lastDateAhead(present), present);
  return problems;
}

/** Leaves every open date of some routines to `finishAligning`. */
export async function alignLater({ tx, clock, author }: Planning, routines: StoredRoutine[]) {
  const dates = await readOpenDates(tx, routines, presentAt(clock(), author.zone));
  await addUnalignedDates(tx, keyOf({ routines, dates }));
}

export type DateTest = (date: LocalDate) => boolean;

/** Some members' routines, and those of their open dates that a change concerns. */
export async function readConcerned(planning: Planning, userIds: UserId[], isConcerned: DateTest) {
  const { tx, clock, author } = planning;
  const routines = await readRoutinesOf(tx, author.companyId, userIds);
  const dates = await readOpenDates(tx, routines, presentAt(clock(), author.zone));
  return { routines, dates: dates.filter(isConcerned) };
}

/**
 * After a change to who is available: the rota, or a member who goes or comes back. Without
 * `isConcerned` it aligns every date, from last night if that is still running.
 */
export async function alignRoutinesOf(
  planning: Planning,
  userIds: UserId[],
  isConcerned?: DateTest,
) {
  const { tx, clock, author } = planning;
  if (isConcerned) {
    const { routines, dates } = await readConcerned(planning, userIds, isConcerned);
    return alignDates(planning, routines, dates, { isSilent: false });
  }
  const routines = await readRoutinesOf(tx, author.companyId, userIds);
  return alignFrom(planning, routines, earliestOpenDate(true, presentAt(clock(), author.zone)));
}
