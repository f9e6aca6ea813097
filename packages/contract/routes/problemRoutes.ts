import * as z from "zod/mini";

import { idInAddress } from "../ids";
import {
  closeProblemRequest,
  problemRequest,
  problemSchema,
  problemsQuery,
  problemsSchema,
} from "../problem";
import type { RouteTable } from "./route";

const params = z.object({ id: idInAddress<"ProblemId">() });

export const problemRoutes = {
  "POST /problems": {
    summary: "Tell the managers of a problem. With an id it is safe to repeat",
    who: "memberOrFormer",
    body: problemRequest,
    answer: problemSchema,
    status: 201,
    refusals: {
      404: "The caller was never in that company",
      409: "id_taken, or member_removed if it is for a company that the caller has left for another",
      422: "proof_missing if a photo is somebody else's",
      429: "Too many problems, or photos still to come",
    },
  },
  "GET /problems": {
    summary: "The caller's own problems, and those that she oversees",
    who: "member",
    query: problemsQuery,
    answer: problemsSchema,
    refusals: { 404: "No such group among those that she oversees" },
  },
  "GET /problems/{id}": {
    summary:
      "One problem, for whoever oversees it, its reporter, or whoever has a task made from it",
    who: "member",
    params,
    answer: problemSchema,
    refusals: { 404: "No such problem that the caller may see" },
  },
  "POST /problems/{id}/close": {
    summary: "Close a problem for good, and tell its reporter. Safe to repeat",
    who: "managerOrLead",
    params,
    body: closeProblemRequest,
    status: 204,
    refusals: { 404: "No such problem", 409: "problem_closed if somebody else has closed it" },
  },
} satisfies RouteTable;
