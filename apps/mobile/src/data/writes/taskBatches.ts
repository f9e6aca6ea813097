import { type Task, type TaskId, taskIdSchema, type UserId } from "@shiftpoints/contract";
import type { LocalDate } from "@shiftpoints/rules";

import { requestTo } from "../http/request";
import type { Workspace } from "../session/workspace";
import { createOnce } from "./createOnce";
import { managerWrite } from "./managerWrite";
import { seenOf, showTasks, type TaskValues } from "./taskWrites";

/** One form's tries at assigning many tasks, all or none. */
export const createBatchAssigner = (workspace: Workspace) =>
  createOnce<TaskValues, TaskId>({
    idSchema: taskIdSchema,
    create(tasks) {
      const request = requestTo("POST /tasks/batch", { body: { tasks } });
      return managerWrite(workspace, request, (made, amend) => showTasks(amend, made.tasks));
    },
    remove: (ids) => workspace.send(requestTo("POST /tasks/batch/delete", { body: { ids } })),
  });

/** Gives or moves each task that is still as it was shown. `assigneeId` beside a task is its own. */
export function changeTasks(
  workspace: Workspace,
  shown: { task: Task; assigneeId?: UserId }[],
  forAll: { assigneeId?: UserId; date?: LocalDate } = {},
) {
  const tasks = shown.map(({ task, assigneeId }) => ({
    id: task.id,
    assigneeId,
    ...seenOf(task, workspace),
  }));
  const request = requestTo("PATCH /tasks/batch", { body: { tasks, ...forAll } });
  return managerWrite(workspace, request, (changed, amend) => showTasks(amend, changed.tasks));
}

/** Deletes each task that is still as it was shown. */
export function deleteTasks(workspace: Workspace, shown: Task[]) {
  const tasks = shown.map((task) => ({ id: task.id, ...seenOf(task, workspace) }));
  const request = requestTo("POST /tasks/batch/delete", { body: { tasks } });
  return managerWrite(workspace, request, ({ skipped }, amend) => {
    const goneIds = shown.map(({ id }) => id).filter((id) => !skipped.includes(id));
    return showTasks(amend, [], goneIds);
  });
}
