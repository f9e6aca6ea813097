import { localDate } from "@shiftpoints/contract";
import { useId } from "react";

import { spokenDate } from "../../../strings/format";
import { useT } from "../../../strings/useT";
import type { DateFieldProps, TimeFieldProps } from "./DateTimeFields";
import { Field, fieldBoxClass } from "./TextField";

/** While a part of the value is missing, the browser reports "". */
function BrowserField(props: DateFieldProps & { type: "date" | "time" }) {
  const { label, hint, error, onChange, ...input } = props;
  const noteId = useId();
  return (
    <Field label={label} hint={hint} error={error} noteId={noteId}>
      <input
        {...input}
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? noteId : undefined}
        onChange={(event) => onChange(event.target.value)}
        // The browser's own icon brings its margin, and "PM" needs the room.
        style={{ paddingRight: 4 }}
        className={`w-full min-w-0 appearance-none font-regular text-base text-ink ${fieldBoxClass(error)}`}
      />
    </Field>
  );
}

/** Browsers write 01/06 for either of two days, so the hint says which. */
export function DateField({ hint, ...props }: DateFieldProps) {
  useT();
  const inWords = localDate.safeParse(props.value).success ? spokenDate(props.value) : undefined;
  return <BrowserField type="date" hint={hint ?? inWords} {...props} />;
}

export const TimeField = (props: TimeFieldProps) => <BrowserField type="time" {...props} />;
