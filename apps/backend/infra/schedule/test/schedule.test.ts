import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { startSchedule } from "../schedule";

const MINUTE = 60_000;
const everyMinute = (run) => [{ name: "sweep", when: "* * * * *", run }];

beforeEach(() => vi.useFakeTimers({ now: Date.parse("2027-01-06T09:00:30Z") }));
afterEach(() => vi.useRealTimers());

test("a chore runs at the start and on its pattern, until the stop", async () => {
  const run = vi.fn(async () => {});
  const schedule = startSchedule(everyMinute(run), {});
  expect(run).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(3 * MINUTE);
  await schedule.stop();
  await vi.advanceTimersByTimeAsync(3 * MINUTE);
  expect(run).toHaveBeenCalledTimes(4);
});

test("a failure is logged and the chore runs again", async () => {
  const logger = { error: vi.fn() };
  const run = vi.fn(async () => {}).mockRejectedValueOnce(new Error("down"));
  const schedule = startSchedule(everyMinute(run), logger);
  await vi.advanceTimersByTimeAsync(MINUTE);
  await schedule.stop();
  expect(run).toHaveBeenCalledTimes(2);
  expect(logger.error.mock.calls).toEqual([
    [{ chore: "sweep", error: expect.objectContaining({ message: "down" }) }, expect.any(String)],
  ]);
});

test("a slow chore does not overlap itself, and the stop waits for it", async () => {
  const run = vi.fn(() => new Promise((resolve) => setTimeout(resolve, 5 * MINUTE)));
  const schedule = startSchedule(everyMinute(run), {});
  await vi.advanceTimersByTimeAsync(3 * MINUTE);
  const stopped = vi.fn();
  schedule.stop().then(stopped);
  await vi.advanceTimersByTimeAsync(MINUTE);
  expect(stopped).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(MINUTE);
  expect(stopped).toHaveBeenCalled();
  expect(run).toHaveBeenCalledTimes(1);
});
