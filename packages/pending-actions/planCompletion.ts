import type { Task } from "@shiftpoints/contract";
import { type CompletionVerdict, type Instant, laterOf, toInstant } from "@shiftpoints/rules";

import { isWaiting, newAction, type Refusal } from "./action";
import { answersFor, resultsThatStand } from "./answers";
import { type Completion, foreseeVerdict } from "./kinds/completion";
import type { PendingAction } from "./kinds/table";
import { layOverDays } from "./overlay";
import { isForAnyone } from "./sharedLists";
import { RefusedOnTheSpot, type Tap, tappedTask } from "./tap";

/** A task that must wait for its start is too early also on its own day. */
export const notDueRefusal = (task: Task | undefined): Refusal =>
  task?.notBefore ? { kind: "tooEarly", start: task.start } : { kind: "notDue" };

type Refused = Exclude<CompletionVerdict["outcome"], "completed">;

const refusalsOf = (
  task: Task,
  { steps = [], results = [] }: Completion,
): Record<Refused, Refusal> => ({
  already_completed: { kind: "outdone" },
  rewritten: { kind: "changed", how: "rewritten" },
  reopened: { kind: "changed", how: "reopened" },
  task_not_due: notDueRefusal(task),
  task_missed: { kind: "missed" },
  proof_missing: { kind: "proofMissing", lacksOnlyNote: results.length === steps.length },
  too_late: { kind: "tooLate" },
});

function completionOf(tap: Tap, completedAt: Instant): Completion {
  const { id, seen, note, zone, repeats } = tap;
  return {
    ...newAction(id, seen, note, zone),
    ...answersFor(seen, repeats ? resultsThatStand(repeats, seen) : tap.results),
    kind: "completion",
    completedAt,
    dueThrough: seen.dueThrough,
    zoneThen: seen.notBefore ? zone : undefined,
    shownPoints: null,
    shownBonus: 0,
  };
}

/** Work that is sent again keeps its own time, where its date stands and that time still counts. */
function withOwnTime(tap: Tap, task: Task) {
  const { repeats, tappedAt, zone } = tap;
  if (repeats?.date !== task.date) return undefined;
  const action = completionOf(tap, repeats.completedAt);
  const verdict = foreseeVerdict(task, action, tappedAt, zone);
  const isKept = verdict.outcome === "completed" && verdict.completedAt === repeats.completedAt;
  return isKept ? action : undefined;
}

/** The unsent completion for which the phone shows this task as completed. */
export const waitingCompletionOf = (
  task: Task,
  held: readonly PendingAction[],
  now: number,
  zone: string,
) =>
  held.find(
    (action): action is Completion =>
      action.kind === "completion" &&
      action.taskId === task.id &&
      isWaiting(action) &&
      foreseeVerdict(task, action, now, zone).outcome === "completed",
  );

/** Where a colleague is known to be first, it is sent all the same, for the task's history. */
function afterColleague(tap: Tap, held: readonly PendingAction[], tappedAt: Instant) {
  const { seen, lists } = tap;
  const first = lists?.done.find(({ id, userId }) => id === seen.id && userId !== seen.assigneeId);
  if (!first || !isForAnyone(seen)) return undefined;
  const earlier = held.find(
    (action): action is Completion =>
      action.kind === "completion" && action.taskId === seen.id && isWaiting(action),
  );
  return earlier ?? { ...completionOf(tap, tappedAt), cameAfter: first.userName, shownPoints: 0 };
}

/**
 * The action for a tap, with what its toast will say. A second tap gives the first one's action.
 * Throws RefusedOnTheSpot.
 */
export function planCompletion(tap: Tap, held: readonly PendingAction[]): Completion {
  const { seen, zone } = tap;
  // The task showed as given or reopened, so the tap came after that, whatever the clock says.
  const openSince = laterOf(seen.givenAt, seen.reopenedAt ?? seen.givenAt);
  const tappedAt = laterOf(toInstant(tap.tappedAt), openSince);
  const now = Date.parse(tappedAt);

  const second = afterColleague(tap, held, tappedAt);
  if (second) return second;

  const task = tappedTask(tap, held);
  const earlier = waitingCompletionOf(task, held, now, zone);
  if (earlier) return earlier;

  const action = withOwnTime(tap, task) ?? completionOf(tap, tappedAt);
  const { outcome } = foreseeVerdict(task, action, now, zone);
  if (outcome !== "completed") throw new RefusedOnTheSpot(refusalsOf(task, action)[outcome]);
  if (isForAnyone(task)) {
    return { ...action, shownPoints: task.points, sharedTask: { ...task, unassigned: undefined } };
  }

  const bonusWith = (actions: readonly PendingAction[]) =>
    layOverDays(tap.day ? [tap.day] : [], actions, now, zone)[0]?.bonusPoints ?? 0;
  const shownBonus = bonusWith([...held, action]) - bonusWith(held);
  return { ...action, shownPoints: task.points, shownBonus };
}

/** Whether one tap can send a refused completion again, for its task as that now is. */
export function canRepeat(refused: Completion, task: Task, now: number): boolean {
  const zone = refused.timeZone;
  const tap = {
    id: "",
    seen: task,
    day: undefined,
    note: refused.note,
    tappedAt: now,
    zone,
    repeats: refused,
  };
  const action = withOwnTime(tap, task) ?? completionOf(tap, toInstant(now));
  return foreseeVerdict(task, action, now, zone).outcome === "completed";
}
