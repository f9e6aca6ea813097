import type { AssignTaskRequest, CompanyId } from "@shiftpoints/contract";
import { problems, tasks } from "@shiftpoints/infra/schema";
import { taskStatus } from "@shiftpoints/rules";
import { and, eq, inArray, isNotNull, isNull } from "drizzle-orm";

import { type Queryable, within } from "../infra/database/database";
import { ApiError } from "../lib/apiError";
import type { Services } from "../lib/services";
import type { Ledger, TaskChange } from "./ledger";
import { lockMembers } from "./memberRepository";

type Storage = Pick<Services, "database" | "clock">;
type Assigned = { changes: TaskChange[]; after: Ledger };

async function checkRepairsWereNeeded(tx: Queryable, { changes, after }: Assigned) {
  const problemIds = changes.flatMap(({ task }) => task?.problemId ?? []);
  const isClosed = and(inArray(problems.id, problemIds), isNotNull(problems.closedAt));
  if ((await tx.$count(problems, isClosed)) > 0) {
    throw new ApiError(409, "problem_closed", "refusal.problemIsOver");
  }

  const repairs = await tx
    .select()
    .from(tasks)
    .where(
      and(inArray(tasks.problemId, problemIds), isNull(tasks.excuse), isNull(tasks.handedOnAs)),
    );
  const newIds = new Set(changes.map(({ taskId }) => taskId));
  const earlier = repairs.filter(({ id }) => !newIds.has(id));
  if (earlier.some((repair) => taskStatus(repair, after.present) === "assigned")) {
    throw new ApiError(409, "problem_in_repair", "refusal.problemInRepair");
  }
}

/**
 * Assigns new tasks, unless one is for a problem that is closed or in repair, as when another
 * manager was first. One request can still give a repair to several people.
 */
export async function assignUnlessRepaired<Result extends Assigned>(
  { database, clock }: Storage,
  companyId: CompanyId,
  requests: AssignTaskRequest[],
  assign: (storage: Storage) => Promise<Result>,
): Promise<Result> {
  const problemIds = requests.flatMap(({ problemId }) => problemId ?? []);
  if (problemIds.length === 0) return assign({ database, clock });

  return database.transaction(async (tx) => {
    const named = await tx
      .select({ reporterId: problems.reporterId })
      .from(problems)
      .where(and(inArray(problems.id, problemIds), eq(problems.companyId, companyId)));
    // Its reporter's lock guards a problem. All are taken at once, to keep to the order of locks.
    await lockMembers(tx, companyId, [
      ...named.map(({ reporterId }) => reporterId),
      ...requests.map(({ assigneeId }) => assigneeId),
    ]);
    const assigned = await assign({ database: within(tx), clock });
    await checkRepairsWereNeeded(tx, assigned);
    return assigned;
  });
}
