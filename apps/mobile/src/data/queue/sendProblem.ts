import type { Problem } from "@shiftpoints/contract";
import type { ProblemAction, SendResult } from "@shiftpoints/pending-actions";

import type { Browsed } from "../browse/browsed";
import { ownProblemsResource } from "../browse/resources";
import { requestTo } from "../http/request";
import { resultOfError } from "./resultOfError";
import type { SenderParts } from "./sendCompletion";

const addToHerList = (browsed: Browsed, problem: Problem) =>
  browsed.amend(ownProblemsResource, (held) => ({
    ...held,
    problems: [problem, ...held.problems.filter(({ id }) => id !== problem.id)],
  }));

/** Sends one problem. It is done only once her own list shows it. */
export async function sendProblem(parts: SenderParts, action: ProblemAction): Promise<SendResult> {
  const { id, companyId, groupId, note: text, photoIds, readings, madeAt: reportedAt } = action;
  const task = action.foundAtTaskId && { taskId: action.foundAtTaskId, taskTitle: action.title };
  const body = { id, companyId, groupId, text, photoIds, readings, reportedAt, ...task };
  const reply = await parts.send(requestTo("POST /problems", { body })).catch(resultOfError);
  if ("outcome" in reply) {
    // A former member is refused, but what she reported as a member reaches the managers.
    const hasArrived = reply.outcome === "news" && reply.refusal?.hasOpenedProblem;
    return hasArrived ? { outcome: "done" } : reply;
  }

  try {
    if (parts.browsed) await addToHerList(parts.browsed, reply.data);
    return { outcome: "done" };
  } catch {
    return { outcome: "failed", failure: "answerNotStored" };
  }
}
