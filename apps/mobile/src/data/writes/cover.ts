import type { RoutineProblem, UserId } from "@shiftpoints/contract";

import { requestTo } from "../http/request";
import type { Workspace } from "../session/workspace";
import { managerWrite } from "./managerWrite";

/** Gives one date's list to a member. Its tasks come with the fetch that follows. */
export const coverRoutine = (
  workspace: Workspace,
  { routineId: id, date }: RoutineProblem,
  assigneeId: UserId,
) =>
  managerWrite(
    workspace,
    requestTo("POST /routines/{id}/cover", { params: { id }, body: { date, assigneeId } }),
  );
