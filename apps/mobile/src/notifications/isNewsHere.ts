import type { Push } from "@shiftpoints/contract";
import { layOverDays } from "@shiftpoints/pending-actions";

import { ownDaysOf } from "../data/answers/knownWeeks";
import type { Workspace } from "../data/session/workspace";

/** Whether a push is worth a notice, by what this phone knows and the server does not. */
export function isNewsHere(push: Push, workspace: Workspace): boolean {
  const { account, completedHere, weeks, now, zone } = workspace;
  if (push.about === "completion") {
    return push.tasks.some(({ id }) => completedHere.store.getState().includes(id));
  }
  if (push.about !== "newTask" && push.about !== "reopened") return true;

  // Her completion may not have reached the server when it gave out the push.
  const doneSince = layOverDays(ownDaysOf(weeks.getState()), account.queue.list(), now(), zone)
    .flatMap((day) => day.tasks)
    .filter(({ completedAt }) => completedAt && completedAt >= push.createdAt)
    .map((task) => task.id);
  return push.tasks.some(({ id }) => !doneSince.includes(id));
}
