import { type Flag, flagFields, flagsOf, type Role, type UserId } from "@shiftpoints/contract";
import type { Claim, OwnFlag } from "@shiftpoints/infra/schema";
import { sql } from "drizzle-orm";

import { nameInCompany } from "../lib/identitySql";

export type StoredFlags = {
  assigneeId: UserId;
  flag: OwnFlag | null;
  claims: Claim[] | null;
  claimantNames: Record<UserId, string> | null;
};

/** Whom an answer is for. Where none is given, it holds only what the assignee may read. */
export type Reader = { role: Role };

export const MANAGER: Reader = { role: "manager" };

/** Of the task `t`. Names are not stored with a claim, so they follow a renaming or an erasure. */
export const claimantNames = sql`case when t.claims is not null then (
  select jsonb_object_agg(claimant.id, ${nameInCompany("claimant.id", "t.company_id")})
  from (select (jsonb_array_elements(t.claims) ->> 'userId')::uuid as id) claimant) end`;

export function toFlags(task: StoredFlags, reader?: Reader) {
  const flags = (task.claims ?? []).map(({ tenure, note, steps, results, ...claim }): Flag => {
    const mayRead = reader?.role === "manager" || claim.userId === task.assigneeId;
    const written = mayRead ? { note, steps, results } : { note: null };
    const handOver = { userName: task.claimantNames?.[claim.userId] ?? "", date: tenure.date };
    return { ...claim, reason: "did_it", ...written, handOver };
  });
  if (task.flag) flags.push({ ...task.flag, userId: task.assigneeId });
  return flagFields(flags);
}

/** The first of a task's flags that has this author and reason, as far as they are given. */
export const findFlag = (task: StoredFlags, { userId, reason }: Partial<Flag> = {}) =>
  flagsOf(toFlags(task, MANAGER)).find(
    (flag) => (!userId || flag.userId === userId) && (!reason || flag.reason === reason),
  );
