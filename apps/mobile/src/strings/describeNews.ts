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

import { clockTime, listed, shortDate } from "./format";
import { t } from "./i18n";
import { describePhrases, shownName } from "./serverWords";

/** A refused or corrected action, with what the phone has learned since. */
export type News = PendingAction & {
  /** What has become of a refused task. */
  since?: "back" | "listed" | "completed" | "doneOnList" | "excused" | "gone";
  /** Absent while the phone does not have the day as it now is. */
  dayHasBonus?: boolean;
};

export function describeFailure(failure: Failure): string {
  switch (failure) {
    case "serverDeclined":
    case "answerNotStored":
    case "fileUnreadable":
    case "photoQuotaFull":
    case "serverDiskFull":
      return t(`outbox.${failure}`);
    default:
      return t(`errors.${failure}`);
  }
}

/** Who was first at the shared tasks among some refused work. */
export function describeWinners(refused: readonly Pick<News, "refusal">[]): string {
  const names = refused.flatMap(({ refusal }) =>
    refusal?.kind === "doneByOther" ? shownName(refusal.doneBy.userName) : [],
  );
  const people = [...new Set(names)];
  return t("lists.wasFirst", { count: people.length, names: listed(people) });
}

export function describeRefusal(refusal: Refusal): string {
  if (refusal.kind === "doneByOther") return describeWinners([{ refusal }]);
  if (refusal.kind === "other") return describePhrases(refusal.phrases) ?? refusal.serverMessage;
  if (refusal.kind === "tooEarly") return t("outbox.tooEarly", { time: clockTime(refusal.start) });
  if (refusal.kind === "proofMissing" && refusal.lacksOnlyNote) return t("outbox.noteMissing");
  return t(`outbox.refusal.${refusal.kind}`);
}

function howItWent({ isFlagged }: Refusal, action: News) {
  // A deleted task takes no flag.
  if (isFlagged) return "handedOver";
  return action.kind === "completion" && action.sharedTask ? "offHerLists" : "takenAway";
}

/** What became of a completion that came second. */
function describeSecond({ shownPoints, note, results }: Completion): string[] {
  const sentences: string[] = shownPoints ? [t("lists.pointsGoBack", { count: shownPoints })] : [];
  if (results) sentences.push(t(note ? "lists.inHistory.both" : "lists.inHistory.answers"));
  else if (note) sentences.push(t("lists.inHistory.note"));
  return sentences;
}

function reasonsFor(refusal: Refusal, action: News, today: LocalDate): string[] {
  const { since } = action;
  if (since && since !== "back" && since !== "listed") return [t(`outbox.${since}`)];
  if (refusal.kind === "tooLate") {
    const hint = refusal.isFlagged ? "flags.tooLateHint" : "outbox.tooLateHint";
    return [t(hint, { count: LATE_ARRIVAL_DAYS })];
  }
  if (refusal.kind === "removed") return refusal.isDisowned ? [] : [t("outbox.removedHint")];
  if (refusal.kind !== "changed") return [];
  const { task } = refusal;
  const how = since ?? (refusal.how === "takenAway" ? howItWent(refusal, action) : refusal.how);
  const reasons: string[] = how && how !== "rewritten" ? [t(`outbox.${how}`)] : [];
  if (!task) return reasons;

  const changes = {
    date: t("outbox.movedTo", { date: shortDate(task.date, today) }),
    title: t("outbox.retitled", { title: task.title }),
    description: t("outbox.redescribed"),
    steps: t("outbox.newSteps"),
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
  if (!title) return [t("outbox.bonusNotThere", { bonus })];
  return isMissed
    ? [t("outbox.bonusLost", { bonus }), t("outbox.bonusLostTo", { title })]
    : [t("outbox.bonusWaits", { bonus }), t("outbox.bonusWaitsFor", { title })];
}

/** For a problem or a photo. `consequence` says that the managers do not have it. */
export function describeNewsWithoutTask({ refusal }: News, consequence: string): string[] {
  if (!refusal) return [];
  return refusal.kind === "removed"
    ? [t("unsent.removed"), consequence, t("outbox.removedHint")]
    : [describeRefusal(refusal), consequence];
}

export function describeFlagNews(action: News & FlagAction, today: LocalDate): string[] {
  const { refusal } = action;
  if (!refusal) return [];
  const why = refusal.kind === "outdone" ? t("outbox.alreadyCompleted") : describeRefusal(refusal);
  const reasons = [...reasonsFor(refusal, action, today), ...describeHerWord(refusal, action)];
  if (refusal.hasOpenedProblem) reasons.push(t("unsent.openedProblem"));
  else if (action.reason && !refusal.isFlagged) reasons.push(t("flags.notOnTask"));
  return [why, ...reasons];
}

export function describeCompletionNews(action: News & Completion, today: LocalDate): string[] {
  const { refusal, correction, shownBonus, dayHasBonus } = action;
  const sentences: string[] = [];
  if (refusal) {
    const isOutdoneWithAnswers = refusal.kind === "outdone" && action.results;
    sentences.push(isOutdoneWithAnswers ? t("unsent.answersOutdone") : describeRefusal(refusal));
    sentences.push(...reasonsFor(refusal, action, today), ...describeHerWord(refusal, action));
    if (refusal.kind === "doneByOther" && !action.since) sentences.push(...describeSecond(action));
    if (refusal.hasOpenedProblem) sentences.push(t("unsent.readingOpenedProblem"));
  }
  if (refusal && refusal.kind !== "outdone" && shownBonus > 0 && dayHasBonus !== undefined) {
    sentences.push(
      t(dayHasBonus ? "outbox.bonusAnyway" : "outbox.bonusNotThere", { bonus: shownBonus }),
    );
  }
  if (correction?.points) {
    const { earned, shown } = correction.points;
    const why = t(action.cameAfter ? "outbox.reopened" : "outbox.pointsChanged");
    sentences.push(t("outbox.pointsDiffer", { count: earned, shown }), why);
  }
  if (correction?.bonus) sentences.push(...describeBonus(correction.bonus));
  return sentences;
}

/** The toast for a completion that has just been stored. */
export function describeEarnings({
  shownPoints,
  shownBonus: bonus,
  cameAfter,
}: Completion): string {
  if (cameAfter) return t("lists.cameSecond", { name: shownName(cameAfter) });
  if (shownPoints === null) return t("outbox.waitingToSend");
  const count = shownPoints;
  return bonus > 0 ? t("task.earnedWithBonus", { count, bonus }) : t("task.earned", { count });
}
