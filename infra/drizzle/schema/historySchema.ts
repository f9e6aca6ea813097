import type {
  CompanyId,
  EditableField,
  FlagReason,
  RoutineId,
  TaskEvent,
  TaskEventKind,
  TaskId,
  UserId,
} from "@shiftpoints/contract";
import { sql } from "drizzle-orm";
import { bigint, index, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "./columns";
import type { tasks } from "./taskSchema";

type Editable = typeof tasks.$inferSelect & { assigneeId: UserId };

export type StoredEdits = {
  [Field in EditableField]?: { from: Editable[Field]; to: Editable[Field] };
};

/** Facts and ids, never words or names. The contract's TaskEvent says which kind has which. */
export type EventDetails = {
  assigneeId?: UserId;
  date?: string;
  routineId?: RoutineId;
  edits?: StoredEdits;
  /** With a batch's edit or deletion: the task as it was, for Undo. */
  before?: Editable;
  /** With deleted: what the task asked, for the log, and for a problem that is still on its way. */
  deleted?: Pick<
    Editable,
    "title" | "steps" | "typeId" | "date" | "start" | "overnight" | "groupId"
  >;
  /** With restored and reopened: the task is unassigned once more. */
  waitsAgain?: boolean;
  handedOnTo?: { assigneeId: UserId; date: string };
  completedAt?: string;
  /** With completed: the time that she gave, if it could not be true and the arrival took its place. */
  claimedAt?: string;
  points?: number;
  reason?: FlagReason;
  flaggedAt?: string;
  departure?: "excused" | "returned" | "dismissed";
  was?: "completed" | "missed" | "excused";
  sentBack?: true;
  shared?: true;
  steps?: TaskEvent["steps"];
  results?: TaskEvent["results"];
};

/** A condition on events, which has an index: the task got another assignee or date. */
export const isMove = sql`details -> 'edits' ?| array['assigneeId', 'date']`;

/** Likewise: a Pass, or a reopening by Send back. The index goes by company, kind and `checkedDate`. */
export const isCheck = sql`(kind = 'passed' or details ? 'sentBack')`;
/** As text: the date that the checked work was for. */
export const checkedDate = sql`(details ->> 'date')`;

/**
 * Every change to a task, in the order of `id`. Rows are only added, and outlive a deleted task,
 * so no foreign key ties them to one.
 */
export const taskEvents = pgTable(
  "task_events",
  {
    taskId: uuid("task_id").$type<TaskId>().notNull(),
    id: bigint("id", { mode: "number" }).notNull().generatedAlwaysAsIdentity(),
    companyId: uuid("company_id").$type<CompanyId>().notNull(),
    /** A user. Null for a reopening from before there was a history. */
    actorId: uuid("actor_id").$type<UserId>(),
    at: instant("at").notNull(),
    kind: text("kind").$type<TaskEventKind>().notNull(),
    note: text("note"),
    details: jsonb("details").$type<EventDetails>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.taskId, table.id] }),
    index("task_events_flagged").on(table.companyId).where(sql`kind = 'flagged'`),
    index("task_events_moves").on(table.companyId, table.id).where(isMove),
    index("task_events_checks").on(table.companyId, table.kind, checkedDate).where(isCheck),
  ],
);
