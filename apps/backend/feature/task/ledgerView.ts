import type { Day, Task, TaskId } from "@shiftpoints/contract";

import { onlyRow } from "../../infra/database/database";
import type { Reader } from "./flagView";
import type { Ledger } from "./ledger";
import { existingTask } from "./managerChecks";
import { toDay, toTask } from "./taskView";

/** From the ledger of one task, which is its assignee's day. */
export function taskWithItsDay(
  ledger: Ledger,
  id: TaskId,
  reader: Reader,
): { task: Task; day: Day } {
  const member = onlyRow([...ledger.members.values()]);
  const task = toTask(existingTask(ledger, id), ledger.present, reader);
  const schedule = { ...member, tasks: [...ledger.tasks.values()] };
  return { task, day: toDay(schedule, task.date, ledger.present, reader) };
}
