import { type Flag, flagsOf, IMPORT_COLUMNS } from "@shiftpoints/contract";
import type { Translate } from "@shiftpoints/i18n";
import {
  type Present,
  pointsEarnedBy,
  taskState,
  type ZoneHistory,
  zoneAt,
} from "@shiftpoints/rules";

import { MANAGER, toFlags } from "../../ledger/flagView";
import type { StoredTask } from "../../ledger/taskView";
import { ABOUT_COLUMNS, type Cell, nameCell, wallTime } from "./reportTable";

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
  "flagged by",
] as const;

/** A shared task that nobody has completed has no `member`. */
export function taskRow(
  task: StoredTask,
  member: { assignee: string; name: string } | null,
  present: Present,
  zones: ZoneHistory,
  t: Translate,
): Cell[] {
  const flags = flagsOf(toFlags(task, MANAGER));
  const linePerFlag = (textOf: (flag: Flag) => string | null) =>
    flags.some(textOf) ? flags.map(textOf).join("\n") : null;
  return [
    member?.assignee ?? null,
    task.title,
    task.date,
    task.start,
    task.durationMin,
    member ? pointsEarnedBy(task.assigneeId, task) : task.points,
    task.typeName,
    task.description,
    t(task.overnight ? "exported.yes" : "exported.no"),
    member && nameCell(member.name, t),
    t(`exported.status.${task.excuse ? "excused" : taskState(task, present)}`),
    task.completedAt && wallTime(Date.parse(task.completedAt), zoneAt(task.completedAt, zones)),
    task.note,
    linePerFlag((flag) => t(`exported.flag.${flag.reason}`)),
    linePerFlag((flag) => flag.note),
    task.excuse?.departure ? t("departed.excuse") : (task.excuse?.reason ?? null),
    task.handedOnAs && t("exported.yes"),
    linePerFlag((flag) => nameCell(flag.handOver?.userName ?? member?.name ?? "", t)),
  ];
}
