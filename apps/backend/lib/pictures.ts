import { phrase } from "@shiftpoints/i18n";
import type { ResizeOptions } from "sharp";

import { invalidField } from "./apiError";
import { createTurns } from "./turns";

const MOST_MEGAPIXELS = 16;
const DECODERS = ["Jpeg", "Png", "Webp", "Nsgif"].map((format) => `VipsForeignLoad${format}Buffer`);

const notAPicture = () => invalidField("photo", "refusal.notAPicture");

/**
 * Lets a process decode one photo at a time, since a small file can unpack to 100 MB, and decoding
 * uses the threads that also check passwords. The key is the sender's id.
 */
export const inDecodingTurn = createTurns({
  mostRunning: 1,
  mostInHand: 32,
  mostInHandForOneKey: 2,
  busy: "refusal.busyWithPhotos",
});

/** Loaded on first use, because it costs memory. No other decoder, such as SVG's, sees an upload. */
async function loadSharp() {
  const { default: sharp } = await import("sharp");
  sharp.cache(false);
  sharp.block({ operation: ["VipsForeignLoad"] });
  sharp.unblock({ operation: DECODERS });
  return sharp;
}

let sharpLoaded: ReturnType<typeof loadSharp> | undefined;

/** An upright JPEG made from the pixels alone, so no location or other metadata is kept. */
export async function toJpeg(
  upload: Uint8Array,
  size: ResizeOptions,
  quality: number,
): Promise<Uint8Array> {
  if (upload.length === 0) throw notAPicture();
  sharpLoaded ??= loadSharp();
  const sharp = await sharpLoaded;

  const picture = sharp(upload, { limitInputPixels: false, failOn: "error" });
  const header = await picture.metadata().catch(() => null);
  if (!header) throw notAPicture();
  if (header.width * header.height > MOST_MEGAPIXELS * 1e6) {
    throw invalidField("photo", phrase("refusal.photoTooLarge", { most: MOST_MEGAPIXELS }));
  }

  return picture
    .autoOrient()
    .resize(size)
    .flatten({ background: "white" })
    .jpeg({ quality })
    .toBuffer()
    .catch(() => Promise.reject(notAPicture()));
}
