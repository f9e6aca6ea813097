import {
  faultOfShifts,
  HOUR_MS,
  type LocalTime,
  MINUTE_MS,
  MOST_SHIFTS_A_DAY,
  minutesOf,
  type ShiftHours,
  timeAt,
} from "@shiftpoints/rules";

import { t } from "../../../strings/i18n";
import { useT } from "../../../strings/useT";
import { View } from "../base/View";
import { Banner } from "../control/Banner";
import { Button } from "../control/Button";
import { TimeField } from "../form/DateTimeFields";
import { hasBothEnds, isTime, SHIFT_ENDS } from "../form/typedTimes";
import { useLargeText } from "../text/useLargeText";

/** What is wrong with a day's shifts as a whole, once all their times are typed. */
export function shiftsError(shifts: ShiftHours[]): string | undefined {
  const fault = shifts.every(hasBothEnds) ? faultOfShifts(shifts) : undefined;
  return fault && t(`rota.fields.${fault}`);
}

const hoursAfter = (time: LocalTime, hours: number) =>
  timeAt(minutesOf(time) * MINUTE_MS + hours * HOUR_MS, "UTC");

/** A phone's picker cannot be empty, so a new shift begins with some hours. */
const suggestedAfter = ({ end }: ShiftHours) => ({
  start: hoursAfter(end, 1),
  end: hoursAfter(end, 4),
});

type Props = {
  shifts: ShiftHours[];
  onChange: (shifts: ShiftHours[]) => void;
  /** Tells the fields apart where a screen has several days. */
  weekday?: string;
  showsGaps: boolean;
};

/** The start and end of each of a day's shifts, of which there is at least one. */
export function ShiftFields({ shifts, onChange, weekday, showsGaps }: Props) {
  const t = useT();
  const isStacked = useLargeText();
  const numbered = shifts.map((hours, place) => ({ hours, number: place + 1 }));
  const last = { number: shifts.length };

  function labelOf(end: keyof ShiftHours, number: number) {
    if (number === 1) return weekday ? t(`team.shifts.${end}`, { weekday }) : t(`rota.day.${end}`);
    return weekday
      ? t(`rota.fields.numberedOn.${end}`, { weekday, number })
      : t(`rota.fields.numbered.${end}`, { number });
  }

  const setTime = (number: number, end: keyof ShiftHours, time: string) =>
    onChange(
      numbered.map((each) =>
        each.number === number ? { ...each.hours, [end]: time } : each.hours,
      ),
    );

  return (
    <View className="gap-2">
      {numbered.map(({ hours, number }) => (
        <View key={number} className={`gap-2 ${isStacked ? "flex-col" : "flex-row"}`}>
          {SHIFT_ENDS.map((end) => (
            <View key={end} className={isStacked ? "flex-none" : "flex-1"}>
              <TimeField
                label={labelOf(end, number)}
                value={hours[end]}
                error={showsGaps && !isTime(hours[end]) ? t("team.form.chooseTime") : undefined}
                onChange={(time) => setTime(number, end, time)}
              />
            </View>
          ))}
        </View>
      ))}
      <Banner message={shiftsError(shifts)} />
      <View className="flex-row flex-wrap justify-between">
        {shifts.length < MOST_SHIFTS_A_DAY && (
          <Button
            kind="quiet"
            label={t("rota.fields.add")}
            name={weekday && t("rota.fields.addOn", { weekday })}
            onPress={() => onChange([...shifts, ...shifts.slice(-1).map(suggestedAfter)])}
          />
        )}
        {shifts.length > 1 && (
          <Button
            kind="quiet"
            label={t("rota.fields.remove", last)}
            name={weekday && t("rota.fields.removeOn", { ...last, weekday })}
            onPress={() => onChange(shifts.slice(0, -1))}
          />
        )}
      </View>
    </View>
  );
}
