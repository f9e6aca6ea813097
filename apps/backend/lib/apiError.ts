import { LIMITS, type TaskRefusal } from "@shiftpoints/contract";
import { addMonths, type LocalDate } from "@shiftpoints/rules";

type Details = TaskRefusal & { fields?: Record<string, string>; retryAfterSeconds?: number };

type Status = 400 | 401 | 403 | 404 | 409 | 410 | 413 | 422 | 429 | 500 | 503;

/** A refusal that can be thrown anywhere. Its message is shown to a person. */
export class ApiError extends Error {
  constructor(
    readonly status: Status,
    readonly code: string,
    message: string,
    readonly details: Details = {},
  ) {
    super(message);
  }
}

export const invalidField = (field: string, message: string) =>
  new ApiError(400, "invalid_request", message, { fields: { [field]: message } });

/** Also for a record that the caller may not see. `field` is where the request named it. */
export function notFound(what: string, field?: string): ApiError {
  const message = `${what} not found`;
  return new ApiError(404, "not_found", message, field ? { fields: { [field]: message } } : {});
}

/** The server has as much of this in hand as it takes at one time. */
export const tooBusy = (message: string) =>
  new ApiError(429, "too_many_tries", message, { retryAfterSeconds: 5 });

export const idTaken = () => new ApiError(409, "id_taken", "This id is taken. Send another.");

export const managerOnly = () => new ApiError(403, "manager_only", "Only a manager can do this");

export const notSignedIn = (fields?: Record<string, string>) =>
  new ApiError(401, "unauthorized", "Sign in to continue", { fields });

/** Tasks, routines and the rota all reach equally far ahead. */
export function checkNotTooFar(field: string, date: LocalDate, today: LocalDate) {
  if (date > addMonths(today, LIMITS.monthsAhead)) {
    throw invalidField(field, `Choose a date at most ${LIMITS.monthsAhead / 12} years ahead`);
  }
}
