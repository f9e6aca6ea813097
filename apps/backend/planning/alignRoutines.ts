import type { MembershipId, TaskId, UserId } from "@shiftpoints/contract";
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
import { chunk, uniq } from "es-toolkit/array";

import { type Queryable, within } from "../infra/database/database";
import { changeTasks } from "../ledger/changeTasks";
import { lockMembers } from "../ledger/memberRepository";
import { queuePushes } from "../ledger/pushQueue";
import { type Catalog, readCatalog } from "../ledger/taskRepository";
import type { Author } from "../lib/caller";
import type { Services } from "../lib/services";
import { type Step, stepsOf } from "./alignSteps";
import {
  type DayToDecide,
  type Decided,
  decideRoutineTasks,
  type StoredProblem,
  scopeOfMoves,
} from "./decideRoutineTasks";
import { matchDays } from "./matchDay";
import { replaceProblems } from "./routineProblems";
import {
  readExceptions,
  readHolders,
  readRoutinesOf,
  readRoutineTasks,
  updateRoutines,
} from "./routineRepository";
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

const lastDateOf = (routines: StoredRoutine[], present: Present) =>
  routines.map(({ madeThrough }) => madeThrough).reduce(laterOf, lastDateAhead(present));

export const datesIn = ({ from, to }: DateRange) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, day) => addDays(from, day));

/** Saves one step, without its pushes. Only the days on which something changes are read whole. */
async function alignStep({ tx, clock, author }: Planning, step: Step): Promise<Decided> {
  const { companyId, zone } = author;
  const { routines, dates } = step;
  const key = { routineIds: routines.map(({ id }) => id), dates };
  const range = { from: dates.reduce(earlierOf), to: dates.reduce(laterOf) };
  const stored = {
    staff: await readStaff(tx, { companyId, userIds: routines.flatMap(peopleOf), ...range }),
    tasks: await readRoutineTasks(tx, key),
    exceptions: await readExceptions(tx, key),
  };

  const catalogs = new Map<UserId, Catalog>();
  const days: DayToDecide[] = [];
  for (const day of matchDays(step, stored, presentAt(clock(), zone))) {
    const userId = day.routine.savedBy;
    const catalog = catalogs.get(userId) ?? (await readCatalog(tx, { companyId, userId }));
    catalogs.set(userId, catalog);
    days.push({ ...day, catalog });
  }

  let decided: Decided = { changes: [], problems: [] };
  if (days.length > 0) {
    await changeTasks({ database: within(tx), clock }, author, scopeOfMoves(days), (ledger) => {
      decided = decideRoutineTasks(ledger, days);
      return decided.changes.map((change) => ({ ...change, push: undefined }));
    });
  }
  await replaceProblems(tx, key, decided.problems);
  return decided;
}

const MEMBERS_TOLD_AT_ONCE = 10;

async function tellOfNewTasks({ tx, clock }: Planning, given: Map<MembershipId, TaskId[]>) {
  for (const members of chunk([...given], MEMBERS_TOLD_AT_ONCE)) {
    const facts = members.flatMap(([membershipId, taskIds]) =>
      taskIds.map((taskId) => ({ membershipId, taskId, kind: "newTask" as const })),
    );
    await queuePushes(tx, facts, toInstant(clock()));
  }
}

/**
 * Makes, edits, hands over and sets aside tasks until they are what the routines want on some
 * dates. It goes in steps, so that no statement is long and few tasks are in memory, yet each
 * person gets one push at most. It gives the dates on which someone's day had no room.
 */
export async function alignDates(
  planning: Planning,
  routines: StoredRoutine[],
  dates: LocalDate[],
  { isSilent }: { isSilent: boolean },
): Promise<StoredProblem[]> {
  if (routines.length === 0 || dates.length === 0) return [];
  const { tx, author } = planning;
  const holders = await readHolders(tx, { routineIds: routines.map(({ id }) => id), dates });
  const userIds = uniq([...routines.flatMap(peopleOf), ...holders.map(({ userId }) => userId)]);
  // Locked first, so that no single edit falls between matching the tasks and saving them.
  await lockMembers(tx, author.companyId, userIds);

  const given = new Map<MembershipId, TaskId[]>();
  async function align(some: StoredRoutine[]) {
    const found: StoredProblem[] = [];
    for (const step of stepsOf(some, dates)) {
      const { changes, problems } = await alignStep(planning, step);
      found.push(...problems);
      for (const { task, push } of changes) {
        if (!task || !push) continue;
        if (!given.has(task.membershipId)) given.set(task.membershipId, []);
        given.get(task.membershipId)?.push(task.id);
      }
    }
    return found;
  }

  // A later step may make the room that an earlier one lacked.
  const lackedRoom = new Set((await align(routines)).map(({ routineId }) => routineId));
  const problems = await align(routines.filter(({ id }) => lackedRoom.has(id)));
  if (!isSilent) await tellOfNewTasks(planning, given);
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
    .reduce(earlierOf, laterOf(date ?? present.today, earliestOpenDate(true, present)));
  const to = lastDateOf(routines, present);
  if (routines.length === 0 || from > to) return [];

  const problems = await alignDates(planning, routines, datesIn({ from, to }), { isSilent: false });
  await noteMadeThrough(planning.tx, routines, to, present);
  return problems;
}

/**
 * After a change to who is available: the rota, or a member who goes or comes back. Without `dates`
 * it aligns every date, from last night if that is still running.
 */
export async function alignRoutinesOf(planning: Planning, userIds: UserId[], dates?: LocalDate[]) {
  const { tx, clock, author } = planning;
  const present = presentAt(clock(), author.zone);
  const routines = await readRoutinesOf(tx, author.companyId, userIds);
  const from = earliestOpenDate(true, present);
  if (!dates) return alignFrom(planning, routines, from);

  const to = lastDateOf(routines, present);
  const withTasks = uniq(dates).filter((date) => from <= date && date <= to);
  return alignDates(planning, routines, withTasks.sort(), { isSilent: false });
}
