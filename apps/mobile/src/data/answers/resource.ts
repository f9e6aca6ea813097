import type { Day, Sync } from "@shiftpoints/contract";
import type { LocalDate } from "@shiftpoints/rules";
import { replaceEqualDeep } from "@tanstack/react-query";
import type * as z from "zod/mini";

/** Something that the app reads from the server and keeps. */
export type Resource<Data> = {
  /** Its one home, in memory and in storage. */
  key: string;
  path: string;
  params?: Record<string, string | undefined>;
  schema: z.ZodMiniType<Data>;
  /** Where storage may hold less than the server sent. */
  storedSchema?: z.ZodMiniType<Data>;
  /** For answers about the user's own tasks: how far they had come when it was made. */
  revisionOf?(data: Data): number;
  /** For answers that a sync can confirm: whatever must hold beside an equal revision. */
  agreesWithSync?(data: Data, sync: Sync, today: LocalDate): boolean;
  /** What the server would now answer, if all that happened since is one completion on `day`. */
  afterCompletion?(data: Data, day: Day): Data;
  /** For answers that can overtake each other: keeps whatever `held` knows better. */
  keepNewer?(held: Data, incoming: Data): Data;
};

/** Times are epoch milliseconds on the server's clock. */
export type Answer<Data> = {
  data: Data;
  etag: string | null;
  /** When all of it was last known to be true: the "Updated" label. */
  fetchedAt: number;
  /** When its newest part was made. */
  heardAt: number;
  /** When its own route last gave it. Null for a part of an answer, and for what 1.0.0 stored. */
  servedAt: number | null;
};

/** The answer to keep of two whose requests overlapped: a slow one never replaces a newer one. */
export function mergeAnswers<Data>(
  resource: Resource<Data>,
  held: Answer<Data>,
  incoming: Answer<Data>,
): Answer<Data> {
  if (!resource.keepNewer) return incoming.heardAt < held.heardAt ? held : incoming;
  const data = resource.keepNewer(held.data, incoming.data);
  return {
    data,
    etag: data === incoming.data ? incoming.etag : null,
    fetchedAt: Math.max(held.fetchedAt, incoming.fetchedAt),
    heardAt: Math.max(held.heardAt, incoming.heardAt),
    servedAt: incoming.servedAt ?? held.servedAt,
  };
}

/** Whether two pieces of JSON say the same. */
export const isSame = (one: unknown, other: unknown) => replaceEqualDeep(one, other) === one;

/** Options that make a query ask. With 0, an answer would stay fresh if the phone's clock is put back. */
export const NEVER_FRESH = { staleTime: Number.NEGATIVE_INFINITY };
