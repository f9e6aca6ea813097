import type { ProblemId, TaskId, UserId } from "@shiftpoints/contract";
import { problems, type StoredProblem, taskEvents } from "@shiftpoints/infra/schema";
import { presentAt } from "@shiftpoints/rules";
import { and, eq, type SQL } from "drizzle-orm";

import type { Queryable } from "../../infra/database/database";
import { refuseErasedAuthor } from "../../ledger/erasedAuthor";
import { lockMembers } from "../../ledger/memberRepository";
import { addressNews, type News } from "../../ledger/news";
import { queuePushes } from "../../ledger/pushQueue";
import { idTaken } from "../../lib/apiError";
import type { Author } from "../../lib/caller";

export async function findProblem(db: Queryable, id: ProblemId, condition?: SQL) {
  const [problem] = await db
    .select()
    .from(problems)
    .where(and(eq(problems.id, id), condition));
  return problem;
}

/**
 * Begins a change to a problem outside the ledger. Its reporter's lock guards a problem, as it does
 * in the single save. Gives the function that tells the news, if there turns out to be any.
 */
export async function lockForProblem(
  tx: Queryable,
  author: Author,
  reporterId: UserId,
  news: News,
  now: number,
) {
  const readers = await addressNews(tx, author, [news], presentAt(now, author.zone));
  const userIds = [author.userId, reporterId, ...readers.map(({ userId }) => userId)];
  const locked = await lockMembers(tx, author.companyId, userIds);
  await refuseErasedAuthor(tx, author);

  const activeIds = new Set(locked.filter(({ active }) => active).map(({ userId }) => userId));
  return function tell({ id: problemId, updatedAt }: StoredProblem) {
    const facts = readers
      .filter(({ userId }) => activeIds.has(userId))
      .map((fact) => ({ ...fact, problemId }));
    return queuePushes(tx, facts, updatedAt);
  };
}

export async function insertProblem(tx: Queryable, problem: StoredProblem) {
  // A photo's use names a task or a problem by the id alone, so no problem may have a task's.
  const asTaskId = problem.id as string as TaskId;
  if ((await tx.$count(taskEvents, eq(taskEvents.taskId, asTaskId))) > 0) throw idTaken();
  const inserted = await tx
    .insert(problems)
    .values(problem)
    .onConflictDoNothing()
    .returning({ id: problems.id });
  if (inserted.length === 0) throw idTaken();
}

export async function updateProblem(tx: Queryable, problem: StoredProblem) {
  await tx.update(problems).set(problem).where(eq(problems.id, problem.id));
}

/** Her words go, as her notes do. What is open stays open, with its task and its readings. */
export async function eraseProblemWords(tx: Queryable, userId: UserId) {
  await tx.update(problems).set({ text: "" }).where(eq(problems.reporterId, userId));
  await tx.update(problems).set({ closingNote: null }).where(eq(problems.closedBy, userId));
}
