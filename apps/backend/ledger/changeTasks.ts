import type { UserId } from "@shiftpoints/contract";

import type { Queryable } from "../infra/database/database";
import type { ScopedAuthor } from "../lib/caller";
import type { Services } from "../lib/services";
import { keepEarnedBadges } from "./badgeRepository";
import { isAboutChecks, withoutRepeatedChecks } from "./checkPushes";
import { refuseNotesOfErasedAuthor } from "./erasedAuthor";
import type { Ledger, LedgerExtent, TaskChange } from "./ledger";
import { checkWithinScope, ledgerWithin } from "./ledgerScope";
import { lockMembers } from "./memberRepository";
import { addressNews, newsOf } from "./news";
import { planProblems } from "./planProblems";
import { planSave, type SavePlan } from "./planSave";
import { checkLedgerSize, readLedger } from "./readLedger";
import { writeLedger } from "./writeLedger";

/** Pure, since it is asked again after a race. It refuses by throwing, and then nothing is stored. */
type Decide = (ledger: Ledger) => TaskChange[];

/**
 * The one way for a task to change: read the days concerned, decide, and save any number of
 * changes with all that follows from them, all or nothing. Unless the author is a manager, her
 * decision is shown only her scope, and so are the ledgers that come back.
 */
export async function changeTasks(
  { database, clock }: Pick<Services, "database" | "clock">,
  author: ScopedAuthor,
  extent: LedgerExtent,
  decide: Decide,
): Promise<{ before: Ledger; after: Ledger }> {
  async function readAndDecide(db: Queryable) {
    const before = await readLedger(db, author, extent, clock);
    const changes = decide(ledgerWithin(author.scope, before));
    checkWithinScope(author.scope, before, changes);
    const problems = await planProblems(db, author, before, changes);
    const toTell = [...newsOf(before, changes), ...problems.news];
    const news = await addressNews(db, author, toTell, before.present);
    const told = await withoutRepeatedChecks(db, news, before.present.now);
    const plan = planSave(before, changes, author, { pushes: told, problems: problems.rows });
    await refuseNotesOfErasedAuthor(db, author, plan);
    const listed = changes
      .flatMap(({ taskId }) => before.tasks.get(taskId) ?? [])
      .filter((task) => task.unassigned === "anyone");
    // No revision tells that a problem has changed, or that a list's task was ticked. So each is read
    // again once its keeper is locked: the reporter, or the member under whom it is filed.
    const keeperIds = [
      ...plan.rows.problems.map(({ reporterId }) => reporterId),
      ...listed.map(({ assigneeId }) => assigneeId),
    ];
    return { before, told, keeperIds, ...plan };
  }

  async function save(db: Queryable, plan: SavePlan) {
    if (plan.members.length === 0) return true;
    await keepEarnedBadges(db, plan.keepBadgesOf, plan.after.present);
    return writeLedger(db, plan);
  }

  // Nearly always it is one member and nobody else is changing them, and two statements do.
  let plan = await readAndDecide(database.db);
  // Whoever gets a push is locked too, so that their pushes are stored in the order of their ids.
  const concerned = () => [...plan.members, ...plan.told];
  const needsLocks = concerned().length > 1 || plan.keeperIds.length > 0;
  let isSaved = !needsLocks && (await save(database.db, plan));

  // A further round is needed only if a task has gone to someone who is not locked yet.
  const userIds = new Set<UserId>();
  while (!isSaved) {
    for (const { userId } of concerned()) userIds.add(userId);
    for (const userId of plan.keeperIds) userIds.add(userId);
    isSaved = await database.transaction(async (tx) => {
      const locked = await lockMembers(tx, author.companyId, [...userIds]);
      const stored = new Map(locked.map((member) => [member.id, member]));
      const isCurrent = () =>
        plan.keeperIds.every((userId) => userIds.has(userId)) &&
        plan.told.every(({ membershipId }) => stored.get(membershipId)?.active) &&
        plan.members.every(
          ({ id, revision, active }) =>
            stored.get(id)?.revision === revision && stored.get(id)?.active === active,
        );

      // No revision tells that a manager has just been pushed about other work to check.
      const mayBeOutdated = plan.keeperIds.length > 0 || plan.told.some(isAboutChecks);
      if (!isCurrent() || mayBeOutdated) plan = await readAndDecide(tx);
      if (!isCurrent()) return false;
      if (!(await save(tx, plan))) throw new Error("A member changed while locked");
      return true;
    });
  }
  const before = ledgerWithin(author.scope, plan.before);
  return { before, after: ledgerWithin(author.scope, plan.after, before) };
}

/**
 * `changeTasks` for a request that names any number of tasks. It bounds what is read, and hands
 * back the decision that was saved, which may say more than its changes.
 */
export async function changeManyTasks<Decision extends { changes: TaskChange[] }>(
  services: Pick<Services, "database" | "clock">,
  author: ScopedAuthor,
  extent: LedgerExtent,
  decide: (ledger: Ledger) => Decision,
): Promise<Decision & { after: Ledger }> {
  await checkLedgerSize(services.database.db, author.companyId, extent);
  let decision!: Decision;
  const { after } = await changeTasks(services, author, extent, (ledger) => {
    decision = decide(ledger);
    return decision.changes;
  });
  return { ...decision, after };
}
