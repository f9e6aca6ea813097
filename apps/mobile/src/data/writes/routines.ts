import {
  type Routine,
  type RoutineChangeRequest,
  type RoutineId,
  type RoutineItemChange,
  type RoutinePreviewRequest,
  type RoutineRequest,
  routineIdSchema,
} from "@shiftpoints/contract";
import type { LocalDate } from "@shiftpoints/rules";

import { isRefusal } from "../http/apiError";
import type { Resource } from "../http/copy";
import { requestTo } from "../http/request";
import type { Workspace } from "../session/workspace";
import { createOnce } from "./createOnce";
import { type Amend, managerWrite, withItem } from "./managerWrite";

export type RoutineValues = Omit<RoutineRequest, "id"> & Pick<Routine, "assigneeIds">;

export const routinesResource: Resource<{ routines: Routine[] }> = {
  key: "routines",
  ...requestTo("GET /routines", { query: {} }),
};

const showRoutine = (routine: Routine, amend: Amend) =>
  amend.resource(routinesResource, ({ routines }) => ({
    routines: withItem(routines, routine),
  }));

export const readRoutine = async ({ send }: Workspace, id: RoutineId) =>
  (await send(requestTo("GET /routines/{id}", { params: { id } }))).data;

export const previewRoutine = async ({ send }: Workspace, body: RoutinePreviewRequest) =>
  (await send(requestTo("POST /routines/preview", { body }))).data.nextDates;

/** Refused with `routine_changed` if the routine is no longer as it was shown. */
export function changeRoutine(workspace: Workspace, shown: Routine, change: RoutineChangeRequest) {
  const body = { ...change, seenUpdatedAt: shown.updatedAt };
  const request = requestTo("PATCH /routines/{id}", { params: { id: shown.id }, body });
  return managerWrite(workspace, request, showRoutine);
}

export async function endRoutine(workspace: Workspace, id: RoutineId, seenUpdatedAt?: string) {
  const request = requestTo("DELETE /routines/{id}", { params: { id }, query: { seenUpdatedAt } });
  try {
    await managerWrite(workspace, request, (_, amend) =>
      amend.resource(routinesResource, ({ routines }) => ({
        routines: routines.filter((routine) => routine.id !== id),
      })),
    );
  } catch (error) {
    // An earlier try, or another manager, has already ended it.
    if (!isRefusal(error, 404)) throw error;
  }
}

/** One form's tries at saving new routines. If one is refused, the others are taken back. */
export const createRoutineAdder = (workspace: Workspace) =>
  createOnce<RoutineValues, RoutineId>({
    idSchema: routineIdSchema,
    async create(routines) {
      for (const body of routines) {
        await managerWrite(workspace, requestTo("POST /routines", { body }), showRoutine);
      }
    },
    async remove(ids) {
      for (const id of ids) await endRoutine(workspace, id);
    },
  });

/** Changes some fields of the item that a task follows, from the task's date on. */
export function changeFromThisDay(
  workspace: Workspace,
  task: { routineId: RoutineId; routineItemId: string; date: LocalDate },
  change: Omit<RoutineItemChange, "id">,
) {
  const body = { itemChanges: [{ ...change, id: task.routineItemId }], applyFrom: task.date };
  const request = requestTo("PATCH /routines/{id}", { params: { id: task.routineId }, body });
  return managerWrite(workspace, request, showRoutine);
}
