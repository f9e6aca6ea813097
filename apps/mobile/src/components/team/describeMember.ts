import type { Member } from "@shiftpoints/contract";

import { dotted } from "../../strings/format";
import { t } from "../../strings/i18n";
import { personName } from "../../strings/personName";

export const memberName = (member: Member, ownId: string): string =>
  member.userId === ownId ? t("team.you", { name: member.displayName }) : personName(member);

export const memberRole = (member: Member): string =>
  member.active
    ? t(`team.role.${member.role}`)
    : t(member.hasLeft ? "people.leave.left" : "team.removed");

export function memberProgress({ completed, counted, onTrack }: Member): string {
  if (counted === 0) return t("team.nothingCounted");
  return dotted(
    t("week.done", { completed, counted }),
    onTrack && t("common.onTrack", { count: counted - completed }),
  );
}
