// How a member's shared lists are found, for their own answer and for her sync.

import { LIMITS, type MembershipId, type RoutineId } from "@shiftpoints/contract";
import { isReopenedAfterItsDate } from "@shiftpoints/infra/schema";
import {
  earliestOpenDate,
  type Instant,
  type LocalDate,
  type Present,
  toInstant,
} from "@shiftpoints/rules";
import { sql } from "drizzle-orm";

import { prepared, type Queryable, type Slot } from "../infra/database/database";
import { nameInCompany } from "../lib/identitySql";
import { sharedTasks } from "../lib/taskSql";

export type ListBounds = {
  membershipId: MembershipId;
  today: LocalDate;
  /** Yesterday, until that night is over. */
  nightsFrom: LocalDate;
  now: Instant;
  zone: string;
};

export const listBounds = (membershipId: MembershipId, present: Present): ListBounds => ({
  membershipId,
  today: present.today,
  nightsFrom: earliestOpenDate(true, present),
  now: toInstant(present.now),
  zone: present.zone,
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

/** A change of zone and the deletion of an account alter a task without its `updated_at`. */
const LISTED_COLUMNS = sql`
  id, routine_id, member_id, company_id, assigner_id, type_id,
  (last_check ->> 'userId')::uuid as checker_id,
  hashtextextended(concat_ws('|', id, updated_at, kept_deadline, last_check, claims), 0) as state`;

/** Begins a statement with `listed`, the tasks of her lists. */
export const withListed = (db: Queryable, slot: Slot<ListBounds>) =>
  db.with(
    db.$with("listed", {}).as(sql`
    select task.* from memberships, lateral (
      (select ${LISTED_COLUMNS} from ${herReopenedTasks(slot)} order by id)
      union all
      select ours.* from ${herLists(slot)}, lateral (
        select ${LISTED_COLUMNS} from ${sharedTasks}
        where routine_id = list.routine_id and date = list.date and ${isStillDue(slot)}
        order by id) ours) task
    where memberships.id = ${slot("membershipId")}
    limit ${sql.raw(String(LIMITS.sharedTasksShown))}`),
  );

const namesOnLists = sql`
  select id, name from routines where id = any(array(select routine_id from listed))
  union all
  select id, name || color from task_types where id = any(array(select type_id from listed))
  union all
  select user_id, ${nameInCompany("person.user_id", "person.company_id")} from (
    select unnest(array[assigner_id, checker_id]) as user_id, company_id from listed
    union
    select user_id, company_id from memberships
    where id = any(array(select member_id from listed))) person`;

/** Differs whenever the listed tasks, the names on them or the part of the day do. Null without tasks. */
export const markOfListed = (slot: Slot<ListBounds>) => sql<string | null>`(
  select md5(concat_ws('|',
    ${slot("today")}::date, ${slot("nightsFrom")}::date, ${slot("zone")}::text, sum(state),
    (select sum(hashtextextended(shown::text, 0)) from (${namesOnLists}) shown)))
  from listed having count(*) > 0)`;

/** Every tick wakes the sync of everyone on its list, so that does not build the tasks themselves. */
export const selectSharedMark = prepared("selectSharedMark", (db, slot: Slot<ListBounds>) =>
  withListed(db, slot)
    .select({ mark: markOfListed(slot) })
    .from(sql`(select) once`),
);
