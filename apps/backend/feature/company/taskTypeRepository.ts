import type { CompanyId, TaskType, TaskTypeRequest } from "@shiftpoints/contract";
import { taskTypes } from "@shiftpoints/infra/schema";
import { eq } from "drizzle-orm";

import { prepared, type Queryable, type Slot } from "../../infra/database/database";

const fields = {
  id: taskTypes.id,
  companyId: taskTypes.companyId,
  name: taskTypes.name,
  color: taskTypes.color,
  retired: taskTypes.retired,
};

/** In the order in which they were made. */
export const listTaskTypes = prepared("listTaskTypes", (db, slot: Slot<{ companyId: CompanyId }>) =>
  db
    .select(fields)
    .from(taskTypes)
    .where(eq(taskTypes.companyId, slot("companyId")))
    .orderBy(taskTypes.serial),
);

export const insertTaskTypes = (
  db: Queryable,
  companyId: CompanyId,
  types: TaskTypeRequest[],
): Promise<TaskType[]> =>
  db
    .insert(taskTypes)
    .values(types.map((type) => ({ ...type, companyId })))
    .returning(fields);

export async function updateTaskType(tx: Queryable, { id, name, color, retired }: TaskType) {
  await tx.update(taskTypes).set({ name, color, retired }).where(eq(taskTypes.id, id));
}
