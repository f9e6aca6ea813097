import { type BoardMember, type CompanyId, LIMITS } from "@shiftpoints/contract";
import { companies, isFlagged, isReopenedAfterItsDate } from "@shiftpoints/infra/schema";
import type { Instant, LocalDate, Rota, TaskWithEnd } from "@shiftpoints/rules";
import { eq, type SQL, sql } from "drizzle-orm";

import { openProblemsSql } from "../feature/problem/problemLists";
import { prepared, type Slot } from "../infra/database/database";
import { storedTasksWithIds } from "../ledger/taskView";
import { waitsForCheck } from "../lib/checkSql";
import { memberEmail, memberName, memberPhotoUrl } from "../lib/identitySql";
import { rotaBetween } from "../lib/rotaSql";
import { jsonRows, selectList } from "../lib/sqlJson";
import { allTasks, countedTasks, tasksOnDays, taskWithEnd, tickedAt } from "../lib/taskSql";
import {
  routineProblemsSql,
  routineProblemsState,
  uncoveredTaskIds,
} from "../planning/routineProblems";
import { departureRows, recentlyLeft } from "./boardDepartures";

/** What one board reads. */
export type BoardExtent = {
  companyId: CompanyId;
  date: LocalDate;
  dayBefore: LocalDate;
  isToday: boolean;
  /** The instants at which `date` begins and ends. */
  beginsAt: Instant;
  endsAt: Instant;
  /** The date whose misses are listed. */
  missedOn: LocalDate;
  /** The dates in which it looks for trouble to come. There are none on a past board. */
  aheadFrom: LocalDate;
  aheadTo: LocalDate;
  /** As `aheadFrom`, but on today's board yesterday until that night is over. */
  nightsFrom: LocalDate;
};
type Slots = Slot<BoardExtent>;

/** `offset 0` keeps the planner to one member at a time, and so to the indexes. */
const membersWithUsers = sql`
  memberships, lateral (select * from users where id = memberships.user_id offset 0) users`;

const lastHeard = sql`(select max(used_at) from tokens where tokens.user_id = memberships.user_id)`;

const datesAhead = (slot: Slots) => ({
  companyId: slot("companyId"),
  from: slot("aheadFrom"),
  nightsFrom: slot("nightsFrom"),
  to: slot("aheadTo"),
});

/** An open app is heard from every minute, and that alone must not make every board a new one. */
const HEARD_STEP = sql.raw("interval '5 minutes'");

/** Differs whenever anything stored that a board shows does. It reads no task. */
export const selectBoardState = prepared(
  "selectBoardState",
  (db, slot: Slot<{ companyId: CompanyId }>) =>
    db
      .select({
        members: sql<string>`(
        select sum(hashtextextended(concat_ws('|',
          memberships.id, revision, revised_at, active, role, ${memberName}, ${memberEmail},
          (select id from photos where photos.user_id = memberships.user_id),
          date_bin(${HEARD_STEP}, ${lastHeard}, 'epoch')), 0))::text
        from ${membersWithUsers}
        where memberships.company_id = ${slot("companyId")})`,
        routineProblems: routineProblemsState(slot("companyId")),
        problems: openProblemsSql(slot("companyId")).state,
      })
      .from(companies)
      .where(eq(companies.id, slot("companyId"))),
);

/**
 * The outer member's tasks that are dated on the board's date or the day before, or were reopened
 * for one of those. Each half has its own index.
 */
const tasksAround = (slot: Slots, condition: SQL) => {
  const days = sql`between ${slot("dayBefore")}::date and ${slot("date")}::date`;
  const own = sql`select * from ${tasksOnDays} where member_id = memberships.id and ${condition}`;
  return sql`(
    ${own} and date ${days}
    union all
    ${own} and ${isReopenedAfterItsDate} and due_through ${days} and date < ${slot("dayBefore")}::date)`;
};

const isUnfinished = sql`completed_at is null`;
const isActiveHere = (slot: Slots) =>
  sql`memberships.company_id = ${slot("companyId")} and memberships.active`;

const idsOfEachMember = (slot: Slots, tasks: SQL) => sql`
  select found.id from memberships, lateral (select id from ${tasks} own offset 0) found
  where ${isActiveHere(slot)}`;

const noteIds = (slot: Slots) => {
  const arrivedOnDate = sql`received_at >= ${slot("beginsAt")} and received_at < ${slot("endsAt")}`;
  const isListed = sql`note is not null and (date = ${slot("date")} or ${arrivedOnDate})`;
  return idsOfEachMember(slot, tasksAround(slot, isListed));
};

/** A miss that a manager has dismissed is listed again only after a change that was not undone. */
const isNotDismissed = sql`
  (select kind from (
    select id, kind, lead(kind) over (order by id) as next from task_events where task_id = tasks.id) history
  where kind <> 'restored' and next is distinct from 'restored' order by id desc limit 1)
  is distinct from 'miss_dismissed'`;

