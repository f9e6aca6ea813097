import type { HttpBindings } from "@hono/node-server";
import { en } from "zod/locales";
import * as z from "zod/mini";

import { ApiError, invalidField } from "./apiError";

export type ApiEnv = { Bindings: Partial<HttpBindings> | undefined };

// For the problems that the contract has no words of its own for.
z.config(en());

const utf8 = new TextDecoder("utf-8", { fatal: true });

/** Hono's `json()` would fail on no body, and store text that is not UTF-8 garbled. */
export function parseJson(bytes: Buffer): unknown {
  try {
    return JSON.parse(utf8.decode(bytes).trim() || "{}");
  } catch {
    throw invalidField("body", "The body must be JSON in UTF-8");
  }
}

/** Gives each field, named by its whole path, its first problem. With no schema, gives nothing. */
export function validate<Schema extends z.ZodMiniType>(
  schema: Schema | undefined,
  input: unknown,
): z.output<Schema>;
export function validate(schema: z.ZodMiniType | undefined, input: unknown): unknown {
  const result = schema?.safeParse(input);
  if (!result?.error) return result?.data;

  const fields: Record<string, string> = {};
  for (const { path, message } of result.error.issues) fields[path.join(".") || "body"] ??= message;
  const messages = [...new Set(Object.values(fields))];
  throw new ApiError(400, "invalid_request", messages.join(". "), { fields });
}
