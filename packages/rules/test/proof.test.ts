import fc from "fast-check";
import { expect, test } from "vitest";

import {
  areSameSteps,
  badReadings,
  changedSinceSeen,
  HOUR_MS,
  instantAt,
  judgeCompletion,
  mayCheck,
  mostTicksInAMinute,
  problemOpenedBy,
  proofOf,
  STEP_KINDS,
  toInstant,
} from "..";

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 26, numRuns: 300 });

const DATE = "2027-01-06";
const NOON = Date.parse(`${DATE}T12:00Z`);
const TASK = {
  title: "Fridges",
  date: DATE,
  dueThrough: DATE,
  start: "09:00",
  overnight: false,
  givenAt: "2027-01-01T00:00:00.000Z",
  reopenedAt: null,
  completedAt: null,
};

const small = fc.integer({ min: -3, max: 3 });
const perhaps = (arbitrary) => fc.option(arbitrary, { nil: undefined });

/** Steps, each with an answer of its kind. */
const answeredSteps = fc
  .array(
    fc.record({
      kind: fc.constantFrom(...STEP_KINDS),
      min: perhaps(small),
      max: perhaps(small),
      value: small,
    }),
    { minLength: 1, maxLength: 5 },
  )
  .map((drawn) =>
    drawn.map(({ kind, value, ...range }, at) => {
      const id = `step ${at}`;
      const answer = { check: { done: true }, number: { value }, photo: { photoId: "photo" } }[
        kind
      ];
      const step = { id, kind, label: id, ...(kind === "number" && range) };
      return { step, result: { stepId: id, ...answer } };
    }),
  )
  .map((pairs) => ({
    steps: pairs.map(({ step }) => step),
    results: pairs.map(({ result }) => result),
  }));

const outcomeOf = (steps, claim) =>
  judgeCompletion({ ...TASK, steps }, { claimedAt: NOON, ...claim }, NOON, "UTC").outcome;

test("a task is completed with every step answered, and never with one left out or blank", () => {
  holds(answeredSteps, fc.nat(), ({ steps, results }, place) => {
    const at = place % steps.length;
    const blank = { stepId: steps[at].id, done: false, value: null, photoId: null };
    const outcomes = [results, results.toSpliced(at, 1), results.with(at, blank)].map((sent) =>
      outcomeOf(steps, { results: sent, note: "Told the chef" }),
    );
    expect(outcomes).toEqual(["completed", "proof_missing", "proof_missing"]);
  });
});

test("a note is needed just when a reading lies outside its range, whose ends are inside", () => {
  holds(answeredSteps, ({ steps, results }) => {
    const bad = steps.filter(
      ({ min = -9, max = 9 }, at) => results[at].value < min || results[at].value > max,
    );
    expect(badReadings({ steps, results }).map(({ step }) => step)).toEqual(bad);
    expect(outcomeOf(steps, { results })).toBe(bad.length > 0 ? "proof_missing" : "completed");
  });
});

test("what is kept has the steps' order, and nothing that they did not ask for", () => {
  holds(answeredSteps, ({ steps, results }) => {
    const padded = results.map((result) => ({ done: true, value: 7, photoId: "other", ...result }));
    const sent = [{ stepId: "unknown", value: 1 }, ...padded.toReversed()];
    expect(proofOf(steps, sent).results).toEqual(results);
  });
});

test("any change to a step is a rewriting, and so is an answer to one that is gone", () => {
  const field = fc.constantFrom("id", "kind", "label", "unit", "min", "max");
  holds(answeredSteps, fc.nat(), field, ({ steps, results }, place, name) => {
    const at = place % steps.length;
    const changed = steps.with(at, { ...steps[at], [name]: 99 });
    expect(areSameSteps(steps, JSON.parse(JSON.stringify(steps)))).toBe(true);
    expect(outcomeOf(changed, { seen: { steps }, results })).toBe("rewritten");

    const seen = { title: TASK.title };
    expect(changedSinceSeen({ ...TASK, steps }, seen, results)).toEqual([]);
    expect(changedSinceSeen({ ...TASK, steps: steps.toSpliced(at, 1) }, seen, results)).toEqual([
      "steps",
    ]);
  });
});

test("whatever the clock says, not-before refuses just the completions that precede the start", () => {
  const moment = fc
    .integer({ min: -24 * 4, max: 36 * 4 })
    .map((quarters) => NOON + (quarters * HOUR_MS) / 4);
  const zones = fc.constantFrom("UTC", "Asia/Kolkata", "America/Los_Angeles");
  const starts = fc.constantFrom("00:00", "02:00", "11:45", "12:00", "22:00");
  holds(moment, moment, zones, starts, fc.boolean(), (claimedAt, now, zone, start, overnight) => {
    const judge = (notBefore) =>
      judgeCompletion({ ...TASK, start, overnight, notBefore }, { claimedAt }, now, zone);
    const startsAt = instantAt(overnight && start < "12:00" ? "2027-01-07" : DATE, start, zone);
    const usual = judge(false);
    const isEarly = Date.parse(usual.completedAt) < startsAt;
    expect(judge(true)).toEqual(isEarly ? { outcome: "task_not_due" } : usual);
  });
});

test("somebody can always check a task, and its assignee only if nobody else can", () => {
  const people = ["ana", "ben", "cleo"];
  holds(
    fc.subarray(people, { minLength: 1 }),
    fc.constantFrom(...people),
    (checkerIds, assigneeId) => {
      const others = checkerIds.filter((id) => id !== assigneeId);
      const allowed = people.filter((id) => mayCheck(id, { assigneeId }, checkerIds));
      expect(allowed).toEqual(others.length > 0 ? others : [assigneeId]);
    },
  );
});

const ticksAt = (seconds) => mostTicksInAMinute(seconds.map((at) => toInstant(NOON + at * 1000)));

test("ticks count together across the turn of a minute, but not a whole minute apart", () => {
  expect([[], [0], [0, 60, 120], [50, 109], [5, 5, 5]].map(ticksAt)).toEqual([0, 1, 1, 2, 3]);
});

test("of bursts that lie far apart the largest counts, in whatever order they arrive", () => {
  const burst = fc.array(fc.nat(59), { maxLength: 13 });
  holds(fc.array(burst, { maxLength: 5 }), (bursts) => {
    const seconds = bursts.flatMap((ticks, at) => ticks.map((tick) => tick - at * 120));
    expect(ticksAt(seconds)).toBe(Math.max(0, ...bursts.map(({ length }) => length)));
  });
});

test("a bad reading opens a problem only with done work, and something broken always does", () => {
  const step = { id: "fridge", kind: "number", label: "Fridge", max: 41 };
  const kindsAt = (value) =>
    ["completed", "did_it", "broken", "mistake"].map(
      (says) => problemOpenedBy(says, proofOf([step], [{ stepId: step.id, value }]))?.kind,
    );
  expect(kindsAt(42)).toEqual(["reading", "reading", "broken", undefined]);
  expect(kindsAt(41)).toEqual([undefined, undefined, "broken", undefined]);
});
