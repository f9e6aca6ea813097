import {
  type Correction,
  type Failure,
  isWaiting,
  OUTAGES,
  type Refusal,
  SHORTAGES,
} from "./action";
import { kindOf, type PendingAction, photoIdsIn } from "./kinds/table";
import type { Queue } from "./queue";
import { isDue, retryDelayMs } from "./waiting";

export type SendResult =
  /** The server has it, and an answer that includes it is in the cache. */
  | { outcome: "done" }
  /** The server has decided, and the employee must be told something. */
  | { outcome: "news"; refusal?: Refusal; correction?: Correction }
  | { outcome: "failed"; failure: Failure };

/** Reasons to send ahead of the back-off. With none, only what is due is sent. */
export type DrainOptions = {
  /** Everything goes: the user asked, or the app was opened. */
  urge?: boolean;
  /** What failed for want of the server goes, unless it failed again when the server was last heard. */
  serverAnswered?: boolean;
  /** The same with no exception, since other requests had failed too. */
  outageEnded?: boolean;
};

type DrainParts = {
  queue: Queue;
  send: (action: PendingAction) => Promise<SendResult>;
  now: () => number;
  /** Keeps other tabs from draining the same queue meanwhile. */
  alone: (work: () => Promise<void>) => Promise<void>;
  /** False once the user has signed out: what is left waits for the next sign-in. */
  isOpen: () => boolean;
  /** With this it sends only the kinds that go last, and without it only the others. */
  takesLast?: boolean;
};

const isOutage = (failure: Failure | null) => OUTAGES.some((outage) => outage === failure);

/** The next action would fail in the same way. */
const endsRound = (failure: Failure) =>
  isOutage(failure) || SHORTAGES.some((shortage) => shortage === failure);

const goesLast = (action: PendingAction) => kindOf(action).goesLast ?? false;

/** The actions of one lane reach the server in the order made. Each task is a lane. */
const laneOf = (action: PendingAction) => action.taskId ?? action.id;

/** Sends the queue in rounds, one round at a time and one action at a time. */
export function createDrain({ queue, send, now, alone, isOpen, takesLast = false }: DrainParts) {
  let running: Promise<void> | null = null;
  /** What was asked for since the present round began. */
  let nextRound: DrainOptions | null = null;
  /** Actions that got no answer just after another request did. The fault may be their own. */
  const unansweredAlone = new Set<string>();
  /** The lanes whose actions ended a round by getting no answer, the latest last. */
  let unansweredLanes: string[] = [];

  function mayGo(action: PendingAction, { urge, serverAnswered, outageEnded }: DrainOptions) {
    if (urge || isDue(action, now())) return true;
    if (!isOutage(action.lastError)) return false;
    return outageEnded || (serverAnswered && !unansweredAlone.has(action.id));
  }

  /** A try ahead of its time leaves the back-off as it was, so asking never lengthens the wait. */
  function afterFailure(action: PendingAction, lastError: Failure) {
    if (!isDue(action, now())) return { lastError };
    const tries = action.tries + 1;
    return { lastError, tries, nextTryAt: now() + retryDelayMs(tries) };
  }

  /** A photo follows the work that names it, since only that tells the server what it is for. */
  const awaitsItsWork = ({ id }: PendingAction) =>
    queue.list().some((work) => work.id !== id && isWaiting(work) && photoIdsIn(work).includes(id));

  function record(action: PendingAction, result: SendResult) {
    if (result.outcome === "done") return queue.remove(action.id);
    if (result.outcome === "failed") {
      return queue.update(action.id, afterFailure(action, result.failure));
    }
    const { refusal = null, correction = null } = result;
    return queue.update(action.id, { refusal, correction, nextTryAt: null, lastError: null });
  }

  /** An action that never gets an answer goes after the others, so that it cannot hold them up. */
  const inSendingOrder = () =>
    queue
      .list()
      .filter((action) => isWaiting(action) && goesLast(action) === takesLast)
      .sort((a, b) => unansweredLanes.indexOf(laneOf(a)) - unansweredLanes.indexOf(laneOf(b)));

  async function sendRound() {
    await queue.load();
    const options = nextRound ?? {};
    nextRound = null;
    if (options.outageEnded) unansweredAlone.clear();
    /** Once one try gets no answer, the rest of the round fails with it, without being sent. */
    let outage: SendResult | undefined;
    let hasSentAny = false;

    for (const next of inSendingOrder()) {
      if (!isOpen()) return;
      const lane = laneOf(next);
      const action = queue.list().find((held) => laneOf(held) === lane && isWaiting(held));
      // An earlier action in its lane still waits, and must not be overtaken.
      if (action?.id !== next.id || !mayGo(action, options)) continue;
      if (takesLast && awaitsItsWork(action)) continue;

      const result = outage ?? (await send(action));
      if (!outage && result.outcome === "failed" && endsRound(result.failure)) {
        outage = result;
        unansweredLanes = [...unansweredLanes.filter((other) => other !== lane), lane];
        if (options.serverAnswered) unansweredAlone.add(action.id);
      }
      hasSentAny ||= result.outcome === "done";
      // On a signal that lets a few photos through at a time, the rest must not wait ever longer.
      const tried = takesLast && hasSentAny ? { ...action, tries: 0, nextTryAt: null } : action;
      // If this write fails the action stays as it was and is sent again, which is harmless.
      if (isOpen()) await record(tried, result).catch(() => undefined);
    }
  }

  async function run() {
    try {
      while (nextRound && isOpen()) await alone(sendRound);
    } finally {
      running = null;
    }
  }

  /** Resolves after a round that began after this call. Joins a drain that is under way. */
  return function drain(options: DrainOptions = {}): Promise<void> {
    if (!isOpen()) return Promise.resolve();
    nextRound = {
      urge: nextRound?.urge || options.urge,
      serverAnswered: nextRound?.serverAnswered || options.serverAnswered,
      outageEnded: nextRound?.outageEnded || options.outageEnded,
    };
    running ??= run();
    return running;
  };
}
