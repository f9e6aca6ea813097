import { LIMITS } from "@shiftpoints/contract";
import { delay } from "es-toolkit/promise";

import type { Attention } from "../../device/ports";
import { Unreachable } from "../http/apiError";
import type { Wait } from "../http/request";

/** Asks the server, with or without waiting for a change, and takes the answer in. */
export type Hear = (wait?: Wait) => Promise<unknown>;

/** Changes that follow each other faster than this are heard together. */
const LEAST_ROUND_MS = 500;
/** A wait that lasted this long before it broke had reached the server. */
const CUT_AFTER_MS = 5000;
const FIRST_RETRY_WITHIN_MS = 5000;
const POLL_EVERY_MS = 20_000;

const pause = (ms: number, signal: AbortSignal) => delay(ms, { signal }).catch(() => undefined);

const succeeds = (work: Promise<unknown>) =>
  work.then(
    () => true,
    () => false,
  );

/** By chance, so that the phones which a restart cut off together do not come back together. */
function retryDelay(failures: number) {
  const longest = Math.min(FIRST_RETRY_WITHIN_MS * failures, POLL_EVERY_MS);
  return longest * (0.2 + 0.8 * Math.random());
}

async function keepWaiting(hear: Hear, signal: AbortSignal) {
  let failures = 0;
  while (!signal.aborted) {
    const beganAt = Date.now();
    try {
      await Promise.all([
        hear({ seconds: LIMITS.waitSeconds, signal }),
        pause(LEAST_ROUND_MS, signal),
      ]);
      failures = 0;
    } catch (error) {
      if (signal.aborted) return;
      // As by a proxy's time limit. A plain request tells that from an outage.
      const wasCut = error instanceof Unreachable && Date.now() - beganAt >= CUT_AFTER_MS;
      let isReached = wasCut && (await succeeds(hear()));
      while (!isReached) {
        failures += 1;
        await pause(retryDelay(failures), signal);
        if (signal.aborted) return;
        isReached = await succeeds(hear());
      }
    }
  }
}

async function keepPolling(hear: Hear, signal: AbortSignal) {
  for (;;) {
    await pause(POLL_EVERY_MS, signal);
    if (signal.aborted) return;
    await succeeds(hear());
  }
}

/** Keeps one request waiting for changes while the app is in view, until the result is called. */
export function keepHearing(hear: Hear, attention: Attention) {
  let run: AbortController | undefined;

  function restart() {
    run?.abort();
    run = new AbortController();
    if (!attention.isInView()) return;
    if (attention.mayWait()) keepWaiting(hear, run.signal);
    else keepPolling(hear, run.signal);
  }

  const unsubscribe = attention.onChange(restart);
  restart();

  return () => {
    unsubscribe();
    run?.abort();
  };
}
