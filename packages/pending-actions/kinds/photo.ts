import * as z from "zod/mini";

import { everyAction } from "../action";
import type { Kind } from "./table";

/** Its id is the photo's. The picture itself waits as a file, which the app keeps. */
const schema = z.extend(everyAction, {
  kind: z.literal("photo"),
  taskId: z.null(),
  madeAt: z.iso.datetime(),
  /** Otherwise it answers a step of the task that `title` names. */
  isOfProblem: z.boolean(),
});
export type PhotoAction = z.infer<typeof schema>;

export const photo: Kind<PhotoAction> = {
  schema,
  timeOf: ({ madeAt }) => madeAt,
  photoIdsOf: ({ id }) => [id],
  goesLast: true,
};
