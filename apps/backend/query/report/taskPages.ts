import type { CompanyId, GroupId, MembershipId, TaskId, UserId } from "@shiftpoints/contract";
import type { Translate } from "@shiftpoints/i18n";
import { companies, isMove, memberships, taskEvents, users } from "@shiftpoints/infra/schema";
import {
  compareTasks,
  compareText,
  type DateRange,
  type LocalDate,
  overseesPerson,
  type Present,
} from "@shiftpoints/rules";
import { and, asc, eq, max, type SQL, sql } from "drizzle-orm";
import { chunk } from "es-toolkit/array";

import { readCompany } from "../../feature/company/companyRepository";
import {
  type Database,
  onlyRow,
  prepared,
  type Queryable,
  type Slot,
} from "../../infra/database/database";
import { lockAllMembers } from "../../ledger/memberRepository";
import { type StoredTask, storedTasks, storedTasksWithIds } from "../../ledger/taskView";
import { areaSql, countsWork, type ScopedArea } from "../../lib/area";
import { memberEmail, memberName } from "../../lib/identitySql";
import { markedName, markNamesakes } from "../../lib/nameKey";
import { dateSlices, inSlice } from "../../lib/slices";
import { countedAndExcusedTasks, sharedTasks } from "../../lib/taskSql";
import type { GroupNames } from "./groupNames";
import { datesOfLists } from "./reportOutline";
import { taskRow } from "./taskRow";

// Work goes on between pages, so a task can move from one page to another. Each task therefore
// belongs to the page that it was on when the export began, which its history tells.

/** A page is one member's month: short enough for completions to go on between pages. */
const DAYS_A_PAGE = 31;

const DAYS_OF_LISTS_A_SEARCH = 7;
const SHARED_TASKS_A_PAGE = 500;

const memberFields = {
  userId: users.id,
  email: memberEmail,
  displayName: memberName,
  groupIds: memberships.groupIds,
};

type Holder = { userId: UserId; email: string | null; displayName: string; groupIds: GroupId[] };

/** The id of the company's latest move. It waits for saves under way, so every later move has a higher one. */
export async function readLastMoveId(tx: Queryable, companyId: CompanyId) {
  await lockAllMembers(tx, companyId);
  const moves = await tx
    .select({ lastId: max(taskEvents.id) })
    .from(taskEvents)
    .where(and(eq(taskEvents.companyId, companyId), isMove));
  return onlyRow(moves).lastId ?? 0;
}

/** Each worker's first and last date with a task, and the latest move, as of one moment. */
async function readBeginning(tx: Queryable, area: ScopedArea, range: DateRange) {
  const lastMoveId = await readLastMoveId(tx, area.companyId);
  const edge = (pick: "min" | "max") => sql<LocalDate | null>`(
    select ${sql.raw(pick)}(date)::text from ${countedAndExcusedTasks}
    where member_id = memberships.id and date between ${range.from} and ${range.to})`;
  const members = await tx
    .select({ ...memberFields, id: memberships.id, first: edge("min"), last: edge("max") })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(areaSql(area).hasWorker)
    .orderBy(asc(memberName), asc(users.id));
  return { members, lastMoveId };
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

/** The area's shared tasks that nobody has completed, by date. */
async function* undoneSharedTasks(db: Queryable, area: ScopedArea, range: DateRange) {
  const conditions = areaSql(area);
  const read = <Value>(value: SQL<Value>) =>
    inSlice(async () => {
      const found = await db
        .select({ value })
        .from(companies)
        .where(eq(companies.id, area.companyId));
      return onlyRow(found).value;
    });
  const undone = sql`select id from ${sharedTasks} where completed_at is null`;

  const listDates = await read(datesOfLists(conditions, range.from, range.to));
  for (const { from, to } of listDates ? dateSlices(listDates, DAYS_OF_LISTS_A_SEARCH) : []) {
    const ids = await read(sql<TaskId[]>`to_json(array(
      ${undone} and ${conditions.hasUnassignedTask} and date between ${from} and ${to} order by date))`);
    for (const some of chunk(ids, SHARED_TASKS_A_PAGE)) {
      yield await read(storedTasksWithIds(sql`${undone} and id = any(${sql.param(some)}::uuid[])`));
    }
  }
}

/**
 * Every task of the area in a range, once, a few at a time: first the shared ones that are on
 * nobody's day, and then member by member and by date.
 */
export async function* taskPages(
  { db, transaction }: Database,
  { area, groups, ...range }: DateRange & { area: ScopedArea; groups: GroupNames },
  present: Present,
  t: Translate,
) {
  const { companyId } = area;
  const company = await readCompany(db, companyId);
  // A shared task may be completed after it was listed, and then be on a member's page too.
  const listedIds = new Set<TaskId>();

  const rowsOf = (tasks: StoredTask[], person?: Holder & { assignee: string; name: string }) =>
    tasks
      .filter(({ id, groupId }) => countsWork(area, { groupId, person }) && !listedIds.has(id))
      .sort(byDateAndStart)
      .map((task) => {
        const row = taskRow(task, person ?? null, present, company, t);
        return groups.byId.size > 0 ? [...row, groups.byId.get(task.groupId) ?? null] : row;
      });

  for await (const tasks of undoneSharedTasks(db, area, range)) {
    yield rowsOf(tasks);
    for (const { id } of tasks) listedIds.add(id);
  }

  const { members, lastMoveId } = await inSlice(() =>
    transaction((tx) => readBeginning(tx, area, range)),
  );
  const namesakes = markNamesakes(members).filter(({ sharesName }) => sharesName);

  /** `assignee` is what an import will know her by. A lead is given only her own people's addresses. */
  function named(holder: Holder) {
    const email = overseesPerson(area.scope, holder) ? holder.email : null;
    const sharesName = namesakes.some(({ userId }) => userId === holder.userId);
    const byName = sharesName ? markedName({ ...holder, email }) : holder.displayName;
    return { ...holder, assignee: email ?? byName, name: holder.displayName };
  }

  for (const { id, first, last, ...member } of members) {
    if (!first || !last) continue;
    for (const dates of dateSlices({ from: first, to: last }, DAYS_A_PAGE)) {
      const page = onlyRow(
        await inSlice(() => selectPage(db, { companyId, id, ...dates, lastMoveId })),
      );
      yield rowsOf(page.unmoved, named(member));

      if (page.movedIds.length === 0) continue;
      const holders = await readMoved(db, companyId, page.movedIds, range);
      yield holders.flatMap((holder) => rowsOf(holder.tasks, named(holder)));
    }
  }
}
