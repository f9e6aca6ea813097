import type { GroupId, Problem, TaskId, UserId } from "@shiftpoints/contract";
import {
  type LocalTime,
  overseesAnyOf,
  type Present,
  readsWork,
  type StateFacts,
  taskStatus,
} from "@shiftpoints/rules";
import { type SQL, sql } from "drizzle-orm";

import { groupsOfProblem } from "../../lib/area";
import { nameInCompany } from "../../lib/identitySql";
import type { Scope } from "../../lib/scope";
import { isoText, jsonRows, selectList } from "../../lib/sqlJson";
import { countedAndExcusedTasks } from "../../lib/taskSql";

type RepairRow = StateFacts & {
  id: TaskId;
  assigneeId: UserId;
  assigneeName: string;
  assigneeGroupIds: GroupId[];
  groupId: GroupId | null;
  start: LocalTime;
  isExcused: boolean;
};

export type ProblemRow = Omit<Problem, "repair" | "repairTaskId" | "isInRepair"> & {
  /** The groups whose leads oversee it. */
  groupIds: GroupId[];
  repair: RepairRow | null;
  repairWasDeleted: boolean;
};

/** Of several, the one that says most: done, else still wanted and due last. No miss left behind. */
const repairOfProblem = sql`(
  select to_json(repair) from (
    select tasks.id, assignee.user_id as "assigneeId",
      assignee.group_ids as "assigneeGroupIds", tasks.group_id as "groupId",
      ${nameInCompany("assignee.user_id", "tasks.company_id")} as "assigneeName",
      date, start, overnight, due_through as "dueThrough", excuse is not null as "isExcused",
      ${isoText("kept_deadline")} as "keptDeadline", ${isoText("completed_at")} as "completedAt"
    from ${countedAndExcusedTasks},
      lateral (select user_id, group_ids from memberships where id = tasks.member_id offset 0) assignee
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
  groupId: sql`group_id`,
  groupIds: groupsOfProblem,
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

/** Of a repair that is not her own task, an employee learns only that it is under way. */
export function toProblem(row: ProblemRow, present: Present, reader: Scope): Problem {
  const { repair, repairWasDeleted, groupIds, ...facts } = row;
  const whole = {
    ...facts,
    isInRepair: repair !== null && statusOf(repair, present) === "assigned",
  };
  const oversees = overseesAnyOf(reader, groupIds);
  // Whoever only repairs it reads the report, but not what a manager wrote to its reporter.
  const readsAll = oversees || row.reporterId === reader.userId;
  const problem = readsAll ? whole : { ...whole, taskId: null, closingNote: null };
  const isRepairer = repair?.assigneeId === reader.userId;
  if (!oversees && !isRepairer) return { ...problem, repairTaskId: null };
  if (!repair) {
    const deleted = repairWasDeleted ? ({ status: "deleted" } as const) : undefined;
    return { ...problem, repairTaskId: null, repair: deleted };
  }

  const { id, groupId, assigneeId, assigneeName, date, start, overnight } = repair;
  const status = statusOf(repair, present);
  // A lead learns how another group's repair of her problem stands, but cannot open that task.
  const person = { userId: assigneeId, groupIds: repair.assigneeGroupIds };
  const mayOpen = isRepairer || readsWork(reader, { groupId, person });
  return {
    ...problem,
    repairTaskId: mayOpen ? id : null,
    repair: { status, assigneeId, assigneeName, date, start, overnight },
  };
}
