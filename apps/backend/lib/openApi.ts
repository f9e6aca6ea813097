import { OpenAPIHono, type RouteConfig } from "@hono/zod-openapi";
import {
  type Audience,
  errorSchema,
  ROUTES,
  type Route,
  type RouteName,
  splitRouteName,
} from "@shiftpoints/contract";
import type * as z from "zod";

const BEARER = "bearer";

const NO_TOKEN = { 401: "No valid token" };
const GUARD_REFUSALS: Record<Audience, Record<number, string>> = {
  anyone: {},
  user: NO_TOKEN,
  memberOrFormer: { ...NO_TOKEN, 403: "no_membership or membership_inactive" },
  member: { ...NO_TOKEN, 403: "no_membership or membership_inactive" },
  manager: { ...NO_TOKEN, 403: "no_membership, membership_inactive or manager_only" },
};

const contentOf = (schema: z.ZodType, binaryType?: string) =>
  binaryType ? { [binaryType]: {} } : { "application/json": { schema } };

export function describeRoute(name: RouteName): RouteConfig {
  const spec: Route = ROUTES[name];
  const { method, path } = splitRouteName(name);
  const { summary, who, params, query, body, answer, status = 200 } = spec;
  const refusals = {
    ...((params || query || body) && { 400: "The request is malformed or breaks a limit" }),
    ...GUARD_REFUSALS[who],
    ...(body && { 413: "The body is too large" }),
    ...spec.refusals,
    503: "The database is unreachable; safe to retry",
  };

  return {
    method: method.toLowerCase() as Lowercase<typeof method>,
    path,
    summary,
    security: who === "anyone" ? [] : [{ [BEARER]: [] }],
    request: { params, query, body: body && { content: contentOf(body, spec.bodyType) } },
    responses: {
      [status]: { description: summary, content: answer && contentOf(answer, spec.answerType) },
      ...(method === "GET" && !spec.answerType && { 304: { description: "Nothing changed" } }),
      ...Object.fromEntries(
        Object.entries(refusals).map(([refusal, description]) => [
          refusal,
          { description, content: contentOf(errorSchema) },
        ]),
      ),
    },
  };
}

export function openApiDocument(info: { title: string; version: string }) {
  const api = new OpenAPIHono();
  const registry = api.openAPIRegistry;
  registry.registerComponent("securitySchemes", BEARER, { type: "http", scheme: "bearer" });
  for (const name of Object.keys(ROUTES) as RouteName[]) registry.registerPath(describeRoute(name));
  return api.getOpenAPI31Document({ openapi: "3.1.0", info });
}
