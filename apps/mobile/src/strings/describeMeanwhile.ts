import type { Meanwhile, TaskEvent } from "@shiftpoints/contract";
import { uniq } from "es-toolkit/array";

import { dayAndMonth } from "./format";
import { t } from "./i18n";
import { shownName } from "./serverWords";

/** What fits in a toast. */
const MOST_LINES = 3;

const actorOf = ({ actorName }: TaskEvent) => shownName(actorName ?? t("history.aManager"));

/** "Excused by Maria" */
export function headlineOf(event: TaskEvent): string {
  if (event.kind === "unassigned" && event.shared) return t("history.kind.listed");
  const what = event.sentBack ? "sentBack" : (event.departure ?? event.kind);
  return t(`history.kind.${what}`, { name: actorOf(event) });
}

function describeChange(event: TaskEvent): string {
  const { kind, changes } = event;
  const name = actorOf(event);
  if (kind === "edited" && changes?.assignee) {
    return t("history.reassignedBy", { name, to: shownName(changes.assignee.to) });
  }
  if (kind === "edited" && changes?.date) {
    return t("history.movedBy", { name, to: dayAndMonth(changes.date.to) });
  }
  return headlineOf(event);
}

/** What was done to the tasks that a write skipped, a line each: "Excused by Maria". */
export const describeMeanwhile = (meanwhile: Meanwhile = []): string[] =>
  uniq(meanwhile.map(({ event }) => describeChange(event))).slice(0, MOST_LINES);
