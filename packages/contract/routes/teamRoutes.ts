import * as z from "zod/mini";

import { resetLinkSchema } from "../account";
import { idInAddress } from "../ids";
import { memberChangeRequest, memberSchema } from "../team";
import type { RouteTable } from "./route";

const NO_MEMBER = { 404: "No such member" };

export const teamRoutes = {
  "PATCH /team/{userId}": {
    summary: "Change a member's role, or remove or restore them",
    who: "manager",
    params: z.object({ userId: idInAddress<"UserId">() }),
    body: memberChangeRequest,
    answer: memberSchema,
    refusals: {
      ...NO_MEMBER,
      409: "last_manager, member_changed, has_left, or already_member of another company",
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
      403: "manager_only, or reset_not_allowed: ever a manager, removed, or once in another company",
    },
  },
} satisfies RouteTable;
