import type { ProblemId, TaskId } from "@shiftpoints/contract";
import { problems, type StoredProblem, tasks } from "@shiftpoints/infra/schema";
import { type Instant, toInstant } from "@shiftpoints/rules";
import { and, eq, inArray, isNotNull } from "drizzle-orm";
import { groupBy } from "es-toolkit/array";

import type { Queryable } from "../infra/database/database";
import type { Author } from "../lib/caller";
import { defaultGroupOf, newsOfProblem, problemOfFinding } from "./findings";
import type { Ledger, TaskChange } from "./ledger";
import type { News } from "./news";

/** What some changes to tasks do to problems. It holds only while their reporters are locked. */
type ProblemPlan = { rows: StoredProblem[]; news: News[] };

/** A task that was made from a problem, as it is to be. */
type Repair = {
  id: TaskId;
  problemId: ProblemId;
  completedAt: Instant | null;
  isDeleted?: boolean;
};

/** The repairs that these changes complete, reopen or delete. */
const changedRepairs = (ledger: Ledger, changes: TaskChange[]): Repair[] =>
  changes.flatMap(({ taskId: id, task }) => {
    const before = ledger.tasks.get(id);
    if (!before?.problemId || before.completedAt === task?.completedAt) return [];
    const completedAt = task?.completedAt ?? null;
    return { id, problemId: before.problemId, completedAt, isDeleted: !task };
  });

/** Any completed repair keeps a problem closed. What a manager has closed stays closed. */
function followRepairs(
  problem: StoredProblem,
  repairs: Omit<Repair, "problemId">[],
): StoredProblem {
  const repairWasDeleted = problem.repairWasDeleted || repairs.some(({ isDeleted }) => isDeleted);
  const completed = repairs.filter(({ completedAt }) => completedAt);
  const closer = completed.find(({ id }) => id === problem.closedByTask);
  if (problem.closedBy) return { ...problem, repairWasDeleted, closedByTask: closer?.id ?? null };

  const { id = null, completedAt = null } = closer ?? completed[0] ?? {};
  return { ...problem, repairWasDeleted, closedByTask: id, closedAt: completedAt };
}

async function readRepaired(db: Queryable, { companyId }: Author, changed: Repair[]) {
  const problemIds = changed.map(({ problemId }) => problemId);
  const stored = await db
    .select()
    .from(problems)
    .where(and(inArray(problems.id, problemIds), eq(problems.companyId, companyId)));
  const completed = await db
    .select({ id: tasks.id, problemId: tasks.problemId, completedAt: tasks.completedAt })
    .from(tasks)
    .where(and(inArray(tasks.problemId, problemIds), isNotNull(tasks.completedAt)));

  const changedIds = new Set(changed.map(({ id }) => id));
  const others = completed.filter(({ id }) => !changedIds.has(id));
  const repairs = groupBy([...others, ...changed], ({ problemId }) => String(problemId));
  return stored.map((before) => ({
    before,
    after: followRepairs(before, repairs[before.id] ?? []),
  }));
}

/** Opens the problems that these changes find, and follows their repairs. Most read nothing. */
export async function planProblems(
  db: Queryable,
  author: Author,
  ledger: Ledger,
  changes: TaskChange[],
): Promise<ProblemPlan> {
  const plan: ProblemPlan = { rows: [], news: [] };
  const now = () => toInstant(ledger.present.now);

  for (const { finding } of changes) {
    if (!finding) continue;
    const reporter = ledger.members.get(author.userId) ?? { userId: author.userId, groupIds: [] };
    const groupId = defaultGroupOf(reporter, finding);
    const { problem, isNew } = await problemOfFinding(db, author, { ...finding, groupId }, now());
    plan.rows.push(problem);
    if (isNew) plan.news.push({ ...newsOfProblem(reporter, groupId), problemId: problem.id });
  }

  const repairs = changedRepairs(ledger, changes);
  if (repairs.length > 0) {
    for (const { before, after } of await readRepaired(db, author, repairs)) {
      plan.rows.push({ ...after, updatedAt: now() });
      if (after.closedAt && !before.closedAt) {
        plan.news.push({ to: after.reporterId, kind: "problemClosed", problemId: after.id });
      }
    }
  }
  return plan;
}
