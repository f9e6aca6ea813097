import type { UserId } from "@shiftpoints/contract";
import type { RoutineTerms, RoutineVersion } from "@shiftpoints/infra/schema";
import { earliestOpenDate, laterOf, type Present, presentAt } from "@shiftpoints/rules";

import type { Queryable } from "../infra/database/database";
import type { MemberKey } from "../lib/caller";
import { nextUpdatedAt } from "../lib/nextUpdatedAt";
import type { Planning } from "./alignRoutines";
import { followsGroup, withList } from "./routineList";
import { passList, readRoutinesOf, updateRoutines } from "./routineRepository";
import { firstOpenDate, peopleOf, type StoredRoutine } from "./routineVersions";
import { readStaff } from "./staff";

/** The routines that would have nobody without her, each with the versions in which that is so. */
export async function readSoleRoutines(
  db: Queryable,
  { companyId, userId }: MemberKey,
  present: Present,
) {
  const { today } = present;
  const routines = await readRoutinesOf(db, companyId, [userId]);
  const userIds = [userId, ...routines.flatMap(peopleOf)];
  const staff = await readStaff(db, { companyId, userIds, from: today, to: today });

  function isHersAlone(routine: StoredRoutine, terms: RoutineTerms) {
    const { assigneeIds, until, overnight } = withList(routine, terms);
    const hasEnded = until !== null && until < earliestOpenDate(overnight, present);
    const hasOthers = assigneeIds.some((id) => id !== userId && staff.get(id)?.active);
    // Once she has gone she is no longer among her group's people.
    const wasItsLast =
      assigneeIds.length === 0 && staff.get(userId)?.groupIds.some((id) => id === routine.groupId);
    return (assigneeIds.includes(userId) || wasItsLast) && !hasOthers && !hasEnded;
  }

  return routines
    .map((routine) => ({
      routine,
      soleVersions: routine.versions.filter(({ terms }) => isHersAlone(routine, terms)),
    }))
    .filter(({ soleVersions }) => soleVersions.length > 0);
}

/** Puts a colleague in her place on those routines' lists. The caller then aligns their tasks. */
export async function handOnSoleRoutines(planning: Planning, userId: UserId, successorId: UserId) {
  const { tx, clock, author } = planning;
  const present = presentAt(clock(), author.zone);
  const sole = await readSoleRoutines(tx, { companyId: author.companyId, userId }, present);

  for (const { routine, soleVersions } of sole) {
    function handedOn(version: RoutineVersion): RoutineVersion {
      if (!soleVersions.includes(version)) return version;
      const { terms } = version;
      // Naming him would stop the routine from following its group.
      if (followsGroup(terms)) return { ...version, terms: { ...terms, standInId: successorId } };
      const assigneeIds = terms.assigneeIds.map((id) => (id === userId ? successorId : id));
      return { ...version, terms: { ...terms, assigneeIds } };
    }
    const [first, ...later] = routine.versions;
    await updateRoutines(tx, [routine.id], {
      versions: [handedOn(first), ...later.map(handedOn)],
      updatedAt: nextUpdatedAt(routine, present.now),
    });

    // On a list of his own he would get again what she has done, or a manager has taken out.
    for (const [at, version] of routine.versions.entries()) {
      if (!soleVersions.includes(version) || version.terms.mode !== "each") continue;
      const from = laterOf(version.holdsFrom, firstOpenDate(routine.versions, present));
      const before = routine.versions[at + 1]?.holdsFrom;
      await passList(tx, { routineId: routine.id, ownerId: userId, from, before }, successorId);
    }
  }
}
