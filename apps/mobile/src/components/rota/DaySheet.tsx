import type { RotaWeek } from "@shiftpoints/contract";
import {
  addDays,
  areSameShifts,
  plannedShiftsOf,
  runningNight,
  type ShiftHours,
  shiftsOf,
  usualShiftsOf,
} from "@shiftpoints/rules";
import { useState } from "react";
import { ActivityIndicator } from "react-native";

import { type MemberOnDay, membersOn } from "../../data/browse/resources";
import { usePresent } from "../../hooks/SessionContext";
import { clockTime, dotted, shortDate } from "../../strings/format";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { OFFICE_HOURS } from "../common/form/typedTimes";
import { Sheet } from "../common/sheet/Sheet";
import { dutyText, hoursText, loadText } from "../common/shift/describeRotaDay";
import { Text } from "../common/text/Text";
import { AbsenceForm, HoursForm } from "./DayForms";
import { LeftTasks } from "./LeftTasks";
import { MovesSheet } from "./MovesSheet";
import { useDayChange } from "./useDayChange";

const HOURS_OFFERED = 4;

/** The hours that the team works most often in that week, most common first. */
function commonHours({ members }: RotaWeek): ShiftHours[][] {
  const counted = new Map<string, { shifts: ShiftHours[]; times: number }>();
  for (const day of members.flatMap((member) => member.days)) {
    const shifts = day.shift ? shiftsOf(day) : usualShiftsOf(day);
    if (shifts.length === 0) continue;
    const key = hoursText(shifts);
    counted.set(key, { shifts, times: (counted.get(key)?.times ?? 0) + 1 });
  }
  return [...counted.values()].sort((a, b) => b.times - a.times).map(({ shifts }) => shifts);
}

const Choice = (props: { label: string; onPress: () => void }) => (
  <Button kind="secondary" className="max-w-full grow" {...props} />
);

type Props = {
  day: MemberOnDay;
  name: string;
  week: RotaWeek;
  onShowTasks: () => void;
  onClose: () => void;
};

/** Changes one member's day. The usual choices save with one tap. */
export function DaySheet({ day, name, week, onShowTasks, onClose }: Props) {
  const t = useT();
  const present = usePresent();
  const { today } = present;
  // At 02:00 a manager reaches for today, but the shift that is running is yesterday's.
  const yesterday = membersOn(addDays(today, -1), week).filter(
    ({ userId }) => userId === day.userId,
  );
  const night = (day.date === today && runningNight(yesterday, present)) || undefined;
  const change = useDayChange(day, onClose);
  const [form, setForm] = useState<"hours" | "absence">();
  if (change.left)
    return <LeftTasks name={name} left={change.left} change={change} onClose={onClose} />;
  if (change.proposal)
    return <MovesSheet name={name} proposal={change.proposal} change={change} onClose={onClose} />;

  const planned = plannedShiftsOf(day);
  const firstHours = [planned, usualShiftsOf(day)].find((shifts) => shifts.length > 0) ?? [
    OFFICE_HOURS,
  ];
  const offered = commonHours(week)
    .filter((shifts) => !areSameShifts(shifts, shiftsOf(day)))
    .slice(0, HOURS_OFFERED);
  const usual = hoursText(usualShiftsOf(day)) || t("rota.day.noShift");

  const choices = (
    <>
      <View className="flex-row flex-wrap gap-2">
        {offered.map((shifts) => (
          <Choice
            key={hoursText(shifts)}
            label={hoursText(shifts)}
            onPress={() => change.setHours(shifts)}
          />
        ))}
        <Choice label={t("rota.day.otherHours")} onPress={() => setForm("hours")} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {day.available && <Choice label={t("rota.off")} onPress={change.setOff} />}
        {!day.away && <Choice label={t("rota.away")} onPress={change.setAway} />}
        <Choice label={t("rota.day.awayLonger")} onPress={() => setForm("absence")} />
      </View>
      {day.away && (
        <Choice
          label={t("rota.day.backThisDay", { duty: hoursText(planned) || t("rota.day.noShift") })}
          onPress={change.setBack}
        />
      )}
      {day.overridden && !day.away && (
        <Choice label={t("rota.day.usual", { duty: usual })} onPress={change.setUsual} />
      )}
      {day.away && <Choice label={t("rota.day.backFromHere")} onPress={change.endAbsence} />}
      {!day.available && day.taskCount > 0 && (
        <Button label={t("rota.left.open")} onPress={change.showWhatIsLeft} />
      )}
      <Button kind="quiet" label={t("rota.day.openDay")} onPress={onShowTasks} />
    </>
  );

  return (
    <Sheet title={dotted(name, shortDate(day.date, today))} onClose={onClose}>
      <View className="flex-row items-center gap-2">
        <Text tone="muted" className="flex-1">
          {dotted(dutyText(day), loadText(day))}
        </Text>
        {change.isBusy && <ActivityIndicator aria-label={t("rota.day.saving")} />}
      </View>
      <Banner message={change.error} />
      <Banner
        tone="accent"
        message={
          night &&
          t("rota.day.lastNightRuns", {
            end: clockTime(night.end),
            date: shortDate(night.date, today),
          })
        }
      />
      {form !== "absence" && change.firstShiftNote && (
        <Text variant="small" tone="muted">
          {change.firstShiftNote}
        </Text>
      )}
      {form === undefined && choices}
      {form === "hours" && <HoursForm first={firstHours} change={change} />}
      {form === "absence" && <AbsenceForm from={day.date} change={change} />}
      <Button kind="quiet" label={t("common.cancel")} onPress={onClose} />
    </Sheet>
  );
}
