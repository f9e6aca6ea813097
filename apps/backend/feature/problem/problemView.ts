import type { Problem, TaskId, UserId } from "@shiftpoints/contract";
import { type LocalTime, type Present, type StateFacts, taskStatus } from "@shiftpoints/rules";
import { type SQL, sql } from "drizzle-orm";

import type { ActiveMember } from "../../lib/caller";
import { nameInCompany } from "../../lib/identitySql";
import { isoText, jsonRows, selectList } from "../../lib/sqlJson";
import { countedAndExcusedTasks } from "../../lib/taskSql";

type RepairRow = StateFacts & {
  id: TaskId;
  assigneeId: UserId;
  assigneeName: string;
  start: LocalTime;
  isExcused: boolean;
};

export type ProblemRow = Omit<Problem, "repair" | "repairTaskId" | "isInRepair"> & {
  repair: RepairRow | null;
  repairWasDeleted: boolean;
};

/** Of several, the one that says most: done, else still wanted and due last. No miss left behind. */
const repairOfProblem = sql`(
  select to_json(repair) from (
    select tasks.id, assignee.user_id as "assigneeId",
      ${nameInCompany("assignee.user_id", "tasks.company_id")} as "assigneeName",
      date, start, overnight, due_through as "dueThrough", excuse is not null as "isExcused",
      ${isoText("kept_deadline")} as "keptDeadline", ${isoText("completed_at")} as "completedAt"
    from ${countedAndExcusedTasks},
      lateral (select user_id from memberships where id = tasks.member_id offset 0) assignee
    where problem_id = problems.id and handed_on_as is null
    order by completed_at, excuse is not null, due_through desc, given_at desc, tasks.id
    limit 1) repair)`;

const COLUMNS: Record<keyof ProblemRow, SQL> = {
  id: sql`id`,
  kind: sql`kind`,
  text: sql`problems.text`,
  photoIds: sql`photo_ids`,
  readings: sql`readings`,
  reporterId: sql`reporter_id`,
  reporterName: nameInCompany("problems.reporter_id", "problems.company_id"),
  reportedAt: isoText("reported_at"),
  taskId: sql`task_id`,
  taskTitle: sql`task_title`,
  repair: repairOfProblem,
  repairWasDeleted: sql`repair_was_deleted`,
  closedAt: isoText("closed_at"),
  closedByName: nameInCompany("problems.closed_by", "problems.company_id"),
  closingNote: sql`closing_note`,
  wasRepaired: sql`closed_by_task is not null`,
};

/** The rows of `problems` that a select gives: the open ones first, and then the newest. */
export const problemRows = (chosen: SQL) =>
  jsonRows<ProblemRow>(sql`
    select ${selectList(COLUMNS)} from (${chosen}) problems
    order by closed_at is not null, reported_at desc, id desc`);

const statusOf = (repair: RepairRow, present: Present) =>
  repair.isExcused ? "excused" : taskStatus(repair, present);

type Reader = Pick<ActiveMember, "role"> & { userId?: UserId };

/** Of a repair that is not her own task, an employee learns only that it is under way. */
export function toProblem(row: ProblemRow, present: Present, reader: Reader): Problem {
  const { repair, repairWasDeleted, ...facts } = row;
  const whole = {
    ...facts,
    isInRepair: repair !== null && statusOf(repair, present) === "assigned",
  };
  // Whoever only repairs it reads the report, but not what a manager wrote to its reporter.
  const readsAll = reader.role === "manager" || row.reporterId === reader.userId;
  const problem = readsAll ? whole : { ...whole, taskId: null, closingNote: null };
  const maySeeRepair = reader.role === "manager" || repair?.assigneeId === reader.userId;
  if (!maySeeRepair) return { ...problem, repairTaskId: null };
  if (!repair) {
    const deleted = repairWasDeleted ? ({ status: "deleted" } as const) : undefined;
    return { ...problem, repairTaskId: null, repair: deleted };
  }

  const { id, assigneeId, assigneeName, date, start, overnight } = repair;
  const status = statusOf(repair, present);
  return {
    ...problem,
    repairTaskId: id,
    repair: { status, assigneeId, assigneeName, date, start, overnight },
  };
}
