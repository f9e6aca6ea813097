import type { Problem } from "@shiftpoints/contract";
import { isWaiting, type PendingAction } from "@shiftpoints/pending-actions";
import { badReadings, DAY_MS } from "@shiftpoints/rules";
import type { StoreApi } from "zustand/vanilla";

import type { Browsed } from "./browsed";
import { ownProblemsResource } from "./resources";

/** A new phone knows nothing of what she has seen, and must not announce last year's repairs. */
const NEWS_FOR_MS = 14 * DAY_MS;

/** A repair that is sent back ends a second time, which is news again. */
export const endingOf = ({ id, closedAt }: Problem) => `${id} ${closedAt}`;

export const latelyClosed = (problems: readonly Problem[], now: number) =>
  problems.filter(({ closedAt }) => closedAt && now - Date.parse(closedAt) < NEWS_FOR_MS);

function opensProblem(action: PendingAction) {
  if (action.kind === "flag") return action.reason === "broken";
  if (action.kind !== "completion") return false;
  return badReadings({ steps: action.steps ?? [], results: action.results ?? [] }).length > 0;
}

const countFindings = (actions: readonly PendingAction[]) =>
  actions.filter((action) => isWaiting(action) && opensProblem(action)).length;

/** Fetches her list whenever a flag or a reading of hers has opened a problem, until stopped. */
export const followFindings = (actions: StoreApi<readonly PendingAction[]>, browsed: Browsed) =>
  actions.subscribe((current, before) => {
    if (countFindings(current) >= countFindings(before)) return;
    browsed.renew(ownProblemsResource).catch(() => undefined);
  });
