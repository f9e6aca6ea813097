import type {
  CompanyId,
  GroupId,
  MembershipId,
  Routine,
  RoutineId,
  UserId,
} from "@shiftpoints/contract";
import { sql } from "drizzle-orm";
import { date, index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { users } from "./accountSchema";
import { instant } from "./columns";
import { companies, memberships } from "./companySchema";

/** What a routine makes, when and for whom. */
export type RoutineTerms = Pick<
  Routine,
  "assigneeIds" | "mode" | "repeat" | "from" | "until" | "overnight" | "paused" | "items"
> & {
  /** Who was handed the work of its group's last person. He has it while the group is empty. */
  standInId?: UserId;
};

/** A routine's terms from one date until the next version's. */
export type RoutineVersion = {
  holdsFrom: string;
  /** The save since which it owes its tasks. It makes none that should have ended by then. */
  savedAt: string;
  /** The same for items that were added later, by id. */
  itemsAddedAt?: Record<string, string>;
  /** The day on which a manager paused it. */
  pausedOn?: string;
  terms: RoutineTerms;
};

/** One date's list, which a manager gave to this member. The rules' `Cover` explains the fields. */
export type RoutineCover = {
  date: string;
  userId: UserId;
  forUserId?: UserId | null;
  yieldsTo?: UserId[];
  /** A manager chose him for this date although his shift had ended. */
  isCalledIn?: true;
};

/** For each of a routine's items, the leads who wrote or changed it, and for which dates. */
export type ItemWriters = Record<string, { userId: UserId; from: string }[]>;

/** A condition on routines, which has an index. */
export const isUnaligned = sql`unaligned_dates <> '[]'`;

/** A company's routines, their problems and their tasks change only while its row is locked. */
export const routines = pgTable(
  "routines",
  {
    id: uuid("id").$type<RoutineId>().primaryKey(),
    companyId: uuid("company_id")
      .$type<CompanyId>()
      .notNull()
      .references(() => companies.id),
    name: text("name").notNull(),
    groupId: uuid("group_id").$type<GroupId>(),
    /** Oldest first, and never empty. */
    versions: jsonb("versions").$type<[RoutineVersion, ...RoutineVersion[]]>().notNull(),
    covers: jsonb("covers").$type<RoutineCover[]>().notNull(),
    /** The manager who last saved it, in whose name its tasks are assigned. */
    savedBy: uuid("saved_by")
      .$type<UserId>()
      .notNull()
      .references(() => users.id),
    itemWriters: jsonb("item_writers").$type<ItemWriters>().notNull().default({}),
    updatedAt: instant("updated_at").notNull(),
    /** The last date whose tasks have been made. */
    madeThrough: date("made_through").notNull(),
    /** When the next date's tasks are due to be made. */
    extendAt: instant("extend_at").notNull(),
    /** The dates whose tasks have yet to follow a change that was too large for one transaction. */
    unalignedDates: jsonb("unaligned_dates").$type<string[]>().notNull().default([]),
  },
  (table) => [
    index("routines_by_company").on(table.companyId),
    index("routines_by_group").on(table.groupId).where(sql`group_id is not null`),
    index("routines_by_extension").on(table.extendAt),
    index("routines_unaligned").on(table.companyId).where(isUnaligned),
  ],
);

/**
 * A routine's task that a manager edited, moved, excused or deleted singly, as it was before. The
 * routine never makes it again. Such a task can outlive its routine, so there is no foreign key.
 */
export const routineExceptions = pgTable(
  "routine_exceptions",
  {
    routineId: uuid("routine_id").$type<RoutineId>().notNull(),
    date: date("date").notNull(),
    routineItemId: uuid("item_id").notNull(),
    assigneeId: uuid("assignee_id").$type<UserId>().notNull(),
  },
  (table) => [index("routine_exceptions_by_date").on(table.routineId, table.date)],
);

/**
 * The dates for which a routine could not make its tasks. Only release 1.1.0 stored uncovered ones,
 * which are now known by their unassigned tasks.
 */
export const routineProblems = pgTable(
  "routine_problems",
  {
    routineId: uuid("routine_id")
      .$type<RoutineId>()
      .notNull()
      .references(() => routines.id, { onDelete: "cascade" }),
    date: date("date").notNull(),
    kind: text("kind", { enum: ["uncovered", "overfull", "outgrown"] }).notNull(),
    /** With overfull: whose day had no room. */
    userId: uuid("user_id").$type<UserId>(),
  },
  (table) => [index("routine_problems_by_date").on(table.routineId, table.date)],
);

/**
 * Each time in which a member was available and on a shared list of one date. An ended one stays,
 * for work that is still on her phone. A list's tasks can outlive their routine, and so can these.
 */
export const listPlaces = pgTable(
  "list_places",
  {
    membershipId: uuid("member_id")
      .$type<MembershipId>()
      .notNull()
      .references(() => memberships.id),
    routineId: uuid("routine_id").$type<RoutineId>().notNull(),
    date: date("date").notNull(),
    since: instant("since").notNull(),
    until: instant("until"),
  },
  (table) => [
    index("list_places_by_day").on(table.membershipId, table.date),
    index("list_places_by_routine").on(table.routineId, table.date),
  ],
);
