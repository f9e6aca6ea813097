import { IMPORT_COLUMNS } from "@shiftpoints/contract";
import { omit } from "es-toolkit/object";

import type { ImportChoices } from "../../data/writes/taskImport";

const HEADINGS = IMPORT_COLUMNS.map((column) => `${column}Column` as const);
const BEYOND_ASCII = /[\u0080-\uffff]/;

/** Another sheet has its own columns and dates, and another encoding spells some headings anew. */
export function changedChoices(choices: ImportChoices, change: ImportChoices): ImportChoices {
  if (change.sheet) return change;
  const respelled = HEADINGS.filter((key) => BEYOND_ASCII.test(choices[key] ?? ""));
  return { ...(change.encoding ? omit(choices, respelled) : choices), ...change };
}
