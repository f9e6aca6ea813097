import type { CompanyId, MembershipId, TaskId, UserId } from "@shiftpoints/contract";
import type { Translate } from "@shiftpoints/i18n";
import { isMove, memberships, taskEvents, users } from "@shiftpoints/infra/schema";
import {
  addDays,
  compareTasks,
  compareText,
  type DateRange,
  earlierOf,
  type LocalDate,
  type Present,
} from "@shiftpoints/rules";
import { and, asc, eq, max, sql } from "drizzle-orm";

import { readCompany } from "../../feature/company/companyRepository";
import {
  type Database,
  onlyRow,
  prepared,
  type Queryable,
  type Slot,
} from "../../infra/database/database";
import { lockAllMembers } from "../../ledger/memberRepository";
import { type StoredTask, storedTasks } from "../../ledger/taskView";
import { memberEmail, memberName } from "../../lib/identitySql";
import { markedName, markNamesakes } from "../../lib/nameKey";
import { inSlice } from "../../lib/slices";
import { countedAndExcusedTasks } from "../../lib/taskSql";
import { taskRow } from "./taskRow";

// Work goes on between pages, so a task can move from one page to another. Each task therefore
// belongs to the page that it was on when the export began, which its history tells.

/** A page is one member's month: short enough for completions to go on between pages. */
const DAYS_A_PAGE = 31;

const memberFields = { userId: users.id, email: memberEmail, displayName: memberName };

type Holder = { userId: UserId; email: string | null; displayName: string };

/** What an import will know her by. */
function assigneeCell(member: Holder, namesakes: Holder[]) {
  const sharesName = namesakes.some(({ userId }) => userId === member.userId);
  return member.email ?? (sharesName ? markedName(member) : member.displayName);
}

/** Each member's first and last date with a task, and the latest move, as of one moment. */
export async function readBeginning(tx: Queryable, companyId: CompanyId, range: DateRange) {
  // Waits for saves under way, so that every later move has a higher id.
  await lockAllMembers(tx, companyId);
  const edge = (pick: "min" | "max") => sql<LocalDate | null>`(
    select ${sql.raw(pick)}(date)::text from ${countedAndExcusedTasks}
    where member_id = memberships.id and date between ${range.from} and ${range.to})`;
  const members = await tx
    .select({ ...memberFields, id: memberships.id, first: edge("min"), last: edge("max") })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.companyId, companyId))
    .orderBy(asc(memberName), asc(users.id));
  const moves = await tx
    .select({ lastId: max(taskEvents.id) })
    .from(taskEvents)
    .where(and(eq(taskEvents.companyId, companyId), isMove));
  return { members, lastMoveId: onlyRow(moves).lastId ?? 0 };
}

type Page = DateRange & { companyId: CompanyId; id: MembershipId; lastMoveId: number };

/** What a field was before the first of a task's moves that changed it. */
const valueBefore = (field: "assigneeId" | "date") =>
  sql.raw(`(array_remove(array_agg(details #>> '{edits,${field},from}' order by id), null))[1]`);

const selectPage = prepared("selectTaskPage", (db, slot: Slot<Page>) => {
  const onPage = sql`between ${slot("from")}::date and ${slot("to")}::date`;
  const moved = db.$with("moved", {}).as(sql`
    select task_id, ${valueBefore("assigneeId")}::uuid as user_id, ${valueBefore("date")}::date as date
    from task_events
    where company_id = ${slot("companyId")} and id > ${slot("lastMoveId")} and ${isMove}
    group by task_id`);
  return db
    .with(moved)
    .select({
      unmoved: storedTasks(sql`t.date ${onPage} and t.id not in (select task_id from moved)`),
      movedIds: sql<TaskId[]>`to_json(array(
        select task_id
        from moved, lateral (select member_id, date from ${countedAndExcusedTasks} where id = task_id offset 0) task
        where coalesce(moved.date, task.date) ${onPage}
          and coalesce(moved.user_id = memberships.user_id, task.member_id = memberships.id)))`,
    })
    .from(memberships)
    .where(eq(memberships.id, slot("id")));
});

/** Those of the tasks that are still in the range, with whoever has them now. */
const readMoved = (db: Queryable, companyId: CompanyId, ids: TaskId[], { from, to }: DateRange) =>
  db
    .select({
      ...memberFields,
      tasks: storedTasks(
        sql`t.id = any(${sql.param(ids)}::uuid[]) and t.date between ${from} and ${to}`,
      ),
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(sql`memberships.company_id = ${companyId} and memberships.id in (
      select member_id from ${countedAndExcusedTasks} where id = any(${sql.param(ids)}::uuid[]))`);

const byDateAndStart = (a: StoredTask, b: StoredTask) =>
  compareText(a.date, b.date) || compareTasks(a, b);

/** Every task of the company in a range, once, member by member and then by date, a few at a time. */
export async function* taskPages(
  { db, transaction }: Database,
  companyId: CompanyId,
  range: DateRange,
  present: Present,
  t: Translate,
) {
  const company = await readCompany(db, companyId);
  const { members, lastMoveId } = await inSlice(() =>
    transaction((tx) => readBeginning(tx, companyId, range)),
  );
  const namesakes = markNamesakes(members).filter(({ sharesName }) => sharesName);

  function rowsOf(holder: Holder, tasks: StoredTask[]) {
    const member = { assignee: assigneeCell(holder, namesakes), name: holder.displayName };
    return tasks.sort(byDateAndStart).map((task) => taskRow(task, member, present, company, t));
  }

  for (const { id, first, last, ...member } of members) {
    if (!first || !last) continue;
    for (let from = first; from <= last; from = addDays(from, DAYS_A_PAGE)) {
      const to = earlierOf(addDays(from, DAYS_A_PAGE - 1), last);
      const page = onlyRow(
        await inSlice(() => selectPage(db, { companyId, id, from, to, lastMoveId })),
      );
      yield rowsOf(member, page.unmoved);

      if (page.movedIds.length === 0) continue;
      const holders = await readMoved(db, companyId, page.movedIds, range);
      yield holders.flatMap((holder) => rowsOf(holder, holder.tasks));
    }
  }
}
