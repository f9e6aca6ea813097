import type { RotaDayChange } from "@shiftpoints/contract";
import { addDays, daysBetween, type LocalDate, type ShiftHours } from "@shiftpoints/rules";
import { useState } from "react";

import { type MemberOnDay, membersOn, rotaResource } from "../../data/browse/resources";
import {
  absenceFrom,
  changeRota,
  type LeftTask,
  seenOn,
  tasksLeftWith,
} from "../../data/writes/rota";
import { changeTasks } from "../../data/writes/taskBatches";
import { useToday, useWorkspace } from "../../hooks/SessionContext";
import { useWrite } from "../../hooks/useWrite";
import { dateRange } from "../../strings/format";
import { t } from "../../strings/i18n";
import { shieldScreen } from "../common/gesture/TapShield";
import { tellOutcome } from "../common/plan/tellOutcome";
import { showToast } from "../common/sheet/Toast";
import { hoursText } from "../common/shift/describeRotaDay";

type DayChange = Omit<RotaDayChange, "userId">;

/** What the sheet of one member's day can do. `onDone` closes it. */
export function useDayChange(day: MemberOnDay, onDone: () => void) {
  const workspace = useWorkspace();
  const today = useToday();
  const { run, isBusy, error } = useWrite();
  const [left, setLeft] = useState<LeftTask[]>();
  const { userId, date, displayName: name } = day;
  const thisDay = { date, seen: seenOn(day) };

  const save = (changes: DayChange[]) =>
    changeRota(
      workspace,
      changes.map((change) => ({ userId, ...change })),
      date,
    );

  function close() {
    shieldScreen();
    onDone();
  }

  function finish(message: string) {
    showToast(message);
    close();
  }

  const savedAs = (duty: string, to = date) =>
    t("rota.day.saved", { name, date: dateRange({ from: date, to }, today), duty });

  /** Routines have passed their tasks on by now. The others are still with the member. */
  async function offerWhatIsLeft(to: LocalDate, otherwise: string) {
    const found = await tasksLeftWith(workspace, userId, { from: date, to });
    if (found.length > 0) setLeft(found);
    else finish(otherwise);
  }

  async function setHours(shifts: ShiftHours[]) {
    await save([{ ...thisDay, shifts }]);
    finish(savedAs(hoursText(shifts)));
  }

  async function setOff() {
    await save([{ ...thisDay, shift: null }]);
    // Someone whose only shift this was now works without a rota, and so is not off.
    const saved = membersOn(date, workspace.browsed.peek(rotaResource(date))?.data).find(
      (member) => member.userId === userId,
    );
    await offerWhatIsLeft(date, savedAs(t(saved?.available ? "rota.noShifts" : "rota.off")));
  }

  async function setAwayUntil(to: LocalDate) {
    const laterDays = Array.from({ length: daysBetween(date, to) }, (_, later) => ({
      date: addDays(date, later + 1),
    }));
    await save([thisDay, ...laterDays].map((each) => ({ ...each, away: true })));
    await offerWhatIsLeft(to, savedAs(t("rota.away"), to));
  }

  async function setUsual() {
    await save([{ ...thisDay, usual: true }]);
    finish(savedAs(t("rota.day.asUsual")));
  }

  async function endAbsence() {
    const dates = await absenceFrom(workspace, userId, date);
    await save(dates.map((each) => ({ date: each, away: false })));
    finish(savedAs(t("rota.day.asUsual"), dates.at(-1)));
  }

  async function share() {
    const given = (left ?? []).flatMap(({ task, taker }) =>
      taker ? { task, assigneeId: taker.userId } : [],
    );
    tellOutcome("handedOn", await changeTasks(workspace, given));
    close();
  }

  return {
    isBusy,
    error,
    /** The tasks that are still with someone who is off or away, once they have been looked up. */
    left,
    setHours: (shifts: ShiftHours[]) => run(() => setHours(shifts)),
    setOff: () => run(setOff),
    setAwayUntil: (to: LocalDate) => run(() => setAwayUntil(to)),
    setUsual: () => run(setUsual),
    endAbsence: () => run(endAbsence),
    showWhatIsLeft: () => run(() => offerWhatIsLeft(date, t("rota.left.none", { name }))),
    share: () => run(share),
  };
}

export type DayChanging = ReturnType<typeof useDayChange>;