const missIds = (slot: Slots) => {
  const wasDue = sql`${isUnfinished} and due_through = ${slot("missedOn")}`;
  // Today lists what needs a manager, which a miss that was handed on no longer does.
  const isOfInterest = sql`(handed_on_as is null or not ${slot("isToday")}::boolean)`;
  const isListed = sql`${wasDue} and ${isOfInterest} and not ${isFlagged} and ${isNotDismissed}`;
  return idsOfEachMember(slot, tasksAround(slot, isListed));
};

const flaggedTasks = (slot: Slots) => sql`
  ${allTasks}
  where company_id = ${slot("companyId")} and ${isFlagged}
    and (${slot("isToday")}::boolean or date = ${slot("date")})`;

const tasksToCheck = (slot: Slots) => sql`(
  select id, member_id from ${tasksOnDays}
  where company_id = ${slot("companyId")} and ${waitsForCheck}
    and (${slot("isToday")}::boolean or date = ${slot("date")})
  order by date desc, completed_at desc, id
  limit ${sql.raw(String(LIMITS.tasksToCheckOnBoard))}) waiting`;

const formerMembers = (slot: Slots) =>
  jsonRows<Pick<BoardMember, "userId" | "displayName">>(sql`
    select users.id as "userId", ${memberName} as "displayName"
    from ${membersWithUsers}
    where not active and memberships.id = any(array(
      select member_id from ${flaggedTasks(slot)} union select member_id from ${tasksToCheck(slot)}))`);

const formerMembersWork = (slot: Slots) => sql<{ tasks: number; completed: number }>`(
  select json_build_object('tasks', coalesce(sum(tasks), 0), 'completed', coalesce(sum(completed), 0))
  from memberships, lateral (
    select tasks, completed from day_tallies
    where member_id = memberships.id and date = ${slot("date")}::date offset 0) tally
  where memberships.company_id = ${slot("companyId")} and not memberships.active)`;

const leftWithAwayIds = (slot: Slots) => sql`
  select found.id
  from memberships,
    lateral (
      select date from rota_days
      where member_id = memberships.id and away
        and date between ${slot("aheadFrom")}::date and ${slot("aheadTo")}::date
      offset 0) absence,
    lateral (
      select * from ${countedTasks} where member_id = memberships.id and date = absence.date
      union all
      select * from ${countedTasks}
      where member_id = memberships.id and ${isReopenedAfterItsDate} and due_through = absence.date
      offset 0) found
  where ${isActiveHere(slot)} and ${isUnfinished} and not ${isFlagged}`;

export type MemberRow = Pick<BoardMember, "userId" | "displayName" | "email" | "photoUrl"> & {
  lastHeard: string | null;
  rota: Rota;
  tallies: { date: LocalDate; tasks: number; completed: number; ticks: Instant[] }[];
  unfinished: TaskWithEnd[];
};

const memberRows = (slot: Slots) => {
  const columns: Record<keyof MemberRow, SQL> = {
    userId: sql`users.id`,
    displayName: sql`users.display_name`,
    email: sql`users.email`,
    photoUrl: memberPhotoUrl,
    lastHeard,
    rota: rotaBetween(slot("dayBefore"), slot("date")),
    tallies: jsonRows(sql`
      select date, tasks, completed, array(
        select ${tickedAt} from ${countedTasks}
        where member_id = memberships.id and date = day_tallies.date and completed_at is not null) as ticks
      from day_tallies
      where member_id = memberships.id
        and date between ${slot("dayBefore")}::date and ${slot("date")}::date`),
    unfinished: jsonRows(sql`
      select ${taskWithEnd} from ${tasksAround(slot, isUnfinished)} own`),
  };
  return jsonRows<MemberRow>(sql`
    select ${selectList(columns)}
    from ${membersWithUsers}
    where ${isActiveHere(slot)}`);
};

/** A whole board in one statement, which reads only the days around its date. */
export const selectBoardRows = prepared("selectBoardRows", (db, slot: Slots) =>
  db
    .select({
      members: memberRows(slot),
      flagged: storedTasksWithIds(sql`select id from ${flaggedTasks(slot)}`),
      formerMembers: formerMembers(slot),
      formerMembersWork: formerMembersWork(slot),
      toCheck: storedTasksWithIds(sql`select id from ${tasksToCheck(slot)}`),
      notes: storedTasksWithIds(noteIds(slot)),
      perhapsMissed: storedTasksWithIds(missIds(slot)),
      departures: departureRows(slot),
      recentlyLeft: recentlyLeft(slot),
      leftWithAway: storedTasksWithIds(leftWithAwayIds(slot)),
      problems: openProblemsSql(slot("companyId")).rows,
      openProblems: openProblemsSql(slot("companyId")).count,
      hasProblems: openProblemsSql(slot("companyId")).hasAny,
      routineProblems: routineProblemsSql(datesAhead(slot)),
      uncovered: storedTasksWithIds(uncoveredTaskIds(datesAhead(slot))),
    })
    .from(companies)
    .where(eq(companies.id, slot("companyId"))),
);
