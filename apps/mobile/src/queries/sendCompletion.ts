import { type Completed, completedSchema, type Week } from "@shiftpoints/contract";
import type { PendingAction, SendResult } from "@shiftpoints/pending-actions";

import { ApiRefusal, causeOf } from "../api/apiError";
import type { Send } from "../api/http";
import { t } from "../strings/i18n";
import type { Answers } from "./answers";
import { weekResource } from "./week";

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

const withDay = (week: Week, { day }: Completed): Week => ({
  ...week,
  days: week.days.map((held) => (held.date === day.date ? day : held)),
});

/** Sends one completion. It is done only once the day that includes it is in the cache. */
export async function sendCompletion(
  send: Send,
  answers: Answers,
  { id, taskId, note, completedAt }: PendingAction,
): Promise<SendResult> {
  const reply = await send({
    method: "POST",
    path: `/tasks/${taskId}/complete`,
    body: { actionId: id, note, completedAt },
    schema: completedSchema,
  }).catch(resultOfError);
  if ("outcome" in reply) return reply;

  const { data, serverTime } = reply;
  try {
    await answers.amend(weekResource(data.day.date), (week) => withDay(week, data), serverTime);
  } catch (error) {
    return { outcome: "failed", error: causeOf(error) };
  }

  // Another phone was first, and its note stands. Hers must not vanish unseen.
  return note && note !== data.task.note
    ? { outcome: "refused", refusal: { kind: "outdone", message: t("outbox.outdone") } }
    : { outcome: "done" };
}
