import { type GroupId, NO_GROUP } from "@shiftpoints/contract";
import { soleGroupOf } from "@shiftpoints/rules";
import { intersection } from "es-toolkit/array";

import { isInChoice } from "../../../data/browse/oversight";
import { useOversight } from "../../../hooks/SessionContext";
import { useChosenGroup } from "../../../hooks/useChosenGroup";

type People = readonly { groupIds: GroupId[] }[];

/** Without a `groupId`, the server gives each task its person's. */
type GroupOfWork = { groupId: GroupId | null | undefined; isAsked: boolean };

export type Origin = {
  /** The group of what new work is made from, such as a problem. */
  from?: GroupId | null;
  /** The group of the work that is being edited. */
  stored?: GroupId | null;
  /** A file names its own people, so it goes to the chosen group only if they are all in it. */
  isFile?: boolean;
};

/** Gives the function that says which group a form's work gets, and whether the form asks. */
export function useGroupOfWork({ from, stored, isFile }: Origin = {}) {
  const { hasChoice, findGroup } = useOversight();
  const { choice } = useChosenGroup();

  function propose(people: People): GroupOfWork {
    const areAllIn = (groupId: GroupId | null) =>
      people.every(({ groupIds }) => isInChoice(groupId ?? NO_GROUP, groupIds));
    const isAnyInSeveral = people.some(({ groupIds }) => groupIds.length > 1);
    if (stored !== undefined)
      return { groupId: stored, isAsked: isAnyInSeveral || !areAllIn(stored) };

    const given = findGroup(from)?.id ?? (choice === NO_GROUP ? null : choice);
    const hasOutsiders = given !== undefined && !areAllIn(given);
    if (given !== undefined && !(isFile && hasOutsiders))
      return { groupId: given, isAsked: hasOutsiders };
    if (!isAnyInSeveral && !hasOutsiders) return { groupId: undefined, isAsked: false };

    const common = people.map(({ groupIds }) => groupIds).reduce((a, b) => intersection(a, b));
    return { groupId: soleGroupOf(common) ?? undefined, isAsked: true };
  }

  return (people: People, picked?: GroupId | null): GroupOfWork => {
    if (picked !== undefined) return { groupId: picked, isAsked: true };
    const { groupId, isAsked } = propose(people);
    return { groupId, isAsked: isAsked && hasChoice };
  };
}
