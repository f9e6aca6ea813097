import { type CompanyId, INVISIBLE_MARKS, type Language, type UserId } from "@shiftpoints/contract";
import { sql } from "drizzle-orm";
import { bigint, index, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { bytes, instant } from "./columns";

export type StoredPrefs = {
  morning: boolean;
  midShift: boolean;
  endShift: boolean;
  completion: boolean;
  newTask: boolean;
  weeklySummary: boolean;
  morningTime: string;
};

export type LinkKind = "reset" | "signIn";

/** That a manager made a link for a user, and on which of their company's dates. */
type LinkNotice = { companyId: CompanyId; makerId: UserId; date: string; kind: LinkKind };

/** A user's address without the invisible marks that release 1.0.0 stored. It has an index. */
export const storedPlainEmail = sql.raw(`regexp_replace(email, '${INVISIBLE_MARKS}', '', 'g')`);

export const users = pgTable(
  "users",
  {
    id: uuid("id").$type<UserId>().primaryKey().defaultRandom(),
    /** Someone who was added by name has neither of these two, until she sets them. */
    email: text("email").unique(),
    passwordHash: text("password_hash"),
    /** Empty once the account is deleted. */
    displayName: text("display_name").notNull(),
    language: text("language").$type<Language>().notNull().default("en"),
    prefs: jsonb("prefs").$type<StoredPrefs>().notNull(),
    createdAt: instant("created_at").notNull(),
    /** The installations on which this user last signed in, newest first. */
    knownInstallations: text("known_installations").array().notNull().default([]),
    /** The newest push that any of this user's phones has collected. */
    lastCollectedPush: bigint("last_collected_push", { mode: "number" }).notNull().default(0),
    /** What a sign-in tells this user. It holds each manager's latest link, oldest first. */
    linkNotices: jsonb("link_notices").$type<LinkNotice[]>().notNull().default([]),
    /** A deleted account's row stays, emptied, since a company's figures refer to it. */
    deletedAt: instant("deleted_at"),
  },
  () => [index("users_by_plain_email").on(storedPlainEmail)],
);

const owner = () =>
  uuid("user_id")
    .$type<UserId>()
    .notNull()
    .references(() => users.id);

export const tokens = pgTable(
  "tokens",
  { hash: text("hash").primaryKey(), userId: owner(), usedAt: instant("used_at").notNull() },
  (table) => [index("tokens_by_user").on(table.userId)],
);

export const passwordResets = pgTable("password_resets", {
  hash: text("hash").primaryKey(),
  userId: owner(),
  expiresAt: instant("expires_at").notNull(),
});

/** A user has one at most. Unlike a reset link, it outlasts a change of password or address. */
export const signInLinks = pgTable("sign_in_links", {
  hash: text("hash").primaryKey(),
  userId: owner().unique(),
  expiresAt: instant("expires_at").notNull(),
});

/** The recent tries that count towards one rate limit, in epoch milliseconds. */
export const attempts = pgTable("attempts", {
  key: text("key").primaryKey(),
  times: bigint("times", { mode: "number" }).array().notNull(),
  expiresAt: instant("expires_at").notNull(),
});

export const photos = pgTable("photos", {
  /** New with each upload. */
  id: uuid("id").primaryKey(),
  userId: owner().unique(),
  jpeg: bytes("jpeg").notNull(),
});

export const userBadges = pgTable(
  "user_badges",
  {
    userId: owner(),
    badgeId: text("badge_id").notNull(),
    earnedAt: instant("earned_at").notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.badgeId] })],
);
