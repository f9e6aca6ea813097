import type { Routine, UserId } from "@shiftpoints/contract";
import { soleGroupOf } from "@shiftpoints/rules";
import { uniq } from "es-toolkit/array";

import { useAtWork } from "../../hooks/SessionContext";
import type { Sharer } from "../common/plan/shares";
import { pickedGroupOf } from "../common/plan/taskFormSchema";
import { useGroupOfWork } from "../common/plan/useGroupOfWork";
import type { RoutineDraft, TypedRoutine } from "./routineForm";

type Start = { draft: RoutineDraft; stored?: Routine };

/** The group that the form's routine gets. Unlike many tasks, a routine has one for all its people. */
export function useRoutineGroup(
  { draft, stored }: Start,
  { assigneeIds, groupId: typed, mode }: TypedRoutine,
  sharerOf: (userId: UserId) => Sharer,
) {
  const { membership, oversight } = useAtWork();
  const { isManager, groups, hasChoice } = oversight;
  const groupOf = useGroupOfWork({ from: draft.groupId, stored: stored?.groupId });
  const people = assigneeIds?.map(sharerOf);
  const proposed = groupOf(people ?? [], pickedGroupOf(typed));

  // Shared out, it becomes a routine for each person, in her own group.
  const isNeeded = !people || (!isManager && mode !== "share");
  const candidates = people?.flatMap(({ groupIds }) => groupIds) ?? groups.map(({ id }) => id);
  const groupId = isNeeded ? (proposed.groupId ?? soleGroupOf(uniq(candidates))) : proposed.groupId;
  const isMissing = isNeeded && !groupId && people?.length !== 0;
  const isOnIt =
    assigneeIds?.includes(membership.userId) ?? membership.groupIds.some((id) => id === groupId);

  return {
    groupId,
    isNeeded,
    isMissing,
    isAsked: proposed.isAsked || isMissing || (!people && hasChoice),
    /** A lead may put herself on a shared list, but not give herself tasks. */
    isOnlyForAnyone: !isManager && isOnIt,
  };
}
