import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type LocalDate, type LocalTime, toInstant } from "@shiftpoints/rules";
import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";
import { Keyboard, Platform } from "react-native";

import { spokenDate, yearOf } from "../../strings/format";
import { t } from "../../strings/i18n";
import { usePalette } from "../../theme/theme";
import { Button } from "./Button";
import { PickerField } from "./PickerField";
import { Sheet } from "./Sheet";
import type { FieldProps } from "./TextField";

export type TimeFieldProps = FieldProps & { value: LocalTime; onChange: (value: string) => void };
export type DateFieldProps = TimeFieldProps & { min?: LocalDate; max?: LocalDate };

// The pickers work on instants. In UTC every wall time exists once, wherever the phone is.
const inUtc = (date: LocalDate, time: LocalTime) => new Date(`${date}T${time}:00Z`);
const ANY_DATE = "2001-01-01";
const MONDAY = 1;

type Props = FieldProps & {
  shown: string;
  picker: { mode: "date" | "time"; value: Date; minimumDate?: Date; maximumDate?: Date };
  onPick: (instant: string) => void;
};

/** Android has a dialog of its own. On iOS the picker is a view, which stands in a sheet. */
function SystemPickerField({ shown, picker, onPick, ...field }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const palette = usePalette();
  const options = {
    ...picker,
    timeZoneName: "UTC",
    onValueChange: (_event: unknown, picked: Date) => onPick(toInstant(picked.getTime())),
  };
  const isDate = picker.mode === "date";
  const close = () => setIsOpen(false);

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === "ios") setIsOpen(true);
    else DateTimePickerAndroid.open({ ...options, is24Hour: true, firstDayOfWeek: MONDAY });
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
            // Only the locale makes iOS count 24 hours and start weeks on Monday.
            locale="en-GB"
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
  return (
    <SystemPickerField
      {...field}
      shown={`${spokenDate(value)} ${yearOf(value)}`}
      picker={{
        mode: "date",
        value: inUtc(value, "12:00"),
        minimumDate: min ? inUtc(min, "00:00") : undefined,
        maximumDate: max ? inUtc(max, "23:59") : undefined,
      }}
      onPick={(instant) => onChange(instant.slice(0, 10))}
    />
  );
}

export function TimeField({ value, onChange, ...field }: TimeFieldProps) {
  return (
    <SystemPickerField
      {...field}
      shown={value}
      picker={{ mode: "time", value: inUtc(ANY_DATE, value) }}
      onPick={(instant) => onChange(instant.slice(11, 16))}
    />
  );
}
