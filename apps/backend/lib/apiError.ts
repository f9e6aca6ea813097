import { LIMITS, type TaskRefusal } from "@shiftpoints/contract";
import { type Phrase, type PlainCode, phrase, type RecordKind } from "@shiftpoints/i18n";
import { addMonths, type LocalDate } from "@shiftpoints/rules";

import { sayIn } from "./wording";

/** What a refusal says: a code of packages/i18n, or `phrase(code, values)` if it takes values. */
export type Said = PlainCode | Phrase;

export const asPhrase = (said: Said): Phrase => (typeof said === "string" ? { code: said } : said);

type Details = TaskRefusal & { fields?: Record<string, Said>; retryAfterSeconds?: number };

type Status = 400 | 401 | 403 | 404 | 409 | 410 | 413 | 422 | 429 | 500 | 503 | 507;

/** A refusal that can be thrown anywhere. It is worded only when its reader's language is known. */
export class ApiError extends Error {
  readonly phrases: [Phrase, ...Phrase[]];

  constructor(
    readonly status: Status,
    readonly code: string,
    said: Said | [Said, ...Said[]],
    readonly details: Details = {},
  ) {
    super();
    const [first, ...others] = Array.isArray(said) ? said : [said];
    this.phrases = [asPhrase(first), ...others.map(asPhrase)];
  }

  /** For an operator, who reads English. */
  override get message() {
    return sayIn("en", this.phrases);
  }
}

export const invalidField = (field: string, message: Said) =>
  new ApiError(400, "invalid_request", message, { fields: { [field]: message } });

/** Also for a record that the caller may not see. `field` is where the request named it. */
export function notFound(what: RecordKind, field?: string): ApiError {
  const message = `notFound.${what}` as const;
  return new ApiError(404, "not_found", message, field ? { fields: { [field]: message } } : {});
}

/** The server has as much of this in hand as it takes at one time. */
export const tooBusy = (message: Said) =>
  new ApiError(429, "too_many_tries", message, { retryAfterSeconds: 5 });

export const idTaken = () => new ApiError(409, "id_taken", "refusal.idTaken");

export const managerOnly = () => new ApiError(403, "manager_only", "refusal.managerOnly");

/** For a lead's change that would alter her own tasks, shifts or figures. */
export function ownWork(field?: string): ApiError {
  const message = "refusal.leadsOwnWork";
  return new ApiError(403, "own_work", message, field ? { fields: { [field]: message } } : {});
}

export const notSignedIn = (fields?: Record<string, Said>) =>
  new ApiError(401, "unauthorized", "refusal.notSignedIn", { fields });

/** Tasks, routines and the rota all reach equally far ahead. */
export function checkNotTooFar(field: string, date: LocalDate, today: LocalDate) {
  if (date > addMonths(today, LIMITS.monthsAhead)) {
    throw invalidField(field, phrase("refusal.tooFarAhead", { most: LIMITS.monthsAhead / 12 }));
  }
}
