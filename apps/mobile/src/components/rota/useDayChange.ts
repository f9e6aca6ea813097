import type { RotaDayChange, WorkMove } from "@shiftpoints/contract";
import {
  addDays,
  daysBetween,
  earliestFirst,
  type LocalDate,
  type ShiftHours,
} from "@shiftpoints/rules";
import { useState } from "react";

import type { MemberOnDay } from "../../data/browse/resources";
import {
  absenceFrom,
  changeRota,
  type LeftTask,
  previewDays,
  seenOn,
  tasksLeftWith,
} from "../../data/writes/rota";
import { changeTasks } from "../../data/writes/taskBatches";
import { useAtWork, useToday } from "../../hooks/SessionContext";
import { useChosenGroup } from "../../hooks/useChosenGroup";
import { useWrite } from "../../hooks/useWrite";
import { dateRange, shortDate } from "../../strings/format";
import { useT } from "../../strings/useT";
import { shieldScreen } from "../common/gesture/TapShield";
import { tellOutcome } from "../common/plan/tellOutcome";
import { showToast } from "../common/sheet/Toast";
import { hoursText } from "../common/shift/describeRotaDay";

type DayChange = Omit<RotaDayChange, "userId">;

/** A change that moves routine work, and so waits for the manager's word. */
export type Proposal = { cause: string; moves: WorkMove[]; carryOut: () => Promise<void> };

/** What the sheet of one member's day can do. `onDone` closes it. */
export function useDayChange(day: MemberOnDay, onDone: () => void) {
  const t = useT();
  const atWork = useAtWork();
  const { workspace } = atWork;
  const { choice } = useChosenGroup();
  const today = useToday();
  const { run, isBusy, error } = useWrite();
  const [left, setLeft] = useState<LeftTask[]>();
  const [proposal, setProposal] = useState<Proposal>();
  const { userId, date, displayName: name } = day;
  const thisDay = { date, seen: seenOn(day) };

  const firstShiftNote = t("rota.firstShift", { name, date: shortDate(date, today) });

  const forHer = (changes: DayChange[]) => changes.map((change) => ({ userId, ...change }));
  const save = (changes: DayChange[]) => changeRota(workspace, forHer(changes), { date, choice });

  /** Saves at once if no routine work would move. */
  async function propose(changes: DayChange[], cause: string, onSaved: () => unknown) {
    async function carryOut() {
      await save(changes);
      await onSaved();
    }
    const moves = await previewDays(workspace, forHer(changes));
    if (moves.length > 0) setProposal({ cause, moves, carryOut });
    else await carryOut();
  }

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
    const found = await tasksLeftWith(atWork, userId, { from: date, to }, choice);
    if (found.length > 0) setLeft(found);
    else finish(otherwise);
  }

  async function setHours(shifts: ShiftHours[]) {
    const changes = [{ ...thisDay, shifts }];
    const onSaved = () => finish(savedAs(hoursText(earliestFirst(shifts))));
    const mayBeFirstShift = !day.shift && !day.usualShift;
    if (mayBeFirstShift) return propose(changes, firstShiftNote, onSaved);
    await save(changes);
    onSaved();
  }

  async function setOff() {
    await save([{ ...thisDay, shift: null }]);
    await offerWhatIsLeft(date, savedAs(t("rota.off")));
  }

  async function setAwayUntil(to: LocalDate) {
    const laterDays = Array.from({ length: daysBetween(date, to) }, (_, later) => ({
      date: addDays(date, later + 1),
    }));
    const changes = [thisDay, ...laterDays].map((each) => ({ ...each, away: true }));
    const absence = savedAs(t("rota.away"), to);
    await propose(changes, absence, () => offerWhatIsLeft(to, absence));
  }

  /** A sick call is no matter of choice, so nothing is asked. */
  async function setAway() {
    await save([{ ...thisDay, away: true }]);
    await offerWhatIsLeft(date, savedAs(t("rota.away")));
  }

  async function setBack() {
    await save([{ ...thisDay, away: false }]);
    finish(savedAs(t("rota.day.notAway")));
  }

  async function setUsual() {
    await save([{ ...thisDay, usual: true }]);
    finish(savedAs(t("rota.day.asUsual")));
  }

  async function endAbsence() {
    const dates = await absenceFrom(workspace, userId, date);
    await save(dates.map((each) => ({ date: each, away: false })));
    finish(savedAs(t("rota.day.notAway"), dates.at(-1)));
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
    proposal,
    accept: () => run(async () => proposal?.carryOut()),
    /** For someone who works without shifts so far. */
    firstShiftNote: day.available && !day.shift ? firstShiftNote : undefined,
    setAway: () => run(setAway),
    setBack: () => run(setBack),
    setOff: () => run(setOff),
    setAwayUntil: (to: LocalDate) => run(() => setAwayUntil(to)),
    setUsual: () => run(setUsual),
    endAbsence: () => run(endAbsence),
    showWhatIsLeft: () => run(() => offerWhatIsLeft(date, t("rota.left.none", { name }))),
    share: () => run(share),
  };
}

export type DayChanging = ReturnType<typeof useDayChange>;
