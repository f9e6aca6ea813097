import type { ShownTask } from "@shiftpoints/pending-actions";

import { TaskLine, type TaskLineProps } from "./TaskLine";

/** Tasks as the `list` of a RefreshScreen. */
export const taskList = (
  rows: readonly ShownTask[],
  lookOf: (task: ShownTask) => Omit<TaskLineProps, "task">,
) => ({
  rows,
  keyOf: (task: ShownTask) => task.id,
  draw: (task: ShownTask) => <TaskLine task={task} {...lookOf(task)} />,
});
