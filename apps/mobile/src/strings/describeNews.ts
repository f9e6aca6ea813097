import {
  type Completion,
  type Correction,
  type Failure,
  type FlagAction,
  type PendingAction,
  type Refusal,
  seenIn,
} from "@shiftpoints/pending-actions";
import { changedSinceSeen, LATE_ARRIVAL_DAYS, type LocalDate } from "@shiftpoints/rules";

import { shortDate } from "./format";
import { t } from "./i18n";

/** A refused or corrected action, with what the phone has learned since. */
export type News = PendingAction & {
  /** What has become of a refused task. */
  since?: "back" | "completed" | "excused" | "gone";
  /** Absent while the phone does not have the day as it now is. */
  dayHasBonus?: boolean;
};

/** A toast has room for this many titles. */
const TITLES_IN_TOAST = 3;

export const describeFailure = (failure: Failure): string =>
  failure === "serverDeclined" || failure === "answerNotStored"
    ? t(`outbox.${failure}`)
    : t(`errors.${failure}`);

export const describeRefusal = (refusal: Refusal): string =>
  refusal.kind === "other" ? refusal.serverMessage : t(`outbox.refusal.${refusal.kind}`);

function reasonsFor(refusal: Refusal, action: News, today: LocalDate): string[] {
  const { since } = action;
  if (since && since !== "back") return [t(`outbox.${since}`)];
  if (refusal.kind === "tooLate") {
    const hint = refusal.isFlagged ? "flags.tooLateHint" : "outbox.tooLateHint";
    return [t(hint, { count: LATE_ARRIVAL_DAYS })];
  }
  if (refusal.kind === "removed") return refusal.isDisowned ? [] : [t("outbox.removedHint")];
  if (refusal.kind !== "changed") return [];
  const { task } = refusal;
  // A deleted task takes no flag.
  const isHandedOver = refusal.how === "takenAway" && refusal.isFlagged;
  const how = since ?? (isHandedOver ? "handedOver" : refusal.how);
  const reasons: string[] = how && how !== "rewritten" ? [t(`outbox.${how}`)] : [];
  if (!task) return reasons;

  const changes = {
    date: t("outbox.movedTo", { date: shortDate(task.date, today) }),
    title: t("outbox.retitled", { title: task.title }),
    description: t("outbox.redescribed"),
  };
  return [...reasons, ...changedSinceSeen(task, seenIn(action)).map((field) => changes[field])];
}

/** Whether the managers know that she did it. Work that came too late says so in its reason. */
function describeHerWord({ kind, isFlagged, isDisowned }: Refusal, { since }: News): string[] {
  if (since === "completed") return [];
  if (isDisowned) return [t("outbox.disowned")];
  return isFlagged && kind !== "tooLate" ? [t("outbox.managerHasWord")] : [];
}

function describeBonus({
  shown: bonus,
  openTitle: title,
  isMissed,
}: NonNullable<Correction["bonus"]>) {
  return isMissed
    ? [t("outbox.bonusLost", { bonus }), t("outbox.bonusLostTo", { title })]
    : [t("outbox.bonusWaits", { bonus }), t("outbox.bonusWaitsFor", { title })];
}

function describeRefusedFlag(refusal: Refusal, action: News & FlagAction, today: LocalDate) {
  const why = refusal.kind === "outdone" ? t("outbox.alreadyCompleted") : describeRefusal(refusal);
  const reasons = [...reasonsFor(refusal, action, today), ...describeHerWord(refusal, action)];
  if (action.reason && !refusal.isFlagged) reasons.push(t("flags.notOnTask"));
  return { headline: why, reasons };
}

/** What the employee is told of an action that was refused, or earned other points than shown. */
export function describeNews(action: News, today: LocalDate) {
  if (action.kind === "flag") {
    return action.refusal
      ? describeRefusedFlag(action.refusal, action, today)
      : { headline: "", reasons: [] };
  }
  const { refusal, correction, shownBonus, dayHasBonus } = action;
  const sentences: string[] = [];
  if (refusal) sentences.push(describeRefusal(refusal), ...reasonsFor(refusal, action, today));
  if (refusal) sentences.push(...describeHerWord(refusal, action));
  if (refusal && refusal.kind !== "outdone" && shownBonus > 0 && dayHasBonus !== undefined) {
    sentences.push(
      t(dayHasBonus ? "outbox.bonusAnyway" : "outbox.bonusNotThere", { bonus: shownBonus }),
    );
  }
  if (correction?.points) {
    const earned = t("common.points", { count: correction.points.earned });
    const { shown } = correction.points;
    sentences.push(t("outbox.pointsDiffer", { earned, shown }), t("outbox.pointsChanged"));
  }
  if (correction?.bonus) sentences.push(...describeBonus(correction.bonus));

  const [headline = "", ...reasons] = sentences;
  return { headline, reasons };
}

/** The one toast for all the news that came together. */
export function describeNewsToast(first: News, others: readonly News[], today: LocalDate) {
  const quoted = ({ title }: News): string => t("outbox.aboutTask", { title });
  if (others.length === 0) {
    const { headline, reasons } = describeNews(first, today);
    return { headline, lines: [quoted(first), ...reasons] };
  }

  const all = [first, ...others];
  const refused = all.filter(({ refusal }) => refusal);
  const correctedCount = all.length - refused.length;
  // A task may have had both a flag and a completion refused.
  const tasks = [...new Map(refused.map((each) => [each.taskId, each])).values()];
  const titles = tasks.slice(0, TITLES_IN_TOAST).map(quoted);
  if (tasks.length > TITLES_IN_TOAST) titles.push("…");

  const lines: string[] = [];
  if (tasks.length > 0) {
    lines.push(t("outbox.tasksNotAccepted", { count: tasks.length, titles: titles.join(", ") }));
  }
  const flaggedCount = tasks.filter(({ refusal }) => refusal?.isFlagged).length;
  if (flaggedCount > 0) lines.push(t("outbox.managerHasWordOn", { count: flaggedCount }));
  if (correctedCount > 0) lines.push(t("outbox.tasksCorrected", { count: correctedCount }));
  lines.push(t("outbox.seeUnsentWork"));
  const gravest = refused.find(({ refusal }) => refusal?.kind === "changed") ?? refused[0] ?? first;
  return { headline: describeNews(gravest, today).headline, lines };
}

/** The toast for a completion that has just been stored. */
export function describeEarnings({ shownPoints, shownBonus: bonus }: Completion): string {
  if (shownPoints === null) return t("outbox.waitingToSend");
  const points = t("common.points", { count: shownPoints });
  return bonus > 0 ? t("task.earnedWithBonus", { points, bonus }) : t("task.earned", { points });
}
