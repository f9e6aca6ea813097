import { PHOTOS_PATH } from "@shiftpoints/contract";
import { queryOptions, skipToken } from "@tanstack/react-query";
import { Semaphore } from "async-mutex";
import * as z from "zod/mini";

import { toBase64 } from "../../device/jpeg";
import type { AnswerCache } from "../cache/answerCache";
import type { Send } from "../http/http";
import { requestTo } from "../http/request";

export const PHOTO_KEY = "photo";
const storedSchema = z.object({ photoUrl: z.string(), jpegBase64: z.string() });

export const jpegBase64Schema = z.pipe(
  z
    .pipe(
      z.custom<ArrayBuffer>(),
      z.transform((buffer) => new Uint8Array(buffer)),
    )
    .check(z.refine(([first, second]) => first === 0xff && second === 0xd8)),
  z.transform(toBase64),
);

type PhotoParts = { cache: AnswerCache; send: Send; now: () => number };

/** A photo that cannot be stored is fetched again at the next start. */
export const storePhoto = ({ cache, now }: PhotoParts, photo: z.infer<typeof storedSchema>) =>
  cache.write(PHOTO_KEY, () => ({ ...photo, fetchedAt: now() })).catch(() => undefined);

async function fetchPhoto(send: Send, photoUrl: string) {
  const { data } = await send({
    ...requestTo("GET /photos/{id}", { params: { id: photoUrl.slice(PHOTOS_PATH.length) } }),
    schema: jpegBase64Schema,
  });
  return data;
}

/** Each new photo has a new address, so one that is stored never needs asking for again. */
async function loadPhoto(parts: PhotoParts, photoUrl: string) {
  const stored = await parts.cache.read(PHOTO_KEY, storedSchema);
  if (stored?.photoUrl === photoUrl) return stored.jpegBase64;
  const jpegBase64 = await fetchPhoto(parts.send, photoUrl);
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

export const TASK_PHOTO_KEY = "taskPhoto";
export const FACE_KEY = "face";
const FACE_KEPT_MS = 10 * 60_000;
// A browser opens six connections, and a long list of faces must not hold up anything else.
const faceTurns = new Semaphore(2);

/** A colleague's photo in base 64. It is never stored, as that room is for the user's own work. */
export const faceQuery = (send: Send, photoUrl: string | null) =>
  queryOptions({
    queryKey: [FACE_KEY, photoUrl],
    queryFn: photoUrl
      ? ({ client, queryKey, signal }) =>
          client.getQueryData<string>(queryKey) ??
          faceTurns.runExclusive(() => {
            if (signal.aborted) throw new Error("The face left the screen before its turn");
            return fetchPhoto(send, photoUrl);
          })
      : skipToken,
    staleTime: Infinity,
    gcTime: photoUrl ? FACE_KEPT_MS : Infinity,
  });
