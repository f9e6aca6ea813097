import type { ProblemId } from "@shiftpoints/contract";

import { problemResource } from "../../data/browse/resources";
import { causeOf } from "../../data/http/apiError";
import { useOversight } from "../../hooks/SessionContext";
import { useResource } from "../../hooks/useResource";
import { useTimeThen } from "../../hooks/useTimeThen";
import { shownName } from "../../strings/serverWords";
import { useT } from "../../strings/useT";
import { Card } from "../common/layout/Card";
import { ProblemEnding, ProblemView } from "../common/proof/ProblemView";
import { Heading, Text } from "../common/text/Text";

/** On the Detail of a task that was made from a problem: that problem, with its photos. */
export function ReportedProblem({ id }: { id: ProblemId }) {
  const t = useT();
  const timeThen = useTimeThen();
  const { isInCharge } = useOversight();
  const { data: problem, error } = useResource(problemResource(id, isInCharge), "always");
  return (
    <Card className="gap-2">
      <Heading variant="strong">{t("problem.whatWasReported")}</Heading>
      {problem ? (
        <>
          <ProblemView problem={problem} />
          <Text variant="small" tone="muted">
            {t("problem.reportedBy", {
              name: shownName(problem.reporterName),
              when: timeThen(problem.reportedAt),
            })}
          </Text>
          {problem.closedByName !== null && <ProblemEnding problem={problem} />}
        </>
      ) : (
        <Text tone="muted">
          {error ? t("problem.notLoaded", { cause: causeOf(error) }) : t("history.loading")}
        </Text>
      )}
    </Card>
  );
}
