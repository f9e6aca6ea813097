import type { DetailField, Task } from "@shiftpoints/contract";
import { addDays, daysBetween, type LocalDate, weekdayOf, weekStartOf } from "@shiftpoints/rules";

import { type Change, editedFields } from "../../../data/weeks/weekChanges";
import type { Findings } from "../../../data/weeks/weekPull";
import { capitalized, clockTime, shortDate, weekdayName } from "../../../strings/format";
import { t } from "../../../strings/i18n";
import { describeDuty } from "../shift/describeShift";

const KINDS_IN_ORDER = [
  "added",
  "reopened",
  "changed",
  "moved",
  "excused",
  "removed",
  "left",
  "shift",
] as const;

const dateOf = (change: Change) => (change.kind === "shift" ? change.date : change.task.date);

/** A weekday's name is clear only within the next six days. */
function dayInWords(date: LocalDate, today: LocalDate) {
  const daysAhead = daysBetween(today, date);
  return daysAhead > 0 && daysAhead < 7 ? weekdayName(weekdayOf(date)) : shortDate(date, today);
}

function countInWords(kind: Change["kind"], dates: LocalDate[], today: LocalDate) {
  const [first = today] = dates;
  const count = dates.length;
  const nextWeek = addDays(weekStartOf(today), 7);
  if (kind === "added" && dates.every((date) => weekStartOf(date) === nextWeek)) {
    return t("refresh.count.addedNextWeek", { count });
  }
  if (kind === "moved" && dates.every((date) => date === first)) {
    if (first === today) return t("refresh.count.movedToToday", { count });
    return t("refresh.count.movedTo", { count, day: dayInWords(first, today) });
  }
  // A weekly shift changes in every week that is held, which is still one change.
  const counted = kind === "shift" ? new Set(dates.map(weekdayOf)).size : count;
  return t(`refresh.count.${kind}`, { count: counted });
}

/** The line after a pull: "2 new, 1 removed", "Moved to Thursday" or "Up to date". */
export function summarize({ changes, hasChanged, isComplete }: Findings, today: LocalDate): string {
  const [only] = changes;
  if (changes.length === 1 && only?.kind === "moved" && isComplete) {
    if (only.task.date === today) return t("refresh.movedToToday");
    return t("refresh.movedTo", { day: dayInWords(only.task.date, today) });
  }
  const counts = KINDS_IN_ORDER.flatMap((kind) => {
    const dates = changes.filter((change) => change.kind === kind).map(dateOf);
    return dates.length > 0 ? countInWords(kind, dates, today) : [];
  }).join(", ");
  const line = capitalized(counts);

  if (!isComplete) return [line, t("refresh.partlyLoaded")].filter(Boolean).join(". ");
  return line || t(hasChanged ? "refresh.changesLoaded" : "refresh.upToDate");
}

function describeEdit(field: DetailField, was: Task, task: Task): string {
  if (field === "overnight") {
    return t(task.overnight ? "refresh.edit.overnight" : "refresh.edit.notOvernight");
  }
  if (field === "notBefore") {
    return t(task.notBefore ? "refresh.edit.notBefore" : "refresh.edit.anyTime");
  }
  if (field === "needsCheck") {
    return t(task.needsCheck ? "refresh.edit.needsCheck" : "refresh.edit.needsNoCheck");
  }
  if (field === "steps") return t("refresh.edit.steps");
  if (field === "start") {
    return t("refresh.edit.start", { from: clockTime(was.start), to: clockTime(task.start) });
  }
  const shown = field === "typeId" ? "typeName" : field;
  return t(`refresh.edit.${field}`, { from: was[shown], to: task[shown] });
}

/** One change in full: what it is about, and a line for each thing that happened to that. */
export function describeChange(change: Change, today: LocalDate) {
  const date = shortDate(dateOf(change), today);
  if (change.kind === "shift") {
    return { title: t("refresh.change.shift", { date }), lines: [describeDuty(change)] };
  }
  const { kind, task } = change;
  const was = "was" in change ? change.was : task;
  const from = shortDate(was.date, today);
  const edits = editedFields(was, task).map((field) => describeEdit(field, was, task));
  return {
    title: task.title,
    lines: [t(`refresh.change.${kind}`, { date, from, start: clockTime(task.start) }), ...edits],
  };
}
