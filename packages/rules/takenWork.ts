import { type BonusFacts, type BonusTerms, bonusEarnedAt } from "./bonus";
import { compareText, earlierOf, type Instant, laterOf } from "./calendar";
import { withoutShared } from "./sharedList";

// A day's bonus is worked out from the tasks that it has now, so that a phone can do it offline.
// Those tasks therefore carry what the bonus must know of undone work that has left the day:
// - work that returns is owed since it was first given, and is not new work;
// - a day was never finished while it had that work, so whatever else it had by then is owed as long;
// - a departure finishes no day.

export type Work = BonusFacts & {
  id: string;
  excuse: { at: Instant } | null;
  handedOnAs: string | null;
};

/** One time that undone work left a day. */
export type TakenWork = {
  taskId: string;
  takenAt: Instant;
  bonusTerms: BonusTerms & { givenAt: Instant };
};

/** What one save does to one member's day. Both lists have its excused tasks too. */
export type DayChange = {
  before: readonly Work[];
  after: readonly Work[];
  takenEarlier: readonly TakenWork[];
  at: Instant;
  /** Nothing can be completed before its date, so until then no task needs terms. */
  hasBegun: boolean;
  /** The member is gone, and the day's work is still due. */
  isDeparture: boolean;
};

type Followed = BonusTerms & { task: Work };

/** A miss that stayed behind stands for the task that went on. */
const workIdOf = (task: Work) => task.handedOnAs ?? task.id;

const counted = (tasks: readonly Work[]) => tasks.filter((task) => !task.excuse);

const termsOf = (task: Work): BonusTerms => task.bonusTerms ?? { owedSince: task.givenAt };

function stricterOf(a: BonusTerms, b: BonusTerms): BonusTerms {
  const owedSince = earlierOf(a.owedSince, b.owedSince);
  if (!a.departure || !b.departure) return { owedSince, departure: a.departure ?? b.departure };
  const at = laterOf(a.departure.at, b.departure.at);
  return { owedSince, departure: { at, tasks: Math.max(a.departure.tasks, b.departure.tasks) } };
}

/** New work starts afresh. Work that returns gets the terms that it would have, had it stayed. */
function termsOnArrival(task: Work, takenEarlier: readonly TakenWork[]): BonusTerms {
  const fresh = { owedSince: task.givenAt };
  const own = takenEarlier.filter((taken) => taken.taskId === workIdOf(task));
  if (own.length === 0) return fresh;

  const firstTakenAt = own.map(({ takenAt }) => takenAt).reduce(earlierOf);
  return takenEarlier
    .filter(({ takenAt }) => takenAt >= firstTakenAt)
    .map(({ bonusTerms }) => bonusTerms)
    .reduce(stricterOf, fresh);
}

/** What work that leaves passes to all the rest. */
function termsLeftBy(leaving: Work[], { before, at, isDeparture }: DayChange) {
  if (leaving.length === 0) return undefined;
  const terms = leaving.map(termsOf).reduce(stricterOf);
  if (!isDeparture || bonusEarnedAt(counted(before))) return terms;
  return stricterOf(terms, { ...terms, departure: { at, tasks: counted(before).length } });
}

/** A completion has arrived, or was credited, from before its work left the day. */
const wasDoneBeforeLeaving = ({ after, takenEarlier }: DayChange) =>
  takenEarlier.some(({ taskId, takenAt }) =>
    after.some(
      (task) => task.completedAt && task.completedAt < takenAt && workIdOf(task) === taskId,
    ),
  );

/** Such work kept the day unfinished only until it was done. This takes back what it passed on. */
function inHindsight(followed: Followed[], { after, takenEarlier }: DayChange): Followed[] {
  const firstComing = (taskId: string, givenAt: Instant) =>
    takenEarlier
      .filter((taken) => taken.taskId === taskId)
      .map(({ bonusTerms }) => bonusTerms.givenAt)
      .reduce(earlierOf, givenAt);

  const latestFirst = takenEarlier
    .map(({ taskId, takenAt, bonusTerms: { givenAt, departure } }) => {
      const doneAt = after.find((task) => workIdOf(task) === taskId)?.completedAt ?? takenAt;
      return { from: firstComing(taskId, givenAt), until: earlierOf(takenAt, doneAt), departure };
    })
    .sort((a, b) => compareText(b.until, a.until));

  /** Since when work that has left had kept the day unfinished, without a break up to a moment. */
  const unfinishedSince = (moment: Instant) =>
    latestFirst.reduce(
      (since, { from, until }) => (until < since ? since : earlierOf(since, from)),
      moment,
    );

  const eased = followed.map(({ task, owedSince, departure }) => {
    const since = unfinishedSince(firstComing(workIdOf(task), task.givenAt));
    return { task, owedSince: laterOf(owedSince, since), departure };
  });

  const finishedAt = bonusEarnedAt(
    counted(eased.map(({ task, owedSince }) => ({ ...task, bonusTerms: { owedSince } }))),
  );
  if (!finishedAt) return eased;
  const departedUnfinished = latestFirst.some(
    ({ from, until, departure }) =>
      departure && until > finishedAt && unfinishedSince(from) <= finishedAt,
  );
  if (departedUnfinished) return eased;
  return eased.map((each) =>
    each.departure && each.departure.at > finishedAt ? { ...each, departure: undefined } : each,
  );
}

/** The terms of each task after a change, by id (null where it needs none), and the work that left. */
export function followWork(day: DayChange) {
  const change = { ...day, before: withoutShared(day.before), after: withoutShared(day.after) };
  const { before, after, takenEarlier, at, hasBegun } = change;
  const stillCounted = new Set(counted(after).map(workIdOf));
  const stillThere = new Set(after.map(workIdOf));
  const leaving = counted(before).filter(
    (task) => !task.completedAt && !stillCounted.has(workIdOf(task)),
  );
  const left = termsLeftBy(leaving, change);

  const taken: TakenWork[] = [];
  const take = (task: Work, takenAt: Instant, terms: BonusTerms) =>
    taken.push({
      taskId: workIdOf(task),
      takenAt,
      bonusTerms: { ...terms, givenAt: task.givenAt },
    });
  if (left) for (const task of leaving) take(task, at, left);
  // An excused task left the figures when it was excused, and has held its own terms since.
  for (const task of before) {
    if (!task.excuse || stillThere.has(workIdOf(task))) continue;
    take(task, task.excuse.at, termsOf(task));
  }

  const held = new Map(before.map((task) => [workIdOf(task), termsOf(task)]));
  const passedOn = after.map((task) => {
    const own = held.get(workIdOf(task)) ?? termsOnArrival(task, hasBegun ? takenEarlier : []);
    return { task, ...(left && hasBegun ? stricterOf(own, left) : own) };
  });
  const followed = wasDoneBeforeLeaving(change)
    ? inHindsight(passedOn, { ...change, takenEarlier: [...takenEarlier, ...taken] })
    : passedOn;

  const countOwedAt = (moment: Instant) =>
    followed.filter(({ task, owedSince }) => !task.excuse && owedSince <= moment).length;
  const terms = new Map<string, BonusTerms | null>();
  for (const { task, owedSince, departure } of followed) {
    // A departure is forgotten once all that it took is back.
    if (departure && countOwedAt(departure.at) < departure.tasks) {
      terms.set(task.id, { owedSince, departure });
    } else {
      terms.set(task.id, owedSince === task.givenAt ? null : { owedSince });
    }
  }
  return { terms, taken };
}
