import { useFocusEffect } from "@react-navigation/native";
import type { StatsSource, UserId } from "@shiftpoints/contract";
import { datesNotKnown, layOverHistory, type ShownDay } from "@shiftpoints/pending-actions";
import {
  computeStats,
  countedHistory,
  type LocalDate,
  type Period,
  type PeriodStats,
  presentAt,
  type Verdicts,
  verdictsOf,
} from "@shiftpoints/rules";
import { useCallback, useDeferredValue, useMemo, useState } from "react";

import { useWorkspace } from "./SessionContext";
import { useOwnDays } from "./useDays";

export type ShownStats = PeriodStats &
  Verdicts & {
    /** The first date with a task that counts. A new member has none. */
    firstDate: LocalDate | undefined;
    /** An old week or month's task types are not among All Time's tallies. */
    hasTypes: boolean;
    /** Some of her recent points, or all of some day's, are from shared lists. */
    hasSharedWork: boolean;
    /** Left out of the figures, since the phone has been offline for longer than it looked ahead. */
    unknownDates: LocalDate[];
  };

/** The answer's types, and any newer one that only a task knows of. */
function taskTypesOf(source: StatsSource, days: readonly ShownDay[]) {
  const ofTasks = days.flatMap((day) =>
    day.tasks.map((task) => ({ id: task.typeId, name: task.typeName, color: task.typeColor })),
  );
  return [...new Map([...ofTasks, ...source.taskTypes].map((type) => [type.id, type])).values()];
}

/** Changes about once a minute while the screen is in front. */
function useMinuteInView(): number {
  const { shownTime } = useWorkspace();
  const [minute, setMinute] = useState(shownTime.getState);
  useFocusEffect(
    useCallback(() => {
      setMinute(shownTime.getState());
      return shownTime.subscribe(setMinute);
    }, [shownTime]),
  );
  return minute;
}

/** `date` asks for an earlier week or month. `memberId` says that the tallies are a colleague's. */
type Shown = { period: Period; date?: LocalDate; memberId?: UserId };

const NO_DAYS: ShownDay[] = [];

/** A period as of now, with the user's unsent completions. */
export function usePeriodStats(source: StatsSource, { period, date, memberId }: Shown): ShownStats {
  const workspace = useWorkspace();
  const minute = useMinuteInView();
  // Once opened, Performance stays mounted, and counting years again must not hold up a completion.
  const ownDays = useDeferredValue(useOwnDays());
  const days = memberId ? NO_DAYS : ownDays;
  const history = useMemo(() => layOverHistory(source, days), [source, days]);
  const taskTypes = useMemo(() => taskTypesOf(source, days), [source, days]);

  // biome-ignore lint/correctness/useExhaustiveDependencies: the figures move with the time of day
  return useMemo(() => {
    const present = presentAt(workspace.now(), workspace.zone);
    const stats = computeStats({ period, date, history, taskTypes, ...present });
    return {
      ...stats,
      ...verdictsOf(history, stats, present),
      firstDate: countedHistory(history, present).days.find((day) => day.date <= present.today)
        ?.date,
      hasTypes: period === "all" || stats.from >= history.detailFrom,
      hasSharedWork:
        history.credits.some(({ kind }) => kind === "shared") ||
        history.days.some(({ tasks }) => tasks === 0),
      unknownDates: datesNotKnown(source, days, stats),
    };
  }, [period, date, source, days, history, taskTypes, workspace, minute]);
}
