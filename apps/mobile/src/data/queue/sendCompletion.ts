import {
  type PendingAction,
  type Queue,
  type Refusal,
  reviewAcceptance,
  type SendResult,
  seenIn,
} from "@shiftpoints/pending-actions";

import type { OwnCompletions } from "../answers/ownCompletions";
import { ApiRefusal, Unreachable, UnreadableAnswer } from "../http/apiError";
import type { Send } from "../http/http";
import { requestTo } from "../http/request";

// These say "not now" or "not you", never "not this completion".
const RETRIED_STATUSES = [401, 403, 408, 429];

const CHANGES = {
  taken_away: "takenAway",
  rewritten: "rewritten",
  reopened: "reopened",
  excused: "excused",
} as const;

function refusalIn({ status, code, reason, task, message }: ApiRefusal): Refusal {
  if (reason === "too_late") return { kind: "tooLate" };
  if (code === "task_missed") return { kind: "missed" };
  if (code === "task_not_due") return { kind: "notDue" };
  if (status !== 409) return { kind: "other", serverMessage: message };
  return {
    kind: "changed",
    how: reason && reason !== "stale" ? CHANGES[reason] : undefined,
    task: task && {
      date: task.date,
      title: task.title,
      description: task.description,
      updatedAt: task.updatedAt,
    },
  };
}

function resultOfError(error: unknown): SendResult {
  if (error instanceof Unreachable) return { outcome: "failed", failure: error.why };
  if (error instanceof UnreadableAnswer) return { outcome: "failed", failure: "needsUpdate" };
  const isFinal =
    error instanceof ApiRefusal && error.status < 500 && !RETRIED_STATUSES.includes(error.status);
  return isFinal
    ? { outcome: "news", refusal: refusalIn(error) }
    : { outcome: "failed", failure: "serverDeclined" };
}

type SenderParts = { send: Send; queue: Queue; completions: OwnCompletions };

/** Sends one completion. It is done only once the day that includes it is in the cache. */
export async function sendCompletion(
  parts: SenderParts,
  action: PendingAction,
): Promise<SendResult> {
  const { id, taskId, note, completedAt, date } = action;
  const extras = await parts.completions.extrasToAskFor();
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
    await parts.completions.record(reply, date);
    return await reviewAcceptance(parts.queue, action, reply.data, reply.serverTime);
  } catch {
    return { outcome: "failed", failure: "answerNotStored" };
  }
}
