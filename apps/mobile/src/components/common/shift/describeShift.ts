import { type Duty, isOvernight, type ShiftHours } from "@shiftpoints/rules";

import { t } from "../../../strings/i18n";

export function describeShift(shift: ShiftHours | null): string {
  if (!shift) return t("day.dayOff");
  const { start, end } = shift;
  return t(isOvernight(shift) ? "day.overnightShift" : "day.shift", { start, end });
}

export const describeDuty = ({ shift, away }: Duty): string =>
  away ? t("rota.away") : describeShift(shift);
