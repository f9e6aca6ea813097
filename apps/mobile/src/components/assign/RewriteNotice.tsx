import type { Task } from "@shiftpoints/contract";
import { useWatch } from "react-hook-form";

import { alreadyHas } from "../../data/writes/taskDetails";
import { useToday } from "../../hooks/SessionContext";
import { useT } from "../../strings/useT";
import { Banner } from "../common/control/Banner";
import { readSteps } from "../common/plan/typedSteps";
import type { TaskFormState } from "./useTaskForm";

/** Says what other steps mean for a task whose work may have begun. */
export function RewriteNotice({
  control,
  task,
}: {
  control: TaskFormState["control"];
  task: Task;
}) {
  const t = useT();
  const today = useToday();
  const steps = readSteps(useWatch({ control, name: "steps" }));
  if (task.date > today || alreadyHas(task, { steps })) return null;
  return <Banner tone="accent" message={t("stepEditor.rewrites")} />;
}
