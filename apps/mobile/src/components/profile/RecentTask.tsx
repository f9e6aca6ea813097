import type { ShownTask } from "@shiftpoints/pending-actions";
import { dateAt, timeAt, zoneAt } from "@shiftpoints/rules";

import { useAtWork } from "../../hooks/SessionContext";
import { dayAndMonth } from "../../strings/format";
import { useT } from "../../strings/useT";
import { TaskLine } from "../common/task/TaskLine";

/** A completed task, under the time at which it was done. */
export function RecentTask({ task }: { task: ShownTask }) {
  useT();
  const { company } = useAtWork();
  if (!task.completedAt) return null;
  const doneAt = Date.parse(task.completedAt);
  const zone = zoneAt(task.completedAt, company);
  return (
    <TaskLine
      task={task}
      time={timeAt(doneAt, zone)}
      aside={dayAndMonth(dateAt(doneAt, zone))}
      hidesStatus
    />
  );
}
