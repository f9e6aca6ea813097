import {
  type Group,
  type GroupChangeRequest,
  type GroupId,
  type GroupRequest,
  groupIdSchema,
} from "@shiftpoints/contract";

import { groupsResource } from "../browse/resources";
import { isRefusal } from "../http/apiError";
import { requestTo } from "../http/request";
import type { Workspace } from "../session/workspace";
import { createOnce } from "./createOnce";
import { type Amend, managerWrite, withItem } from "./managerWrite";

const showGroup = (group: Group, amend: Amend) =>
  amend.resource(groupsResource, (held) => ({ ...held, groups: withItem(held.groups, group) }));

/** Refused with `group_changed` if the group is no longer as it was shown. */
export function changeGroup(workspace: Workspace, shown: Group, change: GroupChangeRequest) {
  const body = { ...change, seenUpdatedAt: shown.updatedAt };
  const request = requestTo("PATCH /groups/{id}", { params: { id: shown.id }, body });
  return managerWrite(workspace, request, showGroup);
}

export async function deleteGroup(workspace: Workspace, id: GroupId) {
  await managerWrite(workspace, requestTo("DELETE /groups/{id}", { params: { id } }), (_, amend) =>
    amend.resource(groupsResource, (held) => ({
      ...held,
      groups: held.groups.filter((group) => group.id !== id),
    })),
  ).catch((error) => {
    // The try at making it, which is being taken back, never got through.
    if (!isRefusal(error, 404)) throw error;
  });
}

/** One form's tries at saving a new group. */
export const createGroupAdder = (workspace: Workspace) =>
  createOnce<Omit<GroupRequest, "id">, GroupId>({
    idSchema: groupIdSchema,
    async create(groups) {
      for (const body of groups) {
        await managerWrite(workspace, requestTo("POST /groups", { body }), showGroup);
      }
    },
    async remove(ids) {
      for (const id of ids) await deleteGroup(workspace, id);
    },
  });
