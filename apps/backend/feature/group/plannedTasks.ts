import type { GroupId, TaskId } from "@shiftpoints/contract";
import { dateAt } from "@shiftpoints/rules";
import { sql } from "drizzle-orm";
import { chunk } from "es-toolkit/array";

import { changeTasks } from "../../ledger/changeTasks";
import { editsBetween } from "../../ledger/decideEdit";
import type { Ledger, TaskChange } from "../../ledger/ledger";
import { type Author, notOverseeing } from "../../lib/caller";
import type { Services } from "../../lib/services";
import { inSlice } from "../../lib/slices";
import { allTasks } from "../../lib/taskSql";

const TASKS_A_SAVE = 200;

function decideUngrouping(
  { tasks, present }: Ledger,
  taskId: TaskId,
  groupId: GroupId,
): TaskChange[] {
  const before = tasks.get(taskId);
  if (before?.groupId !== groupId || before.date <= present.today) return [];
  const task = { ...before, groupId: null };
  return [
    { taskId, task, event: { kind: "edited", details: { edits: editsBetween(before, task) } } },
  ];
}

/**
 * Takes a deleted group off the single tasks of later dates, which no lead could otherwise oversee.
 * A routine's tasks follow their routine.
 */
export async function ungroupPlannedTasks(
  services: Pick<Services, "database" | "clock">,
  author: Author,
  groupId: GroupId,
) {
  const today = dateAt(services.clock(), author.zone);
  const planned = await services.database.db.select({ id: sql<TaskId>`id` }).from(sql`(
    select id from ${allTasks}
    where group_id = ${groupId} and date > ${today} and completed_at is null and routine_item_id is null
    order by member_id, date) planned`);

  for (const some of chunk(planned, TASKS_A_SAVE)) {
    const taskIds = some.map(({ id }) => id);
    await inSlice(() =>
      changeTasks(services, notOverseeing(author), { taskIds }, (ledger) =>
        taskIds.flatMap((id) => decideUngrouping(ledger, id, groupId)),
      ),
    );
  }
}
