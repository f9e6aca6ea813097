import type { UserId } from "@shiftpoints/contract";
import type { LocalDate } from "@shiftpoints/rules";

import { useAtWork } from "./SessionContext";
import { useWeek } from "./useDays";

/** Any member's day, for a manager. The member may be the manager. */
export function useManagedDay(date: LocalDate, memberId: UserId) {
  const { user } = useAtWork();
  const { live, days } = useWeek(date, memberId === user.id ? undefined : memberId);
  const day = days.find((each) => each.date === date);
  // Storage may have had room for the week, but not for this day.
  return { day, live: day ? live : { ...live, data: undefined, fetchedAt: undefined } };
}
