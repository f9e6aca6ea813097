import Calendar from "@lucide/icons/icons/calendar";
import Clock from "@lucide/icons/icons/clock";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type LocalDate, type LocalTime, toInstant } from "@shiftpoints/rules";
import { useState } from "react";
import { Keyboard, Platform } from "react-native";

import { clockTime, fullDate, shownClock } from "../../../strings/format";
import { currentLanguage } from "../../../strings/i18n";
import { useT } from "../../../strings/useT";
import { usePalette } from "../../../theme/theme";
import { Button } from "../control/Button";
import { Sheet } from "../sheet/Sheet";
import { PickerField } from "./PickerField";
import type { FieldProps } from "./TextField";

export type TimeFieldProps = FieldProps & { value: LocalTime; onChange: (value: string) => void };
export type DateFieldProps = TimeFieldProps & { min?: LocalDate; max?: LocalDate };

// The pickers work on instants. Android's calendar greys out days by the phone's zone, whatever zone
// it is given, so a date is that day's noon on the phone.
const noonOnPhone = (date: LocalDate) => new Date(`${date}T12:00:00`);
const dateOnPhone = (picked: Date) =>
  toInstant(Date.UTC(picked.getFullYear(), picked.getMonth(), picked.getDate())).slice(0, 10);

// In UTC every wall time exists once, wherever the phone is.
const timeInUtc = (time: LocalTime) => new Date(`2001-01-01T${time}:00Z`);

const MONDAY = 1;

type Props = FieldProps & {
  shown: string;
  picker: {
    mode: "date" | "time";
    value: Date;
    minimumDate?: Date;
    maximumDate?: Date;
    timeZoneName?: string;
  };
  onPick: (picked: Date) => void;
};

/** Android has a dialog of its own. On iOS the picker is a view, which stands in a sheet. */
function SystemPickerField({ shown, picker, onPick, ...field }: Props) {
  const t = useT();
  const [isOpen, setIsOpen] = useState(false);
  const palette = usePalette();
  const options = {
    ...picker,
    onValueChange: (_event: unknown, picked: Date) => onPick(picked),
  };
  const isDate = picker.mode === "date";
  const is24Hour = shownClock() === "h23";
  const close = () => setIsOpen(false);

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === "ios") setIsOpen(true);
    else DateTimePickerAndroid.open({ ...options, is24Hour, firstDayOfWeek: MONDAY });
  }

  return (
    <>
      <PickerField {...field} shown={shown} glyph={isDate ? Calendar : Clock} onPress={open} />
      {isOpen && (
        <Sheet title={field.label} onClose={close}>
          <DateTimePicker
            {...options}
            testID="system-picker"
            display={isDate ? "inline" : "spinner"}
            // Only a region makes iOS start weeks on Monday, and count 24 hours or 12.
            locale={`${currentLanguage()}-${isDate || is24Hour ? "GB" : "US"}`}
            accentColor={palette["accent-ink"]}
            style={{ alignSelf: "center" }}
          />
          <Button label={t("common.done")} onPress={close} />
        </Sheet>
      )}
    </>
  );
}

export function DateField({ value, onChange, min, max, ...field }: DateFieldProps) {
  useT();
  return (
    <SystemPickerField
      {...field}
      shown={fullDate(value)}
      picker={{
        mode: "date",
        value: noonOnPhone(value),
        minimumDate: min ? noonOnPhone(min) : undefined,
        maximumDate: max ? noonOnPhone(max) : undefined,
      }}
      onPick={(picked) => onChange(dateOnPhone(picked))}
    />
  );
}

export function TimeField({ value, onChange, ...field }: TimeFieldProps) {
  useT();
  return (
    <SystemPickerField
      {...field}
      shown={clockTime(value)}
      picker={{ mode: "time", value: timeInUtc(value), timeZoneName: "UTC" }}
      onPick={(picked) => onChange(toInstant(picked.getTime()).slice(11, 16))}
    />
  );
}
