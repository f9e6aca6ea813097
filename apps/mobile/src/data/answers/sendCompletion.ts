import { type Completed, completedSchema, type Day, type Week } from "@shiftpoints/contract";
import type { PendingAction, SendResult } from "@shiftpoints/pending-actions";
import type { LocalDate } from "@shiftpoints/rules";

import { ApiRefusal, causeOf } from "../http/apiError";
import type { Reply, Send } from "../http/http";
import { t } from "../../strings/i18n";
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

const withDay = (week: Week, day: Day): Week => ({
  ...week,
  days: week.days.map((held) =>
    held.date === day.date && held.revision <= day.revision ? day : held,
  ),
});

type SenderParts = { send: Send; answers: Answers; ownDays: () => Day[] };

/** Leaves no day in the cache that would show the task as open once its action is gone. */
async function cacheCompletion(
  { answers, ownDays }: SenderParts,
  { data: { task, day }, serverTime }: Reply<Completed>,
  tappedDate: LocalDate,
) {
  await Promise.all([tappedDate, day.date].map((date) => answers.restore(weekResource(date))));
  // The task may have been moved, and a higher revision may be from before a restored backup.
  const doubtful = ownDays().filter((held) =>
    held.date === day.date
      ? held.revision > day.revision
      : held.tasks.some(({ id }) => id === task.id),
  );
  for (const { date } of doubtful) await answers.renew(weekResource(date));
  await answers.amend(weekResource(day.date), (week) => withDay(week, day), serverTime);
}

/** Sends one completion. It is done only once the day that includes it is in the cache. */
export async function sendCompletion(
  parts: SenderParts,
  { id, taskId, note, completedAt, date }: PendingAction,
): Promise<SendResult> {
  const reply = await parts
    .send({
      method: "POST",
      path: `/tasks/${taskId}/complete`,
      body: { actionId: id, note, completedAt },
      schema: completedSchema,
    })
    .catch(resultOfError);
  if ("outcome" in reply) return reply;

  try {
    await cacheCompletion(parts, reply, date);
  } catch (error) {
    return { outcome: "failed", error: causeOf(error) };
  }

  // Another phone was first, and its note stands. Hers must not vanish unseen.
  return note && note !== reply.data.task.note
    ? { outcome: "refused", refusal: { kind: "outdone", message: t("outbox.outdone") } }
    : { outcome: "done" };
}
