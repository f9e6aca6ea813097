import type { Member, UserId } from "@shiftpoints/contract";

import type { MemberOnDay } from "../../../data/browse/resources";
import { useAtWork } from "../../../hooks/SessionContext";
import { useRotaDay } from "../../../hooks/useRota";
import { dotted } from "../../../strings/format";
import { useWorded } from "../../../strings/useT";
import { dutyText, remainingText } from "../shift/describeRotaDay";
import { memberName, memberRole } from "./describeMember";
import type { PersonOption } from "./PeoplePicker";

/** Those on shift, then those who work without shifts, then those off, then those away. */
function rankOf(day: MemberOnDay | undefined): number {
  if (day?.shift) return 0;
  if (!day || day.available) return 1;
  return day.away ? 3 : 2;
}

/**
 * A picker's options: each member with the shift and load of a date, available people first. A lead
 * is among hers only `withSelf`.
 */
export function useMemberOptions(
  date: string | undefined,
  members: readonly Member[],
  { withSelf = false } = {},
) {
  const { user, oversight } = useAtWork();
  const rota = useRotaDay(date);

  return useWorded(() => {
    const dayOf = new Map(rota.map((day) => [day.userId, day]));
    const mayChoose = withSelf ? oversight.mayPutOnList : oversight.mayPlanFor;
    return members
      .filter((member) => member.active && mayChoose(member.userId))
      .sort((a, b) => rankOf(dayOf.get(a.userId)) - rankOf(dayOf.get(b.userId)))
      .map((member): PersonOption<UserId> => {
        const day = dayOf.get(member.userId);
        return {
          value: member.userId,
          label: memberName(member, user.id),
          detail: day ? dotted(dutyText(day), remainingText(day)) : memberRole(member),
          keywords: memberRole(member),
          groupIds: member.groupIds,
        };
      });
  }, [members, rota, user.id, oversight, withSelf]);
}
