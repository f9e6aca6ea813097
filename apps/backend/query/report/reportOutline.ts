import {
  type GroupId,
  type MembershipId,
  NO_GROUP,
  type TeamReport,
  type UserId,
} from "@shiftpoints/contract";
import { checkedDate, companies, isCheck } from "@shiftpoints/infra/schema";
import type { DateRange, Instant, LocalDate } from "@shiftpoints/rules";
import { eq, type Placeholder, sql } from "drizzle-orm";

import { onlyRow, type Queryable, type Slot } from "../../infra/database/database";
import { type AreaSql, preparedForArea, type ScopedArea } from "../../lib/area";
import { isoText, jsonRows } from "../../lib/sqlJson";
import { allTasks, countedAndExcusedTasks, sharedTasks } from "../../lib/taskSql";
import { namedGroups } from "../groupLines";

export const TITLES_SHOWN = 10;

export type ReportBounds = DateRange & { area: ScopedArea; today: LocalDate };

/** The group that its task had at the event `found`: what the next event that changed it says, if one did. */
export const groupAtEvent = sql`(
  select group_id from (
    select id, coalesce(details #>> '{edits,groupId,from}', details #>> '{deleted,groupId}')::uuid as group_id
    from task_events later
    where later.task_id = found.task_id and later.id > found.id and later.company_id = found.company_id
      and (details -> 'edits' ? 'groupId' or details ? 'deleted')
    union all
    select null, group_id from ${allTasks} where tasks.id = found.task_id) known
  order by id nulls last limit 1)`;

/** The first and the last date in a range on which the area has a shared task. Null if it has none. */
export const datesOfLists = (
  area: AreaSql,
  from: LocalDate | Placeholder,
  to: LocalDate | Placeholder,
) =>
  sql<DateRange | null>`(
    select json_build_object('from', min(date), 'to', max(date)) from ${sharedTasks}
    where ${area.hasUnassignedTask} and date between ${from} and ${to} having min(date) is not null)`;

const selectOutline = preparedForArea(
  "selectReportOutline",
  (db, slot: Slot<ReportBounds>, area) => {
    const { companyId } = area;
    const inRange = sql`date between ${slot("from")} and ${slot("to")}`;
    const sentBack = db.$with("sent_back", {}).as(sql`
    select * from (
      select distinct on (user_id, task_id)
        (details ->> 'assigneeId')::uuid as user_id, ${groupAtEvent} as group_id
      from task_events found
      where company_id = ${companyId} and ${isCheck} and kind = 'reopened'
        and ${checkedDate} between ${slot("from")}::text and ${slot("to")}::text
      order by user_id, task_id, found.id desc) checks
    where ${area.countsRecord(sql`checks.group_id`, sql`checks.user_id`)}`);
    return db
      .with(sentBack)
      .select({
        members: jsonRows<{ id: MembershipId; revision: number }>(sql`
        select id, revision from memberships where ${area.hasWorker}
        union
        select id, revision from memberships
        where company_id = ${companyId} and user_id = any(array(select distinct user_id from sent_back))
        order by id`),
        groups: namedGroups(area),
        listDates: datesOfLists(area, slot("from"), slot("to")),
        mostFlagged: jsonRows<TeamReport["mostFlagged"][number]>(sql`
        select title, count(distinct tasks.id) from task_events
        join ${countedAndExcusedTasks}
          on tasks.id = task_events.task_id and tasks.company_id = task_events.company_id
        where task_events.company_id = ${companyId} and kind = 'flagged' and ${inRange}
          and ${area.filter(area.countsTask)}
        group by title order by 2 desc, title limit ${sql.raw(String(TITLES_SHOWN))}`),
        sentBack: jsonRows<{ userId: UserId; groupId: GroupId | null; sentBack: number }>(sql`
        select user_id as "userId", group_id as "groupId", count(*) as "sentBack"
        from sent_back group by user_id, group_id`),
        // All members are asked, since the change may have taken the group's last task from one.
        changedAt: sql<Instant | null>`(
        select ${isoText("max(changed_at)")} from memberships, lateral (
          select changed_at, nullif(group_key, ${NO_GROUP})::uuid as group_id from late_changes
          where member_id = memberships.id and ${inRange} offset 0) change
        where memberships.company_id = ${companyId}
          and ${area.countsRecord(sql`change.group_id`, sql`memberships.user_id`)})`,
      })
      .from(companies)
      .where(eq(companies.id, companyId));
  },
);

/** What a report must read, and what it says of its area as a whole. */
export const readOutline = (db: Queryable, bounds: ReportBounds) =>
  selectOutline(db, bounds).then(onlyRow);
