import {
  type AssignTaskRequest,
  type SeenByManager,
  type Task,
  type TaskId,
  taskIdSchema,
} from "@shiftpoints/contract";
import {
  compareTasks,
  isItsDayOver,
  type Present,
  presentAt,
  type StateFacts,
  taskStatus,
} from "@shiftpoints/rules";

import { newId } from "../../device/newId";
import { ApiRefusal, isRefusal } from "../http/apiError";
import { type Request, requestTo } from "../http/request";
import type { Workspace } from "../session/workspace";
import { type Amend, amendments, managerWrite } from "./managerWrite";
import { alreadyHas, changesTo } from "./taskDetails";

export type TaskValues = Omit<AssignTaskRequest, "id">;

/** Stands for the miss that a task left until the next fetch, so that its day never shows as 100%. */
function missLeftBy(was: Task, task: Task | undefined, present: Present): Task[] {
  const hasMoved = task && (task.date !== was.date || task.assigneeId !== was.assigneeId);
  if (!hasMoved || was.completedAt || task.completedAt || !isItsDayOver(was, present)) return [];
  return [
    {
      ...was,
      id: taskIdSchema.parse(newId()),
      handedOnAs: was.id,
      dueThrough: was.date,
      flag: null,
    },
  ];
}

/** Takes `goneIds` off the days that the phone holds, and leaves each of `tasks` in its own day. */
export function showTasks(amend: Amend, tasks: Task[], goneIds: TaskId[] = []) {
  const ids = new Set([...goneIds, ...tasks.map(({ id }) => id)]);
  const byId = new Map(tasks.map((task) => [task.id, task]));
  return amend.days((day, ownerId) => {
    const others = day.tasks.filter(({ id }) => !ids.has(id));
    const own = tasks.filter((task) => task.date === day.date && task.assigneeId === ownerId);
    const misses = day.tasks.flatMap((was) => missLeftBy(was, byId.get(was.id), amend.present));
    const excused = day.excused.filter(({ id }) => !ids.has(id));
    return { ...day, tasks: [...others, ...misses, ...own].sort(compareTasks), excused };
  });
}

async function showTask({ account, weekAt }: Workspace, task: Task, amend: Amend) {
  const memberId = task.assigneeId === account.userId ? undefined : task.assigneeId;
  if (!task.unassigned) await weekAt(task.date, memberId).restore();
  await showTasks(amend, [task]);
}

const writeTask = (workspace: Workspace, request: Request<Task>) =>
  managerWrite(workspace, request, (task, amend) => showTask(workspace, task, amend));

export async function readTask({ send }: Workspace, id: TaskId): Promise<Task> {
  return (await send(requestTo("GET /tasks/{id}", { params: { id } }))).data;
}

export type SeenTask = StateFacts & Pick<Task, "excuse" | "updatedAt">;

/** What the screen shows of a task. The server refuses a write if that is no longer true. */
export const seenOf = (task: SeenTask, { now, zone }: Workspace): SeenByManager => ({
  seenStatus: task.excuse ? "excused" : taskStatus(task, presentAt(now(), zone)),
  seenUpdatedAt: task.updatedAt,
});

/** Puts the task that came with a refusal on the screens, and gives it. Throws any other error. */
async function showChangedTask(workspace: Workspace, error: unknown): Promise<Task> {
  if (!isRefusal(error, 409) || !error.task) throw error;
  const amend = amendments(workspace, workspace.now());
  // The refusal must be told, even if the cache cannot take the task.
  await showTask(workspace, error.task, amend).catch(() => undefined);
  return error.task;
}

/** The task as it now is. `isStale` says that it had changed, so that nothing was written. */
type Outcome = { task: Task; isStale: boolean };

async function writeUnlessChanged(workspace: Workspace, request: Request<Task>): Promise<Outcome> {
  try {
    return { task: await writeTask(workspace, request), isStale: false };
  } catch (error) {
    return { task: await showChangedTask(workspace, error), isStale: true };
  }
}

/** Every try with one `id` ends in one task, with the values of the last. */
export async function assignTask(workspace: Workspace, id: TaskId, values: TaskValues) {
  const task = await writeTask(workspace, requestTo("POST /tasks", { body: { ...values, id } }));
  if (alreadyHas(task, values)) return task;
  // An earlier try got through unanswered, and the form was edited since.
  const body = { ...changesTo(task, values), ...seenOf(task, workspace) };
  return writeTask(workspace, requestTo("PATCH /tasks/{id}", { params: { id }, body }));
}

/**
 * One form's tries at saving a task. Only the fields that the manager changed are sent. A field
 * once sent is sent again, since that try may have got through.
 */
export function createTaskEdit(workspace: Workspace, opened: Task) {
  const sentFields = new Set<string>();
  let unansweredTries: TaskValues[] = [];
  let seen = opened;

  async function send(values: TaskValues) {
    for (const field of Object.keys(changesTo(seen, values))) sentFields.add(field);
    const change = Object.entries(values).filter(([field]) => sentFields.has(field));
    const body = { ...Object.fromEntries(change), ...seenOf(seen, workspace) };
    const request = requestTo("PATCH /tasks/{id}", { params: { id: seen.id }, body });
    const outcome = await writeUnlessChanged(workspace, request).catch((error) => {
      if (!(error instanceof ApiRefusal)) unansweredTries.push(values);
      throw error;
    });
    seen = outcome.task;
    return outcome;
  }

  const isLeftByOwnTry = (task: Task) =>
    !task.completedAt && unansweredTries.some((tried) => alreadyHas(task, tried));

  return {
    hasSent: (field: string) => sentFields.has(field),

    async save(values: TaskValues): Promise<Outcome> {
      const outcome = await send(values);
      const goesAgain = outcome.isStale && isLeftByOwnTry(outcome.task);
      unansweredTries = [];
      return goesAgain ? send(values) : outcome;
    },
  };
}

export async function reopenTask(
  workspace: Workspace,
  shown: Task,
  reason?: string,
): Promise<Outcome> {
  const input = { params: { id: shown.id }, body: { reason, ...seenOf(shown, workspace) } };
  const { task, isStale } = await writeUnlessChanged(
    workspace,
    requestTo("POST /tasks/{id}/reopen", input),
  );
  // An earlier try, or another manager, may have done just what was asked.
  const isReopened = task.status === "assigned" && task.reopenedAt !== shown.reopenedAt;
  return { task, isStale: isStale && !isReopened };
}

/**
 * Gives the task as it now is if it had changed, and so was not deleted. `onGone` is called before
 * a deleted task leaves the screens, so that its own can close first.
 */
export async function deleteTask(workspace: Workspace, shown: Task, onGone: () => void) {
  const { id } = shown;
  function show(amend: Amend) {
    onGone();
    return showTasks(amend, [], [id]);
  }
  const request = requestTo("DELETE /tasks/{id}", {
    params: { id },
    query: seenOf(shown, workspace),
  });
  try {
    await managerWrite(workspace, request, (_, amend) => show(amend));
  } catch (error) {
    if (!isRefusal(error, 404)) return showChangedTask(workspace, error);
    // An earlier try, or another manager, has already deleted it.
    await show(amendments(workspace, workspace.now()));
  }
  return undefined;
}
