import type { TaskId } from "@shiftpoints/contract";
import {
  canRepeat,
  type PendingAction,
  type Refusal,
  type ShownDay,
  type ShownTask,
} from "@shiftpoints/pending-actions";
import { compareText } from "@shiftpoints/rules";

/** The newest copy of a refused task on the phone, unless the refusal itself knew a newer one. */
function taskSince(refusal: Refusal | null, taskId: TaskId, days: readonly ShownDay[]) {
  const [task] = days
    .flatMap((day) => day.tasks.filter(({ id }) => id === taskId))
    .sort((a, b) => compareText(b.updatedAt, a.updatedAt));
  const refusedAt = refusal?.kind === "changed" ? refusal.task?.updatedAt : undefined;
  return task && task.updatedAt >= (refusedAt ?? "") ? task : undefined;
}

type CurrentNews = {
  /** The action, with its refusal and correction as of now. */
  action: PendingAction;
  /** Set where one tap can complete the task again. It is the task that `action` describes. */
  repeatOn?: ShownTask;
  isBonusEarnedSince: boolean;
};

/** A card may be read days later, when the task has changed again or the bonus is decided. */
export function currentNews(
  stored: PendingAction,
  days: readonly ShownDay[],
  now: number,
): CurrentNews {
  const action = { ...stored };
  const { refusal, correction } = stored;
  const task = taskSince(refusal, stored.taskId, days);
  if (task && refusal?.kind === "changed") action.refusal = { ...refusal, task };

  const day = days.find(({ date }) => date === stored.date);
  const isBonusEarnedSince = Boolean(correction?.bonus && day?.bonusPoints);
  if (correction?.bonus && day) {
    const open = day.tasks.find((each) => !each.completedAt);
    const bonus = open && {
      ...correction.bonus,
      openTitle: open.title,
      isMissed: open.status === "missed",
    };
    action.correction = { ...correction, bonus: isBonusEarnedSince ? undefined : bonus };
  }

  const isRepeatable =
    task &&
    stored.kind === "completion" &&
    refusal?.kind === "changed" &&
    canRepeat(stored, task, now);
  return { action, repeatOn: isRepeatable ? task : undefined, isBonusEarnedSince };
}
