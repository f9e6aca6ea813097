import type { CompanyId, TaskType, TaskTypeId, TaskTypeRequest } from "@shiftpoints/contract";
import { taskTypes } from "@shiftpoints/infra/schema";
import { and, eq, sql } from "drizzle-orm";

import { prepared, type Queryable, type Slot } from "../../infra/database/database";

const fields = {
  id: taskTypes.id,
  companyId: taskTypes.companyId,
  name: taskTypes.name,
  color: taskTypes.color,
};

type TypeKey = { companyId: CompanyId; id: TaskTypeId };

const isType = ({ companyId, id }: TypeKey) =>
  and(eq(taskTypes.companyId, companyId), eq(taskTypes.id, id));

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

export async function updateTaskType(
  db: Queryable,
  key: TypeKey,
  change: Partial<TaskTypeRequest>,
) {
  const [updated] = await db
    .update(taskTypes)
    .set({ name: change.name ?? sql`name`, color: change.color })
    .where(isType(key))
    .returning(fields);
  return updated;
}
