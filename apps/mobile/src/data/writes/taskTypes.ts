import type { TaskType, TaskTypeId, TaskTypeRequest } from "@shiftpoints/contract";

import type { Resource } from "../answers/resource";
import { isRefusal } from "../http/apiError";
import { requestTo } from "../http/request";
import type { Workspace } from "../session/workspace";
import { type Amend, managerWrite } from "./managerWrite";

export const taskTypesResource: Resource<{ taskTypes: TaskType[] }> = {
  key: "taskTypes",
  ...requestTo("GET /task-types"),
};

const showType = (type: TaskType, amend: Amend) =>
  Promise.all([
    amend.resource(taskTypesResource, ({ taskTypes }) => ({
      taskTypes: taskTypes.some(({ id }) => id === type.id)
        ? taskTypes.map((held) => (held.id === type.id ? type : held))
        : [...taskTypes, type],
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

/** Adds a type, or changes the one with `id`. The server refuses a name that is taken. */
export async function saveTaskType(workspace: Workspace, body: TaskTypeRequest, id?: TaskTypeId) {
  const request = id
    ? requestTo("PATCH /task-types/{id}", { params: { id }, body })
    : requestTo("POST /task-types", { body });
  try {
    await managerWrite(workspace, request, showType);
  } catch (error) {
    // The name may be taken by what an unanswered try left behind.
    const isAlreadyAdded = !id && isRefusal(error, 409) && (await hasVeryType(workspace, body));
    if (!isAlreadyAdded) throw error;
  }
}
