import { isExcused, isShared, isUncovered } from "@shiftpoints/infra/schema";
import type { DayTally, LocalDate, TaskWithEnd } from "@shiftpoints/rules";
import { type Placeholder, type SQL, sql } from "drizzle-orm";

import { isoText, jsonRows } from "./sqlJson";

// Only the ledger names the table of tasks. Every other query reads one of these, and so has to say
// whether it means excused, unassigned or shared tasks, which count in nobody's rate. A test holds it to that.
export const countedTasks = sql`(
  select * from tasks where excuse is null and unassigned is null and not ${isShared}) tasks`;
/** Those, and the shared tasks that someone has completed. */
export const tasksOnDays = sql`(select * from tasks where excuse is null and unassigned is null) tasks`;
/** Open, missed, excused or completed. Only a completed one's `member_id` is its person. */
export const sharedTasks = sql`(
  select * from tasks where ${isShared} and unassigned is distinct from 'withdrawn') tasks`;
export const excusedTasks = sql`(select * from tasks where ${isExcused} and unassigned is null) tasks`;
/** All that is on someone's day, so completed shared tasks too. */
export const countedAndExcusedTasks = sql`(select * from tasks where unassigned is null) tasks`;
export const uncoveredTasks = sql`(select * from tasks where ${isUncovered} and excuse is null) tasks`;
export const allTasks = sql`tasks`;

/** `pointsEarnedBy` for a completed task, by the name of its table in the query. */
export const earnedPoints = (table: string) =>
  sql.raw(`case when ${table}.shared and ${table}.unpaid_ids ? (
    select user_id::text from memberships paid where paid.id = ${table}.member_id)
    then 0 else ${table}.points end`);

/**
 * When a completed task was ticked, by the clock that ticked it. A wrong clock's times give way to
 * those of arrival, but still tell how far apart the ticks were.
 */
export const tickedAt = sql`coalesce(
  case when completed_at = received_at then (
    select details ->> 'claimedAt' from task_events
    where task_id = tasks.id and kind in ('completed', 'credited')
    order by task_events.id desc limit 1) end,
  ${isoText("completed_at")})`;

/** Narrows a search to the tasks that could still be due. Which are missed, `taskState` alone says. */
export const mayStillBeDue = (today: Placeholder | LocalDate) =>
  sql`(due_through >= ${today}::date - 1 or kept_deadline is not null)`;

/** The columns of a `TaskWithEnd`. */
export const taskWithEnd = sql`
  date, due_through as "dueThrough", overnight, start, duration_min as "durationMin",
  ${isoText("kept_deadline")} as "keptDeadline", completed_at as "completedAt"`;

/** For a select from `memberships`: that member's tallies in a range of dates. */
export const talliesBetween = (from: Placeholder | SQL, to: Placeholder | SQL) =>
  jsonRows<DayTally>(sql`
    select date, tasks, completed, task_points as "taskPoints", bonus_points as "bonusPoints"
    from day_tallies where member_id = memberships.id and date between ${from} and ${to}`);

/**
 * Likewise, the uncompleted tasks of today and the day before. Tallies cannot tell which of those
 * are still planned for tonight, or late.
 */
export const unfinishedAround = (today: Placeholder | SQL) =>
  jsonRows<TaskWithEnd>(sql`
    select ${taskWithEnd} from ${countedTasks}
    where member_id = memberships.id and date between ${today}::date - 1 and ${today}::date
      and completed_at is null
    order by 1, 2, 3, 4, 5`);
