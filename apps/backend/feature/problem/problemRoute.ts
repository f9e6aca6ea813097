import type { problemRoutes } from "@shiftpoints/contract";
import { presentAt } from "@shiftpoints/rules";

import type { Handlers } from "../../lib/handlers";
import { recordId } from "../../lib/ids";
import type { Scope } from "../../lib/scope";
import type { Services } from "../../lib/services";
import { readProblem, readProblems } from "./problemLists";
import { createProblemUsecase } from "./problemUsecase";

export function problemHandlers(services: Services): Handlers<typeof problemRoutes> {
  const { database, clock } = services;
  const problems = createProblemUsecase(services);

  return {
    "POST /problems": ({ caller, body }) => problems.report(caller, body),

    "GET /problems": ({ caller, query }) => {
      const asEmployee: Scope = { ...caller.scope, role: "employee", leadGroupIds: [] };
      const reader = query.mine === "true" ? { ...caller, scope: asEmployee } : caller;
      return readProblems(database.db, reader, query, presentAt(clock(), caller.zone));
    },

    "POST /problems/{id}/close": ({ caller, params, body }) =>
      problems.close(caller, recordId(params.id, "Problem"), body.note),

    "GET /problems/{id}": ({ caller, params }) =>
      readProblem(
        database.db,
        caller,
        recordId(params.id, "Problem"),
        presentAt(clock(), caller.zone),
      ),
  };
}
