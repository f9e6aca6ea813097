import * as z from "zod";

import { body, sentInstant, sentTaskId, text } from "./fields";
import { taskIdSchema } from "./ids";
import { LIMITS } from "./limits";
import { FLAG_REASONS, noteField, reopenRequest, seenByEmployee, seenByManager } from "./task";

const actionId = text("The action's id", LIMITS.opaqueId);

export const flagRequest = body({
  reason: z.enum(FLAG_REASONS, "Choose a reason"),
  note: noteField,
  actionId: actionId.nullish(),
  flaggedAt: sentInstant.nullish().describe("When it was made, if that was not just now."),
  seen: seenByEmployee.nullish(),
});
export type FlagRequest = z.infer<typeof flagRequest>;

/** The assignee sends `actionId`, and a manager what her screen showed. */
export const unflagQuery = seenByManager.extend({ actionId: actionId.optional() });
export type UnflagQuery = z.infer<typeof unflagQuery>;

export const excuseRequest = reopenRequest;
export type ExcuseRequest = z.infer<typeof excuseRequest>;

export const SETTLE_ACTIONS = ["excuse", "reopen", "dismiss"] as const;
export type SettleAction = (typeof SETTLE_ACTIONS)[number];

const HOW_MANY = `Send from 1 to ${LIMITS.tasksPerRequest} tasks`;

export const settleRequest = body({
  action: z.enum(SETTLE_ACTIONS, "The action must be excuse, reopen or dismiss"),
  reason: reopenRequest.shape.reason,
  tasks: z
    .array(body({ id: sentTaskId, ...seenByManager.shape }), HOW_MANY)
    .min(1, HOW_MANY)
    .max(LIMITS.tasksPerRequest, HOW_MANY),
});
export type SettleRequest = z.infer<typeof settleRequest>;

export const settledSchema = z.object({
  settled: z.array(taskIdSchema).describe("Now as the action wants them."),
  skipped: z.array(taskIdSchema).describe("Gone, or changed since the caller saw them."),
});
export type Settled = z.infer<typeof settledSchema>;
