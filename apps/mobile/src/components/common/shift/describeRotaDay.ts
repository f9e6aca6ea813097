import type { RotaDay } from "@shiftpoints/contract";
import { type LocalTime, type ShiftHours, shiftsOf } from "@shiftpoints/rules";

import { clockHour, clockTime, dotted } from "../../../strings/format";
import { t } from "../../../strings/i18n";

/** "10:00–14:00, 17:00–22:00" */
export const hoursText = (shifts: readonly ShiftHours[]): string =>
  shifts.map(({ start, end }) => `${clockTime(start)}–${clockTime(end)}`).join(", ");

/** A seventh of a small phone has room for "9 AM", but "9:30 AM" needs two lines. */
const narrowTime = (time: LocalTime) =>
  time.endsWith(":00") ? clockHour(time).replace(/\s/, " ") : clockTime(time).replace(/\s/, "\n");

/** The hours for a narrow column: one time a line, and a dot between two shifts. */
export const stackedHoursText = (shifts: readonly ShiftHours[]): string =>
  shifts.map(({ start, end }) => `${narrowTime(start)}\n${narrowTime(end)}`).join("\n·\n");

/** "09:00–17:00", "Away", "Off", or for someone who works without a rota "No shifts set". */
export function dutyText(day: Pick<RotaDay, "shift" | "shifts" | "away" | "available">) {
  if (day.shift) return hoursText(shiftsOf(day));
  if (day.away) return t("rota.away");
  return t(day.available ? "rota.noShifts" : "rota.off");
}

export const loadText = ({ taskCount, plannedMin }: RotaDay): string =>
  taskCount === 0
    ? t("rota.noTasks")
    : dotted(t("common.tasks", { count: taskCount }), t("rota.planned", { count: plannedMin }));

/** For choosing who gets more work, where only what is not done yet matters. */
export function remainingText(day: RotaDay): string {
  const { taskCount, plannedMin, remainingMin = plannedMin } = day;
  if (remainingMin === plannedMin) return loadText(day);
  return dotted(
    t("common.tasks", { count: taskCount }),
    t("rota.remaining", { count: remainingMin }),
  );
}
