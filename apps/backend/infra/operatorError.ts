import { inspect } from "node:util";

/** A fault that the person running the server can mend. Shown as one line, without a stack. */
export class OperatorError extends Error {}

/** The innermost cause on one line: drivers wrap the useful part, and Node leaves some messages empty. */
export function reasonOf(error: unknown): string {
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  // Emscripten throws plain objects.
  if (!(error instanceof Error)) return inspect(error, { breakLength: Infinity });
  return error.cause ? reasonOf(error.cause) : error.message.replace(/\s+/g, " ");
}
