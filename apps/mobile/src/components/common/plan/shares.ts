import { type GroupId, LIMITS, type RotaDay, type UserId } from "@shiftpoints/contract";
import { shareOut, soleGroupOf, type TimedWork } from "@shiftpoints/rules";

import type { RoutineValues } from "../../../data/writes/routines";
import { t } from "../../../strings/i18n";
import { inTurn } from "./typedTitles";

export type Sharer = {
  userId: UserId;
  name: string;
  groupIds: GroupId[];
  hasGone: boolean;
  plannedMin: number;
  /** The person's day in the rota, once that is loaded. */
  day?: RotaDay;
};
export type Share<Task> = { person: Sharer; tasks: Task[] };

/** Each person's share, timed from `first` around her `held` tasks. Null if one does not fit. */
export function timedShares<Task extends { durationMin: number }>(
  tasks: readonly Task[],
  people: readonly Sharer[],
  first: { start: string; overnight: boolean },
  held: readonly (TimedWork & { assigneeId: UserId })[] = [],
) {
  const shares = shareOut(tasks, people).flatMap((share) => {
    const own = held.filter((task) => task.assigneeId === share.person.userId);
    const timed = inTurn(share.tasks, first, own);
    return timed ? { person: share.person, tasks: timed } : [];
  });
  return shares.length === people.length ? shares : null;
}

export const asRoutineName = (text: string) => [...text].slice(0, LIMITS.routineName.max).join("");

/** A routine for each person who has a share, named after that person where there are several. */
export const routinesOfShares = (
  routine: Omit<RoutineValues, "assigneeIds" | "mode" | "items">,
  shares: Share<RoutineValues["items"][number]>[],
): RoutineValues[] =>
  shares
    .filter(({ tasks }) => tasks.length > 0)
    .map(({ person, tasks }) => ({
      ...routine,
      name: asRoutineName(
        shares.length > 1
          ? t("routines.personsName", { name: routine.name, person: person.name })
          : routine.name,
      ),
      groupId: routine.groupId === undefined ? soleGroupOf(person.groupIds) : routine.groupId,
      assigneeIds: [person.userId],
      mode: "first",
      items: tasks,
    }));
