import { useEffect } from "react";

import { t } from "../../strings/i18n";
import { hideToast } from "../common/Toast";
import { useApiForm } from "../common/useApiForm";
import { useLeaveGuard } from "../common/useLeaveGuard";
import { type TypedTask, taskFormSchema } from "./taskFormSchema";

export function useTaskForm(initial: TypedTask, schema = taskFormSchema) {
  const { form, error, ...rest } = useApiForm(schema, initial);
  const { isDirty, errors } = form.formState;
  const { leaveSaved } = useLeaveGuard(isDirty);
  // The field at fault may be scrolled out of view.
  const hasFaults = Object.keys(errors).length > 0;
  const message = hasFaults ? t("team.form.checkFields") : error;
  // The toast for the task before would cover it, and read as if this one was saved.
  useEffect(() => {
    if (message) hideToast();
  }, [message]);
  return { ...rest, form, leaveSaved, error: message };
}

export type TaskFormState = ReturnType<typeof useTaskForm>;
