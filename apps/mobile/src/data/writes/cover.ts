import type { CoverRequest, CoverToTakeBack, RoutineId } from "@shiftpoints/contract";
import type { LocalDate } from "@shiftpoints/rules";

import { requestTo } from "../http/request";
import type { Workspace } from "../session/workspace";
import { managerWrite } from "./managerWrite";

/** Who on a routine's list is away on a date with no cover, and until when. */
export async function readLeaves({ send }: Workspace, id: RoutineId, date: LocalDate) {
  const request = requestTo("GET /routines/{id}/leaves", { params: { id }, query: { date } });
  return (await send(request)).data.leaves;
}

/** Gives a list to a member. Its tasks come with the fetch that follows. */
export const coverRoutine = (workspace: Workspace, id: RoutineId, body: CoverRequest) =>
  managerWrite(workspace, requestTo("POST /routines/{id}/cover", { params: { id }, body }));

export const takeBackCover = (workspace: Workspace, id: RoutineId, query: CoverToTakeBack) =>
  managerWrite(workspace, requestTo("DELETE /routines/{id}/cover", { params: { id }, query }));
