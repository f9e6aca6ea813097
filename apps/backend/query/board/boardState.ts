import { companies } from "@shiftpoints/infra/schema";
import { eq, sql } from "drizzle-orm";

import { openProblemsSql } from "../../feature/problem/problemLists";
import type { Slot } from "../../infra/database/database";
import { preparedForArea } from "../../lib/area";
import { memberEmail, memberName } from "../../lib/identitySql";
import {
  routineProblemsSql,
  routineProblemsState,
  uncoveredOn,
} from "../../planning/routineProblems";
import { ownUnsettledTasks } from "./boardDepartures";
import { type BoardExtent, type BoardSql, datesAhead, withWorkers } from "./boardExtent";
import { sharedRows } from "./boardLists";
import { lastHeard, membersWithUsers } from "./boardPeople";
import { flaggedTasks, ofEachWorker, ownTasksAround, tasksToCheck } from "./boardTasks";

/** An open app is heard from every minute, and that alone must not make every board a new one. */
const HEARD_STEP = sql.raw("interval '5 minutes'");

/** Every change to a task raises some member's revision, so a whole company's tasks need no reading. */
const membersState = ({ area }: BoardSql) => sql<string>`(
  select sum(hashtextextended(concat_ws('|',
    memberships.id, revision, revised_at, active, role, ${memberName}, ${memberEmail},
    (select id from photos where photos.user_id = memberships.user_id),
    date_bin(${HEARD_STEP}, ${lastHeard}, 'epoch')), 0))::text
  from ${membersWithUsers}
  where ${area.isOfGroups ? area.hasMember : area.hasWorker})`;

/**
 * What some groups' board shows that their people's revisions do not cover. Other members'
 * revisions would, but they also rise with work that is none of these groups' business.
 */
function stateBeyondPeople(board: BoardSql) {
  const { slot, area } = board;
  const hasWorker = sql`${area.hasWorker} and not ${area.filter(area.hasMember)}`;
  const outside = { slot, area: { ...area, hasWorker } };
  const ofOutsiders = [
    ofEachWorker(outside, ownTasksAround(outside, sql`true`)),
    ofEachWorker(outside, ownUnsettledTasks(outside)),
    flaggedTasks(outside),
    tasksToCheck(outside),
  ].map((tasks) => sql`select id, updated_at, active from ${tasks}`);
  const uncovered = sql`select id, updated_at, null from ${uncoveredOn(datesAhead(board))}`;
  return sql<string>`md5(concat_ws('|',
    (select sum(hashtextextended(task::text, 0))
     from (${sql.join([...ofOutsiders, uncovered], sql` union all `)}) task),
    ${sharedRows(board)},
    ${routineProblemsSql(datesAhead(board))},
    (select count(*) from memberships
     where company_id = ${area.companyId} and role = 'manager' and active)))`;
}

/** Differs whenever anything stored that a board shows does. */
export const selectBoardState = preparedForArea(
  "selectBoardState",
  (db, slot: Slot<BoardExtent>, asked) => {
    const { statement, area } = withWorkers(db, asked);
    return statement
      .select({
        members: membersState({ slot, area }),
        beyondPeople: area.isOfGroups ? stateBeyondPeople({ slot, area }) : sql<string>`''`,
        routineProblems: routineProblemsState(area),
        problems: openProblemsSql(area).state,
        // Null in a company that has never had a group.
        groups: sql<string | null>`(
        select sum(hashtextextended(groups::text, 0))::text from groups where ${area.hasGroup})`,
      })
      .from(companies)
      .where(eq(companies.id, area.companyId));
  },
);
