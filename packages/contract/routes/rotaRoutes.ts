import { LIMITS } from "../limits";
import { rotaQuery, rotaRequest, rotaSavedSchema, rotaWeekSchema } from "../rota";
import { shiftsRequest, shiftsSchema } from "../team";
import { forGroups, type RouteTable } from "./route";

const REFUSALS = { 404: "No such member", 409: "rota_changed: it is no longer as it was seen" };

export const rotaRoutes = {
  "PUT /shifts": {
    summary: "Set a member's weekly shifts from a date",
    who: "managerOrLead",
    body: shiftsRequest,
    answer: shiftsSchema,
    refusals: REFUSALS,
  },
  "GET /rota": {
    summary: "Every active member's shifts, absences and planned minutes in one week",
    ...forGroups,
    query: rotaQuery,
    answer: rotaWeekSchema,
  },
  "PUT /rota": {
    summary: "Give single days other hours, mark them off or away, or take that back",
    who: "managerOrLead",
    body: rotaRequest,
    mostBodyBytes: LIMITS.bulkBodyBytes,
    answer: rotaSavedSchema,
    refusals: REFUSALS,
  },
} satisfies RouteTable;
