import fc from "fast-check";
import { expect, test } from "vitest";

import { currentPushes } from "../currentPushes";

const KINDS = ["newTask", "reopened", "completion", "shiftChanged"];
const DATES = ["2027-01-06", "2027-01-07"];

const taskNumbered = (isCompleted, number) => ({
  id: `task ${number}`,
  title: `Room ${number}`,
  date: DATES[number % 2],
  start: "09:00",
  overnight: false,
  givenAt: "2027-01-06T08:00:00.000Z",
  points: 20,
  isCompleted,
  bonusPoints: 10,
  dayCompleted: 1,
  dayCounted: 3,
});

/** Any run of pushes about the same five tasks. */
const storedPushes = fc
  .array(fc.boolean(), { minLength: 5, maxLength: 5 })
  .chain((completed) =>
    fc.array(
      fc.record({
        kind: fc.constantFrom(...KINDS),
        tasks: fc.subarray(completed.map(taskNumbered)),
      }),
    ),
  )
  .map((pushes) =>
    pushes.map(({ kind, tasks }, index) => ({
      id: String(index + 1),
      kind,
      tasks: kind === "shiftChanged" ? [] : tasks,
      language: "en",
      isSwitchedOn: true,
      week: null,
      reason: null,
      rotaNews: null,
      rota: null,
    })),
  );

const isTrueOf = (kind, task) => kind === "newTask" || task.isCompleted === (kind === "completion");

test("whatever is still true is told exactly once, in order, and nothing else is", () => {
  const check = fc.property(storedPushes, (stored) => {
    const told = currentPushes(stored);

    const trueNews = stored.flatMap(({ kind, tasks }) =>
      kind === "shiftChanged"
        ? kind
        : tasks.filter((task) => isTrueOf(kind, task)).map(({ id }) => `${kind} ${id}`),
    );
    const toldNews = told.flatMap(({ about, tasks }) =>
      tasks.length === 0 ? about : tasks.map(({ id }) => `${about} ${id}`),
    );
    expect(toldNews.sort()).toEqual([...new Set(trueNews)].sort());

    const ids = told.map(({ id }) => Number(id));
    expect(ids).toEqual(ids.toSorted((a, b) => a - b));

    const confirmations = told.filter(({ about }) => about === "completion");
    const days = new Set(confirmations.flatMap(({ tasks }) => tasks.map(({ date }) => date)));
    const bonuses = confirmations.map(({ body }) => Number(/(\d+)-point/.exec(body)?.[1] ?? 0));
    expect(bonuses.reduce((sum, bonus) => sum + bonus, 0)).toBe(10 * days.size);
  });
  fc.assert(check, { seed: 1, numRuns: 300 });
});
