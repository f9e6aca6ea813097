import type { Member } from "@shiftpoints/contract";

import { causeOf } from "../../../data/http/apiError";
import type { BatchOutcome } from "../../../data/writes/taskBatches";
import { describeMeanwhile } from "../../../strings/describeMeanwhile";
import { t } from "../../../strings/i18n";
import { personName } from "../../../strings/personName";
import { showToast } from "../sheet/Toast";

const MOST_NAMED = 4;

/** The first few of a list, and how many more there are. */
export function firstFew(names: readonly string[]) {
  const first = names.slice(0, MOST_NAMED).join(", ");
  const more = names.length - MOST_NAMED;
  return more > 0 ? t("plan.andMore", { first, more }) : first;
}

function whose({ from, to }: BatchOutcome) {
  const line = (side: "from" | "to", people: Member[]) =>
    people.length > 0 ? [t(`plan.whose.${side}`, { names: firstFew(people.map(personName)) })] : [];
  return [...line("from", from), ...line("to", to)];
}

const skippedLines = (count: number) => (count > 0 ? [t("plan.select.skipped", { count })] : []);

async function undo(outcome: BatchOutcome) {
  showToast(t("plan.undo.running"));
  try {
    const { skipped } = await outcome.undo();
    const count = outcome.count - skipped.length;
    const message = count > 0 ? t("plan.undo.done", { count }) : t("plan.undo.nothing");
    showToast(message, skippedLines(skipped.length));
  } catch (error) {
    showToast(t("plan.undo.failed"), causeOf(error), undoAction(outcome));
  }
}

const undoAction = (outcome: BatchOutcome) => ({
  label: t("plan.undo.action"),
  onPress: () => void undo(outcome),
});

/** Says what a change to many tasks did and whose they are, and offers Undo. */
export function tellWithUndo(message: string, outcome: BatchOutcome, notes: string[] = []) {
  const lines = [
    ...whose(outcome),
    ...skippedLines(outcome.skipped.length),
    ...describeMeanwhile(outcome.meanwhile),
    ...notes,
  ];
  showToast(message, lines, outcome.count > 0 ? undoAction(outcome) : undefined);
}

export function tellOutcome(
  kind: "reassigned" | "handedOn" | "moved" | "deleted",
  outcome: BatchOutcome,
) {
  tellWithUndo(t(`plan.select.${kind}`, { count: outcome.count }), outcome);
}
