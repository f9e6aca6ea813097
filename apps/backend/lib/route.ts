import type * as z from "zod";

import type { Guard, Guards } from "../middleware/guards";
import type { Services } from "./services";

/** Marks a body or an answer that is a picture's bytes and not JSON. */
export const JPEG = "image/jpeg";

/** One declaration gives a route its guard, its validation and its place in the OpenAPI document. */
export type RouteSpec<
  Caller = unknown,
  Params extends z.ZodObject = z.ZodObject,
  Query extends z.ZodObject = z.ZodObject,
  Body extends z.ZodType = z.ZodType,
  Answer extends z.ZodType = z.ZodType,
> = {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** Parameters are written as `{id}`. */
  path: string;
  summary: string;
  guard: Guard<Caller>;
  params?: Params;
  query?: Query;
  body?: Body;
  bodyType?: typeof JPEG;
  answer?: Answer;
  answerType?: typeof JPEG;
  /** 200 unless given. */
  status?: 201 | 202 | 204;
  /** What this route's own refusals mean, by status. */
  refusals?: Record<number, string>;
};

export type AddRoute = <
  Caller,
  Params extends z.ZodObject = z.ZodObject,
  Query extends z.ZodObject = z.ZodObject,
  Body extends z.ZodType = z.ZodUndefined,
  Answer extends z.ZodType = z.ZodVoid,
>(
  spec: RouteSpec<Caller, Params, Query, Body, Answer>,
  handle: (request: {
    caller: Caller;
    params: z.output<Params>;
    query: z.output<Query>;
    body: z.output<Body>;
  }) => Promise<NoInfer<z.output<Answer>>>,
) => void;

/** Adds one feature's routes. Runs once, at start. */
export type Feature = (route: AddRoute, guards: Guards, services: Services) => void;
