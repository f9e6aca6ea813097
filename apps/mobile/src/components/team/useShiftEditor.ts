import type { Member } from "@shiftpoints/contract";
import {
  earliestFirst,
  patternOn,
  type ShiftHours,
  type ShiftPattern,
  type WeekdayShift,
} from "@shiftpoints/rules";
import { useState } from "react";

import { ApiRefusal } from "../../data/http/apiError";
import { previewShifts } from "../../data/writes/rota";
import { patternsOf, saveShifts } from "../../data/writes/team";
import { useToday, useWorkspace } from "../../hooks/SessionContext";
import { useWrite } from "../../hooks/useWrite";
import { shortDate } from "../../strings/format";
import { useT } from "../../strings/useT";
import { ALL_WEEKDAYS, hasBothEnds, isDate, OFFICE_HOURS } from "../common/form/typedTimes";
import { useLeaveGuard } from "../common/form/useLeaveGuard";
import { confirm } from "../common/sheet/ConfirmSheet";
import { showToast } from "../common/sheet/Toast";
import { movesTitle, moveText } from "../common/shift/describeMoves";
import { shiftsError } from "../common/shift/ShiftFields";

/** A day that is switched off keeps its hours, in case it is switched on again. */
type DayEdit = { isWorking: boolean; hours?: ShiftHours[] };
export type ShiftDay = DayEdit & { weekday: number };

const shiftsOf = (days: ShiftDay[]) =>
  days.flatMap(({ weekday, isWorking, hours }) =>
    isWorking && hours ? hours.map((shift) => ({ weekday, ...shift })) : [],
  );

function hoursOn(weekday: number | undefined, shifts: WeekdayShift[]): ShiftHours[] | undefined {
  const found = shifts.filter((shift) => shift.weekday === weekday);
  return found.length > 0 ? earliestFirst(found) : undefined;
}

/** The member's week from a chosen date, with the manager's unsaved edits laid over it. */
export function useShiftEditor(member: Member) {
  const t = useT();
  const workspace = useWorkspace();
  const { run, isBusy, error } = useWrite();
  const [edits, setEdits] = useState<Record<number, DayEdit>>({});
  const [wasTried, setWasTried] = useState(false);
  const today = useToday();
  const [typedFrom, setTypedFrom] = useState<string>();
  const [replaceLater, setReplaceLater] = useState(false);
  // The patterns as they were at the first edit, so that a colleague's change since then is caught.
  const [seenPatterns, setSeenPatterns] = useState<ShiftPattern[]>();
  const [wasOvertaken, setWasOvertaken] = useState(false);

  const isFromValid = typedFrom === undefined || (isDate(typedFrom) && typedFrom >= today);
  const from = typedFrom && isFromValid ? typedFrom : today;
  const patterns = patternsOf(member, today);
  const savedShifts = patternOn(from, patterns);
  const laterPatterns = patterns.filter((pattern) => pattern.from > from);

  const saved = ALL_WEEKDAYS.map((weekday): ShiftDay => {
    const hours = hoursOn(weekday, savedShifts);
    return { weekday, isWorking: hours !== undefined, hours };
  });
  const days = saved.map((day) => ({ ...day, ...edits[day.weekday] }));
  const shifts = shiftsOf(days);
  const isComplete = shifts.every(hasBothEnds);
  useLeaveGuard(JSON.stringify(shifts) !== JSON.stringify(shiftsOf(saved)));

  function edit(weekday: number, day: DayEdit) {
    setSeenPatterns((held) => held ?? patterns);
    setEdits((held) => ({ ...held, [weekday]: day }));
  }

  const firstShiftNote =
    savedShifts.length === 0 && shifts.length > 0
      ? t("rota.firstShift", { name: member.displayName, date: shortDate(from, today) })
      : undefined;

  /** First shifts make her other days days off, which may take routine work from her. */
  async function confirmMoves() {
    const moves = await previewShifts(workspace, {
      userId: member.userId,
      from,
      shifts,
      replaceLater,
    });
    if (moves.length === 0) return true;
    const lines = [firstShiftNote, ...moves.map((move) => moveText(move, today))];
    return confirm({ title: movesTitle(member.displayName, moves), message: lines.join("\n\n") });
  }

  async function send() {
    if (firstShiftNote && !(await confirmMoves())) return;
    const seenShifts = patternOn(from, seenPatterns ?? patterns);
    try {
      await saveShifts(workspace, member, { from, shifts, replaceLater }, { today, seenShifts });
    } catch (refusal) {
      if (refusal instanceof ApiRefusal && refusal.code === "rota_changed") {
        // The editor now shows the other change, so the next try is made knowingly.
        setWasOvertaken(true);
        setSeenPatterns(undefined);
      }
      throw refusal;
    }
    setSeenPatterns(undefined);
    setWasOvertaken(false);
    setReplaceLater(false);
    // What was edited during the request is still unsaved.
    setEdits((held) => (held === edits ? {} : held));
    showToast(t("team.shifts.saved"));
  }

  // The field at fault may be scrolled out of view, so the footer says it too.
  const fromError = isFromValid ? undefined : t("rota.pattern.notPast");
  const dayError = days
    .map(({ isWorking, hours }) => isWorking && hours && shiftsError(hours))
    .find(Boolean);
  const fault = isComplete ? dayError || fromError : t("team.shifts.incomplete");

  return {
    days,
    today,
    from: {
      value: typedFrom ?? today,
      error: fromError,
      onChange: setTypedFrom,
    },
    laterPatterns,
    firstShiftNote,
    replaceLater: { value: replaceLater, onChange: setReplaceLater },
    /** What another manager saved while this one was editing. */
    overtakenBy: wasOvertaken ? savedShifts : undefined,
    isEdited: Object.keys(edits).length > 0 || replaceLater,
    isBusy,
    showsGaps: wasTried,
    error: wasTried && fault ? fault : error,
    setHours: (weekday: number, hours: ShiftHours[]) => edit(weekday, { isWorking: true, hours }),

    /** A new working day starts with the hours of the one before it. */
    setWorking({ weekday, hours }: ShiftDay, isWorking: boolean) {
      const before = shifts.filter((shift) => shift.weekday < weekday).pop();
      const like = hoursOn((before ?? shifts[0])?.weekday, shifts);
      edit(weekday, { isWorking, hours: hours ?? like ?? [OFFICE_HOURS] });
    },

    save() {
      setWasTried(fault !== undefined);
      if (!fault) run(send);
    },
  };
}

export type ShiftEditing = ReturnType<typeof useShiftEditor>;
