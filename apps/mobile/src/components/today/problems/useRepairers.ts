import type { RotaDay, UserId } from "@shiftpoints/contract";
import {
  addDays,
  compareText,
  nextSlot,
  presentAt,
  type Slot,
  startDateOf,
} from "@shiftpoints/rules";
import { useMemo } from "react";

import { taskTypesResource } from "../../../data/writes/taskTypes";
import { teamResource } from "../../../data/writes/team";
import { useOversight, useToday, useWorkspace } from "../../../hooks/SessionContext";
import { useResource } from "../../../hooks/useResource";
import { useRota } from "../../../hooks/useRota";
import { USUAL_SIZE } from "../../common/plan/taskFormSchema";

const DAYS_AHEAD = 6;

type Candidate = { slot: Slot | undefined; day: RotaDay | undefined };

/** Someone without a slot comes last. Of two with the same start, the one on shift is surely there. */
function soonestFirst(a: Candidate, b: Candidate): number {
  if (!a.slot || !b.slot) return Number(!a.slot) - Number(!b.slot);
  return (
    compareText(startDateOf(a.slot), startDateOf(b.slot)) ||
    compareText(a.slot.start, b.slot.start) ||
    Number(!a.day?.shift) - Number(!b.day?.shift)
  );
}

/** Who could be given a repair and for when, the soonest first. Undefined until all is loaded. */
export function useRepairers() {
  const { now, zone, refetchAll } = useWorkspace();
  const { mayPlanFor } = useOversight();
  const today = useToday();
  const yesterday = addDays(today, -1);
  const team = useResource(teamResource, "always");
  const types = useResource(taskTypesResource);
  // From last night to the last day ahead, the dates always lie in these two weeks.
  const firstWeek = useRota(yesterday);
  const secondWeek = useRota(addDays(today, DAYS_AHEAD));

  const loaded = useMemo(() => {
    if (!team.data || !types.data || !firstWeek.data || !secondWeek.data) return undefined;
    const rota = [...firstWeek.data.members, ...secondWeek.data.members];
    const daysOf = (userId: UserId) =>
      rota.filter((member) => member.userId === userId).flatMap((member) => member.days);
    const slotOf = (userId: UserId) =>
      nextSlot(
        daysOf(userId).filter(({ date }) => date >= yesterday),
        USUAL_SIZE.durationMin,
        presentAt(now(), zone),
      );

    const people = team.data.members
      .filter((member) => member.active && mayPlanFor(member.userId))
      .map((member) => {
        const slot = slotOf(member.userId);
        return { member, slot, day: daysOf(member.userId).find(({ date }) => date === slot?.date) };
      })
      .sort(soonestFirst);
    return { people, slotOf, types: types.data.taskTypes };
  }, [team.data, types.data, firstWeek.data, secondWeek.data, yesterday, now, zone, mayPlanFor]);

  const missing = [team, types, firstWeek, secondWeek].find(({ data, error }) => !data && error);
  return { loaded, error: missing?.error, retry: refetchAll };
}
