import { LIMITS } from "@shiftpoints/contract";

import { invalidField } from "../lib/apiError";
import { dayKey, type Ledger, type MemberDay } from "./ledger";

export const dayIsFull = () =>
  invalidField("date", `A member can have at most ${LIMITS.tasksPerMemberAndDay} tasks on one day`);

/** The room in each member's days, as the changes decided so far leave it. Excused tasks take none. */
export function createDayRoom(ledger: Ledger) {
  const counts = new Map<string, number>();
  const countOn = (day: MemberDay) => counts.get(dayKey(day)) ?? 0;
  const take = (day: MemberDay, tasks = 1) => counts.set(dayKey(day), countOn(day) + tasks);
  for (const task of ledger.tasks.values()) if (!task.excuse) take(task);

  return {
    fits: (day: MemberDay, tasks = 1) => countOn(day) + tasks <= LIMITS.tasksPerMemberAndDay,
    take,
    free: (day: MemberDay) => take(day, -1),
  };
}
