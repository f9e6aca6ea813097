import { presentAt } from "@shiftpoints/rules";

import type { Services } from "../../lib/services";
import { changeTasks } from "../task/changeTasks";
import { decideExcuse } from "../task/decideExcusing";
import { readOpenTasks } from "../task/openTasks";
import type { ReleaseWork } from "../team/saveMemberChange";

const REASON = "No longer in the company";

/** Excuses a departing member's open and planned tasks, so that none turns missed. */
export const createReleaseWork =
  (services: Services): ReleaseWork =>
  async (tx, author, userId) => {
    const { clock } = services;
    const { companyId, zone } = author;
    const open = await readOpenTasks(tx, { companyId, userId }, presentAt(clock(), zone));
    const taskIds = open.map(({ id }) => id);
    const database: Services["database"] = {
      ...services.database,
      db: tx,
      transaction: (work) => work(tx),
    };
    await changeTasks({ clock, database }, author, { taskIds }, (ledger) =>
      taskIds.flatMap((id) => decideExcuse(ledger, id, { reason: REASON })),
    );
  };
