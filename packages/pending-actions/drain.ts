import { isDue, isWaiting, type PendingAction, type Refusal, retryDelayMs } from "./action";
import type { Queue } from "./queue";

export type SendResult =
  /** The server has it, and an answer that includes it is in the cache. */
  | { outcome: "done" }
  | { outcome: "refused"; refusal: Refusal }
  | { outcome: "failed"; error: string };

type DrainParts = {
  queue: Queue;
  send: (action: PendingAction) => Promise<SendResult>;
  now: () => number;
  /** Keeps other tabs from draining the same queue meanwhile. */
  alone: (work: () => Promise<void>) => Promise<void>;
  /** False once the user has signed out: what is left waits for her return. */
  isOpen: () => boolean;
  onRefused: (refusal: Refusal) => void;
};

/** Sends the queue, one drain at a time and one action at a time. */
export function createDrain({ queue, send, now, alone, isOpen, onRefused }: DrainParts) {
  let running: Promise<void> | null = null;
  /** Something asked for a drain since the running one last looked at the queue. */
  let isWanted = false;
  /** Set by "send now": waiting times do not hold for actions not yet tried since. */
  let triedSinceUrged: Set<string> | null = null;

  const isUrged = ({ id }: PendingAction) => triedSinceUrged !== null && !triedSinceUrged.has(id);

  async function settle(action: PendingAction, result: SendResult) {
    if (result.outcome === "done") return queue.remove(action.id);
    const tries = action.tries + 1;
    if (result.outcome === "failed") {
      const nextTryAt = now() + retryDelayMs(tries);
      return queue.replace({ ...action, tries, nextTryAt, lastError: result.error });
    }
    await queue.replace({ ...action, tries, nextTryAt: null, refusal: result.refusal });
    onRefused(result.refusal);
  }

  async function sendDue() {
    await queue.load();
    isWanted = false;
    for (const action of queue.list().filter(isWaiting)) {
      if (!isOpen()) return;
      if (!isDue(action, now()) && !isUrged(action)) continue;
      triedSinceUrged?.add(action.id);
      const result = await send(action);
      // If this write fails the action stays as it was and is sent again, which is harmless.
      if (isOpen()) await settle(action, result).catch(() => undefined);
    }
  }

  async function run() {
    try {
      while (isWanted && isOpen()) await alone(sendDue);
    } finally {
      running = null;
      triedSinceUrged = null;
    }
  }

  /** Sends what is due; with `urge`, everything that waits. Joins a drain that is under way. */
  return function drain({ urge = false } = {}): Promise<void> {
    if (!isOpen()) return Promise.resolve();
    isWanted = true;
    if (urge) triedSinceUrged = new Set();
    running ??= run();
    return running;
  };
}
