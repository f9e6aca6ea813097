import type { Sync } from "@shiftpoints/contract";
import type { LocalDate } from "@shiftpoints/rules";
import { replaceEqualDeep } from "@tanstack/react-query";
import * as z from "zod/mini";

import { release } from "../../device/release";
import type { AnswerCache } from "../cache/answerCache";
import type { Reply } from "./http";
import type { Request } from "./request";

/** How long a copy is shown without asking again, unless the user pulls. */
export const FRESH_FOR_MS = 30_000;

/** A request whose answer the app keeps, under `key` in memory and in storage. */
export type Resource<Data> = Request<Data> & {
  key: string;
  /** Where storage may hold less than the server sent. */
  storedSchema?: z.ZodMiniType<Data>;
};

/** One of her weeks, her shared lists, her tallies, her Profile or her settings. */
export type OwnResource<Data> = Resource<Data> & {
  /** How far her work had come when the answer was made. */
  revisionOf?(data: Data): number;
  /** What must hold, beside an equal revision, for a sync to confirm the copy. */
  agreesWithSync(data: Data, sync: Sync, today: LocalDate): boolean;
  /** For an answer whose parts have revisions of their own. */
  withNewerParts?(data: Data, other: Data): Data;
};

export type Copy<Data> = {
  data: Data;
  etag: string | null;
  /** When it was last known to be true, on the server's clock: the "Updated" label. */
  fetchedAt: number;
  /** It may differ from what the server says at its revision, so no sync can confirm it. */
  mustFetch: boolean;
};

export type Answer<Data> = Pick<Reply<Data>, "data" | "serverTime"> & { etag?: string | null };

export const copyOf = <Data>({ data, etag = null, serverTime }: Answer<Data>): Copy<Data> => ({
  data,
  etag,
  fetchedAt: serverTime,
  mustFetch: false,
});

export async function readCopy<Data>(
  cache: AnswerCache,
  { key, schema, storedSchema = schema }: Resource<Data>,
): Promise<Copy<Data> | undefined> {
  const entrySchema = z.object({
    data: storedSchema,
    etag: z.nullable(z.string()),
    fetchedAt: z.number(),
    mustFetch: z._default(z.boolean(), true),
    release: z.optional(z.string()),
  });
  const entry = await cache.read(key, entrySchema);
  if (!entry) return undefined;
  const { data, etag, fetchedAt } = entry;
  // Another release passed over the fields that it did not know.
  const mustFetch = entry.mustFetch || entry.release !== release;
  return { data, etag: mustFetch ? null : etag, fetchedAt, mustFetch };
}

/** Reads each stored copy when it is first needed, and again when another tab has replaced it. */
export function createRestorer<Kind extends { key: string }>(
  read: (resource: Kind) => Promise<void>,
) {
  const reads = new Map<string, { resource: Kind; done: Promise<void> }>();
  return {
    restore(resource: Kind) {
      const first = reads.get(resource.key) ?? { resource, done: read(resource) };
      reads.set(resource.key, first);
      return first.done;
    },

    async reread(key: string) {
      const resource = reads.get(key)?.resource;
      if (resource) await read(resource);
    },
  };
}

/** Whether two pieces of JSON say the same. */
export const isSame = (one: unknown, other: unknown) => replaceEqualDeep(one, other) === one;
