import type { ShownTask } from "@shiftpoints/pending-actions";

import { TaskRow } from "./TaskRow";

/** Tasks as the `list` of a RefreshScreen. */
export const taskList = (
  rows: readonly ShownTask[],
  asideOf?: (task: ShownTask) => string | undefined,
) => ({
  rows,
  keyOf: (task: ShownTask) => task.id,
  draw: (task: ShownTask) => <TaskRow task={task} aside={asideOf?.(task)} />,
});
