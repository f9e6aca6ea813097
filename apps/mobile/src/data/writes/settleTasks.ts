import {
  type Day,
  type Flag,
  flagFields,
  flagsOf,
  flagsWithOwn,
  type ListedTask,
  type SettleAction,
  type Settled,
  type Task,
  type TaskId,
} from "@shiftpoints/contract";

import { requestTo } from "../http/request";
import type { Workspace } from "../session/workspace";
import { managerWrite } from "./managerWrite";
import { seenOf } from "./taskWrites";

/** A task as the screen showed it, one of a day's excused ones, or one of a shared list on Today. */
export type TaskToSettle =
  | Task
  | Pick<Task, "id" | "title" | "assigneeId" | "date">
  | (ListedTask & { assigneeId?: undefined; flag?: undefined });

type Asked = { id: TaskId; flag?: Pick<Flag, "userId" | "reason"> };

/** Credit and Dismiss are about the task's `flag`, and leave any others. */
function askedOf(task: TaskToSettle, workspace: Workspace) {
  const { id } = task;
  if (!("status" in task)) return { id, seenStatus: "excused" as const };
  const flag = task.flag?.userId && { userId: task.flag.userId, reason: task.flag.reason };
  return { id, flag, ...seenOf(task, workspace) };
}

function flagsLeft(task: Task, action: SettleAction, { flag: settled }: Asked) {
  if (action === "reopen" || !settled) return flagsWithOwn(task, null);
  const isOther = ({ userId, reason }: Flag) =>
    userId !== settled.userId || reason !== settled.reason;
  return flagFields(flagsOf(task).filter(isOther));
}

/** What the answer alone tells of a day. A reopened, credited or checked task comes with the next fetch. */
function settledDay(day: Day, action: SettleAction, settled: Asked[], reason: string | null): Day {
  if (action === "pass" || action === "sendBack") return day;
  const isSettled = (task: Task) => settled.some(({ id }) => id === task.id);
  if (action !== "excuse") {
    const tasks = day.tasks.map((task) => {
      const asked = settled.find(({ id }) => id === task.id);
      return asked ? { ...task, ...flagsLeft(task, action, asked) } : task;
    });
    return { ...day, tasks };
  }
  const excused = day.tasks
    .filter(isSettled)
    .map(({ id, title, start, overnight, groupId, handedOnAs, updatedAt }) => ({
      id,
      title,
      start,
      overnight,
      groupId,
      handedOnAs,
      updatedAt,
      reason,
    }));
  const tasks = day.tasks.filter((task) => !isSettled(task));
  return { ...day, tasks, excused: [...day.excused, ...excused] };
}

/** Excuses, reopens, credits or checks tasks, or dismisses their flags. Any that has changed is skipped. */
export function settleTasks(
  workspace: Workspace,
  action: SettleAction,
  shown: readonly TaskToSettle[],
  typedReason = "",
): Promise<Settled> {
  const reason = typedReason.trim() || null;
  const tasks = shown.map((task) => askedOf(task, workspace));
  const request = requestTo("POST /tasks/settle", { body: { action, reason, tasks } });
  return managerWrite(workspace, request, ({ settled }, amend) => {
    const done = tasks.filter(({ id }) => settled.includes(id));
    return amend.days((day) => settledDay(day, action, done, reason));
  });
}
