import * as z from "zod";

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
    refusals: { ...NO_MEMBER, 409: "last_manager, or already_member of another company" },
  },
} satisfies RouteTable;
