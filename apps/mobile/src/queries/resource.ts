import type * as z from "zod";

/** Something that the app reads from the server and keeps. */
export type Resource<Data> = {
  /** Its one home, in memory and in storage. */
  key: string;
  path: string;
  params?: Record<string, string | undefined>;
  schema: z.ZodType<Data>;
  /** For answers about the user's own tasks: how far they had come when it was made. */
  revisionOf?(data: Data): number;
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
};

// Answers overtake each other only within a request's time limit. One made much later is right
// even with a lower revision, as after the server was restored from a backup.
const OVERTAKING_LIMIT_MS = 60_000;

/** The answer to keep when `incoming` arrives: a slow answer never replaces a newer one. */
export function mergeAnswers<Data>(
  resource: Resource<Data>,
  held: Answer<Data> | undefined,
  incoming: Answer<Data>,
): Answer<Data> {
  if (!held || incoming.heardAt - held.heardAt > OVERTAKING_LIMIT_MS) return incoming;
  const data = resource.keepNewer?.(held.data, incoming.data) ?? incoming.data;
  const etag = data === incoming.data ? incoming.etag : null;
  return { ...incoming, data, etag, heardAt: Math.max(held.heardAt, incoming.heardAt) };
}
