import { compareText, type Instant, laterOf } from "./calendar";
import type { TaskFacts } from "./task";

export const DAILY_BONUS = 10;

export type BonusFacts = Pick<TaskFacts, "givenAt" | "completedAt">;

/** The first moment at which every task given by then was completed, if there was one. */
export function bonusEarnedAt(tasksOfDay: readonly BonusFacts[]): Instant | null {
  let allDoneAt: Instant | null = null;
  for (const task of [...tasksOfDay].sort((a, b) => compareText(a.givenAt, b.givenAt))) {
    if (allDoneAt && allDoneAt < task.givenAt) break;
    if (!task.completedAt) return null;
    allDoneAt = laterOf(allDoneAt ?? task.givenAt, task.completedAt);
  }
  return allDoneAt;
}
