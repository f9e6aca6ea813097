import { Mutex } from "async-mutex";

import { tooBusy } from "./apiError";

/** Work with the same key runs one at a time, and holds no database connection while it waits. */
export function createTurns(mostInHand = Infinity) {
  const queues = new Map<string, { mutex: Mutex; inHand: number }>();

  return async function inTurn<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
    const queue = queues.get(key) ?? { mutex: new Mutex(), inHand: 0 };
    if (queue.inHand >= mostInHand) {
      throw tooBusy("refusal.busySaving");
    }
    queues.set(key, queue);
    queue.inHand += 1;
    try {
      return await queue.mutex.runExclusive(work);
    } finally {
      queue.inHand -= 1;
      if (queue.inHand === 0) queues.delete(key);
    }
  };
}
