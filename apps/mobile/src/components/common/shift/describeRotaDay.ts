import type { RotaDay } from "@shiftpoints/contract";
import type { ShiftHours } from "@shiftpoints/rules";

import { dotted } from "../../../strings/format";
import { t } from "../../../strings/i18n";

export const hoursText = ({ start, end }: ShiftHours): string => `${start}–${end}`;

/** "09:00–17:00", "Away", "Off", or for someone who works without a rota "No shifts set". */
export function dutyText({
  shift,
  away,
  available,
}: Pick<RotaDay, "shift" | "away" | "available">) {
  if (shift) return hoursText(shift);
  if (away) return t("rota.away");
  return t(available ? "rota.noShifts" : "rota.off");
}

export const loadText = ({ taskCount, plannedMin }: RotaDay): string =>
  taskCount === 0
    ? t("rota.noTasks")
    : dotted(t("common.tasks", { count: taskCount }), t("rota.planned", { count: plannedMin }));
