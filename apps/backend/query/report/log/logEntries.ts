import { isDeepStrictEqual } from "node:util";

import type { GroupId, TaskTypeId, UserId } from "@shiftpoints/contract";
import type { EventDetails, StoredProblem, taskEvents } from "@shiftpoints/infra/schema";
import {
  badReadings,
  compareText,
  type DateRange,
  dateAt,
  type Instant,
  isSameStep,
  type LocalDate,
  type LocalTime,
  type Present,
  type Proof,
  type Reading,
  taskState,
  timeAt,
  type ZoneHistory,
  zoneAt,
} from "@shiftpoints/rules";

import { canBeMissed, type StoredTask } from "../../../ledger/taskView";

/** In the order of the totals. */
export const OUTCOMES = [
  "done",
  "credited",
  "noProof",
  "disowned",
  "sentBack",
  "reopened",
  "notAccepted",
  "missed",
  "unassigned",
  "excused",
  "open",
] as const;
export type Outcome = (typeof OUTCOMES)[number];

/** One try at a task, or the lack of one. */
export type LogEntry = Proof & {
  /** As it stood then. Of a refused reading, less is known. */
  task: {
    title: string;
    date: LocalDate;
    typeId?: TaskTypeId;
    groupId?: GroupId | null;
    start?: LocalTime;
    overnight?: boolean;
  };
  outcome: Outcome;
  userId: UserId | null;
  at: Instant | null;
  note: string | null;
  checks: { passed: boolean; userId: UserId | null; at: Instant }[];
};

type LogEvent = Pick<
  typeof taskEvents.$inferSelect,
  "actorId" | "at" | "kind" | "note" | "details"
>;

/** All that is stored of one task. Its events are oldest first. */
export type TaskRecord = {
  task: StoredTask | undefined;
  events: LogEvent[];
  problems: Pick<
    StoredProblem,
    "reporterId" | "reportedAt" | "readings" | "text" | "taskTitle" | "groupId"
  >[];
};

export type Moment = { date: LocalDate; time: LocalTime; zone: string };

/** By the clock that the company had then. */
export function momentOf(at: Instant, zones: ZoneHistory): Moment {
  const zone = zoneAt(at, zones);
  return { date: dateAt(Date.parse(at), zone), time: timeAt(Date.parse(at), zone), zone };
}

export const isWithin = (date: LocalDate, { from, to }: DateRange) => from <= date && date <= to;

/** The task after the first `count` of its events, found by taking the later ones back. */
function taskAfter({ task, events }: TaskRecord, count: number) {
  let then: EventDetails["deleted"] = task;
  for (const { details } of events.slice(count).reverse()) {
    const undone = Object.entries(details.edits ?? {}).map(([field, { from }]) => [field, from]);
    then = details.deleted ?? (then && { ...then, ...Object.fromEntries(undone) });
  }
  return then;
}

/** The work that an event tells of: a completion, a credit, or answers that came with a flag or second. */
function tryAt(record: TaskRecord, event: LogEvent, place: number): LogEntry | undefined {
  const { kind, details } = event;
  const isClaim = (kind === "flagged" || kind === "also_completed") && details.results;
  if (kind !== "completed" && kind !== "credited" && !isClaim) return undefined;

  const at = details.completedAt ?? details.flaggedAt ?? event.at;
  const earlier = record.events.slice(0, place);
  // A refused completion arrives after the change that refused it.
  const eventsThen = isClaim ? earlier.filter((each) => each.at <= at).length : place + 1;
  const task = taskAfter(record, eventsThen);
  if (!task) return undefined;

  const { steps = task.steps ?? [], results = [], assigneeId: userId = event.actorId } = details;
  const work = { task, userId, at, steps, results, note: event.note, checks: [] };
  if (kind !== "credited") return { ...work, outcome: isClaim ? "notAccepted" : "done" };

  const flag = earlier.findLast((each) => each.kind === "flagged" && each.actorId === userId);
  return { ...work, note: flag?.note ?? null, outcome: results.length ? "credited" : "noProof" };
}

