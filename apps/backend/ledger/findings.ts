import { randomUUID } from "node:crypto";

import type { GroupId, ProblemId, TaskId, UserId } from "@shiftpoints/contract";
import { problems, type StoredProblem, taskEvents } from "@shiftpoints/infra/schema";
import { dateAt, type Instant, type Reading, soleGroupOf } from "@shiftpoints/rules";
import { and, desc, eq, sql } from "drizzle-orm";
import { union } from "es-toolkit/array";

import type { Queryable } from "../infra/database/database";
import type { Author, MemberKey } from "../lib/caller";
import type { News } from "./news";
import { readTask } from "./taskPast";

type Told = Pick<
  StoredProblem,
  "kind" | "text" | "taskId" | "taskTitle" | "groupId" | "reportedAt"
>;

/** What a tap on a task says is wrong there: something is broken, or readings are out of range. */
export type Finding = Told & {
  taskId: TaskId;
  readings: Reading[];
  actionId: string | null | undefined;
};

type InGroups = { userId: UserId; groupIds: GroupId[] };

/** For a problem that names none: its task's group, or else its reporter's only one. */
export const defaultGroupOf = (reporter: InGroups, task?: { groupId: GroupId | null }) =>
  task?.groupId ?? soleGroupOf(reporter.groupIds);

/** For those in charge of a new problem. */
export const newsOfProblem = (reporter: InGroups, groupId: GroupId | null): News => ({
  to: { groupId, person: reporter },
  kind: "problem",
});

export const newProblem = (reporter: MemberKey, told: Told, now: Instant): StoredProblem => ({
  id: randomUUID() as ProblemId,
  companyId: reporter.companyId,
  reporterId: reporter.userId,
  ...told,
  photoIds: [],
  readings: [],
  actionIds: [],
  timesUndone: 0,
  updatedAt: now,
  closedAt: null,
  closedBy: null,
  closingNote: null,
  closedByTask: null,
  repairWasDeleted: false,
});

/** A repeat follows its original closely, so the newest are enough. */
const MOST_COMPARED = 100;

const readEarlierProblems = (db: Queryable, reporter: MemberKey, { taskId, kind }: Finding) =>
  db
    .select()
    .from(problems)
    .where(
      and(
        eq(problems.reporterId, reporter.userId),
        eq(problems.companyId, reporter.companyId),
        eq(problems.taskId, taskId),
        eq(problems.kind, kind),
      ),
    )
    .orderBy(desc(problems.reportedAt))
    .limit(MOST_COMPARED);

/** Each time that a completion of the task was reopened or sent back. */
const readUndoings = (db: Queryable, taskId: TaskId) =>
  db
    .select({ at: taskEvents.at })
    .from(taskEvents)
    .where(and(eq(taskEvents.taskId, taskId), sql`details ->> 'was' = 'completed'`));

/** A step that a manager has edited keeps its id or its label. */
const isSameReading = (a: Reading, b: Reading) =>
  a.value === b.value && (a.step.id === b.step.id || a.step.label === b.step.label);

const hasReading = (problem: StoredProblem, reading: Reading) =>
  problem.readings.some((held) => isSameReading(held, reading));

/**
 * The problem to store for a finding: a new one, or the one that already says it. The same finding
 * comes again after a lost answer, from a second tab, and under a new action id with "Complete
 * again". The answer holds only while the author is locked.
 */
export async function problemOfFinding(
  db: Queryable,
  author: Author,
  finding: Finding,
  now: Instant,
): Promise<{ problem: StoredProblem; isNew: boolean }> {
  const { actionId, readings, ...told } = finding;
  const actionIds = actionId ? [actionId] : [];
  const earlier = await readEarlierProblems(db, author, finding);
  const undoings = await readUndoings(db, finding.taskId);
  const timesUndoneAtTap = undoings.filter(({ at }) => at <= told.reportedAt).length;
  const dateOf = ({ reportedAt }: Told) => dateAt(Date.parse(reportedAt), author.zone);
  // A missed task takes no new reading, so a late "I did it" brings one from its last day.
  const task = earlier.some(({ closedAt }) => closedAt) && (await readTask(db, finding.taskId));
  const measuredBy = task && task.dueThrough < dateOf(told) ? task.dueThrough : dateOf(told);

  function mayBeRepeated(problem: StoredProblem) {
    if (actionId && problem.actionIds.includes(actionId)) return true;
    if (told.kind === "broken") {
      return !problem.closedAt && (!told.text || !problem.text || told.text === problem.text);
    }
    // She measures afresh when her work is undone, and on a later day when it was thought fixed.
    const isSameTry = problem.timesUndone >= timesUndoneAtTap;
    return isSameTry && (!problem.closedAt || measuredBy <= dateOf(problem));
  }

  const known = earlier.filter(mayBeRepeated);
  const untold = readings.filter((reading) => !known.some((held) => hasReading(held, reading)));
  const [first] = readings;
  const repeated = known.find((held) => !first || hasReading(held, first));
  if (repeated && untold.length === 0) {
    const text = repeated.text || told.text;
    const problem = { ...repeated, text, actionIds: union(repeated.actionIds, actionIds) };
    return { problem, isNew: false };
  }

  const origin = { readings: untold, actionIds, timesUndone: undoings.length };
  return { problem: { ...newProblem(author, told, now), ...origin }, isNew: true };
}
