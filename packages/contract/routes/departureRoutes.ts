import * as z from "zod/mini";

import { accountDeletionBody } from "../account";
import { body, sentUserId } from "../fields";
import { idInAddress, routineIdSchema } from "../ids";
import { taskSchema } from "../task";
import { leaveQuery } from "../team";
import type { RouteTable } from "./route";

const LAST_MANAGER = { 409: "last_manager: the company has other members and no other manager" };

export const departureRoutes = {
  "GET /open-tasks": {
    summary: "A member's open and planned tasks: what a removal or leaving would let go of",
    who: "member",
    query: z.object({ userId: z.optional(idInAddress<"UserId">()) }),
    answer: z.object({
      tasks: z.array(taskSchema),
      soleRoutines: z
        ._default(z.array(z.object({ id: routineIdSchema, name: z.string() })), [])
        .check(z.describe("For a manager: the routines that list no other active member.")),
    }),
    refusals: { 404: "No such member" },
  },
  "POST /me/leave": {
    summary: "Leave the company. Its only member closes it by leaving",
    who: "member",
    query: leaveQuery,
    status: 204,
    refusals: LAST_MANAGER,
  },
  "DELETE /me": {
    summary: "Leave the company and delete the account. The company keeps the figures",
    who: "user",
    body: accountDeletionBody,
    status: 204,
    refusals: { ...LAST_MANAGER, 429: "Too many wrong passwords" },
  },
  "POST /auth/deletion/check": {
    summary: "Whether an account was deleted, for a caller whose token has ended",
    who: "anyone",
    body: body({ userId: sentUserId }),
    answer: z.object({ deleted: z.boolean() }),
  },
} satisfies RouteTable;
