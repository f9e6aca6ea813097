import { LIMITS } from "@shiftpoints/contract";

import { invalidField } from "../../lib/apiError";

const MOST_MEGAPIXELS = 25;
const FORMATS = ["jpeg", "png", "webp"];

const notAPicture = () => invalidField("photo", "The photo must be a JPEG, PNG or WebP picture");

/** An upright, square JPEG made from the pixels alone, so no location or other metadata is kept. */
export async function toPortrait(upload: Uint8Array): Promise<Uint8Array> {
  if (upload.length === 0) throw notAPicture();
  // Loaded on first use: most processes never see a photo, and it costs memory.
  const { default: sharp } = await import("sharp");
  sharp.cache(false);

  const picture = sharp(upload, { limitInputPixels: false, failOn: "error" });
  const header = await picture.metadata().catch(() => null);
  if (!header || !FORMATS.includes(header.format)) throw notAPicture();
  if (header.width * header.height > MOST_MEGAPIXELS * 1e6) {
    throw invalidField("photo", `The photo can have at most ${MOST_MEGAPIXELS} megapixels`);
  }

  return picture
    .autoOrient()
    .resize(LIMITS.photoSide, LIMITS.photoSide)
    .flatten({ background: "white" })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(() => Promise.reject(notAPicture()));
}
