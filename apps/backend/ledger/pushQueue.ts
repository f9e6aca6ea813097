import type { MembershipId, ProblemId, Push, TaskId } from "@shiftpoints/contract";
import { pushes } from "@shiftpoints/infra/schema";
import { DAY_MS, type Instant, type LocalDate, toInstant } from "@shiftpoints/rules";
import { eq, lte, type Placeholder, type SQL, sql } from "drizzle-orm";

import { prepared, type Queryable, type Slot } from "../infra/database/database";

export type PushKind = Push["about"];

/** The preference that switches each kind of push on and off. */
export const TOGGLE_OF: Record<PushKind, Push["kind"]> = {
  newTask: "newTask",
  reopened: "newTask",
  shiftChanged: "newTask",
  flagged: "newTask",
  credited: "newTask",
  problem: "newTask",
  problemClosed: "newTask",
  toCheck: "newTask",
  completion: "completion",
  weeklySummary: "weeklySummary",
};

const toggles = sql.raw(`'${JSON.stringify(TOGGLE_OF)}'::jsonb`);

/** Whether the row of `users` wants pushes of this kind. */
export const isSwitchedOn = (kind: SQL) =>
  sql<boolean>`users.prefs -> (${toggles} ->> ${kind}::text) = 'true'`;

const PUSH_LIFE_MS = 3 * DAY_MS;

/** A push made at this moment or earlier is stale. */
export const oldestFreshPush = (now: number): Instant => toInstant(now - PUSH_LIFE_MS);

/** Something that a member is to be told. An action on many tasks has one fact for each. */
export type PushFact = {
  membershipId: MembershipId;
  kind: PushKind;
  taskId?: TaskId;
  problemId?: ProblemId;
  reason?: string | null;
};

/**
 * Queues one push for each member and kind among `facts`, a select with the columns `member_id`,
 * `kind`, `task_id`, `problem_id` and `reason`. What happens while a toggle is off is never queued,
 * so switching it on replays nothing. The members must be locked, or a reader's `after` could skip
 * a push.
 */
export const insertPushesSql = (
  facts: SQL,
  createdAt: Placeholder | SQL,
  week: Placeholder | null = null,
) => sql`
  insert into pushes (member_id, kind, task_ids, problem_ids, reason, week, created_at, deliver_at)
  select fact.member_id, fact.kind::push_kind, array_remove(array_agg(fact.task_id), null),
    array_agg(fact.problem_id) filter (where fact.problem_id is not null),
    min(fact.reason), ${week}::date, ${createdAt}::timestamptz, ${createdAt}::timestamptz
  from (${facts}) fact
  where (
    select ${isSwitchedOn(sql`fact.kind`)}
    from memberships join users on users.id = memberships.user_id
    where memberships.id = fact.member_id
  )
  group by fact.member_id, fact.kind`;

/** A JSON list of `PushFact`, as the select that `insertPushesSql` takes. */
export const pushFactRows = (facts: Placeholder) => sql`
  select "membershipId" as member_id, kind, "taskId" as task_id, "problemId" as problem_id, reason
  from jsonb_to_recordset(${facts}::jsonb)
    as given("membershipId" uuid, kind text, "taskId" uuid, "problemId" uuid, reason text)`;

type Queued = { facts: string; createdAt: Instant; week: LocalDate | null };

const insertPushes = prepared("insertPushes", (db, slot: Slot<Queued>) => {
  const facts = pushFactRows(slot("facts"));
  const insert = insertPushesSql(facts, slot("createdAt"), slot("week"));
  const queued = db.$with("queued", {}).as(sql`${insert} returning id`);
  return db.with(queued).select({ id: sql`id` }).from(sql`queued`);
});

/** `insertPushesSql` as a statement of its own. `week` is the Monday of a weekly summary. */
export async function queuePushes(
  tx: Queryable,
  facts: PushFact[],
  createdAt: Instant,
  week: LocalDate | null = null,
) {
  await insertPushes(tx, { facts: JSON.stringify(facts), createdAt, week });
}

export async function deletePushesOf(tx: Queryable, membershipId: MembershipId) {
  await tx.delete(pushes).where(eq(pushes.membershipId, membershipId));
}

export async function deleteStalePushes(db: Queryable, now: number) {
  await db.delete(pushes).where(lte(pushes.createdAt, oldestFreshPush(now)));
}
