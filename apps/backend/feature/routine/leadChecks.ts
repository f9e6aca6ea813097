// What a lead may do with routines. A manager passes every check.
import type { CoverRequest, UserId } from "@shiftpoints/contract";
import type { RoutineTerms } from "@shiftpoints/infra/schema";
import { overseesGroup, type Present } from "@shiftpoints/rules";

import { invalidField, notFound, ownWork } from "../../lib/apiError";
import type { Scope } from "../../lib/scope";
import { followsGroup, listOf } from "../../planning/routineList";
import {
  firstOpenDate,
  type StoredRoutine,
  termsOn,
  versionOn,
} from "../../planning/routineVersions";
import { isOverseen, type Staff } from "../../planning/staff";

/**
 * Refuses a routine that gives her tasks, or could once a colleague is missing. It goes by the
 * routine and not by its tasks, since most of those are made later.
 */
export function checkNotOwnRoutine(scope: Scope, routine: StoredRoutine, present: Present) {
  if (scope.role === "manager") return;
  const { versions, covers, groupPeople } = routine;
  const first = firstOpenDate(versions, present);
  const stillToHold = versions.slice(versions.indexOf(versionOn(versions, first)));

  const listsHer = (terms: RoutineTerms) =>
    listOf(routine, terms).includes(scope.userId) ||
    (followsGroup(terms) && groupPeople.includes(scope.userId));
  const covered = covers.filter(({ userId, date }) => userId === scope.userId && date >= first);
  const hers = [
    ...stillToHold.map(({ terms }) => terms).filter(listsHer),
    ...covered.map(({ date }) => termsOn(routine, date)),
  ];
  if (hers.some(({ mode }) => mode !== "anyone")) throw ownWork();
}

/** She names only her people. Someone else whom a manager has put on the list can stay there. */
export function checkNamesHerPeople(
  scope: Scope,
  assigneeIds: UserId[],
  staff: Staff,
  before?: StoredRoutine,
) {
  if (scope.role === "manager") return;
  const listed = before?.versions.flatMap(({ terms }) => listOf(before, terms)) ?? [];
  const at = assigneeIds.findIndex((id) => !isOverseen(scope, staff, id) && !listed.includes(id));
  if (at >= 0) throw notFound("Member", `assigneeIds.${at}`);
}

export function checkInHerGroup(scope: Scope, { groupId }: StoredRoutine) {
  if (!overseesGroup(scope, groupId)) throw invalidField("groupId", "refusal.needsOwnGroup");
}

export function checkMayCover(scope: Scope, { assigneeId, forUserId }: CoverRequest, staff: Staff) {
  if (scope.role === "manager") return;
  if (assigneeId === scope.userId) throw ownWork("assigneeId");
  if (!isOverseen(scope, staff, assigneeId)) throw notFound("Member", "assigneeId");
  if (forUserId && !isOverseen(scope, staff, forUserId)) throw notFound("Member", "forUserId");
}
