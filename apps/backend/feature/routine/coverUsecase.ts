import type { CoverRequest, CoverToTakeBack, RoutineId } from "@shiftpoints/contract";
import { type LocalDate, laterOf } from "@shiftpoints/rules";

import type { ActiveMember } from "../../lib/caller";
import type { Services } from "../../lib/services";
import { alignFrom } from "../../planning/alignRoutines";
import { updateRoutines } from "../../planning/routineRepository";
import { firstOpenDate, peopleOf } from "../../planning/routineVersions";
import { isOverseen, readStaff } from "../../planning/staff";
import {
  addCover,
  checkCoverDates,
  lastCoverDate,
  takeBackCover,
  uncoveredLeaves,
} from "./decideCover";
import { checkMayCover } from "./leadChecks";
import { checkMember, checkRoom, checkSizeOfRoutines } from "./routineChecks";
import { createRoutineSaving, existingRoutine } from "./routineSaving";

export function createCoverUsecase(services: Services) {
  const { db } = services.database;
  const { presentOf, routineToChange, store, save } = createRoutineSaving(services);

  return {
    cover: (caller: ActiveMember, id: RoutineId, request: CoverRequest) =>
      save(caller, async (planning, present) => {
        const { tx } = planning;
        const { date, until, assigneeId } = request;
        const before = await routineToChange(tx, caller, id);
        checkCoverDates(before, request, present);
        const staff = await readStaff(tx, {
          companyId: caller.companyId,
          userIds: [assigneeId, request.forUserId ?? assigneeId, ...peopleOf(before)],
          from: date,
          to: until ?? date,
        });
        checkMayCover(caller.scope, request, staff);
        checkMember("assigneeId", assigneeId, staff);

        const { covers, dates } = addCover(before, request, staff, present);
        const routine = { ...before, covers };
        await updateRoutines(tx, [id], { covers });
        await checkSizeOfRoutines(tx, caller.companyId, "date");
        const problems = await alignFrom(planning, [routine], date);
        const his = problems.filter((one) => one.userId === assigneeId && dates.includes(one.date));
        checkRoom("assigneeId", his, staff);
        return routine;
      }),

    async uncover(caller: ActiveMember, id: RoutineId, which: CoverToTakeBack): Promise<void> {
      await store(caller, async (planning, present) => {
        const before = await routineToChange(planning.tx, caller, id);
        const routine = { ...before, covers: takeBackCover(before, which, present) };
        await updateRoutines(planning.tx, [id], { covers: routine.covers });
        const from = laterOf(which.date, firstOpenDate(routine.versions, present));
        await alignFrom(planning, [routine], from);
        return routine;
      });
    },

    async leaves(caller: ActiveMember, id: RoutineId, date: LocalDate) {
      const routine = await existingRoutine(db, caller, id);
      checkCoverDates(routine, { date }, presentOf(caller));
      const staff = await readStaff(db, {
        companyId: caller.companyId,
        userIds: peopleOf(routine),
        from: date,
        to: lastCoverDate(date),
      });
      return uncoveredLeaves(routine, date, staff).filter(({ userId }) =>
        isOverseen(caller.scope, staff, userId),
      );
    },
  };
}
