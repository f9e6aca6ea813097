import type { Member, UserId } from "@shiftpoints/contract";
import { isOvernight, shiftsOf } from "@shiftpoints/rules";
import { useRef } from "react";

import type { Sharer } from "../common/plan/shares";

type Overnight = { value: boolean; onChange: (value: boolean) => void };

/**
 * Has Overnight follow the choice of people: on when all of them work nights. It turns off only what
 * it turned on, and does nothing once the switch has been set by hand.
 */
export function useNightWorkers(
  overnight: Overnight,
  members: readonly Member[],
  sharerOf: (userId: UserId) => Sharer,
) {
  const setBy = useRef<"people" | "hand">(undefined);

  /** By her shifts of the first date, or if she is off then, by her usual week. */
  function worksNights(userId: UserId) {
    const { day } = sharerOf(userId);
    if (day?.shift) return shiftsOf(day).some(isOvernight);
    const usual = members.find((member) => member.userId === userId)?.shifts ?? [];
    return usual.length > 0 && usual.every(isOvernight);
  }

  return {
    follow(userIds: readonly UserId[]) {
      if (setBy.current === "hand" || (overnight.value && !setBy.current)) return;
      setBy.current = "people";
      overnight.onChange(userIds.length > 0 && userIds.every(worksNights));
    },
    setByHand(value: boolean) {
      setBy.current = "hand";
      overnight.onChange(value);
    },
  };
}
