import { setTimeout } from "node:timers/promises";

import { addDays, type DateRange, earlierOf } from "@shiftpoints/rules";
import { Mutex } from "async-mutex";

const REST_PER_WORK = 1 / 3;
const LONGEST_REST_MS = 100;

const lane = new Mutex();

/**
 * Runs one short piece of some long work. A process runs one such piece at a time, in the order of
 * asking, so long work takes one connection and companies alternate. It rests after each: the
 * embedded database has only that connection, and a request that waited needs it more than once.
 */
export async function inSlice<Result>(work: () => Promise<Result>): Promise<Result> {
  const release = await lane.acquire();
  const began = performance.now();
  try {
    return await work();
  } finally {
    const restMs = Math.min((performance.now() - began) * REST_PER_WORK, LONGEST_REST_MS);
    void setTimeout(restMs).then(release);
  }
}

/** A range cut into pieces of at most so many days, in order. */
export function* dateSlices(range: DateRange, days: number): Generator<DateRange> {
  for (let from = range.from; from <= range.to; from = addDays(from, days)) {
    yield { from, to: earlierOf(addDays(from, days - 1), range.to) };
  }
}
