import type { HttpBindings } from "@hono/node-server";
import type { Phrase } from "@shiftpoints/i18n";
import { memoize } from "es-toolkit/function";
import { en } from "zod/locales";
import * as z from "zod/mini";

import { ApiError, invalidField } from "./apiError";
import { phraseOfIssue } from "./wording";

export type ApiEnv = { Bindings: Partial<HttpBindings> | undefined };

// For the problems that the contract has no words of its own for.
z.config(en());

const utf8 = new TextDecoder("utf-8", { fatal: true });

/** Hono's `json()` would fail on no body, and store text that is not UTF-8 garbled. */
export function parseJson(bytes: Buffer): unknown {
  try {
    return JSON.parse(utf8.decode(bytes).trim() || "{}");
  } catch {
    throw invalidField("body", "refusal.notJson");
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

  const phraseOf = memoize(phraseOfIssue);
  const fields: Record<string, Phrase> = {};
  for (const { path, message } of result.error.issues) {
    fields[path.join(".") || "body"] ??= phraseOf(message);
  }
  const [first = "validation.body", ...others] = new Set(Object.values(fields));
  throw new ApiError(400, "invalid_request", [first, ...others], { fields });
}
