import type { ShownTask } from "@shiftpoints/pending-actions";

import { TaskLine } from "./TaskLine";

/** Tasks as the `list` of a RefreshScreen. */
export const taskList = (
  rows: readonly ShownTask[],
  asideOf?: (task: ShownTask) => string | undefined,
) => ({
  rows,
  keyOf: (task: ShownTask) => task.id,
  draw: (task: ShownTask) => <TaskLine task={task} aside={asideOf?.(task)} />,
});
