import type { UserId } from "@shiftpoints/contract";
import { useQuery } from "@tanstack/react-query";

import { teamResource } from "../data/writes/team";
import { useWorkspace } from "./SessionContext";

/** Whether a colleague was removed or has left. Without one nothing is asked, so an employee may call it. */
export function useIsFormerMember(memberId: UserId | undefined): boolean {
  const { answers } = useWorkspace();
  const { data: team } = useQuery(
    { ...answers.options(teamResource), enabled: memberId !== undefined },
    answers.client,
  );
  return team?.data.members.some(({ userId, active }) => userId === memberId && !active) ?? false;
}
