import type { Day, Task } from "@shiftpoints/contract";
import { isPastDeadline, type StepResult } from "@shiftpoints/rules";

import type { Refusal } from "./action";
import type { Completion } from "./kinds/completion";
import { isNewerThanSeen, type PendingAction } from "./kinds/table";
import { type HerLists, NO_LISTS, supersedes, waitingSharedTicks } from "./sharedLists";

/** "Confirm", with all that the phone knew at that moment. */
export type Tap = {
  id: string;
  /** The task as the screen showed it. */
  seen: Task;
  /** Its day as the server last gave it. A refresh may have come while the question was open. */
  day: Day | undefined;
  /** Her shared lists, likewise. */
  lists?: HerLists;
  note: string | null;
  results?: StepResult[];
  tappedAt: number;
  zone: string;
  /** A refused completion that this one sends again, with its own answers. */
  repeats?: Completion;
};

/** The phone can tell that the server would refuse this tap, so nothing is queued. */
export class RefusedOnTheSpot extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal) {
    super(`Refused on the spot: ${refusal.kind}`);
    this.refusal = refusal;
  }
}

const takenAway = () => new RefusedOnTheSpot({ kind: "changed", how: "takenAway" });

/** A shared task that the server's copy of her day does not have yet. */
function tappedSharedTask(tap: Tap, held: readonly PendingAction[]): Task | undefined {
  const { seen, day, lists = NO_LISTS, tappedAt: now, zone } = tap;
  if (!seen.shared || day?.tasks.some((task) => supersedes(task, seen))) return undefined;
  const tick = waitingSharedTicks(held).find(({ taskId }) => taskId === seen.id);
  if (tick || !seen.unassigned) return tick?.sharedTask;

  const listed = lists.undone.find(({ id }) => id === seen.id);
  if (listed) return listed;
  if (lists.done.some(({ id }) => id === seen.id) || isPastDeadline(seen, { now, zone }))
    return seen;
  throw takenAway();
}

/** The tapped task as the phone now has it. Throws RefusedOnTheSpot if it is known to be gone. */
export function tappedTask(tap: Tap, held: readonly PendingAction[]): Task {
  const shared = tappedSharedTask(tap, held);
  if (shared) return shared;

  const { seen, day } = tap;
  const task = day?.tasks.find(({ id }) => id === seen.id) ?? seen;
  const hasLeftItsDay = day && ![...day.tasks, ...day.excused].some(({ id }) => id === seen.id);
  // The signal can fail between a refusal and the fetching of its week.
  const wasRefusedAsGone = held.some(
    (action) =>
      action.taskId === seen.id &&
      action.refusal?.kind === "changed" &&
      action.refusal.how === "takenAway" &&
      !isNewerThanSeen(task, action),
  );
  if (hasLeftItsDay || wasRefusedAsGone) throw takenAway();
  return task;
}
