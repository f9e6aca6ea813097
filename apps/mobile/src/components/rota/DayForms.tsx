import { addMonths, type LocalDate, type ShiftHours } from "@shiftpoints/rules";
import { useState } from "react";

import { shortDate } from "../../strings/format";
import { useT } from "../../strings/useT";
import { Button } from "../common/control/Button";
import { DateField } from "../common/form/DateTimeFields";
import { hasBothEnds, isDate } from "../common/form/typedTimes";
import { ShiftFields, shiftsError } from "../common/shift/ShiftFields";
import type { DayChanging } from "./useDayChange";

const LONGEST_ABSENCE_MONTHS = 12;

export function HoursForm({ first, change }: { first: ShiftHours[]; change: DayChanging }) {
  const t = useT();
  const [shifts, setShifts] = useState(first);
  return (
    <>
      <ShiftFields shifts={shifts} onChange={setShifts} showsGaps />
      <Button
        label={t("rota.day.saveHours")}
        isBusy={change.isBusy}
        isDisabled={!shifts.every(hasBothEnds) || shiftsError(shifts) !== undefined}
        onPress={() => change.setHours(shifts)}
      />
    </>
  );
}

export function AbsenceForm({ from, change }: { from: LocalDate; change: DayChanging }) {
  const t = useT();
  const [until, setUntil] = useState(from);
  const latest = addMonths(from, LONGEST_ABSENCE_MONTHS);
  const isValid = isDate(until) && until >= from && until <= latest;
  const bounds = { from: shortDate(from, from), to: shortDate(latest, from) };
  return (
    <>
      <DateField
        label={t("rota.day.awayUntil")}
        min={from}
        max={latest}
        value={until}
        error={isValid ? undefined : t("rota.day.untilError", bounds)}
        onChange={setUntil}
      />
      <Button
        label={t("rota.day.markAway")}
        isBusy={change.isBusy}
        isDisabled={!isValid}
        onPress={() => change.setAwayUntil(until)}
      />
    </>
  );
}
