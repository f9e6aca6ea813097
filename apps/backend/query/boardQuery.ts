import { hash } from "node:crypto";

import type { Board, BoardMember, CompanyId, Task } from "@shiftpoints/contract";
import {
  addDays,
  boardHoldsUntil,
  compareTasks,
  compareText,
  countInTime,
  countPlannedTonight,
  earliestOpenDate,
  instantAt,
  isLate,
  isOnTrack,
  isOvernight,
  type LocalDate,
  laterOf,
  latestCompletionFirst,
  mostTicksInAMinute,
  type Present,
  ROUTINE_DAYS_AHEAD,
  rotaOn,
  runningNight,
  taskState,
  toInstant,
} from "@shiftpoints/rules";
import { groupBy, uniqBy } from "es-toolkit/array";

import { toProblem } from "../feature/problem/problemView";
import { onlyRow, type Queryable } from "../infra/database/database";
import { MANAGER } from "../ledger/flagView";
import { toTask, toTasks } from "../ledger/taskView";
import { byName, markNamesakes } from "../lib/nameKey";
import type { Scope } from "../lib/scope";
import { Tagged, tagsIn } from "../lib/tagged";
import { routineDayKey } from "../planning/matchDay";
import { readLeftToOthers } from "./boardChecks";
import { toDepartures } from "./boardDepartures";
import { type BoardExtent, type MemberRow, selectBoardRows, selectBoardState } from "./boardRows";

/** Today's board looks ahead and behind. That of another date is about that date alone. */
function extentOf(companyId: CompanyId, date: LocalDate, present: Present) {
  const { today } = present;
  const isToday = date === today;
  const dayBefore = addDays(date, -1);
  return {
    companyId,
    date,
    dayBefore,
    isToday,
    missedOn: isToday ? dayBefore : date,
    aheadFrom: laterOf(date, today),
    nightsFrom: isToday ? earliestOpenDate(true, present) : laterOf(date, today),
    aheadTo: isToday ? addDays(date, ROUTINE_DAYS_AHEAD) : date,
  };
}

const shiftsOf = (row: MemberRow, { dayBefore, date }: BoardExtent) =>
  [dayBefore, date].map((day) => ({ date: day, ...rotaOn(day, row.rota) }));

function toBoardMember(row: MemberRow, extent: BoardExtent, present: Present): BoardMember {
  const shifts = shiftsOf(row, extent);
  const lastNight = shifts[0]?.shift;
  const night =
    extent.isToday && lastNight && isOvernight(lastNight) && runningNight(shifts, present);
  const date = night ? night.date : extent.date;
  const {
    tasks = 0,
    completed = 0,
    ticks = [],
  } = row.tallies.find((tally) => tally.date === date) ?? {};
  const earlier = extent.isToday ? row.unfinished.filter((task) => task.date < date) : [];
  const unfinished = row.unfinished.filter((task) => task.date === date);
  const counted = date <= present.today ? tasks - countPlannedTonight(unfinished, present) : 0;
  const isBehind = earlier.some((task) => isLate(task, present));
  return {
    userId: row.userId,
    displayName: row.displayName,
    email: row.email,
    photoUrl: row.photoUrl,
    date,
    ...rotaOn(date, row.rota),
    tasks,
    completed,
    counted,
    onTrack: !isBehind && isOnTrack({ completed, counted }, countInTime(unfinished, present)),
    late: unfinished.filter((task) => isLate(task, present)).length,
    openFromBefore: earlier.filter((task) => taskState(task, present) === "open").length,
    mostTicksInAMinute: mostTicksInAMinute(ticks),
    lastSeenAt: row.lastHeard && toInstant(Date.parse(row.lastHeard)),
  };
}

const newestFlagFirst = (a: Task, b: Task) =>
  compareText(b.flag?.at ?? "", a.flag?.at ?? "") || compareText(a.id, b.id);

async function buildBoard(db: Queryable, scope: Scope, extent: BoardExtent, present: Present) {
  const rows = onlyRow(await selectBoardRows(db, extent));
  const members = rows.members.map((row) => toBoardMember(row, extent, present)).sort(byName);
  const places = new Map(members.map(({ userId }, place) => [userId, place]));
  const placeOf = (task: Task) => places.get(task.assigneeId) ?? 0;
  const byDayAndPerson = (a: Task, b: Task) =>
    compareText(a.dueThrough, b.dueThrough) || placeOf(a) - placeOf(b) || compareTasks(a, b);

  const waiting = groupBy(
    toTasks(rows.uncovered, present, MANAGER)
      .sort(compareTasks)
      .map((task) => ({ ...task, assigneeId: null })),
    routineDayKey,
  );

  const toCheck = toTasks(rows.toCheck, present, MANAGER).sort(latestCompletionFirst).reverse();
  const board: Board = {
    date: extent.date,
    members: markNamesakes(members),
    problems: rows.problems.map((row) => toProblem(row, present, scope)),
    openProblems: rows.openProblems,
    hasProblems: rows.hasProblems,
    flagged: rows.flagged.map((task) => toTask(task, present, MANAGER)).sort(newestFlagFirst),
    formerMembers: rows.formerMembers,
    formerMembersWork: rows.formerMembersWork,
    toCheck,
    leftToOthers: await readLeftToOthers(db, scope, toCheck),
    notes: toTasks(rows.notes, present, MANAGER).sort(latestCompletionFirst),
    uncovered: rows.routineProblems
      .filter(({ kind }) => kind === "uncovered")
      .map((problem) => ({ ...problem, tasks: waiting[routineDayKey(problem)] ?? [] })),
    overfull: rows.routineProblems.filter(({ kind }) => kind === "overfull"),
    outgrown: uniqBy(
      rows.routineProblems.filter(({ kind }) => kind === "outgrown"),
      ({ routineId }) => routineId,
    ),
    departures: toDepartures(rows.departures, present),
    recentlyLeft: rows.recentlyLeft,
    leftWithAway: toTasks(rows.leftWithAway, present).sort(byDayAndPerson),
    missed: toTasks(rows.perhapsMissed, present)
      .filter(({ status }) => status === "missed")
      .sort(byDayAndPerson),
  };
  const holdsUntil = boardHoldsUntil(
    rows.members.flatMap((row) => row.unfinished),
    rows.members.flatMap((row) => shiftsOf(row, extent).flatMap(({ shifts }) => shifts)),
    present,
  );
  return { board, holdsUntil };
}

/**
 * The board's ETag is a digest of what is stored, and the moment until which time alone cannot
 * change the board. So a copy is known to be current without reading a task.
 */
export async function readBoard(
  db: Queryable,
  request: { scope: Scope; date: LocalDate; ifNoneMatch: string | undefined },
  present: Present,
): Promise<Tagged<Board>> {
  const { scope, date } = request;
  const dates = extentOf(scope.companyId, date, present);
  // Read before the board, so that a board is never older than its tag.
  const state = await selectBoardState(db, dates);
  const digest = hash("sha1", JSON.stringify([dates, scope, present.zone, state]), "base64url");
  const current = tagsIn(request.ifNoneMatch).find((tag) => {
    const [heldDigest, holdsUntil] = tag.split(".");
    return heldDigest === digest && present.now < Number(holdsUntil);
  });
  if (current) return new Tagged(current);

  const midnightOf = (day: LocalDate) => toInstant(instantAt(day, "00:00", present.zone));
  const extent = { ...dates, beginsAt: midnightOf(date), endsAt: midnightOf(addDays(date, 1)) };
  const { board, holdsUntil } = await buildBoard(db, scope, extent, present);
  return new Tagged(`${digest}.${holdsUntil}`, board);
}
