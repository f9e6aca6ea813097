import {
  type CompanyId,
  type Problem,
  problemIdSchema,
  type Task,
  type User,
} from "@shiftpoints/contract";
import { dateAt, type Reading, toInstant } from "@shiftpoints/rules";

import { isWaiting, newActionWithoutTask } from "./action";
import type { ProblemAction } from "./kinds/problem";
import type { PendingAction } from "./kinds/table";

export type Report = {
  id: string;
  task: Pick<Task, "id" | "title"> | null;
  text: string | null;
  photoIds: string[];
  readings: Reading[];
};

type Setting = { companyId: CompanyId; tappedAt: number; zone: string };

const gistOf = ({ foundAtTaskId, note, photoIds, readings }: ProblemAction) =>
  JSON.stringify([foundAtTaskId, note, photoIds, readings.map((one) => [one.step.id, one.value])]);

/** The action for a report. A second tap gives the first one's action. */
export function planProblem(
  { id, task, text, photoIds, readings }: Report,
  { companyId, tappedAt, zone }: Setting,
  held: readonly PendingAction[],
): ProblemAction {
  const place = { companyId, title: task?.title ?? "", date: dateAt(tappedAt, zone) };
  const action: ProblemAction = {
    ...newActionWithoutTask(id, { ...place, timeZone: zone }),
    kind: "problem",
    id: problemIdSchema.parse(id),
    note: text,
    foundAtTaskId: task?.id ?? null,
    photoIds,
    readings,
    madeAt: toInstant(tappedAt),
  };
  return waitingProblems(held).find((other) => gistOf(other) === gistOf(action)) ?? action;
}

const waitingProblems = (actions: readonly PendingAction[]) =>
  actions.filter((action) => action.kind === "problem").filter(isWaiting);

/** `unsent` is set while only the phone has it. */
export type ShownProblem = Problem & { unsent?: ProblemAction };

/** Her problems as the server will list them once it has the waiting ones. */
export function layOverProblems(
  problems: readonly Problem[],
  actions: readonly PendingAction[],
  reporter: Pick<User, "id" | "displayName">,
): ShownProblem[] {
  const unsent = waitingProblems(actions)
    .filter((action) => !problems.some(({ id }) => id === action.id))
    .map(
      (action): ShownProblem => ({
        id: action.id,
        kind: action.readings.length > 0 ? "reading" : "reported",
        text: action.note ?? "",
        photoIds: action.photoIds,
        readings: action.readings,
        reporterId: reporter.id,
        reporterName: reporter.displayName,
        reportedAt: action.madeAt,
        taskId: action.foundAtTaskId,
        taskTitle: action.title || null,
        repairTaskId: null,
        isInRepair: false,
        closedAt: null,
        closedByName: null,
        closingNote: null,
        wasRepaired: false,
        unsent: action,
      }),
    );
  return [...unsent.reverse(), ...problems];
}
