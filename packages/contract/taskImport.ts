import * as z from "zod/mini";

import { count } from "./fields";
import { assignTaskRequest } from "./task";

/** A spreadsheet of tasks has these columns, in any order. */
export const IMPORT_COLUMNS = [
  "assignee",
  "title",
  "date",
  "start",
  "minutes",
  "points",
  "type",
  "description",
  "overnight",
] as const;
export type ImportColumn = (typeof IMPORT_COLUMNS)[number];

export const importQuery = z.object({
  save: z.optional(z.enum(["true", "false", ""], "save must be true or false")),
  dateOrder: z
    .optional(z.enum(["dayFirst", "monthFirst"], "dateOrder must be dayFirst or monthFirst"))
    .check(z.describe("How to read a date such as 03/04/2027. Needed only if no row decides it.")),
});
export type ImportQuery = z.infer<typeof importQuery>;
export type DateOrder = NonNullable<ImportQuery["dateOrder"]>;

const importErrorSchema = z.object({
  row: count.check(z.describe("As the spreadsheet numbers it.")),
  column: z.string(),
  message: z.string(),
});
export type ImportError = z.infer<typeof importErrorSchema>;

export const importedSchema = z.object({
  tasks: z
    .array(
      z.extend(assignTaskRequest, { row: count, assigneeName: z.string(), typeName: z.string() }),
    )
    .check(z.describe("The new tasks. They have an `id` once they are stored.")),
  skipped: z
    .array(count)
    .check(z.describe("The rows that equal a stored task, or an earlier row.")),
  errors: z.array(importErrorSchema),
  needsDateOrder: z.boolean(),
});
export type Imported = z.infer<typeof importedSchema>;
