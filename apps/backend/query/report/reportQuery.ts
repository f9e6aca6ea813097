import type {
  CompanyId,
  MembershipId,
  TaskTypeId,
  TeamReport,
  UserId,
} from "@shiftpoints/contract";
import { checkedDate, companies, isCheck } from "@shiftpoints/infra/schema";
import type { DateRange, DayTally, Instant, LocalDate, TaskWithEnd } from "@shiftpoints/rules";
import { eq, sql } from "drizzle-orm";

import { onlyRow, prepared, type Queryable, type Slot } from "../../infra/database/database";
import { memberEmail, memberName, memberPhotoUrl } from "../../lib/identitySql";
import { isoText, jsonRows } from "../../lib/sqlJson";
import {
  countedAndExcusedTasks,
  countedTasks,
  excusedTasks,
  mayStillBeDue,
  taskWithEnd,
} from "../../lib/taskSql";

export const TITLES_SHOWN = 10;

type Sums = Omit<DayTally, "date">;
type Person = Pick<TeamReport["members"][number], "displayName" | "email" | "photoUrl" | "active">;

export type ReportBounds = DateRange & { companyId: CompanyId; today: LocalDate };

export type UndoneTask = TaskWithEnd & { userId: UserId; typeId: TaskTypeId; title: string };

const SUMS = sql`
  coalesce(sum(tasks), 0) as tasks, coalesce(sum(completed), 0) as completed,
  coalesce(sum(task_points), 0) as "taskPoints", coalesce(sum(bonus_points), 0) as "bonusPoints"`;

const selectOutline = prepared("selectReportOutline", (db, slot: Slot<ReportBounds>) => {
  const inRange = sql`date between ${slot("from")} and ${slot("to")}`;
  return db
    .select({
      members: jsonRows<{ id: MembershipId; revision: number }>(sql`
        select id, revision from memberships where company_id = ${slot("companyId")} order by id`),
      mostFlagged: jsonRows<TeamReport["mostFlagged"][number]>(sql`
        select title, count(distinct tasks.id) from task_events
        join ${countedAndExcusedTasks}
          on tasks.id = task_events.task_id and tasks.company_id = task_events.company_id
        where task_events.company_id = ${slot("companyId")} and kind = 'flagged' and ${inRange}
        group by title order by 2 desc, title limit ${sql.raw(String(TITLES_SHOWN))}`),
      sentBack: jsonRows<{ userId: UserId; count: number }>(sql`
        select details ->> 'assigneeId' as "userId", count(distinct task_id) from task_events
        where company_id = ${slot("companyId")} and ${isCheck} and kind = 'reopened'
          and ${checkedDate} between ${slot("from")}::text and ${slot("to")}::text
        group by 1`),
    })
    .from(companies)
    .where(eq(companies.id, slot("companyId")));
});

/** Whom a report must read, and what it says of the company as a whole. */
export const readOutline = (db: Queryable, bounds: ReportBounds) =>
  selectOutline(db, bounds).then(onlyRow);

type PartBounds = ReportBounds & { memberIds: MembershipId[] };

const selectPart = prepared("selectReportPart", (db, slot: Slot<PartBounds>) => {
  const isOfPart = sql`memberships.id = any(${slot("memberIds")}::uuid[])`;
  const inRange = sql`date between ${slot("from")} and ${slot("to")}`;
  const ofEachMember = (table: string) => sql`
    memberships, lateral (
      select * from ${sql.raw(table)} where member_id = memberships.id and ${inRange} offset 0) each
    where ${isOfPart}`;

  const tallies = db
    .$with("tallies", {})
    .as(sql`select each.*, memberships.user_id from ${ofEachMember("day_tallies")}`);
  // Only the days with something left undone are looked into.
  const undone = db.$with("undone", {}).as(sql`
    select task.*, tallies.user_id from tallies, lateral (
      select type_id, title, date, due_through, overnight, start, duration_min, kept_deadline,
        completed_at
      from ${countedTasks}
      where member_id = tallies.member_id and date = tallies.date and completed_at is null
      offset 0) task
    where tallies.completed < tallies.tasks`);
  const recent = sql`undone where ${mayStillBeDue(slot("today"))}`;

  return db
    .with(tallies, undone)
    .select({
      members: jsonRows<Person & Sums & { userId: UserId; excused: number }>(sql`
        select users.id as "userId", ${memberName} as "displayName", ${memberEmail} as email, active,
          ${memberPhotoUrl} as "photoUrl", sums.*,
          (select count(*) from ${excusedTasks}
           where member_id = memberships.id and ${inRange}) as excused
        from memberships
        join users on users.id = memberships.user_id
        cross join lateral (
          select ${SUMS} from day_tallies where member_id = memberships.id and ${inRange}) sums
        where ${isOfPart}`),
      days: jsonRows<DayTally>(sql`select date, ${SUMS} from tallies group by date`),
      types: jsonRows<{
        typeId: TaskTypeId;
        name: string;
        color: string;
        tasks: number;
        completed: number;
      }>(sql`
        select id as "typeId", name, color, tasks, completed
        from (
          select key::uuid as type_id, sum((value -> 'tasks')::int) as tasks,
            sum((value -> 'completed')::int) as completed
          from tallies, jsonb_each(types) group by key) sums
        join task_types on task_types.id = sums.type_id`),
      recentUndone: jsonRows<UndoneTask>(sql`
        select user_id as "userId", type_id as "typeId", title, ${taskWithEnd} from ${recent}`),
      undone: jsonRows<TeamReport["mostMissed"][number]>(sql`
        select title, count(*) from undone group by title`),
      changedAt: sql<Instant | null>`(
        select ${isoText("max(each.changed_at)")} from ${ofEachMember("late_changes")})`,
    })
    .from(companies)
    .where(eq(companies.id, slot("companyId")));
});

/** Some members' sums, from one statement so that they agree with each other. */
export const readPart = (db: Queryable, bounds: PartBounds) => selectPart(db, bounds).then(onlyRow);
