import type { ShownDay, ShownTask } from "@shiftpoints/pending-actions";
import { startDateOf, stillToDo } from "@shiftpoints/rules";

import { useRunningNight } from "../../hooks/useRunningNight";
import { useNextTask } from "../../hooks/useStarts";
import { dayAndMonth } from "../../strings/format";
import { useT } from "../../strings/useT";
import { describeNothingOpen } from "./describeNothingOpen";

/** The list under the week: what is open today, or in the overnight shift that is being worked. */
export function useStillToDo(days: readonly ShownDay[], hasLists: boolean) {
  const t = useT();
  const { present, night, progress } = useRunningNight(days);
  const workDate = night?.date ?? present.today;
  const workDay = days.find((day) => day.date === workDate && day.tasks.length > 0);
  const tasks = stillToDo(days, present);
  const next = useNextTask(tasks);
  const span = night ? ("night" as const) : ("today" as const);

  return {
    tasks,
    span,
    nothingOpen: describeNothingOpen(workDay, span, hasLists),
    hasLists,
    hadTasks: workDay !== undefined,
    progress,
    asideOf(task: ShownTask) {
      const startDate = startDateOf(task);
      const isNext = task === next;
      // The night that is being worked needs no date on the task that leads it.
      const isDated = startDate !== present.today && !(isNext && task.date === workDate);
      const lines = [isNext && t("week.upNext"), isDated && dayAndMonth(startDate)];
      return lines.filter(Boolean).join("\n");
    },
  };
}

export type StillToDo = ReturnType<typeof useStillToDo>;
