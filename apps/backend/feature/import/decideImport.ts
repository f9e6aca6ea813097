import { randomUUID } from "node:crypto";

import type { ImportError, TaskId } from "@shiftpoints/contract";

import { decideAssignment } from "../../ledger/decideManagerChanges";
import { createDayRoom, dayIsFull, type Ledger, type TaskChange } from "../../ledger/ledger";
import type { Catalog } from "../../ledger/taskRepository";
import { ApiError } from "../../lib/apiError";
import { columnOf, type RowTask } from "./readRows";

type Alike = Pick<RowTask, "assigneeId" | "date" | "start" | "title">;

const sameTaskKey = (task: Alike) =>
  task.assigneeId + task.date + task.start + task.title.normalize();

/** Assigns each row's task, unless it is there already, so a file can be sent twice. */
export function decideImport(ledger: Ledger, catalog: Catalog, rowTasks: RowTask[]) {
  // Excused ones too, so that they do not come back with the file.
  const known = new Set([...ledger.tasks.values()].map(sameTaskKey));
  const room = createDayRoom(ledger);

  const changes: TaskChange[] = [];
  const tasks: RowTask[] = [];
  const skipped: number[] = [];
  const errors: ImportError[] = [];

  for (const rowTask of rowTasks) {
    const { row } = rowTask;
    if (known.has(sameTaskKey(rowTask))) {
      skipped.push(row);
    } else {
      try {
        if (!room.fits(rowTask)) throw dayIsFull();
        const task = { ...rowTask, id: randomUUID() as TaskId };
        changes.push(...decideAssignment(ledger, catalog, task));
        tasks.push(task);
        known.add(sameTaskKey(task));
        room.take(task);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        const [field = ""] = Object.keys(error.details.fields ?? {});
        errors.push({ row, column: columnOf(field), message: error.message });
      }
    }
  }
  return { changes, tasks, skipped, errors };
}
