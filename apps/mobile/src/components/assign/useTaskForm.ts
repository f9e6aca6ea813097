import { useEffect } from "react";

import { useT } from "../../strings/useT";
import { useApiForm } from "../common/form/useApiForm";
import { useLeaveGuard } from "../common/form/useLeaveGuard";
import { type TypedTask, taskFormSchema } from "../common/plan/taskFormSchema";
import { hideToast } from "../common/sheet/Toast";

export function useTaskForm(initial: TypedTask, schema = taskFormSchema) {
  const t = useT();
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
