import type { Routine } from "@shiftpoints/contract";

import { useAtWork } from "../../hooks/SessionContext";

/** Whether a routine can give a lead tasks of her own, so that she may not change it. */
export function useIsOwnRoutine(routine: Routine | undefined): boolean {
  const { user, oversight } = useAtWork();
  if (!routine || oversight.isManager || routine.mode === "anyone") return false;
  const { peopleIds = routine.assigneeIds, covers } = routine;
  return peopleIds.includes(user.id) || covers.some(({ assigneeId }) => assigneeId === user.id);
}
