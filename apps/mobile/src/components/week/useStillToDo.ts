import type { ShownDay, ShownTask } from "@shiftpoints/pending-actions";
import { presentAt, runningNight, startDateOf, stillToDo } from "@shiftpoints/rules";
import { useStore } from "zustand";

import { useNextDeadline, useWorkspace } from "../../hooks/SessionContext";
import { dayAndMonth } from "../../strings/format";
import { t } from "../../strings/i18n";

/** The list under the week: what is open today, or in the overnight shift that is being worked. */
export function useStillToDo(days: readonly ShownDay[]) {
  const { now, shownTime, zone } = useWorkspace();
  // These two draw the list again at a deadline, and when a night shift begins or ends.
  useNextDeadline();
  useStore(shownTime, (shown) => runningNight(days, presentAt(shown, zone))?.date);

  const present = presentAt(now(), zone);
  const night = runningNight(days, present);
  const workDate = night?.date ?? present.today;
  const tasks = stillToDo(days, present);

  return {
    tasks,
    span: night ? ("night" as const) : ("today" as const),
    hadTasks: days.some((day) => day.date === workDate && day.tasks.length > 0),
    asideOf(task: ShownTask) {
      if (task === tasks[0] && task.date === workDate) return t("week.upNext");
      const startDate = startDateOf(task);
      return startDate === present.today ? undefined : dayAndMonth(startDate);
    },
  };
}

export type StillToDo = ReturnType<typeof useStillToDo>;
