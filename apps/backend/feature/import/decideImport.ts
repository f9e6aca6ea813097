import { randomUUID } from "node:crypto";

import { type ImportError, LIMITS, type TaskId } from "@shiftpoints/contract";

import { ApiError } from "../../lib/apiError";
import { decideAssignment } from "../task/decideManagerChanges";
import type { Ledger, TaskChange } from "../task/ledger";
import type { Catalog } from "../task/taskRepository";
import { columnOf, type RowTask } from "./readRows";

type Alike = Pick<RowTask, "assigneeId" | "date" | "start" | "title">;

const dayKey = (task: Alike) => task.assigneeId + task.date;
const sameTaskKey = (task: Alike) => dayKey(task) + task.start + task.title.normalize();

/** Assigns each row's task, unless it is there already, so a file can be sent twice. */
export function decideImport(ledger: Ledger, catalog: Catalog, rowTasks: RowTask[]) {
  const known = new Set<string>();
  const tasksOnDay = new Map<string, number>();
  function count(task: Alike) {
    known.add(sameTaskKey(task));
    tasksOnDay.set(dayKey(task), (tasksOnDay.get(dayKey(task)) ?? 0) + 1);
  }
  for (const task of ledger.tasks.values()) {
    // An excused task does not come back with the file, and takes up no room in its day.
    if (task.excuse) known.add(sameTaskKey(task));
    else count(task);
  }

  const changes: TaskChange[] = [];
  const tasks: RowTask[] = [];
  const skipped: number[] = [];
  const errors: ImportError[] = [];
  const most = LIMITS.tasksPerMemberAndDay;

  for (const rowTask of rowTasks) {
    const { row } = rowTask;
    if (known.has(sameTaskKey(rowTask))) {
      skipped.push(row);
    } else if ((tasksOnDay.get(dayKey(rowTask)) ?? 0) >= most) {
      errors.push({
        row,
        column: "date",
        message: `A member can have at most ${most} tasks on one day`,
      });
    } else {
      try {
        const task = { ...rowTask, id: randomUUID() as TaskId };
        changes.push(...decideAssignment(ledger, catalog, task));
        tasks.push(task);
        count(task);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        const [field = ""] = Object.keys(error.details.fields ?? {});
        errors.push({ row, column: columnOf(field), message: error.message });
      }
    }
  }
  return { changes, tasks, skipped, errors };
}
