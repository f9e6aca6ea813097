import type { FlagReason } from "@shiftpoints/contract";
import { type FlagRefusal, flagRefusal, laterOf, toInstant } from "@shiftpoints/rules";

import { isWaiting, newAction, type Refusal } from "./action";
import { answersFor } from "./answers";
import type { FlagAction } from "./kinds/flag";
import type { PendingAction } from "./kinds/table";
import { waitingCompletionOf } from "./planCompletion";
import { RefusedOnTheSpot, type Tap, tappedTask } from "./tap";

/** "Can't do it", "Ticked by mistake", or with no reason "Withdraw flag". */
type FlagTap = Omit<Tap, "repeats"> & { reason: FlagReason | null };

const REFUSALS: Record<FlagRefusal, Refusal> = {
  task_completed: { kind: "outdone" },
  task_not_completed: { kind: "changed", how: "reopened" },
  reopened: { kind: "changed", how: "reopened" },
  rewritten: { kind: "changed", how: "rewritten" },
};

function checkCanRaise(
  reason: FlagReason,
  tap: FlagTap,
  held: readonly PendingAction[],
  now: number,
) {
  const task = tappedTask(tap, held);
  // A waiting tick can be called a mistake. It may yet be refused, so it bars no other flag.
  const tick = reason === "mistake" ? waitingCompletionOf(task, held, now, tap.zone) : undefined;
  const completedAt = tick?.completedAt ?? task.completedAt;
  const refusal = flagRefusal({ ...task, completedAt }, { reason, flaggedAt: now, seen: tap.seen });
  if (refusal) throw new RefusedOnTheSpot(REFUSALS[refusal]);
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
  if (reason) checkCanRaise(reason, tap, held, Date.parse(madeAt));
  // A credit gives the task these answers.
  const answers = reason === "did_it" && answersFor(seen, tap.results);
  return { ...newAction(id, seen, note, zone), ...answers, kind: "flag", reason, madeAt };
}
