import { compareText, type Instant, laterOf } from "./calendar";
import type { TaskFacts } from "./task";

export const DAILY_BONUS = 10;

/** What a task remembers of undone work that left its day. `takenWork.ts` keeps it up to date. */
export type BonusTerms = {
  /** The bonus counts the task as given then. */
  owedSince: Instant;
  /** Its assignee left the company with the day unfinished, and it then had so many tasks. */
  departure?: { at: Instant; tasks: number };
};

export type BonusFacts = Pick<TaskFacts, "givenAt" | "completedAt"> & {
  bonusTerms?: BonusTerms | null;
};

export const owedSince = (task: BonusFacts): Instant => task.bonusTerms?.owedSince ?? task.givenAt;

/** Whether these tasks were all that was left at a moment only because a departure took the rest. */
const isCutShort = (done: readonly BonusFacts[], moment: Instant) =>
  done.some(({ bonusTerms }) => {
    const departure = bonusTerms?.departure;
    return departure !== undefined && moment <= departure.at && done.length < departure.tasks;
  });

/** The first moment at which every task owed by then was completed, if there was one. */
export function bonusEarnedAt(tasksOfDay: readonly BonusFacts[]): Instant | null {
  const tasks = [...tasksOfDay].sort((a, b) => compareText(owedSince(a), owedSince(b)));
  const done: BonusFacts[] = [];
  let allDoneAt: Instant | null = null;
  for (const task of tasks) {
    if (allDoneAt && allDoneAt < owedSince(task) && !isCutShort(done, allDoneAt)) return allDoneAt;
    if (!task.completedAt) return null;
    allDoneAt = laterOf(allDoneAt ?? owedSince(task), task.completedAt);
    done.push(task);
  }
  return allDoneAt && !isCutShort(done, allDoneAt) ? allDoneAt : null;
}
