import type { ShownTask } from "@shiftpoints/pending-actions";
import { dateAt, timeAt } from "@shiftpoints/rules";

import { useWorkspace } from "../../hooks/SessionContext";
import { dayAndMonth } from "../../strings/format";
import { TaskLine } from "../common/TaskLine";

/** A completed task, under the time at which it was done. */
export function RecentTask({ task }: { task: ShownTask }) {
  const { zone } = useWorkspace();
  if (!task.completedAt) return null;
  const doneAt = Date.parse(task.completedAt);
  return (
    <TaskLine
      task={task}
      time={timeAt(doneAt, zone)}
      aside={dayAndMonth(dateAt(doneAt, zone))}
      hidesStatus
    />
  );
}
