import type {
  ActionOfKind,
  KindName,
  PendingAction,
  SendResult,
} from "@shiftpoints/pending-actions";
import type { LocalDate } from "@shiftpoints/rules";

import { describeCompletionNews, describeFlagNews, type News } from "../../strings/describeNews";
import { dotted } from "../../strings/format";
import { t } from "../../strings/i18n";
import { type SenderParts, sendCompletion } from "./sendCompletion";
import { sendFlag } from "./sendFlag";

type Occasion = "signOut" | "departure";

/** The columns of pending-actions' table of kinds that need the network or words. */
type Row<Action> = {
  send: (parts: SenderParts, action: Action) => Promise<SendResult>;
  /** What the employee did, for its card in Unsent work. */
  describe: (action: Action, when: string) => string;
  /** The sentences of its refusal or correction. The first is the headline. */
  describeNews: (action: News & Action, today: LocalDate) => string[];
  /** What becomes of that many unsent ones. */
  warnings: Record<Occasion, (count: number) => string>;
};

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
};

const rowOf = <Name extends KindName>(action: { kind: Name }): Row<ActionOfKind[Name]> =>
  ROWS[action.kind];

export const sendAction = (parts: SenderParts, action: PendingAction) =>
  rowOf(action).send(parts, action);

export const describeAction = (action: PendingAction, when: string) =>
  rowOf(action).describe(action, when);

/** What the employee is told of an action that was refused, or earned other points than shown. */
export function describeNews(action: News, today: LocalDate) {
  const [headline = "", ...reasons] = rowOf(action).describeNews(action, today);
  return { headline, reasons };
}

/** A sentence for each kind of which some still wait. */
export const unsentWarnings = (waiting: readonly PendingAction[], occasion: Occasion): string[] =>
  Object.entries(ROWS).flatMap(([name, { warnings }]) => {
    const count = waiting.filter(({ kind }) => kind === name).length;
    return count > 0 ? warnings[occasion](count) : [];
  });
