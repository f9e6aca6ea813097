import { randomUUID } from "node:crypto";

import type { RoutineId, TaskId } from "@shiftpoints/contract";
import type { routineProblems } from "@shiftpoints/infra/schema";
import type { LocalDate } from "@shiftpoints/rules";
import { groupBy } from "es-toolkit/array";
import { omit } from "es-toolkit/object";

import { decideAssignment, decideEdit } from "../ledger/decideManagerChanges";
import { createDayRoom, type Ledger, type LedgerTask, type TaskChange } from "../ledger/ledger";
import type { Catalog } from "../ledger/taskRepository";
import { matchDay, type RoutineDay, type RoutineException, type Wanted } from "./matchDay";
import { type StoredRoutine, versionOn } from "./routineVersions";
import type { Staff } from "./staff";

export type StoredProblem = typeof routineProblems.$inferSelect;

export type RoutineFacts = {
  /** Each with a catalog in the name of the manager who saved it. */
  routines: { routine: StoredRoutine; catalog: Catalog }[];
  dates: LocalDate[];
  staff: Staff;
  exceptions: RoutineException[];
};

const routineDayKey = (of: { routineId: RoutineId | null; date: LocalDate }) =>
  `${of.routineId} ${of.date}`;

/** Marks a change as the routine's own. Any other would take the task out of the routine. */
const byRoutine = (routineId: RoutineId, change: TaskChange): TaskChange => ({
  ...change,
  event: { ...change.event, details: { ...change.event.details, routineId } },
});

/** Edits or hands over the task that stands for an item, or makes one. */
function decideWanted(ledger: Ledger, catalog: Catalog, day: RoutineDay, wanted: Wanted) {
  const { routine, date } = day;
  const { id: routineItemId, ...itemFields } = wanted.item;
  const { overnight } = versionOn(routine.versions, date).terms;
  const fields = { ...itemFields, overnight, assigneeId: wanted.assigneeId };
  if (wanted.task) return decideEdit(ledger, catalog, wanted.task.id, fields);

  const request = { ...fields, date, id: randomUUID() as TaskId };
  return decideAssignment(ledger, catalog, request).map((change) => ({
    ...change,
    task: change.task && { ...change.task, routineId: routine.id, routineItemId },
  }));
}

/** A task that someone says she did waits for a manager. Her word may also be on its way still. */
function decideDrop(task: LedgerTask, today: LocalDate): TaskChange[] {
  if (task.claims) return [];
  const withoutNames = omit(task, ["assignerName", "typeName", "typeColor", "claimantNames"]);
  const details = task.date <= today ? { dropped: withoutNames } : {};
  return [{ taskId: task.id, task: null, event: { kind: "deleted", details } }];
}

const isNewToAssignee = ({ task, assigneeId }: Wanted) => task?.assigneeId !== assigneeId;

/** The changes that bring some routines' tasks in line, and the dates where that cannot be done. */
export function decideRoutineTasks(ledger: Ledger, facts: RoutineFacts) {
  const { today, zone } = ledger.present;
  const following = [...ledger.tasks.values()].filter((task) => task.routineItemId);
  const tasksByDay = groupBy(following, routineDayKey);
  const exceptionsByDay = groupBy(facts.exceptions, routineDayKey);
  // Midnight may have passed since the dates were chosen.
  const dates = facts.dates.filter((date) => date >= today);

  const matches = facts.routines.flatMap(({ routine, catalog }) =>
    dates.map((date) => {
      const key = routineDayKey({ routineId: routine.id, date });
      const tasks = tasksByDay[key] ?? [];
      const day = { routine, date, tasks, exceptions: exceptionsByDay[key] ?? [] };
      return { day, catalog, ...matchDay(day, facts.staff, zone) };
    }),
  );

  // What leaves a day makes room first, so two people can swap long lists.
  const room = createDayRoom(ledger);
  for (const { wanted, unwanted } of matches) {
    const handedOver = wanted.filter(isNewToAssignee).flatMap(({ task }) => task ?? []);
    for (const task of [...unwanted, ...handedOver]) room.free(task);
  }

  const changes: TaskChange[] = [];
  const problems: StoredProblem[] = [];
  for (const { day, catalog, wanted, unwanted, isUncovered } of matches) {
    const { date } = day;
    const routineId = day.routine.id;
    const remove = (task?: LedgerTask) => (task ? decideDrop(task, today) : []);
    const dayChanges = unwanted.flatMap(remove);
    if (isUncovered) problems.push({ routineId, date, kind: "uncovered", userId: null });

    for (const userId of new Set(wanted.map(({ assigneeId }) => assigneeId))) {
      const list = wanted.filter(({ assigneeId }) => assigneeId === userId);
      const added = list.filter(isNewToAssignee).length;
      const memberDay = { assigneeId: userId, date };
      const hasRoom = added === 0 || room.fits(memberDay, added);
      if (hasRoom) room.take(memberDay, added);
      else problems.push({ routineId, date, kind: "overfull", userId });

      for (const one of list) {
        const isRefused = !hasRoom && isNewToAssignee(one);
        dayChanges.push(
          ...(isRefused ? remove(one.task) : decideWanted(ledger, catalog, day, one)),
        );
      }
    }
    for (const change of dayChanges) changes.push(byRoutine(routineId, change));
  }
  return { changes, problems };
}
