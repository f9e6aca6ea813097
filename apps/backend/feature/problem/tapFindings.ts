import {
  type CompleteRequest,
  type FlagReason,
  type GroupId,
  type ProblemId,
  problemRequest,
  type TaskId,
  type UserId,
} from "@shiftpoints/contract";
import {
  bringsAnswers,
  type Instant,
  problemOpenedBy,
  proofOf,
  type Step,
  toInstant,
} from "@shiftpoints/rules";

import {
  defaultGroupOf,
  type Finding,
  newsOfProblem,
  problemOfFinding,
} from "../../ledger/findings";
import type { Services } from "../../lib/services";
import { readKnownTask } from "./knownTask";
import { insertProblem, lockForProblem, updateProblem } from "./problemRepository";
import { admitNewProblem, readReporter, timeOfReport } from "./reporter";

/** A completion or a flag. */
type Tap = Pick<CompleteRequest, "actionId" | "note" | "results"> & {
  says: "completed" | FlagReason;
};

/** As far as can be told without its task's steps. */
export const mayOpenProblem = ({ says, results }: Tap) =>
  says === "broken" || (bringsAnswers(says) && results?.some(({ value }) => value != null));

/** What a tap says is wrong at a task, if anything. */
export function findingOf(
  task: { id: TaskId; title: string | null; groupId: GroupId | null; steps: Step[] | null },
  tap: Tap,
  at: Instant,
): Finding | undefined {
  const { says, actionId, note, results } = tap;
  const found = problemOpenedBy(says, proofOf(task.steps ?? [], results ?? []));
  if (!found) return undefined;
  return {
    ...found,
    text: note ?? "",
    taskId: task.id,
    taskTitle: task.title,
    groupId: task.groupId,
    reportedAt: at,
    actionId,
  };
}

/**
 * Opens the problem of a tap that did not land: the fridge is warm whatever became of the task. It
 * goes by what her screen showed. A task that was never hers gives none.
 */
export async function keepFinding(
  { database, clock }: Pick<Services, "database" | "clock">,
  taskId: TaskId,
  tap: Tap & Pick<CompleteRequest, "seen"> & { userId: UserId; at: string | null | undefined },
): Promise<ProblemId | undefined> {
  const { userId, seen } = tap;
  if (!mayOpenProblem(tap)) return undefined;
  const known = await readKnownTask(database.db, taskId, { userId });
  const reporter = known && (await readReporter(database.db, userId, known.companyId));
  const at = reporter && timeOfReport(reporter, tap.at, clock());
  if (!at) return undefined;

  // `seen.title` is only ever compared elsewhere, so nothing has checked that it can be stored.
  const title = problemRequest.shape.taskTitle.safeParse(seen?.title).data ?? known.title;
  const groupId = defaultGroupOf(reporter, known);
  const steps = seen?.steps ?? known.steps;
  const finding = findingOf({ id: taskId, title, groupId, steps }, tap, at);
  if (!finding) return undefined;

  return database.transaction(async (tx) => {
    const tell = await lockForProblem(
      tx,
      reporter,
      userId,
      newsOfProblem(reporter, groupId),
      clock(),
    );
    const now = clock();
    const { problem, isNew } = await problemOfFinding(tx, reporter, finding, toInstant(now));
    if (isNew) {
      if (!(await admitNewProblem(tx, reporter, now))) return undefined;
      await insertProblem(tx, problem);
      await tell(problem);
    } else {
      await updateProblem(tx, problem);
    }
    return problem.id;
  });
}
