import type { Day, DoneSharedTask, SharedTasks, Task, UserId } from "@shiftpoints/contract";
import { latestCompletionFirst, type Present, sortSharedTasks } from "@shiftpoints/rules";

import { isWaiting } from "./action";
import type { Completion } from "./kinds/completion";
import { isNewerThanSeen, type PendingAction } from "./kinds/table";

/** Her shared lists, with all that the phone knows beside the server's last answer about them. */
export type HerLists = Pick<SharedTasks, "done" | "lists"> & {
  /** Of every date. Each is `unassigned`, and has her as its `assigneeId`. */
  undone: Task[];
};

export const NO_LISTS: HerLists = { undone: [], done: [], lists: [] };

/** It is on a list, and nobody has completed it. */
export const isForAnyone = (task: Task): boolean => Boolean(task.shared && task.unassigned);

export const supersedes = (copy: Task, other: Task): boolean =>
  copy.id === other.id && copy.updatedAt > other.updatedAt;

export const waitingSharedTicks = (actions: readonly PendingAction[]) =>
  actions.filter(
    (action): action is Completion & { sharedTask: Task } =>
      action.kind === "completion" && Boolean(action.sharedTask) && isWaiting(action),
  );

/** The signal can fail between a refusal and the fetching of the lists. */
function winnerInRefusals(task: Task, actions: readonly PendingAction[]) {
  return actions
    .filter((action) => action.taskId === task.id && !isNewerThanSeen(task, action))
    .flatMap(({ refusal }) => (refusal?.kind === "doneByOther" ? refusal.doneBy : []))
    .at(-1);
}

/** `days` are her own, as the server gave them. */
export function layOverLists(
  answer: SharedTasks,
  days: readonly Day[],
  actions: readonly PendingAction[],
  userId: UserId,
): HerLists {
  const onHerDays = new Map(days.flatMap((day) => day.tasks).map((task) => [task.id, task]));
  const ticks = new Map(waitingSharedTicks(actions).map((tick) => [tick.taskId, tick]));
  const undone: Task[] = [];
  const done = [...answer.done];

  for (const listed of [...answer.tasks, ...answer.upcoming]) {
    const task = { ...listed, assigneeId: userId };
    const hers = onHerDays.get(task.id);
    const hasComeToHer = hers && supersedes(hers, task);
    const completedAt = (hasComeToHer ? hers : ticks.get(task.id))?.completedAt;
    // No screen calls her by name.
    const by = completedAt
      ? { userId, userName: "", completedAt }
      : winnerInRefusals(task, actions);
    if (by) done.push({ ...task, dueAt: task.dueAt ?? by.completedAt, ...by });
    else if (!hasComeToHer) undone.push(task);
  }
  return { undone, done, lists: answer.lists };
}

export type RunningList = SharedTasks["lists"][number] & {
  open: Task[];
  /** The latest first. */
  done: DoneSharedTask[];
};

/** The lists that can be worked on now. They change at noon and midnight, without the server. */
export function runningLists({ undone, done, lists }: HerLists, present: Present): RunningList[] {
  const withDeadlines = done.map((task) => ({ ...task, keptDeadline: task.dueAt }));
  const sorted = sortSharedTasks([...undone, ...withDeadlines], present);
  const ids = new Set([...sorted.open, ...sorted.done].map(({ id }) => id));
  return lists
    .map((list) => {
      const isOnIt = ({ id, routineId }: Task | DoneSharedTask) =>
        ids.has(id) && routineId === list.routineId;
      return {
        ...list,
        open: undone.filter(isOnIt),
        done: done.filter(isOnIt).sort(latestCompletionFirst),
      };
    })
    .filter((list) => list.open.length + list.done.length > 0);
}
