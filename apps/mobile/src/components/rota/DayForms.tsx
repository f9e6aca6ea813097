import { addMonths, type LocalDate, type ShiftHours } from "@shiftpoints/rules";
import { useState } from "react";

import { shortDate } from "../../strings/format";
import { t } from "../../strings/i18n";
import { Button } from "../common/control/Button";
import { DateField, TimeField } from "../common/form/DateTimeFields";
import { hasBothEnds, isDate, isTime, SHIFT_ENDS } from "../common/form/typedTimes";
import type { DayChanging } from "./useDayChange";

const LONGEST_ABSENCE_MONTHS = 12;

export function HoursForm({ first, change }: { first: ShiftHours; change: DayChanging }) {
  const [hours, setHours] = useState(first);
  return (
    <>
      {SHIFT_ENDS.map((end) => (
        <TimeField
          key={end}
          label={t(`rota.day.${end}`)}
          value={hours[end]}
          error={isTime(hours[end]) ? undefined : t("team.form.chooseTime")}
          onChange={(time) => setHours({ ...hours, [end]: time })}
        />
      ))}
      <Button
        label={t("rota.day.saveHours")}
        isBusy={change.isBusy}
        isDisabled={!hasBothEnds(hours)}
        onPress={() => change.setHours([hours])}
      />
    </>
  );
}

export function AbsenceForm({ from, change }: { from: LocalDate; change: DayChanging }) {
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
