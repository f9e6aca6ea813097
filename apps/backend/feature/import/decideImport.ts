import { randomUUID } from "node:crypto";

import type { ImportError, TaskId } from "@shiftpoints/contract";

import { decideAssignment } from "../../ledger/decideAssignment";
import { createDayRoom, dayIsFull, type Ledger, type TaskChange } from "../../ledger/ledger";
import type { Catalog } from "../../ledger/taskRepository";
import { ApiError } from "../../lib/apiError";
import { newRowsOf, type TaskVersion } from "./knownRows";
import { columnOf, type RowTask } from "./readRows";

/** Assigns each row's task, unless it is there already, so a file can be sent twice. */
export function decideImport(
  ledger: Ledger,
  catalog: Catalog,
  rowTasks: RowTask[],
  formerVersions: TaskVersion[],
) {
  // Excused ones too, so that they do not come back with the file.
  const newRows = new Set(newRowsOf(rowTasks, [...ledger.tasks.values(), ...formerVersions]));
  const room = createDayRoom(ledger);

  const changes: TaskChange[] = [];
  const tasks: RowTask[] = [];
  const skipped: number[] = [];
  const errors: ImportError[] = [];

  for (const rowTask of rowTasks) {
    const { row } = rowTask;
    if (!newRows.has(rowTask)) {
      skipped.push(row);
    } else {
      try {
        if (!room.fits(rowTask)) throw dayIsFull();
        const task = { ...rowTask, id: randomUUID() as TaskId };
        changes.push(...decideAssignment(ledger, catalog, task));
        tasks.push(task);
        room.take(task);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        const [field = ""] = Object.keys(error.details.fields ?? {});
        errors.push({ row, column: columnOf(field), phrase: error.phrases[0] });
      }
    }
  }
  return { changes, tasks, skipped, errors };
}
