import type { TaskId } from "@shiftpoints/contract";
import { routineExceptions, taskEvents } from "@shiftpoints/infra/schema";
import { desc, sql } from "drizzle-orm";

import { prepared, type Queryable, type Slot } from "../../infra/database/database";
import type { LedgerTask } from "../../ledger/ledger";
import { routineExceptionOf } from "../../ledger/ledgerRows";
import type { Author } from "../../lib/caller";
import { deleteRows } from "../../lib/sqlRows";

const selectLastEvents = prepared("selectLastEvents", (db, slot: Slot<{ ids: TaskId[] }>) =>
  db
    .selectDistinctOn([taskEvents.taskId])
    .from(taskEvents)
    .where(sql`task_id = any(${slot("ids")}::uuid[])`)
    .orderBy(taskEvents.taskId, desc(taskEvents.id)),
);

/** The last event of each of these tasks, where it is the author's own. */
export async function readOwnLastEvents(db: Queryable, author: Author, ids: TaskId[]) {
  const events = await selectLastEvents(db, { ids });
  const own = events.filter(
    ({ companyId, actorId }) => companyId === author.companyId && actorId === author.userId,
  );
  return new Map(own.map((event) => [event.taskId, event]));
}

/** Has their routines forget that a manager overruled them for these tasks. */
export async function deleteExceptionsOf(tx: Queryable, tasks: LedgerTask[]) {
  const exceptions = tasks.flatMap((task) => routineExceptionOf(task, { kind: "edited" }) ?? []);
  const rows = sql`${JSON.stringify(exceptions)}`;
  await tx.execute(
    deleteRows(
      routineExceptions,
      ["routineId", "date", "routineItemId", "assigneeId"],
      rows,
      sql`true`,
    ),
  );
}
