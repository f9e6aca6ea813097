import { hash } from "node:crypto";

import type { Board, Task } from "@shiftpoints/contract";
import { companies } from "@shiftpoints/infra/schema";
import {
  boardHoldsUntil,
  compareTasks,
  compareText,
  type LocalDate,
  latestCompletionFirst,
  type Present,
} from "@shiftpoints/rules";
import { eq, sql } from "drizzle-orm";
import { groupBy, uniqBy } from "es-toolkit/array";

import { openProblemsSql } from "../../feature/problem/problemLists";
import { toProblem } from "../../feature/problem/problemView";
import { onlyRow, type Queryable, type Slot } from "../../infra/database/database";
import { MANAGER } from "../../ledger/flagView";
import { storedTasksWithIds, toTask, toTasks } from "../../ledger/taskView";
import { preparedForArea, type ScopedArea } from "../../lib/area";
import { byName, markNamesakes } from "../../lib/nameKey";
import { Tagged, tagsIn } from "../../lib/tagged";
import { routineDayKey } from "../../planning/matchDay";
import { routineProblemsSql, uncoveredTaskIds } from "../../planning/routineProblems";
import { hasGroupLines } from "../groupLines";
import { readLeftToOthers } from "./boardChecks";
import { departureRows, recentlyLeft, toDepartures } from "./boardDepartures";
import {
  type BoardExtent,
  datesAhead,
  extentOf,
  type Midnights,
  midnightsOf,
  withWorkers,
} from "./boardExtent";
import { readBoardGroups } from "./boardGroups";
import { sharedRows, toLists } from "./boardLists";
import {
  formerMembers,
  formerMembersWork,
  memberRows,
  outsiderRows,
  shiftsOf,
  toBoardMember,
  toOutsiders,
} from "./boardPeople";
import { selectBoardState } from "./boardState";
import { flaggedTasks, latestToCheck, leftWithAwayIds, missIds, noteIds } from "./boardTasks";

/** A whole board in one statement, which reads only the days around its date. */
const selectBoardRows = preparedForArea(
  "selectBoardRows",
  (db, slot: Slot<BoardExtent & Midnights>, asked) => {
    const { statement, area } = withWorkers(db, asked);
    const board = { slot, area };
    const problems = openProblemsSql(area);
    return statement
      .select({
        members: memberRows(board),
        outsiders: outsiderRows(board),
        flagged: storedTasksWithIds(sql`select id from ${flaggedTasks(board)}`),
        formerMembers: formerMembers(board),
        formerMembersWork: formerMembersWork(board),
        toCheck: storedTasksWithIds(sql`select id from ${latestToCheck(board)}`),
        notes: storedTasksWithIds(noteIds(board)),
        perhapsMissed: storedTasksWithIds(missIds(board)),
        departures: departureRows(board),
        recentlyLeft: recentlyLeft(board),
        leftWithAway: storedTasksWithIds(leftWithAwayIds(board)),
        problems: problems.rows,
        openProblems: problems.count,
        hasProblems: problems.hasAny,
        routineProblems: routineProblemsSql(datesAhead(board)),
        uncovered: storedTasksWithIds(uncoveredTaskIds(datesAhead(board))),
        shared: sharedRows(board),
      })
      .from(companies)
      .where(eq(companies.id, area.companyId));
  },
);

const newestFlagFirst = (a: Task, b: Task) =>
  compareText(b.flag?.at ?? "", a.flag?.at ?? "") || compareText(a.id, b.id);

async function buildBoard(db: Queryable, extent: BoardExtent, present: Present) {
  const { scope } = extent.area;
  const midnights = midnightsOf(extent.date, present.zone);
  const rows = onlyRow(await selectBoardRows(db, { ...extent, ...midnights }));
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
  const flagged = rows.flagged.map((task) => toTask(task, present, MANAGER)).sort(newestFlagFirst);
  const notes = toTasks(rows.notes, present, MANAGER).sort(latestCompletionFirst);
  const missed = toTasks(rows.perhapsMissed, present)
    .filter(({ status }) => status === "missed")
    .sort(byDayAndPerson);
  const listed = [...toCheck, ...flagged, ...notes, ...missed];

  const board: Board = {
    date: extent.date,
    members: markNamesakes(members),
    outsiders: toOutsiders(rows.outsiders, listed, extent, present),
    groups: [],
    lists: toLists(rows.shared, present),
    problems: rows.problems.map((row) => toProblem(row, present, scope)),
    openProblems: rows.openProblems,
    hasProblems: rows.hasProblems,
    flagged,
    formerMembers: rows.formerMembers,
    formerMembersWork: rows.formerMembersWork,
    toCheck,
    leftToOthers: await readLeftToOthers(db, scope, toCheck),
    notes,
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
    missed,
  };
  const openShared = rows.shared.filter((task) => !task.completedAt);
  const holdsUntil = boardHoldsUntil(
    [...rows.members, ...rows.outsiders].flatMap((row) => row.unfinished).concat(openShared),
    rows.members.flatMap((row) => shiftsOf(row, extent).flatMap(({ shifts }) => shifts)),
    present,
  );
  return { board, holdsUntil };
}

/**
 * The board's ETag is a digest of who asks for what and of what is stored, and the moment until which
 * time alone cannot change the board. So a copy is known to be current without building another.
 */
export async function readBoard(
  db: Queryable,
  request: { area: ScopedArea; date: LocalDate; ifNoneMatch: string | undefined },
  present: Present,
): Promise<Tagged<Board>> {
  const { area, date } = request;
  const extent = extentOf(area, date, present);
  // Read before the board, so that a board is never older than its tag.
  const state = onlyRow(await selectBoardState(db, extent));
  const digest = hash("sha1", JSON.stringify([extent, present.zone, state]), "base64url");
  const current = tagsIn(request.ifNoneMatch).find((tag) => {
    const [heldDigest, holdsUntil] = tag.split(".");
    return heldDigest === digest && present.now < Number(holdsUntil);
  });
  if (current) return new Tagged(current);

  const { board, holdsUntil } = await buildBoard(db, extent, present);
  if (state.groups && hasGroupLines(area)) {
    board.groups = await readBoardGroups(db, board, extent, present);
  }
  return new Tagged(`${digest}.${holdsUntil}`, board);
}
