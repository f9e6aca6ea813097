// A part of a report is some sums from one statement, so that they agree with each other.
import type { GroupId, MembershipId, TaskTypeId, TeamReport, UserId } from "@shiftpoints/contract";
import { companies } from "@shiftpoints/infra/schema";
import type { DayTally, TaskWithEnd } from "@shiftpoints/rules";
import { eq, type SQL, sql } from "drizzle-orm";

import type { Slot } from "../../infra/database/database";
import { type AreaSql, preparedForArea } from "../../lib/area";
import { memberEmail, memberName, memberPhotoUrl } from "../../lib/identitySql";
import { jsonRows } from "../../lib/sqlJson";
import {
  countedTasks,
  earnedPoints,
  excusedTasks,
  mayStillBeDue,
  sharedTasks,
  tasksOnDays,
  taskWithEnd,
} from "../../lib/taskSql";
import type { ReportBounds } from "./reportOutline";

/** For whom something counts. A shared task counts for no person. */
export type Owner = { userId: UserId | null; groupId: GroupId | null };
export type Sums = Omit<DayTally, "date">;
export type UndoneTask = TaskWithEnd & Owner & { typeId: TaskTypeId; title: string };

export type Person = Pick<
  TeamReport["members"][number],
  "userId" | "displayName" | "email" | "photoUrl" | "active"
> & { groupIds: GroupId[]; isOfArea: boolean };

type PartBounds = ReportBounds & { memberIds: MembershipId[] };

/** The selects that a part adds up. The others can read `work`, and all but `types` have an owner. */
type Sources = {
  /** Days or single tasks, each with a date and a tally's four counts. */
  work: SQL;
  /** `type_id`, `tasks` and `completed`. */
  types: SQL;
  /** `TASK_FACTS` of each uncompleted task. */
  undone: SQL;
  excused: SQL;
};

type Tools = {
  area: AreaSql;
  inRange: SQL;
  /** What a select gives for each of the part's members, with her `user_id`. */
  ofEachMember: (select: SQL) => SQL;
  /** For such a select: the row is hers, and in the range. */
  isHers: SQL;
};

const TASK_FACTS = sql`
  group_id, type_id, title, date, due_through, overnight, start, duration_min, kept_deadline, completed_at`;

const SUMS = sql`
  sum(tasks) as tasks, sum(completed) as completed,
  sum(task_points) as "taskPoints", sum(bonus_points) as "bonusPoints"`;

const OWNER = sql`user_id as "userId", group_id as "groupId"`;

const partFrom = (name: string, sourcesOf: (tools: Tools) => Sources) =>
  preparedForArea(name, (db, slot: Slot<PartBounds>, area) => {
    const isOfPart = sql`memberships.id = any(${slot("memberIds")}::uuid[])`;
    const inRange = sql`date between ${slot("from")} and ${slot("to")}`;
    const isHers = sql`member_id = memberships.id and ${inRange}`;
    const ofEachMember = (select: SQL) => sql`
      select each.*, memberships.user_id from memberships, lateral (${select} offset 0) each
      where ${isOfPart}`;
    const sources = sourcesOf({ area, inRange, isHers, ofEachMember });

    return db
      .with(db.$with("work", {}).as(sources.work), db.$with("undone", {}).as(sources.undone))
      .select({
        members: jsonRows<Person>(sql`
          select users.id as "userId", ${memberName} as "displayName", ${memberEmail} as email, active,
            ${memberPhotoUrl} as "photoUrl", group_ids as "groupIds", ${area.hasMember} as "isOfArea"
          from memberships join users on users.id = memberships.user_id
          where ${isOfPart}`),
        sums: jsonRows<Owner & Sums>(sql`select ${OWNER}, ${SUMS} from work group by 1, 2`),
        excused: jsonRows<Owner & { excused: number }>(sql`
          select ${OWNER}, count(*) as excused from (${sources.excused}) task group by 1, 2`),
        days: jsonRows<DayTally>(sql`select date, ${SUMS} from work group by date`),
        types: jsonRows<{
          typeId: TaskTypeId;
          name: string;
          color: string;
          tasks: number;
          completed: number;
        }>(sql`
          select id as "typeId", name, color, tasks, completed
          from (
            select type_id, sum(tasks) as tasks, sum(completed) as completed
            from (${sources.types}) typed group by type_id) sums
          join task_types on task_types.id = sums.type_id::uuid`),
        recentUndone: jsonRows<UndoneTask>(sql`
          select ${OWNER}, type_id as "typeId", title, ${taskWithEnd}
          from undone where ${mayStillBeDue(slot("today"))}`),
        undone: jsonRows<TeamReport["mostMissed"][number]>(sql`
          select title, count(*) from undone group by title`),
      })
      .from(companies)
      .where(eq(companies.id, area.companyId));
  });

