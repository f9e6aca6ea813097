import type { TaskEdits, TaskEvent } from "@shiftpoints/contract";
import { type Instant, type Present, wasSentLater } from "@shiftpoints/rules";

import { headlineOf } from "../../strings/describeMeanwhile";
import { clockTime, figure, shortDate } from "../../strings/format";
import { t } from "../../strings/i18n";
import { shownName } from "../../strings/serverWords";
import { describeStepChanges } from "./describeStepChanges";

type FromTo<Value> = { from: Value; to: Value } | undefined;

function describeEdits(edits: TaskEdits, { today }: Present) {
  const line = <Value>(
    field: Exclude<keyof TaskEdits, "steps">,
    edit: FromTo<Value>,
    word: (value: Value) => string,
  ) =>
    edit &&
    t("history.change", {
      field: t(`history.field.${field}`),
      from: word(edit.from),
      to: word(edit.to),
    });
  const quoted = (text: string) => (text ? t("history.quoted", { text }) : t("history.empty"));
  const groupName = (name: string | null) =>
    name || t(name === null ? "history.noGroup" : "history.anotherGroup");
  const onOrOff = (isOn: boolean) => t(isOn ? "history.on" : "history.off");
  return [
    line("assignee", edits.assignee, shownName),
    line("date", edits.date, (date) => shortDate(date, today)),
    line("title", edits.title, quoted),
    line("description", edits.description, quoted),
    line("type", edits.type, String),
    line("group", edits.group, groupName),
    line("start", edits.start, clockTime),
    line("overnight", edits.overnight, onOrOff),
    line("durationMin", edits.durationMin, (count) => t("common.minutes", { count })),
    line("points", edits.points, figure),
    ...(edits.steps ? describeStepChanges(edits.steps) : []),
    line("notBefore", edits.notBefore, onOrOff),
    line("needsCheck", edits.needsCheck, onOrOff),
  ];
}

type TimeThen = (at: Instant) => string;

function detailsOf(
  event: TaskEvent,
  present: Present,
  timeThen: TimeThen,
): (string | false | undefined)[] {
  const { at, assigneeName: name, date, completedAt, note } = event;
  const { today } = present;
  const count = event.points ?? 0;
  const givenTo =
    name && date && t("history.givenTo", { name: shownName(name), date: shortDate(date, today) });
  const doneAt =
    completedAt &&
    wasSentLater({ completedAt, receivedAt: at }) &&
    t("history.doneAt", { when: timeThen(completedAt) });
  const checkDetails = [
    name &&
      completedAt &&
      t("history.workOf", { name: shownName(name), when: timeThen(completedAt) }),
    note ? t("history.note", { note }) : undefined,
  ];
  switch (event.kind) {
    case "assigned":
      return [givenTo];
    case "edited":
    case "restored":
      return describeEdits(event.changes ?? {}, present);
    case "completed":
    case "also_completed":
      return [
        doneAt,
        event.kind === "also_completed" && t("sharedLists.cameSecond"),
        count > 0 && t("history.earned", { count }),
        note ? t("history.note", { note }) : undefined,
      ];
    case "credited":
      return [givenTo, doneAt, count > 0 && t("history.earned", { count })];
    case "reopened":
      if (event.sentBack) return [...checkDetails, count > 0 && t("history.takenBack", { count })];
      return [
        event.was === "missed" && t("history.wasMissed"),
        event.was === "excused" && t("history.wasExcused"),
        count > 0 && t("history.takenBack", { count }),
        note ? t("history.reason", { note }) : undefined,
      ];
    case "flagged":
      return [
        event.reason && t(`flags.reason.${event.reason}`),
        doneAt || (completedAt && t("flags.tickedAt", { when: timeThen(completedAt) })),
        note ? t("history.note", { note }) : undefined,
      ];
    case "handed_on": {
      const to = event.handedOnTo;
      return [
        to && t("history.givenTo", { name: shownName(to.name), date: shortDate(to.date, today) }),
      ];
    }
    case "excused":
      if (event.departure) return [t("history.reason", { note: t("departed.excuse") })];
      return [note ? t("history.reason", { note }) : undefined];
    case "passed":
      return checkDetails;
    case "flag_withdrawn":
    case "flag_dismissed":
    case "miss_dismissed":
    case "unassigned":
    case "deleted":
      return [];
  }
}

/** One event of a task's history, in words. */
export const describeEvent = (event: TaskEvent, present: Present, timeThen: TimeThen) => ({
  headline: headlineOf(event),
  when: timeThen(event.flaggedAt ?? event.at),
  details: detailsOf(event, present, timeThen).filter(Boolean).join("\n"),
});
