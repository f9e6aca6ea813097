import { Unzip, UnzipInflate } from "fflate";

import { unreadable } from "./unreadable";

const MOST_UNPACKED_MB = 16;
const MOST_PARTS = 1000;
/** Small enough that one step cannot unpack far past the limit. */
const STEP_BYTES = 4096;

/** The XML parts of a zip. Counts what really comes out, since a zip can lie about its sizes. */
export function unpackXml(zip: Uint8Array): Record<string, Uint8Array> {
  const parts = new Map<string, Uint8Array[]>();
  let size = 0;
  const unzip = new Unzip((part) => {
    if (!/\.(xml|rels)$/.test(part.name)) return;
    const chunks: Uint8Array[] = [];
    parts.set(part.name, chunks);
    part.ondata = (error, chunk) => {
      if (error) throw error;
      size += chunk.length;
      chunks.push(chunk);
    };
    part.start();
  });
  unzip.register(UnzipInflate);

  for (let at = 0; at < zip.length; at += STEP_BYTES) {
    unzip.push(zip.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= zip.length);
    if (size > MOST_UNPACKED_MB * 1024 * 1024 || parts.size > MOST_PARTS) {
      throw unreadable.unpacksTooLarge(MOST_UNPACKED_MB);
    }
  }
  return Object.fromEntries([...parts].map(([name, chunks]) => [name, Buffer.concat(chunks)]));
}
