import * as z from "zod";

import { serverFactsSchema } from "../server";
import type { RouteTable } from "./route";

export const serverRoutes = {
  "GET /health": {
    summary: "Answers once the database does",
    who: "anyone",
    answer: z.object({ status: z.string() }),
  },
  "GET /server": {
    summary: "What this server lets a newcomer do",
    who: "anyone",
    answer: serverFactsSchema,
  },
  "GET /openapi.json": {
    summary: "This document",
    who: "anyone",
    answer: z.looseObject({}),
  },
} satisfies RouteTable;
