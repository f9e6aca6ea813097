import { setTimeout } from "node:timers/promises";

import { addDays, earlierOf, laterOf, type Present, presentAt } from "@shiftpoints/rules";
import { difference } from "es-toolkit/array";

import { isUnreachable } from "../../infra/database/database";
import { describeError } from "../../infra/database/describeError";
import type { Services } from "../../lib/services";
import {
  alignDates,
  datesIn,
  firstUnmadeDate,
  lastDateAhead,
  noteMadeThrough,
  type Planning,
  wasMadeAhead,
} from "../../planning/alignRoutines";
import { sizeOfDate } from "../../planning/alignSteps";
import { findRoutine, readDatesWithTasks, readDueRoutines } from "../../planning/routineRepository";
import type { StoredRoutine } from "../../planning/routineVersions";
import { lockCompany } from "../company/companyRepository";

/** One step makes about this many tasks at most, or one date of a routine that is larger. */
const TASKS_PER_STEP = 200;

/** After a step the job rests this many times as long, so that most requests never meet it. */
const REST_PER_WORK = 3;

type DueRoutine = Awaited<ReturnType<typeof readDueRoutines>>[number];

/** It leaves the dates that have tasks alone, in case it is now that the clock is wrong. */
async function makePassedOverDates(planning: Planning, routine: StoredRoutine, present: Present) {
  const ahead = { from: present.today, to: lastDateAhead(present) };
  const made = await readDatesWithTasks(planning.tx, [routine], ahead.from);
  await alignDates(planning, [routine], difference(datesIn(ahead), made), { isSilent: true });
  await noteMadeThrough(planning.tx, [routine], ahead.to, present);
}

/** Makes a routine's next dates, and says whether more are due. */
const extendOneStep = ({ database, clock }: Services, { id, companyId, zone }: DueRoutine) =>
  database.transaction(async (tx) => {
    await lockCompany(tx, companyId);
    const present = presentAt(clock(), zone);
    // Another process, or a manager's change, may have got here first.
    const routine = await findRoutine(tx, companyId, id);
    if (!routine) return false;
    const planning = { tx, clock, author: { companyId, zone, userId: routine.savedBy } };
    if (wasMadeAhead(routine, present)) {
      await makePassedOverDates(planning, routine, present);
      return false;
    }
    if (Date.parse(routine.extendAt) > present.now) return false;

    const from = firstUnmadeDate(routine, present);
    const days = Math.ceil(TASKS_PER_STEP / sizeOfDate([routine]));
    const to = earlierOf(addDays(from, days - 1), lastDateAhead(present));

    await alignDates(planning, [routine], datesIn({ from, to }), { isSilent: true });
    await noteMadeThrough(tx, [routine], laterOf(to, routine.madeThrough), present);
    return to < lastDateAhead(present);
  });

/** Keeps every routine's tasks 14 days ahead. When nothing is due it is one read of an index. */
export async function extendRoutines(services: Services): Promise<void> {
  const queue = await readDueRoutines(services.database.db, services.clock());
  for (const due of queue) {
    const began = performance.now();
    try {
      // To the back of the queue, so that after downtime every routine's today comes first.
      if (await extendOneStep(services, due)) queue.push(due);
    } catch (error) {
      if (isUnreachable(error)) throw error;
      const facts = { routineId: due.id, error: describeError(error) };
      services.logger.error(facts, "A routine could not be extended");
    }
    await setTimeout((performance.now() - began) * REST_PER_WORK);
  }
}
