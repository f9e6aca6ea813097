import type { TaskTypeId, UserId } from "@shiftpoints/contract";
import type { taskPhotos } from "@shiftpoints/infra/schema";
import {
  answerTo,
  badReadings,
  isOutOfRange,
  type LocalDate,
  type LocalTime,
  type Step,
  type StepResult,
  startDateOf,
  type ZoneHistory,
} from "@shiftpoints/rules";

import type { PhotoKey } from "../../../infra/photos/photoFiles";
import type { GroupNames } from "../groupNames";
import { type LogEntry, type Moment, momentOf, type Outcome } from "./logEntries";

export type LogAnswer = { step: Step } & (
  | { says: "ticked" | "unanswered" | "photoToCome" | "photoRemoved" | "photoMissing" }
  | { says: "measured" | "inRange" | "outOfRange"; value: number }
  | { says: "photo"; photo: PhotoKey }
);

/** All that a log may tell an outsider of one entry. The page and the workbook are given no more. */
export type LogLine = {
  /** The day and time at which the task was to start. */
  date: LocalDate;
  start: LocalTime | null;
  title: string;
  type: string | null;
  group: string | null;
  outcome: Outcome;
  name: string | null;
  doneAt: Moment | null;
  answers: LogAnswer[];
  note: string | null;
  checks: { passed: boolean; name: string | null; at: Moment }[];
};

type Lookups = {
  zones: ZoneHistory;
  names: Map<UserId | null, string>;
  typeNames: Map<TaskTypeId | undefined, string>;
  groupNames: GroupNames["byId"];
  photos: Map<string, typeof taskPhotos.$inferSelect>;
};

function answerOf(step: Step, results: StepResult[], { photos }: Lookups): LogAnswer {
  const { done, value, photoId } = answerTo(step, results) ?? {};
  if (value !== undefined) {
    if ((step.min ?? step.max) === undefined) return { step, value, says: "measured" };
    return { step, value, says: isOutOfRange(step, value) ? "outOfRange" : "inRange" };
  }
  if (!photoId) return { step, says: done ? "ticked" : "unanswered" };

  const photo = photos.get(photoId);
  if (!photo) return { step, says: "photoMissing" };
  if (photo.removedAt) return { step, says: "photoRemoved" };
  return photo.storedAt ? { step, says: "photo", photo } : { step, says: "photoToCome" };
}

export function logLine(entry: LogEntry, lookups: Lookups): LogLine {
  const { zones, names, typeNames, groupNames } = lookups;
  const { title, typeId, groupId, date, start = null, overnight = false } = entry.task;
  return {
    date: start ? startDateOf({ date, start, overnight }) : date,
    start,
    title,
    type: typeNames.get(typeId) ?? null,
    group: groupNames.get(groupId) ?? null,
    outcome: entry.outcome,
    name: names.get(entry.userId) ?? null,
    doneAt: entry.at ? momentOf(entry.at, zones) : null,
    answers: entry.steps.map((step) => answerOf(step, entry.results, lookups)),
    // That note says what was done about the reading. Any other was a word to her manager.
    note: badReadings(entry).length > 0 ? entry.note : null,
    checks: entry.checks.map(({ passed, userId, at }) => ({
      passed,
      name: names.get(userId) ?? null,
      at: momentOf(at, zones),
    })),
  };
}
