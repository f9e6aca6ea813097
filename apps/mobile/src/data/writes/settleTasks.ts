import type { Day, SettleAction, Settled, Task, TaskId } from "@shiftpoints/contract";

import { requestTo } from "../http/request";
import type { Workspace } from "../session/workspace";
import { managerWrite } from "./managerWrite";
import { seenOf } from "./taskWrites";

/** A task as the screen showed it, or one of a day's excused ones. */
export type TaskToSettle = Task | Pick<Task, "id" | "title" | "assigneeId" | "date">;

/** What the answer alone tells of a day. A reopened task comes with the fetch that follows. */
function settledDay(day: Day, action: SettleAction, ids: TaskId[], reason: string | null): Day {
  const isSettled = ({ id }: { id: TaskId }) => ids.includes(id);
  if (action !== "excuse") {
    return {
      ...day,
      tasks: day.tasks.map((task) => (isSettled(task) ? { ...task, flag: null } : task)),
    };
  }
  const excused = day.tasks.filter(isSettled).map(({ id, title, start, overnight, updatedAt }) => ({
    id,
    title,
    start,
    overnight,
    updatedAt,
    reason,
  }));
  const tasks = day.tasks.filter((task) => !isSettled(task));
  return { ...day, tasks, excused: [...day.excused, ...excused] };
}

/** Excuses or reopens tasks, or dismisses their flags. Any that has changed meanwhile is skipped. */
export function settleTasks(
  workspace: Workspace,
  action: SettleAction,
  shown: readonly TaskToSettle[],
  typedReason = "",
): Promise<Settled> {
  const reason = typedReason.trim() || null;
  const tasks = shown.map((task) => ({
    id: task.id,
    ...("status" in task ? seenOf(task, workspace) : { seenStatus: "excused" as const }),
  }));
  const request = requestTo("POST /tasks/settle", { body: { action, reason, tasks } });
  return managerWrite(workspace, request, ({ settled }, amend) =>
    amend.days((day) => settledDay(day, action, settled, reason)),
  );
}
