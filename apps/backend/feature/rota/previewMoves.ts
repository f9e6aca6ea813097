import type { UserId, WorkMove } from "@shiftpoints/contract";
import { earlierOf, laterOf, overseesGroup, presentAt } from "@shiftpoints/rules";
import { sortBy } from "es-toolkit/array";

import type { Queryable } from "../../infra/database/database";
import { readLedger } from "../../ledger/readLedger";
import type { Author } from "../../lib/caller";
import type { Scope } from "../../lib/scope";
import type { Services } from "../../lib/services";
import { inSlice } from "../../lib/slices";
import { type DateTest, type Planning, readConcerned } from "../../planning/alignRoutines";
import { fitted, type Step, stepsOf } from "../../planning/alignSteps";
import { decideRoutineTasks, extentOfMoves } from "../../planning/decideRoutineTasks";
import { lockPeopleOf, matchStep, readStaffOf } from "../../planning/matchStep";
import { peopleOf, type StoredRoutine } from "../../planning/routineVersions";
import { isOverseen, type Staff } from "../../planning/staff";

/** The members whose rota would change, what would be aligned, and everyone's rota as it would be. */
type Trial = Step & { author: Author; userIds: UserId[]; staff: Staff };

/** For a transaction that has changed these members' rota, and will take that back. */
export async function readTrial(
  planning: Planning,
  userIds: UserId[],
  isConcerned: DateTest,
): Promise<Trial> {
  const { tx, author } = planning;
  const concerned = await readConcerned(planning, userIds, isConcerned);
  const hasWork = concerned.routines.length > 0 && concerned.dates.length > 0;
  const staff = hasWork ? await readStaffOf(tx, author.companyId, concerned) : new Map();
  return { ...concerned, author, userIds, staff };
}

/** A lead is told of her groups' routines, and of those in no group that have only her people. */
const isToldOf = (scope: Scope, routine: StoredRoutine, staff: Staff) =>
  overseesGroup(scope, routine.groupId) ||
  (!routine.groupId && peopleOf(routine).every((userId) => isOverseen(scope, staff, userId)));

/** One move for each task that the members would lose. */
async function movesIn(tx: Queryable, clock: Services["clock"], trial: Trial, step: Step) {
  const { author, userIds, staff } = trial;
  await lockPeopleOf(tx, author.companyId, step);
  const days = await matchStep(tx, step, staff, presentAt(clock(), author.zone));
  const ledger = await readLedger(tx, author, extentOfMoves(days), clock);

  return decideRoutineTasks(ledger, days).changes.flatMap(({ taskId, task }): WorkMove | [] => {
    const before = ledger.tasks.get(taskId);
    const routine = step.routines.find(({ id }) => id === before?.routineId);
    if (!before || !routine || before.unassigned || !userIds.includes(before.assigneeId)) return [];
    const holder = task && !task.unassigned ? staff.get(task.assigneeId) : undefined;
    if (holder?.userId === before.assigneeId) return [];
    return {
      routineId: routine.id,
      routineName: routine.name,
      taker: holder ? { userId: holder.userId, displayName: holder.displayName } : null,
      count: 1,
      from: before.date,
      to: before.date,
    };
  });
}

/**
 * Says which routine tasks a change would take from some members, and who would get them. It
 * decides each step just as a save would, and stores none.
 */
export async function previewMoves(
  { database, clock }: Services,
  trial: Trial,
  scope: Scope,
): Promise<WorkMove[]> {
  const sums = new Map<string, WorkMove>();
  const routines = trial.routines.filter((routine) => isToldOf(scope, routine, trial.staff));
  for await (const step of fitted(database.db, stepsOf(routines, trial.dates))) {
    const moves = await inSlice(() =>
      database.transaction((tx) => movesIn(tx, clock, trial, step)),
    );
    for (const move of moves) {
      const key = `${move.routineId} ${move.taker?.userId}`;
      const sum = sums.get(key) ?? { ...move, count: 0 };
      sums.set(key, {
        ...sum,
        count: sum.count + move.count,
        from: earlierOf(sum.from, move.from),
        to: laterOf(sum.to, move.to),
      });
    }
  }
  return sortBy(
    [...sums.values()],
    ["routineName", "routineId", "from", ({ taker }) => taker?.userId ?? ""],
  );
}
