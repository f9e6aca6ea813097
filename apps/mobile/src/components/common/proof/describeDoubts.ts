import { badReadings, type Proof, unansweredSteps } from "@shiftpoints/rules";

import { t } from "../../../strings/i18n";

/** What a manager should know before she accepts several tasks at once. Empty if all is in order. */
export function describeDoubts(work: readonly Partial<Proof>[]): string[] {
  const proofs = work.map(({ steps = [], results = [] }) => ({ steps, results }));
  const bad = proofs.filter((proof) => badReadings(proof).length > 0).length;
  const unanswered = proofs.filter((proof) => unansweredSteps(proof).length > 0).length;
  return [
    ...(bad > 0 ? [t("proof.withBadReading", { count: bad })] : []),
    ...(unanswered > 0 ? [t("proof.withGaps", { count: unanswered })] : []),
  ];
}
