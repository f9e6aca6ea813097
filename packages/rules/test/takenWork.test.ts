import fc from "fast-check";
import { expect, test } from "vitest";

import { bonusEarnedAt, followWork, MINUTE_MS, toInstant } from "..";

const RUNS = { seed: 20270106, numRuns: 1000 };
const minute = (minutes) => toInstant(Date.parse("2027-01-06") + minutes * MINUTE_MS);

/** What can happen to a piece of work. Each gives its task afterwards, or none if it is off the day. */
const ACTS = {
  give: (task, work, at) => ({
    id: `task ${work}`,
    handedOnAs: null,
    givenAt: at,
    completedAt: null,
    ...task,
    excuse: null,
  }),
  complete: (task, _, at) => task && { ...task, excuse: null, completedAt: task.completedAt ?? at },
  // Done as soon as it was given, on a phone that was offline until now.
  arriveLate: (task) => task && ACTS.complete(task, null, task.givenAt),
  undo: (task) => task && { ...task, completedAt: null },
  excuse: (task, _, at) =>
    task && !task.completedAt ? { ...task, excuse: task.excuse ?? { at } } : task,
  take: (task) => (task?.completedAt ? task : undefined),
};

/** One member's day. Each save takes a minute, and can do several acts. */
function createDay() {
  const tasks = [];
  const takenEarlier = [];
  /** After each save, the work that counted. */
  const countedAfter = [];
  const counted = () => tasks.filter((task) => task && !task.excuse);

  return {
    save(acts, { isDeparture = false } = {}) {
      const at = minute(countedAfter.length);
      const before = tasks.filter(Boolean);
      for (const [act, work] of acts) tasks[work] = ACTS[act](tasks[work], work, at);
      const after = tasks.filter(Boolean);
      const change = { before, after, takenEarlier, at, hasBegun: true, isDeparture };
      const { terms, taken } = followWork(change);
      takenEarlier.push(...taken);
      for (const [work, task] of tasks.entries()) {
        tasks[work] = task && { ...task, work, bonusTerms: terms.get(task.id) };
      }
      countedAfter.push(counted().map(({ work }) => work));
    },
    bonusAt: () => bonusEarnedAt(counted()),
    /** From the whole story, with each piece of work on the day from its first coming to its last going. */
    bonusAtHadWorkStayed() {
      const isIn = (saves, work) => saves.some((held) => held.includes(work));
      for (const save of countedAfter.keys()) {
        const owed = [...tasks.keys()].filter(
          (work) =>
            isIn(countedAfter.slice(0, save + 1), work) && isIn(countedAfter.slice(save), work),
        );
        const doneAt = owed.map((work) => tasks[work]?.completedAt);
        if (owed.length > 0 && doneAt.every((at) => at && at <= minute(save))) {
          return doneAt.sort().at(-1);
        }
      }
      return null;
    },
  };
}

test("in any order of events, a day has the bonus that it would have if work that returned had stayed", () => {
  const anyAct = fc.tuple(fc.constantFrom("give", "complete", ...Object.keys(ACTS)), fc.nat(3));
  const anySave = fc.uniqueArray(anyAct, { selector: ([, work]) => work, minLength: 1 });
  fc.assert(
    fc.property(fc.array(anySave, { minLength: 8, maxLength: 20 }), (saves) => {
      const day = createDay();
      for (const acts of saves) {
        day.save(acts);
        expect(day.bonusAt()).toBe(day.bonusAtHadWorkStayed());
      }
    }),
    RUNS,
  );
});

test("after a departure there is no bonus until all that it took is back and done", () => {
  const ways = fc.array(fc.constantFrom("excuse", "take"), { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(ways, (ways) => {
      const day = createDay();
      const rest = ways.map((_, place) => place + 1);
      day.save([0, ...rest].map((work) => ["give", work]));
      day.save([["complete", 0]]);
      for (const work of rest) day.save([[ways[work - 1], work]], { isDeparture: true });
      expect(day.bonusAt()).toBeNull();

      for (const act of ["give", "complete"]) {
        for (const work of rest) {
          expect(day.bonusAt()).toBeNull();
          day.save([[act, work]]);
        }
      }
      expect(day.bonusAt()).toBe(minute(1 + 3 * rest.length));
    }),
    { ...RUNS, numRuns: 100 },
  );
});
