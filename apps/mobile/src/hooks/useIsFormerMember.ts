import type { UserId } from "@shiftpoints/contract";

import { teamResource } from "../data/writes/team";
import { useBrowsed } from "./useResource";

/** Whether a colleague was removed or has left. Without one nothing is asked, so an employee may call it. */
export function useIsFormerMember(memberId: UserId | undefined): boolean {
  const { data: team } = useBrowsed(teamResource, { enabled: memberId !== undefined });
  return team?.members.some(({ userId, active }) => userId === memberId && !active) ?? false;
}
