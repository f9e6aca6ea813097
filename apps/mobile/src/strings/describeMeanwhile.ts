import type { Meanwhile, TaskEvent } from "@shiftpoints/contract";
import { uniq } from "es-toolkit/array";

import { dayAndMonth } from "./format";
import { t } from "./i18n";
import { shownName } from "./serverWords";

/** What fits in a toast. */
const MOST_LINES = 3;

function describeChange({ kind, departure, actorName, changes }: TaskEvent): string {
  const name = shownName(actorName ?? t("history.aManager"));
  if (kind === "edited" && changes?.assignee) {
    return t("history.reassignedBy", { name, to: shownName(changes.assignee.to) });
  }
  if (kind === "edited" && changes?.date) {
    return t("history.movedBy", { name, to: dayAndMonth(changes.date.to) });
  }
  return t(`history.kind.${departure ?? kind}`, { name });
}

/** What was done to the tasks that a write skipped, a line each: "Excused by Maria". */
export const describeMeanwhile = (meanwhile: Meanwhile = []): string[] =>
  uniq(meanwhile.map(({ event }) => describeChange(event))).slice(0, MOST_LINES);
