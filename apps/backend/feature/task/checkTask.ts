import type { CheckRequest, Task, TaskId } from "@shiftpoints/contract";
import { users } from "@shiftpoints/infra/schema";
import { eq } from "drizzle-orm";

import { onlyRow, type Queryable } from "../../infra/database/database";
import { changeTasks } from "../../ledger/changeTasks";
import type { ActiveMember } from "../../lib/caller";
import { peopleInCharge } from "../../lib/checkSql";
import { userName } from "../../lib/identitySql";
import type { Services } from "../../lib/services";
import { type Checker, decideCheck } from "./decideCheck";
import { taskIn } from "./taskUsecase";

export const readChecker = (db: Queryable, { companyId, userId }: ActiveMember): Promise<Checker> =>
  db
    .select({ userId: users.id, name: userName, inCharge: peopleInCharge(companyId) })
    .from(users)
    .where(eq(users.id, userId))
    .then(onlyRow);

export async function checkTask(
  services: Services,
  caller: ActiveMember,
  id: TaskId,
  request: CheckRequest,
): Promise<Task> {
  const checker = await readChecker(services.database.db, caller);
  const { after } = await changeTasks(services, caller, { taskIds: [id] }, (ledger) =>
    decideCheck(ledger, id, request, checker),
  );
  return taskIn(after, id);
}
