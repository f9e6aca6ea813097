import { LIMITS, type UserId } from "@shiftpoints/contract";
import type { RoutineTerms } from "@shiftpoints/infra/schema";
import { sumBy } from "@shiftpoints/rules";

/** The present people of a routine's group, in their order. Empty if no version goes by them. */
export type GroupPeople = { groupPeople: UserId[] };

/** As much of a routine's terms as decides who is on its list. */
export type ListTerms = Pick<RoutineTerms, "assigneeIds" | "standInId" | "mode"> & {
  items: { id: string; steps?: unknown[] }[];
};

/** A routine that names nobody has its group's people. */
export const followsGroup = ({ assigneeIds }: Pick<ListTerms, "assigneeIds">) =>
  assigneeIds.length === 0;

/** How many people a list can have within the limits on a routine's people, tasks and steps. */
function roomOnList({ mode, items }: ListTerms): number {
  if (mode !== "each") return LIMITS.peoplePerRoutine;
  const steps = sumBy(items, (item) => item.steps?.length ?? 0);
  return Math.floor(
    Math.min(
      LIMITS.peoplePerRoutine,
      LIMITS.tasksPerRoutineAndDay / items.length,
      LIMITS.stepsPerRoutineAndDay / steps,
    ),
  );
}

/** Who is on a routine's list under some of its terms, in order. It can be nobody. */
export function listOf({ groupPeople }: GroupPeople, terms: ListTerms): UserId[] {
  if (!followsGroup(terms)) return terms.assigneeIds;
  if (groupPeople.length === 0 && terms.standInId) return [terms.standInId];
  return groupPeople.slice(0, roomOnList(terms));
}

/** How many of the group's people the list has no room for. Nobody's joining is refused for that. */
export const countLeftOut = ({ groupPeople }: GroupPeople, terms: ListTerms): number =>
  followsGroup(terms) ? Math.max(0, groupPeople.length - roomOnList(terms)) : 0;

/** The terms as if they named everyone who is on the list. */
export const withList = <Terms extends ListTerms>(routine: GroupPeople, terms: Terms): Terms => ({
  ...terms,
  assigneeIds: listOf(routine, terms),
});
