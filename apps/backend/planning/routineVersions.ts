import { isDeepStrictEqual } from "node:util";

import type {
  RoutineItem,
  RoutineItemChange,
  RoutineItemRequest,
  UserId,
} from "@shiftpoints/contract";
import type {
  RoutineCover,
  RoutineTerms,
  RoutineVersion,
  routines,
} from "@shiftpoints/infra/schema";
import {
  earlierOf,
  earliestOpenDate,
  isRoutineDate,
  type LocalDate,
  type Present,
  toInstant,
} from "@shiftpoints/rules";
import { omit } from "es-toolkit/object";

import { askedProof } from "../ledger/askedProof";
import { followsGroup, type GroupPeople, type ListTerms, listOf, withList } from "./routineList";

export type StoredRoutine = typeof routines.$inferSelect & GroupPeople;
type Versions = StoredRoutine["versions"];

export const versionOn = (versions: Versions, date: LocalDate): RoutineVersion =>
  versions.findLast(({ holdsFrom }) => holdsFrom <= date) ?? versions[0];

/** A routine's terms on a date. Their `assigneeIds` are everyone on its list, named or not. */
export const termsOn = (routine: StoredRoutine, date: LocalDate): RoutineTerms =>
  withList(routine, versionOn(routine.versions, date).terms);

export function mapTerms(versions: Versions, change: (terms: RoutineTerms) => RoutineTerms) {
  return versions.map((version) => ({ ...version, terms: change(version.terms) })) as Versions;
}

export const latestVersion = (versions: Versions): RoutineVersion => versions.at(-1) ?? versions[0];

/** The first date that can still be changed: yesterday until noon, if the routine had a night then. */
export function firstOpenDate(versions: Versions, present: Present): LocalDate {
  const lastNight = earliestOpenDate(true, present);
  const { holdsFrom, terms } = versionOn(versions, lastNight);
  return terms.overnight && holdsFrom <= lastNight ? lastNight : present.today;
}

/** Everyone who is on a routine's list in any version, or covers one of its dates. */
export const peopleOf = (
  routine: GroupPeople & { versions: { terms: ListTerms }[]; covers: RoutineCover[] },
): UserId[] => [
  ...routine.versions.flatMap(({ terms }) => listOf(routine, terms)),
  ...routine.covers.map(({ userId }) => userId),
];

export type OwedSince = Pick<RoutineVersion, "savedAt" | "itemsAddedAt">;

/** A task of this item that should have ended by then is not made. */
export const itemOwedSince = ({ itemsAddedAt, savedAt }: OwedSince, itemId: string) =>
  itemsAddedAt?.[itemId] ?? savedAt;

/**
 * Since when a version owes these items, if it is given them now. What it owed on the running day
 * or night it still owes, late or not, also after a pause in it. All else begins now.
 */
export function owedAfterChange(
  held: RoutineVersion,
  items: { id: string }[],
  holdsFrom: LocalDate,
  present: Present,
): OwedSince {
  const now = toInstant(present.now);
  const day = earlierOf(holdsFrom, present.today);
  const wasPausedBefore = held.terms.paused && (held.pausedOn ?? "") < day;
  if (wasPausedBefore || !isRoutineDate(held.terms, day)) return { savedAt: now };

  const heldIds = new Set(held.terms.items.map(({ id }) => id));
  const added = items
    .map(({ id }) => [id, heldIds.has(id) ? itemOwedSince(held, id) : now])
    .filter(([, since]) => since !== held.savedAt);
  return { savedAt: held.savedAt, itemsAddedAt: Object.fromEntries(added) };
}

/** What an item does not ask for is left out, as release 1.1.0 stored it, so that equal items compare equal. */
export function storedItem(request: RoutineItemRequest & { id: string }): RoutineItem {
  const { steps, notBefore, needsCheck } = askedProof(request);
  return {
    ...omit(request, ["steps", "notBefore", "needsCheck"]),
    description: request.description ?? "",
    ...(steps && { steps }),
    ...(notBefore && { notBefore }),
    ...(needsCheck && { needsCheck }),
  };
}

/** An item keeps the proof that a request does not mention, since apps of 1.1.0 send every item without it. */
export function keepingProof(items: RoutineItemRequest[], versions: Versions) {
  const shown = latestVersion(versions).terms.items;
  return items.map((item): RoutineItemRequest => {
    const { steps, notBefore, needsCheck } = shown.find(({ id }) => id === item.id) ?? {};
    return { steps, notBefore, needsCheck, ...item };
  });
}

type TermsChange = Partial<RoutineTerms> & { itemChanges?: RoutineItemChange[] };

function changeTerms(held: RoutineTerms, { itemChanges = [], ...fields }: TermsChange) {
  const terms = { ...held, ...fields };
  const changeOf = (itemId: string) => itemChanges.find(({ id }) => id === itemId);
  const items = terms.items.map((item) => storedItem({ ...item, ...changeOf(item.id) }));
  return { ...terms, items };
}

/**
 * Sets some terms on every date from `applyFrom`, which is an open date. A change that was
 * waiting for a later date keeps its other terms. Versions that no longer hold are dropped.
 */
export function changeVersions(
  versions: Versions,
  change: TermsChange,
  applyFrom: LocalDate,
  present: Present,
): Versions {
  function versionFrom(holdsFrom: LocalDate): RoutineVersion {
    const held = versionOn(versions, holdsFrom);
    const terms = holdsFrom < applyFrom ? held.terms : changeTerms(held.terms, change);
    if (isDeepStrictEqual(terms, held.terms)) return { ...held, holdsFrom };

    const pausedOn = held.terms.paused ? held.pausedOn : present.today;
    const owed = owedAfterChange(held, terms.items, holdsFrom, present);
    return { holdsFrom, terms, ...owed, ...(terms.paused && { pausedOn }) };
  }

  const first = firstOpenDate(versions, present);
  const laterDates = [applyFrom, ...versions.map(({ holdsFrom }) => holdsFrom)]
    .filter((date) => date > first)
    .sort();
  const changed: Versions = [versionFrom(first)];
  for (const version of laterDates.map(versionFrom)) {
    if (!isDeepStrictEqual(version.terms, latestVersion(changed).terms)) changed.push(version);
  }
  return changed;
}

/** For a routine that leaves its group: the dates before the change keep that group's people, by name. */
export function keepPeopleBefore(date: LocalDate, routine: StoredRoutine): Versions {
  const { versions } = routine;
  const isEarlier = ({ holdsFrom }: RoutineVersion) => holdsFrom < date;
  if (!versions.some((version) => isEarlier(version) && followsGroup(version.terms)))
    return versions;
  return [
    ...versions
      .filter(isEarlier)
      .map((held) => ({ ...held, terms: withList(routine, held.terms) })),
    { ...versionOn(versions, date), holdsFrom: date },
    ...versions.filter(({ holdsFrom }) => holdsFrom > date),
  ] as Versions;
}