/** Some members' part by their tallies, which know no groups but are much quicker to read. */
export const selectTallied = partFrom("selectReportTallies", ({ ofEachMember, isHers }) => ({
  work: ofEachMember(sql`select *, null::uuid as group_id from day_tallies where ${isHers}`),
  types: sql`
    select key as type_id, (value -> 'tasks')::int as tasks, (value -> 'completed')::int as completed
    from work, jsonb_each(types)`,
  // Only the days with something left undone are looked into.
  undone: sql`
    select task.*, work.user_id from work, lateral (
      select ${TASK_FACTS} from ${countedTasks}
      where member_id = work.member_id and date = work.date and completed_at is null offset 0) task
    where work.completed < work.tasks`,
  excused: ofEachMember(sql`select group_id from ${excusedTasks} where ${isHers}`),
}));

/** Where each row of `work` is a task. */
const FROM_SINGLE_TASKS = {
  types: sql`select type_id, tasks, completed from work`,
  undone: sql`select * from work where completed_at is null`,
};

/** A day's bonus goes with its last completed task that counts, and so to that task's group. */
const bonusOfTask = sql`
  case when row_number() over (partition by date order by shared, completed_at desc nulls last, id) = 1
    then coalesce((
      select bonus_points from day_tallies day where day.member_id = memberships.id and day.date = tasks.date), 0)
    else 0 end`;

/** The same part by their tasks. Of a shared one, only the points are hers. */
export const selectByGroup = partFrom("selectReportTasks", ({ area, ofEachMember, isHers }) => {
  const isCounted = area.filter(area.countsTask);
  return {
    ...FROM_SINGLE_TASKS,
    work: ofEachMember(sql`
      select * from (
        select ${TASK_FACTS}, ${isCounted} as is_counted,
          (not shared)::int as tasks, (not shared and completed_at is not null)::int as completed,
          case when completed_at is null then 0 else ${earnedPoints("tasks")} end as task_points,
          ${bonusOfTask} as bonus_points
        from ${tasksOnDays} where ${isHers}) whole_days
      where is_counted`),
    excused: ofEachMember(
      sql`select group_id from ${excusedTasks} where ${isHers} and ${isCounted}`,
    ),
  };
});

/** The shared lists of some dates, whoever did them. */
export const selectListed = partFrom("selectReportLists", ({ area, inRange }) => {
  const listed = sql`
    select ${TASK_FACTS}, null::uuid as user_id, 1 as tasks,
      (completed_at is not null)::int as completed, 0 as task_points, 0 as bonus_points
    from ${sharedTasks} where ${area.hasUnassignedTask} and ${inRange}`;
  return {
    ...FROM_SINGLE_TASKS,
    work: sql`${listed} and excuse is null`,
    // `is true` keeps the planner off the index of excused tasks, which goes by member.
    excused: sql`${listed} and (excuse is not null) is true`,
  };
});

export type Part = Awaited<ReturnType<typeof selectTallied>>[number];
