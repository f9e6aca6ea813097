import type { PendingAction, SendResult } from "@shiftpoints/pending-actions";

import { t } from "../../strings/i18n";
import { ApiRefusal, causeOf } from "../http/apiError";
import type { Send } from "../http/http";
import { requestTo } from "../http/request";
import { type RecorderParts, recordCompletion } from "./recordCompletion";

// These say "not now" or "not you", never "not this completion".
const RETRIED_STATUSES = [401, 403, 408, 429];

function resultOfError(error: unknown): SendResult {
  if (
    !(error instanceof ApiRefusal) ||
    error.status >= 500 ||
    RETRIED_STATUSES.includes(error.status)
  ) {
    return { outcome: "failed", error: causeOf(error) };
  }
  return {
    outcome: "refused",
    refusal:
      error.status === 409
        ? { kind: "changed", message: t("outbox.changedByManager") }
        : { kind: "refused", message: error.message },
  };
}

type SenderParts = RecorderParts & { send: Send };

/** Sends one completion. It is done only once the day that includes it is in the cache. */
export async function sendCompletion(
  parts: SenderParts,
  { id, taskId, note, completedAt, date }: PendingAction,
): Promise<SendResult> {
  const reply = await parts
    .send(
      requestTo("POST /tasks/{id}/complete", {
        params: { id: taskId },
        body: { actionId: id, note, completedAt },
      }),
    )
    .catch(resultOfError);
  if ("outcome" in reply) return reply;

  try {
    await recordCompletion(parts, reply, date);
  } catch (error) {
    return { outcome: "failed", error: causeOf(error) };
  }

  // Another phone was first, and its note stands. Hers must not vanish unseen.
  return note && note !== reply.data.task.note
    ? { outcome: "refused", refusal: { kind: "outdone", message: t("outbox.outdone") } }
    : { outcome: "done" };
}
