import { PHOTOS_PATH } from "@shiftpoints/contract";
import { queryOptions } from "@tanstack/react-query";
import * as z from "zod";

import type { AnswerCache } from "../cache/answerCache";
import type { Send } from "../http/http";
import { requestTo } from "../http/request";

export const PHOTO_KEY = "photo";
const storedSchema = z.object({ photoUrl: z.string(), jpegBase64: z.string() });

const jpegBase64Schema = z
  .custom<ArrayBuffer>()
  .transform((buffer) => new Uint8Array(buffer))
  .refine(([first, second]) => first === 0xff && second === 0xd8)
  .transform((bytes) => btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join("")));

type PhotoParts = { cache: AnswerCache; send: Send; now: () => number };

/** A photo that cannot be stored is fetched again at the next start. */
export const storePhoto = ({ cache, now }: PhotoParts, photo: z.infer<typeof storedSchema>) =>
  cache.write(PHOTO_KEY, () => ({ ...photo, fetchedAt: now() })).catch(() => undefined);

/** Each new photo has a new address, so one that is stored never needs asking for again. */
async function loadPhoto(parts: PhotoParts, photoUrl: string) {
  const stored = await parts.cache.read(PHOTO_KEY, storedSchema);
  if (stored?.photoUrl === photoUrl) return stored.jpegBase64;
  const { data: jpegBase64 } = await parts.send({
    ...requestTo("GET /photos/{id}", { params: { id: photoUrl.slice(PHOTOS_PATH.length) } }),
    schema: jpegBase64Schema,
  });
  await storePhoto(parts, { photoUrl, jpegBase64 });
  return jpegBase64;
}

/** The user's own photo in base 64, or null if she has none. */
export const photoQuery = (parts: PhotoParts, photoUrl: string | null) =>
  queryOptions({
    queryKey: [PHOTO_KEY, photoUrl],
    queryFn: () => (photoUrl ? loadPhoto(parts, photoUrl) : null),
    staleTime: Infinity,
  });
