import { localTime, type Member } from "@shiftpoints/contract";
import type { ShiftHours } from "@shiftpoints/rules";
import { useState } from "react";

import { saveShifts } from "../../data/writes/team";
import { useWorkspace } from "../../hooks/SessionContext";
import { useWrite } from "../../hooks/useWrite";
import { t } from "../../strings/i18n";
import { showToast } from "../common/Toast";
import { useLeaveGuard } from "../common/useLeaveGuard";

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const USUAL_HOURS = { start: "09:00", end: "17:00" };

/** A day that is switched off keeps its hours, in case it is switched on again. */
type DayEdit = { isWorking: boolean; hours?: ShiftHours };
export type ShiftDay = DayEdit & { weekday: number };

export const isTime = (value: string) => localTime.safeParse(value).success;

const shiftsOf = (days: ShiftDay[]) =>
  days.flatMap(({ weekday, isWorking, hours }) =>
    isWorking && hours ? { weekday, ...hours } : [],
  );

/** The member's week, with her unsaved edits laid over it. */
export function useShiftEditor(member: Member) {
  const workspace = useWorkspace();
  const { run, isBusy, error } = useWrite();
  const [edits, setEdits] = useState<Record<number, DayEdit>>({});
  const [wasTried, setWasTried] = useState(false);

  const saved = WEEKDAYS.map((weekday): ShiftDay => {
    const shift = member.shifts.find((each) => each.weekday === weekday);
    return { weekday, isWorking: !!shift, hours: shift && { start: shift.start, end: shift.end } };
  });
  const days = saved.map((day) => ({ ...day, ...edits[day.weekday] }));
  const shifts = shiftsOf(days);
  const isComplete = shifts.every(({ start, end }) => isTime(start) && isTime(end));
  useLeaveGuard(JSON.stringify(shifts) !== JSON.stringify(shiftsOf(saved)));

  const edit = (weekday: number, day: DayEdit) => setEdits((held) => ({ ...held, [weekday]: day }));

  async function send() {
    await saveShifts(workspace, { userId: member.userId, shifts });
    // What was edited during the request is still unsaved.
    setEdits((held) => (held === edits ? {} : held));
    showToast(t("team.shifts.saved"));
  }

  return {
    days,
    isEdited: Object.keys(edits).length > 0,
    isBusy,
    showsGaps: wasTried,
    error: wasTried && !isComplete ? t("team.shifts.incomplete") : error,
    setHours: (weekday: number, hours: ShiftHours) => edit(weekday, { isWorking: true, hours }),

    /** A new working day starts with the hours of the one before it. */
    setWorking({ weekday, hours }: ShiftDay, isWorking: boolean) {
      const before = shifts.filter((shift) => shift.weekday < weekday).pop();
      const { start, end } = hours ?? before ?? shifts[0] ?? USUAL_HOURS;
      edit(weekday, { isWorking, hours: { start, end } });
    },

    save() {
      setWasTried(!isComplete);
      if (isComplete) run(send);
    },
  };
}

export type ShiftEditing = ReturnType<typeof useShiftEditor>;
