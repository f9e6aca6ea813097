import type { CompanyId, Day } from "@shiftpoints/contract";

import { includesResults } from "./answers";
import { type FlagAction, isMistakeFlag } from "./kinds/flag";
import { isNewerThanSeen, type PendingAction, timeOf } from "./kinds/table";
import type { Queue } from "./queue";

/** Whether refused work is now on the server, note and all, so that its card has no more to say. */
export function wasCredited(action: PendingAction, days: readonly Day[]): boolean {
  const { refusal, taskId, note } = action;
  // Work that was refused as missed is credited through a flag that she raises herself.
  const awaitsCredit = refusal?.isFlagged || refusal?.kind === "missed";
  if (isMistakeFlag(action) || !refusal || !taskId) return false;
  const day = days.find(({ date }) => date === action.date);
  // A routine may have made the task again under another id. Credit gives that one her time.
  const task = day?.tasks.find(({ id, routineId, title, completedAt }) =>
    id === taskId
      ? awaitsCredit
      : routineId && title === action.title && completedAt === timeOf(action),
  );
  if (!day || !task?.completedAt || !isNewerThanSeen(task, action)) return false;
  if ("results" in action && !includesResults(task.results, action.results)) return false;

  const lacksBonus = action.kind === "completion" && action.shownBonus > day.bonusPoints;
  return (!note || note === task.note) && (action.wasAnnounced || !lacksBonus);
}

/** Notes that the refused completions which came before a "Ticked by mistake" are taken back. */
export async function disownRefused(queue: Queue, { taskId, position }: FlagAction) {
  for (const action of queue.list()) {
    const isBefore = action.taskId === taskId && action.position < position;
    if (!isBefore || action.kind !== "completion" || !action.refusal) continue;
    const refusal = { ...action.refusal, isFlagged: false, isDisowned: true };
    await queue.update(action.id, { refusal });
  }
}

/** Lets what was refused for her removal wait again. Its id keeps it from counting twice. */
export function resumeAfterRemoval(queue: Queue, companyId: CompanyId) {
  const toResume = queue
    .list()
    .filter(({ refusal }) => refusal?.kind === "removed" && !refusal.isDisowned)
    .filter((action) => (action.companyId ?? companyId) === companyId);
  return Promise.allSettled(
    toResume.map(({ id }) => queue.update(id, { refusal: null, wasAnnounced: false })),
  );
}
