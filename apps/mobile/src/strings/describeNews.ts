import {
  type Completion,
  type Correction,
  type Failure,
  type PendingAction,
  type Refusal,
  seenIn,
} from "@shiftpoints/pending-actions";
import { changedSinceSeen, LATE_ARRIVAL_DAYS, type LocalDate } from "@shiftpoints/rules";

import { shortDate } from "./format";
import { t } from "./i18n";

export const describeFailure = (failure: Failure): string =>
  failure === "serverDeclined" || failure === "answerNotStored"
    ? t(`outbox.${failure}`)
    : t(`errors.${failure}`);

export const describeRefusal = (refusal: Refusal): string =>
  refusal.kind === "other" ? refusal.serverMessage : t(`outbox.refusal.${refusal.kind}`);

function reasonsFor(refusal: Refusal, action: PendingAction, today: LocalDate): string[] {
  if (refusal.kind === "tooLate") {
    const hint = refusal.isFlagged ? "flags.tooLateHint" : "outbox.tooLateHint";
    return [t(hint, { count: LATE_ARRIVAL_DAYS })];
  }
  if (refusal.kind !== "changed") return [];
  const { how, task } = refusal;
  const reasons: string[] = how && how !== "rewritten" ? [t(`outbox.${how}`)] : [];
  if (!task) return reasons;

  const changes = {
    date: t("outbox.movedTo", { date: shortDate(task.date, today) }),
    title: t("outbox.retitled", { title: task.title }),
    description: t("outbox.redescribed"),
  };
  return [...reasons, ...changedSinceSeen(task, seenIn(action)).map((field) => changes[field])];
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

function describeRefusedFlag(refusal: Refusal, action: PendingAction, today: LocalDate) {
  const why = refusal.kind === "outdone" ? t("outbox.alreadyCompleted") : describeRefusal(refusal);
  return {
    headline: why,
    reasons: [...reasonsFor(refusal, action, today), t("flags.notOnTask")],
  };
}

/** What the employee is told of an action that was refused, or earned other points than shown. */
export function describeNews(action: PendingAction, today: LocalDate) {
  if (action.kind === "flag") {
    return action.refusal
      ? describeRefusedFlag(action.refusal, action, today)
      : { headline: "", reasons: [] };
  }
  const { refusal, correction, shownBonus } = action;
  const sentences: string[] = [];
  if (refusal) sentences.push(describeRefusal(refusal), ...reasonsFor(refusal, action, today));
  if (refusal && refusal.kind !== "outdone" && shownBonus > 0) {
    sentences.push(t("outbox.bonusDepended", { bonus: shownBonus }));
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

/** The toast for a completion that has just been stored. */
export function describeEarnings({ shownPoints, shownBonus: bonus }: Completion): string {
  if (shownPoints === null) return t("outbox.waitingToSend");
  const points = t("common.points", { count: shownPoints });
  return bonus > 0 ? t("task.earnedWithBonus", { points, bonus }) : t("task.earned", { points });
}
