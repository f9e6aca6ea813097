import { type Query, QueryCache, QueryClient, queryOptions } from "@tanstack/react-query";

import type { Ports } from "../../device/ports";
import type { AnswerCache } from "../cache/answerCache";
import {
  type Copy,
  copyOf,
  createRestorer,
  FRESH_FOR_MS,
  isSame,
  type Resource,
  readCopy,
} from "../http/copy";
import type { Send } from "../http/http";
import { createPulls } from "../http/pulls";
import type { Wait } from "../http/request";
import { guardColleaguesData } from "./colleaguesData";
import type { GroupChoice } from "./oversight";

/** Options that make a query ask. With 0, an answer would stay fresh if the phone's clock is put back. */
const NEVER_FRESH = { staleTime: Number.NEGATIVE_INFINITY };

const keyOf = ({ queryKey }: Pick<Query, "queryKey">) => String(queryKey[0]);

const amended = <Data>(held: Copy<Data>, change: (data: Data) => Data): Copy<Data> => ({
  ...held,
  data: change(held.data),
  etag: null,
  mustFetch: true,
});

type BrowsedParts = Pick<Ports, "afterPaint"> & {
  send: Send;
  cache: AnswerCache;
  now: () => number;
};

/** All that is not her own work, such as the team or a board: a query each, also kept in storage. */
export function createBrowsed({ send, cache, now, afterPaint }: BrowsedParts) {
  const pulls = createPulls(now);

  const client: QueryClient = new QueryClient({
    // Our own requests say whether the server can be reached, so nothing waits to be "online".
    defaultOptions: {
      queries: { networkMode: "always", retry: false, gcTime: Infinity, staleTime: FRESH_FOR_MS },
    },
    queryCache: new QueryCache({
      onSuccess: (_, query) => query.meta?.isStored && save(keyOf(query)),
    }),
  });

  const colleagues = guardColleaguesData(client, cache);
  const { mayHold } = colleagues;

  const peek = <Data>({ key }: Resource<Data>) => client.getQueryData<Copy<Data>>([key]);

  /** A copy that cannot be stored is still shown. */
  function save(key: string) {
    function latest() {
      const copy = client.getQueryData<Copy<unknown>>([key]);
      return copy && mayHold(key) ? { [key]: copy } : {};
    }
    return cache.writeAll(latest).catch(() => undefined);
  }

  const { restore, reread } = createRestorer(async (resource: Resource<unknown>) => {
    const isCleared = colleagues.watch(resource.key);
    const stored = (await colleagues.mayRestore(resource.key)) && (await readCopy(cache, resource));
    const held = peek(resource);
    if (!stored || isCleared() || (held && held.fetchedAt > stored.fetchedAt)) return;
    client.setQueryData([resource.key], stored, { updatedAt: 0 });
  });

  async function fetchCopy<Data>(resource: Resource<Data>, wait?: Wait): Promise<Copy<Data>> {
    await restore(resource);
    const isCleared = colleagues.watch(resource.key);
    const answer = await send({ ...resource, held: peek(resource), wait });
    return isCleared() ? fetchCopy(resource) : copyOf(answer);
  }

  /** A screen that has a copy is painted with it first. */
  async function fetchQuietly<Data>(resource: Resource<Data>) {
    if (peek(resource)) await afterPaint?.();
    return fetchCopy(resource);
  }

  const options = <Data>(resource: Resource<Data>) =>
    queryOptions({
      queryKey: [resource.key],
      // A new try cancels a pull, but on a slow network the first answer may be the only one.
      queryFn: () => (pulls.isRunning(resource.key) ? renew(resource) : fetchQuietly(resource)),
      meta: { isStored: true },
    });

  /** Asks now, or shares a request under way. */
  const ask = <Data>(resource: Resource<Data>) =>
    client.query({ ...options(resource), ...NEVER_FRESH });

  /** A read that left before a change must not land after it. A pull is left to its end. */
  const cancelReads = (queryKey?: string[]) =>
    client.cancelQueries({ queryKey, predicate: (query) => !pulls.isRunning(keyOf(query)) });

  /** Fetches by a request that nothing joins or cancels. Its failure shows on no screen. */
  async function renew<Data>(resource: Resource<Data>, wait?: Wait) {
    await restore(resource);
    const before = peek(resource);
    const copy = await fetchCopy(resource, wait);
    const held = peek(resource);
    // A write or a later answer has overtaken it.
    if (held && held !== before && (held.mustFetch || held.fetchedAt > copy.fetchedAt)) return held;
    if (mayHold(resource.key)) {
      cancelReads([resource.key]);
      client.setQueryData([resource.key], copy);
      save(resource.key);
    }
    return copy;
  }

  return {
    client,
    options,
    peek,
    restore,
    reread,
    ask,
    renew,

    /** Asks unless the copy is fresh. */
    ensure: <Data>(resource: Resource<Data>) => client.query(options(resource)),

    pull: <Data>(resource: Resource<Data>) =>
      pulls.run(resource.key, async () => {
        // A request already under way may hang, or have left before the change that is pulled for.
        await client.cancelQueries({ queryKey: [resource.key] });
        await ask(resource);
      }),

    /** Waits until the answer differs. Without a sound copy to differ from, it just asks. */
    async hear<Data>(resource: Resource<Data>, wait?: Wait) {
      const state = client.getQueryState([resource.key]);
      if (!wait || state?.status !== "success" || state.fetchStatus !== "idle") await ask(resource);
      if (wait) await renew(resource, wait);
    },

    /** Shows what a write did, until the next fetch says it in full. */
    async amend<Data>(resource: Resource<Data>, change: (data: Data) => Data) {
      await restore(resource);
      await cancelReads([resource.key]);
      const held = peek(resource);
      if (!held) return renew(resource);
      client.setQueryData([resource.key], amended(held, change));
      await save(resource.key);
    },

    /** The same for the copies of every other choice of group. They are fetched when next shown. */
    async amendOthers<Data>(
      resourceOf: (choice?: GroupChoice) => Resource<Data>,
      shown: GroupChoice | undefined,
      change: (data: Data) => Data,
    ) {
      const prefix = `${resourceOf().key}.`;
      const keys = new Set([
        ...(await cache.keys()),
        ...client.getQueryCache().getAll().map(keyOf),
      ]);
      const choices = [...keys]
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length) as GroupChoice);
      for (const choice of [undefined, ...choices].filter((each) => each !== shown)) {
        const resource = resourceOf(choice);
        await restore(resource);
        const held = peek(resource);
        if (!held || isSame(held.data, change(held.data))) continue;
        client.setQueryData([resource.key], amended(held, change), { updatedAt: 0 });
        await save(resource.key);
      }
    },

    refetchStale: () =>
      client.refetchQueries({ type: "active", stale: true }, { cancelRefetch: false }),

    async refetchAll() {
      await cancelReads();
      await client.invalidateQueries();
    },

    followMembership: colleagues.follow,
  };
}

export type Browsed = ReturnType<typeof createBrowsed>;
