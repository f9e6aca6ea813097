import {
  deviceRequest,
  prefsChangeRequest,
  prefsSchema,
  pushesQuery,
  pushesSchema,
} from "../notification";
import type { RouteTable } from "./route";

export const pushRoutes = {
  "GET /prefs": {
    summary: "The caller's notification preferences",
    who: "user",
    answer: prefsSchema,
  },
  "PUT /prefs": {
    summary: "Change some notification preferences",
    who: "user",
    body: prefsChangeRequest,
    answer: prefsSchema,
  },
  "PUT /devices": {
    summary: "Register an installation to the caller, for as long as this token lasts",
    who: "user",
    body: deviceRequest,
    status: 204,
  },
  "GET /pushes": {
    summary: "The caller's pushes after a given one, oldest first",
    who: "user",
    query: pushesQuery,
    answer: pushesSchema,
  },
} satisfies RouteTable;
