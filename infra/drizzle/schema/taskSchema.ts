import type {
  Check,
  CompanyId,
  Flag,
  GroupId,
  MembershipId,
  ProblemId,
  RoutineId,
  Task,
  TaskId,
  TaskTypeId,
  UserId,
} from "@shiftpoints/contract";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  date,
  foreignKey,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { users } from "./accountSchema";
import { instant } from "./columns";
import { memberships, type TypeCounts, taskTypes } from "./companySchema";

/** A time in which one person could complete a task for one date, until a manager changed it. */
export type HeldChance = { assigneeId: UserId; date: string; from: string; until: string };

/** A condition on tasks. A query that has it can use the index `tasks_reopened`. */
export const isReopenedAfterItsDate = sql`due_through > date`;

/** A manager took the task out of every figure. Its row stays, so that it can be reopened. */
export type Excuse = {
  reason: string | null;
  at: string;
  /** Set if its assignee's going excused it. It is on Today until it is handed on or dismissed. */
  departure?: { hasLeft: boolean; isDismissed?: true };
};

type BonusTerms = NonNullable<Task["bonusTerms"]>;

/** The flag of a task's assignee. */
export type OwnFlag = Omit<Flag, "userId" | "handOver">;

/** How a task stood while one person had it. */
export type Tenure = {
  date: string;
  dueThrough: string;
  overnight: boolean;
  givenAt: string;
  /** She had it only as one of a list's people. */
  shared?: true;
};

/** Someone's word that she did a task before it left her. The API shows it as a did_it flag. */
export type Claim = Omit<OwnFlag, "reason"> & { userId: UserId; tenure: Tenure };

/**
 * Why a task is on nobody's day, and counts against nobody:
 * - anyone: it is on a shared list, for whoever gets to it;
 * - uncovered: nobody is available, and it is on the managers' Today;
 * - noRoom: the day of the person who should have it is full;
 * - spare: it is a missing person's copy of a list that the others still do;
 * - withdrawn: its routine no longer asks for it. It looks deleted, but can return.
 */
export type Unassigned = "anyone" | "uncovered" | "noRoom" | "spare" | "withdrawn";

/** When a routine last took a task from each person who has had it. */
export type HeldUntil = Partial<Record<UserId, string>>;

/** The checker's name is looked up when the task is read. */
export type StoredCheck = Omit<Check, "userName">;

// Conditions on tasks. Each has an index.
export const isUnchecked = sql`(needs_check and last_check is null)`;
export const isUncovered = sql`unassigned = 'uncovered'`;
export const isShared = sql`shared`;
export const isExcused = sql`excuse is not null`;
export const isFlagged = sql`(flag is not null or claims is not null)`;

/** The status is derived when read. No index names a value that an ordinary completion changes. */
export const tasks = pgTable(
  "tasks",
  {
    id: uuid("id").$type<TaskId>().primaryKey(),
    companyId: uuid("company_id").$type<CompanyId>().notNull(),
    /**
     * An unassigned task stays filed under a member: its last assignee, if it had one. Her revision
     * guards it as it does any task, so of two changes at once only one is saved. While a task is
     * for anyone, her lock guards it instead.
     */
    membershipId: uuid("member_id").$type<MembershipId>().notNull(),
    unassigned: text("unassigned").$type<Unassigned>(),
    /** It stays so once it is completed or withdrawn, and ends when it is given to someone. */
    shared: boolean("shared").notNull().default(false),
    /** The leads who wrote or changed it as a shared task. Null if there are none. */
    unpaidIds: jsonb("unpaid_ids").$type<UserId[]>(),
    assignerId: uuid("assigner_id")
      .$type<UserId>()
      .notNull()
      .references(() => users.id),
    typeId: uuid("type_id").$type<TaskTypeId>().notNull(),
    date: date("date").notNull(),
    dueThrough: date("due_through").notNull(),
    overnight: boolean("overnight").notNull().default(false),
    /** The deadline that it had in the company's former zone, where that one still holds. */
    keptDeadline: instant("kept_deadline"),
    durationMin: integer("duration_min").notNull(),
    points: integer("points").notNull(),
    givenAt: instant("given_at").notNull(),
    reopenedAt: instant("reopened_at"),
    completedAt: instant("completed_at"),
    receivedAt: instant("received_at"),
    updatedAt: instant("updated_at").notNull(),
    start: text("start").notNull(),
    title: text("title").notNull(),
    description: text("description").notNull(),
    note: text("note"),
    groupId: uuid("group_id").$type<GroupId>(),
    /** The routine that made it, which may have ended since. */
    routineId: uuid("routine_id").$type<RoutineId>(),
    /** The routine's item that it follows. Null once a manager has changed it singly. */
    routineItemId: uuid("routine_item_id"),
    /** Where each person does the routine's list: whose copy it is. Null means its assignee's. */
    listOwnerId: uuid("list_owner_id").$type<UserId>(),
    heldUntil: jsonb("held_until").$type<HeldUntil>(),
    /** Every tap that ever completed, flagged or unflagged this task. A reopening leaves them. */
    appliedActionIds: text("applied_action_ids").array().notNull().default([]),
    /** Null if it was never moved, reassigned or reopened, or since a completion was undone. */
    chances: jsonb("chances").$type<HeldChance[]>(),
    flag: jsonb("flag").$type<OwnFlag>(),
    /** Oldest first, one for each person. Null if there are none. */
    claims: jsonb("claims").$type<Claim[]>(),
    excuse: jsonb("excuse").$type<Excuse>(),
    /** On a miss that stayed behind: the task that went on, which may since have been deleted. */
    handedOnAs: uuid("handed_on_as").$type<TaskId>(),
    bonusTerms: jsonb("bonus_terms").$type<BonusTerms>(),
    /** Null if it has none. */
    steps: jsonb("steps").$type<NonNullable<Task["steps"]>>(),
    notBefore: boolean("not_before").notNull().default(false),
    needsCheck: boolean("needs_check").notNull().default(false),
    /** The answers to `steps` while it is completed. Null if there are none. */
    results: jsonb("results").$type<NonNullable<Task["results"]>>(),
    /** A Pass of its completion, or the Send back that reopened it. The next completion clears it. */
    check: jsonb("last_check").$type<StoredCheck>(),
    /** The problem that it was made from, and that its completion closes. */
    problemId: uuid("problem_id").$type<ProblemId>(),
  },
  (table) => [
    foreignKey({
      name: "assignee_of_same_company",
      columns: [table.companyId, table.membershipId],
      foreignColumns: [memberships.companyId, memberships.id],
    }),
    foreignKey({
      name: "type_of_same_company",
      columns: [table.companyId, table.typeId],
      foreignColumns: [taskTypes.companyId, taskTypes.id],
    }),
    // The last column spares a manager's days all the lists that are filed under her.
    index("tasks_by_day").on(table.membershipId, table.date, table.unassigned),
    index("tasks_reopened").on(table.membershipId, table.dueThrough).where(isReopenedAfterItsDate),
    index("tasks_with_kept_deadline")
      .on(table.membershipId, table.keptDeadline)
      .where(sql`kept_deadline is not null`),
    index("tasks_flagged").on(table.companyId).where(isFlagged),
    index("tasks_flagged_by_member").on(table.membershipId).where(isFlagged),
    index("tasks_excused").on(table.membershipId, table.date).where(isExcused),
    index("tasks_uncovered").on(table.companyId, table.date).where(isUncovered),
    index("tasks_shared").on(table.companyId, table.date).where(isShared),
    index("tasks_shared_reopened")
      .on(table.companyId, table.dueThrough)
      .where(sql`${isShared} and ${isReopenedAfterItsDate}`),
    index("tasks_unchecked").on(table.companyId, table.date).where(isUnchecked),
    index("tasks_unchecked_by_member").on(table.membershipId, table.date).where(isUnchecked),
    index("tasks_by_problem").on(table.problemId).where(sql`problem_id is not null`),
    index("tasks_by_group").on(table.groupId, table.membershipId).where(sql`group_id is not null`),
    index("tasks_unassigned_by_group")
      .on(table.groupId, table.date, table.unassigned)
      .where(sql`${isShared} or ${isUncovered}`),
    check("completed_by_someone", sql`num_nonnulls(completed_at, unassigned) <= 1`),
    check("completed_or_excused", sql`num_nonnulls(completed_at, excuse) <= 1`),
    index("tasks_by_routine").on(table.routineId, table.date).where(sql`routine_id is not null`),
    check("due_no_earlier_than_date", sql`due_through >= date`),
  ],
);

