import { earliestOpenDate } from "@shiftpoints/rules";
import { useState } from "react";

import { offeredTypes } from "../../data/writes/taskTypes";
import type { TaskValues } from "../../data/writes/taskWrites";
import { useOversight, usePresent } from "../../hooks/SessionContext";
import { useT } from "../../strings/useT";
import { dateOrElse, type RouteProps, type Routes } from "../common/base/routes";
import { Button } from "../common/control/Button";
import { SwitchRow } from "../common/form/SwitchRow";
import { PreviewSheet } from "../common/plan/PreviewSheet";
import { type Choices, TaskChoices } from "../common/plan/TaskChoices";
import { blankTask, manyTasksSchema, taskFormSchema } from "../common/plan/taskFormSchema";
import { RepeatChoice } from "./ManyTasksFields";
import { RepairForm } from "./RepairForm";
import { TaskForm } from "./TaskForm";
import { useAssigning } from "./useAssigning";
import { useManyTasks } from "./useManyTasks";
import { useShiftLookup } from "./useSchedule";
import { useTaskForm } from "./useTaskForm";

type Props = Choices & { preset: Routes["AssignTask"] };

function useAssignment({ members, types, preset }: Props, isMany: boolean) {
  const present = usePresent();
  const { worksOvernight } = useShiftLookup(members);
  const assigneeId = preset?.assigneeId ?? "";
  const wanted = dateOrElse(preset?.date, present.today);
  const earliest = earliestOpenDate(worksOvernight({ assigneeId, date: wanted }), present);
  const place = { assigneeId, date: wanted < earliest ? present.today : wanted };
  const state = useTaskForm(
    blankTask({
      ...place,
      overnight: worksOvernight(place),
      typeId: offeredTypes(types)[0]?.id ?? "",
    }),
    isMany ? manyTasksSchema : taskFormSchema,
  );
  const assign = useAssigning(members);
  const [isAddingAnother, setIsAddingAnother] = useState(false);

  const saveThen = (addsAnother: boolean) =>
    state.submitWith(async (values: TaskValues) => {
      setIsAddingAnother(addsAnother);
      const task = await assign(values);
      if (!addsAnother) return state.leaveSaved();
      state.form.setFocus("title");
      state.form.reset({ ...blankTask(task), groupId: state.form.getValues("groupId") });
    });

  return { state, isAddingAnother, save: saveThen(false), saveAndAdd: saveThen(true) };
}

function Assignment(props: Props) {
  const t = useT();
  const [isMany, setIsMany] = useState(false);
  const { state, isAddingAnother, save, saveAndAdd } = useAssignment(props, isMany);
  const many = useManyTasks(state, props.members, isMany);

  function chooseMany(chosen: boolean) {
    // A field of one line would hide the other lines.
    state.form.setValue("title", state.form.getValues("title").replace(/\n+/g, ", "));
    state.form.clearErrors();
    setIsMany(chosen);
  }

  return (
    <TaskForm
      title={t("team.assign")}
      state={state}
      members={props.members}
      types={props.types}
      many={isMany ? many : undefined}
      top={<SwitchRow label={t("plan.many")} value={isMany} onChange={chooseMany} />}
      bottom={
        <>
          <RepeatChoice many={many} />
          {many.proposal && <PreviewSheet proposal={many.proposal} onClose={many.closeProposal} />}
        </>
      }
      buttons={
        isMany || many.repeat ? (
          <Button
            label={t("plan.check")}
            isBusy={state.isBusy}
            onPress={many.preview}
            className="grow"
          />
        ) : (
          <>
            <Button
              kind="secondary"
              label={t("team.form.saveAndAdd")}
              isBusy={state.isBusy && isAddingAnother}
              onPress={saveAndAdd}
              className="shrink"
            />
            <Button
              label={t("common.save")}
              isBusy={state.isBusy && !isAddingAnother}
              onPress={save}
              className="grow"
            />
          </>
        )
      }
    />
  );
}

export function AssignTaskScreen({ route }: RouteProps<"AssignTask">) {
  const t = useT();
  const { mayPlanFor } = useOversight();
  const { problemId, assigneeId: namedId, date } = route.params ?? {};
  const assigneeId = namedId && mayPlanFor(namedId) ? namedId : undefined;
  return (
    <TaskChoices title={t("team.assign")}>
      {(choices) =>
        problemId ? (
          <RepairForm {...choices} problemId={problemId} assigneeId={assigneeId} />
        ) : (
          <Assignment {...choices} preset={{ assigneeId, date }} />
        )
      }
    </TaskChoices>
  );
}
