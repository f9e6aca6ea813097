import type { CompanyId, GroupId, Problem, ProblemId, TaskId, UserId } from "@shiftpoints/contract";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { instant } from "./columns";

/** A condition on photos, which has an index. */
export const hasFilesToDelete = sql`(removed_at is not null and bytes > 0)`;

/** A photo of a task or a problem. Its row can come before its file, to hold the id for its taker. */
export const taskPhotos = pgTable(
  "task_photos",
  {
    id: uuid("id").primaryKey(),
    companyId: uuid("company_id").$type<CompanyId>().notNull(),
    takerId: uuid("taker_id").$type<UserId>().notNull(),
    /** What its files take. Set before they are written, and 0 again once they are deleted. */
    bytes: integer("bytes").notNull().default(0),
    createdAt: instant("created_at").notNull(),
    /** Null while the photo is still to come. */
    storedAt: instant("stored_at"),
    removedAt: instant("removed_at"),
  },
  (table) => [
    index("task_photos_by_company").on(table.companyId, table.createdAt),
    index("task_photos_by_taker").on(table.takerId, table.createdAt),
    index("task_photos_to_delete").on(table.companyId).where(hasFilesToDelete),
  ],
);

/** The sum of `task_photos.bytes`, for each company that has ever had a photo. */
export const taskPhotoTotals = pgTable("task_photo_totals", {
  companyId: uuid("company_id").$type<CompanyId>().primaryKey(),
  bytes: bigint("bytes", { mode: "number" }).notNull(),
});

/** What a photo was given for. Whoever may see that may see the photo. */
export const taskPhotoUses = pgTable(
  "task_photo_uses",
  {
    photoId: uuid("photo_id")
      .notNull()
      .references(() => taskPhotos.id, { onDelete: "cascade" }),
    subjectId: uuid("subject_id").$type<TaskId | ProblemId>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.photoId, table.subjectId] })],
);

/** A condition on problems, which has an index. */
export const isOpenProblem = sql`closed_at is null`;

/** A problem outlives the tasks that it names, so no foreign key ties it to one. */
export const problems = pgTable(
  "problems",
  {
    id: uuid("id").$type<ProblemId>().primaryKey(),
    companyId: uuid("company_id").$type<CompanyId>().notNull(),
    reporterId: uuid("reporter_id").$type<UserId>().notNull(),
    groupId: uuid("group_id").$type<GroupId>(),
    kind: text("kind").$type<Problem["kind"]>().notNull(),
    text: text("text").notNull(),
    photoIds: jsonb("photo_ids").$type<string[]>().notNull(),
    readings: jsonb("readings").$type<Problem["readings"]>().notNull(),
    taskId: uuid("task_id").$type<TaskId>(),
    taskTitle: text("task_title"),
    /** The taps on that task that told of it. */
    actionIds: text("action_ids").array().notNull().default([]),
    /** How many completions of that task had been undone when it arrived. */
    timesUndone: integer("times_undone").notNull().default(0),
    reportedAt: instant("reported_at").notNull(),
    updatedAt: instant("updated_at").notNull(),
    closedAt: instant("closed_at"),
    /** The manager who closed it, after which nothing opens it again. */
    closedBy: uuid("closed_by").$type<UserId>(),
    closingNote: text("closing_note"),
    /** The task whose completion closed it. Reopening that task opens it again. */
    closedByTask: uuid("closed_by_task").$type<TaskId>(),
    repairWasDeleted: boolean("repair_was_deleted").notNull().default(false),
  },
  (table) => [
    index("problems_by_company").on(table.companyId, table.reportedAt),
    index("problems_open").on(table.companyId, table.reportedAt).where(isOpenProblem),
    index("problems_by_group").on(table.groupId, table.reporterId, table.closedAt),
    index("problems_by_reporter").on(table.reporterId, table.reportedAt),
  ],
);

export type StoredProblem = typeof problems.$inferSelect;
