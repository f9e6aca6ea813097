import type { ErrorBody, TaskRefusal } from "@shiftpoints/contract";
import type { Outage } from "@shiftpoints/pending-actions";

import { NoRoomForFile } from "../../device/NoRoomForFile";
import { t } from "../../strings/i18n";

/** Our server answered, and said no. */
export class ApiRefusal extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly phrases: ErrorBody["error"]["phrases"];
  readonly reason: TaskRefusal["reason"];
  readonly task: TaskRefusal["task"];
  readonly doneBy: TaskRefusal["doneBy"];
  readonly flagged: TaskRefusal["flagged"];
  readonly problemId: ErrorBody["error"]["problemId"];

  constructor(status: number, { error }: ErrorBody) {
    super(error.message);
    this.status = status;
    this.code = error.code;
    this.fields = error.fields ?? {};
    this.phrases = error.phrases;
    this.reason = error.reason;
    this.task = error.task;
    this.doneBy = error.doneBy;
    this.flagged = error.flagged;
    this.problemId = error.problemId;
  }
}

/** No answer from our server. A login page on hotel Wi-Fi is no answer either. */
export class Unreachable extends Error {
  readonly why: Outage;

  constructor(why: Outage) {
    super(t(`errors.${why}`));
    this.why = why;
  }
}

/** Our server answered in a form that this release of the app cannot read. */
export class UnreadableAnswer extends Error {
  constructor() {
    super(t("errors.needsUpdate"));
  }
}

/** A wait ended early with no news, as when our server stops. Never shown. */
export class WaitDeclined extends Error {}

/** A failure that may pass once the phone has a proper connection. */
export const isOfflineError = (error: unknown): boolean =>
  error instanceof Unreachable && error.why !== "tokenDropped" && error.why !== "noServer";

export const isRefusal = (error: unknown, status: number): error is ApiRefusal =>
  error instanceof ApiRefusal && error.status === status;

/** The codes of a 403 which say that the user is in no company. */
export const REMOVAL_CODES = ["membership_inactive", "no_membership"];

/** The cause of a failure, in a line that can be shown. */
export function causeOf(error: unknown): string {
  if (error instanceof ApiRefusal) return error.message;
  // Worded now, since the language may have changed since the failure.
  if (error instanceof Unreachable) return t(`errors.${error.why}`);
  if (error instanceof NoRoomForFile) return t("errors.noRoomForFile");
  return t(error instanceof UnreadableAnswer ? "errors.needsUpdate" : "errors.unknown");
}
