import {
  type GroupId,
  type Membership,
  NO_GROUP,
  type Routine,
  type Task,
  type UserId,
  workOfTask,
} from "@shiftpoints/contract";
import {
  isInCharge,
  isOwnWork,
  mayChangeWork,
  overseesGroup,
  overseesPerson,
  overseesWork,
  readsWork,
} from "@shiftpoints/rules";
import { isSubset } from "es-toolkit/array";

/** What the chooser has narrowed the screens to. Where there is none, they show all groups. */
export type GroupChoice = GroupId | typeof NO_GROUP;

export const isInChoice = (choice: GroupChoice | undefined, groupIds: readonly GroupId[]) =>
  !choice || (choice === NO_GROUP ? groupIds.length === 0 : groupIds.includes(choice));

type Charge = Pick<Membership, "role" | "leadGroupIds">;

export const isDemotion = (before: Charge, now: Charge): boolean =>
  now.role !== "manager" &&
  (before.role === "manager" || !isSubset(now.leadGroupIds, before.leadGroupIds));

/** A shared list gives nobody tasks of her own. One for her group will, once it has room for her. */
function givesTasksTo({ userId, groupIds }: Membership, routine: Routine) {
  const { mode, groupId, assigneeIds, peopleIds = assigneeIds, covers } = routine;
  const followsHerGroup = assigneeIds.length === 0 && groupIds.some((id) => id === groupId);
  const isCover = covers.some(({ assigneeId }) => assigneeId === userId);
  return mode !== "anyone" && (followsHerGroup || peopleIds.includes(userId) || isCover);
}

/** What the server lets a member do with others' work, by the rules that it goes by itself. */
export function oversightOf(membership: Membership) {
  const { leadGroupIds, ledUserIds } = membership;
  const isManager = membership.role === "manager";
  const groups = membership.groups
    .filter(({ id }) => overseesGroup(membership, id))
    .sort((a, b) => a.name.localeCompare(b.name));
  const hasChoice = groups.length > (isManager ? 0 : 1);
  const findGroup = (id: string | null | undefined) => groups.find((group) => group.id === id);

  // The rules ask only whether a person is in any group of hers, and not in which.
  const personOf = (userId: UserId) => ({
    userId,
    groupIds: ledUserIds.includes(userId) ? leadGroupIds : [],
  });
  const workOf = (task: Task) => workOfTask(task, personOf(task.assigneeId).groupIds);

  return {
    isManager,
    isInCharge: isInCharge(membership),
    /** Those that she oversees, by name. */
    groups,
    findGroup,
    hasChoice,
    mayChoose: (choice: GroupChoice) =>
      hasChoice && (choice === NO_GROUP ? isManager : findGroup(choice) !== undefined),

    mayLookAt: (userId: UserId) =>
      userId === membership.userId || overseesPerson(membership, personOf(userId)),
    /** Whether she may set a person's shifts and give her work, or change her work of one group. */
    mayPlanFor: (userId: UserId, groupId?: GroupId | null) =>
      mayChangeWork(membership, { groupId, person: personOf(userId) }),
    mayPutOnList: (userId: UserId) => overseesPerson(membership, personOf(userId)),
    mayChange: (task: Task) => mayChangeWork(membership, workOf(task)),
    mayChangeRoutine: (routine: Routine) => isManager || !givesTasksTo(membership, routine),
    /** A lead reads her own tasks as any employee does. */
    readsInCharge: (task: Task) =>
      isManager || (readsWork(membership, workOf(task)) && !isOwnWork(membership, workOf(task))),
    overseesProblem: ({ groupId, reporterId }: { groupId?: GroupId | null; reporterId: UserId }) =>
      overseesWork(membership, { groupId, person: personOf(reporterId) }),
  };
}

export type Oversight = ReturnType<typeof oversightOf>;
