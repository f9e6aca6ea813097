import { typedTime, withPlainDigits } from "@shiftpoints/contract";
import { useId, useState } from "react";

import { clockTime, shownClock, spokenDate } from "../../../strings/format";
import { useT } from "../../../strings/useT";
import type { DateFieldProps, TimeFieldProps } from "./DateTimeFields";
import { Field, fieldBoxClass, TextField } from "./TextField";
import { isDate, isTime } from "./typedTimes";

/** While a part of the date is missing, the browser reports "". */
export function DateField({ label, hint, error, onChange, ...input }: DateFieldProps) {
  useT();
  const noteId = useId();
  // Browsers write 01/06 for either of two days, so the hint says which.
  const note = hint ?? (isDate(input.value) ? spokenDate(input.value) : undefined);
  return (
    <Field label={label} hint={note} error={error} noteId={noteId}>
      <input
        {...input}
        type="date"
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || note ? noteId : undefined}
        onChange={(event) => onChange(event.target.value)}
        // The browser's own icon brings its margin.
        style={{ paddingRight: 4 }}
        className={`w-full min-w-0 appearance-none font-regular text-base text-ink ${fieldBoxClass(error)}`}
      />
    </Field>
  );
}

/** Tells `keepAppCurrent` that the field, which is never empty, holds no typed text. */
const HOLDS_TIME = { dataSet: { holds: "time" } };

/** From someone who reads a 12-hour clock, a bare "5:00" could be either. "05:00" and "17:00" cannot. */
const lacksHalfOfDay = (text: string) =>
  shownClock() === "h12" && /^[1-9](\D?\d\d)?$/.test(withPlainDigits(text));

/**
 * Takes a time on either clock, and reports "" while its text is none. The browser's own time
 * field would keep to the browser's clock, whichever the user has chosen.
 */
export function TimeField({ value, onChange, error, ...field }: TimeFieldProps) {
  const t = useT();
  const [typed, setTyped] = useState<{ text: string; value: string }>();
  const tidy = isTime(value) ? clockTime(value) : "";
  // What was typed gives way when the form sets another value.
  const text = typed?.value === value ? typed.text : tidy;
  const isUnreadable = text !== "" && tidy === "";
  const example = clockTime("14:30");

  function type(next: string) {
    const time = lacksHalfOfDay(next) ? "" : (typedTime(next) ?? "");
    setTyped({ text: next, value: time });
    if (time !== value) onChange(time);
  }

  return (
    <TextField
      {...field}
      {...HOLDS_TIME}
      value={text}
      error={error && isUnreadable ? t("common.timeExample", { example }) : error}
      onChangeText={type}
      onBlur={() => !isUnreadable && setTyped(undefined)}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}
