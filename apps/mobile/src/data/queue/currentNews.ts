import {
  type Correction,
  canRepeat,
  type HerLists,
  isForAnyone,
  isNewerThanSeen,
  type PendingAction,
  type ShownDay,
  type ShownTask,
} from "@shiftpoints/pending-actions";
import { compareText } from "@shiftpoints/rules";

import type { News } from "../../strings/describeNews";

function newestCopy({ taskId }: PendingAction, days: readonly ShownDay[], lists: HerLists) {
  return [...days.flatMap((day) => day.tasks), ...lists.undone]
    .filter(({ id }) => id === taskId)
    .sort((a, b) => compareText(b.updatedAt, a.updatedAt))[0];
}

/** The refusal tells of a change that the phone's copy of the task does not have yet. */
function isBehindRefusal(copy: ShownTask, action: PendingAction) {
  const { refusal } = action;
  if (refusal?.kind !== "changed") return false;
  return refusal.task ? copy.updatedAt < refusal.task.updatedAt : !isNewerThanSeen(copy, action);
}

function sinceRefusal(
  action: PendingAction,
  isDoneOnList: boolean,
  task?: ShownTask,
  day?: ShownDay,
): News["since"] {
  const { refusal, taskId, date } = action;
  if (!refusal || refusal.kind === "outdone") return undefined;
  if (task?.completedAt) return "completed";
  if (refusal.kind !== "changed") return undefined;
  if (task) {
    if (refusal.how !== "takenAway" && refusal.how !== "excused") return undefined;
    return isForAnyone(task) ? "listed" : "back";
  }
  if (isDoneOnList) return "doneOnList";
  if (day?.excused.some(({ id }) => id === taskId)) return "excused";
  // A task that was moved may be on a day which the phone has not fetched.
  return day && refusal.task?.date === date ? "gone" : undefined;
}

function bonusAsOf(day: ShownDay, bonus: Correction["bonus"]): Correction["bonus"] {
  const open = day.tasks.find((task) => !task.completedAt);
  if (!bonus || day.bonusPoints > 0) return undefined;
  return { ...bonus, openTitle: open?.title, isMissed: open?.status === "missed" };
}

type CurrentNews = {
  /** The action, with its refusal and correction as of now. */
  action: News;
  /** Set where one tap can complete the task again. It is the task that `action` describes. */
  repeatOn?: ShownTask;
  isBonusEarnedSince: boolean;
  isTaskGone: boolean;
};

/** A card may be read days later, when the task has changed again or the bonus is decided. */
export function currentNews(
  stored: PendingAction,
  days: readonly ShownDay[],
  lists: HerLists,
  now: number,
): CurrentNews {
  const { refusal, correction } = stored;
  const copy = newestCopy(stored, days, lists);
  const isBehind = copy && isBehindRefusal(copy, stored);
  const task = isBehind ? undefined : copy;
  const day = isBehind ? undefined : days.find(({ date }) => date === stored.date);

  const isDoneOnList = lists.done.some(({ id }) => id === stored.taskId);
  const since = sinceRefusal(stored, isDoneOnList, task, day);
  const action: News = { ...stored, since, dayHasBonus: day && day.bonusPoints > 0 };
  if (task && refusal?.kind === "changed") action.refusal = { ...refusal, task };
  if (correction && day) {
    action.correction = { ...correction, bonus: bonusAsOf(day, correction.bonus) };
  }

  const isChanged = refusal?.kind === "changed";
  const wasGone = isChanged ? refusal.how === "takenAway" : refusal?.kind === "removed";
  // A colleague's task can be opened only while its list runs.
  const isOutOfReach = refusal?.kind === "doneByOther" && !task && !isDoneOnList;
  const isRepeatable =
    task &&
    isChanged &&
    !refusal.isDisowned &&
    stored.kind === "completion" &&
    canRepeat(stored, task, now);
  return {
    action,
    repeatOn: isRepeatable ? task : undefined,
    isBonusEarnedSince: Boolean(correction?.bonus && day?.bonusPoints),
    isTaskGone: since ? since === "gone" : wasGone || isOutOfReach,
  };
}
