import type { UserId } from "@shiftpoints/contract";
import { DEFAULT_LANGUAGE } from "@shiftpoints/i18n";
import { memberships, photos, taskEvents, taskPhotos, userBadges } from "@shiftpoints/infra/schema";
import type { Instant } from "@shiftpoints/rules";
import { and, eq, isNotNull, sql } from "drizzle-orm";

import type { Queryable } from "../../infra/database/database";
import { NO_FORMER_IDENTITY } from "../../ledger/memberRepository";
import { raiseColleaguesRevisions } from "../account/accountChangeUsecase";
import { DEFAULT_PREFS } from "../account/defaultPrefs";
import { forgetAttempts } from "../account/resetLinks";
import { deleteSignInLinkOf } from "../account/signInLinkRepository";
import { deleteTokensOf } from "../account/tokenRepository";
import { type Credentials, updateUser } from "../account/userRepository";
import { eraseProblemWords } from "../problem/problemRepository";
import { markPhotosRemoved } from "../taskPhoto/removePhotos";

/** An employee's notes, and a manager's reasons and check notes. The history says who wrote each. */
async function eraseNotes(tx: Queryable, userId: UserId) {
  const ownMemberships = sql`select id from memberships where user_id = ${userId}`;
  // No index leads from a user to their events, so the history is searched only once.
  const events = await tx
    .select({ task_id: taskEvents.taskId, id: taskEvents.id, note: taskEvents.note })
    .from(taskEvents)
    .where(and(eq(taskEvents.actorId, userId), isNotNull(taskEvents.note)));
  const written = sql`
    jsonb_to_recordset(${JSON.stringify(events)}::jsonb) as written(task_id uuid, id bigint, note text)`;

  await tx.execute(sql`
    update tasks set note = null where member_id in (${ownMemberships}) and note is not null`);
  await tx.execute(sql`
    update tasks set flag = flag || '{"note": null}'
    where member_id in (${ownMemberships}) and flag is not null`);
  await tx.execute(sql`
    update tasks set claims = (
      select jsonb_agg(
        case when claim ->> 'userId' = ${userId} then claim || '{"note": null}'
          else claim end
        order by place)
      from jsonb_array_elements(claims) with ordinality as held(claim, place))
    where id in (select task_id from ${written}) and claims is not null`);
  await tx.execute(sql`
    update tasks set excuse = excuse || '{"reason": null}' from ${written}
    where written.task_id = tasks.id and written.note = excuse ->> 'reason'`);
  await tx.execute(sql`
    update tasks set last_check = last_check || '{"note": null}'
    where id in (select task_id from ${written}) and last_check ->> 'userId' = ${userId}`);
  // The copy of a task that is kept for Undo has its notes too.
  await tx.execute(sql`
    update task_events set details = details - 'before'
    where task_id in (select task_id from ${written}) and details ? 'before'`);
  await tx.execute(sql`delete from pushes where member_id in (${ownMemberships})`);
  await tx.execute(sql`
    update pushes set reason = null from ${written}
    where written.note = pushes.reason and written.task_id = any(pushes.task_ids)`);
  await tx.execute(sql`
    update task_events set note = null from ${written}
    where written.task_id = task_events.task_id and written.id = task_events.id`);
}

/**
 * Removes all that tells who a user was. Tasks, points and tallies stay, so no total changes. So do
 * her ticks and readings, which are the company's record.
 */
export async function eraseUser(tx: Queryable, user: Credentials, now: Instant) {
  // First, since it also locks the members whose tasks are about to change.
  await raiseColleaguesRevisions(tx, user.id, now);
  await eraseNotes(tx, user.id);
  await eraseProblemWords(tx, user.id);
  await tx
    .update(memberships)
    .set({ hasLeft: true, addedByName: false, awaitsSignIn: false, ...NO_FORMER_IDENTITY })
    .where(eq(memberships.userId, user.id));
  await tx.delete(photos).where(eq(photos.userId, user.id));
  await markPhotosRemoved(tx, eq(taskPhotos.takerId, user.id), now);
  await tx.delete(userBadges).where(eq(userBadges.userId, user.id));
  // Devices go with their tokens.
  await deleteTokensOf(tx, user.id);
  await deleteSignInLinkOf(tx, user.id);
  await forgetAttempts(tx, user);
  await updateUser(tx, user.id, {
    displayName: "",
    language: DEFAULT_LANGUAGE,
    // The column must be unique, and an id is nobody's address.
    email: user.id,
    passwordHash: "",
    prefs: DEFAULT_PREFS,
    knownInstallations: [],
    linkNotices: [],
    deletedAt: now,
  });
}
