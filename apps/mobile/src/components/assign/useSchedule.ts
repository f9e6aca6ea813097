import { localDate, type Member, type Task } from "@shiftpoints/contract";
import {
  addDays,
  earlierOf,
  earliestOpenDate,
  isOvernight,
  isPastDeadline,
  runningNight,
  shiftOn,
  taskState,
} from "@shiftpoints/rules";
import { useState } from "react";
import { useWatch } from "react-hook-form";

import { usePresent } from "../../hooks/SessionContext";
import { shortDate } from "../../strings/format";
import { t } from "../../strings/i18n";
import type { TaskFormState } from "./useTaskForm";

type Place = { assigneeId: string; date: string };

function shiftOf(members: readonly Member[], { assigneeId, date }: Place) {
  const member = members.find(({ userId }) => userId === assigneeId);
  return member && localDate.safeParse(date).success ? shiftOn(date, member.shifts) : null;
}

export function worksOvernight(members: readonly Member[], place: Place): boolean {
  const shift = shiftOf(members, place);
  return shift !== null && isOvernight(shift);
}

/** How a task form's assignee, date and "Overnight" follow each other. `task` is the one edited. */
export function useSchedule(
  { form, control }: TaskFormState,
  members: readonly Member[],
  task?: Task,
) {
  const present = usePresent();
  const { today } = present;
  const [assigneeId, date, overnight] = useWatch({
    control,
    name: ["assigneeId", "date", "overnight"],
  });
  const [wasMovedToToday, setWasMovedToToday] = useState(false);
  const isMissed = task !== undefined && taskState(task, present) === "missed";

  /** A choice made by hand stands until the kind of shift changes. */
  function overnightAt(place: Place) {
    const isNight = worksOvernight(members, place);
    return isNight === worksOvernight(members, { assigneeId, date }) ? overnight : isNight;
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
      (isMissed || isPastDeadline({ ...task, overnight: overnightAt(place) }, present));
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
    const night = runningNight([{ date: yesterday, shift: shiftOf(members, lastNight) }], present);
    if (!night || date !== today) return undefined;
    return t("team.form.lastNightRuns", { end: night.end, date: shortDate(yesterday, today) });
  }

  const earliest = earliestOpenDate(overnight || worksOvernight(members, lastNight), present);
  return {
    today,
    chooseAssignee,
    chooseDate,
    dateHint: explainDate(),
    earliestDate: earlierOf(task?.date ?? earliest, earliest),
  };
}
