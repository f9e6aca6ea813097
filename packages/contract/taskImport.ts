import type { Phrase } from "@shiftpoints/i18n";
import * as z from "zod/mini";

import { fault, phraseSchema } from "./fault";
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

/** An optional text for each column, with a name such as `titleColumn` or `pointsValue`. */
function textPerColumn<Ending extends string>(ending: Ending, meaning: string) {
  const text = z.optional(z.string()).check(z.describe(meaning));
  const fields = IMPORT_COLUMNS.map((column) => [column + ending, text]);
  return Object.fromEntries(fields) as Record<`${ImportColumn}${Ending}`, typeof text>;
}

export const importQuery = z.object({
  save: z.optional(z.enum(["true", "false", ""], fault("validation.save"))),
  dateOrder: z
    .optional(z.enum(["dayFirst", "monthFirst"], fault("validation.dateOrder")))
    .check(z.describe("How to read a date such as 03/04/2027. Needed only if no row decides it.")),
  sheet: z.optional(z.string()).check(z.describe("One of `sheets`, in place of the one in view.")),
  encoding: z
    .optional(z.string())
    .check(z.describe("How to read text that is not Unicode, such as `windows-1250`.")),
  groupId: z
    .optional(z.string())
    .check(z.describe("The group of every task, or `none`. Without it, each gets its person's.")),
  ...textPerColumn("Column", "The heading that this column has in the file. Empty for none."),
  ...textPerColumn("Value", "One value for all rows, where the file lacks this column."),
});
export type ImportQuery = z.infer<typeof importQuery>;
export type DateOrder = NonNullable<ImportQuery["dateOrder"]>;

const importErrorSchema = z.object({
  row: count.check(z.describe("As the spreadsheet numbers it.")),
  column: z.string(),
  message: z.string(),
  phrase: z.optional(phraseSchema).check(z.describe("The code and values of `message`.")),
});

/** An error of a row, before it is worded. */
export type ImportError = { row: number; column: string; phrase: Phrase };

const name = z._default(z.nullable(z.string()), null);
const names = z._default(z.array(z.string()), []);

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
  sheets: names.check(z.describe("A workbook's visible sheets.")),
  sheet: name.check(z.describe("The sheet that was read. Null for text.")),
  encoding: name.check(z.describe("How text was read, such as `utf-8`. Null for a workbook.")),
  hiddenRows: z._default(count, 0).check(z.describe("How many rows were left out as hidden.")),
  totalRows: z._default(z.array(count), []).check(z.describe("The rows left out as totals.")),
  ignoredRows: z
    ._default(z.array(count), [])
    .check(z.describe("The rows left out as a title above the header, as dashes or as units.")),
  headings: names.check(z.describe("All of the file's headings.")),
  ignoredColumns: names.check(z.describe("The headings of the columns that were not read.")),
  missingColumns: z
    ._default(z.array(z.enum(IMPORT_COLUMNS)), [])
    .check(z.describe("The required columns that have neither a heading nor a value.")),
});
export type Imported = z.infer<typeof importedSchema>;
