import type { TaskId } from "@shiftpoints/contract";
import { isItsDayOver, presentAt } from "@shiftpoints/rules";

import { within } from "../../infra/database/database";
import type { AlignRoutines } from "../../lib/alignRoutines";
import type { Services } from "../../lib/services";
import { changeTasks } from "../task/changeTasks";
import { decideExcuse } from "../task/decideExcusing";
import type { Ledger, TaskChange } from "../task/ledger";
import { existingTask } from "../task/managerChecks";
import { readOpenTasks } from "../task/openTasks";
import type { ReleaseWork } from "../team/saveMemberChange";

const REASON = "No longer in the company";

/** Nobody has read her flag yet, so it stays. */
function decideRelease(ledger: Ledger, id: TaskId): TaskChange[] {
  const { flag } = existingTask(ledger, id);
  return decideExcuse(ledger, id, { reason: REASON }).map((change) => ({
    ...change,
    task: change.task && { ...change.task, flag },
  }));
}

/**
 * Passes on a departing member's routines and excuses the other tasks, so that none turns missed.
 * A past day's reopened task stays, since excusing it would change that day's figures.
 */
export const createReleaseWork =
  ({ clock }: Services, alignRoutines: AlignRoutines): ReleaseWork =>
  async (tx, author, userId) => {
    await alignRoutines(tx, author, [userId]);
    const { companyId, zone } = author;
    const present = presentAt(clock(), zone);
    const open = await readOpenTasks(tx, { companyId, userId }, present);
    const taskIds = open.filter((task) => !isItsDayOver(task, present)).map(({ id }) => id);
    await changeTasks({ clock, database: within(tx) }, author, { taskIds }, (ledger) =>
      taskIds.flatMap((id) => decideRelease(ledger, id)),
    );
  };
