import type { GroupId, UserId } from "@shiftpoints/contract";
import { omit } from "es-toolkit/object";

import { nextUpdatedAt } from "../lib/nextUpdatedAt";
import { alignFrom, alignLater, type Planning } from "./alignRoutines";
import { withList } from "./routineList";
import { readRoutinesOfGroup, readRoutinesThatFollow, updateRoutines } from "./routineRepository";
import { mapTerms } from "./routineVersions";

/**
 * Call it once these members have entered or left these groups, with the company and its members
 * locked. The groups' routines follow, and so does the group of the members' tasks from routines
 * that have none. `finishAligning` takes what does not fit into this transaction.
 */
export async function followGroups(
  planning: Planning,
  moved: { groupIds: GroupId[]; userIds: UserId[] },
) {
  if (moved.userIds.length === 0) return;
  const { tx, author } = planning;
  const routines = await readRoutinesThatFollow(tx, author.companyId, moved);

  // A stand-in is relieved for good once the group has people again.
  for (const { id, versions, groupPeople } of routines) {
    if (groupPeople.length === 0 || !versions.some(({ terms }) => terms.standInId)) continue;
    const relieved = mapTerms(versions, (terms) => omit(terms, ["standInId"]));
    await updateRoutines(tx, [id], { versions: relieved });
  }
  await alignFrom(planning, routines);
}

/**
 * Call it before a deleted group loses its people. Its routines go on in no group, and those that
 * had its people now name them. Their open tasks are left to `finishAligning`.
 */
export async function detachRoutines(planning: Planning, groupId: GroupId) {
  const { tx, clock, author } = planning;
  const routines = await readRoutinesOfGroup(tx, author.companyId, groupId);
  for (const routine of routines) {
    await updateRoutines(tx, [routine.id], {
      groupId: null,
      versions: mapTerms(routine.versions, (terms) => withList(routine, terms)),
      updatedAt: nextUpdatedAt(routine, clock()),
    });
  }
  await alignLater(planning, routines);
}
