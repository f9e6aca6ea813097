import type { Push } from "@shiftpoints/contract";
import { layOverDays } from "@shiftpoints/pending-actions";

import type { Workspace } from "../data/session/workspace";
import { ownDaysOf } from "../data/weeks/knownWeeks";
import { narrowedTo } from "./pushNotices";

/** Leaves out of pushes what is no news on this phone: tasks that she has done, and work done elsewhere. */
export function newsHere(pushes: readonly Push[], workspace: Workspace): Push[] {
  const { account, completedHere, weeks, now, zone } = workspace;
  const days = layOverDays(ownDaysOf(weeks.getState()), account.queue.list(), now(), zone);
  // The server does not know of unsent work, and a new phone may not have its days yet.
  const completions = [
    ...days.flatMap((day) => day.tasks),
    ...pushes
      .filter(({ about }) => about === "completion")
      .map(({ taskId, createdAt }) => ({ id: taskId, completedAt: createdAt })),
  ];

  function isNews({ about, createdAt }: Push, taskId: string) {
    if (about === "completion") return completedHere.store.getState().includes(taskId);
    if (about !== "newTask" && about !== "reopened") return true;
    return !completions.some(
      ({ id, completedAt }) => id === taskId && completedAt && completedAt >= createdAt,
    );
  }

  return pushes.flatMap((push) => {
    const tasks = push.tasks.filter(({ id }) => isNews(push, id));
    if (tasks.length === push.tasks.length) return push;
    return tasks.length > 0 ? narrowedTo(tasks, push) : [];
  });
}
