import { randomUUID } from "node:crypto";

import {
  type Group,
  type GroupChangeRequest,
  type GroupId,
  type GroupRequest,
  groupIdSchema,
  LIMITS,
  type UserId,
} from "@shiftpoints/contract";
import { phrase } from "@shiftpoints/i18n";
import { toInstant } from "@shiftpoints/rules";
import { difference, uniq } from "es-toolkit/array";

import { lockAllMembers, lockMembers } from "../../ledger/memberRepository";
import { ApiError, idTaken, invalidField, notFound } from "../../lib/apiError";
import type { Author } from "../../lib/caller";
import { nameKey } from "../../lib/nameKey";
import type { Services } from "../../lib/services";
import type { Planning } from "../../planning/alignRoutines";
import { lockCompanyAsManager } from "../company/companyRepository";
import {
  findGroup,
  insertGroup,
  type Move,
  readAllPeopleOf,
  readGroupNames,
  saveMove,
  updateGroup,
  wasDeleted,
} from "../group/groupRepository";
import { ungroupPlannedTasks } from "../group/plannedTasks";
import { regroup } from "../group/regroup";
import { dropGroupOfInvites } from "../invite/inviteRepository";

const moveTo = (groupId: GroupId, before: UserId[], wanted = before): Move => ({
  groupId,
  joining: difference(uniq(wanted), before),
  leaving: difference(before, wanted),
});

const movesAnyone = ({ joining, leaving }: Move) => joining.length + leaving.length > 0;

function checkNameIsFree(others: { name: string }[], name: string) {
  if (others.some((other) => nameKey(other.name) === nameKey(name))) {
    const message = "refusal.groupHasName";
    throw new ApiError(409, "name_taken", message, { fields: { name: message } });
  }
}

async function checkArePresent({ tx, author }: Planning, field: string, userIds: UserId[]) {
  const members = await lockMembers(tx, author.companyId, userIds);
  if (members.length < userIds.length) throw notFound("Member", field);
  if (members.some(({ active }) => !active)) {
    const message = "refusal.memberRemoved";
    throw new ApiError(409, "member_removed", message, { fields: { [field]: message } });
  }
}

async function readGroup({ tx, author }: Planning, id: GroupId): Promise<Group> {
  const group = await findGroup(tx, author.companyId, id);
  if (!group) throw notFound("Group");
  return group;
}

async function changeGroup(planning: Planning, before: Group, change: GroupChangeRequest) {
  const { tx, clock, author } = planning;
  const { id } = before;
  const { name = before.name, seenUpdatedAt = before.updatedAt } = change;
  const people = moveTo(id, before.memberIds, change.memberIds);
  const leads = moveTo(id, before.leadIds, change.leadIds);

  // Whatever was seen, so that a save whose answer was lost can be sent again.
  if (name === before.name && !movesAnyone(people) && !movesAnyone(leads)) return before;
  if (Date.parse(seenUpdatedAt) !== Date.parse(before.updatedAt)) {
    throw new ApiError(409, "group_changed", "refusal.groupChanged");
  }

  const now = toInstant(clock());
  if (name !== before.name) {
    const all = await readGroupNames(tx, author.companyId);
    const others = all.filter((group) => group.id !== id);
    checkNameIsFree(others, name);
    await updateGroup(tx, id, now, { name });
  }
  if (movesAnyone(people) || movesAnyone(leads)) {
    await lockAllMembers(tx, author.companyId);
    await checkArePresent(planning, "memberIds", people.joining);
    await checkArePresent(planning, "leadIds", leads.joining);
    await saveMove(tx, author.companyId, "leadGroupIds", leads, now);
  }
  if (movesAnyone(people)) await regroup(planning, [people]);
  return readGroup(planning, id);
}

async function addGroup(planning: Planning, request: GroupRequest) {
  const { tx, clock, author } = planning;
  const { companyId } = author;
  const { id = groupIdSchema.parse(randomUUID()), name } = request;
  const madeBefore = await findGroup(tx, companyId, id);
  if (madeBefore) return madeBefore;

  const others = await readGroupNames(tx, companyId);
  checkNameIsFree(others, name);
  const most = LIMITS.groupsPerCompany;
  if (others.length >= most) throw invalidField("name", phrase("refusal.tooManyGroups", { most }));

  const group = { id, name, updatedAt: toInstant(clock()) };
  if (!(await insertGroup(tx, { ...group, companyId }))) throw idTaken();
  return changeGroup(planning, { ...group, memberIds: [], leadIds: [] }, request);
}

async function deleteGroup(planning: Planning, groupId: GroupId) {
  const { tx, clock, author } = planning;
  const { companyId } = author;
  if (await wasDeleted(tx, companyId, groupId)) return;
  const { leadIds } = await readGroup(planning, groupId);

  const now = toInstant(clock());
  await lockAllMembers(tx, companyId);
  await updateGroup(tx, groupId, now, { deletedAt: now });
  await dropGroupOfInvites(tx, companyId, groupId);
  await saveMove(tx, companyId, "leadGroupIds", moveTo(groupId, leadIds, []), now);
  const everyoneOut = moveTo(groupId, await readAllPeopleOf(tx, groupId), []);
  await regroup(planning, [{ ...everyoneOut, isDeleted: true }]);
}

export function createGroupUsecase({ database, clock }: Services) {
  const withCompanyLocked = <Result>(
    { companyId, userId, zone }: Author,
    work: (planning: Planning) => Promise<Result>,
  ) =>
    database.transaction(async (tx) => {
      await lockCompanyAsManager(tx, { companyId, userId });
      return work({ tx, clock, author: { companyId, userId, zone } });
    });

  return {
    add: (manager: Author, request: GroupRequest) =>
      withCompanyLocked(manager, (planning) => addGroup(planning, request)),

    change: (manager: Author, id: GroupId, change: GroupChangeRequest) =>
      withCompanyLocked(manager, async (planning) =>
        changeGroup(planning, await readGroup(planning, id), change),
      ),

    async remove(manager: Author, id: GroupId) {
      await withCompanyLocked(manager, (planning) => deleteGroup(planning, id));
      // There may be a year of them, so they follow without the lock. A repeat takes any that are left.
      await ungroupPlannedTasks({ database, clock }, manager, id);
    },
  };
}
