import type { RoutineItem, UserId } from "@shiftpoints/contract";
import type { routineExceptions } from "@shiftpoints/infra/schema";
import { isRoutineDate, type LocalDate, shouldHaveEnded } from "@shiftpoints/rules";
import { groupBy } from "es-toolkit/array";

import type { LedgerTask } from "../ledger/ledger";
import { itemOwedSince, type StoredRoutine, versionOn } from "./routineVersions";
import { type Staff, whoGets } from "./staff";

export type RoutineException = typeof routineExceptions.$inferSelect;

/** One date of one routine, as it is stored. */
export type RoutineDay = {
  routine: StoredRoutine;
  date: LocalDate;
  /** The tasks that still follow one of its items. */
  tasks: LedgerTask[];
  exceptions: RoutineException[];
};

/** An item that someone is to do, with the stored task that will stand for it, if there is one. */
export type Wanted = { item: RoutineItem; assigneeId: UserId; task?: LedgerTask };

export type DayMatch = { wanted: Wanted[]; unwanted: LedgerTask[]; isUncovered: boolean };

const isProtected = (task: LedgerTask) => Boolean(task.completedAt || task.flag || task.excuse);

/** Holds what a routine wants on one date, today or later, against the tasks that it has there. */
export function matchDay(day: RoutineDay, staff: Staff, zone: string): DayMatch {
  const { routine, date } = day;
  const version = versionOn(routine.versions, date);
  const { terms } = version;
  const openTasks = day.tasks.filter((task) => !isProtected(task));
  if (terms.paused || !isRoutineDate(terms, date)) {
    return { wanted: [], unwanted: openTasks, isUncovered: false };
  }

  const { assigneeIds, isForEach } = whoGets(date, terms, routine.covers, staff);
  const openByItem = groupBy(openTasks, (task) => task.routineItemId ?? "");
  const closedByItem = groupBy(
    [...day.tasks.filter(isProtected), ...day.exceptions],
    (closed) => closed.routineItemId ?? "",
  );

  const wanted: Wanted[] = [];
  let isUncovered = false;
  for (const item of terms.items) {
    const open = openByItem[item.id] ?? [];
    const closed = closedByItem[item.id] ?? [];
    const timing = { ...item, date, overnight: terms.overnight };
    const isSkipped = shouldHaveEnded(timing, Date.parse(itemOwedSince(version, item.id)), zone);

    for (const assigneeId of assigneeIds) {
      const own = open.find((task) => task.assigneeId === assigneeId);
      // Where there is one list, an item is closed whoever closed it, and changes hands.
      const isClosed = closed.some((other) => !isForEach || other.assigneeId === assigneeId);
      const task = own ?? (isForEach ? undefined : open[0]);
      if (own || (!isClosed && (task || !isSkipped))) wanted.push({ item, assigneeId, task });
    }

    const isLeftUndone = open.length > 0 || (closed.length === 0 && !isSkipped);
    if (assigneeIds.length === 0 && isLeftUndone) isUncovered = true;
  }

  const kept = new Set(wanted.map(({ task }) => task));
  return { wanted, unwanted: openTasks.filter((task) => !kept.has(task)), isUncovered };
}
