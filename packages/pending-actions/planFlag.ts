import type { FlagReason } from "@shiftpoints/contract";
import { changedSinceSeen, laterOf, toInstant } from "@shiftpoints/rules";

import { isWaiting, newAction } from "./action";
import type { FlagAction } from "./kinds/flag";
import type { PendingAction } from "./kinds/table";
import { waitingCompletionOf } from "./planCompletion";
import { RefusedOnTheSpot, type Tap, tappedTask } from "./tap";

/** "Can't do it", "Ticked by mistake", or with no reason "Withdraw flag". */
type FlagTap = Omit<Tap, "repeats"> & { reason: FlagReason | null };

function checkCanRaise(tap: FlagTap, held: readonly PendingAction[], now: number) {
  const task = tappedTask(tap, held);
  if (tap.reason === "mistake") {
    const isTicked = task.completedAt || waitingCompletionOf(task, held, now, tap.zone);
    if (!isTicked) throw new RefusedOnTheSpot({ kind: "changed", how: "reopened" });
  } else if (task.completedAt) {
    throw new RefusedOnTheSpot({ kind: "outdone" });
  } else if (changedSinceSeen(task, tap.seen).length > 0) {
    throw new RefusedOnTheSpot({ kind: "changed", how: "rewritten" });
  }
}

/** The action for a tap. A second tap gives the first one's action. Throws RefusedOnTheSpot. */
export function planFlag(tap: FlagTap, held: readonly PendingAction[]): FlagAction {
  const { id, seen, reason, note, zone } = tap;
  const latest = held.filter((action) => action.taskId === seen.id && isWaiting(action)).at(-1);
  if (latest?.kind === "flag" && latest.reason === reason && latest.note === note) {
    if (latest.seenUpdatedAt === seen.updatedAt) return latest;
  }

  // The tap came after what the screen showed, whatever the clock says.
  const madeAt = laterOf(toInstant(tap.tappedAt), seen.completedAt ?? seen.givenAt);
  if (reason) checkCanRaise(tap, held, Date.parse(madeAt));
  return { ...newAction(id, seen, note, zone), kind: "flag", reason, madeAt };
}
