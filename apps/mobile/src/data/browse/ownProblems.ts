import type { Problem } from "@shiftpoints/contract";
import { DAY_MS } from "@shiftpoints/rules";

/** A new phone knows nothing of what she has seen, and must not announce last year's repairs. */
const NEWS_FOR_MS = 14 * DAY_MS;

/** A repair that is sent back ends a second time, which is news again. */
export const endingOf = ({ id, closedAt }: Problem) => `${id} ${closedAt}`;

export const latelyClosed = (problems: readonly Problem[], now: number) =>
  problems.filter(({ closedAt }) => closedAt && now - Date.parse(closedAt) < NEWS_FOR_MS);
