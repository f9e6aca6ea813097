import type { BoardMember } from "@shiftpoints/contract";
import { MINUTE_MS, type Present, type ShiftPhase, shiftsOf } from "@shiftpoints/rules";

import { clockHours, dotted, moment } from "../../strings/format";
import { t } from "../../strings/i18n";
import { describeShifts } from "../common/shift/describeShift";
import type { Person } from "./lists/listRows";

/** A copy's `lastSeenAt` may be five minutes behind, so a shorter silence would prove nothing. */
const IN_TOUCH_MS = 10 * MINUTE_MS;

/** Work that has not begun is a number of tasks, and never "0 of 8 done". */
export function describeProgress(
  { tasks, completed, counted, sharedDone }: Person,
  phase: ShiftPhase,
): string {
  if (tasks === 0)
    return sharedDone > 0 ? t("lists.only", { count: sharedDone }) : t("board.person.noTasks");
  const shared = sharedDone > 0 && t("lists.plus", { count: sharedDone });
  if (counted === 0 || (phase === "ahead" && completed === 0))
    return dotted(t("common.tasks", { count: tasks }), shared);
  return dotted(
    t("week.done", { completed, counted }),
    tasks > counted && t("week.planned", { count: tasks - counted }),
    shared,
  );
}

export function describeHours({ date, shift, shifts }: BoardMember, boardDate: string): string {
  const all = shiftsOf({ shift, shifts });
  const last = all.at(-1);
  if (!last) return t("board.person.noShift");
  return date < boardDate
    ? t("board.person.sinceYesterday", clockHours(last))
    : describeShifts(all);
}

/** A silent phone may be in a basement, with work on it that the board cannot know of. */
export function describeContact({ lastSeenAt }: BoardMember, { now, zone, today }: Present) {
  if (!lastSeenAt) return { words: t("board.person.signedOut"), isSilent: true };
  const heardAt = Date.parse(lastSeenAt);
  if (now - heardAt < IN_TOUCH_MS) return { words: t("board.person.inTouch"), isSilent: false };
  const when = moment(heardAt, zone, today);
  return { words: t("board.person.lastHeard", { when }), isSilent: true };
}
