import { MINUTE_MS } from "@shiftpoints/rules";
import { queryOptions } from "@tanstack/react-query";
import { Semaphore } from "async-mutex";

import { dataAddress } from "../../device/jpeg";
import { ApiRefusal } from "../http/apiError";
import type { Send } from "../http/http";
import { requestTo } from "../http/request";
import type { KeptPhotos } from "../proof/keptPhotos";
import { jpegBase64Schema, TASK_PHOTO_KEY } from "./photo";

export type PhotoSize = "small" | "large";
export type FoundPhoto = { state: "shown"; uri: string } | { state: "toCome" | "removed" };

const SMALL_KEPT_MS = 10 * MINUTE_MS;
// A browser opens six connections. The one photo that she opens does not wait for the small ones.
const turns = { small: new Semaphore(2), large: new Semaphore(1) };

type Asked = { id: string; size: PhotoSize; isOnPhone: boolean };

async function download(send: Send, { id, size }: Asked, signal: AbortSignal): Promise<FoundPhoto> {
  const query = { size: size === "small" ? size : undefined };
  const request = requestTo("GET /task-photos/{id}", { params: { id }, query });
  try {
    const { data } = await send({ ...request, schema: jpegBase64Schema, isPhoto: true, signal });
    return { state: "shown", uri: dataAddress(data) };
  } catch (error) {
    const code = error instanceof ApiRefusal && error.code;
    if (code === "photo_to_come") return { state: "toCome" };
    if (code === "photo_removed") return { state: "removed" };
    throw error;
  }
}

/** A task's or a problem's photo. The app stores none from the server. */
export const taskPhotoQuery = (send: Send, photos: KeptPhotos, asked: Asked) =>
  queryOptions({
    queryKey: [TASK_PHOTO_KEY, asked] as const,
    async queryFn({ client, queryKey, signal }): Promise<FoundPhoto> {
      // A photo never changes, so a refresh of all that is shown need not fetch it again.
      const held = client.getQueryData<FoundPhoto>(queryKey);
      if (held?.state === "shown") return held;
      const uri = asked.isOnPhone && (await photos.addressOf(asked.id));
      if (uri) return { state: "shown", uri };
      return turns[asked.size].runExclusive(() => download(send, asked, signal));
    },
    staleTime: ({ state }) => (state.data?.state === "toCome" ? 0 : Infinity),
    gcTime: asked.size === "small" && !asked.isOnPhone ? SMALL_KEPT_MS : 0,
  });
