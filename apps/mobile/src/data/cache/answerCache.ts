import {
  type Exclusive,
  type KeyValueStorage,
  keysUnder,
  parseStored,
} from "@shiftpoints/pending-actions";
import { sumBy } from "@shiftpoints/rules";
import * as z from "zod";

import { storageKeys } from "./storageKeys";

// Android's AsyncStorage holds 6 MB in all and cannot read back a row of over 1 to 2 MB.
export const CACHE_LIMIT_BYTES = 2_000_000;
const ENTRY_LIMIT_BYTES = 1_000_000;
const INDEX_KEY = "index";
const LOCK = "shiftpoints.cache";

const indexSchema = z.array(
  z.object({ key: z.string(), fetchedAt: z.number(), seenAt: z.number(), bytes: z.number() }),
);
type CacheMeta = z.infer<typeof indexSchema>[number];

type CacheParts = {
  storage: KeyValueStorage;
  exclusive: Exclusive;
  prefix: string;
  now: () => number;
  /** When space runs out the lowest rank goes first, and within a rank the least lately seen. */
  rankOf: (key: string) => number;
  isOpen: () => boolean;
};

const bytesOf = (text: string) => new TextEncoder().encode(text).length;

/** One user's answers from one company: a storage key each, and an index of their CacheMeta. */
export function createAnswerCache({ storage, exclusive, prefix, now, rankOf, isOpen }: CacheParts) {
  const seenAt = new Map<string, number>();

  async function read<Value>(key: string, schema: z.ZodType<Value>) {
    return parseStored(schema, await storage.getItem(prefix + key).catch(() => null));
  }

  /** The index. If it is damaged, what it listed can no longer be counted, so that goes too. */
  async function readIndex(): Promise<CacheMeta[]> {
    const index = parseStored(indexSchema, await storage.getItem(prefix + INDEX_KEY));
    if (!index) await removeUnder(storage, prefix);
    return (index ?? []).map((meta) => ({ ...meta, seenAt: seenAt.get(meta.key) ?? meta.seenAt }));
  }

  async function store(key: string, json: string, fetchedAt: number) {
    const index = await readIndex();
    const before = index.find((meta) => meta.key === key);
    const bytes = bytesOf(prefix + key + json);
    const added = { key, fetchedAt, seenAt: before?.seenAt ?? seenAt.get(key) ?? 0, bytes };
    const kept = [added, ...index.filter((meta) => meta !== before)]
      .filter((meta) => meta.bytes <= ENTRY_LIMIT_BYTES)
      .sort((a, b) => rankOf(b.key) - rankOf(a.key) || b.seenAt - a.seenAt);
    const size = () => sumBy(kept, (meta) => meta.bytes) + bytesOf(prefix + JSON.stringify(kept));
    while (size() >= CACHE_LIMIT_BYTES) kept.pop();

    // In this order a kill between two writes leaves nothing stored that the index does not list.
    for (const { key: listed } of [...index, added]) {
      if (!kept.some((meta) => meta.key === listed)) await storage.removeItem(prefix + listed);
    }
    await storage.setItem(prefix + INDEX_KEY, JSON.stringify(kept));
    if (kept.includes(added)) await storage.setItem(prefix + key, json);
  }

  return {
    read,

    keys: async () => (await read(INDEX_KEY, indexSchema))?.map((meta) => meta.key) ?? [],

    markSeen(key: string) {
      seenAt.set(key, now());
    },

    /**
     * Stores what `latest` gives when its turn comes. Once this resolves, storage holds nothing
     * older under the key: an entry that does not fit is removed instead.
     */
    write: (key: string, latest: () => { fetchedAt: number } | undefined) =>
      exclusive(LOCK, async () => {
        const entry = latest();
        if (entry && isOpen()) await store(key, JSON.stringify(entry), entry.fetchedAt);
      }),
  };
}

export type AnswerCache = ReturnType<typeof createAnswerCache>;

export async function removeUnder(storage: KeyValueStorage, prefix: string, except?: string) {
  for (const key of await keysUnder(storage, prefix)) {
    if (!except || !key.startsWith(except)) await storage.removeItem(key);
  }
}

/** Removes every cache on this phone, but for the one under `exceptPrefix`. */
export const clearCaches = (
  storage: KeyValueStorage,
  exclusive: Exclusive,
  exceptPrefix?: string,
) => exclusive(LOCK, () => removeUnder(storage, storageKeys.allCaches, exceptPrefix));
