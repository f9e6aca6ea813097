import type { CollectedPushes, Me, Sync, SyncQuery } from "@shiftpoints/contract";
import type { QueryClient } from "@tanstack/react-query";

import type { Reply, Send } from "../http/http";
import { requestTo } from "../http/request";
import { NEVER_FRESH } from "./resource";

/** Pushes come with a sync, to whoever shows them. */
type PushCollector = {
  cursor: () => Promise<SyncQuery | undefined>;
  receive: (pushes: CollectedPushes) => Promise<unknown>;
};

export type SyncReply = Pick<Reply<Sync>, "data" | "serverTime">;

export const SYNC_KEY = "sync";

type SyncParts = { client: QueryClient; send: Send; onAccount: (me: Me) => Promise<unknown> };

/** The one request that tells whether anything has changed: the account, the work or the pushes. */
export function createSync({ client, send, onAccount }: SyncParts) {
  let collectors: PushCollector[] = [];

  /** Without a cursor the server gives no pushes, and they wait for the next sync. */
  const query = async (): Promise<SyncQuery> =>
    (await collectors[0]?.cursor().catch(() => undefined)) ?? {};

  async function passOn({ user, membership, company, collected }: Sync) {
    await onAccount({ user, membership, company });
    // Showing them may wait for the user to answer the system's question.
    if (collected) collectors[0]?.receive(collected).catch(() => undefined);
  }

  async function ask(): Promise<SyncReply> {
    const { data, serverTime } = await send(requestTo("GET /sync", { query: await query() }));
    await passOn(data);
    return { data, serverTime };
  }

  const options = { queryKey: [SYNC_KEY], queryFn: ask };

  return {
    query,
    /** Asks unless the last answer is fresh. Callers that overlap share one request. */
    recent: () => client.query(options),
    askNow: () => client.query({ ...options, ...NEVER_FRESH }),

    /** Takes a sync that came with another answer. */
    async take(reply: SyncReply) {
      client.setQueryData(options.queryKey, reply);
      await passOn(reply.data);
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
