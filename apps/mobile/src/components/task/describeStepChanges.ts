import type { Step } from "@shiftpoints/rules";

import { describeRange } from "../../strings/describeReading";
import { t } from "../../strings/i18n";

/** “Fridge” (Number, 33 to 41 °F) */
function describeStep(step: Step): string {
  const asks = [t(`stepEditor.kind.${step.kind}`), describeRange(step) ?? step.unit];
  return t("history.step", { label: step.label, asks: asks.filter(Boolean).join(", ") });
}

/** A step may get a new id when it is edited, so its label also tells which one it was. */
const WAYS_TO_MATCH = [
  (a: Step, b: Step) => a.id === b.id,
  (a: Step, b: Step) => a.label === b.label,
];

/** A line for each step that an edit removed, added or changed. */
export function describeStepChanges({ from, to }: { from: Step[]; to: Step[] }): string[] {
  const removed = new Set(from);
  const earlierForms = new Map<Step, Step>();
  for (const matches of WAYS_TO_MATCH) {
    for (const step of to.filter((each) => !earlierForms.has(each))) {
      const before = [...removed].find((each) => matches(each, step));
      if (!before) continue;
      earlierForms.set(step, before);
      removed.delete(before);
    }
  }

  const lines: string[] = [];
  for (const step of removed) lines.push(t("history.stepRemoved", { step: describeStep(step) }));
  for (const step of to) {
    const before = earlierForms.get(step);
    const [was, is] = [before && describeStep(before), describeStep(step)];
    if (!was) lines.push(t("history.stepAdded", { step: is }));
    else if (was !== is) lines.push(t("history.stepChanged", { from: was, to: is }));
  }

  const inOldOrder = from.filter((step) => !removed.has(step));
  const inNewOrder = to.flatMap((step) => earlierForms.get(step) ?? []);
  if (inNewOrder.some((step, place) => step !== inOldOrder[place])) {
    lines.push(t("history.stepsReordered"));
  }
  return lines;
}
