import {
  type Exclusive,
  type KeyValueStorage,
  keysUnder,
  parseStored,
} from "@shiftpoints/pending-actions";
import { sumBy } from "@shiftpoints/rules";
import * as z from "zod/mini";

import { release } from "../../device/release";
import { storageKeys } from "./storageKeys";

// Android's AsyncStorage holds 6 MB in all and cannot read back a row of over 1 to 2 MB.
export const CACHE_LIMIT_BYTES = 2_000_000;
export const ENTRY_LIMIT_BYTES = 1_000_000;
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
  /** Hears of each entry that had to go, or that found no room. */
  onDropped: (key: string) => void;
  isOpen: () => boolean;
};

export type Entry = { fetchedAt: number };

export const bytesOf = (text: string) => new TextEncoder().encode(text).length;

/** One user's answers from one company: a storage key each, and an index of their CacheMeta. */
export function createAnswerCache(parts: CacheParts) {
  const { storage, exclusive, prefix, now, rankOf, onDropped, isOpen } = parts;
  const seenAt = new Map<string, number>();

  async function read<Value>(key: string, schema: z.ZodMiniType<Value>) {
    return parseStored(schema, await storage.getItem(prefix + key).catch(() => null));
  }

  /** The index. If it is damaged, what it listed can no longer be counted, so that goes too. */
  async function readIndex(): Promise<CacheMeta[]> {
    const index = parseStored(indexSchema, await storage.getItem(prefix + INDEX_KEY));
    if (!index) await removeUnder(storage, prefix);
    return (index ?? []).map((meta) => ({ ...meta, seenAt: seenAt.get(meta.key) ?? meta.seenAt }));
  }

  const writeIndex = (index: CacheMeta[]) =>
    storage.setItem(prefix + INDEX_KEY, JSON.stringify(index));

  /** Gives the keys that had to go, or that found no room. */
  async function store(entries: Record<string, Entry>) {
    const index = await readIndex();
    const added = Object.entries(entries).map(([key, entry]) => {
      const json = JSON.stringify({ ...entry, release });
      const lastSeen = index.find((meta) => meta.key === key)?.seenAt ?? seenAt.get(key) ?? 0;
      const bytes = bytesOf(prefix + key + json);
      return { json, meta: { key, fetchedAt: entry.fetchedAt, seenAt: lastSeen, bytes } };
    });
    const all = [...added.map(({ meta }) => meta), ...index.filter(({ key }) => !(key in entries))];
    const kept = all
      .filter((meta) => meta.bytes <= ENTRY_LIMIT_BYTES)
      .sort((a, b) => rankOf(b.key) - rankOf(a.key) || b.seenAt - a.seenAt);
    const size = () => sumBy(kept, (meta) => meta.bytes) + bytesOf(prefix + JSON.stringify(kept));
    while (size() >= CACHE_LIMIT_BYTES) kept.pop();

    // In this order a kill between two writes leaves nothing stored that the index does not list.
    const dropped = all.filter((meta) => !kept.includes(meta)).map(({ key }) => key);
    for (const key of dropped) await storage.removeItem(prefix + key);
    await writeIndex(kept);
    for (const { meta, json } of added) {
      if (kept.includes(meta)) await storage.setItem(prefix + meta.key, json);
    }
    return dropped;
  }

  /**
   * Stores what `latest` gives, by key, when its turn comes. Once this resolves, storage holds
   * nothing older under those keys: an entry that does not fit is removed instead.
   */
  const writeAll = (latest: () => Record<string, Entry>) =>
    exclusive(LOCK, async () => {
      const entries = isOpen() ? latest() : {};
      if (Object.keys(entries).length > 0) (await store(entries)).forEach(onDropped);
    });

  return {
    read,

    keys: async () => (await read(INDEX_KEY, indexSchema))?.map((meta) => meta.key) ?? [],

    markSeen(key: string) {
      seenAt.set(key, now());
    },

    writeAll,
    write: (key: string, latest: () => Entry) => writeAll(() => ({ [key]: latest() })),

    keepOnly: (isKept: (key: string) => boolean) =>
      exclusive(LOCK, async () => {
        const index = isOpen() ? await readIndex() : [];
        const unwanted = index.filter(({ key }) => !isKept(key));
        for (const { key } of unwanted) await storage.removeItem(prefix + key);
        if (unwanted.length > 0) await writeIndex(index.filter(({ key }) => isKept(key)));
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
