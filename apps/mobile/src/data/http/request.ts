import {
  ROUTES,
  type Route,
  type RouteName,
  type Routes,
  splitRouteName,
} from "@shiftpoints/contract";
import * as z from "zod/mini";

import type { Ports } from "../../device/ports";

/** Has the server hold a request until its answer differs from the one held, at most this long. */
export type Wait = { seconds: number; signal: AbortSignal };

export type Request<Data> = {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  params?: Record<string, string | undefined>;
  body?: unknown;
  headers?: Record<string, string>;
  responseType?: "arraybuffer";
  /** Carries this request in place of the usual one, as to save its answer in a file. */
  adapter?: Ports["adapter"];
  /** For an answer that is known to take longer than the usual 15 seconds. */
  timeLimitMs?: number;
  /** A photo may take minutes on a link that works, so its failure does not mean "offline". */
  isPhoto?: true;
  /** Breaks it off. */
  signal?: AbortSignal;
  schema: z.ZodMiniType<Data>;
  /** Makes the request conditional; a 304 gives this data back. */
  held?: { data: Data; etag: string | null };
  wait?: Wait;
};

/** The `params`, `query` and `body` that a route declares. */
type InputOf<Spec> = {
  [Part in keyof Spec & ("params" | "query" | "body")]: z.input<Spec[Part]>;
};

/** The input can be left out where the route declares none. */
type InputArgument<Spec> = keyof InputOf<Spec> extends never ? [] : [input: InputOf<Spec>];

type AnswerOf<Spec> = Spec extends { answer: z.ZodMiniType } ? z.output<Spec["answer"]> : unknown;

/** A request to one of the contract's routes, for `send`. */
export function requestTo<Name extends RouteName>(
  name: Name,
  ...input: InputArgument<Routes[Name]>
): Omit<Request<AnswerOf<Routes[Name]>>, "held">;
export function requestTo(
  name: RouteName,
  input: {
    params?: Record<string, string>;
    query?: Request<unknown>["params"];
    body?: unknown;
  } = {},
): Request<unknown> {
  const { answer, bodyType, answerType }: Route = ROUTES[name];
  const { method, path } = splitRouteName(name);
  return {
    method,
    path: path.replace(/{(\w+)}/g, (_, param) => encodeURIComponent(String(input.params?.[param]))),
    params: input.query,
    body: input.body,
    headers: bodyType && { "content-type": bodyType },
    responseType: answerType && "arraybuffer",
    schema: answer ?? z.unknown(),
  };
}
