import type { Task } from "@shiftpoints/contract";
import { memberships } from "@shiftpoints/infra/schema";
import { addDays, compareText, type Present } from "@shiftpoints/rules";
import { sql } from "drizzle-orm";

import type { Queryable } from "../../infra/database/database";
import { notFound } from "../../lib/apiError";
import type { MemberKey } from "../../lib/caller";
import { isMember } from "../team/memberRepository";
import { storedTasks, toTasks } from "./taskView";

/** A member's open and planned tasks, by date. */
export async function readOpenTasks(
  db: Queryable,
  { companyId, userId }: MemberKey,
  present: Present,
): Promise<Task[]> {
  // Last night's tasks are open until noon.
  const mayBeOpen = sql`t.completed_at is null and t.due_through >= ${addDays(present.today, -1)}::date`;
  const [member] = await db
    .select({ tasks: storedTasks(mayBeOpen) })
    .from(memberships)
    .where(isMember(companyId, userId));
  if (!member) throw notFound("Member");
  return toTasks(member.tasks, present)
    .filter((task) => task.status === "assigned")
    .sort((a, b) => compareText(a.date, b.date));
}
