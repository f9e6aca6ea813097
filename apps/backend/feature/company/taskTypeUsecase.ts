import {
  type CompanyId,
  LIMITS,
  type TaskType,
  type TaskTypeChangeRequest,
  type TaskTypeId,
  type TaskTypeRequest,
} from "@shiftpoints/contract";
import { phrase } from "@shiftpoints/i18n";
import { toInstant } from "@shiftpoints/rules";

import { onlyRow, type Queryable } from "../../infra/database/database";
import { ApiError, invalidField, notFound } from "../../lib/apiError";
import { nameKey } from "../../lib/nameKey";
import { raiseAllRevisions } from "../../lib/revision";
import type { Services } from "../../lib/services";
import { lockCompany } from "./companyRepository";
import { insertTaskTypes, listTaskTypes, updateTaskType } from "./taskTypeRepository";

// Not a unique index: release 1.0.0 allowed two types of one name, and those must stay.
function checkNameIsFree(types: TaskType[], name: string) {
  const namesake = types.find((type) => nameKey(type.name) === nameKey(name));
  if (namesake) {
    const message = namesake.retired ? "refusal.retiredTypeHasName" : "refusal.typeHasName";
    throw new ApiError(409, "name_taken", message, { fields: { name: message } });
  }
}

async function lockTypes(tx: Queryable, companyId: CompanyId) {
  await lockCompany(tx, companyId);
  return listTaskTypes(tx, { companyId });
}

export function createTaskTypeUsecase({ database: { transaction }, clock }: Services) {
  return {
    add: (companyId: CompanyId, request: TaskTypeRequest): Promise<TaskType> =>
      transaction(async (tx) => {
        const types = await lockTypes(tx, companyId);
        checkNameIsFree(types, request.name);
        if (types.length >= LIMITS.taskTypesPerCompany) {
          throw invalidField(
            "name",
            phrase("refusal.tooManyTypes", { most: LIMITS.taskTypesPerCompany }),
          );
        }
        return onlyRow(await insertTaskTypes(tx, companyId, [request]));
      }),

    change: (companyId: CompanyId, id: TaskTypeId, change: TaskTypeChangeRequest) =>
      transaction(async (tx): Promise<TaskType> => {
        const types = await lockTypes(tx, companyId);
        const before = types.find((type) => type.id === id);
        if (!before) throw notFound("Type");

        const after = { ...before, ...change };
        if (nameKey(after.name) !== nameKey(before.name)) checkNameIsFree(types, after.name);
        if (after.retired && types.every((type) => type.retired || type.id === id)) {
          throw invalidField("retired", "refusal.lastType");
        }
        // Every task shows its type's name and colour.
        await raiseAllRevisions(tx, companyId, toInstant(clock()));
        await updateTaskType(tx, after);
        return after;
      }),
  };
}
