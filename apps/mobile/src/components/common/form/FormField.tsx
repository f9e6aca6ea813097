import { memo } from "react";
import { type Control, type FieldValues, type Path, useController } from "react-hook-form";

import { describeFault } from "../../../strings/serverWords";
import { useT } from "../../../strings/useT";
import { TextField, type TextFieldProps } from "./TextField";

type Props<Typed extends FieldValues, Valid> = TextFieldProps & {
  control: Control<Typed, unknown, Valid>;
  name: Path<Typed>;
};

function ControlledField<Typed extends FieldValues, Valid>(props: Props<Typed, Valid>) {
  useT();
  const { control, name, ...textField } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={describeFault(fieldState.error?.message)}
      {...textField}
    />
  );
}

/** A text field of a `useApiForm` form. Such a form is drawn twice as it opens, and this once. */
export const FormField = memo(ControlledField) as typeof ControlledField;
