import { isPastDeadline, toInstant } from "@shiftpoints/rules";

import type { Ledger, TaskChange } from "./ledger";
import type { LedgerRows } from "./ledgerRows";

/** A flag or a dismissal changes no figure. */
const changesNoFigure = ({ event }: TaskChange) =>
  event.kind.startsWith("flag") || event.kind === "miss_dismissed";

/** The days that these changes alter after they were over. A night is over at the next noon. */
export function lateChangesOf({ tasks, present }: Ledger, changes: TaskChange[]) {
  const days = new Map<string, LedgerRows["lateChanges"][number]>();
  for (const change of changes) {
    const task = tasks.get(change.taskId);
    if (!task || changesNoFigure(change)) continue;
    // A credit can bring a task to a past day.
    for (const { membershipId, date, overnight } of [task, change.task ?? task]) {
      if (!isPastDeadline({ dueThrough: date, overnight }, present)) continue;
      days.set(membershipId + date, { membershipId, date, changedAt: toInstant(present.now) });
    }
  }
  return [...days.values()];
}
