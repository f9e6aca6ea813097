import {
  LIMITS,
  ROUTES,
  type Route,
  type RouteName,
  type Routes,
  splitRouteName,
  streamedBytes,
  type UserId,
} from "@shiftpoints/contract";
import { type Context, Hono } from "hono";

import { isUnreachable } from "../infra/database/database";
import { describeError } from "../infra/database/describeError";
import { acceptedHabits, acceptedLanguage } from "../infra/web/acceptedLanguage";
import { ApiError, notFound } from "./apiError";
import type { Guards } from "./caller";
import type { Handlers } from "./handlers";
import { type ApiEnv, parseJson, validate } from "./request";
import { readBytes, readPieces, skipRestOfBody } from "./requestBody";
import { answerResponse, commonHeaders, errorResponse } from "./response";
import type { Services } from "./services";
import { topicsOfCaller, type Waiting, type WakeOn } from "./waiting";

const PREFLIGHT_HEADERS = {
  "access-control-allow-methods": "GET, POST, PUT, PATCH, DELETE",
  // The wildcard covers every header but this one.
  "access-control-allow-headers": "authorization, *",
  "access-control-max-age": "86400",
};

/** The caller of a streamed body is judged before it, and again at its end. */
async function* streamBody(c: Context<ApiEnv>, mostBytes: number, admit: () => Promise<unknown>) {
  yield* readPieces(c, mostBytes);
  await admit();
}

const takesWait = ({ query }: Route) => query !== undefined && "wait" in query.shape;

const neverWoken: WakeOn = () => {};

type AnyHandler = (
  request: Record<
    "caller" | "params" | "query" | "body" | "ifNoneMatch" | "language" | "habits" | "wakeOn",
    unknown
  >,
) => unknown;

/** The route is named as the table has it, so nothing that the caller wrote is logged. */
type LogLine = {
  route: RouteName | "other";
  userId?: UserId;
  status?: number;
  code?: string;
  ms?: number;
};

/** Hono takes the first route that matches, so a fixed path goes before one with a parameter. */
export const fixedPathsFirst = (a: RouteName, b: RouteName) =>
  Number(a.includes("{")) - Number(b.includes("{"));

/** Serves the contract's routes with these handlers. Errors become HTTP here and only here. */
export function createApi(
  { clock, logger }: Services,
  guards: Guards,
  waiting: Waiting,
  handlers: Handlers<Routes>,
) {
  const app = new Hono<ApiEnv>();

  function toApiError(error: unknown, route: string): ApiError {
    if (error instanceof ApiError) return error;
    if (isUnreachable(error)) {
      logger.warn({ route, error: describeError(error) }, "The database is unreachable");
      const message = "refusal.noDatabase";
      return new ApiError(503, "unavailable", message, { retryAfterSeconds: 5 });
    }
    logger.error({ route, error: describeError(error) }, "A request failed");
    return new ApiError(500, "internal_error", "refusal.internal");
  }

  async function respond(c: Context<ApiEnv>, route: RouteName, line: LogLine, wakeOn?: WakeOn) {
    const spec: Route = ROUTES[route];
    // `Handlers` has already matched each handler to its route's schemas.
    const handle = handlers[route] as AnyHandler;
    const headers = commonHeaders(clock());
    const { mostBodyBytes = LIMITS.jsonBodyBytes } = spec;
    const isStreamed = spec.body === streamedBytes;
    try {
      // The caller is judged once the body is in, so a slow body cannot outlast a removal.
      const bytes = spec.body && !isStreamed ? await readBytes(c, mostBodyBytes) : undefined;
      const admit = () => guards[spec.who](c.req.header("authorization"));
      const caller = await admit();
      line.userId = caller?.userId;
      if (caller) wakeOn?.(...topicsOfCaller(caller));
      const answer = await handle({
        caller,
        wakeOn: wakeOn ?? neverWoken,
        ifNoneMatch: c.req.header("if-none-match"),
        language: () => acceptedLanguage(c),
        habits: () => acceptedHabits(c),
        params: validate(spec.params, spec.params && c.req.param()),
        query: validate(spec.query, spec.query && c.req.query()),
        body: isStreamed
          ? streamBody(c, mostBodyBytes, admit)
          : validate(spec.body, bytes && !spec.bodyType ? parseJson(bytes) : bytes),
      });
      const response = await answerResponse(c, spec, answer, headers);
      // What ends her wait may be the end of her access, saved while the answer was read.
      if (wakeOn && response.ok) await admit();
      return response;
    } catch (error) {
      const refusal = toApiError(error, route);
      line.code = refusal.code;
      return errorResponse(c, refusal, headers);
    } finally {
      if (isStreamed) await skipRestOfBody(c, mostBodyBytes);
    }
  }

  for (const route of (Object.keys(ROUTES) as RouteName[]).toSorted(fixedPathsFirst)) {
    const { method, path } = splitRouteName(route);
    const mayWait = takesWait(ROUTES[route]);
    app.on(method, path.replace(/{(\w+)}/g, ":$1"), async (c) => {
      const startedAt = performance.now();
      const line: LogLine = { route };
      const look = (wakeOn?: WakeOn) => respond(c, route, line, wakeOn);
      const seconds = mayWait && Number(c.req.query("wait"));
      const response = await (seconds
        ? waiting.untilChanged(look, seconds, c.req.raw.signal)
        : look());
      line.status = response.status;
      line.ms = Math.round(performance.now() - startedAt);
      logger.info(line, "request");
      return response;
    });
  }

  app.options("*", () => {
    const headers = { ...commonHeaders(clock()), ...PREFLIGHT_HEADERS };
    return new Response(null, { status: 204, headers });
  });
  app.notFound((c) => {
    logger.info({ route: "other", status: 404 } satisfies LogLine, "request");
    return errorResponse(c, notFound("Address"), commonHeaders(clock()));
  });
  app.onError((error, c) => errorResponse(c, toApiError(error, "other"), commonHeaders(clock())));

  return app;
}
