import type { MembershipId } from "@shiftpoints/contract";
import {
  bigint,
  date,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { tokens } from "./accountSchema";
import { instant } from "./columns";
import { memberships } from "./companySchema";

export const devicePlatform = pgEnum("device_platform", ["ios", "android", "web"]);

/** A device belongs to the user of the token that registered it, and goes with that token. */
export const devices = pgTable(
  "devices",
  {
    installationId: text("installation_id").primaryKey(),
    tokenHash: text("token_hash")
      .notNull()
      .references(() => tokens.hash, { onDelete: "cascade" }),
    platform: devicePlatform("platform").notNull(),
    pushHandle: text("push_handle").notNull(),
    updatedAt: instant("updated_at").notNull(),
    /** Pushes up to this id had been collected when the user signed in here, and are not repeated. */
    pushesAfter: bigint("pushes_after", { mode: "number" }).notNull().default(0),
  },
  (table) => [index("devices_by_token").on(table.tokenHash)],
);

export const pushKind = pgEnum("push_kind", [
  "newTask",
  "completion",
  "weeklySummary",
  "reopened",
  "shiftChanged",
  "flagged",
  "credited",
  "problem",
  "problemClosed",
  "toCheck",
]);

/** What a push about shifts is to tell: the pattern that holds from a date, or some single days. */
export type RotaNews = { from: string; isAhead: boolean } | { dates: string[] };

/**
 * What happened, without words: a push is worded when it is collected. It is queued only while the
 * member's row is locked, so a member's ids rise in commit order.
 */
export const pushes = pgTable(
  "pushes",
  {
    membershipId: uuid("member_id")
      .$type<MembershipId>()
      .notNull()
      .references(() => memberships.id),
    id: bigint("id", { mode: "number" }).notNull().generatedAlwaysAsIdentity(),
    kind: pushKind("kind").notNull(),
    taskIds: uuid("task_ids").array().notNull().default([]),
    problemIds: uuid("problem_ids").array(),
    /** What the manager wrote on reopening. */
    reason: text("reason"),
    /** The Monday of the week that a summary is about. */
    week: date("week"),
    rotaNews: jsonb("rota_news").$type<RotaNews>(),
    createdAt: instant("created_at").notNull(),
    /** When a delivery may next be tried. Null once it succeeded. */
    deliverAt: instant("deliver_at"),
  },
  (table) => [primaryKey({ columns: [table.membershipId, table.id] })],
);
