import { LIMITS } from "@shiftpoints/contract";
import { phrase } from "@shiftpoints/i18n";

import { invalidField } from "../../lib/apiError";

const MOST_MEGAPIXELS = 16;
const DECODERS = ["Jpeg", "Png", "Webp"].map((format) => `VipsForeignLoad${format}Buffer`);

const notAPicture = () => invalidField("photo", "refusal.notAPicture");

/** Loaded on first use, because it costs memory. No other decoder, such as SVG's, sees an upload. */
async function loadSharp() {
  const { default: sharp } = await import("sharp");
  sharp.cache(false);
  sharp.block({ operation: ["VipsForeignLoad"] });
  sharp.unblock({ operation: DECODERS });
  return sharp;
}

let sharpLoaded: ReturnType<typeof loadSharp> | undefined;

/** An upright, square JPEG made from the pixels alone, so no location or other metadata is kept. */
export async function toPortrait(upload: Uint8Array): Promise<Uint8Array> {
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
    .resize(LIMITS.photoSide, LIMITS.photoSide)
    .flatten({ background: "white" })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(() => Promise.reject(notAPicture()));
}
