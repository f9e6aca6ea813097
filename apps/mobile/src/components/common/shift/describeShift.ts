import { type Duty, isOvernight, type ShiftHours, shiftsOf } from "@shiftpoints/rules";

import { clockHours } from "../../../strings/format";
import { t } from "../../../strings/i18n";
import { hoursText } from "./describeRotaDay";

export function describeShifts(shifts: readonly ShiftHours[]): string {
  const [shift] = shifts;
  if (!shift) return t("day.dayOff");
  if (shifts.length > 1) return t("rota.shifts", { hours: hoursText(shifts) });
  return t(isOvernight(shift) ? "day.overnightShift" : "day.shift", clockHours(shift));
}

export const describeDuty = (duty: Duty): string =>
  duty.away ? t("rota.away") : describeShifts(shiftsOf(duty));
