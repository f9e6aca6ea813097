import type { ErrorBody } from "@shiftpoints/contract";

import { t } from "../../strings/i18n";

/** Our server answered, and said no. */
export class ApiRefusal extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number, { error }: ErrorBody) {
    super(error.message);
    this.status = status;
    this.code = error.code;
    this.fields = error.fields ?? {};
  }
}

/** No answer from our server. A login page on hotel Wi-Fi is no answer either. */
export class Unreachable extends Error {
  constructor(why: "noConnection" | "timeout" | "foreignAnswer" | "keychain") {
    super(t(`errors.${why}`));
  }
}

export const isRefusal = (error: unknown, status: number): error is ApiRefusal =>
  error instanceof ApiRefusal && error.status === status;

/** The cause of a failure, in a line that can be shown. */
export const causeOf = (error: unknown): string =>
  error instanceof ApiRefusal || error instanceof Unreachable ? error.message : t("errors.unknown");
