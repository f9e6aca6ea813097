import { addDays, DAY_MS, datesOfWeek, toInstant } from "@shiftpoints/rules";
import fc from "fast-check";
import { expect, test } from "vitest";

import { datesNotKnown, layOverDays, layOverProfile } from "..";
import { dayOf, NOW, openQueue, taskOf } from "./samples";

const DATES = [-1, 0, 1].map((days) => addDays("2027-01-06", days));
const IDS = ["a", "b", "c", "d", "e", "f"];
const instant = fc.integer({ min: NOW - 2 * DAY_MS, max: NOW + 1000 }).map(toInstant);

const taskFacts = fc.record({
  date: fc.constantFrom(...DATES),
  points: fc.nat(100),
  givenAt: instant,
  reopenedAt: fc.option(instant, { freq: 2 }),
  completedAt: fc.option(instant, { freq: 2 }),
});
const days = fc.array(taskFacts, { maxLength: IDS.length, size: "max" }).map((facts) => {
  const tasks = facts.map((each, index) => taskOf(IDS[index], { ...each, dueThrough: each.date }));
  return DATES.map((date) => ({ date, tasks: tasks.filter((task) => task.date === date) }));
});
const actions = fc.array(
  fc.record({
    kind: fc.constant("completion"),
    taskId: fc.constantFrom(...IDS),
    note: fc.option(fc.string()),
    completedAt: instant,
    refusal: fc.constant(null),
  }),
);

const layOver = (held, waiting) => layOverDays(held, waiting, NOW, "UTC");
const holds = (check) => fc.assert(fc.property(days, actions, check), { seed: 5, numRuns: 500 });

test("laying actions over days that already hold some or all of them changes nothing", () => {
  holds((held, waiting) => {
    for (let sent = 0; sent <= waiting.length; sent++) {
      const answer = layOver(held, waiting.slice(0, sent));
      expect(layOver(answer, waiting)).toEqual(layOver(held, waiting));
    }
  });
});

test("the answer itself is never edited, and its completions stand", () => {
  holds((held, waiting) => {
    const before = structuredClone(held);
    const shown = layOver(held, waiting).flatMap((day) => day.tasks);

    expect(held).toEqual(before);
    for (const task of held.flatMap((day) => day.tasks).filter((each) => each.completedAt)) {
      expect(shown).toContainEqual({ ...task, status: "completed" });
    }
  });
});

test("a refused action changes nothing", () => {
  holds((held, waiting) => {
    const refused = waiting.map((action) => ({ ...action, refusal: { kind: "changed" } }));
    expect(layOver(held, refused)).toEqual(layOver(held, []));
  });
});

test.each([{ title: "Another job" }, { description: "Also the balcony" }])(
  "a completion is not shown on a task that now has %o",
  async (change) => {
    const action = await openQueue().complete(taskOf("t"));
    const statusOf = (task) => layOver([dayOf([task])], [action])[0].tasks[0].status;

    expect(statusOf(taskOf("t", { points: 5 }))).toBe("completed");
    expect(statusOf(taskOf("t", change))).toBe("assigned");
  },
);

test("a completion is shown on a copy that is older than the wording which she saw", async () => {
  const seen = taskOf("t", { title: "New wording", updatedAt: toInstant(NOW) });
  const action = await openQueue().complete(seen);

  expect(layOver([dayOf([taskOf("t")])], [action])[0].completed).toBe(1);
});

test("Profile counts a waiting completion once, whether or not its answer already holds it", async () => {
  const action = await openQueue().complete(taskOf("t"));
  const shown = layOver([dayOf([taskOf("t")])], [action]);
  const done = taskOf("t", { completedAt: action.completedAt });
  const before = { revision: 1, totalPoints: 100, dayPoints: [], recentTasks: [] };
  // The server took the completion, but its answer was lost.
  const after = {
    revision: 2,
    totalPoints: 130,
    dayPoints: [{ date: "2027-01-06", points: 30 }],
    recentTasks: [done],
  };

  for (const profile of [before, after]) {
    expect(layOverProfile({ ...profile, detailFrom: "2026-12-21" }, shown)).toMatchObject({
      totalPoints: 130,
      recentTasks: [{ id: "t" }],
    });
  }
});

test("a day is unknown only if it came after the tallies and is in no week on the phone", () => {
  const source = { to: "2027-01-10" };
  const nextWeek = datesOfWeek("2027-01-11").map((date) => ({ date }));
  const unknown = (from, to) => datesNotKnown(source, nextWeek, { from, to });

  expect(unknown("2020-01-01", "2027-01-17")).toEqual([]);
  expect(unknown("2027-01-01", "2027-01-19")).toEqual(["2027-01-18", "2027-01-19"]);
  expect(unknown("2027-01-19", "2027-01-19")).toEqual(["2027-01-19"]);
  expect(unknown("2026-12-01", "2026-12-31")).toEqual([]);
});
