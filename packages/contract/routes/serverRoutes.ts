import * as z from "zod/mini";

import { crashRequest } from "../crash";
import { serverFactsSchema } from "../server";
import type { RouteTable } from "./route";

export const serverRoutes = {
  "GET /health": {
    summary: "Answers while the database takes writes",
    who: "anyone",
    answer: z.object({ status: z.string(), lastBackupAgeSeconds: z.nullable(z.number()) }),
  },
  "GET /server": {
    summary: "What this server lets a newcomer do",
    who: "anyone",
    answer: serverFactsSchema,
  },
  "POST /crashes": {
    summary: "Write a crash of the app to the server's log",
    who: "user",
    body: crashRequest,
    status: 204,
    refusals: { 429: "Too many reports" },
  },
  "GET /openapi.json": {
    summary: "This document",
    who: "anyone",
    answer: z.looseObject({}),
  },
} satisfies RouteTable;
