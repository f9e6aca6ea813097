import { t } from "../../strings/i18n";
import { useApiForm } from "../common/useApiForm";
import { useLeaveGuard } from "../common/useLeaveGuard";
import { type TypedTask, taskFormSchema } from "./taskFormSchema";

export function useTaskForm(initial: TypedTask) {
  const { form, error, ...rest } = useApiForm(taskFormSchema, initial);
  const { isDirty, errors } = form.formState;
  const { leaveSaved } = useLeaveGuard(isDirty);
  // The field at fault may be scrolled out of view.
  const hasFaults = Object.keys(errors).length > 0;
  return { ...rest, form, leaveSaved, error: hasFaults ? t("team.form.checkFields") : error };
}

export type TaskFormState = ReturnType<typeof useTaskForm>;
