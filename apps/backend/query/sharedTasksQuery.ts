import { hash } from "node:crypto";

import {
  LIMITS,
  type MembershipId,
  type RoutineId,
  type SharedTask,
  type SharedTasks,
  type UserId,
} from "@shiftpoints/contract";
import { isReopenedAfterItsDate } from "@shiftpoints/infra/schema";
import {
  compareTasks,
  compareText,
  dueAtOf,
  earliestOpenDate,
  type Instant,
  type LocalDate,
  type Present,
  pointsEarnedBy,
  sortSharedTasks,
  toInstant,
} from "@shiftpoints/rules";
import { sql } from "drizzle-orm";
import { uniq } from "es-toolkit/array";

import { onlyRow, prepared, type Queryable, type Slot } from "../infra/database/database";
import { asListedFor, type StoredTask, storedTasksWithIds, toTask } from "../ledger/taskView";
import type { ActiveMember } from "../lib/caller";
import { nameInCompany } from "../lib/identitySql";
import { sharedTasks } from "../lib/taskSql";

export type ListBounds = {
  membershipId: MembershipId;
  today: LocalDate;
  /** Yesterday, until that night is over. */
  nightsFrom: LocalDate;
  now: Instant;
};

export const listBounds = (membershipId: MembershipId, present: Present): ListBounds => ({
  membershipId,
  today: present.today,
  nightsFrom: earliestOpenDate(true, present),
  now: toInstant(present.now),
});

const isStillDue = (slot: Slot<ListBounds>) => sql`excuse is null and (
  due_through >= ${slot("today")}::date or overnight and due_through >= ${slot("nightsFrom")}::date
  or kept_deadline > ${slot("now")}::timestamptz)`;

const herPlaces = sql`list_places place where place.member_id = memberships.id and until is null`;

/** Two days back, for a deadline that was kept from another zone. */
const herLists = (slot: Slot<ListBounds>) => sql`(
  select routine_id, date from ${herPlaces}
    and date between ${slot("today")}::date - 2 and ${slot("today")}::date + 1
  order by date, routine_id) list`;

/** A task that was reopened for a later day is on that day's list, and on its own. */
const herReopenedTasks = (slot: Slot<ListBounds>) => sql`${sharedTasks}
  where company_id = memberships.company_id and ${isReopenedAfterItsDate}
    and due_through >= ${slot("today")}::date - 2 and ${isStillDue(slot)}
    and exists (
      select from ${herPlaces} and place.routine_id = tasks.routine_id
        and place.date = any(array[tasks.date, tasks.due_through]) offset 0)`;

/** For a select from `memberships`: the routines whose lists she is on. Without any it reads no row. */
export const herListIds = (slot: Slot<ListBounds>) => sql<RoutineId[]>`to_json(array(
  select routine_id from ${herLists(slot)} union all select routine_id from ${herReopenedTasks(slot)}))`;

const selectListed = prepared("selectSharedTasks", (db, slot: Slot<ListBounds>) => {
  const listed = db.$with("listed", {}).as(sql`
    select task.* from memberships, lateral (
      (select id, routine_id, member_id from ${herReopenedTasks(slot)} order by id)
      union all
      select ours.* from ${herLists(slot)}, lateral (
        select id, routine_id, member_id from ${sharedTasks}
        where routine_id = list.routine_id and date = list.date and ${isStillDue(slot)}
        order by id) ours) task
    where memberships.id = ${slot("membershipId")}
    limit ${sql.raw(String(LIMITS.sharedTasksShown))}`);
  return db
    .with(listed)
    .select({
      tasks: storedTasksWithIds(sql`select id from listed`),
      names: sql<Partial<Record<UserId | RoutineId, string>>>`(
        select coalesce(json_object_agg(id, name), '{}') from (
          select id, name from routines where id = any(array(select routine_id from listed))
          union all
          select user_id, ${nameInCompany("held.user_id", "held.company_id")} from memberships held
          where id = any(array(select member_id from listed))) known)`,
    })
    .from(sql`(select) once`);
});

export async function readSharedTasks(
  db: Queryable,
  { membershipId, userId }: ActiveMember,
  present: Present,
): Promise<SharedTasks> {
  const { tasks, names } = onlyRow(await selectListed(db, listBounds(membershipId, present)));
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

  const answer = {
    tasks: open.map(toOpen),
    done: done.flatMap(toDone),
    upcoming: upcoming.map(toOpen),
    lists: routineIds.sort().map((routineId) => ({ routineId, name: names[routineId] ?? null })),
  };
  if (routineIds.length === 0) return answer;
  return { ...answer, mark: hash("sha1", JSON.stringify(answer), "base64url") };
}
