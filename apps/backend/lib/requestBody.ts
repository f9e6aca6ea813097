import { Readable } from "node:stream";
import { finished } from "node:stream/promises";

import { phrase } from "@shiftpoints/i18n";
import type { Context } from "hono";

import { ApiError, invalidField, tooBusy } from "./apiError";
import type { ApiEnv } from "./request";

/** A sign-in or a completion fits in this, and so is read however many others are under way. */
const ALWAYS_READ_BYTES = 8 * 1024;
/** What all bodies that are still arriving may hold beyond that, together. */
const SHARED_BYTES = 32 * 1024 * 1024;
/** Holding a chunk costs about this much, however little is in it. */
const LEAST_CHUNK_BYTES = 128;
const MOST_SILENCE_MS = 30_000;

let sharedBytesInUse = 0;

const tooLarge = (maxBytes: number) =>
  new ApiError(413, "too_large", phrase("refusal.bodyTooLarge", { most: maxBytes / 1024 }));

const cutShort = () => invalidField("body", "refusal.bodyCutShort");

/** Refuses a body whose declared length is too large. */
function openBody(c: Context<ApiEnv>, maxBytes: number) {
  if (Number(c.req.header("content-length")) > maxBytes) throw tooLarge(maxBytes);
  // Node's own stream takes half the CPU of the web stream that wraps it (bench/plumbing).
  return c.env?.incoming?.iterator({ destroyOnReturn: false }) ?? c.req.raw.body ?? [];
}

/**
 * Refuses a body by its declared length, as soon as it grows past the limit, or when half-sent
 * bodies have used up their memory. Hono's bodyLimit knows nothing of other requests.
 */
export async function readBytes(c: Context<ApiEnv>, maxBytes: number): Promise<Buffer> {
  const source = openBody(c, maxBytes);
  const chunks: Uint8Array[] = [];
  let size = 0;
  let borrowed = 0;
  try {
    for await (const chunk of source) {
      size += chunk.length;
      if (size > maxBytes) throw tooLarge(maxBytes);
      chunks.push(chunk);

      const needed = Math.max(size, chunks.length * LEAST_CHUNK_BYTES) - ALWAYS_READ_BYTES;
      if (needed <= 0) continue;
      sharedBytesInUse += needed - borrowed;
      borrowed = needed;
      if (sharedBytesInUse > SHARED_BYTES) throw tooBusy("refusal.busy");
    }
    return Buffer.concat(chunks);
  } catch (error) {
    throw error instanceof ApiError ? error : cutShort();
  } finally {
    sharedBytesInUse -= borrowed;
  }
}

/**
 * A body piece by piece, each read from the network only when it is asked for. A phone that loses its
 * signal closes nothing, so silence ends the connection, and her next try need not wait behind it.
 */
export async function* readPieces(
  c: Context<ApiEnv>,
  maxBytes: number,
): AsyncGenerator<Uint8Array> {
  let size = 0;
  const socket = c.env?.incoming?.socket;
  socket?.setTimeout(MOST_SILENCE_MS);
  try {
    for await (const piece of openBody(c, maxBytes)) {
      size += piece.length;
      if (size > maxBytes) throw tooLarge(maxBytes);
      yield piece;
    }
  } catch (error) {
    throw error instanceof ApiError ? error : cutShort();
  } finally {
    socket?.setTimeout(0);
  }
}

/** A phone that is answered while it still sends sees a broken connection, and not the answer. */
export async function skipRestOfBody(c: Context<ApiEnv>, maxBytes: number) {
  if (c.env?.incoming?.complete !== false) return;
  await finished(Readable.from(readPieces(c, maxBytes)).resume()).catch(() => {});
}
