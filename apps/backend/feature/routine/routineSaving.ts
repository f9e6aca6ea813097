import type { Routine, RoutineId } from "@shiftpoints/contract";
import { overseesGroup, type Present, presentAt } from "@shiftpoints/rules";

import { onlyRow, type Queryable } from "../../infra/database/database";
import { notFound } from "../../lib/apiError";
import type { ActiveMember } from "../../lib/caller";
import type { Services } from "../../lib/services";
import type { Planning } from "../../planning/alignRoutines";
import { findRoutine } from "../../planning/routineRepository";
import type { StoredRoutine } from "../../planning/routineVersions";
import { lockCompany } from "../company/companyRepository";
import { tryToFinishAligning } from "./finishAligning";
import { checkNotOwnRoutine } from "./leadChecks";
import { viewRoutines } from "./routineView";

export async function findOverseenRoutine(db: Queryable, { scope }: ActiveMember, id: RoutineId) {
  const routine = await findRoutine(db, scope.companyId, id);
  return routine && overseesGroup(scope, routine.groupId) ? routine : undefined;
}

export async function existingRoutine(db: Queryable, caller: ActiveMember, id: RoutineId) {
  const routine = await findOverseenRoutine(db, caller, id);
  if (!routine) throw notFound("Routine");
  return routine;
}

/** The frame of every change to a routine: the company's lock, and the answer after aligning. */
export function createRoutineSaving(services: Services) {
  const { database, clock } = services;
  const { db } = database;
  const presentOf = ({ zone }: ActiveMember) => presentAt(clock(), zone);

  const view = (caller: ActiveMember, routines: StoredRoutine[]) =>
    viewRoutines(db, caller.scope, routines, presentOf(caller));

  async function routineToChange(tx: Queryable, caller: ActiveMember, id: RoutineId) {
    const routine = await existingRoutine(tx, caller, id);
    checkNotOwnRoutine(caller.scope, routine, presentOf(caller));
    return routine;
  }

  type Work = (planning: Planning, present: Present) => Promise<StoredRoutine>;

  const store = (caller: ActiveMember, work: Work) =>
    database.transaction(async (tx) => {
      await lockCompany(tx, caller.companyId);
      return work({ tx, clock, author: caller }, presentOf(caller));
    });

  async function save(caller: ActiveMember, work: Work): Promise<Routine> {
    const routine = await store(caller, work);
    // The answer says who has today's tasks.
    await tryToFinishAligning(services, caller);
    return onlyRow(await view(caller, [routine]));
  }

  return { presentOf, view, routineToChange, store, save };
}
