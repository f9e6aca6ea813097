import { isDeepStrictEqual } from "node:util";

import type { UserId } from "@shiftpoints/contract";
import type {
  RoutineCover,
  RoutineTerms,
  RoutineVersion,
  routines,
} from "@shiftpoints/infra/schema";
import { type LocalDate, type Present, toInstant } from "@shiftpoints/rules";

export type StoredRoutine = typeof routines.$inferSelect;
type Versions = StoredRoutine["versions"];

export const versionOn = (versions: Versions, date: LocalDate): RoutineVersion =>
  versions.findLast(({ holdsFrom }) => holdsFrom <= date) ?? versions[0];

export const latestVersion = (versions: Versions): RoutineVersion => versions.at(-1) ?? versions[0];

/** Everyone who is on a routine's list in any version, or covers one of its dates. */
export const peopleOf = (routine: {
  versions: { terms: Pick<RoutineTerms, "assigneeIds"> }[];
  covers: RoutineCover[];
}): UserId[] => [
  ...routine.versions.flatMap(({ terms }) => terms.assigneeIds),
  ...routine.covers.map(({ userId }) => userId),
];

/**
 * Sets some terms on every date from `applyFrom`, which is today or later. A change that was
 * waiting for a later date keeps its other terms. Versions that no longer hold are dropped.
 */
export function changeVersions(
  versions: Versions,
  change: Partial<RoutineTerms>,
  applyFrom: LocalDate,
  { today, now }: Present,
): Versions {
  function versionFrom(holdsFrom: LocalDate): RoutineVersion {
    const held = versionOn(versions, holdsFrom);
    const terms = holdsFrom < applyFrom ? held.terms : { ...held.terms, ...change };
    const savedAt = isDeepStrictEqual(terms, held.terms) ? held.savedAt : toInstant(now);
    return { holdsFrom, savedAt, terms };
  }

  const laterDates = [applyFrom, ...versions.map(({ holdsFrom }) => holdsFrom)]
    .filter((date) => date > today)
    .sort();
  const changed: Versions = [versionFrom(today)];
  for (const version of laterDates.map(versionFrom)) {
    if (!isDeepStrictEqual(version.terms, latestVersion(changed).terms)) changed.push(version);
  }
  return changed;
}
