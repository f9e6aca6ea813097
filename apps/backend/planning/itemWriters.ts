// A shared task pays nothing to a lead who wrote it. Her part in a routine is noted in every mode,
// since anyone may make the routine a shared list later.
import { isDeepStrictEqual } from "node:util";

import type { RoutineItem, UserId } from "@shiftpoints/contract";
import type { ItemWriters, RoutineTerms } from "@shiftpoints/infra/schema";
import type { LocalDate } from "@shiftpoints/rules";

import type { Scope } from "../lib/scope";
import { type StoredRoutine, termsOn } from "./routineVersions";

/** These decide which tasks there are, so whoever changes one has written them all. */
const TERMS_OF_ALL_ITEMS = ["mode", "repeat", "from", "until", "overnight"] as const;

function itemsWritten(userId: UserId, terms: RoutineTerms, before?: RoutineTerms): RoutineItem[] {
  if (!before) return terms.items;
  const addsHerself = terms.assigneeIds.includes(userId) && !before.assigneeIds.includes(userId);
  const changesAll = TERMS_OF_ALL_ITEMS.some(
    (term) => !isDeepStrictEqual(terms[term], before[term]),
  );
  if (addsHerself || changesAll) return terms.items;
  const held = new Map(before.items.map((item) => [item.id, item]));
  return terms.items.filter((item) => !isDeepStrictEqual(item, held.get(item.id)));
}

export const writersOf = (writers: ItemWriters, itemId: string, date: LocalDate): UserId[] =>
  (writers[itemId] ?? []).filter(({ from }) => from <= date).map(({ userId }) => userId);

/** A routine's writers once someone has saved it, without those of the items that are gone. */
export function writersAfterSave(
  { userId, role }: Scope,
  routine: StoredRoutine,
  before?: StoredRoutine,
): ItemWriters {
  const itemIds = new Set(routine.versions.flatMap(({ terms }) => terms.items.map(({ id }) => id)));
  const writers = Object.fromEntries(
    Object.entries(routine.itemWriters).filter(([itemId]) => itemIds.has(itemId)),
  );
  if (role === "manager") return writers;

  const dates = [...routine.versions, ...(before?.versions ?? [])].map(
    ({ holdsFrom }) => holdsFrom,
  );
  for (const from of dates.filter((date) => date >= routine.versions[0].holdsFrom)) {
    for (const { id } of itemsWritten(
      userId,
      termsOn(routine, from),
      before && termsOn(before, from),
    )) {
      if (writersOf(writers, id, from).includes(userId)) continue;
      const others = writers[id]?.filter((writer) => writer.userId !== userId) ?? [];
      writers[id] = [...others, { userId, from }];
    }
  }
  return writers;
}
