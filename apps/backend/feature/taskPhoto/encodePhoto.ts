import { LIMITS } from "@shiftpoints/contract";

import type { PhotoSize } from "../../infra/photos/photoFiles";
import { toJpeg } from "../../lib/pictures";

/** Tried in turn while a photo is too large. With the last, even pure noise takes about 200 KB. */
const SQUEEZES = [
  { side: LIMITS.taskPhotoSide, quality: 55 },
  { side: 1200, quality: 55 },
  { side: 800, quality: 50 },
];

const fitWithin = (picture: Uint8Array, { side, quality }: { side: number; quality: number }) =>
  toJpeg(picture, { width: side, height: side, fit: "inside", withoutEnlargement: true }, quality);

/** The upload is decoded once, since it may be large. All else is made from that first result. */
export async function encodePhoto(upload: Uint8Array): Promise<Record<PhotoSize, Uint8Array>> {
  const best = await fitWithin(upload, { side: LIMITS.taskPhotoSide, quality: 80 });
  let full = best;
  for (const squeeze of SQUEEZES) {
    if (full.length > LIMITS.taskPhotoBytes) full = await fitWithin(best, squeeze);
  }
  return { full, small: await fitWithin(full, { side: LIMITS.smallTaskPhotoSide, quality: 70 }) };
}
