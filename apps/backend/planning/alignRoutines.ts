import type { UserId } from "@shiftpoints/contract";
import {
  addDays,
  type DateRange,
  daysBetween,
  earlierOf,
  type LocalDate,
  laterOf,
  nextMidnight,
  type Present,
  presentAt,
  ROUTINE_DAYS_AHEAD,
  toInstant,
} from "@shiftpoints/rules";

import { type Queryable, within } from "../infra/database/database";
import { changeTasks } from "../ledger/changeTasks";
import { lockMembers } from "../ledger/memberRepository";
import { type Catalog, readCatalog } from "../ledger/taskRepository";
import type { Author } from "../lib/caller";
import type { Services } from "../lib/services";
import { decideRoutineTasks, type StoredProblem } from "./decideRoutineTasks";
import { replaceProblems } from "./routineProblems";
import { readExceptions, readHolders, readRoutinesOf, updateRoutines } from "./routineRepository";
import { peopleOf, type StoredRoutine } from "./routineVersions";
import { readStaff } from "./staff";

/** A transaction that has locked the author's company. */
export type Planning = {
  tx: Queryable;
  clock: Services["clock"];
  author: Author;
};

export const lastDateAhead = ({ today }: Present) => addDays(today, ROUTINE_DAYS_AHEAD);

/** A date that passed while the server was off gets no tasks. */
export const firstUnmadeDate = ({ madeThrough }: StoredRoutine, { today }: Present) =>
  laterOf(addDays(madeThrough, 1), today);

async function withCatalogs({ tx, author: { companyId } }: Planning, routines: StoredRoutine[]) {
  const catalogs = new Map<UserId, Catalog>();
  const found = [];
  for (const routine of routines) {
    const userId = routine.savedBy;
    const catalog = catalogs.get(userId) ?? (await readCatalog(tx, { companyId, userId }));
    catalogs.set(userId, catalog);
    found.push({ routine, catalog });
  }
  return found;
}

/**
 * Makes, edits, hands over and removes tasks until they are what the routines want on a range of
 * dates. It is one save, so each person gets one push at most. It gives the dates that fell short.
 */
export async function alignDates(
  planning: Planning,
  routines: StoredRoutine[],
  range: DateRange,
  { isSilent }: { isSilent: boolean },
): Promise<StoredProblem[]> {
  const { tx, clock, author } = planning;
  const { companyId } = author;
  const routineIds = routines.map(({ id }) => id);
  const holders = await readHolders(tx, { routineIds, ...range });
  const userIds = [...new Set([...routines.flatMap(peopleOf), ...holders.map((h) => h.userId)])];

  // Locked first, so that no single edit falls between reading the exceptions and the tasks.
  await lockMembers(tx, companyId, userIds);
  const length = daysBetween(range.from, range.to) + 1;
  const facts = {
    routines: await withCatalogs(planning, routines),
    dates: Array.from({ length }, (_, day) => addDays(range.from, day)),
    staff: await readStaff(tx, { companyId, userIds, ...range }),
    exceptions: await readExceptions(tx, { routineIds, ...range }),
  };

  let problems: StoredProblem[] = [];
  const days = userIds.flatMap((assigneeId) => facts.dates.map((date) => ({ assigneeId, date })));
  const scope = { taskIds: [], days };
  await changeTasks({ database: within(tx), clock }, author, scope, (ledger) => {
    const decided = decideRoutineTasks(ledger, facts);
    problems = decided.problems;
    return decided.changes.map((change) => (isSilent ? { ...change, push: undefined } : change));
  });
  await replaceProblems(tx, routineIds, range, problems);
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

/** After a manager's change: brings routines in line from a date, today unless given. */
export async function alignFrom(planning: Planning, routines: StoredRoutine[], date?: LocalDate) {
  const present = presentAt(planning.clock(), planning.author.zone);
  // Dates that the extension has not reached yet are made now, so that none is passed over.
  const from = routines
    .map((routine) => firstUnmadeDate(routine, present))
    .reduce(earlierOf, laterOf(date ?? present.today, present.today));
  const to = routines.map(({ madeThrough }) => madeThrough).reduce(laterOf, lastDateAhead(present));
  if (routines.length === 0 || from > to) return [];

  const problems = await alignDates(planning, routines, { from, to }, { isSilent: false });
  await noteMadeThrough(planning.tx, routines, to, present);
  return problems;
}

/**
 * After a change to who is available: the rota, or a member who goes or comes back. It aligns every
 * date from today, since a member's first shift alters their availability on all of them.
 */
export async function alignRoutinesOf(planning: Planning, userIds: UserId[]) {
  const { tx, author } = planning;
  await alignFrom(planning, await readRoutinesOf(tx, author.companyId, userIds));
}