const isSameWork = (a: LogEntry, b: LogEntry) =>
  a.userId === b.userId && a.at === b.at && isDeepStrictEqual(a.results, b.results);

/** The try that completed the task, if it still stands, and all the others. */
function triesOf(record: TaskRecord) {
  let others: LogEntry[] = [];
  let standing: LogEntry | undefined;

  for (const [place, event] of record.events.entries()) {
    const { kind, actorId: userId, at, details } = event;
    const tried = tryAt(record, event, place);
    if (tried) {
      others = others.filter((each) => each.outcome !== "notAccepted" || !isSameWork(each, tried));
      if (tried.outcome === "notAccepted") others.push(tried);
      else standing = tried;
    }
    if (kind === "passed" || details.sentBack) {
      standing?.checks.push({ passed: kind === "passed", userId, at });
    }
    if (kind === "reopened" && standing) {
      // A bare tick that was taken back records nothing.
      if (standing.results.length > 0 || standing.checks.length > 0) {
        others.push({ ...standing, outcome: details.sentBack ? "sentBack" : "reopened" });
      }
      standing = undefined;
    }
  }
  return { standing, others };
}

/** How the task stands now. Nothing if it is planned, or is no longer asked for. */
function presentEntry(
  task: StoredTask,
  standing: LogEntry | undefined,
  present: Present,
): LogEntry[] {
  const { assigneeId, unassigned, completedAt: at, note } = task;
  const state = taskState(task, present);
  if (state === "planned" || unassigned === "spare" || unassigned === "withdrawn") return [];

  const entry = { task, userId: unassigned ? null : assigneeId, at, note };
  if (state === "completed") {
    const outcome = task.flag?.reason === "mistake" ? "disowned" : (standing?.outcome ?? "done");
    const proof = { steps: task.steps ?? [], results: task.results ?? [] };
    return [{ ...entry, ...proof, outcome, checks: standing?.checks ?? [] }];
  }
  const undone = state === "missed" && !canBeMissed(task) ? "unassigned" : state;
  return [
    { ...entry, outcome: task.excuse ? "excused" : undone, steps: [], results: [], checks: [] },
  ];
}

/** The bad readings that only a problem has kept, because their tap was refused. */
function refusedReadings(record: TaskRecord, shown: LogEntry[], zones: ZoneHistory): LogEntry[] {
  return record.problems.flatMap((problem) => {
    const { reporterId: userId, reportedAt: at, groupId } = problem;
    const { date } = momentOf(at, zones);
    const told = shown
      .filter((each) => each.userId === userId && each.at && momentOf(each.at, zones).date === date)
      .flatMap(badReadings);
    const isTold = ({ step, value }: Reading) =>
      told.some((each) => each.value === value && isSameStep(each.step, step));
    const untold = problem.readings.filter((reading) => !isTold(reading));
    if (untold.length === 0) return [];

    const task = taskAfter(record, record.events.filter((event) => event.at <= at).length);
    return {
      task: { title: task?.title ?? problem.taskTitle ?? "", date, typeId: task?.typeId, groupId },
      outcome: "notAccepted",
      userId,
      at,
      steps: untold.map(({ step }) => step),
      results: untold.map(({ step, value }) => ({ stepId: step.id, value })),
      note: problem.text || null,
      checks: [],
    };
  });
}

/**
 * What a range's log says of one task: each try in the order of time, and last what is undone. A
 * try belongs to the date that it was for, and one with a bad reading also to the day it was made.
 */
export function logEntries(
  record: TaskRecord,
  range: DateRange,
  present: Present,
  zones: ZoneHistory,
): LogEntry[] {
  const belongs = (entry: LogEntry) =>
    isWithin(entry.task.date, range) ||
    (entry.at && badReadings(entry).length > 0 && isWithin(momentOf(entry.at, zones).date, range));

  const { standing, others } = triesOf(record);
  const now = record.task ? presentEntry(record.task, standing, present) : [];
  const shown = [...others, ...now].filter(belongs);
  return [...refusedReadings(record, shown, zones), ...shown].sort(
    (a, b) => Number(!a.at) - Number(!b.at) || compareText(a.at ?? "", b.at ?? ""),
  );
}
