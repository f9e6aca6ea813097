import { LIMITS } from "@shiftpoints/contract";
import { addMonths, type WeekdayShift } from "@shiftpoints/rules";

import { capitalized, dotted, shortDate, shortWeekday, weekdayName } from "../../strings/format";
import { t } from "../../strings/i18n";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { Banner } from "../common/control/Banner";
import { DateField } from "../common/form/DateTimeFields";
import { SwitchRow } from "../common/form/SwitchRow";
import { hasBothEnds } from "../common/form/typedTimes";
import { BelowTheFold } from "../common/layout/BelowTheFold";
import { Card } from "../common/layout/Card";
import { hoursText } from "../common/shift/describeRotaDay";
import { describeShifts } from "../common/shift/describeShift";
import { ShiftFields } from "../common/shift/ShiftFields";
import { Heading, Text } from "../common/text/Text";
import type { ShiftDay, ShiftEditing } from "./useShiftEditor";

function DayRow({ day, editor }: { day: ShiftDay; editor: ShiftEditing }) {
  const t = useT();
  const weekday = weekdayName(day.weekday);
  const hours = (day.isWorking && day.hours) || [];
  const isIncomplete = !hours.every(hasBothEnds);

  return (
    <View className={`gap-1 border-line py-2 ${day.weekday === 1 ? "border-t-0" : "border-t"}`}>
      <SwitchRow
        label={capitalized(weekday)}
        hint={isIncomplete ? t("common.noRate") : describeShifts(hours)}
        value={day.isWorking}
        onChange={(isWorking) => editor.setWorking(day, isWorking)}
      />
      {hours.length > 0 && (
        <ShiftFields
          shifts={hours}
          weekday={weekday}
          showsGaps={editor.showsGaps}
          onChange={(shifts) => editor.setHours(day.weekday, shifts)}
        />
      )}
    </View>
  );
}

/** "Mon 09:00–17:00 · Tue 10:00–14:00" */
const patternText = (shifts: WeekdayShift[]) =>
  dotted(...shifts.map((shift) => `${shortWeekday(shift.weekday)} ${hoursText([shift])}`)) ||
  t("rota.pattern.none");

function LaterPatterns({ editor }: { editor: ShiftEditing }) {
  const t = useT();
  if (editor.laterPatterns.length === 0) return null;
  return (
    <Card className="gap-2">
      <Text variant="strong">{t("rota.pattern.later")}</Text>
      {editor.laterPatterns.map(({ from, shifts }) => (
        <Text key={from} variant="small" tone="muted">
          {t("rota.pattern.from", {
            date: shortDate(from, editor.today),
            shifts: patternText(shifts),
          })}
        </Text>
      ))}
      <SwitchRow label={t("rota.pattern.replaceLater")} {...editor.replaceLater} />
    </Card>
  );
}

const DAYS_IN_VIEW = 3;

export function ShiftEditor({ editor }: { editor: ShiftEditing }) {
  const t = useT();
  const rows = editor.days.map((day) => <DayRow key={day.weekday} day={day} editor={editor} />);
  return (
    <View className="gap-2">
      <View>
        <Heading>{t("team.shifts.title")}</Heading>
        <Text variant="small" tone="muted">
          {t("team.shifts.hint")}
        </Text>
      </View>
      <DateField
        label={t("rota.pattern.holdsFrom")}
        min={editor.today}
        max={addMonths(editor.today, LIMITS.monthsAhead)}
        {...editor.from}
      />
      <Banner
        tone="accent"
        message={
          editor.overtakenBy &&
          t("rota.pattern.nowSaved", { shifts: patternText(editor.overtakenBy) })
        }
      />
      <Card className="px-3 py-1">
        {rows.slice(0, DAYS_IN_VIEW)}
        <BelowTheFold>{rows.slice(DAYS_IN_VIEW)}</BelowTheFold>
      </Card>
      <Banner tone="accent" message={editor.firstShiftNote} />
      <LaterPatterns editor={editor} />
    </View>
  );
}
