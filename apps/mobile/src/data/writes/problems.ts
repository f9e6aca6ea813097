import {
  type Board,
  type Problem,
  type ProblemId,
  type Task,
  taskIdSchema,
} from "@shiftpoints/contract";

import { newId } from "../../device/newId";
import type { GroupChoice } from "../browse/oversight";
import { boardResource } from "../browse/resources";
import { isRefusal } from "../http/apiError";
import { requestTo } from "../http/request";
import type { Workspace } from "../session/workspace";
import { managerWrite } from "./managerWrite";
import { assignTask, type TaskValues } from "./taskWrites";

export function closeProblem(workspace: Workspace, id: ProblemId, note: string) {
  function withoutIt(board: Board): Board {
    const problems = board.problems.filter((problem) => problem.id !== id);
    const closed = board.problems.length - problems.length;
    return { ...board, problems, openProblems: board.openProblems - closed };
  }
  const request = requestTo("POST /problems/{id}/close", { params: { id }, body: { note } });
  return managerWrite(workspace, request, async (_, amend) => {
    const boardOf = (choice?: GroupChoice) => boardResource(amend.present.today, choice);
    const shown = workspace.chosenGroup.store.getState() ?? undefined;
    await amend.resource(boardOf(shown), withoutIt);
    await workspace.browsed.amendOthers(boardOf, shown, withoutIt);
  });
}

const NEEDS_NO_TASK = ["problem_closed", "problem_in_repair"];

/**
 * Makes a task of a problem, unless that has been closed or given to someone since the screen showed
 * it: by another manager, or by an earlier try whose answer was lost.
 */
export async function assignRepair(
  workspace: Workspace,
  id: ProblemId,
  values: TaskValues,
): Promise<{ task: Task } | { meanwhile: Problem }> {
  try {
    const taskId = taskIdSchema.parse(newId());
    return { task: await assignTask(workspace, taskId, { ...values, problemId: id }) };
  } catch (error) {
    if (!isRefusal(error, 409) || !NEEDS_NO_TASK.includes(error.code)) throw error;
    const { data } = await workspace.send(requestTo("GET /problems/{id}", { params: { id } }));
    return { meanwhile: data };
  }
}
