import { useFocusEffect } from "@react-navigation/native";
import type { Member } from "@shiftpoints/contract";
import { type LocalDate, sumFigures } from "@shiftpoints/rules";
import { useCallback, useMemo } from "react";

import { checkTeam, teamInWeekResource, teamResource } from "../data/writes/team";
import { useAtWork, useToday } from "./SessionContext";
import { useWeek } from "./useDays";
import { useIsOnTrack } from "./useIsOnTrack";
import { useResource } from "./useResource";

/**
 * The team, checked whenever its screen comes into view. The manager's own figures are counted
 * from her Week, so that the two agree while a completion of hers is unsent.
 */
export function useTeam(otherWeek?: LocalDate) {
  const { user, workspace } = useAtWork();
  const today = useToday();
  const live = useResource(
    otherWeek ? teamInWeekResource(otherWeek) : teamResource,
    otherWeek ? "always" : true,
  );
  const { days } = useWeek(live.data?.start ?? today);
  const onTrack = useIsOnTrack(days);
  useFocusEffect(useCallback(() => checkTeam(workspace), [workspace]));

  const members = useMemo((): Member[] => {
    const listed = live.data?.members ?? [];
    if (days.length < 7) return listed;
    const { completed, counted, completionRate } = sumFigures(days);
    return listed.map((member) =>
      member.userId === user.id
        ? { ...member, completed, counted, completionRate, onTrack }
        : member,
    );
  }, [live.data, days, onTrack, user.id]);

  return { live, members };
}
