import {
  memberChangeRequest,
  memberSchema,
  shiftsRequest,
  shiftsSchema,
} from "@shiftpoints/contract";
import * as z from "zod";

import { recordId } from "../../lib/ids";
import type { Feature } from "../../lib/route";
import { createTeamUsecase } from "./teamUsecase";

const NO_MEMBER = { 404: "No such member" };

export const teamRoutes: Feature = (route, guards, services) => {
  const team = createTeamUsecase(services);

  route(
    {
      method: "patch",
      path: "/team/{userId}",
      summary: "Change a member's role, or remove or restore them",
      guard: guards.manager,
      params: z.object({ userId: z.string() }),
      body: memberChangeRequest,
      answer: memberSchema,
      refusals: { ...NO_MEMBER, 409: "last_manager, or already_member of another company" },
    },
    ({ caller, params, body }) =>
      team.changeMember(caller, recordId(params.userId, "Member"), body),
  );

  route(
    {
      method: "put",
      path: "/shifts",
      summary: "Replace a member's weekly shifts",
      guard: guards.manager,
      body: shiftsRequest,
      answer: shiftsSchema,
      refusals: NO_MEMBER,
    },
    async ({ caller, body }) => ({ shifts: await team.replaceShifts(caller, body) }),
  );
};
