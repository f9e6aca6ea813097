/** A member as far as groups go. */
export type Standing = { userId: string; role: string; leadGroupIds: readonly string[] };

/** A task as far as groups go. An unassigned one has no `person`. */
export type GroupedWork = {
  groupId?: string | null;
  person?: { userId: string; groupIds: readonly string[] };
  /** Those who say that they did it before it left them. */
  claimantIds?: readonly string[];
};

/** Whether she has the manager's screens, for the whole company or for her groups. */
export const isInCharge = ({ role, leadGroupIds }: Omit<Standing, "userId">): boolean =>
  role === "manager" || leadGroupIds.length > 0;

export const overseesGroup = (standing: Standing, groupId: string | null | undefined): boolean =>
  standing.role === "manager" || standing.leadGroupIds.some((id) => id === groupId);

export const overseesAnyOf = (standing: Standing, groupIds: readonly string[]): boolean =>
  standing.role === "manager" || groupIds.some((id) => overseesGroup(standing, id));

/** Whether she reads this person's days and figures. */
export const overseesPerson = (standing: Standing, person: { groupIds: readonly string[] }) =>
  overseesAnyOf(standing, person.groupIds);

/** The groups whose leads oversee some work: its own, or if it has none, its person's. */
export const groupsOfWork = ({ groupId, person }: GroupedWork): readonly string[] =>
  groupId ? [groupId] : (person?.groupIds ?? []);

export const overseesWork = (standing: Standing, work: GroupedWork): boolean =>
  overseesAnyOf(standing, groupsOfWork(work));

/** She also reads whatever else is on her people's days. */
export const readsWork = (standing: Standing, work: GroupedWork): boolean =>
  overseesWork(standing, work) || (!!work.person && overseesPerson(standing, work.person));

/** It is on her day, or a credit could put it there. */
export const isOwnWork = ({ userId }: Pick<Standing, "userId">, work: GroupedWork): boolean =>
  work.person?.userId === userId || (work.claimantIds ?? []).includes(userId);

/** Nothing that a lead does as a lead may change her own tasks or figures. */
export const mayChangeWork = (standing: Standing, work: GroupedWork): boolean =>
  standing.role === "manager" || (overseesWork(standing, work) && !isOwnWork(standing, work));

/** The group of new work that names none: its person's, if she has just one. */
export const soleGroupOf = <Id>(groupIds: readonly Id[]): Id | null =>
  groupIds.length === 1 ? (groupIds[0] ?? null) : null;
