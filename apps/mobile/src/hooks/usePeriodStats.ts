import type { StatsSource } from "@shiftpoints/contract";
import { layOverHistory, type ShownDay } from "@shiftpoints/pending-actions";
import {
  computeStats,
  MINUTE_MS,
  type Period,
  type PeriodStats,
  type Trend,
  trendOf,
} from "@shiftpoints/rules";
import { useDeferredValue, useMemo } from "react";
import { useStore } from "zustand";

import { useWorkspace } from "./SessionContext";
import { useOwnDays } from "./useDays";

export type ShownStats = PeriodStats & { trend: Trend | null };

// The figures move with the company's hour, which in every zone begins on a quarter of an hour.
const CLOCK_STEP_MS = 15 * MINUTE_MS;

/** The answer's types, and any newer one that only a task knows of. */
function taskTypesOf(source: StatsSource, days: readonly ShownDay[]) {
  const ofTasks = days.flatMap((day) =>
    day.tasks.map((task) => ({ id: task.typeId, name: task.typeName, color: task.typeColor })),
  );
  return [...new Map([...ofTasks, ...source.taskTypes].map((type) => [type.id, type])).values()];
}

/** All four periods as of now, unsent completions included, so that a switch computes nothing. */
export function usePeriodStats(source: StatsSource): Record<Period, ShownStats> {
  const { shownTime, zone } = useWorkspace();
  const now = useStore(shownTime, (time) => time - (time % CLOCK_STEP_MS));
  // Once opened, Performance stays mounted, and counting years again must not hold up a completion.
  const days = useDeferredValue(useOwnDays());

  return useMemo(() => {
    const history = layOverHistory(source, days);
    const taskTypes = taskTypesOf(source, days);
    const statsOf = (period: Period) => {
      const stats = computeStats({ period, history, taskTypes, now, zone });
      return { ...stats, trend: trendOf(history.days, stats) };
    };
    return {
      today: statsOf("today"),
      week: statsOf("week"),
      month: statsOf("month"),
      all: statsOf("all"),
    };
  }, [source, days, now, zone]);
}
