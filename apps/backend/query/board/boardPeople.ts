import type { Board, BoardMember, Task } from "@shiftpoints/contract";
import {
  countInTime,
  countPlannedTonight,
  type Instant,
  isLate,
  isOnTrack,
  isOvernight,
  type LocalDate,
  mostTicksInAMinute,
  type Present,
  type Rota,
  rotaOn,
  runningNight,
  type TaskWithEnd,
  taskState,
  toInstant,
} from "@shiftpoints/rules";
import { type SQL, sql } from "drizzle-orm";

import { memberName, memberPhotoUrl } from "../../lib/identitySql";
import { byName } from "../../lib/nameKey";
import { rotaBetween } from "../../lib/rotaSql";
import { jsonRows, selectList } from "../../lib/sqlJson";
import { countedTasks, tasksOnDays, taskWithEnd, tickedAt } from "../../lib/taskSql";
import { type BoardExtent, type BoardSql, onBothDays } from "./boardExtent";
import { flaggedTasks, isUnfinished, latestToCheck, ownTasks, ownTasksAround } from "./boardTasks";

/** `offset 0` keeps the planner to one member at a time, and so to the indexes. */
export const membersWithUsers = sql`
  memberships, lateral (select * from users where id = memberships.user_id offset 0) users`;

export const lastHeard = sql`(select max(used_at) from tokens where tokens.user_id = memberships.user_id)`;

/** The outer member's days. A stored tally is of her whole day, so a narrowed board counts afresh. */
const ownTallies = (board: BoardSql) =>
  board.area.kind === "company"
    ? sql`(select date, tasks, completed from day_tallies where member_id = memberships.id) tallies`
    : sql`(
      select date, count(*) as tasks, count(completed_at) as completed
      from (${ownTasks(board, countedTasks)}) tasks group by date) tallies`;

/** Shared tasks too, which no tally counts. */
const ownTicks = (board: BoardSql) =>
  jsonRows(sql`
    select date, array_agg(${tickedAt}) as times
    from (${ownTasks(board, tasksOnDays)} and date ${onBothDays(board)}) tasks
    where completed_at is not null group by date`);

type Named = Pick<BoardMember, "userId" | "displayName">;
type Tally = { tasks: number; completed: number };

type WorkerRow = Named & {
  tallies: (Tally & { date: LocalDate })[];
  unfinished: TaskWithEnd[];
};

type MemberRow = WorkerRow &
  Pick<BoardMember, "email" | "photoUrl"> & {
    lastHeard: string | null;
    rota: Rota;
    ticks: { date: LocalDate; times: Instant[] }[];
  };

const workerColumns = (board: BoardSql): Record<keyof WorkerRow, SQL> => ({
  userId: sql`users.id`,
  displayName: sql`users.display_name`,
  tallies: jsonRows(sql`select * from ${ownTallies(board)} where date ${onBothDays(board)}`),
  unfinished: jsonRows(sql`select ${taskWithEnd} from ${ownTasksAround(board, isUnfinished)} own`),
});

export function memberRows(board: BoardSql) {
  const columns: Record<keyof MemberRow, SQL> = {
    ...workerColumns(board),
    email: sql`users.email`,
    photoUrl: memberPhotoUrl,
    lastHeard,
    ticks: ownTicks(board),
    rota: rotaBetween(board.slot("dayBefore"), board.slot("date")),
  };
  return jsonRows<MemberRow>(sql`
    select ${selectList(columns)} from ${membersWithUsers} where ${board.area.hasMember} and active`);
}

export function outsiderRows(board: BoardSql) {
  const { hasWorker, hasMember, filter } = board.area;
  return jsonRows<WorkerRow>(sql`
    select ${selectList(workerColumns(board))} from ${membersWithUsers}
    where ${hasWorker} and active and not ${filter(hasMember)}`);
}

export const formerMembers = (board: BoardSql) =>
  jsonRows<Named>(sql`
    select users.id as "userId", ${memberName} as "displayName"
    from ${membersWithUsers}
    where not active and memberships.id = any(array(
      select member_id from ${flaggedTasks(board)} union select member_id from ${latestToCheck(board)}))`);

export const formerMembersWork = (board: BoardSql) => sql<Tally>`(
  select json_build_object('tasks', coalesce(sum(tasks), 0), 'completed', coalesce(sum(completed), 0))
  from memberships, lateral (
    select tasks, completed from ${ownTallies(board)} where date = ${board.slot("date")}::date
    offset 0) tally
  where ${board.area.hasWorker} and not memberships.active)`;

/** How far a date's work is. `earlier` is what is unfinished of the dates before it. */
export function progressOf(
  work: Tally & { date: LocalDate; unfinished: TaskWithEnd[]; earlier: TaskWithEnd[] },
  present: Present,
) {
  const { date, tasks, completed, unfinished, earlier } = work;
  const counted = date <= present.today ? tasks - countPlannedTonight(unfinished, present) : 0;
  const isBehind = earlier.some((task) => isLate(task, present));
  const onTrack = !isBehind && isOnTrack({ completed, counted }, countInTime(unfinished, present));
  return { tasks, completed, counted, onTrack };
}

export const countLate = (tasks: TaskWithEnd[], present: Present) =>
  tasks.filter((task) => isLate(task, present)).length;

const tallyOn = (date: LocalDate, { tallies }: WorkerRow) =>
  tallies.find((tally) => tally.date === date) ?? { tasks: 0, completed: 0 };

export const shiftsOf = (row: MemberRow, { dayBefore, date }: BoardExtent) =>
  [dayBefore, date].map((day) => ({ date: day, ...rotaOn(day, row.rota) }));

export function toBoardMember(row: MemberRow, extent: BoardExtent, present: Present): BoardMember {
  const shifts = shiftsOf(row, extent);
  const lastNight = shifts[0]?.shift;
  const night =
    extent.isToday && lastNight && isOvernight(lastNight) && runningNight(shifts, present);
  const date = night ? night.date : extent.date;
  const { tasks, completed } = tallyOn(date, row);
  const ticks = row.ticks.find((day) => day.date === date)?.times ?? [];
  const earlier = extent.isToday ? row.unfinished.filter((task) => task.date < date) : [];
  const unfinished = row.unfinished.filter((task) => task.date === date);
  return {
    userId: row.userId,
    displayName: row.displayName,
    email: row.email,
    photoUrl: row.photoUrl,
    date,
    ...rotaOn(date, row.rota),
    ...progressOf({ date, tasks, completed, unfinished, earlier }, present),
    late: countLate(unfinished, present),
    openFromBefore: earlier.filter((task) => taskState(task, present) === "open").length,
    mostTicksInAMinute: mostTicksInAMinute(ticks),
    lastSeenAt: row.lastHeard && toInstant(Date.parse(row.lastHeard)),
  };
}

/** Of all who have had some of the area's work, those who have some on this board. */
export function toOutsiders(
  rows: WorkerRow[],
  listed: Task[],
  { date, isToday }: BoardExtent,
  present: Present,
): Board["outsiders"] {
  const namedIds = new Set(listed.map((task) => task.assigneeId));
  return rows
    .map((row) => {
      const { tasks, completed } = tallyOn(date, row);
      const late = countLate(
        row.unfinished.filter((task) => isToday || task.date === date),
        present,
      );
      return { userId: row.userId, displayName: row.displayName, tasks, completed, late };
    })
    .filter(({ userId, tasks, late }) => tasks + late > 0 || namedIds.has(userId))
    .sort(byName);
}
