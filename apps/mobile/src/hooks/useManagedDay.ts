import type { UserId } from "@shiftpoints/contract";
import type { LocalDate } from "@shiftpoints/rules";

import { useAtWork } from "./SessionContext";
import { useDay } from "./useDays";

/** Any member's day, for a manager. The member may be the manager. */
export function useManagedDay(date: LocalDate, memberId: UserId) {
  const { user } = useAtWork();
  return useDay(date, memberId === user.id ? undefined : memberId);
}
