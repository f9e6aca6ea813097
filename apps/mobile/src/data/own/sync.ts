import type { CollectedPushes, Me, Sync, SyncQuery } from "@shiftpoints/contract";

import { FRESH_FOR_MS } from "../http/copy";
import type { Reply, Send } from "../http/http";
import { requestTo, type Wait } from "../http/request";
import type { OwnStore } from "./store";

/** Pushes come with a sync, to whoever shows them. */
type PushCollector = {
  cursor: () => Promise<SyncQuery | undefined>;
  receive: (pushes: CollectedPushes) => Promise<unknown>;
};

type SyncParts = {
  store: OwnStore;
  send: Send;
  now: () => number;
  onAccount: (me: Me) => Promise<unknown>;
};

/** The one request that tells whether anything has changed: the account, the work or the pushes. */
export function createSync({ store, send, now, onAccount }: SyncParts) {
  let collectors: PushCollector[] = [];
  let latest: Reply<Sync> | undefined;
  let asking: Promise<void> | undefined;

  /** Without a cursor the server gives no pushes, and they wait for the next sync. */
  const query = async (): Promise<SyncQuery> =>
    (await collectors[0]?.cursor().catch(() => undefined)) ?? {};

  /** The later answer wins. So does any that was asked for with the latest in hand, as `before`. */
  async function take(reply: Reply<Sync>, before?: Reply<Sync>) {
    if (latest && latest !== before && latest.serverTime > reply.serverTime) return;
    latest = reply;
    const { user, membership, company, collected } = reply.data;
    await onAccount({ user, membership, company });
    // Showing them may wait for the user to answer the system's question.
    if (collected) collectors[0]?.receive(collected).catch(() => undefined);
  }

  async function ask(wait?: Wait) {
    const request = requestTo("GET /sync", { query: await query() });
    const [before, whenAsked] = [latest, store.state.getState()];
    const reply = await send({ ...request, wait, held: wait && before });
    store.noteRevision(reply.data.revision, whenAsked);
    await take(reply, before);
  }

  /** Callers that overlap share one request. */
  function askNow() {
    if (asking) return asking;
    const asked = ask().finally(() => {
      if (asking === asked) asking = undefined;
    });
    asking = asked;
    return asked;
  }

  return {
    query,
    take,
    askNow,
    latest: () => latest,
    isAnswered: () => Boolean(latest) && !asking,

    async askUnlessFresh() {
      if (!latest || Math.abs(now() - latest.serverTime) >= FRESH_FOR_MS) await askNow();
    },

    /** Nobody shares a request that waits. */
    waitForChange: (wait: Wait) => ask(wait),

    /** Neither the last answer nor a request under way will do from now on. */
    expire() {
      latest = undefined;
      asking = undefined;
    },

    /** The latest collector gets the pushes, until the result is called. */
    collectPushesWith(collector: PushCollector) {
      collectors = [collector, ...collectors];
      return () => {
        collectors = collectors.filter((other) => other !== collector);
      };
    },
  };
}

export type SyncChannel = ReturnType<typeof createSync>;
