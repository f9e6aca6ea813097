import {
  type Completion,
  type Queue,
  reviewAcceptance,
  type SendResult,
  seenIn,
} from "@shiftpoints/pending-actions";

import type { Browsed } from "../browse/browsed";
import type { Send } from "../http/http";
import { requestTo } from "../http/request";
import type { RightOfWay } from "../http/rightOfWay";
import type { OwnCompletions } from "../own/completions";
import type { KeptPhotos } from "../proof/keptPhotos";
import { resultOfError } from "./resultOfError";

/** `completions` and `browsed` are absent for someone without a company, who has no cache. */
export type SenderParts = {
  send: Send;
  queue: Queue;
  photos: KeptPhotos;
  rightOfWay: RightOfWay;
  completions?: OwnCompletions;
  browsed?: Browsed;
};

/** Sends one completion. It is done only once the day that includes it is in the cache. */
export async function sendCompletion(parts: SenderParts, action: Completion): Promise<SendResult> {
  const { id, taskId, note, results, completedAt, date } = action;
  const extras = await parts.completions?.extrasToAskFor();
  const reply = await parts
    .send(
      requestTo("POST /tasks/{id}/complete", {
        params: { id: taskId },
        body: { actionId: id, note, results, completedAt, seen: seenIn(action), ...extras },
      }),
    )
    .catch(resultOfError);
  if ("outcome" in reply) {
    // She was told at the tap that a colleague was first, so that is no news.
    const isSecond = reply.outcome === "news" && reply.refusal?.kind === "doneByOther";
    return isSecond && action.cameAfter ? { outcome: "done" } : reply;
  }

  try {
    await parts.completions?.record(reply, date);
    return await reviewAcceptance(parts.queue, action, reply.data, reply.serverTime);
  } catch {
    return { outcome: "failed", failure: "answerNotStored" };
  }
}
