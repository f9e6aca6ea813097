import type { GroupedWork } from "@shiftpoints/rules";
import * as z from "zod/mini";

import { fault } from "./fault";
import { body, sentInstant, sentTaskId, sentUserId, text } from "./fields";
import { taskIdSchema } from "./ids";
import { LIMITS } from "./limits";
import { sentResults } from "./proof";
import {
  FLAG_REASONS,
  type Flag,
  noteField,
  reopenRequest,
  seenByEmployee,
  seenByManager,
  type Task,
} from "./task";
import { meanwhileSchema } from "./taskHistory";

type Flagged = Pick<Task, "flag" | "moreFlags">;

/** Those of work done before a hand-over come first, and the assignee's own last. */
export const flagsOf = ({ flag, moreFlags = [] }: Flagged): Flag[] =>
  flag ? [flag, ...moreFlags] : [];

/** A list of flags, as a task holds it. */
export const flagFields = ([flag, ...more]: Flag[]): Flagged => ({
  flag: flag ?? null,
  moreFlags: more.length > 0 ? more : undefined,
});

/** The one flag that the assignee can replace or withdraw. */
export const ownFlagOf = (task: Flagged): Flag | null =>
  flagsOf(task).find((flag) => !flag.handOver) ?? null;

/** A task's flags once its assignee has raised one, or with null withdrawn hers. */
export function flagsWithOwn(task: Flagged, own: Flag | null): Flagged {
  const handedOver = flagsOf(task).filter((flag) => flag.handOver);
  return flagFields(own ? [...handedOver, own] : handedOver);
}

/** A task's flags once its assignee has completed it: only other people's stay. */
export const flagsAfterCompletion = (task: Flagged & Pick<Task, "assigneeId">): Flagged =>
  flagFields(flagsOf(task).filter((flag) => flag.handOver && flag.userId !== task.assigneeId));

/** A task as the rules of the scope take it. `groupIds` are its assignee's. */
export const workOfTask = (task: Task, groupIds: readonly string[] = []): GroupedWork => ({
  groupId: task.groupId,
  person: task.unassigned ? undefined : { userId: task.assigneeId, groupIds },
  claimantIds: flagsOf(task).flatMap(({ handOver, userId }) => (handOver && userId) || []),
});

/** A task is paid once, so a completed one must be reopened first. None is paid before its date. */
export const canBeCredited = (
  task: Pick<Task, "completedAt" | "date">,
  flag: Flag,
  today: string,
) => flag.reason === "did_it" && !task.completedAt && (flag.handOver ?? task).date <= today;

/** The steps and answers that a task would have if this flag were credited. */
export const proofOfFlag = (task: Pick<Task, "steps">, flag: Flag) => ({
  steps: flag.steps ?? task.steps,
  results: flag.results,
});

const actionId = text("actionId", LIMITS.opaqueId);

export const flagRequest = body({
  reason: z.enum(FLAG_REASONS, fault("validation.reason")),
  note: noteField,
  results: z.nullish(sentResults).check(z.describe("With did_it: the answers, for a credit.")),
  actionId: z.nullish(actionId),
  flaggedAt: z
    .nullish(sentInstant)
    .check(z.describe("When it was made, if that was not just now.")),
  seen: z.nullish(seenByEmployee),
});
export type FlagRequest = z.infer<typeof flagRequest>;

/** The assignee sends `actionId`, and a manager what her screen showed. */
export const unflagQuery = z.extend(seenByManager, { actionId: z.optional(actionId) });
export type UnflagQuery = z.infer<typeof unflagQuery>;

export const excuseRequest = reopenRequest;
export type ExcuseRequest = z.infer<typeof excuseRequest>;

export const SETTLE_ACTIONS = [
  "excuse",
  "reopen",
  "dismiss",
  "credit",
  "pass",
  "sendBack",
] as const;
export type SettleAction = (typeof SETTLE_ACTIONS)[number];

const HOW_MANY = fault("validation.taskCount", { most: LIMITS.tasksPerRequest });

const whichFlag = z
  .optional(body({ userId: sentUserId, reason: flagRequest.shape.reason }))
  .check(
    z.describe("Which flag to credit or dismiss, where several stand. The first unless given."),
  );

export const settleRequest = body({
  action: z.enum(SETTLE_ACTIONS, fault("validation.settleAction")),
  reason: reopenRequest.shape.reason,
  tasks: z
    .array(body({ id: sentTaskId, flag: whichFlag, ...seenByManager.shape }), HOW_MANY)
    .check(z.minLength(1, HOW_MANY), z.maxLength(LIMITS.tasksPerRequest, HOW_MANY)),
});
export type SettleRequest = z.infer<typeof settleRequest>;
export type TaskToSettle = SettleRequest["tasks"][number];

export const settledSchema = z.object({
  settled: z.array(taskIdSchema).check(z.describe("Now as the action wants them.")),
  skipped: z.array(taskIdSchema).check(z.describe("Gone, or changed since the caller saw them.")),
  meanwhile: meanwhileSchema,
});
export type Settled = z.infer<typeof settledSchema>;
