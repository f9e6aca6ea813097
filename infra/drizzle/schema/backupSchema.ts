import { boolean, date, integer, pgTable } from "drizzle-orm/pg-core";

import { instant } from "./columns";

/** One row, by which the processes that share a PostgreSQL database know of each other's backups. */
export const dailyBackup = pgTable("daily_backup", {
  id: integer("id").primaryKey().default(1),
  /** The last day that has its backup. */
  day: date("day"),
  madeAt: instant("made_at"),
  /** The latest try failed. */
  hasStopped: boolean("has_stopped").notNull(),
});

/** The restore that this database came from: at most one row. */
export const lastRestore = pgTable("last_restore", {
  restoredAt: instant("restored_at").primaryKey(),
  /** The moment that the backup held. */
  backTo: instant("back_to").notNull(),
  /** Sign-ins, passwords and the like that had ended by this moment are ended here too. */
  endingsUntil: instant("endings_until").notNull(),
});
