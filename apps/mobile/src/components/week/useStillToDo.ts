import type { ShownDay, ShownTask } from "@shiftpoints/pending-actions";
import { presentAt, runningNight, startDateOf, stillToDo } from "@shiftpoints/rules";
import { useStore } from "zustand";

import { useNextDeadline, useWorkspace } from "../../hooks/SessionContext";
import { dayAndMonth, shortDate } from "../../strings/format";
import { t } from "../../strings/i18n";
import { describeNothingOpen } from "./describeNothingOpen";

/** The list under the week: what is open today, or in the overnight shift that is being worked. */
export function useStillToDo(days: readonly ShownDay[]) {
  const { now, shownTime, zone } = useWorkspace();
  // These two draw the list again at a deadline, and when a night shift begins or ends.
  useNextDeadline();
  useStore(shownTime, (shown) => runningNight(days, presentAt(shown, zone))?.date);

  const present = presentAt(now(), zone);
  const night = runningNight(days, present);
  const workDate = night?.date ?? present.today;
  const workDay = days.find((day) => day.date === workDate && day.tasks.length > 0);
  const tasks = stillToDo(days, present);
  const span = night ? ("night" as const) : ("today" as const);

  return {
    tasks,
    span,
    nothingOpen: describeNothingOpen(workDay, span),
    hadTasks: workDay !== undefined,
    // After midnight the day that the calendar marks, and on Monday the whole week, is another.
    progress:
      workDay && workDate !== present.today
        ? t("week.night.progress", {
            date: shortDate(workDate, present.today),
            completed: workDay.completed,
            counted: workDay.counted,
          })
        : undefined,
    asideOf(task: ShownTask) {
      const startDate = startDateOf(task);
      const isNext = task === tasks.find(({ flag }) => !flag);
      // The night that is being worked needs no date on the task that leads it.
      const isDated = startDate !== present.today && !(isNext && task.date === workDate);
      const lines = [isNext && t("week.upNext"), isDated && dayAndMonth(startDate)];
      return lines.filter(Boolean).join("\n");
    },
  };
}

export type StillToDo = ReturnType<typeof useStillToDo>;
