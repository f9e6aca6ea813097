import { compareText, type Instant, laterOf } from "./calendar";
import { type SharedFacts, withoutShared } from "./sharedList";
import type { TaskFacts } from "./task";

export const DAILY_BONUS = 10;

/** What a task remembers of undone work that left its day. `followWork` keeps it up to date. */
export type BonusTerms = {
  /** The bonus counts the task as given then. */
  owedSince: Instant;
  /** Its assignee left the company with the day unfinished, and it then had so many tasks. */
  departure?: { at: Instant; tasks: number };
};

export type BonusFacts = Pick<TaskFacts, "givenAt" | "completedAt"> &
  Pick<SharedFacts, "shared"> & {
    bonusTerms?: BonusTerms | null;
  };

const owedSince = (task: BonusFacts): Instant => task.bonusTerms?.owedSince ?? task.givenAt;

/**
 * The first moment at which every task owed by then was completed, if there was one. A moment
 * before a departure is none: the work that the departure took was still to do.
 */
export function bonusEarnedAt(tasksOfDay: readonly BonusFacts[]): Instant | null {
  const tasks = withoutShared(tasksOfDay).sort((a, b) => compareText(owedSince(a), owedSince(b)));
  let allDoneAt: Instant = "";
  let departedAt: Instant = "";
  for (const [place, task] of tasks.entries()) {
    if (!task.completedAt) return null;
    allDoneAt = laterOf(allDoneAt || owedSince(task), task.completedAt);
    departedAt = laterOf(departedAt, task.bonusTerms?.departure?.at ?? "");

    const next = tasks[place + 1];
    const isNothingOwed = !next || owedSince(next) > allDoneAt;
    if (isNothingOwed && allDoneAt > departedAt) return allDoneAt;
  }
  return null;
}
