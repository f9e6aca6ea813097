import { dateAt, daysBetween, type Instant, toInstant } from "./calendar";
import { isPastDeadline } from "./deadline";
import {
  answersOtherSteps,
  areSameSteps,
  missingProof,
  proofOf,
  type SentResult,
  type Step,
} from "./proof";
import { isBeforeItsStart, type StartFacts, type TaskFacts } from "./task";

/** How many days after it was due a completion made in time may still arrive. */
export const LATE_ARRIVAL_DAYS = 14;

/** The fields that make a task the job that it is. Its points, start, duration and type do not. */
const JOB_FIELDS = ["date", "title", "description", "steps"] as const;
export type JobField = (typeof JOB_FIELDS)[number];
type Job = { date: string; title: string; description: string; steps?: Step[] | null };

const differsIn = (field: JobField, task: Job, seen: Partial<Job>) =>
  field === "steps" ? !areSameSteps(seen.steps, task.steps) : seen[field] !== task[field];

/**
 * The fields that are no longer as the employee saw them. One that was not sent is not checked,
 * but her answers can still show that she saw other steps.
 */
export function changedSinceSeen(
  task: Job,
  seen: Partial<Job> | null | undefined,
  results: readonly SentResult[] = [],
): JobField[] {
  if (!seen) return [];
  return JOB_FIELDS.filter((field) =>
    seen[field] === undefined
      ? field === "steps" && answersOtherSteps(task.steps ?? [], results)
      : differsIn(field, task, seen),
  );
}

/** A time in which the assignee could complete a task, up to the deadline that it then had. */
export type Chance = { from: Instant; until: Instant };

type JudgedTask = TaskFacts & Job & StartFacts & { earlierChances?: readonly Chance[] };

export type CompletionClaim = {
  /** When the employee says that the work was finished, in epoch milliseconds. */
  claimedAt: number;
  /** This very tap completed the task before. */
  wasApplied: boolean;
  /** What the employee's screen showed. */
  seen?: Partial<Job> | null;
  results?: readonly SentResult[];
  note?: string | null;
  /** The company's zone at the tap, if it has changed since. */
  zoneThen?: string;
};

export type CompletionRefusal =
  "reopened" | "rewritten" | "task_not_due" | "task_missed" | "proof_missing" | "too_late";

export type CompletionVerdict =
  | { outcome: "completed"; completedAt: Instant }
  | { outcome: "already_completed" | CompletionRefusal };

/** Decides a completion of one of the caller's own tasks. The order of the steps matters. */
export function judgeCompletion(
  task: JudgedTask,
  { claimedAt, wasApplied, seen, results = [], note = null, zoneThen }: CompletionClaim,
  now: number,
  zone: string,
): CompletionVerdict {
  if (task.completedAt) return { outcome: "already_completed" };
  if (wasApplied) return { outcome: "reopened" };

  const changed = changedSinceSeen(task, seen, results);
  if (changed.includes("date")) return { outcome: "rewritten" };

  const isOnItsDateOrLater = claimedAt <= now && dateAt(claimedAt, zone) >= task.date;
  // The manager has since reopened it, or passed it around, without knowing that it was done.
  const wasInTimeThen =
    isOnItsDateOrLater &&
    (task.earlierChances ?? []).some(
      ({ from, until }) => claimedAt >= Date.parse(from) && claimedAt < Date.parse(until),
    );

  const precedesReopening = task.reopenedAt !== null && claimedAt < Date.parse(task.reopenedAt);
  if (precedesReopening && !wasInTimeThen) return { outcome: "reopened" };
  if (changed.length > 0) return { outcome: "rewritten" };

  const today = dateAt(now, zone);
  if (task.date > today) return { outcome: "task_not_due" };

  const canBeTrue = wasInTimeThen || (isOnItsDateOrLater && claimedAt >= Date.parse(task.givenAt));
  const completedAt = canBeTrue ? claimedAt : now;
  const zones = canBeTrue && zoneThen ? [zone, zoneThen] : [zone];
  const isEarly = zones.every((each) => isBeforeItsStart(task, completedAt, each));
  if (isEarly) return { outcome: "task_not_due" };

  // The deadline may since have moved before it, as by a change of the company's time zone.
  const isInTime = wasInTimeThen || !isPastDeadline(task, { now: completedAt, zone });
  if (!isInTime) return { outcome: "task_missed" };
  if (daysBetween(task.dueThrough, today) > LATE_ARRIVAL_DAYS) return { outcome: "too_late" };
  if (missingProof(proofOf(task.steps ?? [], results), note)) return { outcome: "proof_missing" };

  return { outcome: "completed", completedAt: toInstant(completedAt) };
}

export type FlagRefusal = "task_completed" | "task_not_completed" | "reopened" | "rewritten";

/** Why the assignee cannot raise a flag, or null if she can. `flaggedAt` is in epoch milliseconds. */
export function flagRefusal(
  task: Job & Pick<TaskFacts, "completedAt" | "reopenedAt">,
  flag: { reason: string; flaggedAt: number } & Pick<CompletionClaim, "seen" | "results">,
): FlagRefusal | null {
  if (flag.reason === "mistake") {
    if (!task.completedAt) return "task_not_completed";
    // A mistake is about one tick. If that has been undone, a later tick is not meant.
    if (task.reopenedAt && flag.flaggedAt < Date.parse(task.reopenedAt)) return "reopened";
  } else if (task.completedAt) {
    return "task_completed";
  }
  return changedSinceSeen(task, flag.seen, flag.results).length > 0 ? "rewritten" : null;
}
