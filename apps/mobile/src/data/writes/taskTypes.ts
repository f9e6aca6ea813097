import type { TaskType, TaskTypeId, TaskTypeRequest } from "@shiftpoints/contract";

import type { Resource } from "../answers/resource";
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

const nameKey = (name: string) => name.normalize("NFKC").toLowerCase();

/** Adds a type, or changes the one with `id`. A type is for ever, so no name is added twice. */
export async function saveTaskType(workspace: Workspace, body: TaskTypeRequest, id?: TaskTypeId) {
  const { data } = await workspace.send(requestTo("GET /task-types"));
  const namesakes = data.taskTypes.filter((type) => nameKey(type.name) === nameKey(body.name));
  // Without an id, the very same type is what an unanswered try left behind.
  const same = namesakes.find((type) =>
    id ? type.id === id : type.name === body.name && type.color === body.color,
  );
  if (namesakes.length > 0 && !same) return "nameTaken";

  const savedId = same?.id ?? id;
  const request = savedId
    ? requestTo("PATCH /task-types/{id}", { params: { id: savedId }, body })
    : requestTo("POST /task-types", { body });
  await managerWrite(workspace, request, showType);
  return "saved";
}
