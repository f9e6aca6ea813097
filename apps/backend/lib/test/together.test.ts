import { setImmediate as nextTurn } from "node:timers/promises";

import { expect, onTestFinished, test, vi } from "vitest";

import { together } from "../together";

test("a lone call and a full group leave at once, and only the rest wait for others", async () => {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  onTestFinished(() => vi.useRealTimers());
  const db = {};
  const sent = [];
  const answers = [];
  const double = together((_, items) => {
    sent.push(items);
    return new Promise((resolve) => answers.push(() => resolve(items.map((n) => 2 * n))));
  });

  const calls = [double(db, 0)];
  await nextTurn();
  expect(sent).toEqual([[0]]);

  for (const n of [1, 2, 3, 4, 5, 6, 7, 8]) {
    calls.push(double(db, n));
    await nextTurn();
  }
  expect(sent).toEqual([[0], [1, 2, 3, 4, 5, 6]]);

  vi.advanceTimersByTime(4);
  expect(sent).toEqual([[0], [1, 2, 3, 4, 5, 6], [7, 8]]);

  for (const answer of answers) answer();
  expect(await Promise.all(calls)).toEqual([0, 2, 4, 6, 8, 10, 12, 14, 16]);
});
