import * as z from "zod/mini";

import { groupChangeRequest, groupRequest, groupSchema, groupsQuery, groupsSchema } from "../group";
import { idInAddress } from "../ids";
import type { RouteTable } from "./route";

const groupParams = z.object({ id: idInAddress<"GroupId">() });

export const groupRoutes = {
  "GET /groups": {
    summary: "The company's groups, or those that the caller leads",
    who: "managerOrLead",
    query: groupsQuery,
    answer: groupsSchema,
  },
  "POST /groups": {
    summary: "Make a group: a site, a department or a client",
    who: "manager",
    body: groupRequest,
    status: 201,
    answer: groupSchema,
    refusals: { 404: "No such member", 409: "name_taken, id_taken or member_removed" },
  },
  "PATCH /groups/{id}": {
    summary: "Rename a group, or replace its people or its leads",
    who: "manager",
    params: groupParams,
    body: groupChangeRequest,
    answer: groupSchema,
    refusals: {
      404: "No such group or member",
      409: "name_taken, group_changed or member_removed",
    },
  },
  "DELETE /groups/{id}": {
    summary: "Delete a group. Its past work keeps its name",
    who: "manager",
    params: groupParams,
    status: 204,
    refusals: { 404: "No such group" },
  },
} satisfies RouteTable;
