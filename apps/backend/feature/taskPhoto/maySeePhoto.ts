import type { ProblemId, TaskId } from "@shiftpoints/contract";
import { problems } from "@shiftpoints/infra/schema";
import { and, eq } from "drizzle-orm";

import type { Queryable } from "../../infra/database/database";
import { findVisibleTask } from "../../ledger/taskRepository";
import type { ActiveMember } from "../../lib/caller";
import { isProblemVisibleTo } from "../../lib/visibleProblems";
import type { TaskPhoto } from "./taskPhotoRepository";

const maySeeProblem = async (db: Queryable, caller: ActiveMember, id: ProblemId) =>
  (await db.$count(problems, and(eq(problems.id, id), isProblemVisibleTo(caller)))) > 0;

/** Its taker may, and whoever may see a task or a problem that it was given for. */
export async function maySeePhoto(db: Queryable, caller: ActiveMember, photo: TaskPhoto) {
  if (photo.companyId !== caller.companyId) return false;
  if (photo.takerId === caller.userId) return true;
  for (const id of photo.subjectIds) {
    if (await findVisibleTask(db, caller, id as TaskId)) return true;
    if (await maySeeProblem(db, caller, id as ProblemId)) return true;
  }
  return false;
}
