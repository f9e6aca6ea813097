import { QueryClient, queryOptions, replaceEqualDeep } from "@tanstack/react-query";
import * as z from "zod/mini";

import { release } from "../../device/release";
import type { AnswerCache } from "../cache/answerCache";
import type { Reply, Send } from "../http/http";
import { type Answer, mergeAnswers, NEVER_FRESH, type Resource } from "./resource";

/** How long an answer is shown without asking again, unless the user pulls. */
const FRESH_FOR_MS = 30_000;
/** A pull this soon after another is a repeated gesture, and shares its request. */
export const SAME_PULL_MS = 2000;

const answerSchema = <Data>(data: z.ZodMiniType<Data>) =>
  z.pipe(
    // Another release passed over other fields. Its copy is shown, but no 304 or sync confirms it.
    z.object({
      data,
      etag: z.nullable(z.string()),
      fetchedAt: z.number(),
      heardAt: z.number(),
      servedAt: z._default(z.nullable(z.number()), null),
      release: z.optional(z.string()),
    }),
    z.transform(({ release: storedBy, ...answer }) =>
      storedBy === release ? answer : { ...answer, etag: null, servedAt: null },
    ),
  );

const answerOf = <Data>({ data, etag, serverTime }: Reply<Data>): Answer<Data> => ({
  data,
  etag,
  fetchedAt: serverTime,
  heardAt: serverTime,
  servedAt: serverTime,
});

type AnswersParts = {
  send: Send;
  cache: AnswerCache;
  now: () => number;
  /** Writes what memory holds under the key to storage. */
  save: (key: string) => Promise<void>;
  /** The time at which the server last said that the held copy is current, if it is. */
  confirm: <Data>(resource: Resource<Data>) => Promise<number | undefined>;
  /** False for what the user's role does not let her see. */
  mayHold: (key: string) => boolean;
};

