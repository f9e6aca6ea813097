import {
  type CompanyId,
  type GroupId,
  type Problem,
  type ProblemId,
  problemIdSchema,
  type Task,
  type User,
} from "@shiftpoints/contract";
import { dateAt, type Instant, problemOpenedBy, type Reading, toInstant } from "@shiftpoints/rules";

import { isWaiting, newActionWithoutTask } from "./action";
import type { ProblemAction } from "./kinds/problem";
import { type PendingAction, timeOf } from "./kinds/table";

export type Report = {
  id: string;
  task: Pick<Task, "id" | "title"> | null;
  groupId?: GroupId;
  text: string | null;
  photoIds: string[];
  readings: Reading[];
};

type Setting = { companyId: CompanyId; tappedAt: number; zone: string };

const gistOf = ({ foundAtTaskId, groupId, note, photoIds, readings }: ProblemAction) =>
  JSON.stringify([
    foundAtTaskId,
    groupId,
    note,
    photoIds,
    readings.map((one) => [one.step.id, one.value]),
  ]);

/** The action for a report. A second tap gives the first one's action. */
export function planProblem(
  { id, task, groupId, text, photoIds, readings }: Report,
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
    ...(groupId && { groupId }),
    photoIds,
    readings,
    madeAt: toInstant(tappedAt),
  };
  return waitingProblems(held).find((other) => gistOf(other) === gistOf(action)) ?? action;
}

const waitingProblems = (actions: readonly PendingAction[]) =>
  actions.filter((action) => action.kind === "problem").filter(isWaiting);

type Content = Pick<Problem, "kind" | "taskId" | "text" | "readings" | "photoIds">;

/** The problem that the server opens for a flag or a completion, also if it refuses that. */
export function findingIn(action: PendingAction): Content | undefined {
  if (action.kind !== "completion" && action.kind !== "flag") return undefined;
  const { taskId, note, steps = [], results = [] } = action;
  const says = action.kind === "flag" ? action.reason : "completed";
  const found = says ? problemOpenedBy(says, { steps, results }) : undefined;
  return found && { ...found, taskId, text: note ?? "", photoIds: [] };
}

/** The server gives a finding an id of its own, so after a lost answer it is known by what it says. */
function isListed(finding: Content, madeAt: Instant, problems: readonly Problem[]) {
  const valuesOf = ({ readings }: Content) => readings.map(({ value }) => value).join();
  return problems
    .filter(({ kind, taskId }) => kind === finding.kind && taskId === finding.taskId)
    .filter(({ closedAt, reportedAt }) => !closedAt || reportedAt === madeAt)
    .some((listed) => listed.text === finding.text && valuesOf(listed) === valuesOf(finding));
}

/** What an action will add to this list, if anything. */
function unlistedIn(action: PendingAction, problems: readonly Problem[]): Content | undefined {
  if (action.kind !== "problem") {
    const finding = findingIn(action);
    return finding && !isListed(finding, timeOf(action), problems) ? finding : undefined;
  }
  if (problems.some(({ id }) => id === action.id)) return undefined;
  const { foundAtTaskId: taskId, note, readings, photoIds } = action;
  const kind = readings.length > 0 ? "reading" : "reported";
  return { kind, taskId, text: note ?? "", readings, photoIds };
}

/** `unsent` is set while only the phone has it. */
export type ShownProblem = Problem & { unsent?: PendingAction };

/** Her problems as the server will list them once it has the waiting work. */
export function layOverProblems(
  problems: readonly Problem[],
  actions: readonly PendingAction[],
  reporter: Pick<User, "id" | "displayName">,
): ShownProblem[] {
  const unsent = actions.filter(isWaiting).flatMap((action): ShownProblem | [] => {
    const content = unlistedIn(action, problems);
    if (!content) return [];
    return {
      ...content,
      id: action.id as ProblemId,
      reporterId: reporter.id,
      reporterName: reporter.displayName,
      reportedAt: timeOf(action),
      taskTitle: action.title || null,
      repairTaskId: null,
      isInRepair: false,
      closedAt: null,
      closedByName: null,
      closingNote: null,
      wasRepaired: false,
      unsent: action,
    };
  });
  return [...unsent.reverse(), ...problems];
}
