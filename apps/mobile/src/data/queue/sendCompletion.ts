import {
  type Completion,
  type Queue,
  reviewAcceptance,
  type SendResult,
  seenIn,
} from "@shiftpoints/pending-actions";

import type { Send } from "../http/http";
import { requestTo } from "../http/request";
import type { OwnCompletions } from "../own/completions";
import { resultOfError } from "./resultOfError";

/** `completions` is absent for someone without a company, who has no cache. */
export type SenderParts = { send: Send; queue: Queue; completions?: OwnCompletions };

/** Sends one completion. It is done only once the day that includes it is in the cache. */
export async function sendCompletion(parts: SenderParts, action: Completion): Promise<SendResult> {
  const { id, taskId, note, completedAt, date } = action;
  const extras = await parts.completions?.extrasToAskFor();
  const reply = await parts
    .send(
      requestTo("POST /tasks/{id}/complete", {
        params: { id: taskId },
        body: { actionId: id, note, completedAt, seen: seenIn(action), ...extras },
      }),
    )
    .catch(resultOfError);
  if ("outcome" in reply) return reply;

  try {
    await parts.completions?.record(reply, date);
    return await reviewAcceptance(parts.queue, action, reply.data, reply.serverTime);
  } catch {
    return { outcome: "failed", failure: "answerNotStored" };
  }
}
