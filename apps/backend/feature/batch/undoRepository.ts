import { routineExceptions } from "@shiftpoints/infra/schema";
import { sql } from "drizzle-orm";

import type { Queryable } from "../../infra/database/database";
import type { LedgerTask } from "../../ledger/ledger";
import { routineExceptionOf } from "../../ledger/ledgerRows";
import { deleteRows } from "../../lib/sqlRows";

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
