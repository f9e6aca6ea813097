import type { Member, UserId } from "@shiftpoints/contract";

import { useRotaDay } from "../../../hooks/useRota";
import { t } from "../../../strings/i18n";
import { personName } from "../../../strings/personName";
import { useMemberOptions } from "../member/useMemberOptions";
import type { Sharer } from "./shares";

/** The people to choose from for a date, and what each of them has still to do on it. */
export function usePeopleOn(date: string, members: readonly Member[]) {
  const rota = useRotaDay(date);
  const options = useMemberOptions(date, members);

  function sharerOf(userId: UserId): Sharer {
    const member = members.find((each) => each.userId === userId);
    const day = rota.find((each) => each.userId === userId);
    return {
      userId,
      name: member ? personName(member) : t("team.removed"),
      plannedMin: day?.remainingMin ?? day?.plannedMin ?? 0,
      day,
    };
  }

  return { options, sharerOf, note: rota.length === 0 ? t("plan.loadsUnknown") : undefined };
}
