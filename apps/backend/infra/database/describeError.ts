import { DrizzleQueryError } from "drizzle-orm";

import { sqlStateOf } from "./database";

/** What may be logged of an error. Drizzle's and PostgreSQL's messages quote the values sent. */
export function describeError(error: unknown): Record<string, string | undefined> {
  if (error instanceof DrizzleQueryError) {
    const sqlState = sqlStateOf(error);
    return sqlState ? { sqlState, query: error.query } : { message: error.cause?.message };
  }
  return error instanceof Error ? { message: error.message, stack: error.stack } : {};
}
