import { type CompanyId, type DoneSharedTask, noteField, type TaskId } from "@shiftpoints/contract";
import { type Completion, newActionWithoutTask, type Queue } from "@shiftpoints/pending-actions";
import { toInstant } from "@shiftpoints/rules";

import type { Drafts } from "../cache/drafts";
import { removeCarriedDrafts, resultOf, resultsOf, stepDraftsOf } from "../proof/answers";
import type { ProofDrafts } from "../proof/proofDrafts";

type Holders = { queue: Queue; drafts: Drafts; proofDrafts: ProofDrafts; newId: () => string };

/** Her drafted answers since the task was last reopened. They hold their steps, as she saw them. */
export function answersBegunAt({ proofDrafts }: Holders, taskId: TaskId) {
  const answers = stepDraftsOf(proofDrafts, taskId).filter(resultOf);
  const latest = answers
    .map((draft) => draft.seenReopenedAt ?? "")
    .sort()
    .at(-1);
  return answers.filter((draft) => (draft.seenReopenedAt ?? "") === latest);
}

type Setting = { account: Holders; companyId: CompanyId; now: () => number; zone: string };

/**
 * Queues what she had entered at a shared task when a colleague completed it, however incomplete.
 * The server keeps it in the history, and opens a problem for a bad reading.
 */
export async function queueAsSecond(
  done: DoneSharedTask,
  { account, companyId, now, zone }: Setting,
) {
  const { queue, drafts, newId } = account;
  const answers = answersBegunAt(account, done.id);
  const proof = answers[0] && {
    steps: answers.map(({ step }) => step),
    results: resultsOf(answers),
    seenReopenedAt: answers[0].seenReopenedAt,
  };
  const action: Completion = {
    ...newActionWithoutTask(newId(), { ...done, companyId, timeZone: zone }),
    ...proof,
    kind: "completion",
    taskId: done.id,
    note: noteField.parse(drafts.read(done.id)),
    completedAt: toInstant(now()),
    dueThrough: done.dueThrough,
    cameAfter: done.userName,
    shownPoints: 0,
    shownBonus: 0,
  };
  const stored = await queue.add(() => action);
  drafts.remove(done.id);
  removeCarriedDrafts(account);
  return stored;
}
