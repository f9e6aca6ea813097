// No code announces its own writes. The trigger `tell_change` does, for every row that a waiting
// request's answer depends on. Tasks and shifts are among them through their member's revision.
import type { CompanyId, MembershipId, RoutineId, UserId } from "@shiftpoints/contract";
import type pg from "pg";

/** What a committed write concerns. */
export type Topic =
  /** Her account, photo, sign-ins, devices, role, tasks or shifts. */
  | `user:${UserId}`
  | `pushes:${MembershipId}`
  /** Which shared lists she is on. */
  | `places:${MembershipId}`
  /** A shared list's name, or any of its tasks. */
  | `list:${RoutineId}`
  /** Any of a company's members, groups or routines. */
  | `team:${CompanyId}`
  /** Its groups, or who is in one. */
  | `groups:${CompanyId}`
  /** Its name or its zone. */
  | `company:${CompanyId}`
  /** Nobody was listening for a while. */
  | "anything";

export type ChangeListener = (topic: Topic) => void;

export const CHANGES_CHANNEL = "shiftpoints_changes";

export async function listenForChanges(client: pg.Client, listener: ChangeListener) {
  client.on("notification", ({ payload }) => listener(payload as Topic));
  await client.query(`listen ${CHANGES_CHANNEL}`);
  listener("anything");
}
