import type { DeviceRequest, Push } from "@shiftpoints/contract";
import { devices, memberships, pushes } from "@shiftpoints/infra/schema";
import { DAY_MS, type Instant, toInstant } from "@shiftpoints/rules";
import { and, eq, gt, lte, type Placeholder, type SQL, sql } from "drizzle-orm";

import { prepared, type Session, type Slot } from "../../infra/database/database";

const PUSH_LIFE_MS = 3 * DAY_MS;

/** A push made at this moment or earlier is stale. */
export const oldestFreshPush = (now: number): Instant => toInstant(now - PUSH_LIFE_MS);

export type NewPush = Omit<Push, "id">;

/** Queues a push for the locked member in `member`, unless their toggle for its kind is off. */
export const insertPushSql = (member: SQL, slot: Slot<NewPush>) => sql`
  insert into pushes (member_id, kind, title, body, task_id, created_at, deliver_at)
  select member.id, ${slot("kind")}, ${slot("title")}, ${slot("body")}, ${slot("taskId")},
    ${slot("createdAt")}, ${slot("createdAt")}
  from ${member} member join users on users.id = member.user_id
  where users.prefs -> ${slot("kind")}::text = 'true'`;

const insertPush = prepared("insertPush", (db, slot: Slot<NewPush & { memberId: string }>) => {
  const member = sql`(select id, user_id from memberships where id = ${slot("memberId")})`;
  const queued = db.$with("queued", {}).as(sql`${insertPushSql(member, slot)} returning id`);
  return db.with(queued).select({ id: sql`id` }).from(sql`queued`);
});

/** The member's row must be locked, or a reader's `after` could skip this push. */
export async function queuePush(tx: Session, memberId: string, push: NewPush) {
  await insertPush(tx, { memberId, ...push });
}

export const pushFields = {
  id: sql<string>`pushes.id::text`,
  kind: pushes.kind,
  title: pushes.title,
  body: pushes.body,
  taskId: pushes.taskId,
  createdAt: pushes.createdAt,
};

/** Recent, and not about a task that has since been taken away or reopened. */
export const isFresh = (madeAfter: Instant | Placeholder) => sql`
  pushes.created_at > ${madeAfter} and (pushes.task_id is null or coalesce((
    select t.member_id = pushes.member_id and (pushes.kind = 'newTask' or t.completed_at is not null)
    from tasks t where t.id = pushes.task_id
  ), false))`;

type Inbox = {
  userId: string;
  installationId: string;
  after: string;
  madeAfter: Instant;
  usedAfter: Instant;
};

export const listPushes = prepared("listPushes", (db, slot: Slot<Inbox>) =>
  db
    .select(pushFields)
    .from(pushes)
    .innerJoin(memberships, eq(memberships.id, pushes.memberId))
    .where(
      and(
        eq(memberships.userId, slot("userId")),
        sql`memberships.active`,
        sql`exists (
          select from devices join tokens on tokens.hash = devices.token_hash
          where installation_id = ${slot("installationId")} and tokens.user_id = ${slot("userId")}
            and tokens.used_at > ${slot("usedAfter")}
        )`,
        gt(pushes.id, slot("after")),
        isFresh(slot("madeAfter")),
      ),
    )
    .orderBy(pushes.id),
);

export async function deletePushesOf(tx: Session, memberId: string) {
  await tx.delete(pushes).where(eq(pushes.memberId, memberId));
}

export async function deleteStalePushes(db: Session, now: number) {
  await db.delete(pushes).where(lte(pushes.createdAt, oldestFreshPush(now)));
}

/** Takes the installation over from whoever had it. */
export async function saveDevice(
  db: Session,
  tokenHash: string,
  { installationId, platform, pushHandle }: DeviceRequest,
  now: number,
) {
  const updatedAt = toInstant(now);
  await db
    .insert(devices)
    // From the token's row, so that a sign-out at the same moment is no error.
    .select(sql`
      select ${installationId}, hash, ${platform}, ${pushHandle}, ${updatedAt}
      from tokens where hash = ${tokenHash} for key share`)
    .onConflictDoUpdate({
      target: devices.installationId,
      set: { tokenHash, platform, pushHandle, updatedAt },
    });
}
