import type { RoutineId, SharedTask, SharedTasks, UserId } from "@shiftpoints/contract";
import {
  compareTasks,
  compareText,
  dueAtOf,
  type Present,
  pointsEarnedBy,
  sortSharedTasks,
} from "@shiftpoints/rules";
import { sql } from "drizzle-orm";
import { uniq } from "es-toolkit/array";

import { onlyRow, prepared, type Queryable, type Slot } from "../infra/database/database";
import { asListedFor, type StoredTask, storedTasksWithIds, toTask } from "../ledger/taskView";
import type { ActiveMember } from "../lib/caller";
import { nameInCompany } from "../lib/identitySql";
import { type ListBounds, listBounds, markOfListed, withListed } from "./sharedListsSql";

const selectListed = prepared("selectSharedTasks", (db, slot: Slot<ListBounds>) =>
  withListed(db, slot)
    .select({
      mark: markOfListed(slot),
      tasks: storedTasksWithIds(sql`select id from listed`),
      names: sql<Partial<Record<UserId | RoutineId, string>>>`(
        select coalesce(json_object_agg(id, name), '{}') from (
          select id, name from routines where id = any(array(select routine_id from listed))
          union all
          select user_id, ${nameInCompany("held.user_id", "held.company_id")} from memberships held
          where id = any(array(select member_id from listed))) known)`,
    })
    .from(sql`(select) once`),
);

export async function readSharedTasks(
  db: Queryable,
  { membershipId, userId }: ActiveMember,
  present: Present,
): Promise<SharedTasks> {
  const { tasks, names, mark } = onlyRow(await selectListed(db, listBounds(membershipId, present)));
  tasks.sort((a, b) => compareText(a.date, b.date) || compareTasks(a, b));
  const { open, done, upcoming } = sortSharedTasks(tasks, present);
  const routineIds = uniq([...open, ...done, ...upcoming].flatMap((task) => task.routineId ?? []));

  const toOpen = (task: StoredTask): SharedTask => ({
    ...toTask(asListedFor(userId, task), present),
    assigneeId: null,
    points: pointsEarnedBy(userId, task),
  });
  function toDone(task: StoredTask) {
    const { id, routineId, title, date, start, overnight, dueThrough, assigneeId, completedAt } =
      task;
    const by = { userId: assigneeId, userName: names[assigneeId] ?? "" };
    const dueAt = dueAtOf(task, present.zone);
    const groupId = task.groupId ?? undefined;
    return completedAt
      ? {
          id,
          routineId,
          groupId,
          title,
          date,
          start,
          overnight,
          dueThrough,
          dueAt,
          ...by,
          completedAt,
        }
      : [];
  }

  return {
    tasks: open.map(toOpen),
    done: done.flatMap(toDone),
    upcoming: upcoming.map(toOpen),
    lists: routineIds.sort().map((routineId) => ({ routineId, name: names[routineId] ?? null })),
    mark: mark ?? undefined,
  };
}
