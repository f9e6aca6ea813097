import type { HttpBindings } from "@hono/node-server";
import type { Context } from "hono";
import type * as z from "zod";

import { ApiError, invalidField } from "./apiError";

export type ApiEnv = { Bindings: Partial<HttpBindings> | undefined };

/** Refuses a body by its declared length, or else as soon as it grows past the limit. */
export async function readBytes(c: Context<ApiEnv>, maxBytes: number): Promise<Buffer> {
  const tooLarge = () =>
    new ApiError(413, "too_large", `The body can be at most ${maxBytes / 1024} KB`);
  if (Number(c.req.header("content-length")) > maxBytes) throw tooLarge();

  // Node's own stream is several times cheaper than the web stream that wraps it.
  const source = c.env?.incoming?.iterator({ destroyOnReturn: false }) ?? c.req.raw.body ?? [];
  const chunks: Uint8Array[] = [];
  let size = 0;
  try {
    for await (const chunk of source) {
      size += chunk.length;
      if (size > maxBytes) break;
      chunks.push(chunk);
    }
  } catch {
    throw invalidField("body", "The body was cut short");
  }
  if (size > maxBytes) throw tooLarge();
  return Buffer.concat(chunks);
}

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
