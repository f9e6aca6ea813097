import type { Refusal, SendResult } from "@shiftpoints/pending-actions";

import { ApiRefusal, REMOVAL_CODES, Unreachable, UnreadableAnswer } from "../http/apiError";

// These say "not now" or "not you", never "not this action".
const RETRIED_STATUSES = [401, 403, 408, 429];

const CHANGES = {
  taken_away: "takenAway",
  rewritten: "rewritten",
  reopened: "reopened",
  excused: "excused",
} as const;

function refusalIn({ status, code, reason, task, message, phrases }: ApiRefusal): Refusal {
  if (reason === "too_late") return { kind: "tooLate" };
  if (REMOVAL_CODES.includes(code)) return { kind: "removed" };
  if (code === "task_completed") return { kind: "outdone" };
  if (code === "task_missed") return { kind: "missed" };
  if (code === "task_not_due") return { kind: "notDue" };
  if (status !== 409) return { kind: "other", serverMessage: message, phrases };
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

const isFinal = ({ status, code }: ApiRefusal) =>
  REMOVAL_CODES.includes(code) || (status < 500 && !RETRIED_STATUSES.includes(status));

/** Whether an action that was not accepted is tried again, or kept with its reason. */
export function resultOfError(error: unknown): SendResult {
  if (error instanceof Unreachable) return { outcome: "failed", failure: error.why };
  if (error instanceof UnreadableAnswer) return { outcome: "failed", failure: "needsUpdate" };
  return error instanceof ApiRefusal && isFinal(error)
    ? { outcome: "news", refusal: { ...refusalIn(error), isFlagged: error.flagged } }
    : { outcome: "failed", failure: "serverDeclined" };
}
