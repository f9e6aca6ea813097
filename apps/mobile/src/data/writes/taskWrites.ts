import type { AssignTaskRequest, Task, TaskChangeRequest, TaskId } from "@shiftpoints/contract";
import { compareTasks } from "@shiftpoints/rules";

import { weekResource } from "../answers/week";
import { isRefusal } from "../http/apiError";
import { type Request, requestTo } from "../http/request";
import type { Workspace } from "../session/workspace";
import { type Amend, amendments, managerWrite } from "./managerWrite";

export type TaskValues = Omit<AssignTaskRequest, "id">;

/** Leaves the task in the one day that now holds it, or without `task` in none. */
const place = (amend: Amend, id: TaskId, task?: Task) =>
  amend.days((day, ownerId) => {
    const others = day.tasks.filter((each) => each.id !== id);
    const isHome = task?.date === day.date && task.assigneeId === ownerId;
    return { ...day, tasks: isHome ? [...others, task].sort(compareTasks) : others };
  });

function writeTask(workspace: Workspace, request: Request<Task>) {
  const { account, answers } = workspace;
  return managerWrite(workspace, request, async (task, amend) => {
    const memberId = task.assigneeId === account.userId ? undefined : task.assigneeId;
    await answers.restore(weekResource(task.date, memberId));
    await place(amend, task.id, task);
  });
}

const changeTask = (workspace: Workspace, id: TaskId, body: TaskChangeRequest) =>
  writeTask(workspace, requestTo("PATCH /tasks/{id}", { params: { id }, body }));

const differences = (task: Record<string, unknown>, values: TaskValues) =>
  Object.entries(values).filter(([field, value]) => task[field] !== value);

/** Every try with one `id` ends in one task, with the values of the last. */
export async function assignTask(workspace: Workspace, id: TaskId, values: TaskValues) {
  const body = { ...values, id };
  const task = await writeTask(workspace, requestTo("POST /tasks", { body }));
  // An earlier try got through unanswered, and the form was edited since.
  const change = differences(task, values);
  return change.length === 0 ? task : changeTask(workspace, id, Object.fromEntries(change));
}

/**
 * One form's tries at saving a task. Only what she changed is sent, so another manager's edit
 * stands. A field once sent is sent again, since that try may have got through.
 */
export function createTaskEdit(workspace: Workspace, task: Task) {
  const edited = new Set<string>();
  return (values: TaskValues) => {
    for (const [field] of differences(task, values)) edited.add(field);
    const change = Object.entries(values).filter(([field]) => edited.has(field));
    return changeTask(workspace, task.id, Object.fromEntries(change));
  };
}

export const reopenTask = (workspace: Workspace, id: TaskId) =>
  writeTask(workspace, requestTo("POST /tasks/{id}/reopen", { params: { id }, body: {} }));

/** `onGone` is called before the task leaves the screens, so that its own can close first. */
export async function deleteTask(workspace: Workspace, id: TaskId, onGone: () => void) {
  function show(amend: Amend) {
    onGone();
    return place(amend, id);
  }
  const request = requestTo("DELETE /tasks/{id}", { params: { id }, query: {} });
  try {
    await managerWrite(workspace, request, (_, amend) => show(amend));
  } catch (error) {
    // An earlier try, or another manager, has already deleted it.
    if (!isRefusal(error, 404)) throw error;
    await show(amendments(workspace, workspace.now()));
  }
}
