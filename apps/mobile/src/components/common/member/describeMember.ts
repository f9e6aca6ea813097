import type { Member } from "@shiftpoints/contract";

import { t } from "../../../strings/i18n";
import { personName } from "../../../strings/personName";

export const memberName = (member: Member, ownId: string): string =>
  member.userId === ownId ? t("team.you", { name: member.displayName }) : personName(member);

export const memberRole = (member: Member): string =>
  member.active
    ? t(`team.role.${member.role}`)
    : t(member.hasLeft ? "people.leave.left" : "team.removed");

export const memberProgress = ({ completed, counted }: Member): string =>
  counted > 0 ? t("week.done", { completed, counted }) : t("team.nothingCounted");
