import { presentAt } from "@shiftpoints/rules";

import { within } from "../../infra/database/database";
import type { AlignRoutines } from "../../lib/alignRoutines";
import type { Services } from "../../lib/services";
import { changeTasks } from "../task/changeTasks";
import { decideExcuse } from "../task/decideExcusing";
import { readOpenTasks } from "../task/openTasks";
import type { ReleaseWork } from "../team/saveMemberChange";

const REASON = "No longer in the company";

/** Passes on a departing member's routines and excuses the other tasks, so that none turns missed. */
export const createReleaseWork =
  ({ clock }: Services, alignRoutines: AlignRoutines): ReleaseWork =>
  async (tx, author, userId) => {
    await alignRoutines(tx, author, [userId]);
    const { companyId, zone } = author;
    const open = await readOpenTasks(tx, { companyId, userId }, presentAt(clock(), zone));
    const taskIds = open.map(({ id }) => id);
    await changeTasks({ clock, database: within(tx) }, author, { taskIds }, (ledger) =>
      taskIds.flatMap((id) => decideExcuse(ledger, id, { reason: REASON })),
    );
  };
