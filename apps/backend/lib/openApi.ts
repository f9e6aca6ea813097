import {
  type Audience,
  errorSchema,
  ROUTES,
  type Route,
  type RouteName,
  splitRouteName,
} from "@shiftpoints/contract";
import * as z from "zod/mini";

import { PLANNING_ROUTES } from "./heavyRoutes";

const BEARER = "bearer";

const NO_TOKEN = { 401: "No valid token" };
const GUARD_REFUSALS: Record<Audience, Record<number, string>> = {
  anyone: {},
  user: NO_TOKEN,
  memberOrFormer: { ...NO_TOKEN, 403: "no_membership or membership_inactive" },
  member: { ...NO_TOKEN, 403: "no_membership or membership_inactive" },
  managerOrLead: {
    ...NO_TOKEN,
    403: "no_membership, membership_inactive, manager_only, or own_work for a lead",
  },
  manager: { ...NO_TOKEN, 403: "no_membership, membership_inactive or manager_only" },
};

/** Every status with which a route can refuse, and what it means there. */
function refusalsOf(name: RouteName, spec: Route) {
  const { who, params, query, body } = spec;
  return {
    ...((params || query || body) && { 400: "The request is malformed or breaks a limit" }),
    ...GUARD_REFUSALS[who],
    ...(body && { 413: "The body is too large" }),
    ...(PLANNING_ROUTES.includes(name) && { 429: "Too many of the company's changes are waiting" }),
    ...spec.refusals,
    503: "The database is unreachable; safe to retry",
  };
}

/** Leaves out what a format or "integer" says already. */
function shorten({ jsonSchema }: { jsonSchema: z.core.JSONSchema.BaseSchema }) {
  if (jsonSchema.format) jsonSchema.pattern = undefined;
  if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) jsonSchema.maximum = undefined;
}

export function openApiDocument(info: { title: string; version: string }): Record<string, unknown> {
  const schemas = {};

  /** An object's fields as JSON Schema. The named schemas that they refer to join `schemas`. */
  function fieldsOf(object: z.ZodMiniObject) {
    const json = z.toJSONSchema(object, { io: "input", override: shorten });
    Object.assign(schemas, json.$defs);
    return { fields: json.properties ?? {}, required: json.required ?? [] };
  }

  function parametersIn(place: "path" | "query", object: z.ZodMiniObject = z.object({})) {
    const { fields, required } = fieldsOf(object);
    return Object.entries(fields).map(([name, schema]) => ({
      name,
      in: place,
      required: required.includes(name),
      description: typeof schema === "object" ? schema.description : undefined,
      schema,
    }));
  }

  const contentOf = (schema: z.ZodMiniType, binaryType?: string) =>
    binaryType
      ? { [binaryType]: {} }
      : { "application/json": fieldsOf(z.object({ schema })).fields };
  const refusalContent = contentOf(errorSchema);

  function operationOf(name: RouteName, method: string) {
    const spec: Route = ROUTES[name];
    const { summary, who, params, query, body, answer, status = 200 } = spec;
    const refusals = Object.entries(refusalsOf(name, spec)).map(([refusal, description]) => [
      refusal,
      { description, content: refusalContent },
    ]);
    return {
      summary,
      security: who === "anyone" ? [] : [{ [BEARER]: [] }],
      parameters: (params || query) && [
        ...parametersIn("path", params),
        ...parametersIn("query", query),
      ],
      requestBody: body && { content: contentOf(body, spec.bodyType) },
      responses: {
        [status]: { description: summary, content: answer && contentOf(answer, spec.answerType) },
        ...(method === "GET" && !spec.answerType && { 304: { description: "Nothing changed" } }),
        ...Object.fromEntries(refusals),
      },
    };
  }

  const paths: Record<string, object> = {};
  for (const name of Object.keys(ROUTES) as RouteName[]) {
    const { method, path } = splitRouteName(name);
    paths[path] = { ...paths[path], [method.toLowerCase()]: operationOf(name, method) };
  }

  const securitySchemes = { [BEARER]: { type: "http", scheme: "bearer" } };
  const document = { openapi: "3.1.0", info, components: { securitySchemes, schemas }, paths };
  return JSON.parse(JSON.stringify(document).replaceAll("#/$defs/", "#/components/schemas/"));
}
