import type { FlagReason } from "@shiftpoints/contract";
import { changedSinceSeen, laterOf, toInstant } from "@shiftpoints/rules";

import { type FlagAction, isWaiting, newAction, type PendingAction } from "./action";
import { RefusedOnTheSpot, type Tap, tappedTask } from "./tap";

/** "Can't do it", or with no reason "Withdraw flag". */
type FlagTap = Omit<Tap, "repeats"> & { reason: FlagReason | null };

/** The action for a tap. A second tap gives the first one's action. Throws RefusedOnTheSpot. */
export function planFlag(tap: FlagTap, held: readonly PendingAction[]): FlagAction {
  const { id, seen, reason, note, zone } = tap;
  const latest = held.filter((action) => action.taskId === seen.id && isWaiting(action)).at(-1);
  if (latest?.kind === "flag" && latest.reason === reason && latest.note === note) {
    if (latest.seenUpdatedAt === seen.updatedAt) return latest;
  }

  const task = reason ? tappedTask(tap, held) : seen;
  if (reason && task.completedAt) throw new RefusedOnTheSpot({ kind: "outdone" });
  if (reason && changedSinceSeen(task, seen).length > 0) {
    throw new RefusedOnTheSpot({ kind: "changed", how: "rewritten" });
  }
  const madeAt = laterOf(toInstant(tap.tappedAt), seen.givenAt);
  return { ...newAction(id, seen, note, zone), kind: "flag", reason, madeAt };
}
