import { groupIdSchema, problemIdSchema, problemSchema, taskIdSchema } from "@shiftpoints/contract";
import * as z from "zod/mini";

import { everyAction } from "../action";
import type { Kind } from "./table";

/** Its id is the problem's, and `note` is its text. */
const schema = z.extend(everyAction, {
  kind: z.literal("problem"),
  id: problemIdSchema,
  /** It changes no task, and must not wait behind a task's other actions. */
  taskId: z.null(),
  /** The task that `title` names. Without one, that is empty. */
  foundAtTaskId: z.nullable(taskIdSchema),
  /** Where it is, if she has said so. */
  groupId: z.optional(groupIdSchema),
  photoIds: z.array(z.string()),
  /** The bad readings of a completion that was refused on the spot. */
  readings: problemSchema.shape.readings,
  madeAt: z.iso.datetime(),
});
export type ProblemAction = z.infer<typeof schema>;

export const problem: Kind<ProblemAction> = {
  schema,
  timeOf: ({ madeAt }) => madeAt,
  photoIdsOf: ({ photoIds }) => photoIds,
};
