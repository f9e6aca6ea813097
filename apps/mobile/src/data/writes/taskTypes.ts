import type {
  TaskType,
  TaskTypeChangeRequest,
  TaskTypeId,
  TaskTypeRequest,
} from "@shiftpoints/contract";

import { ApiRefusal, isRefusal } from "../http/apiError";
import type { Resource } from "../http/copy";
import { requestTo } from "../http/request";
import type { Workspace } from "../session/workspace";
import { type Amend, managerWrite, withItem } from "./managerWrite";

export const taskTypesResource: Resource<{ taskTypes: TaskType[] }> = {
  key: "taskTypes",
  ...requestTo("GET /task-types"),
};

const showType = (type: TaskType, amend: Amend) =>
  Promise.all([
    amend.resource(taskTypesResource, ({ taskTypes }) => ({
      taskTypes: withItem(taskTypes, type),
    })),
    amend.days((day) => ({
      ...day,
      tasks: day.tasks.map((task) =>
        task.typeId === type.id ? { ...task, typeName: type.name, typeColor: type.color } : task,
      ),
    })),
  ]);

async function hasVeryType({ send }: Workspace, { name, color }: TaskTypeRequest) {
  const { data } = await send(requestTo("GET /task-types"));
  return data.taskTypes.some((type) => type.name === name && type.color === color);
}

const changeOf = (id: TaskTypeId, body: TaskTypeChangeRequest) =>
  requestTo("PATCH /task-types/{id}", { params: { id }, body });

export const changeTaskType = (workspace: Workspace, id: TaskTypeId, body: TaskTypeChangeRequest) =>
  managerWrite(workspace, changeOf(id, body), showType);

/** One form's tries at adding a type. The server refuses a name that is taken. */
export function createTypeAdder(workspace: Workspace) {
  const unansweredNames = new Set<string>();
  return async (body: TaskTypeRequest) => {
    try {
      await managerWrite(workspace, requestTo("POST /task-types", { body }), showType);
    } catch (error) {
      if (!(error instanceof ApiRefusal)) unansweredNames.add(body.name);
      // The name may be taken by what an unanswered try left behind.
      const mayBeOwn = isRefusal(error, 409) && unansweredNames.has(body.name);
      if (!mayBeOwn || !(await hasVeryType(workspace, body))) throw error;
    }
  };
}

/** The types to choose from: those in use, and a retired one that is already chosen. */
export const offeredTypes = (types: readonly TaskType[], ...chosenIds: (string | undefined)[]) =>
  types.filter((type) => !type.retired || chosenIds.includes(type.id));
