import {
  type AssignedBatch,
  type Meanwhile,
  type Member,
  type Task,
  type TaskId,
  taskIdSchema,
  type UserId,
} from "@shiftpoints/contract";
import type { LocalDate } from "@shiftpoints/rules";

import { requestTo } from "../http/request";
import type { Workspace } from "../session/workspace";
import { createOnce } from "./createOnce";
import { managerWrite } from "./managerWrite";
import { type SeenTask, seenOf, showTasks, type TaskValues } from "./taskWrites";
import { teamResource } from "./team";

/** What a change to many tasks did. */
export type BatchOutcome = {
  /** How many it changed. */
  count: number;
  skipped: TaskId[];
  meanwhile?: Meanwhile;
  /** Who lost tasks, and who has the changed ones now. */
  from: Member[];
  to: Member[];
  /** Takes the change back, except for the tasks that have changed since. Safe to repeat. */
  undo: () => Promise<{ skipped: TaskId[] }>;
};

/** As much of a task as it takes to give or move it. Today has no more of a shared list's. */
export type TaskToMove = SeenTask &
  Pick<Task, "id" | "title" | "start" | "overnight" | "durationMin" | "unassigned"> & {
    assigneeId?: UserId | null;
  };

async function assigneesOf({ browsed }: Workspace, tasks: TaskToMove[]) {
  // The change is made, and must be told even without names.
  const team =
    browsed.peek(teamResource) ?? (await browsed.renew(teamResource).catch(() => undefined));
  const ids = new Set(tasks.filter((task) => !task.unassigned).map((task) => task.assigneeId));
  return team?.data.members.filter(({ userId }) => ids.has(userId)) ?? [];
}

/** One form's tries at assigning many tasks, all or none. */
export function createBatchAssigner(workspace: Workspace, options: { skipExisting?: true } = {}) {
  let answer: AssignedBatch;
  const assign = createOnce<TaskValues, TaskId>({
    idSchema: taskIdSchema,
    async create(tasks) {
      const request = requestTo("POST /tasks/batch", { body: { tasks, ...options } });
      answer = await managerWrite(workspace, request, (made, amend) =>
        showTasks(amend, made.tasks),
      );
    },
    remove: (ids) => workspace.send(requestTo("POST /tasks/batch/delete", { body: { ids } })),
  });

  return async (values: TaskValues[]): Promise<BatchOutcome & { existing: Task[] }> => {
    await assign(values);
    const { tasks, existing = [] } = answer;
    return {
      count: tasks.length,
      skipped: [],
      existing,
      from: [],
      to: await assigneesOf(workspace, tasks),
      undo: () => deleteTasks(workspace, tasks),
    };
  };
}

function restoreTasks(workspace: Workspace, tasks: { id: TaskId; seenUpdatedAt?: string }[]) {
  const request = requestTo("POST /tasks/batch/undo", { body: { tasks } });
  return managerWrite(workspace, request, async ({ tasks: restored }, amend) => {
    const dates = new Map(restored.map(({ id, date }) => [id, date]));
    const isReplacedMiss = ({ handedOnAs, date }: Task) =>
      handedOnAs && dates.get(handedOnAs) === date;
    await showTasks(
      amend,
      restored.filter((task) => !task.excuse && !task.unassigned),
      [...dates.keys()],
    );
    await amend.days((day) => ({
      ...day,
      tasks: day.tasks.filter((task) => !isReplacedMiss(task)),
    }));
  });
}

/** Gives or moves each task that is still as it was shown. `assigneeId` beside a task is its own. */
export async function changeTasks(
  workspace: Workspace,
  shown: { task: TaskToMove; assigneeId?: UserId }[],
  forAll: { assigneeId?: UserId; date?: LocalDate } = {},
): Promise<BatchOutcome> {
  const tasks = shown.map(({ task, assigneeId }) => ({
    id: task.id,
    assigneeId,
    ...seenOf(task, workspace),
  }));
  const request = requestTo("PATCH /tasks/batch", { body: { tasks, ...forAll } });
  const answer = await managerWrite(workspace, request, (made, amend) =>
    showTasks(amend, made.tasks),
  );

  const before = new Map(shown.map(({ task }) => [task.id, task]));
  // A task that was as wanted already has no change to take back.
  const changed = answer.tasks.filter((task) => task.updatedAt !== before.get(task.id)?.updatedAt);
  const taken = changed.flatMap(({ id, assigneeId }) => {
    const was = before.get(id);
    return was && was.assigneeId !== assigneeId ? was : [];
  });
  const seen = changed.map(({ id, updatedAt }) => ({ id, seenUpdatedAt: updatedAt }));
  return {
    count: changed.length,
    skipped: answer.skipped,
    meanwhile: answer.meanwhile,
    from: await assigneesOf(workspace, taken),
    to: await assigneesOf(workspace, changed),
    undo: () => restoreTasks(workspace, seen),
  };
}

/** Deletes each task that is still as it was shown. */
export async function deleteTasks(workspace: Workspace, shown: Task[]): Promise<BatchOutcome> {
  const tasks = shown.map((task) => ({ id: task.id, ...seenOf(task, workspace) }));
  const request = requestTo("POST /tasks/batch/delete", { body: { tasks } });
  const allBut = (kept: TaskId[]) => shown.filter(({ id }) => !kept.includes(id));
  const { skipped, meanwhile } = await managerWrite(workspace, request, (answer, amend) => {
    const goneIds = allBut(answer.skipped).map(({ id }) => id);
    return showTasks(amend, [], goneIds);
  });

  const gone = allBut(skipped);
  const named = gone.map(({ id }) => ({ id }));
  return {
    count: gone.length,
    skipped,
    meanwhile,
    from: await assigneesOf(workspace, gone),
    to: [],
    undo: () => restoreTasks(workspace, named),
  };
}

/** What some people have on a date, as the server has it now. */
export async function readTasksOn({ send }: Workspace, date: LocalDate, userIds: UserId[]) {
  const days = await Promise.all(
    userIds.map((userId) =>
      send(requestTo("GET /days/{date}", { params: { date }, query: { userId } })),
    ),
  );
  return days.flatMap(({ data }) => data.tasks);
}