/** Each time that undone work left a member's day, so that it is not taken for new if it returns. */
export const takenWork = pgTable(
  "taken_work",
  {
    membershipId: uuid("member_id")
      .$type<MembershipId>()
      .notNull()
      .references(() => memberships.id),
    date: date("date").notNull(),
    taskId: uuid("task_id").notNull(),
    takenAt: instant("taken_at").notNull(),
    bonusTerms: jsonb("bonus_terms").$type<BonusTerms & { givenAt: string }>().notNull(),
  },
  (table) => [index("taken_work_by_day").on(table.membershipId, table.date)],
);

export const pointKind = pgEnum("point_kind", ["task", "bonus"]);

export const pointEntries = pgTable(
  "point_entries",
  {
    id: bigint("id", { mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    membershipId: uuid("member_id")
      .$type<MembershipId>()
      .notNull()
      .references(() => memberships.id),
    taskId: uuid("task_id")
      .$type<TaskId>()
      .unique("one_credit_per_task")
      .references(() => tasks.id),
    date: date("date").notNull(),
    amount: integer("amount").notNull(),
    kind: pointKind("kind").notNull(),
    earnedAt: instant("earned_at").notNull(),
    /** As its task has it. */
    shared: boolean("shared").notNull().default(false),
  },
  (table) => [
    uniqueIndex("one_bonus_per_day").on(table.membershipId, table.date).where(sql`kind = 'bonus'`),
    index("point_entries_by_time").on(table.membershipId, table.earnedAt),
    check("credit_has_its_task", sql`(kind = 'task') = (task_id is not null)`),
  ],
);

/** Each day that has tasks or points, counted again in every transaction that changes one of its tasks. */
export const dayTallies = pgTable(
  "day_tallies",
  {
    membershipId: uuid("member_id")
      .$type<MembershipId>()
      .notNull()
      .references(() => memberships.id),
    date: date("date").notNull(),
    tasks: integer("tasks").notNull(),
    completed: integer("completed").notNull(),
    taskPoints: integer("task_points").notNull(),
    bonusPoints: integer("bonus_points").notNull(),
    lastCompletedAt: instant("last_completed_at"),
    types: jsonb("types").$type<TypeCounts>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.membershipId, table.date] })],
);

/** When a day's tasks were last changed after their deadline. A past report says so by it. */
export const lateChanges = pgTable(
  "late_changes",
  {
    membershipId: uuid("member_id")
      .$type<MembershipId>()
      .notNull()
      .references(() => memberships.id),
    date: date("date").notNull(),
    changedAt: instant("changed_at").notNull(),
    /** Those tasks' group, or "none", since no part of a primary key can be null. */
    groupKey: text("group_key").notNull().default("none"),
  },
  (table) => [primaryKey({ columns: [table.membershipId, table.date, table.groupKey] })],
);
