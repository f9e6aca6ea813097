import { IMPORT_COLUMNS } from "@shiftpoints/contract";
import { type Present, taskState, type ZoneHistory, zoneAt } from "@shiftpoints/rules";

import type { StoredTask } from "../../ledger/taskView";
import { ABOUT_COLUMNS, type Cell, wallTime } from "./csv";

/** A new column goes last, since spreadsheets refer to the others by their place. */
export const TASK_COLUMNS = [
  ...IMPORT_COLUMNS,
  "name",
  "status",
  "completed at",
  "note",
  "flag",
  "flag note",
  "excused because",
  ...ABOUT_COLUMNS,
  "handed on",
];

export function taskRow(
  task: StoredTask,
  member: { email: string; name: string },
  present: Present,
  zones: ZoneHistory,
): Cell[] {
  return [
    member.email,
    task.title,
    task.date,
    task.start,
    task.durationMin,
    task.points,
    task.typeName,
    task.description,
    task.overnight ? "yes" : "no",
    member.name,
    task.excuse ? "excused" : taskState(task, present),
    task.completedAt && wallTime(Date.parse(task.completedAt), zoneAt(task.completedAt, zones)),
    task.note,
    task.flag?.reason ?? null,
    task.flag?.note ?? null,
    task.excuse?.reason ?? null,
    task.handedOnAs && "yes",
  ];
}
