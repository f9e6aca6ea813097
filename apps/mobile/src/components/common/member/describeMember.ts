import type { Group, GroupId, Member } from "@shiftpoints/contract";
import { isolated } from "@shiftpoints/i18n";

import { dotted, listed } from "../../../strings/format";
import { t } from "../../../strings/i18n";
import { personName } from "../../../strings/personName";

export const memberName = (member: Member, ownId: string): string =>
  member.userId === ownId ? t("team.you", { name: member.displayName }) : personName(member);

export const memberRole = (member: Member): string =>
  member.active
    ? t(`team.role.${member.role}`)
    : t(member.hasLeft ? "people.leave.left" : "team.removed");

/** Her groups and what she leads. Empty if there is neither. */
export function memberGroups(
  member: Member,
  groups: readonly Pick<Group, "id" | "name">[],
): string {
  const namesOf = (ids: GroupId[]) =>
    groups.filter(({ id }) => ids.includes(id)).map(({ name }) => isolated(name));
  const own = namesOf(member.groupIds);
  const led = namesOf(member.leadGroupIds);
  return dotted(
    member.active && own.length > 0 && t("groups.memberOf", { groups: listed(own) }),
    led.length > 0 && t("groups.leadOf", { groups: listed(led) }),
  );
}

export const memberProgress = ({ completed, counted }: Member): string =>
  counted > 0 ? t("week.done", { completed, counted }) : t("team.nothingCounted");
