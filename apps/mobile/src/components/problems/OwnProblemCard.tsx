import Check from "@lucide/icons/icons/check";
import Circle from "@lucide/icons/icons/circle";
import Wrench from "@lucide/icons/icons/wrench";
import type { ShownProblem } from "@shiftpoints/pending-actions";

import { useTimeThen } from "../../hooks/useTimeThen";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { Chip } from "../common/control/Chip";
import { Card } from "../common/layout/Card";
import { ProblemEnding, ProblemView } from "../common/proof/ProblemView";
import { WaitingChip } from "../common/task/StatusChips";
import { Text } from "../common/text/Text";

const LOOKS = {
  open: { tone: "muted", glyph: Circle },
  inRepair: { tone: "accent", glyph: Wrench },
  fixed: { tone: "success", glyph: Check },
  closed: { tone: "success", glyph: Check },
} as const;

function stateOf(problem: ShownProblem): keyof typeof LOOKS {
  if (problem.closedAt) return problem.wasRepaired ? "fixed" : "closed";
  return problem.isInRepair ? "inRepair" : "open";
}

/** What she reported, and how far it has come. */
export function OwnProblemCard({ problem }: { problem: ShownProblem }) {
  const t = useT();
  const timeThen = useTimeThen();
  const { unsent, reportedAt } = problem;
  const state = stateOf(problem);
  return (
    <Card isTinted={Boolean(unsent)} className="gap-2">
      <View className="flex-row flex-wrap items-center gap-2">
        {unsent ? (
          <WaitingChip />
        ) : (
          <Chip label={t(`ownProblems.state.${state}`)} {...LOOKS[state]} />
        )}
        <Text variant="small" tone="muted" className="max-w-full">
          {t("unsent.reportedAt", { when: timeThen(reportedAt) })}
        </Text>
      </View>
      <ProblemView problem={problem} />
      <ProblemEnding problem={problem} />
    </Card>
  );
}