/** The server's last answers: in memory for the screens, in storage for the next start. */
export function createAnswers({ send, cache, now, save, confirm, mayHold }: AnswersParts) {
  const client = new QueryClient({
    // Our own requests say whether the server can be reached, so nothing waits to be "online".
    defaultOptions: {
      queries: { networkMode: "always", retry: false, gcTime: Infinity, staleTime: FRESH_FOR_MS },
    },
  });
  const restoring = new Map<string, { resource: Resource<unknown>; done: Promise<void> }>();
  const pulls = new Map<string, { startedAt: number; done: Promise<void> }>();
  // What was held when each answer was asked for. If that is still held, the answer is the newer,
  // even with a lower revision or an earlier time, as after a restore from a backup.
  const heldWhenAsked = new WeakMap<object, unknown>();

  const peek = <Data>({ key }: Pick<Resource<Data>, "key" | "schema">) =>
    client.getQueryData<Answer<Data>>([key]);

  client.getQueryCache().subscribe((event) => {
    if (event.type !== "updated" || event.action.type !== "success" || event.action.manual) return;
    const key = String(event.query.queryKey[0]);
    // An answer that cannot be stored is still shown, and is stored with the next refresh.
    if (restoring.has(key)) save(key).catch(() => undefined);
  });

  function inPlaceOf<Data>(held: Answer<Data> | undefined, answer: Answer<Data>) {
    heldWhenAsked.set(answer, held);
    return answer;
  }

  async function ask<Data>(resource: Resource<Data>): Promise<Answer<Data>> {
    await restore(resource);
    const { path, params, schema } = resource;
    const held = peek(resource);
    return inPlaceOf(held, answerOf(await send({ method: "GET", path, params, schema, held })));
  }

  async function confirmOrAsk<Data>(resource: Resource<Data>): Promise<Answer<Data>> {
    await restore(resource);
    const confirmedAt = await confirm(resource);
    const held = peek(resource);
    if (!held || confirmedAt === undefined) return ask(resource);
    return inPlaceOf(held, { ...held, fetchedAt: Math.max(held.fetchedAt, confirmedAt) });
  }

  async function load<Data>(resource: Resource<Data>): Promise<Answer<Data>> {
    const pull = pulls.get(resource.key);
    if (!pull) return confirmOrAsk(resource);
    const answer = await ask(resource);
    // A new try has taken over, but on a slow network this answer may be the only one to arrive.
    if (pulls.get(resource.key) !== pull) put(resource, answer);
    return answer;
  }

  function answerToKeep<Data>(resource: Resource<Data>, incoming: Answer<Data>) {
    const held = peek(resource);
    if (!held || heldWhenAsked.get(incoming) === held) return incoming;
    return mergeAnswers(resource, held, incoming);
  }

  const options = <Data>(resource: Resource<Data>) =>
    queryOptions({
      queryKey: [resource.key],
      queryFn: () => load(resource),
      // Runs at the very moment an answer is put in place, so nothing can slip in between.
      structuralSharing: (held, incoming) =>
        replaceEqualDeep(held, isAnswer<Data>(incoming) && answerToKeep(resource, incoming)),
    });

  /** Puts an answer in memory without making the resource count as just fetched. */
  function put<Data>(resource: Resource<Data>, answer: Answer<Data>) {
    if (!mayHold(resource.key)) return;
    const query = client
      .getQueryCache()
      .build(client, client.defaultQueryOptions(options(resource)));
    query.setData(answer, { manual: true, updatedAt: query.state.dataUpdatedAt });
  }

  async function readStored<Data>(resource: Resource<Data>) {
    const schema = answerSchema(resource.storedSchema ?? resource.schema);
    const stored = await cache.read(resource.key, schema);
    if (stored) put(resource, stored);
  }

  /** Brings the stored answer into memory, once. */
  function restore<Data>(resource: Resource<Data>): Promise<void> {
    const entry = restoring.get(resource.key) ?? { resource, done: readStored(resource) };
    restoring.set(resource.key, entry);
    return entry.done;
  }

  async function askAfresh<Data>(resource: Resource<Data>) {
    // A request already under way may hang, or have left before the change that is pulled for.
    await client.cancelQueries({ queryKey: [resource.key] });
    await client.query({ ...options(resource), ...NEVER_FRESH });
  }

  /** Always asks the server. A pull that a new try takes over ends when that one does. */
  function pull<Data>(resource: Resource<Data>): Promise<void> {
    const running = pulls.get(resource.key);
    if (running && now() - running.startedAt < SAME_PULL_MS) return running.done;

    const asked = askAfresh(resource);
    const done: Promise<void> = Promise.allSettled([asked]).then(() => {
      const latest = pulls.get(resource.key);
      if (latest && latest.done !== done) return latest.done;
      pulls.delete(resource.key);
      return asked;
    });
    pulls.set(resource.key, { startedAt: now(), done });
    return done;
  }

  /** Fetches and stores by a request of its own, which no refresh can join or cancel. */
  async function renew<Data>(resource: Resource<Data>) {
    put(resource, await ask(resource));
    await save(resource.key);
  }

  return {
    client,
    options,
    peek,
    restore,
    renew,
    pull,

    /** Does nothing if the answer is fresh, and else has it confirmed or fetched. May reject. */
    ensure: <Data>(resource: Resource<Data>) => client.query(options(resource)),

    /** Takes no answer as fresh, and drops the requests under way, but for those of a pull. */
    async expireAll() {
      await client.cancelQueries({ predicate: ({ queryKey }) => !pulls.has(String(queryKey[0])) });
      await client.invalidateQueries({ refetchType: "none" });
    },

    /** Writes the answer to a write into the answer that it belongs to, and waits for storage. */
    async amend<Data>(resource: Resource<Data>, change: (data: Data) => Data, heardAt: number) {
      await restore(resource);
      const held = peek(resource);
      if (!held) return renew(resource);
      put(resource, inPlaceOf(held, { ...held, data: change(held.data), etag: null, heardAt }));
      await save(resource.key);
    },

    /** Takes a whole answer that came with the answer to another request. */
    async take<Data>(resource: Resource<Data>, data: Data, serverTime: number) {
      await restore(resource);
      put(resource, answerOf({ data, etag: null, serverTime }));
      await save(resource.key);
    },

    /** Drops from memory and storage whatever may no longer be held. */
    forgetForbidden() {
      client.removeQueries({ predicate: ({ queryKey }) => !mayHold(String(queryKey[0])) });
      return cache.keepOnly(mayHold);
    },

    /** Takes in what another tab has stored under `key`. */
    async reread(key: string) {
      const resource = restoring.get(key)?.resource;
      if (resource) await readStored(resource);
    },
  };
}

/** The query library hands its own data back untyped. */
const isAnswer = <Data>(value: unknown): value is Answer<Data> => value !== undefined;

export type Answers = ReturnType<typeof createAnswers>;
