import type { CompanyId, UserId } from "@shiftpoints/contract";
import { earlierOf, laterOf, type Present } from "@shiftpoints/rules";

import type { Queryable } from "../infra/database/database";
import { lockMembers } from "../ledger/memberRepository";
import { type Catalog, readCatalog } from "../ledger/taskRepository";
import { keyOf, type Step } from "./alignSteps";
import type { DayToDecide } from "./decideRoutineTasks";
import { matchDays } from "./matchDay";
import { readExceptions, readHolders, readRoutineTasks } from "./routineRepository";
import { peopleOf } from "./routineVersions";
import { readStaff, type Staff } from "./staff";

/** Call before matching, so that no single edit falls between matching and deciding. */
export async function lockPeopleOf(tx: Queryable, companyId: CompanyId, step: Step) {
  const holders = await readHolders(tx, keyOf(step));
  // New tasks that are nobody's are filed under whoever saved the routine.
  const savers = step.routines.map(({ savedBy }) => savedBy);
  const userIds = [
    ...step.routines.flatMap(peopleOf),
    ...savers,
    ...holders.map(({ userId }) => userId),
  ];
  await lockMembers(tx, companyId, [...new Set(userIds)]);
}

/** The people of some routines, with their rota on one date or more. */
export const readStaffOf = (db: Queryable, companyId: CompanyId, { routines, dates }: Step) =>
  readStaff(db, {
    companyId,
    userIds: routines.flatMap(peopleOf),
    from: dates.reduce(earlierOf),
    to: dates.reduce(laterOf),
  });

/** The days of a step on which the stored tasks are not what the routines want of this staff. */
export async function matchStep(db: Queryable, step: Step, staff: Staff, present: Present) {
  const tasks = await readRoutineTasks(db, keyOf(step));
  const exceptions = await readExceptions(db, keyOf(step));

  const catalogs = new Map<UserId, Catalog>();
  const days: DayToDecide[] = [];
  for (const day of matchDays(step, { staff, tasks, exceptions }, present)) {
    const { companyId, savedBy: userId } = day.routine;
    const catalog =
      catalogs.get(userId) ?? (await readCatalog(db, { companyId, userId, scope: null }));
    catalogs.set(userId, catalog);
    days.push({ ...day, catalog });
  }
  return days;
}
