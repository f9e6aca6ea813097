import type { HttpBindings } from "@hono/node-server";
import type * as z from "zod";

import { ApiError, invalidField } from "./apiError";

export type ApiEnv = { Bindings: Partial<HttpBindings> | undefined };

const utf8 = new TextDecoder("utf-8", { fatal: true });

/** The content type is not consulted, and no body at all is an empty object. */
export function parseJson(bytes: Buffer): unknown {
  try {
    return JSON.parse(utf8.decode(bytes).trim() || "{}");
  } catch {
    throw invalidField("body", "The body must be JSON in UTF-8");
  }
}

/** Gives each field its first problem. A route that declares no schema gets nothing. */
export function validate<Schema extends z.ZodType>(
  schema: Schema | undefined,
  input: unknown,
): z.output<Schema>;
export function validate(schema: z.ZodType | undefined, input: unknown): unknown {
  const result = schema?.safeParse(input);
  if (!result?.error) return result?.data;

  const fields: Record<string, string> = {};
  for (const { path, message } of result.error.issues) fields[path.join(".") || "body"] ??= message;
  throw new ApiError(400, "invalid_request", Object.values(fields).join(". "), { fields });
}
