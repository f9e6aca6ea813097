import { useId } from "react";

import { Field, fieldBoxClass } from "../components/common/TextField";
import type { DateFieldProps, TimeFieldProps } from "./DateTimeFields";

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
        className={`w-full min-w-0 appearance-none font-regular text-base text-ink ${fieldBoxClass(error)}`}
      />
    </Field>
  );
}

export const DateField = (props: DateFieldProps) => <BrowserField type="date" {...props} />;

export const TimeField = (props: TimeFieldProps) => <BrowserField type="time" {...props} />;
