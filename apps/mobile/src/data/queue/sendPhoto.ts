import type { PhotoAction, SendResult } from "@shiftpoints/pending-actions";

import { isRefusal } from "../http/apiError";
import type { Send } from "../http/http";
import { requestTo } from "../http/request";
import { resultOfError } from "./resultOfError";
import type { SenderParts } from "./sendCompletion";

/** Another tab may have sent it and removed the file. Only the server can tell that from a loss. */
async function askIfArrived(send: Send, id: string): Promise<SendResult> {
  try {
    await send(requestTo("GET /task-photos/{id}", { params: { id }, query: { size: "small" } }));
  } catch (error) {
    if (!isRefusal(error, 404)) return resultOfError(error);
    if (error.code !== "photo_removed") return { outcome: "news", refusal: { kind: "fileLost" } };
  }
  return { outcome: "done" };
}

/** Sends one photo, once nothing else is under way. */
export async function sendPhoto(parts: SenderParts, { id }: PhotoAction): Promise<SendResult> {
  const { send, photos, rightOfWay } = parts;
  const body = await photos.read(id).catch(() => "unreadable" as const);
  if (body === "unreadable") return { outcome: "failed", failure: "fileUnreadable" };
  if (!body) return askIfArrived(send, id);

  const request = requestTo("PUT /task-photos/{id}", { params: { id }, body });
  try {
    await rightOfWay.goLast((signal) => send({ ...request, isPhoto: true, signal }));
    return { outcome: "done" };
  } catch (error) {
    return resultOfError(error);
  }
}
