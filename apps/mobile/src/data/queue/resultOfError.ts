import {
  type Failure,
  notDueRefusal,
  type Refusal,
  type SendResult,
} from "@shiftpoints/pending-actions";

import { ApiRefusal, REMOVAL_CODES, Unreachable, UnreadableAnswer } from "../http/apiError";

// These say "not now" or "not you", never "not this action".
const RETRIED_STATUSES = [401, 403, 408, 429];

const CHANGES = {
  taken_away: "takenAway",
  shared: "shared",
  rewritten: "rewritten",
  reopened: "reopened",
  excused: "excused",
  stale: undefined,
  done_by_other: undefined,
} as const;

const SHORTAGES: Record<string, Failure> = {
  photo_quota_full: "photoQuotaFull",
  disk_full: "serverDiskFull",
};

function refusalIn({ status, code, reason, task, doneBy, message, phrases }: ApiRefusal): Refusal {
  if (doneBy) return { kind: "doneByOther", doneBy };
  if (reason === "too_late") return { kind: "tooLate" };
  if (REMOVAL_CODES.includes(code) || code === "member_removed") return { kind: "removed" };
  if (code === "task_completed") return { kind: "outdone" };
  if (code === "task_missed") return { kind: "missed" };
  if (code === "task_not_due") return notDueRefusal(task);
  if (code === "proof_missing" && task) return { kind: "proofMissing" };
  if (status !== 409 || code === "id_taken")
    return { kind: "other", serverMessage: message, phrases };
  return {
    kind: "changed",
    how: reason && CHANGES[reason],
    task: task && {
      date: task.date,
      title: task.title,
      description: task.description,
      steps: task.steps,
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
  if (!(error instanceof ApiRefusal)) return { outcome: "failed", failure: "serverDeclined" };
  if (!isFinal(error)) {
    return { outcome: "failed", failure: SHORTAGES[error.code] ?? "serverDeclined" };
  }
  const leftBehind = { isFlagged: error.flagged, hasOpenedProblem: error.problemId && true };
  return { outcome: "news", refusal: { ...refusalIn(error), ...leftBehind } };
}
