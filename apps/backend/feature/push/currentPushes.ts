import type { Push } from "@shiftpoints/contract";
import type { Habits } from "@shiftpoints/i18n";
import { compareTasks, compareText } from "@shiftpoints/rules";

import { type PushKind, TOGGLE_OF } from "../../ledger/pushQueue";
import type { ProblemOfPush, PushFacts, TaskOfPush } from "./pushFacts";
import { wordsOf } from "./pushTexts";

/** For the kinds that are about tasks: whether the news still holds for one of them. */
const STILL_HOLDS: Partial<Record<PushKind, (task: TaskOfPush) => boolean>> = {
  newTask: () => true,
  reopened: (task) => !task.isCompleted,
  flagged: (task) => task.flag !== null,
  credited: (task) => task.isCompleted,
  completion: (task) => task.isCompleted,
  toCheck: () => true,
};

/** Likewise for problems. One whose flag went before its push was read is told by itself. */
const stillHoldsForProblem = (kind: PushKind, { isClosed, isFlagStanding }: ProblemOfPush) =>
  kind === "problemClosed" ? isClosed : !isClosed && !isFlagStanding;

/** Of two pushes about the same week, days or pattern, the later one says all that there is. */
function subjectOf({ week, rotaNews }: PushFacts) {
  if (!rotaNews) return week;
  if ("dates" in rotaNews) return `days ${rotaNews.dates.join()}`;
  return rotaNews.isAhead ? `pattern ${rotaNews.from}` : "pattern";
}

function toPush(facts: PushFacts, now: number, habits?: Habits): Push {
  const { id, kind, week, createdAt } = facts;
  const [first] = facts.tasks;
  const hasProgress = first && kind === "completion" && !first.shared;
  return {
    id,
    kind: TOGGLE_OF[kind],
    about: kind,
    ...wordsOf(facts, now, habits),
    taskId: first?.id ?? null,
    tasks: facts.tasks.map((task) => ({ id: task.id, title: task.title, date: task.date })),
    problemIds: facts.problems?.map((problem) => problem.id),
    week,
    progress: hasProgress ? { completed: first.dayCompleted, counted: first.dayCounted } : null,
    createdAt,
  };
}

/**
 * Words a member's pushes, given oldest first. It leaves out what is switched off, what is no
 * longer true, and what a later one of them says again.
 */
export function currentPushes(stored: readonly PushFacts[], now: number, habits?: Habits): Push[] {
  const told = new Set<string>();
  function isUntold(...news: (string | null)[]) {
    const key = news.join();
    if (told.has(key)) return false;
    told.add(key);
    return true;
  }

  function current(push: PushFacts): PushFacts[] {
    const { kind } = push;
    if (push.problems) {
      const problems = push.problems.filter(
        (problem) => stillHoldsForProblem(kind, problem) && isUntold(kind, problem.id),
      );
      return problems.length > 0 ? [{ ...push, problems }] : [];
    }
    const stillHolds = STILL_HOLDS[kind];
    if (!stillHolds) return isUntold(kind, subjectOf(push)) ? [push] : [];
    const tasks = push.tasks
      .filter((task) => stillHolds(task) && isUntold(kind, task.id))
      .sort((a, b) => compareText(a.date, b.date) || compareTasks(a, b))
      // Of a day's completions, the last one tells of the bonus.
      .map((task) =>
        task.bonusPoints > 0 && isUntold(kind, task.date) ? task : { ...task, bonusPoints: 0 },
      );
    return tasks.length > 0 ? [{ ...push, tasks }] : [];
  }

  const newestFirst = stored.filter((push) => push.isSwitchedOn).reverse();
  return newestFirst
    .flatMap(current)
    .reverse()
    .map((facts) => toPush(facts, now, habits));
}
