import { isDeepStrictEqual } from "node:util";

import type { UserId } from "@shiftpoints/contract";
import type {
  RoutineCover,
  RoutineTerms,
  RoutineVersion,
  routines,
} from "@shiftpoints/infra/schema";
import { isRoutineDate, type LocalDate, type Present, toInstant } from "@shiftpoints/rules";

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

/** A task of this item that should have ended by then is not made. */
export const itemOwedSince = ({ itemsAddedAt, savedAt }: RoutineVersion, itemId: string) =>
  itemsAddedAt?.[itemId] ?? savedAt;

/**
 * A version with other terms. What it owed today it still owes, late or not, also after a pause of
 * today. A new item, or a routine that owed nothing today, begins now.
 */
function withTerms(held: RoutineVersion, terms: RoutineTerms, present: Present): RoutineVersion {
  if (isDeepStrictEqual(terms, held.terms)) return held;
  const { today } = present;
  const now = toInstant(present.now);
  const pausedOn = held.terms.paused ? held.pausedOn : today;
  const version = { holdsFrom: held.holdsFrom, terms, ...(terms.paused && { pausedOn }) };

  const wasRunningToday = pausedOn === today && isRoutineDate(held.terms, today);
  if (!wasRunningToday) return { ...version, savedAt: now };

  const heldIds = new Set(held.terms.items.map(({ id }) => id));
  const added = terms.items
    .map(({ id }) => [id, heldIds.has(id) ? itemOwedSince(held, id) : now])
    .filter(([, since]) => since !== held.savedAt);
  return { ...version, savedAt: held.savedAt, itemsAddedAt: Object.fromEntries(added) };
}

/**
 * Sets some terms on every date from `applyFrom`, which is today or later. A change that was
 * waiting for a later date keeps its other terms. Versions that no longer hold are dropped.
 */
export function changeVersions(
  versions: Versions,
  change: Partial<RoutineTerms>,
  applyFrom: LocalDate,
  present: Present,
): Versions {
  const { today } = present;
  function versionFrom(holdsFrom: LocalDate): RoutineVersion {
    const held = versionOn(versions, holdsFrom);
    const terms = holdsFrom < applyFrom ? held.terms : { ...held.terms, ...change };
    return { ...withTerms(held, terms, present), holdsFrom };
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
