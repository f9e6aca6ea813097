import { dateAt, daysBetween, type Instant, toInstant } from "./calendar";
import { isPastDeadline } from "./deadline";
import type { TaskFacts } from "./task";

/** How many days after it was due a completion made in time may still arrive. */
export const LATE_ARRIVAL_DAYS = 14;

export type CompletionClaim = {
  /** When the person says she finished, in epoch milliseconds. */
  claimedAt: number;
  /** This very tap completed the task before. */
  wasApplied: boolean;
};

export type CompletionVerdict =
  | { outcome: "completed"; completedAt: Instant }
  | { outcome: "already_completed" | "reopened" | "task_not_due" | "task_missed" };

/** Decides a completion of one of the caller's own tasks. The order of the steps matters. */
export function judgeCompletion(
  task: TaskFacts,
  { claimedAt, wasApplied }: CompletionClaim,
  now: number,
  zone: string,
): CompletionVerdict {
  if (task.completedAt) return { outcome: "already_completed" };
  if (wasApplied || (task.reopenedAt && claimedAt < Date.parse(task.reopenedAt))) {
    return { outcome: "reopened" };
  }

  const today = dateAt(now, zone);
  if (task.date > today) return { outcome: "task_not_due" };

  const isPossible =
    claimedAt <= now &&
    claimedAt >= Date.parse(task.givenAt) &&
    dateAt(claimedAt, zone) >= task.date;
  const completedAt = isPossible ? claimedAt : now;

  const isTooLate =
    isPastDeadline(task, { now: completedAt, zone }) ||
    daysBetween(task.dueThrough, today) > LATE_ARRIVAL_DAYS;
  if (isTooLate) return { outcome: "task_missed" };

  return { outcome: "completed", completedAt: toInstant(completedAt) };
}
