import { PHOTOS_PATH } from "@shiftpoints/contract";
import * as z from "zod";

import { profileResource } from "../answers/profile";
import { requestTo } from "../http/request";
import type { Workspace } from "../session/workspace";

export const PHOTO_KEY = "photo";
const keptSchema = z.object({ photoUrl: z.string(), jpegBase64: z.string() });

const jpegBase64Schema = z
  .custom<ArrayBuffer>()
  .transform((buffer) => new Uint8Array(buffer))
  .refine(([first, second]) => first === 0xff && second === 0xd8)
  .transform((bytes) => btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join("")));

/** A photo that cannot be stored is fetched again at the next start. */
const keep = ({ cache, now }: Workspace, photo: z.infer<typeof keptSchema>) =>
  cache.write(PHOTO_KEY, () => ({ ...photo, fetchedAt: now() })).catch(() => undefined);

/** Each new photo has a new address, so one that is kept never needs asking for again. */
export async function loadPhoto(workspace: Workspace, photoUrl: string) {
  const kept = await workspace.cache.read(PHOTO_KEY, keptSchema);
  if (kept?.photoUrl === photoUrl) return kept.jpegBase64;
  const { data: jpegBase64 } = await workspace.send({
    ...requestTo("GET /photos/{id}", { params: { id: photoUrl.slice(PHOTOS_PATH.length) } }),
    schema: jpegBase64Schema,
  });
  await keep(workspace, { photoUrl, jpegBase64 });
  return jpegBase64;
}

export async function savePhoto(workspace: Workspace, jpegBase64: string) {
  const { answers } = workspace;
  const { data, serverTime } = await workspace.send(
    requestTo("PUT /me/photo", {
      body: Uint8Array.from(atob(jpegBase64), (letter) => letter.charCodeAt(0)),
    }),
  );
  answers.client.setQueryData([PHOTO_KEY, data.photoUrl], jpegBase64);
  await keep(workspace, { ...data, jpegBase64 });
  await answers
    .amend(profileResource, (held) => ({ ...held, user: { ...held.user, ...data } }), serverTime)
    // The server has it, and the next answer says so.
    .catch(() => undefined);
  workspace.refetchAll();
}
