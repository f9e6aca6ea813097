import { flagsOf, type Task } from "@shiftpoints/contract";
import { hoursBeforeShift, type Present, type ShiftHours } from "@shiftpoints/rules";

import { t } from "../../../strings/i18n";

/** What to ask before completing a task. At 02:00 it is easy to tap tonight's for last night's. */
export function completionQuestion(task: Task, shift: ShiftHours | null, present: Present) {
  const hours = hoursBeforeShift(task, shift, present);
  const warning = shift && hours !== null && t("task.beforeShift", { start: shift.start, hours });
  const claims = flagsOf(task).map(
    ({ handOver, userId }) =>
      handOver &&
      userId !== task.assigneeId &&
      t("flags.beforeCompleting", { name: handOver.userName }),
  );
  return {
    title: t("task.confirm", { title: task.title }),
    message: [warning, ...claims, t("task.confirmHint")].filter(Boolean).join("\n\n"),
  };
}
