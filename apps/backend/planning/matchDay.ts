import { isDeepStrictEqual } from "node:util";

import { DETAIL_FIELDS, type RoutineId } from "@shiftpoints/contract";
import type { routineExceptions } from "@shiftpoints/infra/schema";
import {
  isItsDayOver,
  isRoutineDate,
  type LocalDate,
  type Present,
  shouldHaveEnded,
} from "@shiftpoints/rules";
import { groupBy, partition } from "es-toolkit/array";

import { listOwnerOf } from "../ledger/ledgerRows";
import type { StoredTask } from "../ledger/taskView";
import type { Step } from "./alignSteps";
import { matchItem, type Wanted } from "./matchItem";
import { followsGroup, withList } from "./routineList";
import { firstOpenDate, itemOwedSince, type StoredRoutine, versionOn } from "./routineVersions";
import type { Staff } from "./staff";

type Stored = {
  staff: Staff;
  /** The tasks that still follow one of a routine's items. */
  tasks: StoredTask[];
  exceptions: (typeof routineExceptions.$inferSelect)[];
};

type RoutineDay = { routine: StoredRoutine; date: LocalDate };

/** Where one date of one routine differs from what is stored. */
export type DayMatch = RoutineDay & {
  wanted: Wanted[];
  withdrawn: StoredTask[];
  /** A later date's tasks of an item that is gone. Nobody can have done them. */
  deleted: StoredTask[];
};

export const routineDayKey = (of: { routineId?: RoutineId | null; date: LocalDate }) =>
  `${of.routineId} ${of.date}`;

export const canStillChange = ({ routine, date }: RoutineDay, present: Present) =>
  date >= firstOpenDate(routine.versions, present);

const isProtected = (task: StoredTask, present: Present) =>
  Boolean(task.completedAt || task.flag || task.excuse) || isItsDayOver(task, present);

function isAsWanted({ task, fields, assigneeId, listOwnerId, waits, unpaidIds }: Wanted) {
  if (!task || task.groupId !== fields.groupId) return false;
  if (DETAIL_FIELDS.some((field) => !isDeepStrictEqual(task[field], fields[field]))) return false;
  if (waits === "anyone" && !isDeepStrictEqual(task.unpaidIds, unpaidIds)) return false;
  if (listOwnerOf(task) !== (listOwnerId ?? assigneeId)) return false;
  return task.assigneeId === assigneeId && task.unassigned === waits;
}

function matchDay({ routine, date }: RoutineDay, stored: Stored, present: Present): DayMatch {
  const version = versionOn(routine.versions, date);
  const terms = withList(routine, version.terms);
  const items = !terms.paused && isRoutineDate(terms, date) ? terms.items : [];
  const isForGroup = followsGroup(version.terms);
  const { covers, savedBy, itemWriters, groupId } = routine;
  const day = {
    date,
    terms,
    isForGroup,
    covers,
    savedBy,
    itemWriters,
    groupId,
    staff: stored.staff,
  };

  const [closed, open] = partition(stored.tasks, (task) => isProtected(task, present));
  const itemOf = (of: { routineItemId: string | null }) => of.routineItemId ?? "";
  const openByItem = groupBy(open, itemOf);
  const closedByItem = groupBy(closed, itemOf);
  const exceptionsByItem = groupBy(stored.exceptions, itemOf);

  const wanted = items.flatMap((item) => {
    const timing = { ...item, date, overnight: terms.overnight };
    const copies = {
      open: openByItem[item.id] ?? [],
      closedFor: [
        ...(closedByItem[item.id] ?? []).map(listOwnerOf),
        ...(exceptionsByItem[item.id] ?? []).map(({ assigneeId }) => assigneeId),
      ],
      isSkipped: shouldHaveEnded(timing, Date.parse(itemOwedSince(version, item.id)), present.zone),
    };
    return matchItem(day, item, copies, present);
  });

  const kept = new Set(wanted.map(({ task }) => task));
  const itemIds = new Set(terms.items.map(({ id }) => id));
  const [deleted, withdrawn] = partition(
    open.filter((task) => !kept.has(task)),
    (task) => date > present.today && !itemIds.has(itemOf(task)),
  );
  return {
    routine,
    date,
    wanted: wanted.filter((one) => !isAsWanted(one)),
    deleted,
    withdrawn: withdrawn.filter((task) => task.unassigned !== "withdrawn"),
  };
}

/** Holds what some routines want against the tasks that they have, and gives the days that differ. */
export function matchDays({ routines, dates }: Step, stored: Stored, present: Present): DayMatch[] {
  const tasks = groupBy(stored.tasks, routineDayKey);
  const exceptions = groupBy(stored.exceptions, routineDayKey);
  return routines
    .flatMap((routine) => dates.map((date) => ({ routine, date })))
    .filter((day) => canStillChange(day, present))
    .map((day) => {
      const key = routineDayKey({ routineId: day.routine.id, date: day.date });
      const ofDay = { ...stored, tasks: tasks[key] ?? [], exceptions: exceptions[key] ?? [] };
      return matchDay(day, ofDay, present);
    })
    .filter((day) => day.wanted.length + day.withdrawn.length + day.deleted.length > 0);
}
