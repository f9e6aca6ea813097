import { randomUUID } from "node:crypto";

import type { RoutineId, TaskId } from "@shiftpoints/contract";
import type { routineProblems, Unassigned } from "@shiftpoints/infra/schema";
import { toInstant } from "@shiftpoints/rules";
import { partition } from "es-toolkit/array";

import { decideAssignment, newTask } from "../ledger/decideAssignment";
import { decideEdit, decideGiving, editsBetween } from "../ledger/decideEdit";
import { decideDeletion } from "../ledger/decideWhatCounts";
import {
  createDayRoom,
  type Ledger,
  type LedgerExtent,
  type LedgerTask,
  type TaskChange,
} from "../ledger/ledger";
import { existingTask, typeFields } from "../ledger/managerChecks";
import type { Catalog } from "../ledger/taskRepository";
import { canStillChange, type DayMatch } from "./matchDay";
import type { Wanted } from "./matchItem";

export type StoredProblem = typeof routineProblems.$inferSelect;

/** With a catalog in the name of the manager who saved the routine. */
export type DayToDecide = DayMatch & { catalog: Catalog };

export type Decided = { changes: TaskChange[]; problems: StoredProblem[] };

export const extentOfMoves = (days: DayMatch[]): LedgerExtent => ({
  taskIds: days.flatMap(({ wanted, withdrawn, deleted }) => [
    ...wanted.flatMap(({ task }) => task?.id ?? []),
    ...[...withdrawn, ...deleted].map(({ id }) => id),
  ]),
  days: days.flatMap(({ wanted, date }) => wanted.map(({ assigneeId }) => ({ assigneeId, date }))),
});

/** Marks a change as the routine's own. Any other would take the task out of the routine. */
const byRoutine = (routineId: RoutineId, change: TaskChange): TaskChange => ({
  ...change,
  event: { ...change.event, details: { ...change.event.details, routineId } },
});

const withFields = (changes: TaskChange[], fields: Partial<LedgerTask>) =>
  changes.map((change) => ({ ...change, task: change.task && { ...change.task, ...fields } }));

/** A task's `heldUntil`, once it is taken from whoever has it now. */
const heldUntilNow = ({ present }: Ledger, task: LedgerTask) =>
  task.unassigned
    ? task.heldUntil
    : { ...task.heldUntil, [task.assigneeId]: toInstant(present.now) };

/** Takes a task off its assignee's day, or keeps it or makes it with nobody, as `wanted` has it. */
function decideWaiting(ledger: Ledger, wanted: LedgerTask, why: Unassigned): TaskChange[] {
  const before = ledger.tasks.get(wanted.id);
  const heldUntil = before ? heldUntilNow(ledger, before) : null;
  const shared = why === "withdrawn" ? wanted.shared : why === "anyone";
  const task = { ...wanted, heldUntil, unassigned: why, shared };
  const kind = before?.unassigned === why ? "edited" : "unassigned";
  const details = {
    ...(before && { edits: editsBetween(before, task) }),
    ...(kind === "unassigned" && why === "anyone" && { shared: true as const, date: task.date }),
  };
  return [{ taskId: task.id, task, event: { kind, details } }];
}

function decideNew(ledger: Ledger, { routine, date, catalog }: DayToDecide, wanted: Wanted) {
  const { fields, assigneeId, routineItemId, listOwnerId, waits, unpaidIds = null } = wanted;
  const request = { ...fields, assigneeId, date, id: randomUUID() as TaskId };
  const origin = { routineId: routine.id, routineItemId, listOwnerId, unpaidIds };
  return waits
    ? decideWaiting(ledger, { ...newTask(ledger, catalog, request), ...origin }, waits)
    : withFields(decideAssignment(ledger, catalog, request), origin);
}

function decideWanted(ledger: Ledger, day: DayToDecide, wanted: Wanted): TaskChange[] {
  if (!wanted.task) return decideNew(ledger, day, wanted);
  const { catalog } = day;
  const { fields, assigneeId, listOwnerId, waits, unpaidIds = wanted.task.unpaidIds } = wanted;
  const before = existingTask(ledger, wanted.task.id);
  const task = { ...before, ...fields, ...typeFields(catalog, fields.typeId), listOwnerId };
  if (waits) return decideWaiting(ledger, { ...task, unpaidIds }, waits);
  if (before.unassigned) return decideGiving(ledger, catalog, { ...task, assigneeId });

  const changes = decideEdit(ledger, catalog, before.id, { ...fields, assigneeId });
  const heldUntil =
    assigneeId === before.assigneeId ? before.heldUntil : heldUntilNow(ledger, before);
  return withFields(changes, { listOwnerId, heldUntil });
}

const needsRoom = ({ task, assigneeId, waits }: Wanted) =>
  !waits && (task?.assigneeId !== assigneeId || task.unassigned !== null);

/** The changes that bring some routines' tasks in line, and the dates that have no room for them. */
export function decideRoutineTasks(ledger: Ledger, matched: DayToDecide[]): Decided {
  // A deadline may have passed since they were matched.
  const days = matched.filter((day) => canStillChange(day, ledger.present));

  // What leaves a day makes room first, so two people can swap long lists.
  const room = createDayRoom(ledger);
  for (const { wanted, withdrawn, deleted } of days) {
    const moving = wanted.filter((one) => one.waits || needsRoom(one));
    for (const task of [...withdrawn, ...deleted, ...moving.flatMap((one) => one.task ?? [])]) {
      if (!task.unassigned) room.free(task);
    }
  }

  const decided: Decided = { changes: [], problems: [] };
  for (const day of days) {
    const { date } = day;
    const routineId = day.routine.id;
    const [arriving, settled] = partition(day.wanted, needsRoom);

    for (const userId of new Set(arriving.map(({ assigneeId }) => assigneeId))) {
      const list = arriving.filter(({ assigneeId }) => assigneeId === userId);
      const memberDay = { assigneeId: userId, date };
      if (room.fits(memberDay, list.length)) {
        room.take(memberDay, list.length);
        settled.push(...list);
      } else {
        decided.problems.push({ routineId, date, kind: "overfull", userId });
        const made = list.filter(({ task }) => task && task.unassigned !== "noRoom");
        settled.push(...made.map((one) => ({ ...one, waits: "noRoom" as const })));
      }
    }

    const changes = [
      ...day.deleted.flatMap(({ id }) => decideDeletion(ledger, id, {})),
      ...day.withdrawn.flatMap(({ id }) =>
        decideWaiting(ledger, existingTask(ledger, id), "withdrawn"),
      ),
      ...settled.flatMap((one) => decideWanted(ledger, day, one)),
    ];
    decided.changes.push(...changes.map((change) => byRoutine(routineId, change)));
  }
  return decided;
}
