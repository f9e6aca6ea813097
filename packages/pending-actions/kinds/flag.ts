import { FLAG_REASONS, flagsWithOwn, taskIdSchema } from "@shiftpoints/contract";
import { flagRefusal, photoIdsOf } from "@shiftpoints/rules";
import * as z from "zod/mini";

import { everyAction, seenAgainst } from "../action";
import { answerFields } from "../answers";
import type { Kind, PendingAction } from "./table";

const schema = z.extend(everyAction, {
  kind: z.literal("flag"),
  taskId: taskIdSchema,
  /** Null withdraws the task's flag. */
  reason: z.nullable(z.enum(FLAG_REASONS)),
  madeAt: z.iso.datetime(),
  ...answerFields,
});
export type FlagAction = z.infer<typeof schema>;

export const isMistakeFlag = (action: PendingAction): boolean =>
  action.kind === "flag" && action.reason === "mistake";

export const flag: Kind<FlagAction> = {
  schema,
  timeOf: ({ madeAt }) => madeAt,
  offersItsNote: (action) => Boolean(action.refusal) && !isMistakeFlag(action),
  photoIdsOf: ({ results = [] }) => photoIdsOf(results),

  layOver(task, action) {
    const { reason, note, madeAt: at, steps, results } = action;
    if (!reason) return { ...task, ...flagsWithOwn(task, null), unsentFlag: action };
    const seen = seenAgainst(task, action);
    if (flagRefusal(task, { reason, flaggedAt: Date.parse(at), seen })) return task;
    const raised = {
      reason,
      note,
      at,
      userId: task.assigneeId,
      ...(results && { steps, results }),
    };
    return { ...task, ...flagsWithOwn(task, raised), unsentFlag: action };
  },

  // A refusal is over once a later flag or completion carries its note, and answers if it had any.
  isMadeUpFor({ taskId, note, results }, later) {
    if (results && later.kind === "flag" && !later.results) return false;
    const carriesNote = later.kind === "flag" ? Boolean(later.reason) : later.kind === "completion";
    return later.taskId === taskId && carriesNote && (later.note ?? "").includes(note ?? "");
  },
};
