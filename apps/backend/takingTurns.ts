import { type Joined, LIMITS, type RouteName, type Routes } from "@shiftpoints/contract";

import { tryToFinishAligning } from "./feature/routine/finishAligning";
import type { ActiveMember } from "./lib/caller";
import type { Handlers } from "./lib/handlers";
import { PLANNING_ROUTES, REPORT_ROUTES, WHOLE_COMPANY_READS } from "./lib/heavyRoutes";
import type { Services } from "./lib/services";
import { createTurns } from "./lib/turns";

type MembersHandler = (request: { caller: ActiveMember }) => Promise<unknown>;

/** Makes a company's heavy requests wait for each other, so that other companies need not. */
export function takingTurns(services: Services, handlers: Handlers<Routes>): Handlers<Routes> {
  const inWritingTurn = createTurns({
    mostInHandForOneKey: LIMITS.planningRequestsAtOnce,
    busy: "refusal.busySaving",
  });
  const inReadingTurn = createTurns();
  const handlerOf = (route: RouteName) => handlers[route] as MembersHandler;
  const queued: Record<string, MembersHandler> = {};

  for (const route of PLANNING_ROUTES) {
    queued[route] = (request) =>
      inWritingTurn(request.caller.companyId, async () => {
        const answer = await handlerOf(route)(request);
        await tryToFinishAligning(services, request.caller);
        return answer;
      });
  }
  // A lead reads little, so she does not wait behind a manager who reads the whole company.
  for (const route of WHOLE_COMPANY_READS) {
    queued[route] = (request) => {
      const { companyId, role } = request.caller;
      return inReadingTurn(`${route} ${companyId} ${role}`, () => handlerOf(route)(request));
    };
  }
  // A report can take seconds, so not even a colleague waits for it.
  for (const route of REPORT_ROUTES) {
    queued[route] = (request) =>
      inReadingTurn(request.caller.userId, () => handlerOf(route)(request));
  }
  return {
    ...handlers,
    ...queued,
    // She has no company to take turns in, but her first week should hold her groups' routines.
    "POST /join": async (request) => {
      const joined = (await handlers["POST /join"](request)) as Joined;
      if (joined.membership.groupIds.length > 0) {
        await tryToFinishAligning(services, { companyId: joined.company.id });
      }
      return joined;
    },
  };
}
