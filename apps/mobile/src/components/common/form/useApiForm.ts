import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { type DefaultValues, type FieldValues, type Path, useForm } from "react-hook-form";
import type * as z from "zod/mini";

import { useWrite } from "../../../hooks/useWrite";
import { wording } from "../../../strings/i18n";

/** A form checked by the server's own schema. Errors go beside their fields; typed text stays. */
export function useApiForm<Typed extends FieldValues, Valid extends FieldValues>(
  schema: z.ZodMiniType<Valid, Typed>,
  defaultValues: DefaultValues<Typed>,
) {
  const form = useForm<Typed, unknown, Valid>({ resolver: zodResolver(schema), defaultValues });
  const isField = (name: string): name is Path<Typed> => name in defaultValues;

  const { run, isBusy, error } = useWrite({
    onFieldErrors(messages) {
      const names = Object.keys(messages).filter(isField);
      for (const name of names) form.setError(name, { message: messages[name] });
      return names.length > 0;
    },
  });

  useEffect(
    () =>
      // Checking a field again words its error in the new language.
      wording.subscribe(() => {
        const names = Object.keys(form.getValues()) as Path<Typed>[];
        form.trigger(names.filter((name) => form.getFieldState(name).invalid));
      }),
    [form],
  );

  /** The handler for a button that sends the valid form with `write`. */
  const submitWith = (write: (values: Valid) => Promise<unknown>) => () =>
    form.handleSubmit((values) => run(() => write(values)))();

  return { form, control: form.control, submitWith, isBusy, error };
}
