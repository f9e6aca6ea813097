import type { TaskChangeRequest, TaskId } from "@shiftpoints/contract";
import { addDays, type LocalDate } from "@shiftpoints/rules";

import type { LedgerScope } from "./ledger";

export type TaskEdit = TaskChangeRequest & { id: TaskId };

/** The days that some edited tasks are on, and those that they may land on. */
export function scopeOfEdits(edits: TaskEdit[], today: LocalDate): LedgerScope {
  // A past day's task that is reassigned moves to today, and midnight may pass while this runs.
  const todayThen = [today, addDays(today, 1)];
  const assigneeIds = new Set(edits.flatMap(({ assigneeId }) => assigneeId ?? []));
  return {
    taskIds: edits.map(({ id }) => id),
    days: [
      ...edits.map(({ id, assigneeId, date }) => ({ taskId: id, assigneeId, date })),
      ...[...assigneeIds].flatMap((assigneeId) => todayThen.map((date) => ({ assigneeId, date }))),
    ],
  };
}
