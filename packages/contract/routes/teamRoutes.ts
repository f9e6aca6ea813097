import * as z from "zod/mini";

import { resetLinkSchema, signInLinkSchema } from "../account";
import { idInAddress } from "../ids";
import { memberChangeRequest, memberSchema, newMemberRequest, newMembersRequest } from "../team";
import type { RouteTable } from "./route";

const NO_MEMBER = { 404: "No such member" };
const NOT_ADDED = {
  404: "No such group",
  409: "id_taken",
  429: "The company has added its day's people",
};

export const teamRoutes = {
  "POST /team": {
    summary: "Add an employee by name alone",
    who: "manager",
    body: newMemberRequest,
    status: 201,
    answer: memberSchema,
    refusals: NOT_ADDED,
  },
  "POST /team/batch": {
    summary: "Add many employees by name alone: all of them, or none",
    who: "manager",
    body: newMembersRequest,
    status: 201,
    answer: z.object({ members: z.array(memberSchema) }),
    refusals: NOT_ADDED,
  },
  "PATCH /team/{userId}": {
    summary: "Change a member's role, or remove or restore them",
    who: "manager",
    params: z.object({ userId: idInAddress<"UserId">() }),
    body: memberChangeRequest,
    answer: memberSchema,
    refusals: {
      ...NO_MEMBER,
      409: "last_manager, member_changed, has_left, credentials_needed, or already_member of another company",
    },
  },
  "POST /team/{userId}/reset-link": {
    summary: "Make a one-hour link with which an employee chooses a new password",
    who: "manager",
    params: z.object({ userId: idInAddress<"UserId">() }),
    status: 201,
    answer: resetLinkSchema,
    refusals: {
      ...NO_MEMBER,
      403: "manager_only, or reset_not_allowed: no address, ever a manager, removed, or once in another company",
    },
  },
  "POST /team/{userId}/sign-in-link": {
    summary: "Make a link that signs an employee in once, within 7 days. It replaces her last one",
    who: "manager",
    params: z.object({ userId: idInAddress<"UserId">() }),
    status: 201,
    answer: signInLinkSchema,
    refusals: {
      ...NO_MEMBER,
      403: "manager_only, or link_not_allowed: removed, or without `canGetLink`",
    },
  },
} satisfies RouteTable;
