import * as z from "zod";

import type { RouteTable } from "./route";

export const serverRoutes = {
  "GET /health": {
    summary: "Answers once the database does",
    who: "anyone",
    answer: z.object({ status: z.string() }),
  },
  "GET /openapi.json": {
    summary: "This document",
    who: "anyone",
    answer: z.looseObject({}),
  },
} satisfies RouteTable;
