import { useNavigation } from "@react-navigation/native";
import type { Task } from "@shiftpoints/contract";
import { useStore } from "zustand";

import { subjectOfProblem } from "../../../data/proof/proofDrafts";
import { useAtWork } from "../../../hooks/SessionContext";
import { useT } from "../../../strings/useT";
import { Button } from "../control/Button";

/** It says so when she has left a report unsent, which she may believe has gone. */
export function ReportProblemButton({ task }: { task?: Pick<Task, "id" | "title"> }) {
  const t = useT();
  const navigation = useNavigation();
  const { proofDrafts } = useAtWork().account;
  const isBegun = useStore(proofDrafts.byKey, () =>
    Boolean(proofDrafts.read(subjectOfProblem(task))),
  );
  return (
    <Button
      kind="secondary"
      label={t(isBegun ? "ownProblems.finish" : "ownProblems.report")}
      onPress={() => navigation.navigate("ReportProblem", task && { taskId: task.id })}
    />
  );
}
