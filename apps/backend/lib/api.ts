import { OpenAPIHono } from "@hono/zod-openapi";
import { LIMITS } from "@shiftpoints/contract";
import type { Context } from "hono";

import { isUnreachable } from "../infra/database/database";
import { ApiError, notFound } from "./apiError";
import { describeError } from "./describeError";
import { BEARER, describeRoute } from "./openApi";
import { type ApiEnv, parseJson, readBytes, validate } from "./request";
import { commonHeaders, errorResponse, jsonResponse } from "./response";
import type { AddRoute, RouteSpec } from "./route";
import type { Services } from "./services";

const PREFLIGHT_HEADERS = {
  "access-control-allow-methods": "GET, POST, PUT, PATCH, DELETE",
  // The wildcard covers every header but this one.
  "access-control-allow-headers": "authorization, *",
  "access-control-max-age": "86400",
};

function readBody(c: Context<ApiEnv>, { body, bodyType }: RouteSpec) {
  if (!body) return undefined;
  return readBytes(c, bodyType ? LIMITS.photoBytes : LIMITS.jsonBodyBytes);
}

/** An empty Hono app, and the one way to give it a route. Errors become HTTP here and only here. */
export function createApi({ clock, logger }: Services) {
  const app = new OpenAPIHono<ApiEnv>();

  function toApiError(error: unknown, route: string): ApiError {
    if (error instanceof ApiError) return error;
    if (isUnreachable(error)) {
      logger.warn({ route, error: describeError(error) }, "The database is unreachable");
      const message = "The server cannot reach its database. Try again in a moment.";
      return new ApiError(503, "unavailable", message, { retryAfterSeconds: 5 });
    }
    logger.error({ route, error: describeError(error) }, "A request failed");
    return new ApiError(500, "internal_error", "Something went wrong on the server");
  }

  const addRoute: AddRoute = (spec, handle) => {
    const { method, path, status = 200 } = spec;
    const route = `${method.toUpperCase()} ${path}`;
    app.openAPIRegistry.registerPath(describeRoute(spec));

    app.on(method, path.replace(/{(\w+)}/g, ":$1"), async (c) => {
      const headers = commonHeaders(clock());
      try {
        // The caller is judged once the body is in, so a slow body cannot outlast a removal.
        const bytes = await readBody(c, spec);
        const answer = await handle({
          caller: await spec.guard.admit(c.req.header("authorization")),
          params: validate(spec.params, spec.params && c.req.param()),
          query: validate(spec.query, spec.query && c.req.query()),
          body: validate(spec.body, bytes && !spec.bodyType ? parseJson(bytes) : bytes),
        });
        if (!spec.answer) return new Response(null, { status, headers });
        if (spec.answerType && answer instanceof Uint8Array) {
          headers["content-type"] = spec.answerType;
          return new Response(new Uint8Array(answer), { status, headers });
        }
        return jsonResponse(c, answer, status, headers);
      } catch (error) {
        return errorResponse(c, toApiError(error, route), headers);
      }
    });
  };

  app.openAPIRegistry.registerComponent("securitySchemes", BEARER, {
    type: "http",
    scheme: "bearer",
  });
  app.options("*", () => {
    const headers = { ...commonHeaders(clock()), ...PREFLIGHT_HEADERS };
    return new Response(null, { status: 204, headers });
  });
  app.notFound((c) => errorResponse(c, notFound("Address"), commonHeaders(clock())));
  app.onError((error, c) => errorResponse(c, toApiError(error, "other"), commonHeaders(clock())));

  return { app, addRoute };
}
