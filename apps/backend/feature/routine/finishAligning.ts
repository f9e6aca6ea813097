import type { CompanyId, UserId } from "@shiftpoints/contract";
import { chunk, groupBy, intersection, sortBy } from "es-toolkit/array";

import type { Queryable } from "../../infra/database/database";
import { describeError } from "../../infra/database/describeError";
import type { Services } from "../../lib/services";
import { inSlice } from "../../lib/slices";
import { alignStep } from "../../planning/alignRoutines";
import { fitted, keyOf, type Step, stepsOf } from "../../planning/alignSteps";
import { type Given, noteGiven, tellOfNewTasks } from "../../planning/newTaskPushes";
import {
  readRoutinesWithIds,
  readUnalignedCompanies,
  readUnalignedRoutines,
  removeUnalignedDates,
} from "../../planning/routineRepository";
import type { StoredRoutine } from "../../planning/routineVersions";
import { lockCompany } from "../company/companyRepository";

const MEMBERS_TOLD_AT_ONCE = 10;

/** Without a user, the tasks' history names a manager who saved the routines. */
type Finisher = { companyId: CompanyId; userId?: UserId };

/** The earliest dates first, since people are working on those. */
function stepsLeft(routines: StoredRoutine[]): Step[] {
  const alike = Object.values(groupBy(routines, ({ unalignedDates }) => unalignedDates.join()));
  const steps = alike.flatMap((group) => stepsOf(group, group[0]?.unalignedDates ?? []));
  return sortBy(steps, [({ dates }) => dates[0]]);
}

const isLeftToDo = ({ routines, dates }: Step) =>
  routines.some(({ unalignedDates }) => intersection(unalignedDates, dates).length > 0);

/**
 * Aligns the dates that a company's changes have left over, each step in a transaction of its own.
 * Each person gets one push for all of them.
 */
export async function finishAligning(
  { database, clock }: Services,
  { companyId, userId }: Finisher,
) {
  const inTransaction = <Result>(work: (tx: Queryable) => Promise<Result>) =>
    inSlice(() => database.transaction(work));
  const given: Given = new Map();

  /** Gives the dates that had no room. */
  async function align(tx: Queryable, planned: Step, { isRepeat }: { isRepeat: boolean }) {
    const { timeZone: zone } = await lockCompany(tx, companyId);
    // Another request or process may have changed, ended or aligned them meanwhile.
    const routines = await readRoutinesWithIds(tx, companyId, keyOf(planned).routineIds);
    const step = { routines, dates: planned.dates };
    if (!routines[0] || !(isRepeat || isLeftToDo(step))) return [];

    const author = { companyId, zone, userId: userId ?? routines[0].savedBy };
    const { changes, problems } = await alignStep({ tx, clock, author }, step);
    await removeUnalignedDates(tx, keyOf(step));
    noteGiven(given, changes);
    return problems;
  }

  const steps = stepsLeft(await readUnalignedRoutines(database.db, companyId));
  const lackedRoom: Step[] = [];
  for await (const step of fitted(database.db, steps)) {
    const problems = await inTransaction((tx) => align(tx, step, { isRepeat: false }));
    if (problems.length > 0) lackedRoom.push(step);
  }
  // A later step may have made the room that an earlier one lacked.
  for (const step of lackedRoom) await inTransaction((tx) => align(tx, step, { isRepeat: true }));

  for (const some of chunk([...given], MEMBERS_TOLD_AT_ONCE)) {
    await inTransaction((tx) => tellOfNewTasks(tx, companyId, new Map(some), clock()));
  }
}

/** The change itself is saved by now, so a failure here only leaves the rest to the job. */
export async function tryToFinishAligning(services: Services, finisher: Finisher) {
  await finishAligning(services, finisher).catch((error) => {
    const facts = { companyId: finisher.companyId, error: describeError(error) };
    services.logger.error(facts, "Some routines' tasks have yet to follow a change");
  });
}

/** The job. When nothing is left over it is one read of an index. */
export async function finishAllAligning(services: Services): Promise<void> {
  for (const company of await readUnalignedCompanies(services.database.db)) {
    await tryToFinishAligning(services, company);
  }
}
