import type {
  Company,
  CompanyId,
  GroupId,
  MembershipId,
  TaskTypeId,
  UserId,
} from "@shiftpoints/contract";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { users } from "./accountSchema";
import { instant } from "./columns";

export const companies = pgTable("companies", {
  id: uuid("id").$type<CompanyId>().primaryKey().defaultRandom(),
  name: text("name").notNull(),
  timeZone: text("time_zone").notNull(),
  earlierZones: jsonb("earlier_zones").$type<Company["earlierZones"]>().notNull().default([]),
  /** Null keeps the photos of tasks and problems for good. */
  keepPhotosDays: integer("keep_photos_days"),
  createdAt: instant("created_at").notNull(),
});

const company = () =>
  uuid("company_id")
    .$type<CompanyId>()
    .notNull()
    .references(() => companies.id);

/** A site, a department or a client. Its people and leads are listed in their memberships. */
export const groups = pgTable(
  "groups",
  {
    id: uuid("id").$type<GroupId>().primaryKey(),
    companyId: company(),
    name: text("name").notNull(),
    updatedAt: instant("updated_at").notNull(),
    /** Its row stays, so that its past work keeps its name. */
    deletedAt: instant("deleted_at"),
  },
  (table) => [index("groups_by_company").on(table.companyId)],
);

export const memberRole = pgEnum("member_role", ["employee", "manager"]);

/** How many tasks there are of each type, by the type's id. */
export type TypeCounts = Record<string, { tasks: number; completed: number }>;

export const memberships = pgTable(
  "memberships",
  {
    id: uuid("id").$type<MembershipId>().primaryKey().defaultRandom(),
    companyId: company(),
    userId: uuid("user_id")
      .$type<UserId>()
      .notNull()
      .references(() => users.id),
    role: memberRole("role").notNull(),
    active: boolean("active").notNull().default(true),
    /** These two change only while the company is locked. */
    groupIds: uuid("group_ids").array().$type<GroupId[]>().notNull().default([]),
    leadGroupIds: uuid("lead_group_ids").array().$type<GroupId[]>().notNull().default([]),
    /** When she was last put into a group. */
    enteredGroupAt: instant("entered_group_at"),
    /** The member ended it, not a manager. */
    hasLeft: boolean("has_left").notNull().default(false),
    /** When the member last went, if that was by her own act. It stays after her return. */
    leftAt: instant("left_at"),
    /** When the membership last ended, by whoever's act. */
    endedAt: instant("ended_at"),
    /** While the membership is ended: the user's name and address as they were when it ended. */
    formerName: text("former_name"),
    formerEmail: text("former_email"),
    /** The member was a manager before some change of role or access. */
    wasManager: boolean("was_manager").notNull().default(false),
    /** A manager of this company made the account. */
    addedByName: boolean("added_by_name").notNull().default(false),
    awaitsSignIn: boolean("awaits_sign_in").notNull().default(false),
    /** Who made this member's newest sign-in link, and when. */
    linkMadeBy: uuid("link_made_by").$type<UserId>(),
    linkMadeAt: instant("link_made_at"),
    joinedAt: instant("joined_at").notNull(),
    /** The newest invite when this member was last removed. Only a later one lets them back. */
    barredThroughInvite: integer("barred_through_invite").notNull().default(0),
    /** Raised by every change to this member's tasks or shifts, which also puts those changes in a row. */
    revision: bigint("revision", { mode: "number" }).notNull().default(0),
    /** When `revision` was last raised. */
    revisedAt: instant("revised_at"),
    /** The sum of `day_tallies.types` over all dates. */
    typeTotals: jsonb("type_totals").$type<TypeCounts>().notNull().default({}),
    /** The Monday of the last week whose summary was dealt with. */
    summarizedWeek: date("summarized_week"),
  },
  (table) => [
    unique("one_membership_per_company").on(table.userId, table.companyId),
    unique("memberships_by_company").on(table.companyId, table.id),
    uniqueIndex("one_active_membership").on(table.userId).where(sql`active`),
    index("memberships_by_group").using("gin", table.groupIds).with({ fastupdate: false }),
    index("memberships_by_led_group").using("gin", table.leadGroupIds).with({ fastupdate: false }),
    index("memberships_of_managers").on(table.companyId).where(sql`role = 'manager'`),
  ],
);

export const inviteCodes = pgTable(
  "invite_codes",
  {
    code: text("code").primaryKey(),
    serial: integer("serial").notNull().generatedAlwaysAsIdentity().unique(),
    companyId: company(),
    createdBy: uuid("created_by")
      .$type<UserId>()
      .notNull()
      .references(() => users.id),
    expiresAt: instant("expires_at").notNull(),
    uses: integer("uses").notNull().default(0),
    maxUses: integer("max_uses").notNull(),
    /** The group that it puts newcomers in. */
    groupId: uuid("group_id").$type<GroupId>(),
  },
  () => [check("uses_within_limit", sql`uses <= max_uses`)],
);

export const taskTypes = pgTable(
  "task_types",
  {
    id: uuid("id").$type<TaskTypeId>().primaryKey().defaultRandom(),
    serial: integer("serial").notNull().generatedAlwaysAsIdentity(),
    companyId: company(),
    name: text("name").notNull(),
    color: text("color").notNull(),
    retired: boolean("retired").notNull().default(false),
  },
  (table) => [unique("task_types_by_company").on(table.companyId, table.id)],
);
