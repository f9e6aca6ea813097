import { DAY_MS, HOUR_MS, toInstant } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { canRepeat, lastDateToSend, reviewAcceptance } from "..";
import { dayOf, NOW, openQueue, taskOf } from "./samples";

const done = (id: string, fields = {}) => taskOf(id, { completedAt: toInstant(NOW), ...fields });

test("the toast has the bonus for the tap that completes the day, counting unsent work", async () => {
  const { complete } = openQueue();
  const day = dayOf([taskOf("a"), taskOf("b", { points: 5 })]);

  expect(await Promise.all(day.tasks.map((task) => complete(task, null, { day })))).toMatchObject([
    { shownPoints: 20, shownBonus: 0 },
    { shownPoints: 5, shownBonus: 10 },
  ]);
});

test.each([
  ["rewritten", { title: "Another job" }, { kind: "changed", how: "rewritten" }],
  ["completed elsewhere", { completedAt: toInstant(NOW) }, { kind: "outdone" }],
])(
  "a task that was %s while the question was open is refused on the spot",
  async (_, change, refusal) => {
    const { queue, complete } = openQueue();
    const day = dayOf([taskOf("t", change)]);

    await expect(complete(taskOf("t"), null, { day })).rejects.toMatchObject({ refusal });
    expect(queue.list()).toEqual([]);
  },
);

const TOMORROW = { date: "2027-01-07", dueThrough: "2027-01-07" };

test.each([
  ["retitled", { title: "Suite" }, NOW],
  ["moved", { ...TOMORROW, givenAt: toInstant(NOW + HOUR_MS) }, NOW + DAY_MS],
  [
    "reopened",
    { dueThrough: "2027-01-07", reopenedAt: toInstant(NOW + 20 * HOUR_MS) },
    NOW + DAY_MS,
  ],
])("work sent again a day later for a %s task has the time that is true", async (_, change, at) => {
  const { clock, queue, complete } = openQueue();
  const repeats = await complete(taskOf("t"), "Note");
  await queue.update(repeats.id, { refusal: { kind: "changed" } });
  clock.now += DAY_MS;

  expect(canRepeat(repeats, taskOf("t", change), clock.now)).toBe(true);
  expect((await complete(taskOf("t", change), "Note", { repeats })).completedAt).toBe(
    toInstant(at),
  );
});

test("work cannot be sent again before its new date, or once it is completed", async () => {
  const refused = await openQueue().complete(taskOf("t"));

  for (const task of [taskOf("t", TOMORROW), done("t")])
    expect(canRepeat(refused, task, NOW)).toBe(false);
});

test("a bonus that only awaits other unsent work is checked when that work is accepted", async () => {
  const { queue, complete } = openQueue();
  const day = dayOf([taskOf("a"), taskOf("b")]);
  await complete(taskOf("a"), null, { day });
  const last = await complete(taskOf("b"), null, { day });
  const review = (action, task, ...others) =>
    reviewAcceptance(
      queue,
      action,
      { task, day: dayOf([task, ...others], { bonusPoints: 0 }) },
      NOW,
    );

  expect(await review(last, done("b"), taskOf("a"))).toEqual({ outcome: "done" });
  await queue.remove(last.id);
  expect(await review(queue.list()[0], done("a"), done("b"), taskOf("added"))).toMatchObject({
    correction: { bonus: { shown: 10, openTitle: "Task added", isMissed: false } },
  });
});

test("work that has waited three days gets its last date", async () => {
  const action = await openQueue().complete(taskOf("t"));

  expect([2, 3].map((days) => lastDateToSend(action, NOW + days * DAY_MS))).toEqual([
    undefined,
    "2027-01-20",
  ]);
});
