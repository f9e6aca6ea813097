import {
  type CompanyId,
  type GroupId,
  LIMITS,
  type MembershipId,
  type UserId,
} from "@shiftpoints/contract";
import { phrase } from "@shiftpoints/i18n";
import type { TypeCounts } from "@shiftpoints/infra/schema";
import { type LocalDate, presentAt } from "@shiftpoints/rules";
import { sql } from "drizzle-orm";

import { onlyRow, prepared, type Queryable, type Slot } from "../infra/database/database";
import { invalidField } from "../lib/apiError";
import { rotaAround } from "../lib/rotaSql";
import { askedPlace, readTogether } from "../lib/together";
import { dayKey, type Ledger, type LedgerExtent, type LedgerTask } from "./ledger";
import { taskPacking } from "./packedTasks";
import { takenWorkOn } from "./takenWorkRepository";
import { filedUnderMember, STORED_TASK } from "./taskView";

/** `days` is JSON. */
type Bounds = { companyId: CompanyId; days: string };

function boundsOf(companyId: CompanyId, { taskIds, days = [] }: LedgerExtent): Bounds {
  const named = [...taskIds.map((taskId) => ({ taskId })), ...days];
  return { companyId, days: JSON.stringify(named, ["taskId", "assigneeId", "date"]) };
}

/**
 * A table `wanted` with one row for each member of the company whom an extent concerns, and that
 * member's own `dates`. `offset 0` keeps the planner to the indexes.
 */
const wantedDays = (slot: Slot<Bounds>) => sql`(
  select
    coalesce(assignee.id, task.member_id) as member_id,
    array_remove(array_agg(distinct coalesce(named.date, task.date)), null) as dates,
    array_agg(named."taskId") as task_ids
  from jsonb_to_recordset(${slot("days")}::jsonb) as named("taskId" uuid, "assigneeId" uuid, date date)
  left join lateral (
    select member_id, date from tasks
    where id = named."taskId" and company_id = ${slot("companyId")} offset 0) task on true
  left join lateral (
    select id from memberships
    where user_id = named."assigneeId" and company_id = ${slot("companyId")} offset 0) assignee on true
  group by 1) wanted`;

/** Of the task `t`. An unassigned one is on no day, so the extent must name it, or the task that left it. */
const isWanted = sql`
  t.date = any(wanted.dates) and (
    t.unassigned is null or t.id = any(wanted.task_ids) or t.handed_on_as = any(wanted.task_ids))`;

const ledgerTasks = taskPacking<LedgerTask>({
  ...STORED_TASK,
  membershipId: sql`t.member_id`,
  appliedActionIds: sql`t.applied_action_ids`,
});

const wantedMember = sql`
  lateral (select * from memberships where id = wanted.member_id offset 0) memberships`;

/** For a select from `wanted` and `wantedMember`. */
const memberWithDays = {
  member: {
    id: sql<MembershipId>`memberships.id`,
    userId: sql<UserId>`memberships.user_id`,
    active: sql<boolean>`memberships.active`,
    groupIds: sql<GroupId[]>`to_json(memberships.group_ids)`,
    revision: sql`memberships.revision`.mapWith(Number),
    typeTotals: sql<TypeCounts>`memberships.type_totals`,
    rota: rotaAround(sql`wanted.dates`),
    takenWork: takenWorkOn(sql`wanted.dates`),
  },
  dates: sql<LocalDate[]>`to_json(wanted.dates)`,
  tasks: ledgerTasks.field(filedUnderMember(isWanted)),
};

const selectMembersDays = prepared("selectMembersDays", (db, slot: Slot<Bounds>) =>
  db.select(memberWithDays).from(sql`${wantedDays(slot)}, ${wantedMember}`),
);

const selectDayOfTask = readTogether(
  "selectDaysOfTasks",
  { companyId: "uuid", taskId: "uuid" },
  (db, asked) =>
    db.select({ place: askedPlace, ...memberWithDays }).from(sql`
      ${asked}, lateral (
        select member_id, array[date] as dates, array[id] as task_ids from tasks
        where id = asked."taskId" and company_id = asked."companyId" offset 0) wanted,
      ${wantedMember}`),
);

/** Nearly every extent is one task, as a completion's is, and many of those come at once. */
async function readMembersDays(db: Queryable, companyId: CompanyId, extent: LedgerExtent) {
  const [taskId] = extent.taskIds;
  if (!taskId || extent.taskIds.length > 1 || extent.days?.length) {
    return selectMembersDays(db, boundsOf(companyId, extent));
  }
  const found = await selectDayOfTask(db, { companyId, taskId });
  return found ? [found] : [];
}

/** One statement, so each member's revision is that of the tasks. Other companies' are left out. */
export async function readLedger(
  db: Queryable,
  { companyId, zone }: { companyId: CompanyId; zone: string },
  extent: LedgerExtent,
  clock: () => number,
): Promise<Ledger> {
  const found = await readMembersDays(db, companyId, extent);

  const members: Ledger["members"] = new Map();
  const days: Ledger["days"] = new Set();
  const tasks: Ledger["tasks"] = new Map();
  for (const { member, dates, tasks: held } of found) {
    members.set(member.userId, member);
    for (const date of dates) days.add(dayKey({ assigneeId: member.userId, date }));
    for (const task of held) tasks.set(task.id, task);
  }
  // The clock is read last, so that stored times follow the order of the changes.
  return { members, days, tasks, present: presentAt(clock(), zone) };
}

const MOST_TASKS = LIMITS.tasksOnDaysOfRequest;

const countTasks = prepared("countLedgerTasks", (db, slot: Slot<Bounds>) =>
  db.select({ count: sql<number>`count(*)::int` }).from(sql`(
    select from ${wantedDays(slot)}, lateral (
      select from tasks t where member_id = wanted.member_id and ${isWanted} offset 0) task
    limit ${sql.raw(String(MOST_TASKS + 1))}) counted`),
);

/** Refuses an extent whose days hold too many tasks to be read at once. */
export async function checkLedgerSize(db: Queryable, companyId: CompanyId, extent: LedgerExtent) {
  const mostDays = extent.taskIds.length + (extent.days?.length ?? 0);
  if (mostDays * LIMITS.tasksPerMemberAndDay <= MOST_TASKS) return;

  const { count } = onlyRow(await countTasks(db, boundsOf(companyId, extent)));
  if (count > MOST_TASKS) {
    throw invalidField("body", phrase("refusal.tooManyTasksRead", { most: MOST_TASKS }));
  }
}
