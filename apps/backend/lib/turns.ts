import { Mutex, Semaphore } from "async-mutex";

import { type Said, tooBusy } from "./apiError";

/** Work is in hand while it waits or runs. A limit that is not given does not hold. */
type Limits = {
  mostInHand?: number;
  mostInHandForOneKey?: number;
  mostRunning?: number;
  /** What the 429 says to work that cannot be taken in hand. */
  busy?: Said;
};

/**
 * Work with the same key runs one at a time, so one key cannot take every place. It holds no
 * database connection while it waits.
 */
export function createTurns({
  mostInHand = Infinity,
  mostInHandForOneKey = Infinity,
  mostRunning,
  busy = "refusal.busy",
}: Limits = {}) {
  const queues = new Map<string, { mutex: Mutex; inHand: number }>();
  // A semaphore counts through its free places, so they cannot be infinite.
  const places = mostRunning ? new Semaphore(mostRunning) : null;
  let inHand = 0;

  return async function inTurn<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
    const queue = queues.get(key) ?? { mutex: new Mutex(), inHand: 0 };
    if (inHand >= mostInHand || queue.inHand >= mostInHandForOneKey) throw tooBusy(busy);
    queues.set(key, queue);
    inHand += 1;
    queue.inHand += 1;
    try {
      return await queue.mutex.runExclusive(() => (places ? places.runExclusive(work) : work()));
    } finally {
      inHand -= 1;
      queue.inHand -= 1;
      if (queue.inHand === 0) queues.delete(key);
    }
  };
}
