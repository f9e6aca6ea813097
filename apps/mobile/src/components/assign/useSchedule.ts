import type { Member, Task } from "@shiftpoints/contract";
import {
  addDays,
  earlierOf,
  earliestOpenDate,
  isItsDayOver,
  isOvernight,
  patternOn,
  runningNight,
  type ShiftHours,
  shiftOn,
  taskState,
} from "@shiftpoints/rules";
import { useEffect, useRef, useState } from "react";
import { useWatch } from "react-hook-form";

import { membersOn, rotaResource } from "../../data/browse/resources";
import { patternsOf } from "../../data/writes/team";
import { usePresent, useWorkspace } from "../../hooks/SessionContext";
import { useRotaDay } from "../../hooks/useRota";
import { clockTime, shortDate } from "../../strings/format";
import { useT } from "../../strings/useT";
import { isDate } from "../common/form/typedTimes";
import type { TaskFormState } from "./useTaskForm";

type Place = { assigneeId: string; date: string };

/** Looks up shifts in the rota as the phone holds it, and until it does in the weekly patterns. */
export function useShiftLookup(members: readonly Member[]) {
  const { browsed } = useWorkspace();

  function shiftOf({ assigneeId, date }: Place): ShiftHours | null {
    const member = members.find(({ userId }) => userId === assigneeId);
    if (!member || !isDate(date)) return null;
    const rota = browsed.peek(rotaResource(date))?.data;
    const day = membersOn(date, rota).find(({ userId }) => userId === assigneeId);
    return day ? day.shift : shiftOn(date, patternOn(date, patternsOf(member, date)));
  }

  function worksOvernight(place: Place): boolean {
    const shift = shiftOf(place);
    return shift !== null && isOvernight(shift);
  }

  return { shiftOf, worksOvernight };
}

/** How a task form's assignee, date and "Overnight" follow each other. `task` is the one edited. */
export function useSchedule(
  { form, control }: TaskFormState,
  members: readonly Member[],
  task?: Task,
) {
  const t = useT();
  const present = usePresent();
  const { today } = present;
  const [assigneeId, date, overnight] = useWatch({
    control,
    name: ["assigneeId", "date", "overnight"],
  });
  const [wasMovedToToday, setWasMovedToToday] = useState(false);
  const isMissed = task !== undefined && taskState(task, present) === "missed";
  const isOfPastDay = task !== undefined && isItsDayOver(task, present);

  // The rota of the chosen date may arrive after the choice, and say otherwise than the pattern.
  useRotaDay(date);
  const { shiftOf, worksOvernight } = useShiftLookup(members);
  const isNightShift = worksOvernight({ assigneeId, date });
  const wasNightShift = useRef(isNightShift);
  const isAsStored = task?.assigneeId === assigneeId && task.date === date;
  useEffect(() => {
    if (isNightShift !== wasNightShift.current && !isAsStored) {
      form.setValue("overnight", isNightShift, { shouldDirty: task !== undefined });
    }
    wasNightShift.current = isNightShift;
  });

  /** A choice made by hand stands until the kind of shift changes. */
  function overnightAt(place: Place) {
    const isNight = worksOvernight(place);
    return isNight === isNightShift ? overnight : isNight;
  }

  function moveTo(place: Place) {
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    form.setValue("overnight", overnightAt(place), options);
    form.setValue("assigneeId", place.assigneeId, options);
    form.setValue("date", place.date, options);
  }

  function chooseAssignee(chosen: string) {
    const place = { assigneeId: chosen, date: task && wasMovedToToday ? task.date : date };
    const wouldHandOnAMiss =
      task?.date === place.date &&
      task.assigneeId !== chosen &&
      (isOfPastDay || isItsDayOver({ ...task, overnight: overnightAt(place) }, present));
    setWasMovedToToday(wouldHandOnAMiss);
    moveTo(wouldHandOnAMiss ? { ...place, date: today } : place);
  }

  function chooseDate(chosen: string) {
    setWasMovedToToday(false);
    moveTo({ assigneeId, date: chosen });
  }

  const yesterday = addDays(today, -1);
  const lastNight = { assigneeId, date: yesterday };

  function explainDate() {
    if (wasMovedToToday) return t("team.form.movesToToday");
    if (isMissed && task.date === date) {
      return t(task.assigneeId === assigneeId ? "team.form.staysMissed" : "team.form.movesToToday");
    }
    if (isOfPastDay && task.date !== date) return t("team.form.missStays");
    const night = runningNight([{ date: yesterday, shift: shiftOf(lastNight) }], present);
    if (!night || date !== today) return undefined;
    return t("team.form.lastNightRuns", {
      end: clockTime(night.end),
      date: shortDate(yesterday, today),
    });
  }

  const earliest = earliestOpenDate(overnight || worksOvernight(lastNight), present);
  return {
    today,
    chooseAssignee,
    chooseDate,
    dateHint: explainDate(),
    earliestDate: earlierOf(task?.date ?? earliest, earliest),
  };
}
