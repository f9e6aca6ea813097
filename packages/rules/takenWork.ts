import { type BonusFacts, type BonusTerms, bonusEarnedAt } from "./bonus";
import { earlierOf, type Instant, laterOf } from "./calendar";

// A day's bonus is worked out from the tasks that it has now, so that a phone can do it offline.
// Those tasks therefore carry what the bonus must know of undone work that has left the day:
// - work that returns is owed since it was first given, and is not new work;
// - a day was never finished while it had that work, so whatever else it had by then is owed as long;
// - a departure finishes no day.

export type Work = BonusFacts & {
  id: string;
  excuse: { at: Instant } | null;
  handedOnAs: string | null;
  routineId: string | null;
  routineItemId: string | null;
};

/** One time that undone work left a day. It is known again by any of its keys. */
export type TakenWork = { keys: string[]; takenAt: Instant; bonusTerms: BonusTerms };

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

/** A miss that stayed behind stands for the task that went on. */
const workIdOf = (task: Work) => task.handedOnAs ?? task.id;

/** A routine's work can return as another task. */
const keysOf = (task: Work) =>
  task.routineItemId
    ? [workIdOf(task), `${task.routineId} ${task.routineItemId}`]
    : [workIdOf(task)];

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
  const keys = keysOf(task);
  const own = takenEarlier.filter((taken) => taken.keys.some((key) => keys.includes(key)));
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

/** The terms of each task after a change, by id (null where it needs none), and the work that left. */
export function followWork(change: DayChange) {
  const { before, after, takenEarlier, at, hasBegun } = change;
  const stillCounted = new Set(counted(after).map(workIdOf));
  const stillThere = new Set(after.map(workIdOf));
  const leaving = counted(before).filter(
    (task) => !task.completedAt && !stillCounted.has(workIdOf(task)),
  );
  const left = termsLeftBy(leaving, change);

  const taken: TakenWork[] = [];
  if (left)
    for (const task of leaving) taken.push({ keys: keysOf(task), takenAt: at, bonusTerms: left });
  // An excused task left the figures when it was excused, and has held its own terms since.
  for (const task of before) {
    if (!task.excuse || stillThere.has(workIdOf(task))) continue;
    taken.push({ keys: keysOf(task), takenAt: task.excuse.at, bonusTerms: termsOf(task) });
  }

  const held = new Map(before.map((task) => [workIdOf(task), termsOf(task)]));
  const followed = after.map((task) => {
    const own = held.get(workIdOf(task)) ?? termsOnArrival(task, hasBegun ? takenEarlier : []);
    return { task, ...(left && hasBegun ? stricterOf(own, left) : own) };
  });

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
