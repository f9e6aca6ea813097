import { QueryClient, queryOptions, replaceEqualDeep } from "@tanstack/react-query";
import * as z from "zod";

import type { AnswerCache } from "../cache/answerCache";
import type { Send } from "../http/http";
import { type Answer, mergeAnswers, type Resource } from "./resource";

/** How long an answer is shown without asking again, unless she pulls. */
const FRESH_FOR_MS = 30_000;

const answerSchema = <Data>(data: z.ZodType<Data>) =>
  z.object({ data, etag: z.string().nullable(), fetchedAt: z.number(), heardAt: z.number() });

/** The server's last answers: in memory for the screens, in storage for the next start. */
export function createAnswers(send: Send, cache: AnswerCache) {
  const client = new QueryClient({
    // Our own requests say whether the server can be reached, so nothing waits to be "online".
    defaultOptions: {
      queries: { networkMode: "always", retry: false, gcTime: Infinity, staleTime: FRESH_FOR_MS },
    },
  });
  const restoring = new Map<string, { resource: Resource<unknown>; done: Promise<void> }>();
  const pulling = new Map<string, Promise<unknown>>();
  // What was held when each answer was asked for. If that is still held, the answer is the newer,
  // even with a lower revision or an earlier time, as after a restore from a backup.
  const succeeds = new WeakMap<object, unknown>();

  const peek = <Data>({ key }: Pick<Resource<Data>, "key" | "schema">) =>
    client.getQueryData<Answer<Data>>([key]);

  const save = (key: string) => cache.write(key, () => client.getQueryData([key]));

  client.getQueryCache().subscribe((event) => {
    if (event.type !== "updated" || event.action.type !== "success" || event.action.manual) return;
    const key = String(event.query.queryKey[0]);
    // An answer that cannot be stored is still shown, and is stored with the next refresh.
    if (restoring.has(key)) save(key).catch(() => undefined);
  });

  async function ask<Data>(resource: Resource<Data>): Promise<Answer<Data>> {
    await restore(resource);
    const { path, params, schema } = resource;
    const held = peek(resource);
    const { data, etag, serverTime } = await send({ method: "GET", path, params, schema, held });
    const answer = { data, etag, fetchedAt: serverTime, heardAt: serverTime };
    succeeds.set(answer, held);
    return answer;
  }

  function answerToKeep<Data>(resource: Resource<Data>, incoming: Answer<Data>) {
    const held = peek(resource);
    if (!held || succeeds.get(incoming) === held) return incoming;
    return mergeAnswers(resource, held, incoming);
  }

  const options = <Data>(resource: Resource<Data>) =>
    queryOptions({
      queryKey: [resource.key],
      queryFn: () => ask(resource),
      // Runs at the very moment an answer is put in place, so nothing can slip in between.
      structuralSharing: (held, incoming) =>
        replaceEqualDeep(held, isAnswer<Data>(incoming) && answerToKeep(resource, incoming)),
    });

  /** Puts an answer in memory without making the resource count as just fetched. */
  function put<Data>(resource: Resource<Data>, answer: Answer<Data>) {
    const query = client
      .getQueryCache()
      .build(client, client.defaultQueryOptions(options(resource)));
    query.setData(answer, { manual: true, updatedAt: query.state.dataUpdatedAt });
  }

  async function readStored<Data>(resource: Resource<Data>) {
    const stored = await cache.read(resource.key, answerSchema(resource.schema));
    if (stored) put(resource, stored);
  }

  /** Brings the stored answer into memory, once. */
  function restore<Data>(resource: Resource<Data>): Promise<void> {
    const entry = restoring.get(resource.key) ?? { resource, done: readStored(resource) };
    restoring.set(resource.key, entry);
    return entry.done;
  }

  async function askAfresh<Data>(resource: Resource<Data>) {
    // A request already under way may have left before the change that she is pulling for.
    await client.cancelQueries({ queryKey: [resource.key] });
    await client.query({ ...options(resource), staleTime: 0 });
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

    /** Asks the server unless the answer is fresh. Rejects if that fails. */
    ensure: <Data>(resource: Resource<Data>) => client.query(options(resource)),

    /** Always asks the server. Pulls that overlap share one request. */
    pull<Data>(resource: Resource<Data>): Promise<unknown> {
      const { key } = resource;
      const pull = pulling.get(key) ?? askAfresh(resource).finally(() => pulling.delete(key));
      pulling.set(key, pull);
      return pull;
    },

    /** Takes no answer as fresh, and drops the requests under way, but for those of a pull. */
    async expireAll() {
      await client.cancelQueries({
        predicate: ({ queryKey }) => !pulling.has(String(queryKey[0])),
      });
      await client.invalidateQueries({ refetchType: "none" });
    },

    /** Writes the answer to a write into the answer that it belongs to, and waits for storage. */
    async amend<Data>(resource: Resource<Data>, change: (data: Data) => Data, heardAt: number) {
      await restore(resource);
      const held = peek(resource);
      if (!held) return renew(resource);
      const amended = { ...held, data: change(held.data), etag: null, heardAt };
      succeeds.set(amended, held);
      put(resource, amended);
      await save(resource.key);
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
