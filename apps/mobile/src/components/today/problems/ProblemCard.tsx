import { useNavigation } from "@react-navigation/native";
import type { BoardMember, Problem } from "@shiftpoints/contract";

import { useOversight, useToday } from "../../../hooks/SessionContext";
import { useTimeThen } from "../../../hooks/useTimeThen";
import { dotted } from "../../../strings/format";
import { shownName } from "../../../strings/serverWords";
import { useT } from "../../../strings/useT";
import { View } from "../../common/base/View";
import { Button } from "../../common/control/Button";
import { Card } from "../../common/layout/Card";
import { describeRepair, nameProblem } from "../../common/plan/repairs";
import { ProblemEnding, ProblemView } from "../../common/proof/ProblemView";
import { Text } from "../../common/text/Text";
import { Byline } from "../Byline";
import type { ProblemActions } from "./useProblemActions";

type Props = { problem: Problem; reporter?: BoardMember; actions: ProblemActions };

/** How an open problem's repair stands, and what can be done next. */
function NextSteps({ problem, subject, actions }: Props & { subject: string }) {
  const t = useT();
  const navigation = useNavigation();
  const repair = describeRepair(problem, useToday());
  const openTaskId = problem.isInRepair ? problem.repairTaskId : null;
  const named = (action: string) => ({
    label: action,
    name: t("board.named", { action, subject }),
    isDisabled: actions.isBusyWith(problem),
    className: "max-w-full grow",
  });
  return (
    <>
      {repair ? (
        <Text variant="label" tone={openTaskId ? "ink" : "danger"}>
          {repair}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap gap-2">
        <Button
          kind="secondary"
          {...named(t("repairs.close"))}
          onPress={() => actions.close(problem)}
        />
        {openTaskId ? (
          <Button
            kind="secondary"
            {...named(t("repairs.openTask"))}
            onPress={() => navigation.navigate("Task", { id: openTaskId })}
          />
        ) : (
          <Button {...named(t("repairs.make"))} onPress={() => actions.choosePerson(problem)} />
        )}
      </View>
    </>
  );
}

export function ProblemCard({ problem, reporter, actions }: Props) {
  const { overseesProblem } = useOversight();
  const when = useTimeThen()(problem.reportedAt);
  const whoAndWhen = dotted(shownName(problem.reporterName), when);
  const subject = nameProblem(problem) || whoAndWhen;
  return (
    <Card isBare role="group" aria-label={subject} className="gap-2 p-3">
      <Byline member={reporter} fact={reporter ? when : whoAndWhen} />
      <ProblemView problem={problem} />
      {problem.closedAt ? (
        <ProblemEnding problem={problem} />
      ) : (
        overseesProblem(problem) && (
          <NextSteps problem={problem} subject={subject} actions={actions} />
        )
      )}
    </Card>
  );
}
