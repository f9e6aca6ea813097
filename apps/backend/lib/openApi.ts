import type { RouteConfig } from "@hono/zod-openapi";
import { errorSchema } from "@shiftpoints/contract";
import type * as z from "zod";

import type { RouteSpec } from "./route";

export const BEARER = "bearer";

const contentOf = (schema: z.ZodType, binaryType?: string) =>
  binaryType ? { [binaryType]: {} } : { "application/json": { schema } };

export function describeRoute(spec: RouteSpec): RouteConfig {
  const { method, path, summary, guard, params, query, body, answer, status = 200 } = spec;
  const refusals = {
    ...((params || query || body) && { 400: "The request is malformed or breaks a limit" }),
    ...guard.refusals,
    ...(body && { 413: "The body is too large" }),
    ...spec.refusals,
    503: "The database is unreachable; safe to retry",
  };

  return {
    method,
    path,
    summary,
    security: guard.needsToken ? [{ [BEARER]: [] }] : [],
    request: { params, query, body: body && { content: contentOf(body, spec.bodyType) } },
    responses: {
      [status]: { description: summary, content: answer && contentOf(answer, spec.answerType) },
      ...(method === "get" && !spec.answerType && { 304: { description: "Nothing changed" } }),
      ...Object.fromEntries(
        Object.entries(refusals).map(([refusal, description]) => [
          refusal,
          { description, content: contentOf(errorSchema) },
        ]),
      ),
    },
  };
}
