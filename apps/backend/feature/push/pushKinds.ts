import type { Push } from "@shiftpoints/contract";
import { type SQL, sql } from "drizzle-orm";

export type PushKind = Push["about"];

/** The preference that switches each kind of push on and off. */
export const TOGGLE_OF: Record<PushKind, Push["kind"]> = {
  newTask: "newTask",
  reopened: "newTask",
  shiftChanged: "newTask",
  flagged: "newTask",
  credited: "newTask",
  completion: "completion",
  weeklySummary: "weeklySummary",
};

const toggles = sql.raw(`'${JSON.stringify(TOGGLE_OF)}'::jsonb`);

/** Whether the row of `users` wants pushes of this kind. */
export const isSwitchedOn = (kind: SQL) =>
  sql<boolean>`users.prefs -> (${toggles} ->> ${kind}::text) = 'true'`;
