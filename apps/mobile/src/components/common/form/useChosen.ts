import { type Control, type FieldValues, type Path, useController } from "react-hook-form";

import { describeFault } from "../../../strings/serverWords";
import { useT } from "../../../strings/useT";

/** The props that tie a picker, a switch or a set of chips to a field of a `useApiForm` form. */
export function useChosen<Typed extends FieldValues, Valid, Name extends Path<Typed>>(
  control: Control<Typed, unknown, Valid>,
  name: Name,
) {
  useT();
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    onChange: field.onChange,
    error: describeFault(fieldState.error?.message),
  };
}
