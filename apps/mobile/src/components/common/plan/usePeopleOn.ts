import type { Member, UserId } from "@shiftpoints/contract";

import { useRotaDay } from "../../../hooks/useRota";
import { personName } from "../../../strings/personName";
import { useT } from "../../../strings/useT";
import { useMemberOptions } from "../member/useMemberOptions";
import type { Sharer } from "./shares";

/** The people to choose from for a date, and what each of them has still to do on it. */
export function usePeopleOn(date: string, members: readonly Member[], { withSelf = false } = {}) {
  const t = useT();
  const rota = useRotaDay(date);
  const options = useMemberOptions(date, members, { withSelf });

  function sharerOf(userId: UserId): Sharer {
    const member = members.find((each) => each.userId === userId);
    const day = rota.find((each) => each.userId === userId);
    return {
      userId,
      name: member ? personName(member) : t("groups.someoneElse"),
      groupIds: member?.groupIds ?? [],
      hasGone: member?.active === false,
      plannedMin: day?.remainingMin ?? day?.plannedMin ?? 0,
      day,
    };
  }

  return { options, sharerOf, note: rota.length === 0 ? t("plan.loadsUnknown") : undefined };
}
