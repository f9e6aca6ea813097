import * as z from "zod";

import { notFound } from "./apiError";

export const isId = (text: string): boolean => z.regexes.guid.test(text);

/** An id as stored. Text that cannot be one looks like any other unknown record. */
export function recordId(text: string, what: string): string {
  if (!isId(text)) throw notFound(what);
  return text.toLowerCase();
}
