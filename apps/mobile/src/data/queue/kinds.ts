import type {
  ActionOfKind,
  KindName,
  PendingAction,
  SendResult,
} from "@shiftpoints/pending-actions";
import type { LocalDate } from "@shiftpoints/rules";

import {
  describeCompletionNews,
  describeFlagNews,
  describeNewsWithoutTask,
  type News,
} from "../../strings/describeNews";
import { dotted } from "../../strings/format";
import { t } from "../../strings/i18n";
import { type SenderParts, sendCompletion } from "./sendCompletion";
import { sendFlag } from "./sendFlag";
import { sendPhoto } from "./sendPhoto";
import { sendProblem } from "./sendProblem";

type Occasion = "signOut" | "departure";

/** The columns of pending-actions' table of kinds that need the network or words. */
type Row<Action> = {
  send: (parts: SenderParts, action: Action) => Promise<SendResult>;
  /** What its card is called, where that is not its task's title. */
  titleOf?: (action: Action) => string;
  /** What the employee did, for its card in Unsent work. */
  describe: (action: Action, when: string) => string;
  /** The sentences of its refusal or correction. The first is the headline. */
  describeNews: (action: News & Action, today: LocalDate) => string[];
  /** What becomes of that many unsent ones. */
  warnings: Record<Occasion, (count: number) => string>;
  /** For a toast: that many were refused. Kinds with a task are counted together, by task. */
  countRefused?: (count: number) => string;
};

export const problemTitle = (taskTitle?: string): string =>
  taskTitle ? t("unsent.problemAt", { title: taskTitle }) : t("unsent.problem");

const ROWS: { [Name in KindName]: Row<ActionOfKind[Name]> } = {
  completion: {
    send: sendCompletion,
    describe: (_, when) => t("outbox.completedAt", { when }),
    describeNews: describeCompletionNews,
    warnings: {
      signOut: (count) => t("account.signOutWarning", { count }),
      departure: (count) => t("people.unsentWork", { count }),
    },
  },
  flag: {
    send: sendFlag,
    describe: ({ reason }, when) =>
      reason
        ? dotted(t("flags.flaggedAt", { when }), t(`flags.reason.${reason}`))
        : t("flags.withdrawnAt", { when }),
    describeNews: describeFlagNews,
    warnings: {
      signOut: (count) => t("flags.unsentAtSignOut", { count }),
      departure: (count) => t("people.unsentFlags", { count }),
    },
  },
  problem: {
    send: sendProblem,
    titleOf: ({ title }) => problemTitle(title),
    describe: (_, when) => t("unsent.reportedAt", { when }),
    describeNews: (action) => describeNewsWithoutTask(action, t("unsent.problemNotSeen")),
    warnings: {
      signOut: (count) => t("unsent.problemsAtSignOut", { count }),
      departure: (count) => t("unsent.problemsAtDeparture", { count }),
    },
    countRefused: (count) => t("unsent.problemsRefused", { count }),
  },
  photo: {
    send: sendPhoto,
    titleOf: ({ title, isOfProblem }) => (isOfProblem ? problemTitle(title) : title),
    describe: (_, when) => when,
    describeNews: (action) =>
      describeNewsWithoutTask(action, t("unsent.photosRefused", { count: 1 })),
    warnings: {
      signOut: (count) => t("unsent.photosAtSignOut", { count }),
      departure: (count) => t("unsent.photosAtDeparture", { count }),
    },
    countRefused: (count) => t("unsent.photosRefused", { count }),
  },
};

const rowOf = <Name extends KindName>(action: { kind: Name }): Row<ActionOfKind[Name]> =>
  ROWS[action.kind];

export const sendAction = (parts: SenderParts, action: PendingAction) =>
  rowOf(action).send(parts, action);

export const titleOf = (action: PendingAction) => rowOf(action).titleOf?.(action) ?? action.title;

export const describeAction = (action: PendingAction, when: string) =>
  rowOf(action).describe(action, when);

/** What the employee is told of an action that was refused, or earned other points than shown. */
export function describeNews(action: News, today: LocalDate) {
  const [headline = "", ...reasons] = rowOf(action).describeNews(action, today);
  return { headline, reasons };
}

const countByKind = (actions: readonly PendingAction[]) =>
  Object.entries(ROWS)
    .map(([name, row]) => ({ row, count: actions.filter(({ kind }) => kind === name).length }))
    .filter(({ count }) => count > 0);

/** A sentence for each kind of which some still wait. */
export const unsentWarnings = (waiting: readonly PendingAction[], occasion: Occasion): string[] =>
  countByKind(waiting).map(({ row, count }) => row.warnings[occasion](count));

/** A sentence for each kind without a task of which some were refused. */
export const countRefusedWithoutTask = (refused: readonly PendingAction[]): string[] =>
  countByKind(refused).flatMap(({ row, count }) => row.countRefused?.(count) ?? []);
