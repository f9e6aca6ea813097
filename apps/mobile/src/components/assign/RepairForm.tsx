import type { Problem, ProblemId, UserId } from "@shiftpoints/contract";
import { dateAt, soonestStart, timeAt } from "@shiftpoints/rules";

import { problemResource } from "../../data/browse/resources";
import type { TaskValues } from "../../data/writes/taskWrites";
import { useToday, useWorkspace } from "../../hooks/SessionContext";
import { useResource } from "../../hooks/useResource";
import { useT } from "../../strings/useT";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { Screen } from "../common/layout/Screen";
import { describeRepair, proposeRepair } from "../common/plan/repairs";
import type { Choices } from "../common/plan/TaskChoices";
import { blankTask } from "../common/plan/taskFormSchema";
import { NotLoaded } from "../common/refresh/NotLoaded";
import { TaskForm } from "./TaskForm";
import { useAssigning } from "./useAssigning";
import { useTaskForm } from "./useTaskForm";

type Props = Choices & { assigneeId?: UserId };

function LoadedForm({ problem, members, types, assigneeId }: Props & { problem: Problem }) {
  const t = useT();
  const workspace = useWorkspace();
  const today = useToday();
  const { title, description, type } = proposeRepair(problem, types);
  const startsAt = soonestStart(workspace.now());
  const state = useTaskForm({
    ...blankTask({
      assigneeId: assigneeId ?? "",
      date: dateAt(startsAt, workspace.zone),
      overnight: false,
      typeId: type?.id ?? "",
    }),
    title,
    description,
    start: timeAt(startsAt, workspace.zone),
  });
  const assign = useAssigning(members, problem);

  const save = state.submitWith(async (values: TaskValues) => {
    await assign({ ...values, problemId: problem.id });
    state.leaveSaved();
  });

  return (
    <TaskForm
      title={t("team.assign")}
      state={state}
      members={members}
      types={types}
      problem={problem}
      top={<Banner tone="accent" message={describeRepair(problem, today)} />}
      buttons={
        <Button label={t("common.save")} isBusy={state.isBusy} onPress={save} className="grow" />
      }
    />
  );
}

/** Assign Task for the one task that repairs a problem, filled in from its report. */
export function RepairForm({ problemId, ...props }: Props & { problemId: ProblemId }) {
  const t = useT();
  const { refetchAll } = useWorkspace();
  const { data: problem, error } = useResource(problemResource(problemId, true), "always");
  if (problem) return <LoadedForm {...props} problem={problem} />;
  return (
    <Screen title={t("team.assign")}>
      <NotLoaded error={error} onRetry={refetchAll} />
    </Screen>
  );
}
